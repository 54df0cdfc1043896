import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from './useAsyncAction';
import { useSession } from '../context/AppContext';
import { ScrollContext } from '../context/ScrollContext';
import { refreshRates } from '../store/rateTasks';
import { useTheme } from '../theme/theme';
import { sizes, spacing } from '../theme/tokens';

type ScrollProps = Pick<
  ScrollViewProps,
  | 'refreshControl'
  | 'keyboardShouldPersistTaps'
  | 'keyboardDismissMode'
  | 'onScroll'
  | 'scrollEventThrottle'
> & {
  contentContainerStyle: { paddingBottom: number };
};

/** Pull to refresh, and room to scroll clear of the tab bar, for a screen's ScrollView or FlashList. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const session = useSession();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const setIsScrolled = useContext(ScrollContext);
  const refresh = useAsyncAction(() =>
    Promise.all([session.sync.sync(), refreshRates(session), onRefresh?.()]),
  );

  return {
    refreshControl: (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
    contentContainerStyle: {
      paddingBottom: insets.bottom + spacing.xl + (isInTabs ? sizes.tabBar + spacing.lg : 0),
    },
    onScroll: ({ nativeEvent }) => setIsScrolled?.(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  };
}
