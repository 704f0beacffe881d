import type { Block, Lesson } from '../courses/lesson';

type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>;

export function blocksOf<Type extends Block['type']>(
  lesson: Pick<Lesson, 'blocks'> | null,
  type: Type,
): BlockOf<Type>[] {
  return (lesson?.blocks ?? []).filter((block): block is BlockOf<Type> => block.type === type);
}
