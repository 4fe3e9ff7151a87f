import type { Dates } from '../facts';
import type { VIEWS } from '../steps';
import type { World } from '../world';
import { checkExports } from './exports';
import { checkList } from './list';
import { checkReadings } from './readings';
import { checkReport } from './report';
import { checkSummary } from './summary';

/** Each holds one view of these dates to the oracle. Views that all agree with it agree with one another. */
export const VIEW_CHECKS: Record<(typeof VIEWS)[number], (world: World, dates: Dates) => Promise<void>> = {
  list: checkList,
  summary: checkSummary,
  readings: checkReadings,
  report: checkReport,
  exports: checkExports,
};
