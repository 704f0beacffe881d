import { z } from 'zod';
import { idSchema } from '../core/fields';

const sortableSchema = z.union([
  z.string().max(1000),
  z.number().int().min(0).max(Number.MAX_SAFE_INTEGER),
  z.null(),
]);
export type Sortable = z.infer<typeof sortableSchema>;

/** The last row that was read: its value in each field of the order, and its id. The row itself may have gone since. */
const cursorSchema = z.strictObject({ values: z.array(sortableSchema).max(2), id: idSchema });
export type Cursor = z.infer<typeof cursorSchema>;

/** Part of a view's input. Null asks for the first page. */
export const fromCursor = { after: cursorSchema.nullable().default(null) };
/** Part of its reply. Null means that this is the last page. */
export const nextCursor = { next: cursorSchema.nullable() };

export const pageOf = <Row extends z.ZodType>(row: Row) => ({ rows: z.array(row), ...nextCursor });

export interface Page<Row> {
  rows: Row[];
  next: Cursor | null;
}
