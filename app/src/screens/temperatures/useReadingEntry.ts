import { slotFiling } from '@storelog/domain/entries/filing';
import { checkOf } from '@storelog/domain/entries/story';
import { afterKey, type PadKey } from '@storelog/domain/keypad';
import { isOutOfRange } from '@storelog/domain/readings';
import { alreadyLogged } from '@storelog/domain/records';
import { isOpen, type Slot } from '@storelog/domain/schedule';
import { readNumber } from '@storelog/domain/typed';
import { readingValueRule, staffNameRule } from '@storelog/domain/wire/entries';
import { useCallback, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useClock } from '../../hooks/useNow';
import { useStaffName } from '../../hooks/useStaffName';
import { newId } from '../../services/ids';
import {
  holdReading,
  logReading,
  selectHeldReadings,
  withdrawReading,
  type ReadingInput,
} from '../../state/entries/readings';
import { selectStory } from '../../state/selectors';

export interface ReadingEntry {
  text: string;
  pressKey: (key: PadKey) => void;
  name: string;
  setName: (name: string) => void;
  problems: { value?: string; name?: string; save?: string };
  step: 'pad' | 'action';
  /** An out-of-range reading that has been saved. It stays on disk until it is finished, replaced or discarded. */
  held: ReadingInput | undefined;
  /** Set when the reading has gone to head office, but cannot be the record. */
  verdict: string | null;
  save: () => void;
  saveAction: (correctiveAction: string) => void;
  goTo: (step: ReadingEntry['step']) => void;
  discard: (onDiscarded: () => void) => void;
}

const WINDOW_CLOSED = 'Too late: the hour for this check has ended. The reading was not saved.';
const ACTION_TOO_LATE = 'Too late to count as done. Head office gets your reading and what you did.';

export function useReadingEntry(slot: Slot, onSaved: () => void): ReadingEntry {
  const dispatch = useAppDispatch();
  const clock = useClock();
  const isMissed = useAppSelector((state) => checkOf(selectStory(state, slotFiling(slot)))?.status === 'missed');
  const unfinished = useAppSelector((state) => selectHeldReadings(state).find((each) => each.slot.id === slot.id));
  const [held, setHeld] = useState(unfinished);
  const [step, goTo] = useState<ReadingEntry['step']>(unfinished ? 'action' : 'pad');
  const [text, setText] = useState(String(unfinished?.valueC ?? ''));
  const [name, setName] = useStaffName(unfinished?.staffName);
  const [problems, setProblems] = useState<ReadingEntry['problems']>({});
  const [verdict, setVerdict] = useState<string | null>(null);
  const busy = useRef(false);

  const pressKey = useCallback((key: PadKey) => {
    setText((before) => afterKey(before, key));
    setProblems((before) => (before.value ? { name: before.name } : before));
  }, []);

  /** One write at a time, and none after the last, so a double tap makes one record. */
  const write = (work: () => Promise<'finished' | 'more'>): void => {
    if (busy.current) return;
    busy.current = true;
    setProblems({});
    work().then(
      (outcome) => (busy.current = outcome === 'finished'),
      (error: Error) => {
        busy.current = false;
        setProblems({ save: error.message });
      },
    );
  };

  const log = (reading: ReadingInput): void =>
    write(async () => {
      const { first, isLate } = await dispatch(logReading(reading));
      if (first) setVerdict(`${alreadyLogged(first)}. Head office gets your reading too.`);
      else if (isLate) setVerdict(ACTION_TOO_LATE);
      else onSaved();
      return 'finished';
    });

  const hold = (reading: ReadingInput): void =>
    write(async () => {
      setHeld(await dispatch(holdReading(reading)));
      goTo('action');
      return 'more';
    });

  const save = (): void => {
    const loggedAt = clock.now();
    if (isMissed || !isOpen(slot, loggedAt)) return held ? goTo('action') : setProblems({ save: WINDOW_CLOSED });
    const value = readingValueRule.safeParse(readNumber(text) ?? undefined);
    const staffName = staffNameRule.safeParse(name);
    if (!value.success || !staffName.success) {
      return setProblems({ value: value.error?.issues[0].message, name: staffName.error?.issues[0].message });
    }
    const submissionId = held?.submissionId ?? newId();
    const reading = { slot, valueC: value.data, staffName: staffName.data, loggedAt, submissionId };
    if (isOutOfRange(value.data, slot)) hold(reading);
    else log(reading);
  };

  const saveAction = (correctiveAction: string): void => held && log({ ...held, correctiveAction });

  const discard = (onDiscarded: () => void): void =>
    write(async () => {
      if (held) await dispatch(withdrawReading(held));
      onDiscarded();
      return 'finished';
    });

  const changeName = (typed: string): void => {
    setName(typed);
    setProblems((before) => (before.name ? { value: before.value } : before));
  };

  return { text, pressKey, name, setName: changeName, problems, step, held, verdict, save, saveAction, goTo, discard };
}
