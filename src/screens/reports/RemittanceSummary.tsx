import { useState, type ComponentProps, type ReactElement } from 'react';

import { Amount } from '../../components/Amount';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { BarChart } from '../../components/charts/BarChart';
import type { RemittanceReport } from '../../domain/remittances';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatMoney, formatMonth } from '../../utils/format';

interface RemittanceSummaryProps {
  report: RemittanceReport;
  homeCurrency: string;
}

/** The year's totals, or those of the month under the finger. */
export function RemittanceSummary({ report, homeCurrency }: RemittanceSummaryProps): ReactElement {
  const { hostCurrency } = useProfile();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedMonth = report.months[selectedIndex ?? -1];
  const { sentMinor, arrivedMinor } = selectedMonth ?? report;
  const descriptions = report.months
    .filter(({ remittanceCount }) => remittanceCount > 0)
    .map(
      (totals) =>
        `${formatMonthName(totals.month)} ${formatMoney(totals.arrivedMinor, homeCurrency)}`,
    );
  const sentLabel = selectedMonth
    ? t('reports.remittances.sentIn', { month: formatMonthName(selectedMonth.month) })
    : t('reports.remittances.sent');

  return (
    <>
      <Row align="flex-start">
        <Total label={sentLabel} amountMinor={sentMinor} currency={hostCurrency} color="accent" />
        <Total
          label={t('reports.remittances.arrived')}
          amountMinor={arrivedMinor}
          currency={homeCurrency}
          color="homeCurrency"
        />
      </Row>
      <BarChart
        bars={report.months.map((totals) => ({
          value: totals.arrivedMinor,
          label: formatMonthName(totals.month).charAt(0),
        }))}
        label={t('reports.remittances.chart', { months: descriptions.join(', ') })}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}

function Total({
  label,
  ...amountProps
}: { label: string } & ComponentProps<typeof Amount>): ReactElement {
  return (
    <Column accessible fill>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
      <Amount size="medium" maxWidthRatio={0.43} {...amountProps} />
    </Column>
  );
}

/** Omits the year, which the switcher shows. */
function formatMonthName(month: string): string {
  return formatMonth(month, month);
}
