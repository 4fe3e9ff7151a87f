import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { useAppSelector } from '../../hooks/useApp';
import type { AdminRoutes } from '../../navigation/adminRoutes';
import { officeApi, OfficeContext } from '../../state/office/officeApi';
import { createOfficeStore } from '../../state/office/officeStore';
import { selectOfficeOpen } from '../../state/session/session';
import type { AppStore } from '../../state/store';
import { useKeepFresh } from './useKeepFresh';

interface OfficeProviderProps {
  /** The route of the screen in front. */
  front: { name: keyof AdminRoutes; params?: AdminRoutes[keyof AdminRoutes] };
  children: ReactNode;
}

/** Holds what head office's screens have read: fresh while someone can see it, and forgotten at the lock. */
export function OfficeProvider({ front, children }: OfficeProviderProps): ReactElement {
  const app = useStore() as AppStore;
  const [office] = useState(() => createOfficeStore(app));
  const open = useAppSelector(selectOfficeOpen);

  // After a reset each screen asks again: in vain behind the lock, and for real once it opens.
  useLayoutEffect(() => () => void office.dispatch(officeApi.util.resetApiState()), [office, open]);
  const { name, params } = front;
  useKeepFresh(office, params && 'storeId' in params ? params.storeId : undefined, name === 'Attention');

  return (
    <Provider store={office} context={OfficeContext}>
      {children}
    </Provider>
  );
}
