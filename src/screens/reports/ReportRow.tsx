import type { PropsWithChildren, ReactElement } from 'react';

import { useIsNarrow } from './useIsNarrow';
import { Card } from '../../components/Card';
import { IconDisc, type IconProps } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';

interface ReportRowProps extends PropsWithChildren, Omit<IconProps, 'size'> {
  title: string;
  subtitle?: string;
  /** Shown under `children`, which are the row's figures. */
  footnote?: string;
  onPress?: () => void;
}

export function ReportRow({
  icon,
  color,
  title,
  subtitle,
  footnote,
  onPress,
  children,
}: ReportRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card variant="row" onPress={onPress}>
      {!isNarrow && <IconDisc icon={icon} color={color} size={40} />}
      <Column fill gap="xxs">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <Column align="flex-end">
        {children}
        {footnote && (
          <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {footnote}
          </Text>
        )}
      </Column>
    </Card>
  );
}
