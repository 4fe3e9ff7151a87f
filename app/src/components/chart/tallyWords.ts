import type { Tally } from '@storelog/domain/chart/tally';
import { celsiusText, counted } from '@storelog/domain/wording';
import type { Mark } from './markLooks';

export interface TallyLine {
  mark?: Mark;
  text: string;
}

/** Each mark that the chart has, with how many, and then what the readings come to. */
export function tallyWords({ values, unsafe, missed, noReading, outOfOrder, extent }: Tally): TallyLine[] {
  const named = (mark: Mark, count: number, words: string): TallyLine[] =>
    count > 0 ? [{ mark, text: counted(count, words, words) }] : [];
  return [
    { mark: 'safe', text: counted(values, 'reading') },
    ...(values > 0 && unsafe === 0 ? [{ text: 'None out of range' }] : named('unsafe', unsafe, 'out of range')),
    ...named('missed', missed, 'missed'),
    ...named('noReading', noReading, 'with no reading'),
    ...named('outOfOrder', outOfOrder, 'out of order'),
    ...(extent && values > 1
      ? [{ text: `Lowest ${celsiusText(extent.lowestC)}, highest ${celsiusText(extent.highestC)}` }]
      : []),
  ];
}
