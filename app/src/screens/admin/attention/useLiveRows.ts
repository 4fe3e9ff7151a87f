import { useState } from 'react';
import { useAttentionQuery, type AttentionFilter } from '../../../state/office/attentionApi';
import { useSteadyRows, type SteadyRows } from './useSteadyRows';

const FIRST_DEPTH = 50;

export interface LiveRows extends SteadyRows {
  problem?: string;
  readMore(): void;
}

/** The rows of one filter. Each read starts from the top, so that none is older than another, and each goes twice as deep. */
export function useLiveRows(filter: AttentionFilter, inUse: boolean): LiveRows {
  const [depth, setDepth] = useState(FIRST_DEPTH);
  const { data, currentData, error } = useAttentionQuery({ filter, depth });
  const steady = useSteadyRows(data, inUse);

  function readMore(): void {
    if (currentData?.next) setDepth(2 * depth);
  }
  if (steady.needsMore && steady.read === currentData) readMore();

  return { ...steady, problem: error?.message, readMore };
}
