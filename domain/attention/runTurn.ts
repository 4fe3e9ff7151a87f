/** An unsafe run has started, or has turned urgent. Each is said again whenever the run gains an unsafe reading. */
export interface RunTurn {
  turn: 'started' | 'urgent';
  /** The run's for good, however late readings and corrections change it. It is the `submissionId` of a reading. */
  runKey: string;
  storeId: string;
  unitId: string;
  /** The item that has the run's latest unsafe reading. */
  itemId: string;
  /** When the run's latest reading was taken. */
  at: number;
}
