import { z } from 'zod';

const pounds = z.number().int().positive();
const ofKindOfWork = {
  /** The official group that the figures describe, which is often wider than one job. */
  group: z.string(),
  year: z.number().int(),
};

/** Yearly pay before tax, for full-time UK employees of any experience. It is not starting pay. */
export const occupationPaySchema = z.object({
  ...ofKindOfWork,
  median: pounds,
  lowerQuartile: pounds.nullable(),
  upperQuartile: pounds.nullable(),
});
export type OccupationPay = z.infer<typeof occupationPaySchema>;

export const occupationDemandSchema = z.object({
  ...ofKindOfWork,
  level: z.enum(['critical', 'elevated', 'notHigh']),
  workers: z.number().int().positive().nullable(),
});
export type OccupationDemand = z.infer<typeof occupationDemandSchema>;
