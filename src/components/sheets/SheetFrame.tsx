import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 120;
const SPRING = { duration: 280, dampingRatio: 1 };

export interface SheetFrameProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  isFullHeight?: boolean;
}

/** A backdrop and a rounded sheet. Dragging the title down closes it. */
export function SheetFrame({
  title,
  onClose,
  actions,
  isFullHeight,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : offset.set(withSpring(0, SPRING)),
    );

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top + spacing.sm }]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isFullHeight && styles.fullHeight, slideStyle]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <Row gap="xxs">
              {actions}
              <IconButton icon="close" label={t('common.close')} fill={null} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));
