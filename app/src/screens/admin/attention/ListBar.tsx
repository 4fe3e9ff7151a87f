import { counted, countText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Chip } from '../../../components/primitives/Chip';
import { Txt } from '../../../components/primitives/Txt';
import { SelectAll } from '../SelectAll';
import type { LiveRows } from './useLiveRows';
import type { Selection } from './useSelection';

interface ListBarProps {
  live: LiveRows;
  /** Reviewed items have none. */
  selection?: Selection;
  onShowWaiting: () => void;
  onReview: () => void;
}

/** The count, what has come since, and the review of many. It keeps its size, so no row moves for it. */
export function ListBar({ live, selection, onShowWaiting, onReview }: ListBarProps): ReactElement {
  const { rows, waiting, read } = live;
  const total = (read?.total ?? 0) - waiting.length;
  const chosen = selection?.chosen.size ?? 0;
  const count = chosen > 0 ? `${countText(chosen)} selected` : `Select all ${countText(total)}`;
  const words = selection?.busy ? 'Selecting…' : count;
  const urgent = waiting.filter((item) => item.urgent).length;

  function chooseAllOrNone({ busy, clear, chooseAll }: Selection): void {
    const shown = rows.flatMap(({ item, gone }) => (gone ? [] : item));
    if (chosen > 0 || busy) clear();
    else void chooseAll(shown, read?.next ?? null);
  }

  return (
    <View className="min-h-14 flex-row items-center gap-2">
      <View className="flex-1 items-start">
        {selection ? (
          <SelectAll label={words} ticked={chosen} total={total} onPress={() => chooseAllOrNone(selection)} />
        ) : (
          <Txt variant="label" tone="muted" className="px-4">
            {counted(total, 'reviewed item')}
          </Txt>
        )}
      </View>
      {waiting.length > 0 && (
        <Chip
          selected
          icon={null}
          label={urgent > 0 ? `${urgent} urgent` : `${waiting.length} new`}
          onPress={onShowWaiting}
        />
      )}
      {selection && (
        <Button
          label="Review"
          accessibilityLabel="Review selected"
          busy={selection.busy}
          disabled={chosen === 0}
          onPress={onReview}
        />
      )}
    </View>
  );
}
