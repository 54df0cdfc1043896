import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Amount } from '../../components/Amount';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { NetWorthPoint } from '../../domain/netWorth';
import { useLedger, useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatDate } from '../../utils/format';

/** The gutters, and the two buttons beside the figure. */
const RESERVED_WIDTH = 136;

export function NetWorthHeadline({ point }: { point: NetWorthPoint }): ReactElement {
  const { hostCurrency } = useProfile();
  const today = useToday();
  const { width } = useWindowDimensions();
  const includesPrivate = [...useLedger().accounts.values()].some((account) => account.private);

  return (
    <Column fill>
      <Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
          {point.date === today
            ? t('home.netWorth')
            : t('home.netWorthOn', { date: formatDate(point.date, today) })}
        </Text>
        {includesPrivate && (
          <Text variant="caption" color="accent" maxFontSizeMultiplier={1.3}>
            {t('home.includesPrivate')}
          </Text>
        )}
      </Row>
      <Column justify="center" style={styles.figure} testID="net-worth">
        {point.hostMinor === null ? (
          <Text variant="tabTitle" color="textSecondary">
            {t('common.rateUnavailable')}
          </Text>
        ) : (
          <Amount
            amountMinor={point.hostMinor}
            currency={hostCurrency}
            size="hero"
            maxWidthRatio={1 - RESERVED_WIDTH / width}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  // A figure that shrinks during a drag must not move the chart under the finger.
  figure: { minHeight: 47 },
});
