import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../components/primitives/Txt';
import type { ChecksToday } from '../../hooks/useTodaysChecks';
import { Countdown } from './Countdown';
import { RoundRing } from './RoundRing';

/** Answers "what do I do now?" from across the room. */
export function RoundSummary({ groups, today, setup }: ChecksToday): ReactElement {
  const { closesAt, next, round } = groups;
  const idleTitle = round.total > 0 && round.done === round.total ? 'Round done' : 'Nothing due';
  const noNext = setup.store.active ? 'No checks coming up' : 'This store is closed';
  return (
    <View className="my-2 flex-row items-center gap-4 rounded-card border border-divider bg-card p-6">
      <View className="flex-1 gap-1">
        <Txt variant="title" role="heading" tone={closesAt ? 'due' : 'ink'}>
          {closesAt ? 'Due now' : idleTitle}
        </Txt>
        {closesAt ? (
          <Countdown until={closesAt} variant="heading" />
        ) : (
          <Txt variant="heading" tone="muted">
            {next ? `Next check ${next.localDate === today ? '' : 'tomorrow '}at ${next.checkTime}` : noNext}
          </Txt>
        )}
      </View>
      {round.total > 0 && <RoundRing {...round} />}
    </View>
  );
}
