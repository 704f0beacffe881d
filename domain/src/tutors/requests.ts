export const QUICK_REPLIES = {
  hint: 'Give me a hint',
  anotherWay: 'Say it another way',
  example: 'Show me an example',
  test: 'Test me',
} as const;

type Request = keyof typeof QUICK_REPLIES | 'answer' | 'thanks' | 'greeting';

const PATTERNS: [Request, RegExp][] = [
  ['answer', /\b(?:what(?:['’]?s| is)|tell me|give me|show(?: me)?) the an?s\w+/],
  ['hint', /\b(?:hints?|clue|stuck)\b|^help(?: me)?\W*$/],
  [
    'anotherWay',
    /\b(?:another|different|other) way\b|\b(?:not|don['’]?t) (?:understand|get it)|\bconfused\b|\bsimpler\b/,
  ],
  ['example', /\bex[as]+mp\w+/],
  ['test', /\b(?:test|quiz) me\b/],
  ['thanks', /^(?:(?:ok(?:ay)?|thanks?(?: you)?|cheers|got it|i see|great|yes)\W*)+$/],
  ['greeting', /^(?:hi|hiya|hello|hey)(?: there)?\W*$/],
];

/** What a message asks for, where that can be told without a model. */
export function requestIn(message: string): Request | null {
  const text = message.trim().toLowerCase();
  return PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
