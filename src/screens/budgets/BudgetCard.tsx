import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BudgetBar } from './BudgetBar';
import { BUDGET_COLORS } from './budgetColors';
import { Badge, PendingBadge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureLayout } from '../../components/FigureLayout';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BudgetUsage } from '../../domain/budgets';
import { t } from '../../locales';
import { getCategoryIconStyle } from '../../theme/icons';
import { fonts, spacing } from '../../theme/tokens';
import { formatAmount, formatMoney } from '../../utils/format';

export function BudgetCard({ usage, month }: { usage: BudgetUsage; month: string }): ReactElement {
  const navigation = useNavigation();
  const { budget, category, spentMinor, percentUsed, level } = usage;
  const isOver = usage.remainingMinor < 0;

  const openTransactions = (): void =>
    navigation.navigate('FilteredTransactions', {
      title: category.name,
      month,
      categoryId: category.id,
      currency: budget.currency,
    });
  const percentage = (
    <Text color={BUDGET_COLORS[level].text} maxFontSizeMultiplier={1.4} style={styles.percentage}>
      {t('budgets.percent', { percent: percentUsed })}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <Touchable onPress={openTransactions} style={styles.summary}>
        <Row gap="md">
          <IconDisc {...getCategoryIconStyle(category)} size={40} />
          <FigureLayout figures={percentage}>
            <Text variant="label">{category.name}</Text>
            <Text variant="caption" color="textSecondary">
              {t('budgets.spentOfLimit', {
                spent: formatAmount(spentMinor),
                limit: formatMoney(budget.limitMinor, budget.currency),
              })}
            </Text>
          </FigureLayout>
        </Row>
        <BudgetBar usage={usage} month={month} />
      </Touchable>
      <Row style={styles.footer}>
        <Row fill wrap gap="xs">
          <Text
            variant="caption"
            color={isOver ? 'danger' : 'textSecondary'}
            style={isOver && styles.emphasis}
          >
            {describeRemainder(usage)}
          </Text>
          {budget.month !== null && <Badge label={t('budgets.oneMonthBadge')} />}
          <PendingBadge recordId={budget.id} />
        </Row>
        <IconButton
          icon="create-outline"
          label={t('budgets.editNamed', { category: category.name })}
          color="textSecondary"
          fill={null}
          onPress={() => navigation.navigate('BudgetForm', { id: budget.id, month })}
        />
      </Row>
    </Card>
  );
}

function describeRemainder({ budget, remainingMinor, dailyAllowanceMinor }: BudgetUsage): string {
  const amount = formatMoney(Math.abs(remainingMinor), budget.currency);
  if (remainingMinor < 0) return t('budgets.over', { amount });
  if (dailyAllowanceMinor === null) return t('budgets.left', { amount });
  return t('budgets.leftPerDay', { amount, daily: formatAmount(dailyAllowanceMinor) });
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  summary: { gap: spacing.md },
  percentage: { fontFamily: fonts.figure, fontSize: 20 },
  footer: { marginRight: -10 },
  emphasis: { fontWeight: '600' },
});
