import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AmountInput } from './AmountInput';
import type { EntrySectionProps } from './types';
import { getBalances } from '../../domain/balances';
import { useCurrencyColor, useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import { ACCOUNT_ICONS } from '../../theme/icons';
import { createStylesHook } from '../../theme/theme';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { formatAmount } from '../../utils/format';
import { IconButton } from '../Button';
import { Icon, IconDisc } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAccountPicker } from '../fields/AccountField';
import { FieldError } from '../fields/FieldFrame';

/** The two sides of a transfer. Between currencies, the destination has its own amount. */
export function TransferCards({ values, entry, editor, isNew }: EntrySectionProps): ReactElement {
  const styles = useStyles();
  const { accountId, amount, currency, receivedAmount, toCurrency } = entry;
  const toAccountId = entry.toAccountId ?? '';
  const sourceColor = useCurrencyColor(currency);
  const destinationColor = useCurrencyColor(toCurrency ?? currency);

  // Each amount stays with its currency.
  const swapAccounts = (): void =>
    editor.update({
      accountId: toAccountId,
      toAccountId: accountId,
      ...(receivedAmount !== null && {
        amount: receivedAmount,
        receivedAmount:
          values.receivedAmount === null && receivedAmount !== '' ? null : amount || null,
      }),
    });
  const selectSource = (id: string): void =>
    id === toAccountId ? swapAccounts() : editor.update({ accountId: id });
  const selectDestination = (id: string): void =>
    id === accountId && toAccountId ? swapAccounts() : editor.update({ toAccountId: id });

  return (
    <View>
      <AccountSide
        label={t('entry.from')}
        accountId={accountId}
        onChange={selectSource}
        error={editor.getError('accountId') ?? editor.getError('amount')}
      >
        <AmountInput
          label={t('entry.amount')}
          variant="card"
          color={sourceColor}
          value={amount}
          onChange={(text) => editor.update({ amount: text })}
          currency={currency}
          autoFocus={isNew}
        />
      </AccountSide>
      <View style={styles.swapButton}>
        <IconButton
          icon="swap-vertical"
          label={t('entry.swapAccounts')}
          fill="tabBar"
          onPress={swapAccounts}
        />
      </View>
      <AccountSide
        label={t('entry.to')}
        caption={toCurrency ? t('entry.toWithAmount') : undefined}
        accountId={toAccountId}
        onChange={selectDestination}
        error={editor.getError('toAccountId') ?? editor.getError('receivedAmount')}
      >
        {toCurrency && (
          <AmountInput
            label={t('entry.receivedAmount')}
            variant="card"
            color={destinationColor}
            value={receivedAmount ?? ''}
            onChange={(text) => editor.update({ receivedAmount: text })}
            currency={toCurrency}
            selectTextOnFocus
          />
        )}
      </AccountSide>
    </View>
  );
}

interface AccountSideProps extends PropsWithChildren {
  label: string;
  caption?: string;
  accountId: string;
  onChange: (accountId: string) => void;
  error: string | undefined;
}

function AccountSide({
  label,
  caption = label,
  accountId,
  onChange,
  error,
  children,
}: AccountSideProps): ReactElement {
  const styles = useStyles();
  const ledger = useLedger();
  const account = ledger.accounts.get(accountId);
  const color = useCurrencyColor(account?.currency ?? '');
  const picker = useAccountPicker({ label, value: accountId, onChange });
  const name = account?.name ?? t('common.choose');

  return (
    <View style={[styles.card, error !== undefined && styles.invalid]}>
      <Touchable aria-label={`${label}: ${name}`} onPress={picker.open} style={styles.account}>
        <IconDisc icon={ACCOUNT_ICONS[account?.type ?? 'other']} color={color} size={36} />
        <Column fill>
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
          <Row align="baseline" wrap style={styles.nameRow}>
            <Text variant="label" color={account ? 'text' : 'textSecondary'} style={styles.name}>
              {name}
            </Text>
            {account && (
              <Text variant="small" color="textSecondary">
                {formatAmount(getBalances(ledger).get(accountId) ?? 0)}
              </Text>
            )}
          </Row>
        </Column>
        <Icon icon="chevron-down" color="textSecondary" size={18} />
      </Touchable>
      {children}
      {error && <FieldError message={error} />}
      {picker.sheet}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
  account: { minHeight: sizes.field, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameRow: { columnGap: spacing.sm, rowGap: 0 },
  name: { flexShrink: 1 },
  swapButton: {
    zIndex: 1,
    alignSelf: 'center',
    marginVertical: -spacing.lg,
    borderRadius: radius.round,
    boxShadow: shadows.disc,
  },
}));
