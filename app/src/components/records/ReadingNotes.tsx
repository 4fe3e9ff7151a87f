import { whenText } from '@storelog/domain/dateWording';
import type { Corrected } from '@storelog/domain/entries/correction';
import type { StoreTimeline } from '@storelog/domain/setup';
import { celsiusText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { Txt } from '../primitives/Txt';

interface ReadingNotesProps {
  action: string | null | undefined;
  corrections: Corrected['corrections'] | undefined;
  store: StoreTimeline;
  /** The row's date, which goes without saying. */
  date: string;
}

/** What was done about a reading, and each correction of it. */
export function ReadingNotes({ action, corrections, store, date }: ReadingNotesProps): ReactElement {
  return (
    <>
      {action ? <Txt>{`Action: ${action}`}</Txt> : null}
      {corrections?.map(({ fromC, toC, staffName, at, reason }, place) => (
        <Txt key={place}>
          {fromC === toC ? 'Action corrected' : `Corrected from ${celsiusText(fromC)} to ${celsiusText(toC)}`}
          {` by ${staffName} ${whenText(store, at, date)}: ${reason}`}
        </Txt>
      ))}
    </>
  );
}
