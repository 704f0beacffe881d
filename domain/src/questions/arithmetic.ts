const TOKEN = /\d+\.?\d*|\.\d+|pi|\S/g;
const SPELLINGS: Record<string, string> = { '×': '*', '÷': '/', '−': '-', π: 'pi' };

/**
 * The value of a sum made of numbers, `+ - * / ^`, brackets and `pi`. Null for anything else, and for
 * a result that is not finite. A model writes these, so they are parsed and never run as code.
 */
export function evaluateSum(sum: string): number | null {
  const tokens = (sum.match(TOKEN) ?? []).map((token) => SPELLINGS[token] ?? token);
  const take = (...wanted: string[]) => (wanted.includes(tokens[0] ?? '') ? tokens.shift() : undefined);

  function terms(): number {
    let value = factors();
    for (let sign = take('+', '-'); sign; sign = take('+', '-')) {
      value = sign === '+' ? value + factors() : value - factors();
    }
    return value;
  }

  function factors(): number {
    let value = power();
    for (let sign = take('*', '/'); sign; sign = take('*', '/')) {
      value = sign === '*' ? value * power() : value / (power() || NaN);
    }
    return value;
  }

  function power(): number {
    if (take('-')) return -power();
    const base = single();
    return take('^') ? base ** power() : base;
  }

  let wellFormed = true;
  function single(): number {
    if (take('pi')) return Math.PI;
    const bracketed = take('(');
    const value = bracketed ? terms() : Number(tokens.shift());
    if (Number.isNaN(value) || (bracketed && !take(')'))) wellFormed = false;
    return value;
  }

  const value = terms();
  return wellFormed && tokens.length === 0 && Number.isFinite(value) ? value : null;
}
