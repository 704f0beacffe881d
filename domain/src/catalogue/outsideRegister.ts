import { fold } from '../search/text/words';
import { OUTSIDE_REGISTER } from './outsideRegisterList';

/** A well-known test, licence or award that a search of Ofqual's register cannot find. */
export interface OutsideRegister {
  name: string;
  /** What it is, and how people get it. */
  advice: string;
  link: { label: string; url: string };
}

export function findOutsideRegister(query: string): OutsideRegister | null {
  const words = fold(query)
    .replace(/[^a-z0-9+]+/g, ' ')
    .trim();
  const found = OUTSIDE_REGISTER.find(({ asked }) => new RegExp(`(?:^| )(?:${asked})(?: |$)`).test(words));
  return found ? { name: found.name, advice: found.advice, link: found.link } : null;
}
