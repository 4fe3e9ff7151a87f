import { useState, type ReactElement } from 'react';
import { needsFile, type RowResult, type Run } from '@storelog/domain/storeList/run';
import { counted } from '@storelog/domain/wording';
import { ListRow } from '../../../components/primitives/ListRow';
import { Problem } from '../../../components/primitives/Problem';
import { Txt } from '../../../components/primitives/Txt';
import { useChangeManyMutation } from '../../../state/office/manyApi';
import { ConfirmDialog } from '../ConfirmDialog';
import type { Running } from './useRun';

interface RunEndProps {
  run: Run;
  results: RowResult[];
  running: Pick<Running, 'isHandedOver' | 'savePasswords'>;
}

/** What came of the run, and the two things left to do: keep the passwords, and open the stores. */
export function RunEnd({ run, results, running: { isHandedOver, savePasswords } }: RunEndProps): ReactElement {
  const [changeMany] = useChangeManyMutation();
  const [step, setStep] = useState<'closed' | 'asking' | 'opened'>('closed');
  const imported = results.filter(({ password }) => password);
  const unfinished = results.filter(({ isUnfinished }) => isUnfinished);
  // Not a store that was here before, which head office may have closed on purpose.
  const [closedIds] = useState(imported.flatMap(({ store }) => (store?.active === false ? store.id : [])));
  const closed = counted(closedIds.length, 'store');

  async function open(): Promise<void> {
    await changeMany({ list: 'stores', body: { ids: closedIds, set: { active: true } } }).unwrap();
    setStep('opened');
  }

  return (
    <>
      <Txt variant="row" role="status">
        {counted(imported.length, 'store')} imported
      </Txt>
      {unfinished.length > 0 && (
        <Problem
          message={`Someone else changed the stores meanwhile, which left ${counted(unfinished.length, 'row')} unfinished, from row ${unfinished[0].number}. Go back to the list to see why.`}
        />
      )}
      {!isHandedOver && (
        <Txt tone="muted">
          Save the file of IDs and passwords now, and keep it somewhere safe. It cannot be saved once you leave.
        </Txt>
      )}
      {isHandedOver && needsFile(run) && (
        <ListRow
          icon="file-download"
          title="Save passwords again"
          detail="Check that you have the file before you leave."
          onPress={savePasswords}
        />
      )}
      {step === 'opened' && <ListRow icon="check" title={`${closed} opened`} />}
      {isHandedOver && step !== 'opened' && closedIds.length > 0 && (
        <ListRow
          icon="play-circle-outline"
          title={`Open ${closed}`}
          detail="They owe nothing while they are closed. You can also open them later."
          onPress={() => setStep('asking')}
        />
      )}
      {step === 'asking' && (
        <ConfirmDialog
          title={`Open ${closed}?`}
          consequence="Checks fall due from the next check time, and are missed in any store that has no tablet yet."
          action="Open stores"
          onConfirm={open}
          onClose={() => setStep((now) => (now === 'asking' ? 'closed' : now))}
        />
      )}
    </>
  );
}
