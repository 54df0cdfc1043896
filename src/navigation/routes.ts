import type { ComponentType } from 'react';

import type { ScreenProps, StackParams } from './types';
import { AccountDetailScreen } from '../screens/accounts/AccountDetailScreen';
import { AccountFormScreen } from '../screens/accounts/AccountFormScreen';
import { BalanceAdjustmentScreen } from '../screens/accounts/BalanceAdjustmentScreen';
import { BudgetFormScreen } from '../screens/budgets/BudgetFormScreen';
import { BudgetsScreen } from '../screens/budgets/BudgetsScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryFormScreen } from '../screens/categories/CategoryFormScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { LoanDetailScreen } from '../screens/loans/LoanDetailScreen';
import { LoanFormScreen } from '../screens/loans/LoanFormScreen';
import { LoansScreen } from '../screens/loans/LoansScreen';
import { PrepaymentFormScreen } from '../screens/loans/PrepaymentFormScreen';
import { PayeeFormScreen } from '../screens/payees/PayeeFormScreen';
import { PayeesScreen } from '../screens/payees/PayeesScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { PinPromptScreen } from '../screens/privateSpace/PinPromptScreen';
import { PrivateSpaceScreen } from '../screens/privateSpace/PrivateSpaceScreen';
import { RecurringRuleFormScreen } from '../screens/recurring/RecurringRuleFormScreen';
import { RecurringRulesScreen } from '../screens/recurring/RecurringRulesScreen';
import { RejectedWritesScreen } from '../screens/rejectedWrites/RejectedWritesScreen';
import { MonthlyReportScreen } from '../screens/reports/MonthlyReportScreen';
import { RateHistoryScreen } from '../screens/reports/RateHistoryScreen';
import { RemittancesScreen } from '../screens/reports/RemittancesScreen';
import { DevicesScreen } from '../screens/security/DevicesScreen';
import { PasskeysScreen } from '../screens/security/PasskeysScreen';
import { CurrenciesScreen } from '../screens/settings/CurrenciesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SharedAccountScreen } from '../screens/shared/SharedAccountScreen';
import { TransactionFormScreen } from '../screens/transactionForm/TransactionFormScreen';
import { FilteredTransactionsScreen } from '../screens/transactions/FilteredTransactionsScreen';

export type Routes = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

/** Screens that are pushed on the stack. iOS cannot push one while a sheet is open. */
export const PAGE_ROUTES: Routes = {
  // Accounts and transactions
  AccountDetail: AccountDetailScreen,
  FilteredTransactions: FilteredTransactionsScreen,

  // Planning
  Budgets: BudgetsScreen,
  Loans: LoansScreen,
  LoanDetail: LoanDetailScreen,
  RecurringRules: RecurringRulesScreen,

  // Reports
  MonthlyReport: MonthlyReportScreen,
  Remittances: RemittancesScreen,
  RateHistory: RateHistoryScreen,

  // Private space
  PrivateSpace: PrivateSpaceScreen,

  // Sharing
  SharedAccount: SharedAccountScreen,

  // Settings
  Settings: SettingsScreen,
  Currencies: CurrenciesScreen,
  Categories: CategoriesScreen,
  Payees: PayeesScreen,
  Privacy: PrivacyScreen,

  // Sync and security
  RejectedWrites: RejectedWritesScreen,
  Devices: DevicesScreen,
  Passkeys: PasskeysScreen,

  // Tools
  Export: ExportScreen,
  Plan: PlanScreen,
};

/** Forms, presented as sheets. */
export const SHEET_ROUTES: Routes = {
  // Accounts and transactions
  BalanceAdjustment: BalanceAdjustmentScreen,
  AccountForm: AccountFormScreen,
  TransactionForm: TransactionFormScreen,

  // Planning
  BudgetForm: BudgetFormScreen,
  LoanForm: LoanFormScreen,
  PrepaymentForm: PrepaymentFormScreen,
  RecurringRuleForm: RecurringRuleFormScreen,

  // Private space
  PinPrompt: PinPromptScreen,

  // Settings
  CategoryForm: CategoryFormScreen,
  PayeeForm: PayeeFormScreen,
};
