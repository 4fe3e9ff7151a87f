import { parseSlotId } from '../schedule';
import type { LoggedEntry, SetAsideReason } from '../wire/log';
import { celsiusText } from '../wording';

export const SET_ASIDE_REASONS: Record<SetAsideReason, string> = {
  already_logged: 'Already logged',
  outside_window: 'Outside its time',
  not_scheduled: 'Not scheduled',
  note_required: 'No corrective action',
  not_found: 'Unknown to head office',
  wrong_clock: 'Dated in the future',
};

export const REFUSALS: Record<SetAsideReason | 'too_early', string> = {
  already_logged: 'It was already logged.',
  outside_window: 'It was logged outside the time allowed for it.',
  not_scheduled: 'It was not on the schedule at that time.',
  note_required: 'The reading is out of range and has no corrective action.',
  not_found: 'This store has no such unit or task.',
  wrong_clock: 'It was dated in the future, while the server’s clock was wrong.',
  too_early: 'It cannot be marked missed before its time is up.',
};

/** The name of the entry's unit or task. */
export function subjectOf({ kind, unit, task }: LoggedEntry): string {
  return unit?.unitName ?? task?.taskName ?? (kind === 'cleaning' ? 'Unknown task' : 'Unknown unit');
}

export function entryText(entry: LoggedEntry): string {
  switch (entry.kind) {
    case 'reading': {
      const { checkTime } = parseSlotId(entry.recordId)!;
      return `${subjectOf(entry)}, ${checkTime} check (${celsiusText(entry.valueC)} by ${entry.staffName})`;
    }
    case 'cleaning':
      return `${subjectOf(entry)} (done by ${entry.staffName})`;
  }
}
