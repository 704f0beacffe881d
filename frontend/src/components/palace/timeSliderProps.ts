export interface TimeSliderProps {
  label: string;
  /** What a screen reader says in place of the number. */
  valueText: string;
  /** A whole number from 0 to `last`. */
  value: number;
  last: number;
  onChange: (value: number) => void;
}
