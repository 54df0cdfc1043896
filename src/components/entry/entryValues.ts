// The form values that a transaction shares with the template of a recurring rule.
import { z } from 'zod';

import { getOtherCurrency } from '../../domain/accounts';
import { findCategory } from '../../domain/categories';
import type { Ledger } from '../../domain/ledger';
import { convertCurrency, findRateOn, type RateHistory } from '../../domain/rates';
import {
  MAX_NAME_LENGTH,
  TRANSACTION_TYPES,
  type Profile,
  type TransactionType,
} from '../../domain/records';
import type { EntryFields } from '../../domain/writes';
import { t } from '../../locales';
import {
  accountIdSchema,
  createAmountSchema,
  createTextSchema,
  noteSchema,
  readAmountInput,
} from '../../utils/fieldSchemas';
import { toAmountInput } from '../../utils/format';

/** What the user typed and chose, including values that the current `type` does not use. */
export interface EntryValues {
  type: TransactionType;
  amount: string;
  accountId: string;
  toAccountId: string | null;
  /** Null until the user edits it, and meanwhile suggested from the reference rate. */
  receivedAmount: string | null;
  categoryId: string | null;
  /** A payee's last category never replaces a chosen one. */
  isCategoryChosen: boolean;
  payeeName: string;
  note: string;
  isRemittance: boolean;
  /** The currency of an existing remittance, which stays one after host and home are swapped. */
  remittanceCurrency: string | null;
}

export interface EntryContext {
  ledger: Ledger;
  profile: Profile;
  rateHistory: RateHistory | null;
  /** For a loan payment or an adjustment, which cannot become a remittance either. */
  isTypeFixed?: boolean;
  /** Accepts only accounts in this currency. */
  fixedCurrency?: string;
}

/** The values as shown and saved. One that does not apply to the entry is null. */
export type ResolvedEntry = z.input<typeof entrySchema> & {
  /** The currency of the received amount. */
  toCurrency: string | null;
  /** The currency in which the entry would arrive if it were marked as a remittance. */
  remittanceToCurrency: string | null;
};

export const entrySchema = z.object({
  type: z.enum(TRANSACTION_TYPES),
  amount: createAmountSchema(),
  currency: z.string(),
  accountId: accountIdSchema,
  toAccountId: z.string().min(1, t('entry.destinationRequired')).nullable(),
  receivedAmount: createAmountSchema().nullable(),
  categoryId: z.string().nullable(),
  payeeName: createTextSchema(MAX_NAME_LENGTH),
  note: noteSchema,
  isRemittance: z.boolean(),
});

export function toEntryValues(fields: EntryFields): EntryValues {
  return {
    type: fields.type,
    amount: toAmountInput(fields.amountMinor),
    accountId: fields.accountId,
    toAccountId: fields.toAccountId,
    receivedAmount: toAmountInput(fields.toAmountMinor) || null,
    categoryId: fields.categoryId,
    isCategoryChosen: fields.categoryId !== null,
    payeeName: fields.payeeName ?? '',
    note: fields.note,
    isRemittance: fields.isRemittance,
    remittanceCurrency: fields.isRemittance ? fields.currency : null,
  };
}

export function toEntryFields({
  amount,
  receivedAmount,
  payeeName,
  ...fields
}: z.output<typeof entrySchema>): EntryFields {
  return {
    ...fields,
    amountMinor: amount,
    toAmountMinor: receivedAmount,
    payeeName: payeeName || null,
  };
}

/** A deleted account or category resolves as unset. `rateDate` selects the suggestion's rate. */
export function resolveEntry(
  values: EntryValues,
  { ledger, profile, rateHistory, isTypeFixed, fixedCurrency }: EntryContext,
  rateDate: string,
): ResolvedEntry {
  const { type, amount, payeeName, note } = values;
  const account = ledger.accounts.get(values.accountId);
  const currency = fixedCurrency ?? account?.currency ?? profile.hostCurrency;
  const destination =
    type === 'transfer' && values.toAccountId !== values.accountId
      ? ledger.accounts.get(values.toAccountId ?? '')
      : undefined;
  const category = findCategory(ledger.categories, values.categoryId);

  const allowsRemittance =
    type === 'expense' &&
    !isTypeFixed &&
    [profile.hostCurrency, values.remittanceCurrency].includes(currency);
  const remittanceToCurrency = allowsRemittance ? getOtherCurrency(profile, currency) : null;
  const isRemittance = values.isRemittance && remittanceToCurrency !== null;
  const arrivalCurrency = isRemittance ? remittanceToCurrency : (destination?.currency ?? null);
  const toCurrency = arrivalCurrency === currency ? null : arrivalCurrency;

  const rate = findRateOn(rateHistory, rateDate);
  const receivedAmount =
    toCurrency &&
    (values.receivedAmount ??
      toAmountInput(convertCurrency(readAmountInput(amount) ?? 0, currency, toCurrency, rate)));

  return {
    type,
    amount,
    currency,
    accountId: account?.currency === currency ? account.id : '',
    toAccountId: type === 'transfer' ? (destination?.id ?? '') : null,
    receivedAmount,
    categoryId: category?.kind === type ? category.id : null,
    payeeName,
    note,
    isRemittance,
    toCurrency,
    remittanceToCurrency,
  };
}
