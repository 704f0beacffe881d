import { daysBetween, type LocalDate } from '../core/dates';
import { ONLY_AN_EMPLOYER } from './careStandards';
import type { ObservationRow, SignOffs } from './observation';
import type { CompletionRow } from './rows';
import { signatureInWords } from './signature';
import { RENEWAL_NOTICE_DAYS } from './standing';

export function validityOf({ validUntil }: Pick<CompletionRow, 'validUntil'>, today: LocalDate) {
  if (validUntil === null || daysBetween(today, validUntil) > RENEWAL_NOTICE_DAYS) return 'Valid';
  return validUntil < today ? 'Expired' : 'Expiring';
}

/** The work in a pass that a person signed. Portfolios and practicals always were, but 1.0.0 kept no name. */
export function signOffsIn({ results }: Pick<CompletionRow, 'results'>): { title: string; by: string }[] {
  return results.flatMap(({ title, type, signedOff }) => {
    if (signedOff) return { title, by: `By ${signatureInWords(signedOff)}` };
    return type === 'portfolio' || type === 'practical'
      ? { title, by: 'Signed off, with no name recorded' }
      : [];
  });
}

export const signaturesOn = ({ signed, struckOut }: ObservationRow) => [
  `Signed by ${signatureInWords(signed)}`,
  ...(struckOut ? [`Struck out by ${signatureInWords(struckOut)}`] : []),
];

export const OBSERVED_AT_WORK = 'Observed at work';

export const describeSignOffs = ({ teamName }: SignOffs) =>
  `Care Certificate standards, at ${teamName}. ${ONLY_AN_EMPLOYER}`;

export const describeSignOff = ({ signed }: Pick<ObservationRow, 'signed'>) =>
  `Signed off by ${signatureInWords(signed)}`;
