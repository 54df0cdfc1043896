import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toTint, type ColorName, type Colors } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, shadows, sizes } from '../theme/tokens';

export interface IconProps {
  icon: IconName;
  /** The name of a theme color, or a category's color value. */
  color?: ColorName | (string & {});
  size?: number;
}

/** Icons are decorative: the control or row around one carries the label. */
export function Icon({ icon, color = 'text', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={icon} size={size} color={resolveColor(colors, color)} />;
}

/** An icon on a disc tinted with its own color. `size` is the disc's diameter. */
export function IconDisc({
  icon,
  color = 'accent',
  size = sizes.touchTarget,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = toTint(resolveColor(colors, color));
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

/** The raised disc of an account card. */
export function EmbossedIconDisc({ icon, color }: Omit<IconProps, 'size'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.embossed]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

function resolveColor(colors: Colors, color: string): string {
  return colors[color as ColorName] ?? color;
}

const useStyles = createStylesHook((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  embossed: {
    width: 50,
    height: 50,
    borderWidth: 3,
    borderColor: colors.tabBar,
    backgroundColor: colors.background,
    boxShadow: shadows.disc,
  },
}));
