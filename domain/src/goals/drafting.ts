import type { Goal } from '../catalogue/goal';

/** A model may draft a list of skills only where there is no published one, and no built-in course. */
export function needsDraft({ goalType, basis, builtInCourse }: Goal): boolean {
  return goalType === 'qualification' && !builtInCourse && (basis === 'matched' || basis === 'none');
}

const wordingOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/[\s.,;:'’"-]+/g, ' ')
    .trim();

/**
 * A drafted skill that restates a `listed` one is that skill, with its id and name, so ticks and passes go on
 * counting. The model names it as `guess`, or repeats its name. Any other skill gets a new id.
 */
export function withSkillIds<Drafted extends { name: string; guess?: string | null }>(
  drafted: readonly Drafted[],
  listed: readonly { id: string; name: string }[],
  newId: (place: number) => string,
): (Drafted & { id: string })[] {
  const named = (name?: string | null) =>
    listed.find((skill) => name && wordingOf(skill.name) === wordingOf(name));
  return drafted.map((skill, place) => {
    const same = named(skill.name) ?? named(skill.guess);
    // Where a skill was split in two, only one part can be it.
    const heir =
      drafted.find(({ name }) => named(name) === same) ??
      drafted.find(({ name, guess }) => !named(name) && named(guess) === same);
    return same && heir === skill
      ? { ...skill, id: same.id, name: same.name }
      : { ...skill, id: newId(place) };
  });
}
