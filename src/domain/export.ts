import { unparse } from 'papaparse';

import { getReceivedAmount, getSignedAmount } from './balances';
import { findCategory } from './categories';
import { INDEXED_COLLECTIONS, type Ledger } from './ledger';
import { toDecimalText } from './money';
import type { Account, Transaction } from './records';
import { filterTransactions } from './transactionList';

const JSON_EXPORT_VERSION = 1;

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would run as a formula. A plain negative amount is not one. */
const FORMULA = /^(?!-\d+\.\d{2}$)\s*[=+\-@\t\r＝＋－＠]/;

const CSV_COLUMNS = [
  'Date',
  'Type',
  'Account',
  'Amount',
  'Currency',
  'Parent category',
  'Category',
  'Payee',
  'Note',
  'Other account',
  'Received by relative',
  'Account ID',
  'Transaction ID',
];

/**
 * Returns one row for each side of each transaction, oldest first. An account's opening balance plus
 * its rows' amounts is its balance. The format does not depend on the locale.
 */
export function buildCsvExport(ledger: Ledger): string {
  const rows = listOldestFirst(ledger).flatMap((transaction) => {
    const source = ledger.accounts.get(transaction.accountId);
    const destination = ledger.accounts.get(transaction.toAccountId ?? '');
    const sides: Side[] = [];
    if (source) {
      sides.push({
        account: source,
        otherAccount: destination,
        amountMinor: getSignedAmount(transaction),
      });
    }
    if (destination) {
      sides.push({
        account: destination,
        otherAccount: source,
        amountMinor: getReceivedAmount(transaction),
      });
    }
    return sides.map((side) => buildCsvRow(ledger, transaction, side));
  });
  return BYTE_ORDER_MARK + unparse([CSV_COLUMNS, ...rows], { escapeFormulae: FORMULA });
}

/** Returns every record of `ledger`. Of the profile it takes only the currencies, never the PIN. */
export function buildJsonExport(ledger: Ledger, exportDate: string): string {
  const document = {
    format: 'two-shores',
    version: JSON_EXPORT_VERSION,
    exportDate,
    profile: {
      hostCurrency: ledger.profile?.hostCurrency,
      homeCurrency: ledger.profile?.homeCurrency,
    },
    ...Object.fromEntries(INDEXED_COLLECTIONS.map((name) => [name, [...ledger[name].values()]])),
    transactions: listOldestFirst(ledger).map((transaction) =>
      clearDanglingReferences(ledger, transaction),
    ),
  };
  return JSON.stringify(document, null, 2);
}

interface Side {
  account: Account;
  otherAccount: Account | undefined;
  amountMinor: number;
}

function listOldestFirst(ledger: Ledger): Transaction[] {
  return filterTransactions(ledger, {}).reverse();
}

function buildCsvRow(
  ledger: Ledger,
  transaction: Transaction,
  { account, otherAccount, amountMinor }: Side,
): string[] {
  const category = findCategory(ledger.categories, transaction.categoryId);
  return [
    transaction.date,
    transaction.isAdjustment ? 'adjustment' : transaction.type,
    account.name,
    toDecimalText(amountMinor),
    account.currency,
    findCategory(ledger.categories, category?.parentId ?? null)?.name ?? '',
    category?.name ?? '',
    ledger.payees.get(transaction.payeeId ?? '')?.name ?? '',
    transaction.note,
    otherAccount?.name ?? '',
    transaction.isRemittance ? toDecimalText(getReceivedAmount(transaction)) : '',
    account.id,
    transaction.id,
  ];
}

/** A payment of a hidden loan must read as a plain expense, or it would reveal that loan. */
function clearDanglingReferences(ledger: Ledger, transaction: Transaction): Transaction {
  const keepIfPresent = (
    records: ReadonlyMap<string, unknown>,
    id: string | null,
  ): string | null => (id && records.has(id) ? id : null);
  const loanId = keepIfPresent(ledger.loans, transaction.loanId);
  return {
    ...transaction,
    categoryId: keepIfPresent(ledger.categories, transaction.categoryId),
    payeeId: keepIfPresent(ledger.payees, transaction.payeeId),
    recurringId: keepIfPresent(ledger.recurringRules, transaction.recurringId),
    ...(loanId ? {} : { loanId, interestMinor: null, isPrepayment: false }),
  };
}
