import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReportFigure } from './ReportFigure';
import { useEquivalentText } from './useEquivalentText';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import {
  negateReportAmount,
  type MonthSummary,
  type ReportAmount,
} from '../../domain/monthSummary';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useProfile } from '../../hooks/useUserState';
import { t } from '../../locales';

/** A larger amount does not fit a third of the screen, so the totals become rows. */
const MAX_COLUMN_AMOUNT_MINOR = 5_000_000_00;

export function MonthlyTotals({ summary }: { summary: MonthSummary }): ReactElement {
  const isNarrow = useIsNarrow();
  const { income, expense, net } = summary;
  const hasColumns =
    !isNarrow &&
    [income, expense].every(
      ({ hostMinor, homeMinor }) =>
        hostMinor !== null && Math.max(hostMinor, homeMinor ?? 0) < MAX_COLUMN_AMOUNT_MINOR,
    );
  const Container = hasColumns ? Row : Column;
  const Total = hasColumns ? TotalColumn : TotalRow;
  return (
    <Container gap="sm" align="stretch">
      <Total label={t('reports.monthly.income')} amount={income} />
      <Total label={t('reports.monthly.expense')} amount={negateReportAmount(expense)} />
      <Total label={t('reports.monthly.net')} amount={net} />
    </Container>
  );
}

interface TotalProps {
  label: string;
  amount: ReportAmount;
}

function TotalColumn({ label, amount }: TotalProps): ReactElement {
  const { hostCurrency } = useProfile();
  return (
    <Column accessible align="center" style={styles.column}>
      <Text variant="caption" color="textSecondary">
        {t('reports.monthly.inCurrency', { label, currency: hostCurrency })}
      </Text>
      <ReportFigure amount={amount} size="medium" maxWidthRatio={0.28} hidesHostCurrency />
      <Equivalent amount={amount} />
    </Column>
  );
}

function TotalRow({ label, amount }: TotalProps): ReactElement {
  return (
    <Row accessible>
      <Column fill>
        <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Column>
      <Column align="flex-end">
        <ReportFigure amount={amount} maxWidthRatio={0.55} />
        <Equivalent amount={amount} />
      </Column>
    </Row>
  );
}

function Equivalent({ amount }: { amount: ReportAmount }): ReactElement | null {
  const text = useEquivalentText(amount);
  return text ? (
    <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ column: { flexGrow: 1 } });
