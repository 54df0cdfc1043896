import type { PropsWithChildren, ReactElement } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

/** An outlined box of figures that a form derives from what is typed. */
export function FigurePanel({
  testID,
  children,
}: PropsWithChildren<{ testID?: string }>): ReactElement {
  return (
    <Column gap="sm" testID={testID} style={useStyles().panel}>
      {children}
    </Column>
  );
}

export function FigureRow({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Row accessible justify="space-between" gap="xxs" wrap>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="section" color={color}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
