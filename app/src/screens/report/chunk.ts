// The web build puts whatever two lazy chunks share into the first JavaScript, so both stacks load this one.
export { ReportPage } from './ReportPage';
export { TabletReportScreen } from './TabletReportScreen';
