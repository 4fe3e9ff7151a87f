import { momentText } from '@storelog/domain/dateWording';
import { storeDateAt, type StoreTimeline } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import { visitorName } from '@storelog/domain/wording';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWindowSize } from '../../hooks/useWindowSize';
import { ListRow } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';

interface VisitRowProps {
  visit: VisitPublic;
  store: StoreTimeline;
  /** The day that the list is about. A time on any other day is given with its date. */
  date?: string;
  /** For a list of people who are all on site, perhaps since an earlier day. */
  arrivalOnly?: boolean;
  onPress?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
}

function stayText({ inAt, outAt, localDate }: VisitPublic, store: StoreTimeline, date = localDate): string {
  const end = outAt === null ? 'Still on site' : `Out ${momentText(store, outAt, date)}`;
  return `In ${momentText(store, inAt, date)} · ${end}`;
}

export function VisitRow({
  visit,
  store,
  date,
  arrivalOnly,
  onPress,
  trailing,
  children,
}: VisitRowProps): ReactElement {
  const { isTablet } = useWindowSize();
  const now = useNow(MINUTE);
  return (
    <ListRow
      icon={isTablet ? 'person' : undefined}
      title={visitorName(visit)}
      detail={visit.company}
      onPress={onPress}
      trailing={trailing}
    >
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <Txt variant="small" tone="muted" className="shrink">
          {arrivalOnly ? `In ${momentText(store, visit.inAt, storeDateAt(store, now))}` : stayText(visit, store, date)}
        </Txt>
        {visit.cardExpired && <Pill tone="fault" icon="warning" label="Card expired" />}
      </View>
      {children}
    </ListRow>
  );
}
