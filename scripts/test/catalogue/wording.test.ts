import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseTitle } from '../../catalogue/qualifications/title';
import { statementSkill } from '../../catalogue/skills/statement';
import { topicAsSkill } from '../../catalogue/skills/topicName';
import { inBritishEnglish } from '../../catalogue/text/britishEnglish';
import { headline } from '../../catalogue/text/headline';
import { termsOf } from '../../catalogue/text/terms';

describe('an official title', () => {
  it.each([
    ['Open Awards Level 2 Award In Food Safety in Catering (RQF)', 'Food Safety in Catering', 'Award'],
    ['Acme BTEC Level 3 National Extended Diploma in Sport', 'Sport', 'Extended Diploma'],
    ['OCR Level 1/Level 2 GCSE (9-1) in Biology A (Gateway Science)', 'GCSE Biology', 'GCSE'],
    ['Acme Level 3 Advanced Subsidiary GCE in Law', 'AS level Law', 'AS level'],
    [
      'Acme Functional Skills Qualification in English at Entry Level 3',
      'Functional Skills English (Entry 3)',
      'Functional Skills',
    ],
    ['Access to HE Diploma (Policing)', 'Access to HE Policing', 'Access to HE'],
    ['Acme Level 3 Technical Occupational Entry in Plumbing (Diploma)', 'Plumbing', 'Diploma'],
    ['Acme Level 3 Diploma for Managers', 'Diploma for Managers', 'Diploma'],
    ['Acme Level 2 End-point Assessment for ST0096 Plasterer', 'Plasterer', 'End-point assessment'],
    ['Acme Level 3 Award in Undertaking End-Point Assessment', 'Undertaking End-Point Assessment', 'Award'],
  ])('%s is shown as %s', (official, title, kind) => {
    expect(parseTitle(official, '')).toMatchObject({ title, kind });
  });
});

describe('the name made from a published statement', () => {
  it.each([
    ['K3: understand the causes of damp, including leaks and condensation.', 'The causes of damp'],
    [
      'Mix mortar to the right strength in line with the instructions on the bag',
      'Mix mortar to the right strength',
    ],
    ['Types of ladder (step, pole) and trestle. Their limits.', 'Types of ladder (step, pole) and trestle'],
    [
      'Measure mark cut drill shape sand and finish every kind of board',
      'Measure mark cut drill shape sand and finish…',
    ],
  ])('shortens "%s"', (statement, name) => {
    expect(headline(statement, 50)).toBe(name);
  });

  it('never runs past its limit', () => {
    fc.assert(fc.property(fc.lorem({ mode: 'sentences' }), (text) => headline(text, 50).length <= 51));
  });
});

describe('stems', () => {
  it.each(['plumber plumbing', 'joiner joinery', 'bricklayer bricklaying', 'welder welding', 'carer caring'])(
    'join %s',
    (words) => {
      expect(termsOf(words)).toHaveLength(1);
    },
  );

  it.each(['care car', 'business buses', 'engine engineering', 'animal animation', 'hospital hospitality'])(
    'part %s',
    (words) => {
      expect(termsOf(words)).toHaveLength(2);
    },
  );
});

it.each([
  ['Replace faucets', 'Replace taps'],
  ['Change diapers in an elevator', 'Change nappies in a lift'],
  ['A real estate agent', 'An estate agent'],
  ['Analyze and organize colors', 'Analyse and organise colours'],
  ['Resize the entire prize, and seize a citizen', 'Resize the entire prize, and seize a citizen'],
])('puts "%s" into British English', (text, british) => {
  expect(inBritishEnglish(text)).toBe(british);
});

it('names a bare topic as knowledge, and leaves a proper name or a phrase alone', () => {
  expect(['hair', 'Python', 'hair products'].map(topicAsSkill)).toEqual([
    'Knowledge of hair',
    'Python',
    'hair products',
  ]);
  expect(statementSkill('K4: Sustainability.', true).name).toBe('Knowledge of sustainability');
});
