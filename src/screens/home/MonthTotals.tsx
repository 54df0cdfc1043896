import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMonth } from '../../domain/dates';
import { getMonthSummary, negateReportAmount, type ReportAmount } from '../../domain/monthSummary';
import { useLedger, useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectRateHistory } from '../../store/selectors';
import { sizes } from '../../theme/tokens';
import { formatMonth } from '../../utils/format';
import { ReportFigure } from '../reports/ReportFigure';

export function MonthTotals(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const month = getMonth(today);
  const { income, expense } = getMonthSummary(useLedger(), useUserState(selectRateHistory), month);
  return (
    <Touchable
      accessibilityHint={t('home.opensMonthly')}
      onPress={() => navigation.navigate('MonthlyReport', { month })}
      style={{ minHeight: sizes.touchTarget }}
      testID="month-totals"
    >
      <Row gap="md" align="flex-start">
        <Total label={t('home.incomeIn', { month: formatMonth(month, today) })} amount={income} />
        <Total label={t('home.spending')} amount={negateReportAmount(expense)} />
      </Row>
    </Touchable>
  );
}

function Total({ label, amount }: { label: string; amount: ReportAmount }): ReactElement {
  return (
    <Column fill gap="xxs">
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <ReportFigure amount={amount} size="medium" maxWidthRatio={0.375} />
    </Column>
  );
}
