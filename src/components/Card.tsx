import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { createStylesHook } from '../theme/theme';
import { radius, shadows, spacing } from '../theme/tokens';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** `row` is the tighter card of one list item. */
  variant?: 'panel' | 'row';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  variant = 'panel',
  style,
  testID,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const props = { style: [styles.card, styles[variant], style], testID, children };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.md, backgroundColor: colors.card },
  panel: { padding: spacing.lg, borderRadius: radius.card, boxShadow: shadows.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.field,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
