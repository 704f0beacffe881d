import type { FieldWords } from './Field';

export interface DateTimeFieldProps extends FieldWords {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:MM. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The earliest date on offer. */
  earliest?: string;
}
