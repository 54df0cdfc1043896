import { z } from 'zod';

export const ACCOUNT_TYPES = [
  'bank',
  'cash',
  'card',
  'savings',
  'investment',
  'property',
  'other',
] as const;
export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export const CATEGORY_KINDS = ['expense', 'income'] as const;
export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

export const profileSchema = z.object({
  hostCurrency: z.string(),
  homeCurrency: z.string().nullable(),
  pinHash: z.string().nullable(),
  pinSalt: z.string().nullable(),
  pinLength: z.int().nullable(),
});

/** `createdAt` is in milliseconds since the epoch. */
const recordSchema = z.object({ id: z.string(), createdAt: z.number() });

const accountSchema = recordSchema.extend({
  name: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  currency: z.string(),
  openingBalanceMinor: z.int(),
  isLiability: z.boolean(),
  shared: z.boolean(),
  private: z.boolean(),
  archived: z.boolean(),
});

const categorySchema = recordSchema.extend({
  name: z.string(),
  kind: z.enum(CATEGORY_KINDS),
  parentId: z.string().nullable(),
  icon: z.string().nullable(),
  color: z.string().nullable(),
});

const payeeSchema = recordSchema.extend({ name: z.string() });

const budgetSchema = recordSchema.extend({
  categoryId: z.string(),
  currency: z.string(),
  limitMinor: z.int(),
  /** Null means every month. */
  month: z.string().nullable(),
});

const loanSchema = recordSchema.extend({
  name: z.string(),
  currency: z.string(),
  principalMinor: z.int(),
  annualRatePct: z.string(),
  termMonths: z.int(),
  startDate: z.string(),
  accountId: z.string(),
  /** Installments paid before tracking began. */
  priorInstallmentCount: z.int(),
  /** The balance when tracking began. Null means the balance that the schedule gives. */
  openingBalanceMinor: z.int().nullable(),
});

/** The fields that a transaction shares with the template of a recurring rule. */
const entrySchema = z.object({
  type: z.enum(TRANSACTION_TYPES),
  accountId: z.string(),
  toAccountId: z.string().nullable(),
  amountMinor: z.int(),
  /** The amount received in the other currency. Null within one currency. */
  toAmountMinor: z.int().nullable(),
  currency: z.string(),
  categoryId: z.string().nullable(),
  payeeId: z.string().nullable(),
  note: z.string(),
  /** An expense that arrives on a relative's account, in the profile's other currency. */
  isRemittance: z.boolean(),
});

const transactionSchema = recordSchema.extend({
  ...entrySchema.shape,
  date: z.string(),
  isAdjustment: z.boolean(),
  loanId: z.string().nullable(),
  interestMinor: z.int().nullable(),
  isPrepayment: z.boolean(),
  recurringId: z.string().nullable(),
  receiptId: z.string().nullable(),
});

const recurringRuleSchema = recordSchema.extend({
  template: entrySchema,
  frequency: z.enum(FREQUENCIES),
  startDate: z.string(),
  endDate: z.string().nullable(),
  nextDue: z.string(),
  status: z.enum(['active', 'paused', 'ended']),
});

export const RECORD_SCHEMAS = {
  accounts: accountSchema,
  categories: categorySchema,
  payees: payeeSchema,
  budgets: budgetSchema,
  loans: loanSchema,
  recurringRules: recurringRuleSchema,
  transactions: transactionSchema,
};

export type Profile = z.infer<typeof profileSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Payee = z.infer<typeof payeeSchema>;
export type Budget = z.infer<typeof budgetSchema>;
export type Loan = z.infer<typeof loanSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Transaction = z.infer<typeof transactionSchema>;
export type RecurringRule = z.infer<typeof recurringRuleSchema>;

export type AccountType = Account['type'];
export type TransactionType = Transaction['type'];
export type CategoryKind = Category['kind'];
export type Frequency = RecurringRule['frequency'];

export type Collection = keyof typeof RECORD_SCHEMAS;
export type Records = { [C in Collection]: z.infer<(typeof RECORD_SCHEMAS)[C]> };

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];
