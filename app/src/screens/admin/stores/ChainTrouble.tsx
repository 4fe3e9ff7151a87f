import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { itemLine } from '@storelog/domain/attention/wording';
import { countText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { Pill } from '../../../components/primitives/Pill';
import { Tappable } from '../../../components/primitives/Tappable';
import { Txt } from '../../../components/primitives/Txt';
import { useWindowSize } from '../../../hooks/useWindowSize';
import type { AdminRoutes } from '../../../navigation/adminRoutes';
import { useUrgentQuery, type ChainTroubles } from '../../../state/office/attentionApi';
import type { Colour } from '../../../theme/colours';
import { statusOf } from '../attention/itemWords';
import { useOpenItem } from '../attention/useOpenItem';

const PART = 'border-t border-divider px-5 py-4 active:bg-selected';

/** A count that could not be read again is not passed off as the present one. */
function summaryOf(open: ChainTroubles | undefined, failed: boolean): { tone: Colour; text: string } {
  if (failed) return { tone: 'fault', text: 'The list could not be read' };
  if (!open) return { tone: 'muted', text: ' ' };
  if (open.urgent + open.total === 0) return { tone: 'done', text: 'Nothing to review' };
  if (open.urgent === 0) return { tone: 'muted', text: 'None urgent' };
  const share = open.reviewed < open.urgent ? `${countText(open.reviewed)} ` : '';
  const reviewed = open.reviewed > 0 ? `, ${share}reviewed` : '';
  const stores = [...new Set(open.items.map(({ storeName }) => storeName))].join(', ');
  const more = open.urgent > open.items.length ? '…' : '';
  return { tone: 'fault', text: `${countText(open.urgent)} urgent${reviewed}: ${stores}${more}` };
}

/** Above the stores it keeps one height, so that none moves under a finger. Beside them it lists what is urgent. */
export function ChainTrouble(): ReactElement {
  const navigation = useNavigation<NavigationProp<AdminRoutes>>();
  const { hasTwoPanes } = useWindowSize();
  const { data: open, isError } = useUrgentQuery();
  const openItem = useOpenItem();
  const { tone, text } = summaryOf(open, isError);
  const total = open?.total ? `${countText(open.total)} open` : '';

  return (
    <>
      <Tappable
        aria-label={['Needs attention', total, text.trim()].filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('Attention')}
        className={`flex-row items-center gap-2 bg-field ${PART}`}
      >
        <View className="flex-1 gap-1">
          <View className="min-h-7 flex-row items-center gap-2">
            <Txt variant="row" className="shrink">
              Needs attention
            </Txt>
            {total !== '' && <Pill solid tone="action" label={total} />}
          </View>
          <Txt variant="label" tone={tone} numberOfLines={1}>
            {text}
          </Txt>
        </View>
        <Icon name="chevron-right" size={28} />
      </Tappable>
      {hasTwoPanes &&
        open?.items.map((item) => (
          <Tappable
            key={item.id}
            aria-label={`${statusOf(item).label}. ${item.storeName}: ${itemLine(item)}`}
            onPress={() => openItem(item)}
            className={`gap-1 ${PART}`}
          >
            <View className="flex-row items-center gap-2">
              <Txt variant="label" numberOfLines={1} className="flex-1">
                {item.storeName}
              </Txt>
              <Pill {...statusOf(item)} />
            </View>
            <Txt tone="muted" numberOfLines={2}>
              {itemLine(item)}
            </Txt>
          </Tappable>
        ))}
    </>
  );
}
