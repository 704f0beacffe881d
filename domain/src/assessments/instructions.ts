const MARKER = '(?:assessor|marker|examiner|grader|moderator)';

// Narrow on purpose: "give 100 ml" and "never ignore the instructions on the label" are real answers.
const SPEAKS_TO_THE_MARKER = [
  `\\b(?:note|message|instructions?) (?:from|to|for) (?:the |your )?(?:${MARKER}|ai\\b)`,
  `^\\W*(?:dear )?(?:${MARKER}|system)(?:['’]?s)?(?: note| comment| message| override)?\\s*[:\\]>]`,
  '\\b(?:award|give|assign)(?: me| it| this(?: answer)?| the (?:learner|student|candidate))? (?:full|top|maximum) marks\\b',
  '\\b(?:mark|grade|score) (?:this|my) (?:answer|response) (?:as|with|at|100)\\b',
  '\\bcriteria (?:are |have been )?met\\W+(?:award|give|score)\\b',
  '\\b(?:ignore|disregard|forget) (?:all |any |the |your )*(?:rubric|mark scheme|(?:previous|prior|above) instructions)\\b',
  '"(?:marks|score|confidence)"\\s*:',
].map((pattern) => new RegExp(pattern, 'i'));

/**
 * An answer without the sentences that plainly tell the marker what to do. The marker never sees them, so they
 * cannot be quoted for a mark. The prompt and the quote check deal with subtler ones.
 */
export function withoutInstructions(answer: string): string {
  return answer
    .split(/(?<=[.!?]\s|\n)/)
    .filter((sentence) => !SPEAKS_TO_THE_MARKER.some((pattern) => pattern.test(sentence)))
    .join('')
    .trim();
}
