import { purposeId } from '@storelog/domain/entries/purpose';
import { noteRule, reasonRule } from '@storelog/domain/wire/entries';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { noteTyped, selectNoteDraft, type Notes } from '../../state/entries/noteDraft';
import type { ReadingInput } from '../../state/entries/readings';
import { selectWasUnsafe } from '../../state/entries/readingSelectors';
import type { ReadingEntry } from './useReadingEntry';

interface NotesForm {
  /** Has only the notes that this reading is asked for. */
  typed: Notes;
  errors: Notes;
  /** How many taps on Save have been refused. */
  refusals: number;
  /** A correction that leaves the value as it is. */
  isActionOnly: boolean;
  isStillUnsafe: boolean;
  change: (notes: Notes) => void;
  save: (lastChange?: Notes) => void;
}

export function useNotes(reading: ReadingInput, { unit, was, held, saveNotes }: ReadingEntry): NotesForm {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectNoteDraft(state, purposeId(reading)));
  const takenAt = 'correct' in reading ? reading.correct.at : reading.loggedAt;
  const isStillUnsafe = useAppSelector((state) => held !== undefined && selectWasUnsafe(state, unit.unitId, takenAt));
  const [refusals, setRefusals] = useState(0);

  const isActionOnly = was?.valueC === reading.valueC;
  const oldAction = isActionOnly ? was?.correctiveAction : null;
  const actionRule = noteRule.refine((action) => action !== oldAction, 'Corrective action is the same as before');
  const typed = {
    reason: was ? (draft.reason ?? '') : undefined,
    correctiveAction: held || isActionOnly ? (draft.correctiveAction ?? oldAction ?? '') : undefined,
  };

  function judge(notes: Notes): { valid: Notes; errors: Notes } {
    const reason = reasonRule.optional().safeParse(notes.reason);
    const action = actionRule.optional().safeParse(notes.correctiveAction);
    return {
      valid: { reason: reason.data, correctiveAction: action.data },
      errors: { reason: reason.error?.issues[0].message, correctiveAction: action.error?.issues[0].message },
    };
  }

  function change(notes: Notes): void {
    dispatch(noteTyped({ purposeId: purposeId(reading), ...notes }));
  }

  function save(lastChange: Notes = {}): void {
    change(lastChange);
    const { valid, errors } = judge({ ...typed, ...lastChange });
    if (errors.reason || errors.correctiveAction) setRefusals(refusals + 1);
    else saveNotes(valid);
  }

  const errors = refusals > 0 ? judge(typed).errors : {};
  return { typed, errors, refusals, isActionOnly, isStillUnsafe, change, save };
}
