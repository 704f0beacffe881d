import type { Point, Positions } from '../../core/geometry';
import { courseIdentity } from '../../courses/identity';
import type { Palace } from '../graph';

/** In layout units, which are pixels at a zoom of 1. No two concepts' centres are ever closer. */
export const LEAST_GAP = 64;

/** The gap that two concepts settle at. Wider gaps between modules and courses make them read as clusters. */
export const GAPS = { inModule: 104, inCourse: 128, betweenCourses: 156 };

/** A concept, as the layout sees it. */
export interface Body extends Point {
  id: string;
  speedX: number;
  speedY: number;
  /** It has a place from an earlier visit, and never moves. */
  held: boolean;
  placed: boolean;
  /** The bodies of its module and its course, itself included. Members share one array. */
  module: Body[];
  course: Body[];
  linked: Body[];
  neighbours: Body[];
}

export function gapBetween(a: Body, b: Body): number {
  if (a.module === b.module) return GAPS.inModule;
  return a.course === b.course ? GAPS.inCourse : GAPS.betweenCourses;
}

export function bodiesOf({ modules, links }: Palace, saved: Positions): Body[] {
  const bodies = new Map<string, Body>();
  const courses = new Map<string, Body[]>();
  for (const { courseId, concepts } of modules) {
    const module: Body[] = [];
    const course = courses.get(courseIdentity(courseId)) ?? [];
    courses.set(courseIdentity(courseId), course);
    for (const { id } of concepts) {
      const { x, y } = saved.get(id) ?? { x: 0, y: 0 };
      const held = saved.has(id);
      const body = {
        id,
        x,
        y,
        speedX: 0,
        speedY: 0,
        held,
        placed: held,
        module,
        course,
        linked: [],
        neighbours: [],
      };
      bodies.set(id, body);
      module.push(body);
      course.push(body);
    }
  }
  for (const { fromId, toId } of links) {
    const [from, to] = [bodies.get(fromId), bodies.get(toId)];
    if (!from || !to) continue;
    from.linked.push(to);
    to.linked.push(from);
  }
  return [...bodies.values()];
}
