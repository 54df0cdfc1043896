import { z } from 'zod';

import { isShownNegative, toSignedBalance } from './balanceSign';
import { MAX_BALANCE_MINOR } from '../../domain/money';
import { ACCOUNT_TYPES } from '../../domain/records';
import type { Fields } from '../../domain/writes';
import { createAmountSchema, nameSchema } from '../../utils/fieldSchemas';
import { toAmountInput } from '../../utils/format';

export const accountFormSchema = z
  .object({
    name: nameSchema,
    type: z.enum(ACCOUNT_TYPES),
    currency: z.string(),
    isLiability: z.boolean(),
    shared: z.boolean(),
    private: z.boolean(),
    balance: createAmountSchema({ maxMinor: MAX_BALANCE_MINOR, allowsZero: true }),
    isBalanceNegative: z.boolean(),
  })
  .transform(({ balance, isBalanceNegative, ...fields }) => ({
    ...fields,
    openingBalanceMinor: toSignedBalance(balance, isBalanceNegative, fields.isLiability),
  }));

export type AccountValues = z.input<typeof accountFormSchema>;

export function buildDefaultAccount(currency: string): Fields['accounts'] {
  return {
    name: '',
    type: 'bank',
    currency,
    openingBalanceMinor: 0,
    isLiability: false,
    shared: false,
    private: false,
    archived: false,
  };
}

export function toAccountValues({
  openingBalanceMinor,
  archived,
  ...fields
}: Fields['accounts']): AccountValues {
  return {
    ...fields,
    balance: toAmountInput(openingBalanceMinor),
    isBalanceNegative: isShownNegative(openingBalanceMinor, fields.isLiability),
  };
}
