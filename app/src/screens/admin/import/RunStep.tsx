import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Run } from '@storelog/domain/storeList/run';
import { FormPage } from '../../../components/forms/FormPage';
import { Button } from '../../../components/primitives/Button';
import { Dialog } from '../../../components/primitives/Dialog';
import { Problem } from '../../../components/primitives/Problem';
import { Txt } from '../../../components/primitives/Txt';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { ImportProgress } from './ImportProgress';
import { RunEnd } from './RunEnd';
import { useRun } from './useRun';

interface RunStepProps {
  run: Run;
  onBackToList: () => void;
}

export function RunStep({ run, onBackToList }: RunStepProps): ReactElement {
  const navigation = useNavigation();
  const running = useRun(run);
  const { sent, isBusy, problem, results, isHandedOver } = running;
  const guard = useBackGuard(!isHandedOver);
  const backToList = <Button kind="plain" label="Back to the list" onPress={onBackToList} />;

  function footer(): ReactElement {
    if (!results && isBusy) return <Button kind="plain" label="Stop" onPress={running.stop} />;
    if (!results) return <Button label="Carry on" onPress={running.carryOn} />;
    if (!isHandedOver)
      return <Button label="Save passwords" icon="file-download" busy={isBusy} onPress={running.savePasswords} />;
    return <Button kind="plain" label="Done" onPress={() => navigation.goBack()} />;
  }

  return (
    <FormPage
      title="Import stores"
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Problem message={problem} />
          {footer()}
        </>
      }
    >
      {results ? (
        <>
          <RunEnd run={run} results={results} running={running} />
          {results.some(({ isUnfinished }) => isUnfinished) && backToList}
        </>
      ) : (
        <>
          <ImportProgress done={sent} total={run.rows.length} />
          <Txt tone="muted" role="status">
            {isBusy
              ? 'Keep this page open. The passwords come at the end.'
              : 'The import has stopped. Carry on, or paste the same list again later. No store is made twice.'}
          </Txt>
          {!isBusy && backToList}
        </>
      )}
      <Dialog visible={guard.asking} title="Leave without the passwords?" onClose={guard.stay}>
        <Txt tone="muted">The stores that are made cannot sign in until you import the same list again.</Txt>
        <Button label="Stay" onPress={guard.stay} />
        <Button kind="danger" label="Leave" onPress={guard.discard} />
      </Dialog>
    </FormPage>
  );
}
