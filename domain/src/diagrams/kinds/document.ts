import { z } from 'zod';
import { diagramKind, label, titled } from '../kind';

const NAMES = {
  email: 'An email',
  letter: 'A letter',
  notice: 'A notice',
  article: 'An article',
  form: 'A form',
};

/** A text to read, in the look of its real kind. */
export const document = diagramKind({
  schema: titled.extend({
    kind: z.literal('document'),
    style: z.enum(['email', 'letter', 'notice', 'article', 'form']),
    /** A subject or a headline. */
    heading: z.string().min(1).max(120).optional(),
    /** A sender, an address or a writer. */
    from: z.string().min(1).max(160).optional(),
    to: z.string().min(1).max(160).optional(),
    date: label.optional(),
    /** Markdown. */
    text: z.string().min(1).max(8000).optional(),
    /** A form's boxes: "Surname" is empty, and "Surname | Khan" is filled in. */
    boxes: z.array(z.string().min(1).max(200)).min(1).max(12).optional(),
  }),
  lines: ({ style, heading, from, to, date, text = '', boxes = [] }) => [
    NAMES[style],
    heading,
    from && `${style === 'article' ? 'By' : 'From'} ${from}`,
    to && `To ${to}`,
    date,
    ...text.split('\n'),
    ...boxes.map((box) => (box.includes('|') ? box.replace(/ ?\|/, ':') : `${box}: blank`)),
  ],
  faults: ({ text, boxes }) => [!text && !boxes && 'The document has no text and no boxes.'],
});
