import type { Model } from '../model/model';
import type { Marker } from './marker';

export function modelMarker(model: Model): Marker {
  return {
    authorship: { id: model.id, notice: null },
    metered: true,
    // Only the function that marks needs the prompt and the rules.
    judge: async (job) => (await import('./marker')).askToJudge(model, job),
  };
}
