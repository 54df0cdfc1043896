import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrencyColor, useProfile } from '../hooks/useUserState';
import { t } from '../locales';
import { Row } from './Layout';
import { Text } from './Text';
import { getCurrencyName } from '../locales/currencyNames';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/tokens';

/** `children`, such as a total, sit at the trailing edge. */
export function SectionHeader({
  title,
  color = 'textSecondary',
  children,
}: PropsWithChildren<{ title: string; color?: ColorName }>): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text
        role="heading"
        variant="section"
        color={color}
        style={[styles.title, Boolean(children) && styles.titleWithChildren]}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** For example "Host · Euro", in that currency's color. */
export function CurrencyHeader({
  currency,
  children,
}: PropsWithChildren<{ currency: string }>): ReactElement {
  const { hostCurrency, homeCurrency } = useProfile();
  const role = t(currency === hostCurrency ? 'common.host' : 'common.home');
  const name = getCurrencyName(currency);
  return (
    <SectionHeader
      title={homeCurrency ? `${role} · ${name}` : name}
      color={useCurrencyColor(currency)}
    >
      {children}
    </SectionHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, rowGap: spacing.xxs },
  title: { flexShrink: 1 },
  // Leaves room for an icon button. Anything wider wraps onto a line of its own.
  titleWithChildren: { maxWidth: '80%' },
});
