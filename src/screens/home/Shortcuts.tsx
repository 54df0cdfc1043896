import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { NARROW_WINDOW_WIDTH, radius, shadows, spacing } from '../../theme/tokens';

const SHORTCUTS = [
  { route: 'Budgets', icon: 'pie-chart-outline' },
  { route: 'Loans', icon: 'business-outline' },
  { route: 'RecurringRules', icon: 'repeat-outline' },
  { route: 'MonthlyReport', icon: 'stats-chart-outline' },
  { route: 'Remittances', icon: 'paper-plane-outline' },
] as const;

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { homeCurrency } = useProfile();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const shortcuts = SHORTCUTS.filter(({ route }) => homeCurrency || route !== 'Remittances');
  return (
    <View style={styles.row}>
      {shortcuts.map(({ route, icon }) => (
        <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <View style={styles.tile}>
            <Icon icon={icon} color="accent" size={24} />
          </View>
          <Text
            variant="small"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={[styles.label, isNarrow && styles.narrowLabel]}
          >
            {t(`home.shortcuts.${route}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  label: { fontWeight: '500' },
  narrowLabel: { fontSize: 11, letterSpacing: -0.2 },
}));
