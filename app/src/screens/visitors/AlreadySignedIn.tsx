import { whenText } from '@storelog/domain/dateWording';
import { storeDateAt } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import type { ReactElement } from 'react';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { Txt } from '../../components/primitives/Txt';
import { useAppSelector } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { selectSetup } from '../../state/selectors';

interface AlreadySignedInProps {
  visit: VisitPublic;
  onGoOn: () => void;
  onClose: () => void;
  onLeave: () => void;
}

/** A visit left open on an earlier day does not stand for today's, so then the main action is to go on. */
export function AlreadySignedIn({ visit, onGoOn, onClose, onLeave }: AlreadySignedInProps): ReactElement | null {
  const store = useAppSelector(selectSetup)?.store;
  const now = useNow(MINUTE);
  if (!store) return null;

  const today = storeDateAt(store, now);
  const isToday = visit.localDate === today;
  return (
    <Dialog visible title={`Already signed in ${whenText(store, visit.inAt, today)}`} onClose={onClose}>
      <Txt tone="muted">
        {visit.name} from {visit.company} has not checked out.
      </Txt>
      {isToday ? (
        <>
          <Button label="That is me" onPress={onLeave} />
          <Button kind="plain" label="Not me, sign in anyway" onPress={onGoOn} />
        </>
      ) : (
        <>
          <Button label="Sign in for today" onPress={onGoOn} />
          <Button kind="plain" label="Back to the list" onPress={onLeave} />
        </>
      )}
    </Dialog>
  );
}
