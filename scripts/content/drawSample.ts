import { seededRandom, shuffled } from '@stepwell/domain/core/random';
import { practiceIn } from '@stepwell/domain/courses/pools';
import { answerOf } from '@stepwell/domain/questions/feedback';
import { hasParts } from '@stepwell/domain/questions/kinds';
import type { Question } from '@stepwell/domain/questions/question';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { spokenQuestion } from '@stepwell/domain/questions/spoken';
import { partName } from '@stepwell/domain/questions/types/parts';
import { questionFrom } from '@stepwell/domain/templates/draw';
import { isTemplate, type Askable } from '@stepwell/domain/templates/template';
import type { BuiltInCourse } from './buildCourse';

/** About as many as one session asks on a concept. Within a session, practice avoids a repeat. */
const REMEMBERED = 12;

/** A fixed question is asked once. After that, a concept that has templates draws on those alone. */
function* practise(sources: Askable[], seed: string): Generator<Question | null, never> {
  const random = seededRandom(seed);
  const askedIds: string[] = [];
  const again = sources.some(isTemplate) ? sources.filter(isTemplate) : sources;
  for (let round = 0; ; round += 1) {
    for (const source of shuffled(round === 0 ? sources : again, random)) {
      const occasion = { pool: 'practice', key: `${seed}/${round}`, sector: null } as const;
      const question = questionFrom(source, occasion, askedIds.slice(-REMEMBERED));
      if (question) askedIds.push(question.id);
      yield question;
    }
  }
}

function lineFor(question: Question, seed: string) {
  const shown = showQuestion(question, seed);
  const units = hasParts(shown)
    ? shown.parts.map(({ unit }, place) => unit && `Unit for part ${partName(place).toUpperCase()}: ${unit}`)
    : [shown.unit && `Unit: ${shown.unit}`];
  const prompt = [spokenQuestion(shown), ...units].filter(Boolean).join('\n');
  return { concept: question.conceptId, type: question.type, prompt, answer: answerOf(question) };
}

/** Practice on each concept in turn. `only` keeps the questions and templates whose id holds that text. */
export function drawSample(
  { parts }: BuiltInCourse,
  { count, seed, only = '' }: { count: number; seed: string; only?: string },
) {
  const banks = parts
    .map(({ part }) => (part.kind === 'bank' ? practiceIn(part).filter(({ id }) => id.includes(only)) : []))
    .filter((sources) => sources.length > 0);
  if (banks.length === 0) throw new Error(`No practice question or template has "${only}" in its id.`);
  const runs = shuffled(banks, seededRandom(seed)).map((sources) => practise(sources, seed));
  return Array.from({ length: count }, (_, turn) => {
    const question = runs[turn % runs.length]?.next().value;
    if (!question) throw new Error('A template gives no question. Run content:check to see why.');
    return lineFor(question, seed);
  });
}
