import { z } from 'zod';

import { toSignedBalance } from './balanceSign';
import { buildAdjustmentFields } from '../../domain/accountUsage';
import type { Ledger } from '../../domain/ledger';
import { MAX_AMOUNT_MINOR, MAX_BALANCE_MINOR } from '../../domain/money';
import type { Account } from '../../domain/records';
import type { TransactionFields } from '../../domain/writes';
import { t } from '../../locales';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { formatMoney } from '../../utils/format';

export type AdjustmentValues = { balance: string; isBalanceNegative: boolean };

/** Reads the signed balance. For a liability the field holds the amount owed. */
export function createBalanceSchema(account: Account): z.ZodType<number, AdjustmentValues> {
  return z
    .object({
      // An empty field must not read as zero, which would wipe the balance.
      balance: z
        .string()
        .trim()
        .min(1, t('validation.amountRequired'))
        .pipe(createAmountSchema({ maxMinor: MAX_BALANCE_MINOR, allowsZero: true })),
      isBalanceNegative: z.boolean(),
    })
    .transform(({ balance, isBalanceNegative }) =>
      toSignedBalance(balance, isBalanceNegative, account.isLiability),
    );
}

export function createAdjustmentSchema(
  ledger: Ledger,
  account: Account,
  today: string,
): z.ZodType<TransactionFields, AdjustmentValues> {
  return createBalanceSchema(account).transform((balanceMinor, context) => {
    const fields = buildAdjustmentFields(ledger, account, balanceMinor, today);
    if (fields && fields.amountMinor <= MAX_AMOUNT_MINOR) return fields;
    const limit = formatMoney(MAX_AMOUNT_MINOR, account.currency);
    const message = fields
      ? t('accountDetail.adjustment.tooLarge', { limit })
      : t('accountDetail.adjustment.unchanged');
    context.addIssue({ code: 'custom', path: ['balance'], message });
    return z.NEVER;
  });
}
