import { stepTypeSchema } from '@stepwell/domain/careers/framework';
import {
  guideSchema,
  ownStepSchema,
  type Guide,
  type OwnStep,
  type StepRef,
} from '@stepwell/domain/careers/guide';
import type { ContentFolder } from '../content/contentFolder';

export const guideFile = (id: string) => `careers/guides/${id}.yaml`;

export function readGuide(folder: ContentFolder, id: string): Guide | null {
  const file = folder.open(guideFile(id));
  const written = file.read();
  if (!written) return null;

  /** A file writes a step's type as the key of its title: `{ degree: Law degree }`. */
  function expand(steps: unknown, field: string): unknown {
    if (!Array.isArray(steps)) return steps ?? [];
    return steps.flatMap((step: unknown, place) => {
      if (typeof step !== 'object' || !step) return [step];
      const type = stepTypeSchema.options.find((name) => name in step);
      const { [type ?? 'title']: title, ...rest } = step as Record<string, unknown>;
      return file.check(ownStepSchema, { type, title, ...rest }, `${field}[${place + 1}]`) ?? [];
    });
  }
  const ways = Array.isArray(written.ways)
    ? written.ways.map((way: { steps?: unknown } | null, place) => ({
        ...way,
        steps: expand(way?.steps, `ways[${place + 1}].steps`),
      }))
    : written.ways;
  return file.check(guideSchema, {
    ...written,
    id,
    ways,
    law: expand(written.law, 'law'),
    usual: expand(written.usual, 'usual'),
  });
}

/** Every step that a guide names, with where it names it. */
export function stepsNamedBy(guide: Guide): { field: string; step: StepRef }[] {
  const at = (field: string, steps: StepRef[]) =>
    steps.map((step, place) => ({ field: `${field}[${place + 1}]`, step }));
  return [
    ...at('law', guide.law),
    ...at('usual', guide.usual),
    ...guide.ways.flatMap(({ steps }, place) => at(`ways[${place + 1}].steps`, steps)),
  ];
}

export function ownStepsOf(guide: Guide): { field: string; step: OwnStep }[] {
  return stepsNamedBy(guide).flatMap(({ field, step }) =>
    typeof step === 'string' ? [] : [{ field, step }],
  );
}
