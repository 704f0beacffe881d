import { FORMATS, listed } from './formats';
import { bareNumeral, money, numeral } from './numerals';
import { workOut, type Scope } from './scope';
import { TemplateFault } from './template';

/** Numbers are written for people to read, for a schema to read, or to stand in a formula. */
export type Reader = 'person' | 'schema' | 'formula';

const BLANK = /([£€$]?)\$(?:([A-Za-z][A-Za-z\d]*(?:_[A-Za-z\d]+)*)|(?=\())/;
const DEEPEST = 5;
const LONGEST = 10_000;

/** Reads "(a, f(b, c)) and so on" as far as its closing bracket. */
function bracketed(text: string): { inputs: string[]; rest: string } {
  const inputs: string[] = [];
  for (let place = 0, start = 1, depth = 0; place < text.length; place += 1) {
    depth += Number(text[place] === '(') - Number(text[place] === ')');
    if (depth === 0 || (depth === 1 && text[place] === ',')) {
      inputs.push(text.slice(start, place).trim());
      start = place + 1;
    }
    if (depth === 0) return { inputs, rest: text.slice(start) };
  }
  throw new TemplateFault(
    `"${text}" has no closing bracket. Inside [ ] or { }, put quotes round text with a comma.`,
  );
}

function numberText(formula: string, currency: string, scope: Scope, reader: Reader): string {
  const value = workOut(formula, scope);
  const style = scope.styles.get(formula);
  if (reader === 'formula') return `(${bareNumeral(value)})`;
  if (reader === 'schema' && (!style || style === 'money')) return bareNumeral(value);
  return currency ? money(value, currency) : numeral(value, style);
}

function wordsNamed(name: string, scope: Scope, fill: (text: string) => string): string {
  if (scope.lists.has(name)) return listed(name, scope);
  const small = name.charAt(0).toLowerCase() + name.slice(1);
  const words = scope.words.get(small);
  if (words === undefined)
    throw new TemplateFault(`$${name} is not set. To put letters straight after a value, write $(a)x.`);
  return small === name ? fill(words) : fill(words).replace(/\p{L}/u, (letter) => letter.toUpperCase());
}

/** The text with each `$name`, `$(formula)` and `$format(…)` filled in. */
export function fillBlanks(text: string, scope: Scope, reader: Reader = 'person', depth = 0): string {
  const fill = (inner: string) => fillBlanks(inner, scope, reader, depth + 1);
  let [done, rest] = ['', text];
  for (let blank; (blank = BLANK.exec(rest));) {
    if (depth > DEEPEST || done.length > LONGEST) throw new TemplateFault(`"${text}" never stops growing.`);
    const [{ length }, currency = '', name = ''] = blank;
    done += rest.slice(0, blank.index);
    rest = rest.slice(blank.index + length);

    const format = FORMATS.get(name);
    const isCall = rest.startsWith('(') && (!!format || !(scope.numbers[name] || scope.words.has(name)));
    const call = isCall ? bracketed(rest) : null;
    const inside = call?.inputs.join(', ') ?? '';
    const subject = call && name ? `${name}(${inside})` : name || inside;
    rest = call?.rest ?? rest;

    if (call && format) done += currency + fill(format(call.inputs, scope));
    else if (/^[a-z]\w*$/i.test(subject) && !scope.numbers[subject])
      done += currency + wordsNamed(subject, scope, fill);
    else done += numberText(subject, currency, scope, reader);
  }
  return done + rest;
}
