import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { TabButton } from './TabButton';
import { TabHighlight } from './TabHighlight';
import { getTabBarOffset, TAB_BAR_HEIGHT } from './tabBarLayout';
import { TABS } from './tabs';

const MAX_BAR_WIDTH = 520;
/** The bar width that the longest language's labels need at a text scale of 1. */
const UNSCALED_LABELS_WIDTH = 330;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const [layoutByIndex, setLayoutByIndex] = useState<Record<number, LayoutRectangle>>({});

  const barWidth = Math.min(windowWidth - 2 * SPACING.sm, MAX_BAR_WIDTH);
  const maxLabelScale = Math.max(barWidth / UNSCALED_LABELS_WIDTH, 1);
  const selectedLayout = layoutByIndex[state.index];

  return (
    <View style={[styles.bar, { width: barWidth, bottom: getTabBarOffset(insets.bottom) }]}>
      <View role="tablist" style={styles.tabList}>
        {selectedLayout && <TabHighlight x={selectedLayout.x} width={selectedLayout.width} />}
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={index === state.index}
            maxLabelScale={maxLabelScale}
            onPress={() => navigation.navigate(tab.routeName)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayoutByIndex((layouts) => ({ ...layouts, [index]: layout }))
            }
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: TAB_BAR_HEIGHT,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.floatingHighlight,
    backgroundColor: colors.floating,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  tabList: { flex: 1, flexDirection: 'row' },
}));
