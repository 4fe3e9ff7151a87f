import type { Store } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { CheckRow } from '../../components/records/CheckRow';
import { CleaningRow } from '../../components/records/CleaningRow';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { SetAsideRow } from '../../components/records/SetAsideRow';
import { VisitRow } from '../../components/records/VisitRow';
import type { DayItem } from './dayItems';

interface DayRowProps {
  item: DayItem;
  store: Store;
  /** For head office: when and how each record arrived. */
  showArrival?: boolean;
}

export function DayRow({ item, store, showArrival }: DayRowProps): ReactElement {
  switch (item.kind) {
    case 'title':
      return <GroupTitle title={item.title} aside={item.aside} />;
    case 'check':
      return <CheckRow line={item.line} store={store} showArrival={showArrival} />;
    case 'cleaning':
      return <CleaningRow line={item.line} store={store} showArrival={showArrival} />;
    case 'setAside':
      return <SetAsideRow entry={item.entry} store={store} showArrival={showArrival} />;
    case 'visit':
      return <VisitRow visit={item.visit} store={store} date={item.date} />;
  }
}
