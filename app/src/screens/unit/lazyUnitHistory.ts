import { lazyScreen } from '../../components/primitives/lazyScreen';

export const TabletUnitHistoryScreen = lazyScreen(
  'Unit history',
  async () => (await import('./chunk')).TabletUnitHistoryScreen,
);

export const UnitHistory = lazyScreen('Unit history', async () => (await import('./chunk')).UnitHistory);
