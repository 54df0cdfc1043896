import type { ReactElement } from 'react';

import { describeNextDue, describeRule } from './describeRule';
import { PendingBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FigureLayout, RowAmount } from '../../components/FigureLayout';
import { IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getSignedAmount } from '../../domain/balances';
import type { RecurringRule } from '../../domain/records';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { formatDate } from '../../utils/format';

interface RuleCardProps {
  rule: RecurringRule;
  status: RecurringRule['status'];
  onPress: () => void;
}

export function RuleCard({ rule, status, onPress }: RuleCardProps): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const { name, icon, color } = describeRule(ledger, rule);
  const { type, accountId, currency } = rule.template;
  const isIncome = type === 'income';
  const isActive = status === 'active';
  const statusText = {
    active: describeNextDue(rule.nextDue, today),
    paused: t('recurring.statuses.paused'),
    ended: t('recurring.endsOn', { date: formatDate(rule.endDate ?? today, today) }),
  }[status];

  const figures = (
    <>
      <RowAmount
        amountMinor={getSignedAmount(rule.template)}
        currency={currency}
        signDisplay="always"
        color={isActive ? (isIncome ? 'success' : 'text') : 'textSecondary'}
      />
      <Text
        variant="small"
        color={isActive && rule.nextDue <= today ? 'warning' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
      >
        {statusText}
      </Text>
      <PendingBadge recordId={rule.id} />
    </>
  );
  return (
    <Card variant="row" onPress={onPress}>
      <IconDisc icon={icon} color={isActive ? color : 'textSecondary'} />
      <FigureLayout figures={figures}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {`${t(`recurring.frequencies.${rule.frequency}`)} · ${ledger.accounts.get(accountId)?.name}`}
        </Text>
      </FigureLayout>
    </Card>
  );
}
