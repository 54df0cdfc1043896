import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Amount, type AmountProps } from './Amount';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

const DESCRIPTION_WIDTH_RATIO = 0.25;
const INLINE_WIDTH_RATIO = 0.33;
const WRAPPED_WIDTH_RATIO = 0.58;

/**
 * Fills a row with a description (`children`) and its figures. The figures move under the
 * description when a long amount or large text would leave it too narrow to read.
 */
export function FigureLayout({
  figures,
  children,
}: PropsWithChildren<{ figures: ReactNode }>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width * DESCRIPTION_WIDTH_RATIO * fontScale;
  return (
    <Row fill wrap style={styles.layout}>
      <Column gap="xxs" style={[styles.description, { flexBasis }]}>
        {children}
      </Column>
      {figures && (
        <Column align="flex-end" gap="xxs" style={styles.figures}>
          {figures}
        </Column>
      )}
    </Row>
  );
}

/** The amount of a FigureLayout. It shrinks a little to stay beside the description. */
export function RowAmount(props: AmountProps): ReactElement {
  return (
    <Amount maxWidthRatio={INLINE_WIDTH_RATIO} wrappedWidthRatio={WRAPPED_WIDTH_RATIO} {...props} />
  );
}

/** A line under a RowAmount, such as its conversion. */
export function FigureCaption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" color="textSecondary" align="right" maxFontSizeMultiplier={1.5}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  layout: { rowGap: spacing.xxs },
  description: { flexGrow: 1, flexShrink: 1 },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
});
