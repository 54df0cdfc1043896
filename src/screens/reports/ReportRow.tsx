import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '../../components/Card';
import { FigureCaption, FigureLayout } from '../../components/FigureLayout';
import { IconDisc, type IconProps } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';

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
      <FigureLayout
        figures={
          <>
            {children}
            {footnote && <FigureCaption>{footnote}</FigureCaption>}
          </>
        }
      >
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </FigureLayout>
    </Card>
  );
}
