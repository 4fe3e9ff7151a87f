import { padKeyFor, type PadKey } from '@storelog/domain/keypad';
import { excursionOf } from '@storelog/domain/readings';
import type { SafeRange } from '@storelog/domain/setup';
import { readNumber } from '@storelog/domain/typed';
import { withMinusSign } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { EXCURSION_WORDS } from '../../components/records/readingLook';
import { CardFrame } from '../../components/primitives/CardFrame';
import { Pill } from '../../components/primitives/Pill';
import { Problem } from '../../components/primitives/Problem';
import { Txt } from '../../components/primitives/Txt';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import type { PadLayout } from './usePadLayout';

interface ReadingFigureProps {
  text: string;
  range: SafeRange;
  /** Stands above the figure. */
  caption: string | undefined;
  layout: PadLayout;
  problem: string | undefined;
  onKey: (key: PadKey) => void;
  onEnter: () => void;
}

export function ReadingFigure(props: ReadingFigureProps): ReactElement {
  const { text, range, caption, layout, problem, onKey, onEnter } = props;
  const oneLine = layout.fit === 'tight' && !layout.sideBySide;
  const fontSize = oneLine ? 44 : layout.large ? 96 : 56;
  const valueC = readNumber(text);
  const excursion = valueC === null ? null : excursionOf(valueC, range);
  const keyCatcher = useHardwareKeys((name) => {
    const key = padKeyFor(name);
    if (key) onKey(key);
    else if (name === 'Enter') onEnter();
  });
  return (
    <CardFrame
      edge={excursion ? 'range' : 'divider'}
      className={`grow items-center px-4 py-1 ${oneLine ? 'flex-row justify-between gap-2' : 'justify-center'}`}
    >
      {keyCatcher && <TextInput {...keyCatcher} aria-hidden className="absolute h-px w-px opacity-0" />}
      {caption ? (
        <Txt variant="heading" tone="muted" className="text-center">
          {caption}
        </Txt>
      ) : null}
      <View className="flex-row items-baseline gap-2">
        <Txt
          role="status"
          aria-label="Reading"
          accessibilityValue={{ text }}
          aria-live="polite"
          variant="title"
          allowFontScaling={false}
          tone={excursion ? 'range' : 'ink'}
          style={{ fontSize, lineHeight: fontSize * 1.15 }}
        >
          {withMinusSign(text) || ' '}
        </Txt>
        <Txt variant={oneLine ? 'heading' : 'title'} tone={excursion ? 'range' : 'muted'} allowFontScaling={false}>
          °C
        </Txt>
      </View>
      <View className="min-h-8 shrink justify-center">
        <Problem message={problem} />
        {!problem && excursion && <Pill tone="range" icon="warning" label={EXCURSION_WORDS[excursion]} />}
        {!problem && text === '' && <Txt tone="hint">Type the temperature</Txt>}
      </View>
    </CardFrame>
  );
}
