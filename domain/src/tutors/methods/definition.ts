import { blocksOf, type Block, type BlockOf, type Lesson } from '../../courses/lesson';
import type { Question, Response } from '../../questions/question';
import type { Move } from '../move';
import type { Material } from './material';

export interface Miss {
  lesson: Lesson | null;
  question: Question;
  response: Response;
}

/** What follows a card, or null at the end of its lesson. */
export type Next = Block['type'] | null;

/** How a tutor teaches with no model. Every fact comes from the lesson, and every line is literal. */
export interface Method {
  /** The first block of each of these kinds comes first. The rest keep the writer's order. */
  leadsWith: Block['type'][];
  /** Each lesson opens with a question on earlier work. */
  recallsFirst?: true;
  /** The learner's plan can change the order, so this never says what comes first. */
  opening: (lesson: Lesson) => string;
  /** What the tutor does under each kind of card. It adds no step, and the learner may pass it by. */
  under: {
    [Type in Block['type']]?: (material: Material, block: BlockOf<Type>, next: Next) => Move | undefined;
  };
  /** The tutor's own quick reply, and all that it can bring. */
  button: string;
  exercises: (material: Material) => Move[];
  /** Made from the lesson or the question, where they have what it needs. */
  afterMiss: (miss: Miss) => string | undefined;
  /** Suits any question, answered or not. */
  nudge: string;
  praise: string;
  /** Ends an explanation with one thing for the learner to do. */
  handOver: string;
  /** Hears a learner who has put the lesson into their own words. */
  hearOwnWords?: (material: Material, message: string) => Move;
}

export const firstOf = <Type extends Block['type']>({ lesson }: Pick<Miss, 'lesson'>, type: Type) =>
  blocksOf(lesson, type)[0];
export const onlyAnswer = ({ response }: Miss) => (response.length === 1 ? response[0] : undefined);
export const using = <Part, Made>(part: Part | undefined, make: (part: Part) => Made) =>
  part ? make(part) : undefined;
