import type { DutyLine } from '@storelog/domain/boards';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Empty } from '../../components/Empty';
import { useToasts } from '../../hooks/useToasts';
import { useWindowSize } from '../../hooks/useWindowSize';
import { DutyGroup } from './DutyGroup';
import { TaskSheet } from './TaskSheet';
import { useCleaningToday } from './useCleaningToday';

export function CleaningScreen(): ReactElement | null {
  const today = useCleaningToday();
  const toasts = useToasts();
  const { hasTwoPanes } = useWindowSize();
  // The task as it was when tapped, so that a refresh or another tablet cannot change an open sheet.
  const [opened, setOpened] = useState<DutyLine | null>(null);

  function open(line: DutyLine): void {
    // The last task's toast would cover the names.
    toasts.clear();
    setOpened(line);
  }

  if (!today) return null;

  const { setup, daily, weekly } = today;
  const group = { store: setup.store, onOpen: open, className: hasTwoPanes ? 'flex-1' : '' };
  const whyNone = setup.store.active
    ? 'Head office sets up the cleaning tasks.'
    : 'Head office has marked this store as closed.';
  return (
    <View className="flex-1 bg-page">
      {daily.length + weekly.length === 0 ? (
        <Empty icon="cleaning-services" title="No tasks" detail={whyNone} />
      ) : (
        <ScrollView contentContainerClassName="pb-8">
          <View className={`w-full max-w-today gap-6 self-center px-4 ${hasTwoPanes ? 'flex-row items-start' : ''}`}>
            <DutyGroup title="Daily" lines={daily} {...group} />
            <DutyGroup title="This week" lines={weekly} {...group} />
          </View>
        </ScrollView>
      )}
      {opened ? (
        <TaskSheet
          key={opened.duty.id}
          line={opened}
          method={setup.tasks.find((task) => task.id === opened.duty.taskId)?.method ?? ''}
          store={setup.store}
          onClosed={() => setOpened((line) => (line === opened ? null : line))}
        />
      ) : null}
    </View>
  );
}
