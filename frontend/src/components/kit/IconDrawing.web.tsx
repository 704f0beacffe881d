import { ICON_BOX, type IconDrawingProps } from './iconDrawingProps';

/** A browser reads the markup itself, which is much quicker than a component for each shape. */
export function IconDrawing({ shapes, size, colour }: IconDrawingProps) {
  return (
    <svg
      aria-hidden
      viewBox={ICON_BOX}
      width={size}
      height={size}
      // Positioned like every View, so that a backdrop drawn before it stays behind it.
      style={{ color: colour, flexShrink: 0, pointerEvents: 'none', position: 'relative' }}
      dangerouslySetInnerHTML={{ __html: shapes }}
    />
  );
}
