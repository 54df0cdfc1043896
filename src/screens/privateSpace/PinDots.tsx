import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { normalizeDigits } from '../../domain/money';
import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { playHaptic } from '../../utils/feedback';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP = { duration: 60 };

interface PinDotsProps {
  value: string;
  /** Receives input from a hardware keyboard. */
  onChange: (pin: string) => void;
  dotCount: number;
  /** The dots shake whenever it increases. */
  rejectionCount: number;
}

export function PinDots({ value, onChange, dotCount, rejectionCount }: PinDotsProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (rejectionCount === 0) return;
    playHaptic('error');
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, SHAKE_STEP))));
  }, [rejectionCount, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <CodeField
        aria-label={t('privateSpace.pad.pin')}
        secureTextEntry
        contextMenuHidden
        autoComplete="off"
        keyboardType="number-pad"
        showSoftInputOnFocus={false}
        cellCount={dotCount}
        maxLength={undefined}
        value={value}
        onChangeText={(text) => onChange(normalizeDigits(text).replace(/\D/g, ''))}
        rootStyle={styles.dots}
        textInputStyle={styles.input}
        renderCell={({ index, symbol }) => (
          <View key={index} style={[styles.dot, symbol !== '' && styles.filledDot]} />
        )}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: { height: sizes.touchTarget, alignItems: 'center', gap: spacing.lg },
  input: { color: 'transparent' },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
