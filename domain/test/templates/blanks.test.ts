import { expect, it } from 'vitest';
import { fillBlanks } from '../../src/templates/blanks';
import { chooseValues } from '../../src/templates/values';

const source = {
  rows: 'thing | note\napron | $Thing $a',
  let: 'a = 3; b = -1; big = 1200; half = 4.5; price = £4.5; f = [3/4]; start = 23:50; data = 4 of 7..7',
};
const { scope } = chooseValues(source, { seed: 1, sector: null });

it.each([
  ['$big, $b, $(0.1 + 0.2), $(20 / a), $round(20 / a, 1)', '1,200, −1, 0.3, 6.666…, 6.7'],
  ['$price £$price £$half £$b €$(a * half) $$half $5', '£4.50 £4.50 £4.50 −£1 €13.50 $4.50 $5'],
  ['$f $frac(14 / 8) $mixed(14 / 8) $ratio(12, 18, 6) $a:$a', '3/4 7/4 1 3/4 2:3:1 3:3'],
  ['$dp(half, 2) $plain(big) $nth(a) $nth(112) $nth(21)', '4.50 1200 3rd 112th 21st'],
  [
    '$words(4006); $words(1250342)',
    'four thousand and six; one million two hundred and fifty thousand three hundred and forty-two',
  ],
  ['$start $time(start + 25) $time12(start) $duration(65)', '23:50 00:15 11:50 pm 1 hour 5 minutes'],
  [
    '$count(1, box), $count(a, box), $count(a, $thing), $count(a, child, children)',
    '1 box, 3 boxes, 3 aprons, 3 children',
  ],
  ['$an($thing), $an(unit), $note', 'an apron, a unit, Apron 3'],
  ['$terms(b:x^2, 0:y, a:x, b); $(a)x $signed(b); $a(x + 1)', '−x^2 + 3x − 1; 3x − 1; 3(x + 1)'],
  ['$if(a > b, more, less) $pick(a, Mon, Tue, $thing)', 'more apron'],
  ['$data: $sum(data) $(mean(data) + mode(data)) $data4', '7, 7, 7 and 7: 28 14 7'],
])('fills %s', (text, filled) => expect(fillBlanks(text, scope)).toBe(filled));

it('gives each person one set of pronouns, and never two people the same initial', () => {
  const pronouns = new Map();
  for (let seed = 0; seed < 500; seed += 1) {
    const cast = chooseValues({}, { seed, sector: null }).scope;
    const [name = '', other = '', own] = fillBlanks('$name,$name2,$he $him $his', cast).split(',');
    expect(name[0]).not.toBe(other[0]);
    expect(own).toBe(pronouns.get(name) ?? own);
    pronouns.set(name, own);
  }
  expect(pronouns.size).toBeGreaterThan(70);
});

it.each(['$constructor', '$(a.constructor)', '$(process.exit(1))', '$toString(a)'])(
  'never runs %s as code',
  (text) => expect(() => fillBlanks(text, scope)).toThrow(/not set|not a formula|no value/),
);
