import type { CleaningLine } from '@storelog/domain/statuses';
import { isBlank } from '@storelog/domain/typed';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { NamePicker } from '../../components/forms/NamePicker';
import { Button } from '../../components/primitives/Button';
import { Problem } from '../../components/primitives/Problem';
import { useBackStep } from '../../hooks/useBackStep';
import { ReasonField } from './ReasonField';
import { SheetInput } from './SheetInput';
import { useTaskForm, type Saved } from './useTaskForm';

interface TaskFormProps {
  line: CleaningLine;
  sideBySide: boolean;
  /** Tells whether there is a reason that closing would throw away. */
  onReasonChange: (hasReason: boolean) => void;
  onSaved: (saved: Saved) => void;
  onKeep: () => void;
  /** The method, which makes way while a reason is asked for. */
  children: ReactNode;
}

export function TaskForm({ line, sideBySide, onReasonChange, onSaved, onKeep, children }: TaskFormProps): ReactElement {
  const { name, setName, reason, setReason, problems, save } = useTaskForm(line, onSaved);
  const [askingWhy, setAskingWhy] = useState(false);
  const stopAsking = (): void => setAskingWhy(false);
  useBackStep(askingWhy ? stopAsking : null);

  function changeReason(text: string): void {
    setReason(text);
    onReasonChange(!isBlank(text));
  }

  function buttons(): ReactElement {
    if (line.status === 'done') {
      // A finger that goes by habit to where Mark done would be undoes nothing.
      return (
        <>
          <Button label="Undo" icon="undo" kind="plain" onPress={() => save('undo')} />
          <Button label="Keep as done" className="grow" onPress={onKeep} />
        </>
      );
    }
    return askingWhy ? (
      <>
        <Button label="Back" icon="arrow-back" kind="plain" onPress={stopAsking} />
        <Button label="Save" className="grow" onPress={() => save('couldNotDo')} />
      </>
    ) : (
      <>
        <Button label="Could not do" kind="plain" onPress={() => setAskingWhy(true)} />
        <Button label="Mark done" icon="check" className="grow" onPress={() => save('done')} />
      </>
    );
  }

  const pane = sideBySide ? 'flex-1 gap-4' : 'gap-4';
  return (
    <View className={sideBySide ? 'flex-row items-start gap-4' : 'gap-4'}>
      <View className={pane}>
        {askingWhy ? <ReasonField value={reason} onChange={changeReason} error={problems.reason} /> : children}
      </View>
      <View className={pane}>
        <NamePicker value={name} onChange={setName} error={problems.name} Input={SheetInput} />
        <Problem message={problems.save} />
        <View className="flex-row flex-wrap gap-2">{buttons()}</View>
      </View>
    </View>
  );
}
