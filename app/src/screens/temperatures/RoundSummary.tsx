import type { Closure } from '@storelog/domain/hours';
import type { CheckGroups } from '@storelog/domain/statuses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardFrame } from '../../components/primitives/CardFrame';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';
import { openingText, STORE_CLOSED } from './closedWords';
import { Countdown } from './Countdown';
import { RoundRing } from './RoundRing';

export interface Summary extends Pick<CheckGroups, 'closesAt' | 'next' | 'round'> {
  today: string;
  closed: Closure | null;
  hasRechecks: boolean;
  hasUnits: boolean;
}

/** A check that fell due by closing time keeps its whole window. */
function titleOf({ closesAt, closed, round, hasRechecks }: Summary): string {
  if (closesAt) return 'Due now';
  if (closed) return STORE_CLOSED;
  if (round.total > 0 && round.done === round.total) return 'Round done';
  return hasRechecks ? 'No round due' : 'Nothing due';
}

function nextText({ next, today, closed }: Summary): string {
  if (closed) return openingText(closed, today);
  if (next) return `Next check ${next.localDate === today ? '' : 'tomorrow '}at ${next.checkTime}`;
  return 'No checks coming up';
}

interface RoundSummaryProps extends Summary {
  onExtra: () => void;
}

/** Answers "what do I do now?" from across the room. */
export function RoundSummary({ onExtra, ...summary }: RoundSummaryProps): ReactElement {
  const { closesAt, round, hasUnits } = summary;
  const { isShort, isTablet } = useWindowSize();
  const sides = isTablet ? 'px-6' : 'px-4';
  return (
    <CardFrame className={isShort ? 'flex-row' : ''}>
      <View className={`flex-row items-center gap-4 ${sides} ${isShort ? 'flex-1 py-3' : 'min-h-32 py-4'}`}>
        <View className={isShort ? 'flex-1 flex-row flex-wrap items-baseline gap-x-4' : 'flex-1 gap-1'}>
          <Txt variant={isShort ? 'heading' : 'title'} role="heading" tone={closesAt ? 'due' : 'ink'}>
            {titleOf(summary)}
          </Txt>
          {closesAt ? (
            <Countdown until={closesAt} variant="heading" />
          ) : (
            <Txt variant="heading" tone="muted">
              {nextText(summary)}
            </Txt>
          )}
        </View>
        {round.total > 0 &&
          (isShort ? (
            <Txt variant="row" tone="muted">{`${round.done} of ${round.total} done`}</Txt>
          ) : (
            <RoundRing {...round} />
          ))}
      </View>
      {hasUnits && (
        <View className={`justify-center border-divider ${isShort ? 'border-l' : 'border-t'}`}>
          <Tappable
            aria-label="Extra reading"
            onPress={onExtra}
            className={`min-h-14 flex-row items-center gap-2 rounded-card active:bg-selected ${sides}`}
          >
            <Icon name="add" />
            <Txt variant="label" tone="muted">
              Extra reading
            </Txt>
          </Tappable>
        </View>
      )}
    </CardFrame>
  );
}
