import { writtenBriefSchema } from '@stepwell/domain/assessments/brief';
import { briefFaults } from '@stepwell/domain/assessments/briefFaults';
import { lessonFaults } from '@stepwell/domain/courses/faults';
import { lessonSchema } from '@stepwell/domain/courses/lesson';
import { z } from 'zod';
import { NO_LATEX, stringsIn } from '../../model/readJson';

const FEWEST_DRAFTED_SKILLS = 4;
const LATEX =
  /\\(?:[dt]?frac|times|div|cdot|sqrt|text|left|begin|leq?|geq?|neq|approx|pi)(?![a-z])|\\\(.+\\\)|\$\$.+\$\$/;
const LINK = /\]\(\s*(?:https?:|\/\/)/;

/** What the app cannot show, anywhere in a piece of content. */
export function markupFaults(content: unknown): string[] {
  const texts = stringsIn(content);
  return [
    ...(texts.some((text) => LATEX.test(text)) ? [NO_LATEX] : []),
    ...(texts.some((text) => LINK.test(text)) ? ['Do not use links or images.'] : []),
  ];
}

function faultless<S extends z.ZodType>(schema: S, faultsOf: (value: z.output<S>) => string[] = () => []): S {
  return schema.superRefine((value, context) => {
    for (const fault of [...faultsOf(value), ...markupFaults(value)]) context.addIssue(fault);
  });
}

export const lessonReply = faultless(lessonSchema.pick({ blocks: true }), ({ blocks }) =>
  lessonFaults(blocks),
);

const [scenario, portfolio, practical] = writtenBriefSchema.options;
const BRIEFS = {
  scenario: scenario.omit({ id: true, materials: true }),
  portfolio: portfolio.omit({ id: true, uses: true }),
  practical: practical.omit({ id: true }),
};

export const briefReply = (type: keyof typeof BRIEFS) =>
  faultless(BRIEFS[type], (brief) => briefFaults({ ...brief, id: type }));

const draftedSkill = z.object({
  name: z.string().trim().min(1).max(80),
  group: z.string().trim().min(1).max(60),
  description: z.string().trim().min(1).max(400),
  guess: z.string().max(1000).nullish(),
});

export const skillsReply = faultless(z.object({ skills: z.array(draftedSkill).max(30) }))
  .refine(
    ({ skills }) => skills.length === 0 || skills.length >= FEWEST_DRAFTED_SKILLS,
    'There are too few skills.',
  )
  .refine(
    ({ skills }) => new Set(skills.map(({ name }) => name)).size === skills.length,
    'Names must differ.',
  );
