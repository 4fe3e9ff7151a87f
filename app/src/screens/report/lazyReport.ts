import { lazyScreen } from '../../components/primitives/lazyScreen';

export const TabletReportScreen = lazyScreen(
  'Inspection report',
  async () => (await import('./chunk')).TabletReportScreen,
);

export const ReportPage = lazyScreen('Inspection report', async () => (await import('./chunk')).ReportPage);
