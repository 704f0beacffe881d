const KEPT_SHARE = 0.7;
const SEGMENT_GAIN = 0.05;
const LINK_GAIN = 0.1;

// Rounding keeps 0.1 + 0.2 at 0.3, so a threshold is never missed by a rounding error.
const fraction = (value: number) => Math.min(1, Math.round(value * 1e6) / 1e6);

/** After a quiz or scenario: 0.7 × old + 0.3 × score, all as fractions. */
export function masteryAfterAssessment(mastery: number, score: number): number {
  return fraction(KEPT_SHARE * mastery + (1 - KEPT_SHARE) * score);
}

/** A segment's first completion adds 0.05, up to 1. */
export function masteryAfterSegment(mastery: number): number {
  return fraction(mastery + SEGMENT_GAIN);
}

/** Each segment that two concepts share adds 0.1, up to 1. */
export function strengthAfterSegment(strength: number): number {
  return fraction(strength + LINK_GAIN);
}
