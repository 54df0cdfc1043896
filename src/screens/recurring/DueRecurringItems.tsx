import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeNextDue, describeRule } from './describeRule';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DueCard } from '../../components/DueCard';
import { Column } from '../../components/Layout';
import {
  buildPostRequest,
  buildSkipWrite,
  listDueItems,
  type DueItem,
} from '../../domain/recurrence';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { spacing } from '../../theme/tokens';
import { formatMoney } from '../../utils/format';

/** The next item appears under the finger at once, and a double tap must not reach it. */
const DOUBLE_TAP_INTERVAL_MS = 700;

/** One card for the oldest open occurrence of each rule that is due. */
export function DueRecurringItems(): ReactElement | null {
  const navigation = useNavigation();
  const ledger = useLedger();
  const items = listDueItems(ledger, useToday());
  const submitWrite = useSubmitWrite();
  const submission = useAsyncAction((...submitArguments: Parameters<typeof submitWrite>) =>
    Promise.all([
      submitWrite(...submitArguments),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)),
    ]),
  );
  if (items.length === 0) return null;

  const postItem = ({ rule, needsForm }: DueItem): void => {
    const { write, clientRequestId } = buildPostRequest(ledger, rule);
    if (!needsForm) return submission.run(write, { clientRequestId });
    navigation.navigate('TransactionForm', {
      identity: { recordId: write.id, clientRequestId },
      preset: { ...write.fields, toAmountMinor: null },
    });
  };
  return (
    <Column gap="sm">
      {items.map((item) => (
        <DueItemCard
          key={item.rule.id}
          item={item}
          disabled={submission.isRunning}
          onPost={() => postItem(item)}
          onSkip={() => submission.run(buildSkipWrite(ledger, item.rule))}
        />
      ))}
    </Column>
  );
}

interface DueItemCardProps {
  item: DueItem;
  disabled: boolean;
  onPost: () => void;
  onSkip: () => void;
}

function DueItemCard({ item, disabled, onPost, onSkip }: DueItemCardProps): ReactElement {
  const { rule, dueDate, dueCount } = item;
  const today = useToday();
  const { name, icon, color } = describeRule(useLedger(), rule);
  const { type, amountMinor, currency } = rule.template;
  const amountText = formatMoney(amountMinor, currency, type === 'income' ? 'always' : undefined);

  return (
    <DueCard
      testID="due-recurring-item"
      icon={icon}
      color={color}
      title={name}
      caption={`${describeNextDue(dueDate, today)} · ${amountText}`}
      badge={
        dueCount > 1 && (
          <Badge label={t('recurring.dueCount', { count: dueCount })} color="warning" />
        )
      }
    >
      <Button
        label={t('recurring.skip')}
        accessibilityLabel={t('recurring.skipNamed', { name })}
        variant="quiet"
        isCompact
        disabled={disabled}
        onPress={onSkip}
        style={styles.skipButton}
      />
      <Button
        label={t('recurring.post')}
        accessibilityLabel={t('recurring.postNamed', { name })}
        isCompact
        disabled={disabled}
        onPress={onPost}
      />
    </DueCard>
  );
}

const styles = StyleSheet.create({
  skipButton: { paddingHorizontal: spacing.sm },
});
