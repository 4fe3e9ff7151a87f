import { counted } from '@storelog/domain/wording';
import type { ApiFault } from '../../../services/api';
import type { Confirmation } from '../ConfirmDialog';

/** A change to many, once the server has counted what it would do. Nothing has been changed yet. */
export interface Proposal {
  /** Absent if there is nothing to do. */
  confirmation?: Confirmation;
  /** Makes the change, and gives what to tell the admin. */
  carryOut(): Promise<string>;
}

export function nothingToDo(why: string): Proposal {
  return { carryOut: async () => `Nothing to change. ${why}` };
}

export function alreadySo(count: number, noun: string): string {
  return `${counted(count, noun)} ${count === 1 ? 'is' : 'are'} like that already.`;
}

/** With no answer, the change has been made everywhere or nowhere, and nobody here knows which. */
export function sayIfUnknown(fault: ApiFault): never {
  if (fault.status !== 0) throw fault;
  throw new Error('No answer from head office, so this may have been saved. Try again: nothing is done twice.');
}
