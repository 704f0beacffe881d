import type { BySoc, Sources } from '../model';

/** A major group, with one digit, is too wide to say anything about one job. */
const CODE_LENGTHS = [4, 3, 2];

function narrowestFinder<Figures>(groups: BySoc<Figures>[] = []) {
  const byCode = new Map(groups.map(({ soc, ...figures }) => [soc, figures]));
  return (soc = '') => CODE_LENGTHS.map((length) => byCode.get(soc.slice(0, length))).find(Boolean);
}

/** Gives a SOC code the pay and demand of the narrowest group round it that has a published figure. */
export function makeLabourMarketFinder({ pay, demand }: Sources) {
  const [payOf, demandOf] = [narrowestFinder(pay), narrowestFinder(demand)];
  return (soc: string | undefined) => ({ soc, pay: payOf(soc), demand: demandOf(soc) });
}
