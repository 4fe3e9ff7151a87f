import { scaleLinear } from 'd3-scale';
import { addDays, datesFrom, deviceNoon, weekdayOf, WEEKDAYS } from '../calendar';
import { storeMidnight, type StoreTimeline } from '../setup';

const MONTH = new Intl.DateTimeFormat('en-AU', { month: 'short' });
const LABEL_WIDTH = 56;
const MONTH_WIDTH = 44;
/** A label that is centred any nearer to the end would be cut off. */
const LEAST_END_ROOM = 16;

export interface DateAxis {
  start: number;
  end: number;
  /** A check's reading can be taken after its date has ended. It is put at the end of the axis. */
  xOf(instant: number): number;
  /** `x` is a midnight on the store's clock, and `labelX` is the middle of its words. */
  ticks: { x: number; labelX: number; text: string }[];
}

const dayOf = (date: string): number => Number(date.slice(8));
const monthOf = (date: string): string => MONTH.format(deviceNoon(date));

function everyFew(dates: string[], spacing: number, needed: number): string[] {
  const step = Math.ceil(needed / spacing);
  return dates.filter((_, index) => (dates.length - 1 - index) % step === 0);
}

/** Days, Mondays or months: the finest whose labels have room. */
function labelsFor(dates: string[], dayWidth: number): { date: string; text: string; shift: number }[] {
  if (dates.length <= 16) {
    const isWeek = dates.length <= 7;
    return everyFew(dates, dayWidth, isWeek ? 1 : LABEL_WIDTH).map((date) => {
      const weekday = WEEKDAYS[weekdayOf(date) - 1].slice(0, 3);
      return {
        date,
        text: isWeek && dayWidth < LABEL_WIDTH ? weekday : `${weekday} ${dayOf(date)}`,
        shift: dayWidth / 2,
      };
    });
  }
  if (dates.length <= 62 || 7 * dayWidth >= LABEL_WIDTH) {
    const mondays = dates.filter((date) => weekdayOf(date) === 1);
    return everyFew(mondays, 7 * dayWidth, LABEL_WIDTH).map((date) => ({
      date,
      text: `${dayOf(date)} ${monthOf(date)}`,
      shift: 0,
    }));
  }
  const firsts = dates.filter((date) => dayOf(date) === 1);
  const hasRoom = 28 * dayWidth >= LABEL_WIDTH;
  return everyFew(firsts, 28 * dayWidth, MONTH_WIDTH).map((date) => ({
    date,
    text: hasRoom ? `1 ${monthOf(date)}` : monthOf(date),
    shift: 0,
  }));
}

export function dateAxisOf(
  store: StoreTimeline,
  { from, to }: { from: string; to: string },
  { left, right }: { left: number; right: number },
): DateAxis {
  const [start, end] = [storeMidnight(store, from), storeMidnight(store, addDays(to, 1))];
  const xOf = scaleLinear([start, end], [left, right]).clamp(true);
  const dates = datesFrom(from, to);
  const ticks = labelsFor(dates, (right - left) / dates.length).map(({ date, text, shift }) => {
    const x = xOf(storeMidnight(store, date));
    return { x, labelX: x + shift, text };
  });
  return { start, end, xOf, ticks: ticks.filter(({ labelX }) => labelX <= right - LEAST_END_ROOM) };
}
