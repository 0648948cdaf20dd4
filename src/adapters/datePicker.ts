/** A date field. It accepts any date; the form validates the range. */
export interface DatePickerProps {
  /** A local calendar date, `YYYY-MM-DD`. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
}
