import { courseIdentity } from '@stepwell/domain/courses/identity';
import type { PartKey } from '@stepwell/domain/courses/part';
import { practiceIn, sourcesIn } from '@stepwell/domain/courses/pools';
import type { Question } from '@stepwell/domain/questions/question';
import { questionNamed } from '@stepwell/domain/templates/draw';
import { readDrawnId } from '@stepwell/domain/templates/drawnId';
import { isTemplate, templateSchema, type Askable, type Template } from '@stepwell/domain/templates/template';
import type { Firestore } from 'firebase-admin/firestore';
import { readAll } from '../core/documents';
import { packed, unpacked } from '../core/packed';
import { outlineRef, readParts, type WholeCourse } from './store';

const nameOf = ({ id, version }: Pick<Template, 'id' | 'version'>) => `${id}_${version}`;

const retiredRef = (db: Firestore, courseId: string, name: string) =>
  outlineRef(db, courseIdentity(courseId)).collection('retiredTemplates').doc(name);

/** Every question and template in those of these parts that are written. */
export async function readSources(
  db: Firestore,
  courseId: string,
  keys: PartKey<'bank' | 'sealed' | 'placement'>[],
) {
  return (await readParts(db, courseId, keys)).flatMap((part) => (part ? sourcesIn(part) : []));
}

/** Those with nothing to answer, as a generated concept's questions may be unwritten or all withdrawn. */
export async function conceptsWithoutPractice(db: Firestore, courseId: string, conceptIds: string[]) {
  const banks = await readParts(
    db,
    courseId,
    conceptIds.map((id) => ({ kind: 'bank' as const, id })),
  );
  return conceptIds.filter((_, place) => practiceIn(banks[place] ?? { questions: [] }).length === 0);
}

/** Keeps each stored template that these parts are about to replace, since a phone may go on asking from it. */
export async function keepReplacedTemplates(
  db: Firestore,
  courseId: string,
  parts: WholeCourse['parts'],
): Promise<void> {
  const banks = parts.flatMap(({ id, part }) => (part.kind === 'bank' ? { id, ...part } : []));
  const staying = banks.flatMap(({ templates = [] }) => templates.map(nameOf));
  const stored = (await readSources(db, courseId, banks)).filter(isTemplate);
  const replaced = stored.filter((old) => !staying.includes(nameOf(old)));
  await Promise.all(
    replaced.map(async (old) => retiredRef(db, courseId, nameOf(old)).set(await packed(old))),
  );
}

/** The questions that these answers name, each as its learner was asked it. */
export async function questionsAnswered(
  db: Firestore,
  courseId: string,
  sources: Askable[],
  answers: readonly { questionId: string }[],
): Promise<Question[]> {
  const current = sources.filter(isTemplate).map(nameOf);
  const named = new Set(answers.flatMap(({ questionId }) => readDrawnId(questionId) ?? []).map(nameOf));
  const refs = [...named]
    .filter((name) => !current.includes(name))
    .map((name) => retiredRef(db, courseId, name));
  const retired = (await readAll(db, refs)).flatMap((stored) =>
    stored.exists ? templateSchema.parse(unpacked(stored)) : [],
  );
  return answers.flatMap(({ questionId }) => questionNamed(questionId, [...sources, ...retired]) ?? []);
}
