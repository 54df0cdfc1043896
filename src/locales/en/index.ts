import { accounts } from './accounts';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { setup } from './setup';
import { sync } from './sync';
import { transactions } from './transactions';
import { validation } from './validation';

export const en = {
  accounts,
  auth,
  common,
  errors,
  home,
  setup,
  sync,
  transactions,
  validation,
};
