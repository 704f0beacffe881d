import { z } from 'zod';
import { listOf } from '../../core/wording';
import { diagramKind, shortText, titled } from '../kind';

const MOST_COLUMNS = 7;
const COLUMNS = Object.entries({
  M: 'millions',
  HTh: 'hundred thousands',
  TTh: 'ten thousands',
  Th: 'thousands',
  H: 'hundreds',
  T: 'tens',
  O: 'ones',
  t: 'tenths',
  h: 'hundredths',
  th: 'thousandths',
}).map(([short, name], place) => ({ short, name, power: 6 - place }));

/** Nothing where the number does not reach that column. */
export function digitOf(number: string, power: number): string {
  const [whole = '', part = ''] = number.replaceAll(',', '').split('.');
  return power < 0 ? part.charAt(-power - 1) : whole.charAt(whole.length - 1 - power);
}

export const columnsFor = (numbers: readonly string[]) =>
  COLUMNS.filter(({ power }) => numbers.some((number) => digitOf(number, power)));

export const placeValue = diagramKind({
  schema: titled.extend({
    kind: z.literal('placeValue'),
    numbers: z.array(shortText).min(1).max(4),
    /** Shows each digit as counters too. */
    counters: z.boolean().default(false),
  }),
  lines: ({ numbers }) => [
    'A place value chart',
    ...numbers.map(
      (number) =>
        `A row has ${listOf(columnsFor([number]).map(({ name, power }) => `${digitOf(number, power)} in the ${name}`))}`,
    ),
  ],
  faults: ({ numbers }) => [
    numbers.some((number) => !/^\d{1,7}(\.\d{1,3})?$/.test(number.replaceAll(',', ''))) &&
      'The chart holds positive numbers, from millions to thousandths.',
    columnsFor(numbers).length > MOST_COLUMNS && `The chart has room for ${MOST_COLUMNS} columns.`,
  ],
});
