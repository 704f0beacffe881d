import { guidedWorking, spokenScaffold } from '@stepwell/domain/questions/scaffold';
import { helpFrom, workSteps } from '@stepwell/domain/templates/working';
import { expect, it } from 'vitest';

const scope = { numbers: {}, styles: new Map() };
const working = [{ 'Square the sides, and subtract': 'square = 19 ^ 2 - 11 ^ 2' }, 'Take the square root'];
const help = helpFrom(workSteps({ working }, scope), scope, { unit: '', hasParts: false });
const scaffold = { diagram: help.chart, steps: help.instructions };

it('gives each step of a working once, with its sum, and with powers that can be raised', () => {
  expect(spokenScaffold(scaffold)).toEqual([
    'Square the sides, and subtract.',
    '19^2 − 11^2',
    'Take the square root.',
  ]);
});

it("keeps a writer's own picture apart from the steps", () => {
  expect(guidedWorking({ ...scaffold, diagram: { ...help.chart, title: 'The ramp' } })).toBeNull();
});
