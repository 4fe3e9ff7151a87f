import type { StoreTimeline } from '@storelog/domain/setup';
import type { CleaningLine } from '@storelog/domain/statuses';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Txt } from '../../components/primitives/Txt';
import { hasStory, TaskStory } from '../../components/records/TaskStory';

interface TaskMethodProps {
  line: CleaningLine;
  method: string;
  store: StoreTimeline;
  maxHeight: number;
}

/** What has happened to a task so far, and how to do it. It scrolls by itself, so the sheet's buttons stay in reach. */
export function TaskMethod({ line, method, store, maxHeight }: TaskMethodProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      persistentScrollbar
      className="grow-0 rounded-row bg-page"
      contentContainerClassName="gap-2 p-4"
      style={{ maxHeight }}
    >
      {hasStory(line) && (
        <View className="mb-1 border-b border-divider pb-3">
          <TaskStory line={line} store={store} />
        </View>
      )}
      <Txt variant="label" tone="muted">
        Method
      </Txt>
      <Txt style={{ fontSize: 18, lineHeight: 28 }}>{method}</Txt>
    </ScrollView>
  );
}
