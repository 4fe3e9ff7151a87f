import { useState, type ReactElement } from 'react';
import type { Run } from '@storelog/domain/storeList/run';
import { ListStep } from './ListStep';
import { RunStep } from './RunStep';
import { useImportForm } from './useImportForm';

export function ImportScreen(): ReactElement {
  const form = useImportForm();
  const [run, setRun] = useState<Run>();
  if (!run) return <ListStep form={form} onStart={setRun} />;
  return <RunStep run={run} onBackToList={() => setRun(undefined)} />;
}
