import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toTint } from '../../theme/colors';
import { createStylesHook } from '../../theme/theme';
import { fonts, radius } from '../../theme/tokens';
import { Text } from '../Text';

/** A currency's code, on a disc of the size that an option's icon has. */
export function CurrencyDisc({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Text allowFontScaling={false} style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: toTint(colors.accent),
  },
  code: { fontFamily: fonts.figure, fontSize: 12 },
}));
