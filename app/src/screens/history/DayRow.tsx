import type { Store } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { DutyRow } from '../../components/DutyRow';
import { GroupTitle } from '../../components/GroupTitle';
import { VisitRow } from '../../components/VisitRow';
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
    case 'duty':
      return <DutyRow line={item.line} store={store} showArrival={showArrival} />;
    case 'visit':
      return <VisitRow visit={item.visit} store={store} />;
  }
}
