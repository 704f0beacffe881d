import { blocksOf, type Block, type BlockOf } from './lesson';

const figuresIn = (text: string) => text.match(/\d+(?:[.,]\d+)*/g)?.length ?? 0;

/** A task with a right answer in figures: it works from given numbers to others, or it asks for several. */
export function isSum({ instruction, lookFor }: BlockOf<'task'>): boolean {
  const answers = lookFor.filter(figuresIn).length;
  return answers >= 3 || (answers >= 1 && figuresIn(instruction) >= 2);
}

export function taskFaults(blocks: Block[]): string[] {
  return blocksOf({ blocks }, 'task')
    .filter(isSum)
    .map(
      ({ heading }) =>
        `The task “${heading}” is a sum, so it must be marked. Write it as a question, and list that in a question block with tryIt: true.`,
    );
}
