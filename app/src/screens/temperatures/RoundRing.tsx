import type { Progress } from '@storelog/domain/statuses';
import type { ReactElement } from 'react';
import { Ring } from '../../components/primitives/Ring';
import { Txt } from '../../components/primitives/Txt';

export function RoundRing({ done, total }: Progress): ReactElement {
  return (
    <Ring done={done} total={total} label={`${done} of ${total} done`}>
      <Txt variant="title" maxFontSizeMultiplier={1.2}>
        {done}
      </Txt>
      <Txt variant="small" tone="muted" maxFontSizeMultiplier={1.2}>{`of ${total}`}</Txt>
    </Ring>
  );
}
