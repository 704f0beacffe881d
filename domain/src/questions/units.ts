/** Each line is one unit, in every way that people type or say it. A final "s" is ignored. */
const SPELLINGS = [
  '£,pound,quid,gbp',
  'p,pence,penny,pennie',
  '%,percent,per cent,pc',
  '°c,c,°,oc,deg,degree,deg c,degree c,degree celsiu,celsiu,degree centigrade,centigrade',
  '°f,f,°,deg,degree,deg f,degree f,degree fahrenheit,fahrenheit',
  '°,deg,degree',
  'mm,millimetre,millimeter',
  'cm,centimetre,centimeter',
  'm,metre,meter',
  'km,kilometre,kilometer',
  'mile,mi',
  'inch,inche,in',
  'ft,foot,feet',
  'mg,milligram',
  'g,gram,gramme',
  'kg,kilogram,kilo',
  'lb,pound',
  'oz,ounce',
  'ml,millilitre,milliliter',
  'l,litre,liter,ltr',
  'second,sec,s',
  'minute,min',
  'hour,hr,h',
  'week,wk',
  'year,yr',
  'mph,mile per hour,mile an hour',
  'km/h,kph,kmh,km per hour,kilometre per hour',
].map((line) => line.split(','));

const POWERS = [
  { sign: '2', words: /^(?:square|sq) | squared$|\^?2$/ },
  { sign: '3', words: /^cubic | cubed$|\^?3$/ },
];

function read(unit: string) {
  const text = unit
    .replace('º', '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.|(?<=°) /g, '')
    .trim();
  const power = POWERS.find(({ words }) => words.test(text));
  return { name: text.replace(power?.words ?? '', '').replace(/(?<=[a-z]{2})s\b/g, ''), power: power?.sign };
}

/** Whether `typed` is a way to write `unit`: "mins" for "minutes", or "square metres" for "m²". */
export function isSameUnit(typed: string, unit: string): boolean {
  const [given, wanted] = [read(typed), read(unit)];
  const spellings =
    SPELLINGS.find(([symbol]) => symbol === wanted.name) ??
    SPELLINGS.filter((names) => names.includes(wanted.name)).flat();
  return given.power === wanted.power && [wanted.name, ...spellings].includes(given.name);
}

export const isUnit = (typed: string) => SPELLINGS.some((names) => names.includes(read(typed).name));
