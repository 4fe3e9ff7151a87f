import { useIsFocused } from '@react-navigation/native';
import type { CleaningLine } from '@storelog/domain/statuses';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Empty } from '../../components/primitives/Empty';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Banner } from '../home/Banner';
import { CleaningGroup } from './CleaningGroup';
import { TaskSheet } from './TaskSheet';
import { UndoToast } from './UndoToast';
import { useCleaningToday } from './useCleaningToday';
import { useTaskToasts } from './useTaskToasts';

export function CleaningScreen(): ReactElement | null {
  const today = useCleaningToday();
  const toasts = useTaskToasts();
  const { hasTwoPanes } = useWindowSize();
  // The task as it was when tapped, so that a refresh or another tablet cannot change an open sheet.
  const [opened, setOpened] = useState<CleaningLine | null>(null);
  const inReach = useIsFocused() && !opened;

  function open(line: CleaningLine): void {
    // The last task's toast would cover the names.
    toasts.clear();
    setOpened(line);
  }

  if (!today) return null;

  const { setup, isClosedToday, daily, weekly } = today;
  const group = { store: setup.store, inReach, onOpen: open, className: hasTwoPanes ? 'flex-1' : '' };
  return (
    <View className="flex-1 bg-page">
      {daily.length + weekly.length === 0 ? (
        <Empty icon="cleaning-services" title="No tasks" detail="Head office sets up the cleaning tasks." />
      ) : (
        <ScrollView testID="tasks" contentContainerClassName="pb-8">
          {isClosedToday && (
            <View className="w-full max-w-today self-center px-4 pt-2">
              <Banner
                tone="muted"
                icon="event-busy"
                text="Today counts as closed. You can still log any cleaning that you do."
              />
            </View>
          )}
          <View className={`w-full max-w-today gap-6 self-center px-4 ${hasTwoPanes ? 'flex-row items-start' : ''}`}>
            <CleaningGroup title="Daily" lines={daily} {...group} />
            <CleaningGroup title="This week" lines={weekly} {...group} />
          </View>
        </ScrollView>
      )}
      {toasts.justDone && <UndoToast key={toasts.justDone.entryId} done={toasts.justDone} onUndo={toasts.undo} />}
      {opened ? (
        <TaskSheet
          key={opened.taskPeriod.id}
          line={opened}
          method={setup.tasks.find((task) => task.id === opened.taskPeriod.taskId)?.method ?? ''}
          store={setup.store}
          onSaved={(saved, forDay) => toasts.announce(opened.taskPeriod, saved, forDay)}
          onClosed={() => setOpened((line) => (line === opened ? null : line))}
        />
      ) : null}
    </View>
  );
}
