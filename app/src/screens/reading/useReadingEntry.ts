import { slotFiling } from '@storelog/domain/entries/filing';
import { canChange, canEnter, type ReadingPurpose } from '@storelog/domain/entries/purpose';
import { checkOf } from '@storelog/domain/entries/story';
import { afterKey, type PadKey } from '@storelog/domain/keypad';
import { needsAction, type Measured } from '@storelog/domain/readings';
import { alreadyLogged } from '@storelog/domain/records';
import { readNumber } from '@storelog/domain/typed';
import { readingValueRule, staffNameRule } from '@storelog/domain/wire/entries';
import { useCallback, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useClock } from '../../hooks/useNow';
import { useStaffName } from '../../hooks/useStaffName';
import { newId } from '../../services/ids';
import type { Notes } from '../../state/entries/noteDraft';
import { holdReading, logReading, tooLateFor, withdrawReading, type ReadingInput } from '../../state/entries/readings';
import { selectStory } from '../../state/selectors';
import { useReadingStart, type ReadingStart } from './useReadingStart';

export interface ReadingEntry extends ReadingStart {
  text: string;
  pressKey: (key: PadKey) => void;
  name: string;
  setName: (name: string) => void;
  problems: { value?: string; name?: string; save?: string };
  step: 'pad' | 'noReading' | 'notes';
  goTo: (step: ReadingEntry['step']) => void;
  /** What was saved on the pad, and still needs a corrective action or a reason. */
  pending: ReadingInput | undefined;
  /** The same, if it is a new unsafe value. That stays on disk until it is finished, replaced or discarded. */
  held: ReadingInput | undefined;
  /** Set when the reading has gone to head office, but cannot be the record. */
  verdict: string | null;
  /** Saves what is typed. */
  save: () => void;
  saveInstead: (measured: Measured) => void;
  saveNotes: (notes: Notes) => void;
  canCorrectAction: boolean;
  correctAction: () => void;
  discard: (onDiscarded: () => void) => void;
}

const FINISHED_TOO_LATE = 'Too late to count. Head office still gets what you entered.';
const UNCHANGED = 'That is the same as before';
const NO_PROBLEMS: ReadingEntry['problems'] = {};

export function useReadingEntry(purpose: ReadingPurpose, onSaved: () => void): ReadingEntry {
  const dispatch = useAppDispatch();
  const clock = useClock();
  const start = useReadingStart(purpose);
  const { unit, was, unfinished } = start;
  const isMissed = useAppSelector(
    (state) => 'slot' in purpose && checkOf(selectStory(state, slotFiling(purpose.slot)))?.status === 'missed',
  );
  const [pending, setPending] = useState(unfinished);
  const [step, goTo] = useState<ReadingEntry['step']>(unfinished ? 'notes' : 'pad');
  const [text, setText] = useState(String(unfinished?.valueC ?? ''));
  const [name, setName] = useStaffName(unfinished?.staffName);
  const [problems, setProblems] = useState(NO_PROBLEMS);
  const [verdict, setVerdict] = useState<string | null>(null);
  const busy = useRef(false);

  const isNewlyUnsafe = (measured: Measured): boolean => needsAction(measured, unit) && measured.valueC !== was?.valueC;
  const held = pending && isNewlyUnsafe(pending) ? pending : undefined;
  const canCorrectAction = was !== undefined && (was.outOfRange || was.correctiveAction !== null);

  const pressKey = useCallback((key: PadKey) => {
    setText((before) => afterKey(before, key));
    setProblems((before) => (before.value ? { name: before.name } : before));
  }, []);

  const changeName = (typed: string): void => {
    setName(typed);
    setProblems((before) => (before.name ? { value: before.value } : before));
  };

  /** One write at a time, and none after the last, so a double tap makes one record. */
  const write = (work: () => Promise<'finished' | 'more'>): void => {
    if (busy.current) return;
    busy.current = true;
    setProblems(NO_PROBLEMS);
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
      else if (isLate) setVerdict(FINISHED_TOO_LATE);
      else onSaved();
      return 'finished';
    });

  const askForNotes = (reading: ReadingInput): void =>
    write(async () => {
      if (held && !isNewlyUnsafe(reading)) await dispatch(withdrawReading(held));
      setPending(isNewlyUnsafe(reading) ? await dispatch(holdReading(reading)) : reading);
      goTo('notes');
      return 'more';
    });

  const saveInstead = ({ valueC, noReading }: Measured): void => {
    const loggedAt = clock.now();
    if (held && (isMissed || !canChange(held, loggedAt))) return goTo('notes');
    if (isMissed || !canEnter(purpose, loggedAt)) return setProblems({ save: tooLateFor(purpose) });
    const malformed = noReading ? undefined : readingValueRule.safeParse(valueC ?? undefined).error?.issues[0].message;
    const value = malformed ?? (valueC === was?.valueC && !canCorrectAction ? UNCHANGED : undefined);
    const staffName = staffNameRule.safeParse(name);
    if (value || !staffName.success) return setProblems({ value, name: staffName.error?.issues[0].message });
    const submissionId = held?.submissionId ?? newId();
    const reading = { ...purpose, valueC, noReading, staffName: staffName.data, loggedAt, submissionId };
    if (was || needsAction(reading, unit)) askForNotes(reading);
    else log(reading);
  };

  const discard = (onDiscarded: () => void): void =>
    write(async () => {
      if (held) await dispatch(withdrawReading(held));
      onDiscarded();
      return 'finished';
    });

  return {
    ...start,
    text,
    pressKey,
    name,
    setName: changeName,
    problems,
    step,
    goTo,
    pending,
    held,
    verdict,
    save: () => saveInstead({ valueC: readNumber(text) }),
    saveInstead,
    saveNotes: (notes) => pending && log({ ...pending, ...notes }),
    canCorrectAction,
    correctAction: () => was && saveInstead(was),
    discard,
  };
}
