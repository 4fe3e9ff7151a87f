import { dayText, momentText, whenText } from '@storelog/domain/dateWording';
import type { Step } from '@storelog/domain/entries/readingAccount';
import { checkTimeOf, REFUSALS, valueText } from '@storelog/domain/entries/wording';
import { storeDateAt, storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import { celsiusText } from '@storelog/domain/wording';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsUnsent } from '../../hooks/useIsUnsent';
import { Icon } from '../primitives/Icon';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';
import { excursionText, valueTone } from './readingLook';
import { StruckValue } from './StruckValue';

function whoText({ entry, follows }: Step): string {
  if (entry.kind === 'correction') return `${entry.setAside ? 'Correction' : 'Corrected'} by ${entry.staffName}`;
  return `${follows ? 'Rechecked' : 'Logged'} by ${entry.staffName}`;
}

interface ReadingStepProps {
  step: Step;
  store: StoreTimeline;
  /** The sheet's date, which goes without saying. */
  date: string;
  showValue: boolean;
  showArrival?: boolean;
  isLast: boolean;
  children?: ReactNode;
}

export function ReadingStep(props: ReadingStepProps): ReactElement {
  const { step, store, date, showValue, showArrival, isLast, children } = props;
  const { entry, follows, fromC, isReplaced } = step;
  const unsent = useIsUnsent(entry);
  const enteredOn = storeDateAt(store, entry.at);
  const excursion = showValue && !isReplaced && excursionText(entry.valueC, entry.unit);
  const details = [
    enteredOn !== date && dayText(enteredOn),
    follows && entry.kind === 'reading' && `${checkTimeOf(entry)} check`,
    fromC !== null && `Was ${celsiusText(fromC)}`,
    entry.kind === 'correction' && entry.reason,
  ].filter(Boolean);
  return (
    <View className="flex-row gap-4">
      <View className="items-center gap-1 py-0.5">
        <Txt variant="label" tone="muted">
          {storeTimeAt(store, entry.at)}
        </Txt>
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-selected" />}
      </View>
      <View className={`min-w-0 flex-1 gap-1 ${isLast ? '' : 'pb-6'}`}>
        <View className="flex-row items-start gap-2">
          <Txt variant="label" className="flex-1 py-0.5">
            {whoText(step)}
          </Txt>
          {excursion ? (
            <View accessible role="img" aria-label={excursion} className="py-1">
              <Icon name="warning" size={18} tone="range" />
            </View>
          ) : null}
          {isReplaced && <StruckValue valueC={entry.valueC!} variant="row" />}
          {showValue && !isReplaced && (
            <Txt variant="row" tone={valueTone(entry)}>
              {valueText(entry)}
            </Txt>
          )}
        </View>
        {details.length > 0 && <Txt tone="muted">{details.join(' · ')}</Txt>}
        {entry.correctiveAction ? <Txt>{`Action: ${entry.correctiveAction}`}</Txt> : null}
        {entry.setAside && <Txt tone="fault">{`Set aside. ${REFUSALS[entry.setAside]}`}</Txt>}
        {showArrival && entry.receivedAt !== null && (
          <Txt variant="small" tone="hint">{`Arrived ${whenText(store, entry.receivedAt, date)}`}</Txt>
        )}
        {showArrival && entry.clockCorrectionMs !== 0 && (
          <Txt variant="small" tone="hint">
            {`Tablet clock corrected: it said ${momentText(store, entry.at - entry.clockCorrectionMs, date)}`}
          </Txt>
        )}
        {unsent && <Pill tone="waiting" icon="cloud-upload" label="Not sent yet" />}
        {children}
      </View>
    </View>
  );
}
