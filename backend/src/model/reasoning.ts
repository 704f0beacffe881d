const NAMES = String.raw`(?:\w+:)?(?:think|thinking|thought|thoughts|reason|reasoning|reflection|analysis|scratchpad)`;
/** The ways in which models mark where their reasoning starts and ends. */
const OPENS = String.raw`<${NAMES}(?:\s[^<>]*)?>|\[THINK\]|◁think▷|<\|begin_of_thought\|>|<\|channel\|>analysis<\|message\|>`;
const CLOSES = String.raw`</${NAMES}\s*>|\[/THINK\]|◁/think▷|<\|end_of_thought\|>|<\|channel\|>final<\|message\|>`;

const ENCLOSED = new RegExp(`(?:${OPENS}).*?(?:${CLOSES})`, 'gis');
/** A server's chat template can hold the opening mark, so that the reply has only the closing one. */
const NEVER_OPENED = new RegExp(`^.*(?:${CLOSES})`, 'is');
const NEVER_CLOSED = new RegExp(`(?:${OPENS}).*$`, 'is');
const AROUND_ANSWER = /<\/?(?:answer|final|response)>|<\|(?:(?:begin|end)_of_solution|return|end)\|>/gi;

/** The answer in a reply whose text also holds the model's reasoning. */
export function withoutReasoning(text: string): string {
  return [ENCLOSED, NEVER_OPENED, NEVER_CLOSED, AROUND_ANSWER]
    .reduce((rest, pattern) => rest.replace(pattern, ''), text)
    .trim();
}
