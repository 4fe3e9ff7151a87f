import type { Reading } from '@storelog/domain/entries/story';
import { KIND_NAMES, valueText } from '@storelog/domain/entries/wording';
import type { Cell } from '@storelog/domain/grid';
import { NOT_ARRIVED } from '@storelog/domain/records';
import { storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import { celsiusText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useIsUnsent } from '../../hooks/useIsUnsent';
import { COLOURS, tint, type Colour } from '../../theme/colours';
import { Icon, type Glyph } from '../primitives/Icon';
import { Tappable } from '../primitives/Tappable';
import { Txt } from '../primitives/Txt';
import { excursionText, valueTone } from './readingLook';
import { StruckValue } from './StruckValue';

interface Look {
  tone: Colour;
  icon?: Glyph;
  word?: string;
}

const KIND_WORDS = { recheck: 'Recheck', extra: KIND_NAMES.extra, setAside: 'Set aside' };

const STATUS_LOOKS: Record<Cell['status'], Look> = {
  later: { tone: 'hint', word: 'Later' },
  due: { tone: 'due', icon: 'schedule', word: 'Due now' },
  missed: { tone: 'fault', icon: 'close', word: 'Missed' },
  done: { tone: 'ink' },
};

const GROUNDS: Partial<Record<Colour, ViewStyle>> = {
  hint: { borderColor: COLOURS.divider },
  due: { borderColor: 'transparent', backgroundColor: tint('due') },
  fault: { borderColor: 'transparent', backgroundColor: tint('fault') },
  range: { borderColor: COLOURS.range, backgroundColor: tint('range') },
};
const PLAIN_GROUND: ViewStyle = { borderColor: 'transparent', backgroundColor: COLOURS.card };

interface GridCellProps {
  cell: Cell;
  store: StoreTimeline;
  /** There is no heading over it, so it gives its own check time. */
  standsAlone?: boolean;
  onOpen: (reading: Reading) => void;
}

function lookOf({ status, reading, unit }: Cell): Look {
  if (!reading) return STATUS_LOOKS[status];
  const word = excursionText(reading.valueC, unit);
  return word ? { tone: 'range', icon: 'warning', word } : { tone: valueTone(reading) };
}

function spoken({ kind, unit, round, reading }: Cell, look: Look, store: StoreTimeline, unsent: boolean): string {
  return [
    unit?.unitName ?? 'Unknown unit',
    kind === 'check' ? `${round} check` : KIND_WORDS[kind].toLowerCase(),
    reading && valueText(reading),
    look.word,
    reading && `by ${reading.entry.staffName} at ${storeTimeAt(store, reading.entry.at)}`,
    reading?.corrections.length && `corrected from ${celsiusText(reading.corrections[0].fromC)}`,
    reading?.correctiveAction && `action: ${reading.correctiveAction}`,
    unsent && 'not sent yet',
  ]
    .filter(Boolean)
    .join(', ');
}

export function GridCell({ cell, store, standsAlone, onOpen }: GridCellProps): ReactElement {
  const { kind, reading } = cell;
  const unsent = useIsUnsent(cell.isQueued ? NOT_ARRIVED : undefined);
  const look = lookOf(cell);
  const caption = kind === 'check' ? standsAlone && cell.round : KIND_WORDS[kind];
  const box = {
    'aria-label': spoken(cell, look, store, unsent),
    className: `min-h-14 rounded-field border px-2 py-1 ${standsAlone ? 'grow' : 'justify-center'}`,
    style: GROUNDS[look.tone] ?? PLAIN_GROUND,
  };
  const head = (
    <>
      {caption ? (
        <Txt variant="small" tone="muted">
          {caption}
        </Txt>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-x-1">
        {look.icon && <Icon name={look.icon} size={18} tone={look.tone} />}
        <Txt variant={reading && !reading.noReading ? 'row' : 'label'} tone={look.tone} className="shrink">
          {reading ? valueText(reading) : look.word}
        </Txt>
        {reading?.correctiveAction ? <Icon name="sticky-note-2" size={18} /> : null}
        {reading && reading.valueC !== reading.entry.valueC && (
          <StruckValue valueC={reading.entry.valueC!} variant="body" />
        )}
        {unsent && <Icon name="cloud-upload" size={18} tone="waiting" />}
      </View>
    </>
  );

  if (!reading) {
    return (
      <View accessible role="group" {...box}>
        {head}
      </View>
    );
  }
  return (
    <Tappable onPress={() => onOpen(reading)} {...box} className={`${box.className} active:opacity-70`}>
      {head}
      {/* A long name gives way, and the time stays. */}
      <View className="flex-row">
        <Txt variant="small" tone="muted" numberOfLines={1} className="shrink">
          {reading.entry.staffName}
        </Txt>
        <Txt variant="small" tone="muted" className="shrink-0">{` at ${storeTimeAt(store, reading.entry.at)}`}</Txt>
      </View>
    </Tappable>
  );
}
