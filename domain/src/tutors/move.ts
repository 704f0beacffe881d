/** One turn by a tutor with no model. It carries its own way to hear the learner's next message. */
export interface Move {
  says: string;
  /** Buttons. `hear` has a reply to each of them. */
  choices?: string[];
  /** Null when the message is not an answer to this. */
  hear?: (message: string) => Move | null;
  /** For a learner who does not know the answer. */
  solution?: string;
}

type Paragraph = string | false | null | undefined;

export const paragraphs = (...parts: Paragraph[]) => parts.filter(Boolean).join('\n\n');
export const saying = (...parts: Paragraph[]): Move => ({ says: paragraphs(...parts) });
export const after = (words: Paragraph, move: Move): Move => ({
  ...move,
  says: paragraphs(words, move.says),
});

/** A button is made from its reply, so none can be offered without one. */
export function withButtons(move: Move, replies: Record<string, () => Move>): Move {
  const bare = (text: string) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');
  const buttons = Object.entries(replies);
  return {
    ...move,
    choices: [...(move.choices ?? []), ...Object.keys(replies)],
    hear: (message) =>
      buttons.find(([label]) => bare(label) === bare(message))?.[1]() ?? move.hear?.(message) ?? null,
  };
}

const unstressed = (markdown: string) => markdown.replaceAll('**', '');
export const quoted = (markdown: string) => `“${unstressed(markdown).replace(/["“]([^"”]*)["”]/g, '‘$1’')}”`;
