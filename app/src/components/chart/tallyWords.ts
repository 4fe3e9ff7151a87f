import type { Tally } from '@storelog/domain/chart/tally';
import { celsiusText, counted } from '@storelog/domain/wording';
import type { Mark } from './markLooks';

/** Each mark that the chart has, with how many. That nothing was unsafe is worth saying too. */
export function tallyWords({ values, unsafe, missed, noReading, outOfOrder }: Tally): [Mark, string][] {
  const words: [Mark, string, isShown: boolean][] = [
    ['safe', counted(values, 'reading'), true],
    ['unsafe', `${unsafe ? unsafe.toLocaleString('en') : 'None'} out of range`, values > 0],
    ['missed', counted(missed, 'missed', 'missed'), missed > 0],
    ['noReading', counted(noReading, 'with no reading', 'with no reading'), noReading > 0],
    ['outOfOrder', counted(outOfOrder, 'out of order', 'out of order'), outOfOrder > 0],
  ];
  return words.flatMap(([mark, text, isShown]) => (isShown ? [[mark, text]] : []));
}

export function extentText({ values, extent }: Tally): string | undefined {
  return extent && values > 1
    ? `Lowest ${celsiusText(extent.lowestC)}, highest ${celsiusText(extent.highestC)}`
    : undefined;
}
