import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactElement, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';

import { BlurredSurface } from './blurred-surface';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const EQUAL_TABS_MIN_WINDOW_WIDTH = 375;

/** True for screens that lie under the floating tab bar. */
export const TabBarPresenceContext = createContext(false);

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** Returns the height that the tab bar, or else the system bar, covers at the bottom. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return useContext(TabBarPresenceContext)
    ? tabBarOffset + sizes.tabBar
    : bottom;
}

export interface TabBarItem {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly selected: boolean;
  readonly onPress: () => void;
}

export function TabBar({
  items,
}: {
  readonly items: readonly TabBarItem[];
}): ReactElement {
  const styles = useStyles();
  const hasRoomForEqualTabs =
    useWindowDimensions().width >= EQUAL_TABS_MIN_WINDOW_WIDTH;
  return (
    <View style={[styles.container, { bottom: useTabBarOffset() }]}>
      <BlurredSurface
        role="tablist"
        radius={sizes.tabBar / 2}
        style={styles.bar}
      >
        {items.map(({ label, icon, selected, onPress }) => {
          const color = selected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={selected}
              onPress={onPress}
              style={[
                styles.tab,
                hasRoomForEqualTabs && styles.equalTab,
                selected && styles.selectedTab,
              ]}
            >
              <Icon icon={icon} color={color} />
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </BlurredSurface>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
  },
  equalTab: { minWidth: '18.5%' },
  selectedTab: { backgroundColor: colors.accentSoft },
}));
