import type { ReactElement } from 'react';

import { ReportFigure } from './ReportFigure';
import { useEquivalentText } from './useEquivalentText';
import { Card, Divider } from '../../components/Card';
import { FigureCaption, FigureLayout, RowAmount } from '../../components/FigureLayout';
import { IconDisc, type IconProps } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import {
  listBreakdownLines,
  type BreakdownLine,
  type MonthlyReport,
} from '../../domain/monthlyReport';
import { t } from '../../locales';

const LINE_ICONS: Record<BreakdownLine, IconProps> = {
  netIncomeMinor: { icon: 'leaf', color: 'success' },
  loanPrincipalRepaidMinor: { icon: 'business', color: 'accent' },
  newLoansMinor: { icon: 'document-text', color: 'danger' },
  transferCostMinor: { icon: 'paper-plane', color: 'warning' },
  adjustmentsMinor: { icon: 'options', color: 'textSecondary' },
  privateTransfersMinor: { icon: 'lock-closed', color: 'textSecondary' },
  fxGainLossMinor: { icon: 'pulse', color: 'homeCurrency' },
};

export function NetWorthChangeCard({ report }: { report: MonthlyReport }): ReactElement {
  const equivalentText = useEquivalentText(report.netWorthChange);
  const lines = listBreakdownLines(report.breakdown);
  return (
    <Card testID="net-worth-change">
      <Column>
        <Text role="heading" variant="heading">
          {t('reports.monthly.change')}
        </Text>
        <ReportFigure amount={report.netWorthChange} size="large" maxWidthRatio={0.78} />
        {equivalentText && (
          <Text variant="caption" color="textSecondary">
            {equivalentText}
          </Text>
        )}
      </Column>
      {lines.length > 0 && <Divider />}
      {lines.map(({ line, amountMinor }) => (
        <Row accessible key={line} gap="md">
          <IconDisc {...LINE_ICONS[line]} size={32} />
          <FigureLayout
            figures={
              amountMinor === null ? (
                <FigureCaption>{t('common.rateUnavailable')}</FigureCaption>
              ) : (
                <RowAmount amountMinor={amountMinor} signDisplay="always" />
              )
            }
          >
            <Text>{t(`reports.monthly.lines.${line}`)}</Text>
          </FigureLayout>
        </Row>
      ))}
    </Card>
  );
}
