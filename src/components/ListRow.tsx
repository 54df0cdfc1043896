import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from './Card';
import { FigureLayout } from './FigureLayout';
import { Icon, IconDisc, type IconProps } from './Icon';
import { Column, Row } from './Layout';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from '../theme/icons';
import { sizes, spacing } from '../theme/tokens';

/** A card of rows with dividers, as in Settings. */
export function ListGroup({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: string }>): ReactElement {
  return (
    <Column gap="sm">
      {title && <SectionHeader title={title} />}
      <Card style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as ReactElement).key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: IconProps['color'];
  isDestructive?: boolean;
  /** A short current setting, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  isDestructive,
  value,
  trailing,
  onPress,
  disabled,
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon icon="chevron-forward" color="textSecondary" size={18} />;
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconDisc icon={icon} color={isDestructive ? 'danger' : iconColor} size={36} />}
      <FigureLayout figures={value && <Text color="textSecondary">{value}</Text>}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </FigureLayout>
      {trailing === undefined ? chevron : trailing}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xxs },
  row: { minHeight: sizes.field + spacing.xs, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.xs },
});
