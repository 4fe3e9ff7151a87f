import { momentText } from '@storelog/domain/dateWording';
import { taskStepText } from '@storelog/domain/entries/taskSteps';
import type { StoreTimeline } from '@storelog/domain/setup';
import type { CleaningLine } from '@storelog/domain/statuses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../primitives/Txt';

interface TaskStoryProps {
  line: CleaningLine;
  store: StoreTimeline;
}

/** More happened to the task than being done once. */
export function hasStory({ steps }: CleaningLine): boolean {
  return steps.some(({ kind }) => kind !== 'cleaning');
}

export function TaskStory({ line: { steps, taskPeriod }, store }: TaskStoryProps): ReactElement {
  return (
    <View role="list" className="gap-1">
      {steps.map((step, index) => (
        <View key={index} role="listitem" className="flex-row flex-wrap gap-x-3">
          <Txt tone="hint">{momentText(store, step.at, taskPeriod.periodKey)}</Txt>
          <Txt className="shrink grow basis-32">{taskStepText(step, steps)}</Txt>
        </View>
      ))}
    </View>
  );
}
