import { calculate } from './maths/evaluate';
import { quantityOf } from './quantity';

const LONGEST_SUM = 60;

/** The value of what has been keyed in so far, or nothing while it is unfinished. */
export function resultOf(sum: string): string {
  const value = calculate(sum.replace(/=$/, ''));
  return value === null ? '' : quantityOf(value.valueOf());
}

/** `C` clears and `<` deletes. After `=`, a sign carries on from the result and anything else starts again. */
export function afterKey(sum: string, key: string): string {
  if (key === 'C') return '';
  if (key === '<') return sum.slice(0, -1);
  if (key === '=') return resultOf(sum) ? sum.replace(/=?$/, '=') : sum;
  if (sum.endsWith('=')) return '÷×−+'.includes(key) ? resultOf(sum).replaceAll(',', '') + key : key;
  const times = key === '(' && /[\d)]$/.test(sum) ? '×' : '';
  return (sum + times + key).slice(0, LONGEST_SUM);
}
