import { corrected, type Corrected } from '@storelog/domain/entries/correction';
import { purposeId, type MeasuredUnit, type ReadingPurpose } from '@storelog/domain/entries/purpose';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useClock } from '../../hooks/useNow';
import type { ReadingInput } from '../../state/entries/readings';
import { selectUnfinished, selectUnitFor, selectWasUnsafe } from '../../state/entries/readingSelectors';
import { selectStory } from '../../state/selectors';
import type { RootState } from '../../state/store';

export interface ReadingStart {
  purpose: ReadingPurpose;
  unit: MeasuredUnit;
  isRecheck: boolean;
  /** The reading that is being corrected. */
  was: Corrected | undefined;
  unfinished: ReadingInput | undefined;
}

function unfinishedFor(state: RootState, purpose: ReadingPurpose): ReadingInput | undefined {
  const entry = selectUnfinished(state).find((each) => purposeId(each.purpose) === purposeId(purpose))?.entry;
  if (!entry) return undefined;
  const { valueC, staffName, at: loggedAt, submissionId } = entry;
  const noReading = entry.kind === 'correction' ? null : entry.noReading;
  return { ...purpose, valueC, noReading, staffName, loggedAt, submissionId };
}

/** How things stood when the pad opened. What arrives from other tablets changes nothing under the person's finger. */
export function useReadingStart(purpose: ReadingPurpose): ReadingStart {
  const store = useStore<RootState>();
  const clock = useClock();
  return useState(() => {
    const [state, now] = [store.getState(), clock.now()];
    return {
      purpose,
      unit: selectUnitFor(state, purpose, now)!,
      isRecheck: 'unitId' in purpose && selectWasUnsafe(state, purpose.unitId, now),
      was: 'correct' in purpose ? corrected(purpose.correct, selectStory(state, purpose.correct)) : undefined,
      unfinished: unfinishedFor(state, purpose),
    };
  })[0];
}
