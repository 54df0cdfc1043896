import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';
import { IconDisc } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/tokens';

const MIN_REGULAR_WINDOW_HEIGHT = 780;

interface PinPadProps {
  title: string;
  instruction: string;
  error?: string;
  value: string;
  onChange: (pin: string) => void;
  maxLength: number;
  dotCount?: number;
  rejectionCount: number;
  disabled?: boolean;
  onBiometrics?: () => void;
  /** A button under the keys. */
  footer?: ReactNode;
}

export function PinPad({
  title,
  instruction,
  error,
  value,
  onChange,
  maxLength,
  dotCount = maxLength,
  rejectionCount,
  disabled = false,
  onBiometrics,
  footer,
}: PinPadProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const changePin = (pin: string): void => {
    if (!disabled && pin.length <= maxLength) onChange(pin);
  };
  return (
    <Column align="center" gap={isCompact ? 'sm' : 'lg'}>
      {!isCompact && <IconDisc icon="lock-closed" size={72} />}
      <Column align="center" gap={isCompact ? 'xxs' : 'xs'}>
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {instruction}
        </Text>
        <PinDots
          value={value}
          onChange={changePin}
          dotCount={dotCount}
          rejectionCount={rejectionCount}
        />
        <Text role="alert" variant="caption" color="danger" align="center" style={styles.error}>
          {error}
        </Text>
      </Column>
      <PinKeypad
        isCompact={isCompact}
        disabled={disabled}
        onDigit={(digit) => changePin(value + digit)}
        onDelete={() => changePin(value.slice(0, -1))}
        onBiometrics={onBiometrics}
      />
      <View style={styles.footer}>{footer}</View>
    </Column>
  );
}

// The error and the footer keep their height while empty, so the keys never move under a finger.
const styles = StyleSheet.create({
  title: { paddingHorizontal: sizes.touchTarget },
  error: { minHeight: spacing.xl },
  footer: { minHeight: sizes.touchTarget, minWidth: 180 },
});
