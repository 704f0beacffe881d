import type { GoalRecord } from '@stepwell/domain/assessments/record';
import { expect, it } from 'vitest';
import { recordHtml } from '../../src/services/record/recordHtml';

it('prints a learner’s words as text, and says that the record is not a certificate', () => {
  const words = '<b>Siân</b>';
  const goal: GoalRecord = {
    pathwayId: 'p',
    title: words,
    standing: words,
    skills: [{ id: 's', label: words, standing: 'shown', how: words, entries: 1 }],
    entries: [
      {
        title: words,
        localDate: '2027-03-02',
        skillIds: ['s'],
        standardIds: [],
        evidence: [{ kind: 'file', id: 'f', name: words }],
      },
    ],
    notices: [words],
    passes: [
      {
        assessment: { id: 'a', type: 'portfolio', title: words, conceptIds: ['s'], passMark: 70 },
        passedOn: '2027-03-02',
        score: null,
        basis: 'self',
        evidence: [{ kind: 'note', id: 'n', stepId: null, text: words }],
      },
    ],
  };
  const html = recordHtml(words, [goal], '2027-03-04', new Map([['f', 'data:image/jpeg;base64,AA']]));
  expect(html).toContain('<img src="data:image/jpeg;base64,AA"');
  expect(html).not.toContain('<b>');
  expect(html).toContain('Note: &#60;b&#62;Siân');
  expect(html).toContain('<td>Self-recorded</td>');
  expect(html).toContain('not a regulated certificate');
});

it('prints a real result as text, and says that nobody has checked it', () => {
  const result = { id: 'maths-2', title: '<b>Maths, level 2', grade: '5', on: '2027-03-02' } as const;
  const html = recordHtml('Sam', [], '2027-03-04', new Map(), [result]);
  expect(html).toMatch(/has not checked them.*Maths, level 2.*Grade 5/s);
  expect(html).not.toContain('<b>');
});

it('prints who signed off a standard, or that their account has gone', () => {
  const at = Date.parse('2027-03-02T12:00Z');
  const standards = ['<b>Asa', ''].map((name, place) => ({ standard: place + 6, signed: { name, at } }));
  const html = recordHtml('Sam', [], '2027-03-04', new Map(), [], [{ teamName: '<b>Elm House', standards }]);
  expect(html).toMatch(
    /Elm House.*6\. Communication.*Asa on 2 Mar 2027.*7\. Privacy.*a former manager or assessor/s,
  );
  expect(html).not.toContain('<b>');
});
