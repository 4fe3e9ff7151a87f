import type { TaskPeriod } from '@storelog/domain/cleaning';
import { staffNameRule } from '@storelog/domain/wire/entries';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { NamePicker } from '../../components/forms/NamePicker';
import { Problem } from '../../components/primitives/Problem';
import { useAppDispatch } from '../../hooks/useApp';
import { useStaffName } from '../../hooks/useStaffName';
import { markDone } from '../../state/entries/cleaning';
import { SheetInput } from './SheetInput';

interface MarkDoneFormProps {
  taskPeriod: TaskPeriod;
  /** `first` is false where someone else marked the task while this form was open. A notice then says who. */
  onSaved: (first: boolean) => void;
}

export function MarkDoneForm({ taskPeriod, onSaved }: MarkDoneFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const [name, setName] = useStaffName();
  const [tried, setTried] = useState(false);
  const [problem, setProblem] = useState<string>();
  // A ref, because a second tap can land before the next render. It stays set while the sheet slides away.
  const saving = useRef(false);
  const doneBy = staffNameRule.safeParse(name);

  async function save(): Promise<void> {
    setTried(true);
    if (!doneBy.success || saving.current) return;
    saving.current = true;
    try {
      onSaved(await dispatch(markDone({ taskPeriod, doneBy: doneBy.data })));
    } catch (error) {
      saving.current = false;
      setProblem((error as Error).message);
    }
  }

  return (
    <View className="gap-4">
      <NamePicker
        value={name}
        onChange={setName}
        error={tried ? doneBy.error?.issues[0].message : undefined}
        Input={SheetInput}
      />
      <Problem message={problem} />
      <Button label="Mark done" icon="check" onPress={save} />
    </View>
  );
}
