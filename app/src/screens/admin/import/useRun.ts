import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { passwordFile, passwordFileName } from '@storelog/domain/storeList/passwordFile';
import { needsFile, resultsOf, type RowResult, type Run } from '@storelog/domain/storeList/run';
import { StayUnlockedContext } from '../../../hooks/StayUnlockedContext';
import { saveFile } from '../../../services/saveFile';
import { useHandoverMutation, useImportRowsMutation, useStoresNowMutation } from '../../../state/office/importApi';

/** Few enough for a slow server to answer in time, and for the bar to move. */
const ROWS_A_CALL = 10;

export interface Running {
  sent: number;
  isBusy: boolean;
  /** Why the last step stopped. */
  problem?: string;
  /** Once every row has been sent. */
  results?: RowResult[];
  /** The admin has all the IDs and passwords, and the server knows it. */
  isHandedOver: boolean;
  stop: () => void;
  carryOn: () => void;
  savePasswords: () => void;
}

/** Sends a run's rows, and hands its passwords over. They are only ever in memory, and in the file that is saved. */
export function useRun(run: Run): Running {
  const { rows, runId, copyFrom, evenHandedOver } = run;
  const [importRows] = useImportRowsMutation();
  const [storesNow] = useStoresNowMutation();
  const [handover] = useHandoverMutation();
  const stayUnlocked = useContext(StayUnlockedContext);
  const [state, setState] = useState({ sent: 0, isBusy: true, isHandedOver: false } as Running);
  const isWanted = useRef(false);
  const note = (change: Partial<Running>): void => setState((before) => ({ ...before, ...change }));

  function attempt(work: () => Promise<void>): void {
    note({ isBusy: true, problem: undefined });
    work().then(
      () => note({ isBusy: false }),
      ({ message }: Error) => note({ isBusy: false, problem: message }),
    );
  }

  async function readResults(): Promise<RowResult[]> {
    return resultsOf(run, await storesNow().unwrap());
  }

  async function sendRest(): Promise<void> {
    isWanted.current = true;
    for (let sent = state.sent; sent < rows.length;) {
      const stores = rows.slice(sent, sent + ROWS_A_CALL);
      await importRows({ runId, copyFrom, evenHandedOver, stores }).unwrap();
      stayUnlocked();
      note({ sent: (sent += stores.length) });
      if (!isWanted.current) return;
    }
    if (!needsFile(run)) await handover({ runId }).unwrap();
    note({ results: await readResults(), isHandedOver: !needsFile(run) });
  }

  /** The server is told last, so a break anywhere before leaves the next run to make the passwords again. */
  async function save(): Promise<void> {
    const results = await readResults();
    note({ results });
    await saveFile(passwordFileName(runId), passwordFile(results));
    await handover({ runId }).unwrap();
    note({ isHandedOver: true });
  }

  const carryOn = (): void => attempt(sendRest);
  const stop = (): void => void (isWanted.current = false);
  const begin = useEffectEvent(carryOn);
  useEffect(() => {
    begin();
    return () => void (isWanted.current = false);
  }, []);

  return { ...state, stop, carryOn, savePasswords: () => attempt(save) };
}
