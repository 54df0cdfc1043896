import { getBalances } from './balances';
import type { Ledger } from './ledger';
import { sumAmounts } from './money';
import type { Account, Profile } from './records';

export interface AccountWithBalance {
  account: Account;
  balanceMinor: number;
}

export interface AccountGroup {
  currency: string;
  /** Includes archived accounts, which still count in net worth. */
  totalMinor: number;
  active: AccountWithBalance[];
  archived: AccountWithBalance[];
}

/** Returns the host currency, followed by the home currency if there is one. */
export function listCurrencies({
  hostCurrency,
  homeCurrency,
}: Pick<Profile, 'hostCurrency' | 'homeCurrency'>): string[] {
  return homeCurrency ? [hostCurrency, homeCurrency] : [hostCurrency];
}

/** Returns the profile currency that is not `currency`, or null with a single currency. */
export function getOtherCurrency(profile: Profile, currency: string): string | null {
  return currency === profile.hostCurrency ? profile.homeCurrency : profile.hostCurrency;
}

/** Returns all accounts in the order of their creation. */
export function listAccounts(ledger: Ledger): AccountWithBalance[] {
  const balances = getBalances(ledger);
  return [...ledger.accounts.values()]
    .sort((left, right) => left.createdAt - right.createdAt)
    .map((account) => ({ account, balanceMinor: balances.get(account.id) ?? 0 }));
}

/** Returns one group for each of `currencies`, also if it has no accounts. */
export function groupAccounts(
  accounts: AccountWithBalance[],
  currencies: string[],
): AccountGroup[] {
  return currencies.map((currency) => {
    const members = accounts.filter(({ account }) => account.currency === currency);
    return {
      currency,
      totalMinor: sumAmounts(members, ({ balanceMinor }) => balanceMinor),
      active: members.filter(({ account }) => !account.archived),
      archived: members.filter(({ account }) => account.archived),
    };
  });
}
