import { ATTENTION_KIND_NAMES } from '@storelog/domain/attention/wording';
import { ATTENTION_KINDS } from '@storelog/domain/wire/attention';
import { countText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/primitives/Pill';
import type { Choice } from '../../../state/office/attentionApi';
import { KIND_TONES, URGENT } from './itemWords';

interface KindCountsProps {
  choices: Choice[];
}

/** What a review of many covers, so that nothing unsafe passes among the misses unnoticed. */
export function KindCounts({ choices }: KindCountsProps): ReactElement {
  const urgent = choices.filter((choice) => choice.urgent).length;
  return (
    <View className="flex-row flex-wrap gap-2">
      {urgent > 0 && <Pill {...URGENT} label={`Urgent: ${countText(urgent)}`} />}
      {ATTENTION_KINDS.map((kind) => {
        const count = choices.filter((choice) => choice.kind === kind).length;
        const label = `${ATTENTION_KIND_NAMES[kind]}: ${countText(count)}`;
        return count > 0 && <Pill key={kind} tone={KIND_TONES[kind]} label={label} />;
      })}
    </View>
  );
}
