import { clamp } from '../core/numbers';
import { boundsOf, middleOf, type Box, type Point, type Positions } from '../core/geometry';

/** A layout point is drawn at point × scale + (x, y). */
export interface Camera extends Point {
  scale: number;
}

/** What a camera may look at: the palace's bounds, and the part of the screen that it is fitted to. */
export interface Outlook {
  bounds: Box;
  frame: Box;
}

const MOST_SCALE = 3;
const MOST_FITTED_SCALE = 1.8;
const LEAST_SHARE_OF_FIT = 0.7;
const MOST_STRETCH = 2.4;

export function onScreen({ x, y }: Point, camera: Camera): Point {
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

export function lookingAt(point: Point, scale: number, frame: Box): Camera {
  const middle = middleOf(frame);
  return { scale, x: middle.x - point.x * scale, y: middle.y - point.y * scale };
}

function roomIn({ bounds, frame }: Outlook) {
  return { across: frame.width / (bounds.width || 1), down: frame.height / (bounds.height || 1) };
}

export function fitted(outlook: Outlook): Camera {
  const { across, down } = roomIn(outlook);
  return lookingAt(middleOf(outlook.bounds), Math.min(across, down, MOST_FITTED_SCALE), outlook.frame);
}

/** Spreads the palace along one axis to suit a tall or a wide screen. Nothing moves closer together. */
export function spreadToFill(positions: Positions, frame: Box): Positions {
  const { across, down } = roomIn({ bounds: boundsOf([...positions.values()]), frame });
  const [wider, taller] = [clamp(across / down, 1, MOST_STRETCH), clamp(down / across, 1, MOST_STRETCH)];
  return new Map([...positions].map(([id, { x, y }]) => [id, { x: x * wider, y: y * taller }]));
}

/** Stops where the palace would leave the frame. */
export function panned({ x, y, scale }: Camera, by: Point, { bounds, frame }: Outlook): Camera {
  const [left, top] = [frame.x - bounds.x * scale, frame.y - bounds.y * scale];
  return {
    scale,
    x: clamp(x + by.x, left - bounds.width * scale, left + frame.width),
    y: clamp(y + by.y, top - bounds.height * scale, top + frame.height),
  };
}

/** Whatever is under `focus` stays under it. */
export function zoomed(camera: Camera, factor: number, focus: Point, outlook: Outlook): Camera {
  const scale = clamp(camera.scale * factor, fitted(outlook).scale * LEAST_SHARE_OF_FIT, MOST_SCALE);
  const shrink = 1 - scale / camera.scale;
  const shift = { x: (focus.x - camera.x) * shrink, y: (focus.y - camera.y) * shrink };
  return panned({ ...camera, scale }, shift, outlook);
}
