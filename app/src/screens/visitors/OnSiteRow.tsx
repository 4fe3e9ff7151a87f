import type { Store } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import { visitorName } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { VisitRow } from '../../components/records/VisitRow';
import { CheckedOutRow } from './CheckedOutRow';
import type { OnSiteLine } from './useOnSite';

interface OnSiteRowProps {
  line: OnSiteLine;
  store: Store;
  onCheckOut: (visit: VisitPublic) => void;
  onUndo: (visit: VisitPublic) => void;
}

/** Keeps its height through a check-out, so that the rows below stay where they are. */
export function OnSiteRow({ line, store, onCheckOut, onUndo }: OnSiteRowProps): ReactElement {
  const { visit, canUndo, justMoved } = line;
  const [height, setHeight] = useState<number>();
  const name = visitorName(visit);
  const hasLeft = visit.outAt !== null;

  const checkOut = (
    <Button
      kind="plain"
      label="Check out"
      accessibilityLabel={`Check out ${name}`}
      disabled={justMoved}
      onPress={() => onCheckOut(visit)}
    />
  );
  return (
    <View
      className="pb-2"
      style={hasLeft ? { height } : undefined}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || undefined)}
    >
      {hasLeft ? (
        <CheckedOutRow name={name} onUndo={canUndo ? () => onUndo(visit) : undefined} />
      ) : (
        <VisitRow visit={visit} store={store} arrivalOnly trailing={checkOut} />
      )}
    </View>
  );
}
