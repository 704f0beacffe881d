import { stemOf } from '../../core/stems';
import type { Reading } from '../query/readings';
import { namesSomething } from '../query/sentences';
import { plainTerm, type Reader } from '../query/terms';
import { mainClause, SMALL_WORDS } from './plainSpeech';

/** Everyday verbs, and what job titles call the person who does that. */
const DOERS = new Map(
  `make create produce > maker producer
  build > builder maker engineer
  fix mend repair service restore > repairer mechanic technician restorer engineer
  fit install put lay > fitter installer erector layer
  sell > seller salesperson dealer
  teach coach train > teacher instructor coach trainer
  run manage organise > manager organiser
  drive operate fly > driver operator pilot
  care keep > keeper carer attendant
  check inspect test > inspector tester examiner
  grow breed raise > grower farmer breeder
  study research > scientist researcher
  design > designer
  write > writer
  clean wash > cleaner
  play > player`
    .split('\n')
    .flatMap((line) => {
      const [verbs = [], doers = []] = line.split('>').map((words) => words.trim().split(' '));
      return verbs.map((verb) => [stemOf(verb), doers] as const);
    }),
);

const LONGEST_OBJECT = 2;
const PENALTY = 0.22;

/** "Mend bicycles" as the titles that it could have, such as "bicycle repairer". It reaches jobs that nothing describes. */
export function doerReadings(said: string[], reader: Reader): Reading[] {
  const [verb = '', ...rest] = mainClause(said);
  const object = rest.filter((word) => namesSomething(word) && !SMALL_WORDS.has(word) && word !== 'people');
  if (object.length === 0 || object.length > LONGEST_OBJECT) return [];
  const terms = object.map((word) => plainTerm(word, reader));
  return (DOERS.get(stemOf(verb)) ?? []).map((doer) => ({
    terms: [...terms, plainTerm(doer, { ...reader, leeway: 'exact' })],
    penalty: PENALTY,
    corrections: [],
  }));
}
