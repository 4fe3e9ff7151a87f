/** Dates are `YYYY-MM-DD`, so that no time zone can move them. */
export interface DateFieldProps {
  label: string;
  value: string | null | undefined;
  /** Given `''` when the field is emptied. */
  onChange: (date: string) => void;
  error?: string;
  /** The last day that can be picked. Without one the date may be years away, so the picker starts on the year. */
  max?: string;
}
