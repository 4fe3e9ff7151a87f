import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardFrame } from '../../components/primitives/CardFrame';
import { Txt } from '../../components/primitives/Txt';
import type { ChecksToday } from '../../hooks/useTodaysChecks';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Countdown } from './Countdown';
import { RoundRing } from './RoundRing';

/** Answers "what do I do now?" from across the room. */
export function RoundSummary({ groups, today, setup }: ChecksToday): ReactElement {
  const { closesAt, next, round } = groups;
  const { isShort } = useWindowSize();
  const idleTitle = round.total > 0 && round.done === round.total ? 'Round done' : 'Nothing due';
  const noNext = setup.store.active ? 'No checks coming up' : 'This store is closed';
  return (
    <CardFrame className={`my-2 flex-row items-center gap-4 px-6 ${isShort ? 'py-3' : 'py-6'}`}>
      <View className={isShort ? 'flex-1 flex-row flex-wrap items-baseline gap-x-4' : 'flex-1 gap-1'}>
        <Txt variant={isShort ? 'heading' : 'title'} role="heading" tone={closesAt ? 'due' : 'ink'}>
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
      {round.total > 0 &&
        (isShort ? (
          <Txt variant="row" tone="muted">{`${round.done} of ${round.total} done`}</Txt>
        ) : (
          <RoundRing {...round} />
        ))}
    </CardFrame>
  );
}
