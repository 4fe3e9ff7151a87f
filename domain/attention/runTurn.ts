/** An unsafe run that has just started, or has just turned urgent. */
export interface RunTurn {
  turn: 'started' | 'urgent';
  /** The run's for good, however late readings and corrections change it. */
  runKey: string;
  storeId: string;
  unitId: string;
  /** The item that has the run's latest unsafe reading. */
  itemId: string;
  /** When the run's latest reading was taken. */
  at: number;
}
