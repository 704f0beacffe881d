/** Where and when a finger or a mouse pressed. A press from a keyboard or a screen reader has no place. */
export interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
}

/** Nobody reads a new control and chooses it this soon, so a tap this near the last belongs to the same press. */
export const DOUBLE_TAP = { withinMs: 300, withinPx: 32 };
