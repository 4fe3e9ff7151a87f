import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '../../hooks/useApp';
import { onNetworkChange } from '../../services/network';
import { keepFresh } from '../../state/office/keepFresh';
import type { OfficeStore } from '../../state/office/officeStore';
import { attentionSubject, chainSubject, storeSubject } from '../../state/office/subjects';
import { selectOfficeOpen } from '../../state/session/session';

function watchAppState(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** Follows Needs attention, this store or else the chain, while someone can see the screen. */
export function useKeepFresh(office: OfficeStore, storeId: string | undefined, onAttention: boolean): void {
  const open = useAppSelector(selectOfficeOpen);
  const inForeground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  // The list stays open behind a store's screens, so what it has seen is kept for its return.
  const chain = useMemo(() => chainSubject(office), [office]);
  const subject = useMemo(() => {
    if (onAttention) return attentionSubject(office);
    return storeId ? storeSubject(office, storeId) : chain;
  }, [office, storeId, onAttention, chain]);

  useEffect(() => {
    if (!open || !inForeground) return;
    let stop = keepFresh(office, subject);
    // The held request may be hanging on a connection that has gone.
    const listener = onNetworkChange(() => {
      stop();
      stop = keepFresh(office, subject);
    });
    return () => {
      listener.remove();
      stop();
    };
  }, [office, subject, open, inForeground]);
}
