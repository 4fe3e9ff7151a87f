import { progressOf, type CleaningLine } from '@storelog/domain/statuses';
import type { StoreTimeline } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CleaningRow } from '../../components/records/CleaningRow';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { useSteadyOrder } from '../../hooks/useSteadyOrder';

interface CleaningGroupProps {
  title: string;
  lines: CleaningLine[];
  store: StoreTimeline;
  /** Nothing covers the rows, so a finger may be on its way to one. */
  inReach: boolean;
  onOpen: (line: CleaningLine) => void;
  className?: string;
}

export function CleaningGroup({
  title,
  lines,
  store,
  inReach,
  onOpen,
  className = '',
}: CleaningGroupProps): ReactElement | null {
  const byId = new Map(lines.map((line) => [line.taskPeriod.taskId, line]));
  const rows = useSteadyOrder([...byId.keys()], inReach).ids.flatMap((id) => byId.get(id) ?? []);
  const { done, total } = progressOf(lines);
  if (total === 0) return null;
  return (
    <View className={`gap-2 ${className}`}>
      <GroupTitle title={title} aside={`${done} of ${total} done`} />
      <View aria-hidden className="mb-2 h-2 overflow-hidden rounded-full bg-field">
        <View className="h-2 rounded-full bg-done" style={{ width: `${(100 * done) / total}%` }} />
      </View>
      {rows.map((line) => (
        <CleaningRow key={line.taskPeriod.id} line={line} store={store} onPress={() => onOpen(line)} />
      ))}
    </View>
  );
}
