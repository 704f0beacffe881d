import { capitalised, tidy } from '../text/tidy';

/** "Not elsewhere classified". */
export const CATCH_ALL = /\s*n\.e\.c\.?/i;

/** A group's official name for a learner to read: "Sales Occupations n.e.c." is "Other sales occupations". */
export function socGroupName(official: string): string {
  const name = tidy(official.replace(CATCH_ALL, '').replaceAll(' & ', ' and ')).replace(
    /\b[A-Z](?=[a-z])/g,
    (letter) => letter.toLowerCase(),
  );
  return capitalised(CATCH_ALL.test(official) && !name.startsWith('other ') ? `other ${name}` : name);
}
