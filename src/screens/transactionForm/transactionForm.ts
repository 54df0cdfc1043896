import { z } from 'zod';

import {
  entrySchema,
  resolveEntry,
  toEntryFields,
  toEntryValues,
  type EntryContext,
  type EntryValues,
} from '../../components/entry/entryValues';
import type { ReceiptChange } from '../../database/receiptQueue';
import type { Ledger } from '../../domain/ledger';
import type { LoanStatus } from '../../domain/loanStatus';
import { getVisibleLedger, usesPrivateAccount } from '../../domain/visibility';
import type { TransactionFields } from '../../domain/writes';
import { t } from '../../locales';
import { createAmountSchema, dateSchema } from '../../utils/fieldSchemas';
import { toAmountInput } from '../../utils/format';

export interface TransactionValues extends EntryValues {
  date: string;
  interest: string;
  /** Null while the receipt is untouched. */
  receipt: ReceiptChange | null;
  isPickingReceipt: boolean;
}

const transactionSchema = entrySchema
  .extend({ date: dateSchema, interest: createAmountSchema({ allowsZero: true }).nullable() })
  .refine(({ amount, interest }) => (interest ?? 0) <= amount, {
    path: ['interest'],
    error: t('entry.interestTooLarge'),
  });

/** `loanStatus` is the loan of an installment. Without it, the form has no interest field. */
export function createTransactionSchema(
  context: EntryContext,
  loanStatus: LoanStatus | undefined,
): z.ZodType<Partial<TransactionFields>, TransactionValues> {
  return z
    .custom<TransactionValues>()
    .transform((values): z.input<typeof transactionSchema> => ({
      ...resolveEntry(values, context, values.date),
      date: values.date,
      interest: loanStatus ? values.interest : null,
    }))
    .pipe(transactionSchema)
    .transform(({ date, interest, ...entry }) => ({
      ...toEntryFields(entry),
      date,
      ...(interest !== null && { interestMinor: interest }),
    }));
}

/** `calculatedInterestMinor` fills the interest field of a payment that stores none. */
export function toTransactionValues(
  fields: TransactionFields,
  calculatedInterestMinor = 0,
): TransactionValues {
  return {
    ...toEntryValues(fields),
    date: fields.date,
    receipt: null,
    isPickingReceipt: false,
    interest: toAmountInput(fields.interestMinor ?? calculatedInterestMinor),
  };
}

/**
 * A copy of a private transaction, or a payment on a private loan, shows private values whichever
 * account is chosen. `ledger` must include private records.
 */
export function isPresetPrivate(ledger: Ledger, preset: Partial<TransactionFields> = {}): boolean {
  if (usesPrivateAccount(ledger, preset)) return true;
  const { loanId } = preset;
  return !!loanId && ledger.loans.has(loanId) && !getVisibleLedger(ledger, false).loans.has(loanId);
}
