import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../components/primitives/Icon';
import { Tappable } from '../components/primitives/Tappable';
import { Txt } from '../components/primitives/Txt';
import { useDueCount } from '../hooks/useTodaysChecks';
import { useWindowSize } from '../hooks/useWindowSize';
import { RAIL_WIDTH } from '../theme/sizes';

const GLYPHS: Record<string, Glyph> = { Temperatures: 'thermostat', Cleaning: 'cleaning-services', Visitors: 'badge' };

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isTablet, fontScale } = useWindowSize();
  const dueCount = useDueCount();
  return (
    <View
      role="tablist"
      className={`border-divider bg-card ${isTablet ? 'justify-center gap-4 border-r' : 'flex-row border-t'}`}
      style={
        isTablet
          ? { width: RAIL_WIDTH * Math.max(1, fontScale) + insets.left, paddingLeft: insets.left }
          : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }
      }
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'action' : 'muted';
        const badge = name === 'Temperatures' && dueCount > 0;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={selected}
            aria-label={badge ? `${name}, ${dueCount} due` : name}
            onPress={() => navigation.navigate(name)}
            className={`min-h-20 items-center justify-center gap-1 active:opacity-70 ${isTablet ? '' : 'flex-1'}`}
          >
            <View className={`h-10 w-16 items-center justify-center rounded-full ${selected ? 'bg-selected' : ''}`}>
              <Icon name={GLYPHS[name]} size={28} tone={tone} />
              {badge && (
                <View className="absolute -right-1 -top-1 min-w-6 items-center rounded-full bg-due px-1 py-0.5">
                  <Txt variant="small" tone="onaction">
                    {dueCount}
                  </Txt>
                </View>
              )}
            </View>
            <Txt variant="small" tone={tone} numberOfLines={1} adjustsFontSizeToFit style={{ fontSize: 13 }}>
              {name}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}
