import { takesNoLearners } from '../catalogue/availability';
import type { SearchReply, SearchRequest } from './contract';

const MOST_ALTERNATIVES = 4;

/** Follows a closed qualification, found by its number, with open ones of the same subject and level. */
export async function withOpenAlternatives(
  reply: SearchReply,
  request: SearchRequest,
  search: (request: SearchRequest) => Promise<SearchReply>,
): Promise<SearchReply> {
  const [closed] = reply.results;
  if (!closed || !takesNoLearners(closed.availability)) return reply;
  const open = await search({
    ...request,
    // Its title could itself hold a number.
    query: closed.title.replace(/\d{3,}/g, ''),
    level: closed.level,
    sector: null,
    exactWords: true,
    includeWithdrawn: false,
    includeEndPoint: false,
    limit: MOST_ALTERNATIVES,
  });
  const results = [closed, ...(open.partial ? [] : open.results)].slice(0, request.limit);
  return { ...reply, results, total: results.length };
}
