import type { ComponentType } from 'react';

import type { ScreenProps, StackParams } from './types';
import { AccountFormScreen } from '../screens/accounts/AccountFormScreen';

export type Routes = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

/** Screens that are pushed on the stack. iOS cannot push one while a sheet is open. */
export const PAGE_ROUTES: Routes = {
  // Accounts and transactions

  // Planning

  // Reports

  // Private space

  // Sharing

  // Settings

  // Sync and security

  // Tools
};

/** Forms, presented as sheets. */
export const SHEET_ROUTES: Routes = {
  // Accounts and transactions
  AccountForm: AccountFormScreen,

  // Planning

  // Private space

  // Sharing

  // Settings
};
