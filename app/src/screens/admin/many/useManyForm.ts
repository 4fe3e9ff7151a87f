import { useRef } from 'react';
import { useToasts } from '../../../hooks/useToasts';
import type { Confirmation } from '../ConfirmDialog';
import type { Proposal } from './proposal';

export interface ManyForm<Body> {
  confirmationFor(body: Body, touched: string[]): Promise<Confirmation | undefined>;
  save(): Promise<void>;
}

/** What an `AdminForm` needs to say how many will change, and then to change them. */
export function useManyForm<Body>(propose: (body: Body, touched: string[]) => Promise<Proposal>): ManyForm<Body> {
  const toasts = useToasts();
  const proposal = useRef<Proposal>(undefined);
  return {
    async confirmationFor(body, touched) {
      proposal.current = await propose(body, touched);
      return proposal.current.confirmation;
    },
    save: async () => toasts.show(await proposal.current!.carryOut()),
  };
}
