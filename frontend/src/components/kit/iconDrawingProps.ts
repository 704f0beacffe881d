/** Every Ionicon is drawn on this square. */
export const ICON_BOX = '0 0 512 512';

export interface IconDrawingProps {
  /** SVG markup from icons.ts, and never from a person or a model. */
  shapes: string;
  size: number;
  colour: string;
}
