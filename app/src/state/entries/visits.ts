import { isAhead } from '@storelog/domain/clocks';
import { NOT_ARRIVED } from '@storelog/domain/records';
import { storeDateAt } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import { isCardExpired, newVisit, type VisitPublic } from '@storelog/domain/visits';
import { signedVisitorForm, type VisitorForm } from '@storelog/domain/wire/visitorForm';
import { selectHeld, selectVisits } from '../selectors';
import type { AppThunk } from '../store';
import { checked, loadedSetup } from './checked';
import { enqueue, TOO_LATE_TO_UNDO, withdraw } from '../queue/enqueue';
import { topicOf } from '../queue/writes';

const UNDO_CHECK_OUT_FOR = 5 * SECOND;

export function signInVisitor({
  form,
  signatureSvg,
}: {
  form: VisitorForm;
  signatureSvg: string;
}): AppThunk<VisitPublic> {
  return async (dispatch, getState, { newId, now, clock }) => {
    const { store } = loadedSetup(getState());
    const { name, company, visitorType, ...details } = checked(signedVisitorForm, { ...form, signatureSvg });
    const visitor = { name, company, visitorType, id: newId(), inAt: now() };
    // A clock that a flat battery has reset would pass any card.
    const today = storeDateAt(store, isAhead(clock.earliest(), now()) ? clock.earliest() : visitor.inAt);
    const cardExpired = isCardExpired(details.cardExpiry, today);
    const visit = { ...newVisit(store, visitor, null, NOT_ARRIVED), cardExpired };
    await dispatch(enqueue({ kind: 'visit', visit, details }, visit.id));
    return visit;
  };
}

/** It counts from the tap. Only its sending waits, for Undo. */
export function checkOutVisitor(visit: VisitPublic): AppThunk {
  return async (dispatch, getState, { newId, now }) => {
    const current = selectVisits(getState()).find(({ id }) => id === visit.id) ?? visit;
    if (current.outAt !== null) return;
    // The tablet's own time is sent even if it precedes `inAt`, so that the server can correct a slow clock.
    const left = { ...current, outAt: now() };
    await dispatch(enqueue({ kind: 'checkOut', visit: left }, newId(), left.outAt + UNDO_CHECK_OUT_FOR));
  };
}

export function undoCheckOut(visitId: string): AppThunk {
  return async (dispatch, getState) => {
    const checkOuts = selectHeld(getState()).filter((write) => topicOf(write) === visitId);
    if (checkOuts.length === 0) throw new Error(TOO_LATE_TO_UNDO);
    await Promise.all(checkOuts.map(({ key }) => dispatch(withdraw(key))));
  };
}
