import type { Thing } from '@stepwell/domain/diagrams/scene/things';
import { FLOOR } from './floor';
import type { Art } from './pen';
import { PEOPLE } from './people';
import { TABLE } from './table';
import { DOORS, WALL } from './wall';

export const THING_ART: Record<Thing, Art> = { ...WALL, ...DOORS, ...TABLE, ...FLOOR, ...PEOPLE };
