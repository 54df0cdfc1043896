import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from './Card';
import { IconDisc, type IconProps } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { radius, spacing } from '../theme/tokens';

const MIN_SUMMARY_WIDTH = 148;

interface DueCardProps extends PropsWithChildren<Omit<IconProps, 'size'>> {
  title: string;
  caption: string;
  badge?: ReactNode;
  testID?: string;
}

/** Something on Home that waits for a tap. `children` are its buttons, which wrap if they must. */
export function DueCard({
  icon,
  color,
  title,
  caption,
  badge,
  testID,
  children,
}: DueCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card variant="row" testID={testID} style={styles.card}>
      <Row style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <IconDisc icon={icon} color={color} size={36} />
        <Column fill gap="xxs" align="flex-start">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
          {badge}
        </Column>
      </Row>
      <Row gap="xxs">{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    borderRadius: radius.card,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
});
