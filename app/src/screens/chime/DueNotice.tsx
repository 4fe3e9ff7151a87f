import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Txt } from '../../components/primitives/Txt';
import { useUnlogged } from '../../hooks/useUnlogged';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { HomeRoutes } from '../../navigation/routes';
import { COLOURS, tint } from '../../theme/colours';
import { dueWords } from './dueWords';

const LOOKS = {
  none: { ground: COLOURS.card, tone: 'muted', icon: 'thermostat' },
  due: { ground: tint('due'), tone: 'due', icon: 'thermostat' },
  pressing: { ground: COLOURS.due, tone: 'onaction', icon: 'alarm' },
} as const;

/** Says what the chime says, and leads to the checks. It keeps its size when nothing is due, so no row ever moves for it. */
export function DueNotice(): ReactElement | null {
  const unlogged = useUnlogged();
  const navigation = useNavigation<NavigationProp<HomeRoutes>>();
  const { isShort } = useWindowSize();
  if (!unlogged) return null;
  const { level, title, detail } = dueWords(unlogged);
  const { ground, tone, icon } = LOOKS[level];
  return (
    <Tappable
      aria-label={`${title}. ${detail}`}
      onPress={() => navigation.navigate('Temperatures')}
      className="min-h-14 flex-row items-center gap-2 rounded-row px-3 active:opacity-70"
      style={{ backgroundColor: ground }}
    >
      {!isShort && <Icon name={icon} tone={tone} />}
      <View className="min-w-0 flex-1">
        <Txt variant="label" tone={tone} numberOfLines={1}>
          {title}
        </Txt>
        <Txt variant="small" tone={tone} numberOfLines={1}>
          {detail}
        </Txt>
      </View>
      {!isShort && <Icon name="chevron-right" tone={tone} />}
    </Tappable>
  );
}
