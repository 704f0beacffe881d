import { z } from 'zod';
import { ABOUT, thingSchema, type Home, type Thing } from './things';

export const SCENE_SIZE = { width: 400, height: 340 };
export const COLUMNS = [1, 2, 3, 4] as const;
const ROWS = {
  wall: { top: 0, height: 92 },
  back: { top: 92, height: 138 },
  front: { top: 230, height: 110 },
};
export type Row = keyof typeof ROWS;
type Column = (typeof COLUMNS)[number];

/** The rows that suit each home, best first. A table is drawn under whatever needs one. */
const ROWS_FOR: Record<Home, Row[]> = {
  wall: ['wall'],
  door: ['back'],
  table: ['back'],
  flat: ['front'],
  furniture: ['back', 'front'],
  standing: ['front', 'back'],
};
/** These orders keep a half-empty scene balanced, with the tables joined and the door at the far end. */
const COLUMNS_FOR: Record<Home, Column[]> = {
  wall: [3, 4, 2, 1],
  door: [4, 3, 2, 1],
  table: [1, 2, 3, 4],
  flat: [2, 4, 3, 1],
  furniture: [4, 3, 1, 2],
  standing: [3, 1, 4, 2],
};
const ACROSS = { 1: 'far left', 2: 'middle left', 3: 'middle right', 4: 'far right' };

const slotSchema = z.templateLiteral([z.enum(['wall', 'back', 'front']), '-', z.literal(COLUMNS)]);

export const sceneItemSchema = z.union([
  thingSchema,
  /** A `note` numbers the thing, and is listed under the picture. */
  z.object({ thing: thingSchema, at: slotSchema.optional(), note: z.string().min(1).max(140).optional() }),
]);
type SceneItem = z.infer<typeof sceneItemSchema>;

export interface PlacedThing {
  thing: Thing;
  /** What is drawn, as the start of a sentence. */
  words: string;
  where: string;
  note?: string;
  row: Row;
  column: Column;
  /** As shares of the picture's width and height. */
  box: { left: number; top: number; width: number; height: number };
}

export const itemsOf = (things: readonly SceneItem[]) =>
  things.map((item) => (typeof item === 'string' ? { thing: item } : item));

function whereIs(home: Home, row: Row, column: Column): string {
  const depth = {
    wall: 'high up',
    back: home === 'table' ? 'on a work surface' : 'at the back',
    front: 'at the front',
  };
  return `${depth[row]}, ${ACROSS[column]}`;
}

/** Gives each thing a slot of its own, and lists them in reading order. One with no slot left is left out. */
export function placedThings({ things }: { things: readonly SceneItem[] }): PlacedThing[] {
  const wishes = itemsOf(things).map(({ thing, at, note }) => {
    const { home, words } = ABOUT[thing];
    const slots = ROWS_FOR[home].flatMap((row) => COLUMNS_FOR[home].map((column) => ({ row, column })));
    return {
      thing,
      note,
      home,
      words,
      slots: slots.filter(({ row, column }) => !at || at === `${row}-${column}`),
    };
  });
  const placed: PlacedThing[] = [];
  // Those with the least choice go first, so an order that could fit always does.
  for (const { thing, note, home, words, slots } of wishes.sort((a, b) => a.slots.length - b.slots.length)) {
    const slot = slots.find(
      ({ row, column }) => !placed.some((other) => other.row === row && other.column === column),
    );
    if (!slot) continue;
    const { top, height } = ROWS[slot.row];
    placed.push({
      thing,
      note,
      ...slot,
      words: words.charAt(0).toUpperCase() + words.slice(1),
      where: whereIs(home, slot.row, slot.column),
      box: {
        left: (slot.column - 1) / COLUMNS.length,
        width: 1 / COLUMNS.length,
        top: top / SCENE_SIZE.height,
        height: height / SCENE_SIZE.height,
      },
    });
  }
  return placed.sort((a, b) => a.box.top - b.box.top || a.column - b.column);
}
