import { accountDetail } from './accountDetail';
import { accounts } from './accounts';
import { auth } from './auth';
import { budgets } from './budgets';
import { categories } from './categories';
import { charts } from './charts';
import { common } from './common';
import { entry } from './entry';
import { errors } from './errors';
import { home } from './home';
import { loans } from './loans';
import { payees } from './payees';
import { privacy } from './privacy';
import { privateSpace } from './privateSpace';
import { receipts } from './receipts';
import { recurring } from './recurring';
import { rejectedWrites } from './rejectedWrites';
import { reports } from './reports';
import { security } from './security';
import { settings } from './settings';
import { setup } from './setup';
import { shared } from './shared';
import { sync } from './sync';
import { exporting, plan } from './tools';
import { transactions } from './transactions';
import { validation } from './validation';

export const en = {
  accountDetail,
  accounts,
  auth,
  budgets,
  categories,
  charts,
  common,
  entry,
  errors,
  exporting,
  home,
  loans,
  payees,
  plan,
  privacy,
  privateSpace,
  receipts,
  recurring,
  rejectedWrites,
  reports,
  security,
  settings,
  setup,
  shared,
  sync,
  transactions,
  validation,
};
