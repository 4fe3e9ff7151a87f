import type { Reading } from '@storelog/domain/entries/story';
import type { Store } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { CleaningRow } from '../../components/records/CleaningRow';
import { EntryRow } from '../../components/records/EntryRow';
import { GridRounds } from '../../components/records/GridRounds';
import { GridUnit } from '../../components/records/GridUnit';
import { MissedRow } from '../../components/records/MissedRow';
import { VisitRow } from '../../components/records/VisitRow';
import type { DayItem } from './dayItems';

interface DayRowProps {
  item: DayItem;
  store: Store;
  /** For head office: when and how each record arrived. */
  showArrival?: boolean;
  onOpen: (reading: Reading) => void;
}

export function DayRow({ item, store, showArrival, onOpen }: DayRowProps): ReactElement {
  switch (item.kind) {
    case 'title':
      return <GroupTitle title={item.title} aside={item.aside} />;
    case 'rounds':
      return <GridRounds rounds={item.rounds} />;
    case 'unit':
      return <GridUnit unit={item.unit} columns={item.columns} store={store} onOpen={onOpen} />;
    case 'gridEnd':
      return <View className="h-px" />;
    case 'entry':
      return (
        <EntryRow
          entry={item.entry}
          cell={item.cell}
          asEntered={item.asEntered}
          store={store}
          showArrival={showArrival}
        />
      );
    case 'missed':
      return <MissedRow slots={item.slots} store={store} />;
    case 'cleaning':
      return <CleaningRow line={item.line} store={store} showArrival={showArrival} />;
    case 'visit':
      return <VisitRow visit={item.visit} store={store} date={item.date} />;
  }
}
