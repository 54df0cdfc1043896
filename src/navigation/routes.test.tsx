import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PAGE_ROUTES, SHEET_ROUTES } from './routes';
import { getMonth, toDateString } from '../domain/dates';
import {
  buildAccount,
  buildBudget,
  buildCategory,
  buildLedger,
  buildLoan,
  buildPayee,
  buildProfile,
  buildRateHistory,
  buildRecurringRule,
  buildTransaction,
  buildTransfer,
} from '../testing/factories';
import { renderApp } from '../testing/renderApp';

const today = toDateString(new Date());
const account = buildAccount({ openingBalanceMinor: 5_000_00 });
const homeAccount = buildAccount({ name: 'Savings', currency: 'INR' });
const category = buildCategory();
const payee = buildPayee();
const budget = buildBudget(category);
const loan = buildLoan(account);
const rule = buildRecurringRule(account);
const expense = buildTransaction(account, {
  date: today,
  categoryId: category.id,
  payeeId: payee.id,
});
const remittance = buildTransfer(account, homeAccount, {
  date: today,
  toAmountMinor: 1_300_00,
  isRemittance: true,
});

const RECORDS = {
  profile: buildProfile({ pinHash: 'hash', pinSalt: 'salt', pinLength: 4 }),
  accounts: [account, homeAccount, buildAccount({ name: 'Reserve', private: true })],
  categories: [category, buildCategory({ name: 'Fruit', parentId: category.id })],
  payees: [payee],
  budgets: [budget],
  loans: [loan],
  recurringRules: [rule],
  transactions: [
    expense,
    remittance,
    buildTransaction(account, { type: 'income', date: '2026-11-01' }),
  ],
};

const PARAMS_BY_ROUTE = {
  AccountDetail: { id: account.id },
  AccountForm: { id: account.id },
  BalanceAdjustment: { accountId: account.id },
  BudgetForm: { id: budget.id },
  CategoryForm: { id: category.id },
  FilteredTransactions: { title: 'Groceries', month: getMonth(today), categoryId: category.id },
  LoanDetail: { id: loan.id },
  LoanForm: { id: loan.id },
  PayeeForm: { id: payee.id },
  PinPrompt: { purpose: 'verify', promptId: 'prompt' },
  PrepaymentForm: { loanId: loan.id },
  RecurringRuleForm: { id: rule.id },
  SharedAccount: { ownerUid: 'owner', accountId: account.id },
  TransactionForm: { id: remittance.id },
};

const link = { ownerUid: 'owner', ownerEmail: 'a@example.com', inviteEmail: 'b@example.com' };
const DOWNLOADED_STATE = {
  rateCache: {
    ...buildRateHistory({ '2026-01-01': '100', [today]: '104' }),
    startDate: '2026-01-01',
    fetchedAt: Date.now(),
  },
  familyLinks: {
    members: [{ ...link, id: 'member', status: 'active', createdAt: today }],
    invitations: [{ ...link, id: 'invitation', status: 'pending', createdAt: today }],
    owners: [{ ...link, id: 'owner', status: 'active', createdAt: today }],
  },
  sharedLedgers: new Map([['owner', buildLedger(RECORDS)]]),
};

/** Lists what the browser accepts and a phone does not. */
function listNativeFaults(): string[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap((element) => {
    const { fontFamily, fontWeight = 'normal' } = StyleSheet.flatten(element.props.style) ?? {};
    const strings = element.children.filter((child) => typeof child === 'string');
    if (element.type !== 'Text' && strings.length > 0) return `Text outside <Text>: ${strings}`;
    // Android falls back to the system font if a loaded font is given a bold weight.
    return fontFamily && fontWeight !== 'normal' ? `${fontFamily} with weight ${fontWeight}` : [];
  });
}

// The test setup also fails a test that calls console.error.
test('every route renders a filled ledger without an error', async () => {
  const { navigate, navigationRef, session } = await renderApp(RECORDS);
  session.family.close();
  await act(async () => {
    session.store.setState(DOWNLOADED_STATE);
    session.privateSpace.unlock();
  });
  const inspectRoute = () => [navigationRef.getCurrentRoute().name, listNativeFaults()];

  for (const name of ['Accounts', 'Transactions', 'Shared', 'Home']) {
    await navigate('Tabs', { screen: name });
    expect(inspectRoute()).toEqual([name, []]);
  }
  for (const name of Object.keys({ ...PAGE_ROUTES, ...SHEET_ROUTES })) {
    await navigate(name, PARAMS_BY_ROUTE[name]);
    expect(inspectRoute()).toEqual([name, []]);
    await act(async () => navigationRef.goBack());
  }
}, 180_000);
