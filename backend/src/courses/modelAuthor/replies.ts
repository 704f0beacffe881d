import { writtenBriefSchema } from '@stepwell/domain/assessments/brief';
import { briefFaults } from '@stepwell/domain/assessments/briefFaults';
import { skillNotesSchema } from '@stepwell/domain/catalogue/goal';
import { diagramSchema, type Diagram } from '@stepwell/domain/diagrams/diagram';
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

/** A named shape is spelt out once, however many fields use it. */
const namedShapes = z.registry<{ id: string }>().add(diagramSchema, { id: 'diagram' });

/** The model is shown the very schema that its reply is parsed with. Naming `diagrams` leaves the other kinds out. */
export function shapeOf(schema: z.ZodType, diagrams?: Diagram['kind'][]): string {
  const isShown = diagramSchema.options.map(({ shape }) => diagrams?.includes(shape.kind.value) ?? true);
  const shape = z.toJSONSchema(schema, {
    io: 'input',
    metadata: namedShapes,
    override({ zodSchema, jsonSchema }) {
      if (zodSchema === diagramSchema)
        jsonSchema.oneOf = jsonSchema.oneOf?.filter((_, place) => isShown[place]);
    },
  });
  return JSON.stringify(shape);
}

function faultless<S extends z.ZodType>(schema: S, faultsOf: (value: z.output<S>) => string[] = () => []): S {
  return schema.superRefine((value, context) => {
    for (const fault of [...faultsOf(value), ...markupFaults(value)]) context.addIssue(fault);
  });
}

export const lessonReply = faultless(lessonSchema.pick({ blocks: true }), ({ blocks }) =>
  lessonFaults(blocks),
);

export function lessonPlanReply(lessons: number) {
  const keyPoints = z.array(z.string().min(1).max(400)).min(2).max(6);
  const lesson = skillNotesSchema.shape.curriculumLessons.element.extend({ keyPoints });
  return faultless(z.object({ lessons: z.array(lesson).length(lessons) }));
}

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
