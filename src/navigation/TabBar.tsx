import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import type { TabParams } from './types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { t, type TextKey } from '../locales';
import type { IconName } from '../theme/icons';
import { createStylesHook, useTheme } from '../theme/theme';
import { NARROW_WINDOW_WIDTH, radius, shadows, sizes, spacing } from '../theme/tokens';
import { playHaptic } from '../utils/feedback';

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: Record<keyof TabParams, { labelKey: TextKey; icon: IconName; selectedIcon: IconName }> =
  {
    Home: { labelKey: 'common.tabs.home', icon: 'home-outline', selectedIcon: 'home' },
    Accounts: { labelKey: 'common.tabs.accounts', icon: 'wallet-outline', selectedIcon: 'wallet' },
    Transactions: {
      labelKey: 'common.tabs.transactions',
      icon: 'swap-horizontal-outline',
      selectedIcon: 'swap-horizontal',
    },
    Shared: { labelKey: 'common.tabs.shared', icon: 'people-outline', selectedIcon: 'people' },
  };

/** A floating pill with the add button in its middle. */
export function TabBar({
  state,
  navigation,
  insets,
  onAdd,
}: BottomTabBarProps & { onAdd: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  const tabs = state.routes.map((route, index) => {
    const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabParams];
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textSecondary';
    const select = (): void => {
      playHaptic('tap');
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-selected={isSelected}
        onPress={select}
        style={styles.tab}
      >
        <Icon icon={isSelected ? selectedIcon : icon} color={color} size={24} />
        <Text
          color={color}
          allowFontScaling={false}
          style={[styles.label, isNarrow && styles.narrowLabel]}
        >
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });

  const add = (): void => {
    playHaptic('tap');
    onAdd();
  };
  const bottom = Math.max(insets.bottom, spacing.lg);
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.5]}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.lg }]}
      />
      <View style={[styles.bar, isNarrow && styles.narrowBar, { bottom }]}>
        <View role="tablist" style={styles.side}>
          {tabs.slice(0, 2)}
        </View>
        <Touchable aria-label={t('common.tabs.add')} onPress={add} style={styles.addButton}>
          <LinearGradient
            colors={[colors.addButtonStart, colors.addButtonEnd]}
            start={[0, 0]}
            end={[1, 1]}
            style={styles.gradient}
          >
            <View style={styles.ring}>
              <Icon icon="add" color="onAccent" size={32} />
            </View>
          </LinearGradient>
        </Touchable>
        <View role="tablist" style={styles.side}>
          {tabs.slice(2)}
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Hides the content that would show under the bar.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.accountCard,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  narrowBar: { left: spacing.sm, right: spacing.sm },
  side: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  label: { fontSize: 11, fontWeight: '500' },
  narrowLabel: { fontSize: 10 },
  addButton: { marginTop: -spacing.md, borderRadius: radius.round, boxShadow: shadows.disc },
  gradient: { width: sizes.addButton, height: sizes.addButton, borderRadius: sizes.addButton / 2 },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.addButtonRing,
  },
}));
