/** A date field. It accepts any date; the form validates the range. */
export interface DatePickerProps {
  /** A local calendar date, `YYYY-MM-DD`. */
  value: string;
  /** A picker that accepts typing reports an empty string while the date is incomplete. */
  onChange(value: string): void;
  accessibilityLabel: string;
  /** Highlights the field. The form shows the error message. */
  isInvalid?: boolean;
}
