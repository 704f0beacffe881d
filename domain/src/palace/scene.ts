import { courseIdentity } from '../courses/identity';
import type { Concept } from '../progress/state';
import { onScreen, type Camera } from './camera';
import {
  centreOf,
  distance,
  distanceToBox,
  type Box,
  type Disc,
  type Point,
  type Positions,
} from '../core/geometry';
import type { PalaceCourse } from './courses';
import type { Palace, PalaceModule } from './graph';
import { GAPS, LEAST_GAP } from './layout/bodies';

const RADIUS = { least: 12, most: 27 };
/** The concepts of a closed module or course shrink to this share of their size. */
const SPECK = 0.6;
/** Its own orb is this share of their joint size, to leave room for names. */
const HUB = 0.7;
const FAR = 4 * GAPS.betweenCourses;
/** Half of a 48 px target. */
const FINGER = 24;

/** A concept, or a whole module or course, in screen pixels. */
export interface Orb extends Disc {
  id: string;
  moduleKey: string;
  label: string;
  due: boolean;
}

export interface Strand {
  id: string;
  from: Orb;
  to: Orb;
  strength: number;
  /** It crosses other clusters, so it is drawn faintly. */
  far: boolean;
}

export interface Scene {
  /** What the orbs stand for. */
  shows: 'concepts' | 'modules' | 'courses';
  orbs: Orb[];
  strands: Strand[];
  /** The haze behind each module, or each closed course. */
  clouds: Orb[];
  /** The concepts inside closed modules or courses. */
  specks: Orb[];
}

export interface Sight {
  positions: Positions;
  camera: Camera;
  /** Anything outside it is left out. */
  view: Box;
  opensAt: number;
  /** With more than one, a closed palace has an orb for each. */
  courses: Pick<PalaceCourse, 'id' | 'title'>[];
  isDue: (concept: Concept) => boolean;
}

/** Area follows mastery. Orbs grow more slowly than the zoom, to make room for labels, and never touch. */
function radiusOf(mastery: number, scale: number): number {
  const magnified = Math.min((scale * LEAST_GAP) / (2 * RADIUS.most), 0.95 * Math.cbrt(scale));
  return (RADIUS.least + (RADIUS.most - RADIUS.least) * Math.sqrt(mastery)) * magnified;
}

function orbsOf({ id, concepts }: PalaceModule, { positions, camera, isDue }: Sight): Orb[] {
  return concepts.flatMap((concept): Orb[] => {
    const place = positions.get(concept.id);
    if (!place) return [];
    const { x, y } = onScreen(place, camera);
    const radius = radiusOf(concept.mastery, camera.scale);
    return [{ id: concept.id, moduleKey: id, label: concept.label, due: isDue(concept), x, y, radius }];
  });
}

function clusterOf({ id, title }: { id: string; title: string }, modules: PalaceModule[], sight: Sight) {
  const members = modules.flatMap((module) => orbsOf(module, sight));
  if (!members[0]) return [];
  const due = members.filter((member) => member.due).length > members.length / 2;
  const whole = { id, moduleKey: members[0].moduleKey, label: title, due, ...centreOf(members) };
  const reach = Math.max(0, ...members.map((member) => distance(member, whole)));
  const joined = Math.hypot(...members.map(({ radius }) => radius));
  return {
    members,
    hub: { ...whole, radius: joined * HUB },
    cloud: { ...whole, radius: reach + GAPS.inCourse * sight.camera.scale },
  };
}

/** Links that join the same two orbs become one strand, with their strengths added. */
function strandsOf({ links }: Palace, orbOf: ReadonlyMap<string, Orb>, { view, camera }: Sight): Strand[] {
  const strands = new Map<string, Strand>();
  for (const { id, fromId, toId, strength } of links) {
    const [from, to] = [orbOf.get(fromId), orbOf.get(toId)];
    if (!from || !to || from === to) continue;
    // A link with neither end in view would be a line from nowhere.
    if (distanceToBox(from, view) > 0 && distanceToBox(to, view) > 0) continue;
    const pair = [from.id, to.id].sort().join(' ');
    const strand = strands.get(pair) ?? {
      id,
      from,
      to,
      strength: 0,
      far: distance(from, to) > FAR * camera.scale,
    };
    strands.set(pair, { ...strand, strength: Math.min(1, strand.strength + strength) });
  }
  return [...strands.values()];
}

export function sceneOf(palace: Palace, sight: Sight): Scene {
  const open = sight.camera.scale >= sight.opensAt;
  const closed = sight.courses.length > 1 ? 'courses' : 'modules';
  const shows = open ? 'concepts' : closed;
  const modulesIn = (id: string) => palace.modules.filter(({ courseId }) => courseIdentity(courseId) === id);
  const clusters =
    shows === 'courses'
      ? sight.courses.flatMap((course) => clusterOf(course, modulesIn(course.id), sight))
      : palace.modules.flatMap((module) => clusterOf(module, [module], sight));
  const inView = (orbs: Orb[]) => orbs.filter((orb) => distanceToBox(orb, sight.view) <= orb.radius);
  const concepts = inView(clusters.flatMap(({ members }) => members));
  const orbOf = new Map(
    clusters.flatMap(({ members, hub }) =>
      members.map((member) => [member.id, open ? member : hub] as const),
    ),
  );
  return {
    shows,
    orbs: open ? concepts : inView(clusters.map(({ hub }) => hub)),
    strands: strandsOf(palace, orbOf, sight),
    clouds: inView(clusters.map(({ cloud }) => cloud)),
    specks: open ? [] : concepts.map((orb) => ({ ...orb, radius: orb.radius * SPECK })),
  };
}

/** The nearest orb under a finger. A small orb is as easy to tap as a button. */
export function orbAt(orbs: readonly Orb[], point: Point): Orb | undefined {
  return orbs
    .filter((orb) => distance(orb, point) <= Math.max(orb.radius, FINGER))
    .sort((a, b) => distance(a, point) - a.radius - (distance(b, point) - b.radius))[0];
}
