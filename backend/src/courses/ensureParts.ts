import { Failure, isFailure } from '@stepwell/domain/core/failure';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import {
  coursePartSchema,
  type CoursePart,
  type PartKey,
  type PartKind,
  type PartOf,
} from '@stepwell/domain/courses/part';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { parsed } from '../core/documents';
import { withAllowance } from '../model/allowance';
import type { CourseAuthor, CoursePorts } from './author';
import { onlyOnce, wonRace } from '../core/claim';
import { recipeFor, replacementRecipe, type Recipe } from './partRecipe';
import { partIn, partRef, readOutline, readPartSnapshots } from './store';
import { withdrawnFrom } from './withdrawal';

const NO_SUCH_PART = 'That is not part of this course.';
const NO_AUTHOR =
  'This has not been written yet, and the AI that writes it is switched off. Please try again later.';
const OTHER_AUTHOR =
  'Stepwell can no longer add to this version of the course. Choose the goal again to get a new one.';

/**
 * Parts in the order of `keys`, exactly as stored, so sealed questions and key points are included.
 * Whatever is missing is written first, and counts against `uid`'s allowance.
 */
export async function ensureParts<Kind extends PartKind>(
  ports: CoursePorts,
  uid: string,
  courseId: string,
  keys: PartKey<Kind>[],
): Promise<PartOf<Kind>[]> {
  const ready = (await readPartSnapshots(ports.db, courseId, keys)).map(finishedPart);
  if (!ready.includes(null)) return ready as PartOf<Kind>[];

  const outline = await readOutline(ports.db, courseId);
  const jobs = keys.map((key) => ({ key, recipe: recipeOrRefuse(outline, key) }));
  const write = makePartWriter(ports, uid, outline);
  const parts = jobs.map(async ({ key, recipe }, place) => ready[place] ?? write(key, recipe));
  // A function may be stopped once it has replied, so one failure must wait for the rest to be stored.
  await Promise.allSettled(parts);
  return (await Promise.all(parts)) as PartOf<Kind>[];
}

function finishedPart(snapshot: DocumentSnapshot): CoursePart | null {
  return withdrawnFrom(snapshot).length > 0 ? null : partIn(snapshot);
}

function recipeOrRefuse(outline: CourseOutline, key: PartKey): Recipe {
  const recipe = outline.builtIn ? null : recipeFor(outline, key);
  if (!recipe) throw new Failure('notFound', NO_SUCH_PART);
  return recipe;
}

function authorOrRefuse({ author }: CoursePorts, outline: CourseOutline): CourseAuthor {
  if (!author) throw new Failure('unavailable', NO_AUTHOR);
  if (!author.continues(outline.author)) throw new Failure('conflict', OTHER_AUTHOR);
  return author;
}

function makePartWriter(ports: CoursePorts, uid: string, outline: CourseOutline) {
  async function writeAndStore(snapshot: DocumentSnapshot, recipe: Recipe) {
    const writing = { ...ports, outline, author: authorOrRefuse(ports, outline) };
    const follow = (chosen: Recipe) => withAllowance(ports, uid, 'writing', () => chosen(writing));
    const stored = parsed(coursePartSchema, snapshot);
    if (!stored || !('questions' in stored)) return wonRace(snapshot.ref.create(await follow(recipe)));
    const mended = await follow(replacementRecipe(stored, withdrawnFrom(snapshot)));
    return wonRace(
      snapshot.ref.update({ ...mended, withdrawn: [] }, { lastUpdateTime: snapshot.updateTime }),
    );
  }

  return async (key: PartKey, recipe: Recipe): Promise<CoursePart> => {
    const ref = partRef(ports.db, outline.id, key);
    try {
      return await onlyOnce(ports, `${outline.id}_${ref.id}`, {
        find: async () => finishedPart(await ref.get()),
        make: async () => writeAndStore(await ref.get(), recipe),
      });
    } catch (error) {
      // The questions that are left can be used until a withdrawn one is replaced.
      const left = isFailure(error) && parsed(coursePartSchema, await ref.get());
      if (left) return left;
      throw error;
    }
  };
}
