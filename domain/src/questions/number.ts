const WHOLE = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)`;
const DECIMAL = String.raw`(?:${WHOLE}(?:\.\d*)?|\.\d+)`;
const PLAIN = new RegExp(`^${DECIMAL}$`);
const FRACTION = new RegExp(String.raw`^(?:(\d+) )?(${DECIMAL}) ?/ ?(${DECIMAL})$`);

const valueOf = (digits = '0') => Number(digits.replaceAll(',', ''));

/**
 * Reads a number as people type it: 1,000 or .5 or 1 1/2 or ¾ or −3 or £4.50, with the question's
 * own unit if they add it. Anything else is null, which asks for a number instead of marking it wrong.
 */
export function parseNumber(typed: string, unit = ''): number | null {
  const tidy = (text: string) =>
    text
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .toLowerCase()
      .trim();
  const text = tidy(typed).replace(/[−–—]/g, '-').replace('⁄', '/').replace(/\s+/g, ' ');
  const suffix = tidy(unit);
  const bare = suffix && text.endsWith(suffix) ? text.slice(0, -suffix.length) : text;
  const [, sign, digits = ''] = /^£? ?([-+]?) ?£? ?(.*?) ?$/.exec(bare) ?? [];

  const fraction = FRACTION.exec(digits);
  if (!fraction && !PLAIN.test(digits)) return null;
  const size = fraction
    ? valueOf(fraction[1]) + valueOf(fraction[2]) / valueOf(fraction[3])
    : valueOf(digits);
  if (!Number.isFinite(size)) return null;
  return sign === '-' && size !== 0 ? -size : size;
}
