import { parseISO } from 'date-fns';

import { createEmptyChanges, indexById, type LedgerChanges } from '../../domain/ledger';
import type { Account, Transaction } from '../../domain/records';
import { HIDDEN_ACCOUNT_ID } from '../../domain/visibility';
import type { Schemas } from '../api/client';

export type SharedPage = Schemas['SharedPage'];

/** Converts a complete download. Fields that a viewer does not receive get neutral values. */
export function toSharedRecords(pages: readonly SharedPage[]): LedgerChanges {
  const addCreatedAt = <Row>(row: Row): Row & { createdAt: number } => ({ ...row, createdAt: 0 });
  return {
    ...createEmptyChanges(),
    accounts: indexById(pages.flatMap((page) => page.accounts.map(toAccount))),
    categories: indexById(pages.flatMap((page) => page.categories.map(addCreatedAt))),
    payees: indexById(pages.flatMap((page) => page.payees.map(addCreatedAt))),
    transactions: indexById(pages.flatMap((page) => page.transactions.map(toTransaction))),
  };
}

function toAccount(row: SharedPage['accounts'][number]): Account {
  return { ...row, createdAt: parseISO(row.createdAt).getTime(), shared: true, private: false };
}

function toTransaction(row: SharedPage['transactions'][number]): Transaction {
  return {
    ...row,
    createdAt: parseISO(row.createdAt).getTime(),
    accountId: row.accountId ?? HIDDEN_ACCOUNT_ID,
    toAccountId: row.type === 'transfer' ? (row.toAccountId ?? HIDDEN_ACCOUNT_ID) : null,
    loanId: null,
    interestMinor: null,
    isPrepayment: false,
    recurringId: null,
    receiptId: null,
  };
}
