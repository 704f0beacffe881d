import Fraction from 'fraction.js';
import { hashText, seededRandom, type Random } from '../core/random';
import { readTime } from '../questions/maths/times';
import type { Draw } from './drawnId';
import { castOf } from './people';
import { rowsFor, tablesOf, type Row } from './rows';
import { emptyScope, holds, NoValue, setList, setNumber, workOut, type Scope, type Style } from './scope';
import { TemplateFault, type Source } from './template';

const MOST_TRIES = 200;
const LONGEST_LIST = 30;

const CLOCK = /^\d\d:\d\d/;
const LITERAL = /^(?:£?[-−]?(?:0|[1-9]\d*)(?:[./]\d+)?|(?:[01]\d|2[0-3]):[0-5]\d)$/;
const RANGE = /^(.+?)(?<!\.)\.\.(?!\.)(.+?)(?: by (.+))?$/;
const SEVERAL = /^(\w+) (of|different) (.+)$/;

const linesOf = (text = '') => text.split(/[;\n]/).flatMap((line) => line.trim() || []);

function oneOf<Item>(items: Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

function styleOf(written: string): Style | undefined {
  if (written.startsWith('£')) return 'money';
  if (CLOCK.test(written)) return 'time';
  return /^[-−]?\d+\/\d+(?:$|\.\.)/.test(written) ? 'fraction' : undefined;
}

function numberFrom(written: string, scope: Scope, random: Random): Fraction {
  function valueOf(text: string) {
    const time = CLOCK.test(text.trim()) && readTime(text);
    return time ? new Fraction(time.minutes) : workOut(text.replaceAll('£', ''), scope);
  }
  const [, first, last, gap = '1'] = RANGE.exec(written) ?? [];
  if (!first || !last) return valueOf(written);
  const [from, step] = [valueOf(first), valueOf(gap)];
  const steps = step.gt(0) ? valueOf(last).sub(from).div(step).floor().valueOf() : -1;
  if (steps < 0) throw new NoValue(`The range "${written}" is empty.`);
  return from.add(step.mul(Math.floor(random() * (steps + 1))));
}

/** One item of "[a, b, c]". Null for anything else. */
function itemFrom(written: string, random: Random): string | null {
  const [, pound, items] = /^(£?)\[(.+)\]$/.exec(written) ?? [];
  return items ? pound + oneOf(items.split(','), random).trim() : null;
}

/** A row's cell or a list's item is words, unless it is a number or a range. */
function setCell(scope: Scope, name: string, cell: string, random: Random): void {
  if (LITERAL.test(cell) || RANGE.test(cell))
    setNumber(scope, name, numberFrom(cell, scope, random), styleOf(cell));
  else scope.words.set(name, cell);
}

function severalFrom([, count = '', kind, each = '']: string[], scope: Scope, random: Random): Fraction[] {
  const length = workOut(count, scope).valueOf();
  if (length < 1 || length > LONGEST_LIST)
    throw new TemplateFault(`A list has 1 to ${LONGEST_LIST} numbers.`);
  const list: Fraction[] = [];
  for (let tries = 0; list.length < length; tries += 1) {
    if (tries === MOST_TRIES) throw new NoValue(`"${each}" has too few different numbers.`);
    const value = numberFrom(itemFrom(each, random) ?? each, scope, random);
    if (kind === 'of' || !list.some((other) => other.equals(value))) list.push(value);
  }
  return list;
}

function define(scope: Scope, line: string, randomFor: (name: string) => Random): void {
  const [, name, written] = /^([a-z]\w*) *= *(.+)$/.exec(line) ?? [];
  if (!name || !written)
    throw new TemplateFault(`In let, write "${line}" as "name = value", with a small first letter.`);
  if (scope.styles.has(name) || scope.words.has(name)) throw new TemplateFault(`${name} is set twice.`);
  const random = randomFor(name);
  const several = SEVERAL.exec(written);
  const item = itemFrom(written, random);
  if (several) setList(scope, name, severalFrom(several, scope, random), styleOf(several[3] ?? ''));
  else if (item !== null) setCell(scope, name, item, random);
  else setNumber(scope, name, numberFrom(written, scope, random), styleOf(written));
}

export interface Values {
  scope: Scope;
  rows: Row[];
  /** The same for the same rows and numbers, whoever is named. Neighbouring rows get neighbouring variants. */
  variant: number;
}

/** Each name has its own run of chance, so a correction to one leaves the others as they were. */
export function chooseValues(source: Source, { seed, sector }: Draw): Values {
  const chosen = tablesOf(source).map((table, place) => {
    const random = seededRandom(`${seed}/rows${place}`);
    const row = oneOf(rowsFor(table, sector, random), random);
    return { row, place: table.indexOf(row) };
  });
  const rows = chosen.map(({ row }) => row);
  const [definitions, conditions] = [linesOf(source.let), linesOf(source.if)];

  let obstacle = '';
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const scope = emptyScope();
    const randomFor = (name: string) => seededRandom(`${seed}/${tries}/${name}`);
    try {
      for (const [name, cell] of rows.flatMap(({ cells }) => cells))
        setCell(scope, name, cell, randomFor(name));
      const inRows = new Set(
        rows.flatMap(({ cells }) => cells.flatMap(([name, cell]) => (RANGE.test(cell) ? [] : name))),
      );
      for (const line of definitions) define(scope, line, randomFor);
      const unmet = conditions.find((condition) => !holds(condition, scope));
      obstacle = `"${unmet}" is too seldom true. Build the numbers from the answer instead.`;
      if (unmet) continue;

      const varying = [...Object.entries(scope.numbers), ...scope.words].filter(
        ([name]) => !inRows.has(name),
      );
      const [first, ...others] = chosen.map(({ place }) => place);
      const key = [...others, ...varying.map(([, value]) => value.valueOf())].join();
      scope.words = new Map([...castOf(seededRandom(`${seed}/cast`)), ...scope.words]);
      return { scope, rows, variant: (key ? hashText(key) : 0) + (first ?? 0) };
    } catch (fault) {
      if (!(fault instanceof NoValue)) throw fault;
      obstacle = fault.message;
    }
  }
  throw new NoValue(obstacle);
}
