import { createElement } from 'react';
import { expect, it } from 'vitest';
import { looksTheSame } from '../../src/components/kit/looksTheSame';

const [Words, Picture] = [() => null, () => null];
const form = { errors: {} };
const read = () => 1;
const props = (inner = {}, outer = {}, type = Words) => ({
  label: 'Check',
  style: [{ gap: 4, transform: [{ scale: 1 }] }, false],
  children: ['Step ', createElement(type, { tone: 'quiet', ...inner })],
  ...outer,
});

it('reads styles and children by value', () => {
  expect(looksTheSame(props(), props())).toBe(true);
});

it.each([
  ['a word', props({}, { label: 'Continue' })],
  ['a new prop', props({}, { disabled: true })],
  ['a value deep in a style', props({}, { style: [{ gap: 4, transform: [{ scale: 2 }] }, false] })],
  ['a child fewer', props({}, { children: ['Step '] })],
  ["a child's prop", props({ tone: 'good' })],
  ["a child's key", props({ key: 'next' })],
  ['another kind of child', props({}, {}, Picture)],
])('sees %s', (_, changed) => {
  expect(looksTheSame(props(), changed)).toBe(false);
  expect(looksTheSame(changed, props())).toBe(false);
});

it.each([{ form }, { read }])('never trusts a child that is handed %o, which can change inside', (live) => {
  expect(looksTheSame(props(live), props(live))).toBe(false);
});
