import { countedReadingsIn, setAsideOf, storiesIn, type Reading, type Story } from '../entries/story';
import { runsIn, type Run } from '../entries/unsafeRuns';
import type { ItemReading } from '../wire/attention';
import type { LogItem } from '../wire/log';

/** One unit's readings on some pages of the log, as the counts have them. */
export class UnitLog {
  /** In order of time. */
  readonly readings: Reading[];
  readonly runs: Run[];
  private readonly stories: Map<string, Story>;

  constructor(items: LogItem[], unitId: string) {
    const own = items.filter(({ unit }) => unit?.unitId === unitId);
    this.stories = storiesIn(own);
    this.readings = countedReadingsIn(own).sort((a, b) => a.entry.at - b.entry.at);
    this.runs = runsIn(this.readings);
  }

  shown({ entry, ...standing }: Reading): ItemReading {
    const { submissionId, recordId, localDate, at, staffName } = entry;
    const setAside = setAsideOf(entry, this.stories.get(recordId)!);
    return { submissionId, recordId, localDate, at, staffName, ...standing, setAside };
  }
}
