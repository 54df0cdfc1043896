import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  createAdjustmentSchema,
  createBalanceSchema,
  type AdjustmentValues,
} from './balanceAdjustment';
import { isShownNegative } from './balanceSign';
import { Amount } from '../../components/Amount';
import { Divider } from '../../components/Card';
import { FigurePanel } from '../../components/FigurePanel';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AmountField } from '../../components/fields/AmountField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { getBalances } from '../../domain/balances';
import type { Account } from '../../domain/records';
import { subtractKnownAmounts } from '../../domain/valuation';
import { EMPTY_TRANSACTION_FIELDS } from '../../domain/writes';
import { useCloseSheetWhen } from '../../hooks/useCloseScreen';
import { useField } from '../../hooks/useField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import type { SignDisplay } from '../../utils/numberFormatter';

export function BalanceAdjustmentScreen({
  route,
}: ScreenProps<'BalanceAdjustment'>): ReactElement | null {
  const account = useLedger().accounts.get(route.params.accountId);
  useCloseSheetWhen(!account);
  return account ? <AdjustmentForm account={account} /> : null;
}

function AdjustmentForm({ account }: { account: Account }): ReactElement {
  const { id: accountId, currency, isLiability } = account;

  const ledger = useLedger();
  const today = useToday();
  const recordedMinor = getBalances(ledger).get(accountId) ?? 0;
  const { form, values, ...formActions } = useRecordForm<'transactions', AdjustmentValues>({
    collection: 'transactions',
    params: { preset: { accountId } },
    defaultFields: {
      ...EMPTY_TRANSACTION_FIELDS,
      type: 'expense',
      accountId,
      amountMinor: 0,
      currency,
      date: today,
    },
    toValues: () => ({
      balance: '',
      isBalanceNegative: isShownNegative(recordedMinor, isLiability),
    }),
    getSchema: () => createAdjustmentSchema(ledger, account, today),
    isPrivate: () => account.private,
  });
  const realMinor = createBalanceSchema(account).safeParse(values).data ?? null;

  return (
    <FormSheet title={t('accountDetail.adjustment.title')} formActions={formActions}>
      <Text variant="accountName">{account.name}</Text>
      <AmountField
        {...useField(form, 'balance')}
        label={t(`accountDetail.adjustment.${isLiability ? 'realAmountOwed' : 'realBalance'}`)}
        icon="cash-outline"
        currency={currency}
        sign={useField(form, 'isBalanceNegative')}
        autoFocus
      />
      <FigurePanel>
        <AmountRow name="recordedBalance" amountMinor={recordedMinor} currency={currency} />
        <AmountRow name="newBalance" amountMinor={realMinor} currency={currency} />
        <Divider />
        <AmountRow
          name="difference"
          amountMinor={subtractKnownAmounts(realMinor, recordedMinor)}
          currency={currency}
          signDisplay="always"
        />
      </FigurePanel>
      <Text variant="caption" color="textSecondary">
        {t('accountDetail.adjustment.explanation')}
      </Text>
    </FormSheet>
  );
}

interface AmountRowProps {
  name: 'recordedBalance' | 'newBalance' | 'difference';
  /** Null while the field holds no amount. */
  amountMinor: number | null;
  currency: string;
  signDisplay?: SignDisplay;
}

function AmountRow({ name, amountMinor, ...amountProps }: AmountRowProps): ReactElement {
  return (
    <Row testID={name} style={styles.amountRow}>
      <Column fill>
        <Text color="textSecondary">{t(`accountDetail.adjustment.${name}`)}</Text>
      </Column>
      {amountMinor === null ? (
        <Text color="textSecondary">–</Text>
      ) : (
        <Amount amountMinor={amountMinor} {...amountProps} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ amountRow: { minHeight: spacing.xl } });
