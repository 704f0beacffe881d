import { withDigits } from './numberWords';
import { speakable } from './speakable';

const PHRASES = {
  next: 'next|next (?:one|step|question|lesson)|ready|start|check(?: it| my answer)?',
  /** Like `next`, except that at an offer these could mean yes or no. */
  done: 'continue|carry on|go on|move on|keep going|(?:i am |all )?(?:done|finished)|finish|that i?s (?:all|it)',
  undo: 'undo(?: that)?|take (?:that|it) back|scratch that|go back',
  repeat: 'repeat|repeat (?:that|it|the question)|again|(?:say|read) (?:that |it )?again|start again|pardon',
  slower: 'slower|slow down|(?:speak|talk|go) (?:slower|more slowly)|too fast',
  faster: 'faster|quicker|speed up|(?:speak|talk|go) faster|too slow',
  hint: '(?:(?:give me|i need|can i have) )?(?:a |another |the next )?(?:hints?|clue)|i am stuck|(?:press )?(?:the )?light ?bulb',
  stop: 'stop|stop (?:listening|talking|hands free)|pause|quit|exit|be quiet',
  yes: 'yes|yeah|yep',
  no: 'no|nope|no (?:carry on|continue)|not now',
  help: 'help|what can i say',
};
export type Command = keyof typeof PHRASES;

const COURTESY = /^(?:(?:ok|okay|um|er|right|yes|please|can you|could you) )+| (?:please|thanks|thank you)$/g;

function bare(phrase: string): string {
  const words = phrase
    .toLowerCase()
    .replace(/\bi['’]m\b/, 'i am')
    .replace(/\bdon['’]?t\b/, 'do not')
    .match(/-?\d+(?:[./]\d+)?|\p{L}+/gu);
  return (words ?? []).join(' ').replace(COURTESY, '');
}

/** A command is the whole phrase, so "what happens next?" and "stop the bacteria" are not commands. */
export function commandIn(phrase: string): Command | undefined {
  const words = bare(phrase);
  return (Object.keys(PHRASES) as Command[]).find((command) =>
    new RegExp(`^(?:${PHRASES[command]})$`).test(words),
  );
}

/** Without the small words that people add or drop, and with one spelling for each sound. */
const gistOf = (text: string) =>
  bare(withDigits(speakable(text)))
    .replace(/\b(?:the|an?|my|me) (?!i$)/g, '')
    .replace(/\btoo?\b/g, '2')
    .replace(/\bfor\b/g, '4')
    .replaceAll(' ', '');

/** The label that a whole phrase names. "No, carry on" also answers to each of its halves. */
export function buttonNamed(phrase: string, labels: readonly string[]): string | undefined {
  const said = [phrase, phrase.replace(/^\s*(?:press|tap|click|choose|select) /i, '')].map(gistOf);
  const isSaid = (name: string) => gistOf(name) !== '' && said.includes(gistOf(name));
  return labels.find(isSaid) ?? labels.find((label) => /^(Yes|No), (.+)/.exec(label)?.slice(1).some(isSaid));
}

/** Names buttons to someone who is not looking. */
export const sayOneOf = (labels: readonly string[] = []) =>
  labels.length > 0 ? `You can say ${labels.map((label) => `“${label}”`).join(', or ')}.` : '';
