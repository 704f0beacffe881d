import { useTheme } from './useTheme';

/** What only CSS can say: the keyboard's focus ring, and the colours of scrollbars and pickers. */
export function PageStyle() {
  const { colours, dark } = useTheme();
  return (
    <style>{`
      :root { color-scheme: ${dark ? 'dark' : 'light'}; -webkit-font-smoothing: antialiased; }
      :focus-visible { outline: 3px solid ${colours.text}; outline-offset: 2px; }
      [tabindex="-1"]:focus-visible { outline: none; }
      textarea { field-sizing: content; max-height: 40vh; }
    `}</style>
  );
}
