import type { ReactElement } from 'react';
import { CardFrame } from '../../../components/primitives/CardFrame';
import { ChainTrouble } from './ChainTrouble';
import { ChainWeek } from './ChainWeek';

/** How the chain is doing, and what is urgent. Each part opens its own screen. */
export function ChainCard(): ReactElement {
  return (
    <CardFrame className="overflow-hidden">
      <ChainWeek />
      <ChainTrouble />
    </CardFrame>
  );
}
