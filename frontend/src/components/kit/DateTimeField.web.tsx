import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { DateTimeFieldProps } from './dateTimeProps';
import { Field } from './Field';

/** The browser's own picker. */
export function DateTimeField({ mode, value, onChange, earliest, ...words }: DateTimeFieldProps) {
  const { colours, type } = useTheme();
  const { fontFamily, fontSize } = type('body');
  return (
    <Field {...words}>
      <input
        type={mode}
        aria-label={words.label}
        value={value ?? ''}
        min={earliest}
        max={mode === 'date' ? '2099-12-31' : undefined}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          fontFamily,
          fontSize,
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 52,
          padding: `${space.sm}px ${space.lg}px`,
          borderRadius: radius.lg,
          border: `1px solid ${words.error ? colours.hues.danger.ink : colours.edge}`,
          color: colours.text,
          background: colours.card,
        }}
      />
    </Field>
  );
}
