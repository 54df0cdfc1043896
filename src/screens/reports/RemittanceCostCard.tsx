import type { ReactElement } from 'react';

import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { RemittanceTotals } from '../../domain/remittances';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatDecimal } from '../../utils/format';

export function RemittanceCostCard({ totals }: { totals: RemittanceTotals }): ReactElement {
  const { hostCurrency } = useProfile();
  const { costMinor, costPct } = totals;
  const isGain = costMinor !== null && costMinor < 0;
  return (
    <Card testID="remittance-cost">
      <Column gap="xxs">
        <Text variant="caption" color="textSecondary">
          {t(isGain ? 'reports.remittances.gain' : 'reports.remittances.cost')}
        </Text>
        {costMinor === null || costPct === null ? (
          <Text variant="heading">{t('common.rateUnavailable')}</Text>
        ) : (
          <Row wrap justify="space-between">
            <Amount
              amountMinor={Math.abs(costMinor)}
              currency={hostCurrency}
              size="large"
              maxWidthRatio={0.78}
            />
            <Badge
              label={t('reports.remittances.average', {
                value: formatDecimal(costPct.replace('-', '')),
              })}
              color={isGain ? 'success' : 'warning'}
            />
          </Row>
        )}
        <Text variant="caption" color="textSecondary">
          {t('reports.remittances.costExplanation')}
        </Text>
      </Column>
    </Card>
  );
}
