import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@storelog/domain/time';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { apiUrl } from '../services/apiUrl';
import { copies } from '../services/copies';
import { readDeviceId } from '../services/deviceId';
import { newId } from '../services/ids';
import { onNetworkChange } from '../services/network';
import { secureStore } from '../services/secureStore';
import { createTablet, type Tablet } from '../state/tablet';

interface TabletProviderProps {
  children: ReactNode;
}

async function openTablet(): Promise<Tablet> {
  const deviceId = await readDeviceId();
  const tablet = createTablet({
    disk: AsyncStorage,
    copies,
    secureStore,
    baseUrl: apiUrl(),
    deviceId,
    newId,
    now: () => Date.now(),
    uptime: () => performance.now(),
  });
  await tablet.ready;
  return tablet;
}

/** Shows its children once stored state is back, and keeps the tablet ticking. A failure to start is thrown. */
export function TabletProvider({ children }: TabletProviderProps): ReactElement | null {
  const [tablet, setTablet] = useState<Tablet | Error>();

  useEffect(() => {
    const opening = openTablet();
    opening.then(setTablet, setTablet);
    return () => void opening.then((opened) => opened.stop(), setTablet);
  }, []);

  useEffect(() => {
    if (!tablet || tablet instanceof Error) return;
    const timer = setInterval(tablet.tick, SECOND);
    // The network flag can be wrong either way, so any change only prompts a call to the API.
    const network = onNetworkChange(tablet.wake);
    const foreground = AppState.addEventListener('change', (status) => status === 'active' && tablet.wake());
    tablet.tick();
    return () => {
      clearInterval(timer);
      network.remove();
      foreground.remove();
    };
  }, [tablet]);

  if (tablet instanceof Error) throw tablet;
  return tablet ? <Provider store={tablet.store}>{children}</Provider> : null;
}
