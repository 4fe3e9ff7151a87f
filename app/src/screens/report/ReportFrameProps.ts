import type { DateRange } from '@storelog/domain/dateSpans';
import type { Ref } from 'react';

export interface Printable {
  /** Opens the device's print dialog, which can also save a PDF. */
  print(): Promise<void>;
}

export interface ReportFrameProps {
  html: string;
  dates: DateRange;
  ref: Ref<Printable>;
}
