import { accounts } from './accounts';
import { auth } from './auth';
import { categories } from './categories';
import { charts } from './charts';
import { common } from './common';
import { entry } from './entry';
import { errors } from './errors';
import { home } from './home';
import { payees } from './payees';
import { privacy } from './privacy';
import { privateSpace } from './privateSpace';
import { settings } from './settings';
import { recurring } from './recurring';
import { setup } from './setup';
import { sync } from './sync';
import { transactions } from './transactions';
import { validation } from './validation';

export const en = {
  accounts,
  auth,
  categories,
  charts,
  common,
  entry,
  errors,
  home,
  payees,
  privacy,
  settings,
  privateSpace,
  recurring,
  setup,
  sync,
  transactions,
  validation,
};
