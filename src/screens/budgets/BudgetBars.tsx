import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BudgetBar } from './BudgetBar';
import { BUDGET_COLORS } from './budgetColors';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listBudgetUsages } from '../../domain/budgets';
import { getMonth } from '../../domain/dates';
import { useLedger, useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { sizes, spacing } from '../../theme/tokens';

const MAX_BAR_COUNT = 4;

/** This month's most used budgets, for Home. */
export function BudgetBars(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { hostCurrency } = useProfile();
  const month = getMonth(today);
  const usages = listBudgetUsages(useLedger(), month, today).slice(0, MAX_BAR_COUNT);
  if (usages.length === 0) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Budgets')} style={styles.list}>
      {usages.map((usage) => (
        <Column key={usage.budget.id} gap="sm">
          <Row justify="space-between">
            <Text variant="caption" style={styles.name}>
              {usage.category.name}
              {usage.budget.currency !== hostCurrency && ` · ${usage.budget.currency}`}
            </Text>
            <Text
              variant="section"
              color={usage.level === 'normal' ? 'text' : BUDGET_COLORS[usage.level].text}
            >
              {t('budgets.percent', { percent: usage.percentUsed })}
            </Text>
          </Row>
          <BudgetBar usage={usage} month={month} />
        </Column>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.md },
  name: { flexShrink: 1, fontWeight: '500' },
});
