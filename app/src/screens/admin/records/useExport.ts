import type { ExportName } from '@storelog/domain/wire/api';
import { useContext, useEffect, useRef, useState } from 'react';
import { LockedContext } from '../../../hooks/LockedContext';
import { useSaveExportMutation, type ExportScope } from '../../../state/office/exportApi';

const MEGABYTE = 1_000_000;

interface Exporting {
  /** The file that is on its way. */
  running: ExportName | undefined;
  megabytes: number;
  problem: string | undefined;
  start(name: ExportName, query: ExportScope): Promise<void>;
  stop(): void;
}

/** One export at a time. Leaving the screen stops it, and so does the lock, as someone else may have the device by then. */
export function useExport(): Exporting {
  const [saveExport] = useSaveExportMutation();
  const [running, setRunning] = useState<ExportName>();
  const [megabytes, setMegabytes] = useState(0);
  const [problem, setProblem] = useState<string>();
  const latest = useRef<AbortController>(undefined);
  const locked = useContext(LockedContext);
  useEffect(() => () => latest.current?.abort(), [locked]);
  if (locked && running && !problem) setProblem('Head office locked before the export was done. Try fewer days.');

  async function start(name: ExportName, query: ExportScope): Promise<void> {
    latest.current = new AbortController();
    const { signal } = latest.current;
    setRunning(name);
    setMegabytes(0);
    setProblem(undefined);
    const onProgress = (bytes: number): void => setMegabytes(Math.floor(bytes / MEGABYTE));
    const { error } = await saveExport({ name, query, signal, onProgress });
    if (!signal.aborted) setProblem((shown) => shown ?? error?.message);
    setRunning(undefined);
  }

  return { running, megabytes, problem, start, stop: () => latest.current?.abort() };
}
