// Visits every route that the navigator has registered, so a new screen is covered without being listed.
import type { Page } from '@playwright/test';

import { getToday, type ApiUser } from './api';
import type { App } from './app';

export interface RouteVisit {
  /** Unique, and usable in a file name. */
  label: string;
  name: string;
  params?: object;
}

/** Returns the parameter sets of the routes that take any. `records` is a reply of GET /sync. */
function buildParams(records, sharedAccount?): Record<string, Record<string, object | undefined>> {
  const month = getToday().slice(0, 7);
  const byRecord = (prefix, items, toParams = ({ id }): object => ({ id })) =>
    Object.fromEntries(items.map((item, index) => [`${prefix}${index + 1}`, toParams(item)]));
  const formParams = (items) => ({ new: undefined, ...byRecord('edit', items) });
  return {
    Tabs: Object.fromEntries(
      ['Home', 'Accounts', 'Transactions', 'Shared'].map((screen) => [screen, { screen }]),
    ),
    AccountDetail: byRecord('account', records.accounts),
    AccountForm: formParams(records.accounts),
    BalanceAdjustment: byRecord('account', records.accounts, ({ id }) => ({ accountId: id })),
    TransactionForm: formParams(records.transactions),
    FilteredTransactions: byRecord('category', records.categories, ({ id, name }) => ({
      title: name,
      month,
      categoryId: id,
    })),
    BudgetForm: formParams(records.budgets),
    LoanDetail: byRecord('loan', records.loans),
    LoanForm: formParams(records.loans),
    PrepaymentForm: byRecord('loan', records.loans, ({ id }) => ({ loanId: id })),
    RecurringRuleForm: formParams(records.recurringRules),
    CategoryForm: formParams(records.categories),
    PayeeForm: byRecord('edit', records.payees),
    PinPrompt: { unlock: { purpose: 'unlock', promptId: 'visit' } },
    SharedAccount: sharedAccount ? { account: sharedAccount } : {},
  };
}

export async function listRouteVisits(app: App, records, sharedAccount?): Promise<RouteVisit[]> {
  await app.page.waitForFunction(() => globalThis.twoShores?.navigationRef.isReady());
  const names: string[] = await app.page.evaluate(
    () => globalThis.twoShores.navigationRef.getRootState().routeNames,
  );
  const paramsByRoute = buildParams(records, sharedAccount);
  return names.flatMap((name) =>
    paramsByRoute[name]
      ? Object.entries(paramsByRoute[name]).map(([variant, params]) => ({
          label: `${name}-${variant}`,
          name,
          params,
        }))
      : [{ label: name, name }],
  );
}

/** Lists every route, with one visible record of each collection and one transfer. */
export async function listSampleVisits(app: App, user: ApiUser) {
  const records = await user.sync();
  const accounts = records.accounts.filter((account) => !account.private);
  const isVisible = (accountId) => !accountId || accounts.some(({ id }) => id === accountId);
  const selectFirst = (items) =>
    items
      .filter((item) => [(item.template ?? item).accountId, item.toAccountId].every(isVisible))
      .slice(0, 1);
  const selectTransaction = (type) =>
    selectFirst(records.transactions.filter((transaction) => transaction.type === type));
  const [expense] = selectTransaction('expense');
  return listRouteVisits(
    app,
    {
      accounts: selectFirst(accounts),
      transactions: ['expense', 'transfer'].flatMap(selectTransaction),
      categories: records.categories.filter(({ id }) => id === expense?.categoryId),
      budgets: selectFirst(records.budgets),
      loans: selectFirst(records.loans),
      recurringRules: selectFirst(records.recurringRules),
      payees: selectFirst(records.payees),
    },
    await findSharedAccount(user),
  );
}

async function findSharedAccount(user: ApiUser) {
  const [link] = (await user.request('GET', '/family')).owners;
  if (!link) return undefined;
  const { accounts } = await user.request('GET', `/shared/${link.ownerUid}`);
  return { ownerUid: link.ownerUid, accountId: accounts[0].id };
}

/** Opens the route above a fresh tab navigator, and waits until it has been painted. */
export async function visitRoute(app: App, { name, params }: Omit<RouteVisit, 'label'>) {
  const routes =
    name === 'Tabs'
      ? [{ name, params }]
      : [
          { name: 'Tabs', params: { screen: 'Shared' } },
          { name, params },
        ];
  await app.page.evaluate((state) => globalThis.twoShores.navigationRef.resetRoot(state), {
    routes,
  });
  await waitForPaint(app.page);
}

/** A list measures itself in one frame, and renders its rows in the following ones. */
export function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
  });
}
