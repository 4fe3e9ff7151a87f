import type { DateRange } from './dateSpans';

export function reportFileName(storeId: string, { from, to }: DateRange): string {
  return `${storeId}-inspection-${from}-to-${to}.html`;
}
