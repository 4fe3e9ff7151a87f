import { progressOf, type DutyLine } from '@storelog/domain/boards';
import type { StoreTimeline } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DutyRow } from '../../components/DutyRow';
import { GroupTitle } from '../../components/GroupTitle';

interface DutyGroupProps {
  title: string;
  lines: DutyLine[];
  store: StoreTimeline;
  onOpen: (line: DutyLine) => void;
  className?: string;
}

export function DutyGroup({ title, lines, store, onOpen, className = '' }: DutyGroupProps): ReactElement | null {
  const { done, total } = progressOf(lines);
  if (total === 0) return null;
  return (
    <View className={`gap-2 ${className}`}>
      <GroupTitle title={title} aside={`${done} of ${total} done`} />
      <View aria-hidden className="mb-2 h-2 overflow-hidden rounded-full bg-field">
        <View className="h-2 rounded-full bg-done" style={{ width: `${(100 * done) / total}%` }} />
      </View>
      {lines.map((line) => (
        <DutyRow key={line.duty.id} line={line} store={store} onPress={() => onOpen(line)} />
      ))}
    </View>
  );
}
