import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Collection } from '../domain/records';
import type { Fields } from '../domain/writes';

export interface RecordFormParams<C extends Collection> {
  /** The record to edit. Without it, the form creates one. */
  id?: string;
  /** Replaces these fields in what the form opens with. */
  preset?: Partial<Fields[C]>;
  /** The ids of a new record, where two devices must arrive at the same ones. */
  identity?: { recordId: string; clientRequestId: string };
  /** The refused write that a successful save replaces. */
  rejectedSequence?: number;
}

/** `verify` only checks the PIN. `change` also sets the first one. */
export type PinPurpose = 'unlock' | 'verify' | 'change';

export type TabParams = {
  Home: undefined;
  Accounts: undefined;
  Transactions: undefined;
  Shared: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // Accounts and transactions
  AccountDetail: { id: string };
  AccountForm: RecordFormParams<'accounts'> | undefined;
  BalanceAdjustment: { accountId: string };
  TransactionForm: RecordFormParams<'transactions'> | undefined;
  FilteredTransactions: {
    title: string;
    month: string;
    categoryId: string | null;
    currency?: string;
  };

  // Planning
  Budgets: undefined;
  /** `month` is the month on screen, which a one-month budget applies to. */
  BudgetForm: (RecordFormParams<'budgets'> & { month?: string }) | undefined;
  Loans: undefined;
  LoanDetail: { id: string };
  LoanForm: RecordFormParams<'loans'> | undefined;
  PrepaymentForm: { loanId: string };
  RecurringRules: undefined;
  RecurringRuleForm: RecordFormParams<'recurringRules'> | undefined;

  // Reports
  MonthlyReport: { month: string } | undefined;
  Remittances: undefined;
  RateHistory: undefined;

  // Private space
  PrivateSpace: undefined;
  PinPrompt: { purpose: PinPurpose; promptId: string };

  // Sharing
  SharedAccount: { ownerUid: string; accountId: string };

  // Settings
  Settings: undefined;
  Currencies: undefined;
  Categories: undefined;
  Payees: undefined;
  Privacy: undefined;
  CategoryForm: RecordFormParams<'categories'> | undefined;
  PayeeForm: RecordFormParams<'payees'>;

  // Sync and security
  RejectedWrites: undefined;
  Devices: undefined;
  Passkeys: undefined;

  // Tools
  Export: undefined;
  Plan: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation.
    interface RootParamList extends StackParams {}
  }
}
