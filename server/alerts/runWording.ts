import { readingsText, readingText } from '@storelog/domain/attention/wording';
import type { Reading } from '@storelog/domain/entries/story';
import { SET_ASIDE_REASONS } from '@storelog/domain/entries/wording';
import { momentText } from '@storelog/domain/dateWording';
import { storeDateAt, type Store } from '@storelog/domain/setup';
import { counted, rangeText } from '@storelog/domain/wording';
import type { RunNews } from './readRun';

/** Of a longer run, an email gives the first reading and this many of the last. */
const LATEST_LISTED = 5;

/** "09:30", with the day if it is not the store's today. */
export function timeText({ store, now }: RunNews, instant: number): string {
  return momentText(store, instant, storeDateAt(store, now));
}

export function safeRangeText({ unsafe }: RunNews): string {
  return rangeText(unsafe.at(-1)!.entry.unit!);
}

/** "Dairy fridge 9.1, then 11.4 °C". */
export function runText({ unit, unsafe }: RunNews): string {
  return `${unit.name} ${readingsText(unsafe)}`;
}

function linesOf(store: Store, reading: Reading): string[] {
  const { at, staffName, refusal } = reading.entry;
  return [
    `${momentText(store, at)}: ${readingText(reading)}, by ${staffName}`,
    reading.correctiveAction && `Action: ${reading.correctiveAction}`,
    refusal && `Set aside: ${SET_ASIDE_REASONS[refusal]}`,
  ].flatMap((line) => line || []);
}

/** A paragraph for each reading, with who took it and what they did. */
export function readingParagraphs({ store, readings, endedBy }: RunNews): string[][] {
  const [first, ...later] = [...readings, ...(endedBy ? [endedBy] : [])].map((reading) => linesOf(store, reading));
  const leftOut = later.length - LATEST_LISTED;
  return [first, leftOut > 0 ? [`(${counted(leftOut, 'more reading')})`] : [], ...later.slice(-LATEST_LISTED)];
}
