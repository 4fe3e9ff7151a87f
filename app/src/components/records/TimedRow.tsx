import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Txt } from '../primitives/Txt';

interface TimedRowProps {
  time: string;
  title: string;
  /** What came of it: a value, or a word. */
  outcome?: ReactNode;
  children: ReactNode;
}

/** A row of a list that is read in order of time. */
export function TimedRow({ time, title, outcome, children }: TimedRowProps): ReactElement {
  const { isTablet } = useWindowSize();
  return (
    <View
      className={`flex-row rounded-row border border-divider bg-card py-3 ${isTablet ? 'gap-6 px-4' : 'gap-3 px-3'}`}
    >
      <Txt variant="label" tone="muted" className="pt-0.5">
        {time}
      </Txt>
      <View className="min-w-0 flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Txt variant="row" className="shrink">
            {title}
          </Txt>
          {outcome}
        </View>
        {children}
      </View>
    </View>
  );
}
