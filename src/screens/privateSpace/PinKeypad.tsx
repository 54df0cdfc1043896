import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { fonts, radius } from '../../theme/tokens';
import { playHaptic } from '../../utils/feedback';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const KEY_SIZES = { regular: 76, compact: 56 };

interface PinKeypadProps {
  isCompact: boolean;
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Without it, the biometrics key is absent. */
  onBiometrics?: () => void;
}

export function PinKeypad({
  isCompact,
  disabled,
  onDigit,
  onDelete,
  onBiometrics,
}: PinKeypadProps): ReactElement {
  const styles = useStyles();
  const size = isCompact ? KEY_SIZES.compact : KEY_SIZES.regular;
  const keyStyle = [styles.key, { width: size, height: size }];

  const renderDigit = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => {
        playHaptic('tap');
        onDigit(digit);
      }}
      style={[keyStyle, styles.digitKey]}
    >
      <Text maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <Column gap={isCompact ? 'sm' : 'lg'}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} gap="xl">
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap="xl">
        {onBiometrics ? (
          <Touchable
            aria-label={t('privateSpace.pad.useBiometrics')}
            disabled={disabled}
            onPress={onBiometrics}
            style={keyStyle}
          >
            <Icon icon="finger-print" color="accent" size={30} />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit('0')}
        <Touchable
          aria-label={t('privateSpace.pad.deleteDigit')}
          disabled={disabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon icon="backspace-outline" size={26} />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  digitKey: { backgroundColor: colors.card },
  digit: { fontFamily: fonts.figure, fontSize: 28 },
}));
