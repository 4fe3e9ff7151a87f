import { noteDeadline } from '@storelog/domain/acceptance';
import { afterKey, type PadKey } from '@storelog/domain/keypad';
import { isOutOfRange } from '@storelog/domain/readings';
import { alreadyLogged } from '@storelog/domain/records';
import { isOpen, type Slot } from '@storelog/domain/schedule';
import { readNumber } from '@storelog/domain/typed';
import { noteRule, readingValueRule, staffNameRule } from '@storelog/domain/wire/records';
import { useCallback, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useStaffName } from '../../hooks/useStaffName';
import { newId } from '../../services/ids';
import { holdReading, logReading, withdrawReading } from '../../state/queue/entries';
import { selectChecks } from '../../state/selectors';

/** A reading as it stood at the Save tap, which is the moment of logging. */
export interface TakenReading {
  slot: Slot;
  valueC: number;
  staffName: string;
  loggedAt: number;
  submissionId: string;
  correctiveAction: string | null;
}

export interface ReadingEntry {
  text: string;
  pressKey: (key: PadKey) => void;
  name: string;
  setName: (name: string) => void;
  problems: { value?: string; name?: string; note?: string; save?: string };
  /** Set while an out-of-range reading waits for its corrective action. */
  held: TakenReading | null;
  /** Set when the reading has gone to head office, but cannot be the record. */
  verdict: string | null;
  save: () => void;
  saveNote: (note: string) => void;
  backToPad: () => void;
}

const WINDOW_CLOSED = 'Too late: the hour for this check has ended. The reading was not saved.';
const NOTE_TOO_LATE = 'Too late for the corrective action. Head office gets the reading without it.';

export function useReadingEntry(slot: Slot, onSaved: () => void): ReadingEntry {
  const dispatch = useAppDispatch();
  const record = useAppSelector((state) => selectChecks(state).get(slot.id));
  const [text, setText] = useState('');
  const [name, setName] = useStaffName();
  const [problems, setProblems] = useState<ReadingEntry['problems']>({});
  const [held, setHeld] = useState<TakenReading | null>(null);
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

  const log = (reading: TakenReading): void =>
    write(async () => {
      await dispatch(logReading(reading));
      if (record?.status === 'done') setVerdict(`${alreadyLogged(record)}. Head office gets your reading too.`);
      else onSaved();
      return 'finished';
    });

  const save = (): void => {
    const loggedAt = Date.now();
    const value = readingValueRule.safeParse(readNumber(text) ?? undefined);
    const staffName = staffNameRule.safeParse(name);
    if (!value.success || !staffName.success) {
      return setProblems({ value: value.error?.issues[0].message, name: staffName.error?.issues[0].message });
    }
    const isDone = record?.status === 'done';
    if (!isDone && (record || !isOpen(slot, loggedAt))) return setProblems({ save: WINDOW_CLOSED });
    const reading = {
      slot,
      valueC: value.data,
      staffName: staffName.data,
      loggedAt,
      submissionId: newId(),
      correctiveAction: null,
    };
    if (isDone || !isOutOfRange(value.data, slot)) return log(reading);
    write(async () => {
      await dispatch(holdReading(reading));
      setHeld(reading);
      return 'more';
    });
  };

  /** Past the deadline the held reading is already on its way, and can be neither finished nor withdrawn. */
  const whileHeld = (act: (reading: TakenReading) => void): void => {
    if (!held) return;
    if (Date.now() < noteDeadline(slot)) act(held);
    else setVerdict(NOTE_TOO_LATE);
  };

  const saveNote = (typed: string): void =>
    whileHeld((reading) => {
      const note = noteRule.safeParse(typed);
      if (note.success) log({ ...reading, correctiveAction: note.data });
      else setProblems({ note: note.error.issues[0].message });
    });

  const backToPad = (): void =>
    whileHeld((reading) =>
      write(async () => {
        await dispatch(withdrawReading(reading));
        setHeld(null);
        return 'more';
      }),
    );

  return { text, pressKey, name, setName, problems, held, verdict, save, saveNote, backToPad };
}
