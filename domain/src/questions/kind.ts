import type Fraction from 'fraction.js';
import type { z } from 'zod';
import type { Response, ShownBase } from './fields';

export interface Judgement {
  /** How much of the answer is right, from 0 to 1. */
  share: number;
  /** About this learner's own slips. */
  notes?: string[];
  misconception?: string;
  parts?: Marking[];
}

export interface Marking {
  /** Every mark was earned. */
  right: boolean;
  marks: number;
  outOf: number;
  notes: string[];
  /** The id of the misconception that the answer shows. */
  misconception?: string;
  /** For a question in several parts. */
  parts?: Marking[];
}

/** The answer after one more spoken phrase. Until it is `done`, the learner is asked for the rest. */
export interface Heard {
  response: Response;
  done: boolean;
  /** Only the learner knows whether there is more to come. */
  takesMore?: boolean;
}

/** Shuffles a list. Each call gives a new order, and one seed always gives the same run of orders. */
export type Mix = <Item>(items: readonly Item[]) => Item[];

/** All that Stepwell knows about one type of question. Whatever takes `Shown` works without the key. */
export interface Rules<Ask, Shown> {
  /** The strength that it draws on most. */
  strength: 'patterns' | 'words' | 'numbers' | 'memory';
  /** For a type whose strength depends on what it holds. */
  isAboutNumbers?(question: Ask | Shown): boolean;
  /** The type's own share of the shown form. It must hold nothing that gives the key. */
  show(question: Ask, mix: Mix): Omit<Shown, 'type' | keyof ShownBase> & Partial<ShownBase>;
  /** How to answer, in a sentence. */
  direction(shown: Shown): string;
  /** Matches a prompt that already says how to answer. */
  directs?: RegExp;
  /** What the learner must still do, or null. */
  missing(shown: Shown, response: Response): string | null;
  judge(question: Ask, response: Response): Judgement;
  /** The marks that it carries, where the type works them out. */
  worth?(question: Ask): number;
  /** The answer in words, as markdown. */
  answer(question: Ask): string;
  /** What is read aloud between the direction and the lettered choices. */
  spoken?(shown: Shown): string[];
  /** What to say next. `soFar` is the response from the phrases before. */
  askAloud(shown: Shown, soFar: Response): string;
  /** Null when the phrase is not an answer. `takesMore` is from the phrase before. */
  hear(shown: Shown, phrase: string, soFar: Response, takesMore?: boolean): Heard | null;
  /** Whether a learner could copy the answer out of a tutor's reply or a hint. */
  leaks(question: Ask, reply: string): boolean;
  /** What a schema cannot see. A check that passes gives false. */
  faults(question: Ask): (string | false)[];
  /** Whether it asks for a number with nothing to look at, and so must come with a picture. */
  needsScaffold?(question: Ask): boolean;
  /** Whether the key has this value, which the question's `sum` gave. */
  keyIs?(question: Ask, value: number): boolean;
  /** The same question with another key, for a slip that is carried forward. */
  withKey?(question: Ask, value: Fraction): Ask;
  /** The written options, where just one is to be chosen. */
  rivals?(question: Ask): { text: string; right?: boolean }[];
  /** The key, where it is one number that the learner types. */
  numberKey?(question: Ask): { answer: number; tolerance: number };
  /** For a type whose key is one number, which a template can then give as a bare formula. */
  formulaKey?: {
    stored(value: Fraction, isMistake: boolean): number | string;
    /** How the working shows its numbers. */
    style?: 'fraction';
    /** The unit belongs to the whole amount, and not to the answer. */
    unitIsOfWhole?: boolean;
  };
  /** Whether a key that a template worked out is too awkward to ask for. */
  isUntidy?(question: Ask): boolean;
  /** The words or sentences of a text that can be chosen. */
  rivalsInText?(question: Ask): { by: string; options: { text: string; right: boolean }[] };
  /** The chance of a right answer from a blind guess. */
  luck(question: Ask): number;
  rightResponse(question: Ask): Response;
  /** A finished answer that is not right. */
  wrongResponse(question: Ask): Response;
}

export function questionKind<Schema extends z.ZodObject, ShownSchema extends z.ZodObject>(
  schema: Schema,
  shownSchema: ShownSchema,
  rules: NoInfer<Rules<z.infer<Schema>, z.infer<ShownSchema>>>,
) {
  return { schema, shownSchema, ...rules };
}

/** A wrong answer, with what the question says about the slips in it. */
export function slipped(
  slips: readonly { feedback?: string; misconception?: string }[],
  share = 0,
): Judgement & { notes: string[] } {
  return {
    share,
    notes: slips.flatMap(({ feedback }) => feedback ?? []),
    misconception: slips.find((slip) => slip.misconception)?.misconception,
  };
}

/** Credit for each piece that is right: "You had 2 of 4 pairs right." */
export function tallied(pieces: readonly boolean[], what: string): Judgement {
  const count = pieces.filter(Boolean).length;
  const notes = count > 0 ? [`You had ${count} of ${pieces.length} ${what}.`] : [];
  return { share: count / pieces.length, notes };
}

/** Credit for each thing found. A wrong pick cancels a right one, so picking everything does not pay. */
export function foundAmong(key: readonly string[], picked: readonly string[], what: string) {
  const found = key.filter((text) => picked.includes(text)).length;
  const extra = picked.length - found;
  return {
    share: Math.max(0, found - extra) / key.length,
    notes: found > 0 && key.length > 1 ? [`You found ${found} of the ${key.length} ${what}.`] : [],
  };
}
