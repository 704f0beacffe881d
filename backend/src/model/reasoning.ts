const NAMES = String.raw`(?:\w+:)?(?:think|thinking|thought|thoughts|reason|reasoning|reflection|analysis|scratchpad)`;
/** The ways in which models mark where their reasoning starts and ends. */
const OPENS = String.raw`<${NAMES}(?:\s[^<>]*)?>|\[THINK\]|◁think▷|<\|begin_of_thought\|>|<\|channel\|>analysis<\|message\|>`;
const CLOSES = String.raw`</${NAMES}\s*>|\[/THINK\]|◁/think▷|<\|end_of_thought\|>|<\|channel\|>final<\|message\|>`;
const MARK = new RegExp(`(${OPENS})|${CLOSES}`, 'gi');

const AROUND_ANSWER =
  /^(?:<(?:answer|final|response)>|<\|begin_of_solution\|>)|(?:<\/(?:answer|final|response)>|<\|(?:end_of_solution|return|end)\|>)$/gi;
const STARTS_AS_JSON = /^\s*(?:```\w*\s*)?\{\s*"/;

/** The answer in a reply whose text also holds the model's reasoning. */
export function withoutReasoning(text: string): string {
  let answer = '';
  let depth = 0;
  let from = 0;
  for (const { 0: mark, 1: opens, index } of text.matchAll(MARK)) {
    if (depth === 0) {
      // A mark inside a JSON answer is only quoted, from a learner's work or in a lesson on markup.
      if (STARTS_AS_JSON.test(text.slice(from))) break;
      // A server's chat template can hold the opening mark, so that the reply has only the closing one.
      answer = opens ? answer + text.slice(from, index) : '';
    }
    depth = Math.max(0, depth + (opens ? 1 : -1));
    from = index + mark.length;
  }
  if (depth === 0) answer += text.slice(from);
  return answer.trim().replace(AROUND_ANSWER, '').trim();
}
