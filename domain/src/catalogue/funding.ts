import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../core/dates';

export const fundingOfferSchema = z.object({
  /** In plain words, such as "Advanced Learner Loan". */
  name: z.string(),
  from: localDateSchema.nullable(),
  to: localDateSchema.nullable(),
});
export type FundingOffer = z.infer<typeof fundingOfferSchema>;

/** The offers whose dates hold today, both ends included. Say "funding may apply" only when there is one. */
export function fundingMayApply(offers: readonly FundingOffer[], today: LocalDate): FundingOffer[] {
  return offers.filter(({ from, to }) => (from ?? today) <= today && today <= (to ?? today));
}
