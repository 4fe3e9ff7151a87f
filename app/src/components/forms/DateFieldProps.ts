/** Dates are `YYYY-MM-DD`, so that no time zone can move them. */
export interface DateFieldProps {
  label: string;
  value: string | null | undefined;
  /** Given `''` when the field is emptied, and `UNFINISHED_DATE` while what is typed in it is no date. */
  onChange: (date: string) => void;
  error?: string;
  /**
   * Today, for a field that looks back. A later day cannot be picked, but one that is typed is handed on.
   * Without it the date may be years away, so the picker starts on the year.
   */
  max?: string;
  /** No taller than its box, in which the date in words stands for the label. */
  compact?: boolean;
}
