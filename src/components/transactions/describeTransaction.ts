import { getAccountEffect, getSignedAmount } from '../../domain/balances';
import { findCategory } from '../../domain/categories';
import type { Ledger } from '../../domain/ledger';
import type { Transaction } from '../../domain/records';
import { HIDDEN_ACCOUNT_ID } from '../../domain/visibility';
import { t } from '../../locales';
import { getCategoryIconStyle, type IconName } from '../../theme/icons';
import { formatMoney } from '../../utils/format';

/** Holds only primitives, so that a memoized row can compare it shallowly. */
export interface TransactionDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  iconColor: string;
  signedAmountMinor: number;
  currency: string;
  /** The amount on the other side of an exchange between currencies. */
  counterAmountText?: string;
  showsConversion?: boolean;
}

export interface DescriptionOptions {
  /** Describes the transaction as this account sees it. */
  accountId?: string | null;
  /** A transfer into these accounts from any other reads as incoming. */
  accountIds?: ReadonlySet<string | null>;
  /** Names the side of a transfer that the ledger does not hold. */
  hiddenAccountLabel?: string;
}

export function describeTransaction(
  ledger: Ledger,
  transaction: Transaction,
  options: DescriptionOptions = {},
): TransactionDescription {
  if (transaction.type === 'transfer') return describeTransfer(ledger, transaction, options);

  const { currency, toAmountMinor, loanId, type } = transaction;
  const accountName = options.accountId ? null : ledger.accounts.get(transaction.accountId)?.name;
  const amount = {
    signedAmountMinor: getSignedAmount(transaction),
    currency,
    showsConversion: currency === ledger.profile?.homeCurrency,
  };
  if (transaction.isAdjustment) {
    return {
      ...amount,
      title: t('transactions.adjustment'),
      subtitle: accountName ?? t('transactions.adjustmentDetail'),
      icon: 'options-outline',
      iconColor: 'textSecondary',
    };
  }

  const category = findCategory(ledger.categories, transaction.categoryId) ?? null;
  const loan = loanId ? ledger.loans.get(loanId) : undefined;
  const { icon, color } = getCategoryIconStyle(category);
  const receivedCurrency = amount.showsConversion
    ? ledger.profile?.hostCurrency
    : ledger.profile?.homeCurrency;
  return {
    ...amount,
    title:
      loan?.name ??
      findPayeeName(ledger, transaction) ??
      (transaction.note || t(`transactions.${transaction.isRemittance ? 'sentHome' : type}`)),
    subtitle: [category?.name ?? t('common.uncategorized'), accountName]
      .filter(Boolean)
      .join(' · '),
    icon: loan && !category ? 'business' : icon,
    iconColor: color,
    counterAmountText:
      toAmountMinor !== null && receivedCurrency
        ? `→\u00a0${formatMoney(toAmountMinor, receivedCurrency)}`
        : undefined,
  };
}

function describeTransfer(
  ledger: Ledger,
  transfer: Transaction,
  {
    accountId,
    accountIds,
    hiddenAccountLabel = t('transactions.privateAccount'),
  }: DescriptionOptions,
): TransactionDescription {
  const [source, destination] = [transfer.accountId, transfer.toAccountId!].map((id) => ({
    name: ledger.accounts.get(id)?.name ?? hiddenAccountLabel,
    currency: ledger.accounts.get(id)?.currency ?? transfer.currency,
    amountMinor: getAccountEffect(transfer, id),
  })) as [TransferSide, TransferSide];
  const isIncoming =
    transfer.toAccountId === accountId ||
    transfer.accountId === HIDDEN_ACCOUNT_ID ||
    (accountIds?.has(transfer.toAccountId) && !accountIds.has(transfer.accountId));
  const [ownSide, otherSide] = isIncoming ? [destination, source] : [source, destination];
  return {
    title: findPayeeName(ledger, transfer) ?? t('transactions.transfer'),
    subtitle: accountId
      ? t(`transactions.${isIncoming ? 'fromAccount' : 'toAccount'}`, { name: otherSide.name })
      : t('transactions.route', { source: source.name, destination: destination.name }),
    icon: 'swap-horizontal',
    iconColor: 'homeCurrency',
    signedAmountMinor: ownSide.amountMinor,
    currency: ownSide.currency,
    counterAmountText:
      otherSide.currency === ownSide.currency
        ? undefined
        : formatMoney(otherSide.amountMinor, otherSide.currency, 'always'),
  };
}

interface TransferSide {
  name: string;
  currency: string;
  amountMinor: number;
}

function findPayeeName(ledger: Ledger, { payeeId }: Transaction): string | undefined {
  return payeeId ? ledger.payees.get(payeeId)?.name : undefined;
}
