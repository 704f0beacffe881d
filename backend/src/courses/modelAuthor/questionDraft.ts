import { questionFaults } from '@stepwell/domain/courses/faults';
import { giveawayFaults } from '@stepwell/domain/courses/giveaways';
import { optionNamedBy } from '@stepwell/domain/questions/keyCheck';
import { questionBase, questionSchema, type Question } from '@stepwell/domain/questions/question';
import { match, order } from '@stepwell/domain/questions/types/arrange';
import { chooseOne } from '@stepwell/domain/questions/types/choose';
import { number } from '@stepwell/domain/questions/types/number';
import { z } from 'zod';
import type { Reading } from '../../model/readJson';
import type { QuestionSlot } from '../author';
import { questionIdFor } from '../questionSlots';
import { markupFaults } from './replies';

/** Models write 12 as often as "12". */
const textOrNumber = z.union([z.string(), z.number()]).transform(String);
export const oneOrSeveral = z.union([textOrNumber.transform((text) => [text]), z.array(textOrNumber)]);

/** The slot gives the rest. */
const help = questionBase.omit({ id: true, conceptId: true, difficulty: true }).shape;

/** The commonest types, as the model writes them. It writes the others as the manual has them. */
export const questionDraftSchema = z.discriminatedUnion('type', [
  chooseOne.schema.extend({
    ...help,
    type: z.enum(['chooseOne', 'chooseSeveral']),
    options: z.array(z.object({ text: textOrNumber, feedback: z.string().nullish() })),
    key: oneOrSeveral,
  }),
  number.schema.extend(help),
  order.schema.extend(help),
  match.schema.extend(help),
]);
type QuestionDraft = z.infer<typeof questionDraftSchema>;

/** Turns a draft into a question, with every check that code can make. */
export function readQuestion(written: object, slot: QuestionSlot): Reading<Question> {
  const draft = questionDraftSchema.safeParse(written);
  if (!draft.success && 'options' in written) return { problem: z.prettifyError(draft.error) };
  const body = draft.success ? withKeyOnOptions(draft.data) : written;
  if (!body) return { problem: 'The key is not the text of an option.' };

  const content = { ...body, conceptId: slot.conceptId, difficulty: slot.difficulty };
  const question = questionSchema.safeParse({ ...content, id: questionIdFor(slot, content) });
  if (!question.success) return { problem: z.prettifyError(question.error) };
  const faults = [questionFaults, giveawayFaults, markupFaults].flatMap((check) => check(question.data));
  return faults.length > 0 ? { problem: faults.join(' ') } : { value: question.data };
}

function withKeyOnOptions(draft: QuestionDraft): object | null {
  if (!('key' in draft)) return draft;
  const { key, options, ...rest } = draft;
  const texts = options.map(({ text }) => text);
  const right = key.map((spelling) => optionNamedBy(spelling, texts));
  if (right.includes(null)) return null;
  return {
    ...rest,
    options: options.map(({ text, feedback }) =>
      right.includes(text) ? { text, right: true } : { text, feedback },
    ),
  };
}
