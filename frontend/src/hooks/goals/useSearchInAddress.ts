import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { sectorSchema } from '@stepwell/domain/catalogue/sectors';
import { MAX_QUERY_LENGTH, searchTabSchema } from '@stepwell/domain/search/contract';
import { useEffect } from 'react';
import { z } from 'zod';
import type { Params } from '../../navigation/params';
import { useSearch, type Search } from './useSearch';
import { useSetParams } from '../../navigation/useSetParams';

const flag = z.stringbool().catch(false);

/** An address can be edited by hand, so a part that makes no sense is dropped. */
const addressSchema = z.object({
  query: z.string().max(MAX_QUERY_LENGTH).catch(''),
  tab: searchTabSchema.catch('qualifications'),
  level: levelSchema.nullable().catch(null),
  sector: z.coerce.number().pipe(sectorSchema).nullable().catch(null),
  includeWithdrawn: flag,
  includeEndPoint: flag,
  exactWords: flag,
});

/** A search that starts from the screen's parameters and keeps them up to date, so that it survives a reload. */
export function useSearchInAddress(params: Params['GoalSearch']): Search {
  const setParams = useSetParams<'GoalSearch'>();
  const inAddress = addressSchema.parse(params ?? {});
  const search = useSearch(inAddress);
  const { asked } = search;
  const outOfDate = addressSchema.keyof().options.some((name) => inAddress[name] !== asked[name]);

  useEffect(() => {
    if (!outOfDate) return;
    const parts = Object.entries(asked).map(([name, value]) => [name, value ? String(value) : undefined]);
    setParams(Object.fromEntries(parts));
  }, [setParams, outOfDate, asked]);

  return search;
}
