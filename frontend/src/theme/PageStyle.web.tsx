import { useTheme } from './useTheme';

const PRESSABLE = '[data-pressable]:not([aria-disabled=true])';

/** What only CSS can say: the keyboard's focus ring, a control's pressed look, and the colours of scrollbars and pickers. */
export function PageStyle() {
  const { colours, dark } = useTheme();
  return (
    <style>{`
      :root { color-scheme: ${dark ? 'dark' : 'light'}; -webkit-font-smoothing: antialiased; }
      :focus-visible { outline: 3px solid ${colours.text}; outline-offset: 2px; }
      [tabindex="-1"]:focus-visible { outline: none; }
      [tabindex="0"] { scroll-margin: 8px; }
      /* Scrolling areas and the tab bar touch the window's edge, which would cut off a ring outside them. */
      div:not([role]):focus-visible, [aria-label="Home tabs"] :focus-visible { outline-offset: -3px; }
      ${PRESSABLE} { touch-action: manipulation; }
      @media (hover: hover) { ${PRESSABLE}:hover { background-color: #8080801f; } }
      ${PRESSABLE}:active { background-image: linear-gradient(#8080804d 0 0); }
      textarea { field-sizing: content; max-height: 40vh; }
    `}</style>
  );
}
