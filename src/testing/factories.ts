// Builders of valid records. A test passes only the fields that matter to it.
import {
  applyChanges,
  EMPTY_LEDGER,
  indexById,
  type Ledger,
  type LedgerChanges,
} from '../domain/ledger';
import type { RateHistory } from '../domain/rates';
import type {
  Account,
  Budget,
  Category,
  Collection,
  Entry,
  Loan,
  Payee,
  Profile,
  Records,
  RecurringRule,
  Transaction,
} from '../domain/records';

let recordCount = 0;

function buildIdentity(prefix: string) {
  recordCount += 1;
  return { id: `${prefix}-${recordCount}`, createdAt: recordCount };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    hostCurrency: 'EUR',
    homeCurrency: 'INR',
    pinHash: null,
    pinSalt: null,
    pinLength: null,
    ...fields,
  };
}

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    ...buildIdentity('account'),
    name: 'Main account',
    type: 'bank',
    currency: 'EUR',
    openingBalanceMinor: 0,
    isLiability: false,
    shared: false,
    private: false,
    archived: false,
    ...fields,
  };
}

export function buildCategory(fields: Partial<Category> = {}): Category {
  return {
    ...buildIdentity('category'),
    name: 'Groceries',
    kind: 'expense',
    parentId: null,
    icon: 'cart',
    color: 'red',
    ...fields,
  };
}

export function buildPayee(fields: Partial<Payee> = {}): Payee {
  return { ...buildIdentity('payee'), name: 'Corner market', ...fields };
}

export function buildBudget(category: Category, fields: Partial<Budget> = {}): Budget {
  return {
    ...buildIdentity('budget'),
    categoryId: category.id,
    currency: 'EUR',
    limitMinor: 100_00,
    month: null,
    ...fields,
  };
}

export function buildLoan(account: Account, fields: Partial<Loan> = {}): Loan {
  return {
    ...buildIdentity('loan'),
    name: 'Car loan',
    currency: account.currency,
    principalMinor: 12_000_00,
    annualRatePct: '12',
    termMonths: 12,
    startDate: '2026-12-05',
    accountId: account.id,
    priorInstallmentCount: 0,
    openingBalanceMinor: null,
    ...fields,
  };
}

export function buildEntry(account: Account, fields: Partial<Entry> = {}): Entry {
  return {
    type: 'expense',
    accountId: account.id,
    toAccountId: null,
    amountMinor: 12_50,
    toAmountMinor: null,
    currency: account.currency,
    categoryId: null,
    payeeId: null,
    note: '',
    isRemittance: false,
    ...fields,
  };
}

export function buildTransaction(account: Account, fields: Partial<Transaction> = {}): Transaction {
  return {
    ...buildIdentity('transaction'),
    ...buildEntry(account),
    date: '2027-01-10',
    isAdjustment: false,
    loanId: null,
    interestMinor: null,
    isPrepayment: false,
    recurringId: null,
    receiptId: null,
    ...fields,
  };
}

export function buildTransfer(
  source: Account,
  destination: Account,
  fields: Partial<Transaction> = {},
): Transaction {
  return buildTransaction(source, { type: 'transfer', toAccountId: destination.id, ...fields });
}

export function buildRecurringRule(
  account: Account,
  fields: Partial<RecurringRule> = {},
): RecurringRule {
  return {
    ...buildIdentity('rule'),
    template: buildEntry(account),
    frequency: 'monthly',
    startDate: '2027-01-01',
    endDate: null,
    nextDue: '2027-01-01',
    status: 'active',
    ...fields,
  };
}

export type LedgerRecords = { [C in Collection]?: Records[C][] } & { profile?: Profile };

export function buildLedger(records: LedgerRecords = {}): Ledger {
  return applyChanges(EMPTY_LEDGER, buildChanges(records));
}

export function buildChanges(records: LedgerRecords): LedgerChanges {
  return {
    profile: records.profile ?? buildProfile(),
    accounts: indexById(records.accounts ?? []),
    categories: indexById(records.categories ?? []),
    payees: indexById(records.payees ?? []),
    budgets: indexById(records.budgets ?? []),
    loans: indexById(records.loans ?? []),
    recurringRules: indexById(records.recurringRules ?? []),
    transactions: indexById(records.transactions ?? []),
  };
}

/** `ratesByDate` holds units of `quote` for one EUR, oldest first. */
export function buildRateHistory(ratesByDate: Record<string, string>, quote = 'INR'): RateHistory {
  return {
    base: 'EUR',
    quote,
    rates: Object.entries(ratesByDate).map(([rateDate, rate]) => ({ rateDate, rate })),
  };
}
