import { isValidElement } from 'react';

type Fields = Record<string, unknown>;

const isRecord = (value: unknown): value is Fields => value?.constructor === Object;

function everyField(before: Fields, after: Fields, isSame: (name: string) => boolean): boolean {
  const names = Object.keys(after);
  return names.length === Object.keys(before).length && names.every((name) => name in before && isSame(name));
}

function isSame(before: unknown, after: unknown, isStyle: boolean): boolean {
  if (typeof after === 'function') return false;
  if (typeof after !== 'object' || after === null) return before === after;
  if (Array.isArray(after)) {
    return (
      Array.isArray(before) &&
      before.length === after.length &&
      after.every((item, place) => isSame(before[place], item, isStyle))
    );
  }
  if (isValidElement<object>(after)) {
    return (
      isValidElement<object>(before) &&
      before.type === after.type &&
      before.key === after.key &&
      looksTheSame(before.props, after.props)
    );
  }
  if (!isStyle || !isRecord(before) || !isRecord(after)) return false;
  return before === after || everyField(before, after, (name) => isSame(before[name], after[name], true));
}

/**
 * A comparison for `memo` that reads styles and children by value, since JSX makes them anew each time.
 * Any function or other object counts as a change, because what it gives may differ while it stays the same.
 */
export function looksTheSame(before: object, after: object): boolean {
  const [was, is] = [before as Fields, after as Fields];
  return everyField(was, is, (name) => isSame(was[name], is[name], name === 'style'));
}
