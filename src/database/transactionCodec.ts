// Opening the app parses every stored transaction, so a month is stored compactly: rows are tuples,
// repeated strings are indexes into one table, and uncommon fields appear only when set.
import type { Transaction, TransactionType } from '../domain/records';

const UNCOMMON_FIELD_DEFAULTS = {
  toAccountId: null,
  toAmountMinor: null,
  isRemittance: false,
  isAdjustment: false,
  loanId: null,
  interestMinor: null,
  isPrepayment: false,
  recurringId: null,
  receiptId: null,
} satisfies Partial<Transaction>;

type UncommonFields = Partial<Pick<Transaction, keyof typeof UNCOMMON_FIELD_DEFAULTS>>;

type EncodedRow = [
  id: string,
  createdAt: number,
  amountMinor: number,
  note: string,
  typeIndex: number,
  dateIndex: number,
  currencyIndex: number,
  accountIndex: number,
  categoryIndex: number,
  payeeIndex: number,
  uncommonFields?: UncommonFields,
];

export interface EncodedTransactions {
  strings: (string | null)[];
  rows: EncodedRow[];
}

export function encodeTransactions(transactions: readonly Transaction[]): EncodedTransactions {
  const indexes = new Map<string | null, number>();
  const intern = (value: string | null): number => {
    if (!indexes.has(value)) indexes.set(value, indexes.size);
    return indexes.get(value)!;
  };
  const rows = transactions.map((transaction) => {
    const row: EncodedRow = [
      transaction.id,
      transaction.createdAt,
      transaction.amountMinor,
      transaction.note,
      intern(transaction.type),
      intern(transaction.date),
      intern(transaction.currency),
      intern(transaction.accountId),
      intern(transaction.categoryId),
      intern(transaction.payeeId),
    ];
    const uncommonFields = pickUncommonFields(transaction);
    if (uncommonFields) row.push(uncommonFields);
    return row;
  });
  return { strings: [...indexes.keys()], rows };
}

/** Throws if the argument does not have the shape that encodeTransactions produces. */
export function decodeTransactions({ strings, rows }: EncodedTransactions): Transaction[] {
  return rows.map((row) => {
    // One object literal gives every row the same shape, which is several times faster than spreading.
    const transaction: Transaction = {
      id: row[0],
      createdAt: row[1],
      amountMinor: row[2],
      note: row[3],
      type: strings[row[4]] as TransactionType,
      date: strings[row[5]] as string,
      currency: strings[row[6]] as string,
      accountId: strings[row[7]] as string,
      categoryId: strings[row[8]] as string | null,
      payeeId: strings[row[9]] as string | null,
      toAccountId: null,
      toAmountMinor: null,
      isRemittance: false,
      isAdjustment: false,
      loanId: null,
      interestMinor: null,
      isPrepayment: false,
      recurringId: null,
      receiptId: null,
    };
    if (!Number.isInteger(transaction.amountMinor) || transaction.payeeId === undefined) {
      throw new Error(`Stored transaction ${transaction.id} is malformed`);
    }
    return row[10] ? Object.assign(transaction, row[10]) : transaction;
  });
}

const UNCOMMON_FIELD_NAMES = Object.keys(UNCOMMON_FIELD_DEFAULTS) as (keyof UncommonFields)[];

function pickUncommonFields(transaction: Transaction): UncommonFields | null {
  const names = UNCOMMON_FIELD_NAMES.filter(
    (name) => transaction[name] !== UNCOMMON_FIELD_DEFAULTS[name],
  );
  return names.length > 0
    ? Object.fromEntries(names.map((name) => [name, transaction[name]]))
    : null;
}
