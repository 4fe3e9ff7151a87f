import { useEffect, useLayoutEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider, useStore } from 'react-redux';
import { useAppSelector } from '../../hooks/useApp';
import { keepFresh } from '../../state/office/keepFresh';
import { officeApi, OfficeContext } from '../../state/office/officeApi';
import { createOfficeStore } from '../../state/office/officeStore';
import { selectOfficeOpen } from '../../state/session/session';
import type { AppStore } from '../../state/store';

function watchAppState(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

interface OfficeProviderProps {
  children: ReactNode;
}

/** Holds what head office's screens have read: fresh while someone can see it, and forgotten at the lock. */
export function OfficeProvider({ children }: OfficeProviderProps): ReactElement {
  const app = useStore() as AppStore;
  const [office] = useState(() => createOfficeStore(app));
  const open = useAppSelector(selectOfficeOpen);
  const inForeground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

  // After a reset each screen asks again: in vain behind the lock, and for real once it opens.
  useLayoutEffect(() => () => void office.dispatch(officeApi.util.resetApiState()), [office, open]);
  useEffect(() => (open && inForeground ? keepFresh(office) : undefined), [office, open, inForeground]);

  return (
    <Provider store={office} context={OfficeContext}>
      {children}
    </Provider>
  );
}
