import { withDigits } from '../../voice/numberWords';
import { parseNumber, plainDigits } from '../number';

export const HALF_DAY = 12 * 60;
const DAY = 2 * HALF_DAY;

export interface Time {
  /** Since midnight, or in all. */
  minutes: number;
  /** How it was written, where that is one of the forms that a question can ask for. */
  form?: '12-hour' | '24-hour' | 'mixed';
}

const ON_THE_CLOCK = /^(\d\d?)(?:[:. ]?(\d\d))?$/;
const PAST_OR_TO = /^(\d\d?)(?: min(?:ute)?s?)? (past|to) (\d\d?)$/;

/** A time of day: "14:35", "2.35pm", "1435", "quarter to three" or "noon". */
export function readTime(typed: string): Time | null {
  const words = plainDigits(typed)
    .replace(/(?:12 )?(?:noon|midday)\b(?<!afternoon)/, '12 pm')
    .replace(/(?:12 )?midnight/, '12 am')
    .replace(/in the morning/, 'am')
    .replace(/in the (?:afternoon|evening)/, 'pm')
    .replace(/^(?:a )?quarter/, '15')
    .replace(/^half(?: past)?/, '30 past');
  const text = withDigits(words)
    .replace(/ (?:oh|o|0) (\d)\b/, ':0$1')
    .replace(/ ?o['’ ]?clock/, ':00');
  const [, clock = '', half] = /^(.*?) ?(?:([ap])\.? ?m\.?)?$/.exec(text) ?? [];

  const [, gap, way, named] = PAST_OR_TO.exec(clock) ?? [];
  const [, hours = named, past = gap] = ON_THE_CLOCK.exec(clock) ?? [];
  const [hour, minute] = [Number(hours), Number(past ?? (half ? 0 : NaN))];
  if (!(minute < 60 && (half ? hour >= 1 && hour <= 12 : hour < 24))) return null;
  const start = half ? (hour % 12) * 60 + (half === 'p' ? HALF_DAY : 0) : hour * 60;
  const minutes = (start + (way === 'to' ? DAY - minute : minute)) % DAY;
  if (half) return { minutes, form: '12-hour' };
  return way || hours?.length !== 2 ? { minutes } : { minutes, form: '24-hour' };
}

const AMOUNT = String.raw`(\d[\d./ ]*?)`;
const LENGTH = new RegExp(
  `^(?:${AMOUNT} ?h(?:ours?|rs?)?,? ?(?:and )?)?(?:${AMOUNT} ?(m(?:in(?:ute)?s?)?)?)?$`,
);

/** A length of time: "2h 15min", "135 minutes", "2.25 hours" or "2:15". A bare number could be either unit. */
export function readDuration(typed: string): Time | null {
  const text = withDigits(
    plainDigits(typed)
      .replace('half an hour', '30 min')
      .replace(/^an hour/, '1 hour'),
  );
  const [found, hours, rest, unit] = LENGTH.exec(text.replace(/^(\d+):([0-5]\d)$/, '$1h $2')) ?? [];
  const [inHours, inMinutes] = [parseNumber(hours ?? '0'), parseNumber(rest ?? '0')];
  if (!found || !(hours || unit) || inHours === null || inMinutes === null) return null;
  // "An hour and a half".
  const minutes = inHours * 60 + inMinutes * (!unit && rest?.includes('/') ? 60 : 1);
  return Number.isInteger(inHours) && inMinutes < 60 ? { minutes, form: 'mixed' } : { minutes };
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** As a clock face shows it: "2:35". */
export const faceTime = (minutes: number) =>
  `${Math.floor(minutes / 60) % 12 || 12}:${twoDigits(minutes % 60)}`;

export function timeInWords({ minutes, form }: Time): string {
  if (form === '12-hour') return `${faceTime(minutes)} ${minutes < HALF_DAY ? 'am' : 'pm'}`;
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}
