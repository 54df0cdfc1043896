// Random ledgers and rates for property tests. All dates are from December 2026 to February 2027.
import * as fc from 'fast-check';

import {
  buildAccount,
  buildLedger,
  buildLoan,
  buildProfile,
  buildRateHistory,
  buildTransaction,
} from './factories';
import { addDaysToDate } from '../domain/dates';
import type { Account, Loan } from '../domain/records';
import { getVisibleLedger } from '../domain/visibility';

const dates = fc.nat(89).map((dayCount) => addDaysToDate('2026-12-01', dayCount));
const amounts = fc.integer({ min: 1, max: 10_000_000_00 });

export const rates = fc
  .integer({ min: 100, max: 300_0000 })
  .map((rate) => (rate / 1_0000).toFixed(4));

/** The first rate is older than every transaction. */
export const rateHistories = fc
  .tuple(rates, fc.array(fc.tuple(dates, rates)))
  .map(([firstRate, entries]) =>
    buildRateHistory({ '2026-11-01': firstRate, ...Object.fromEntries(entries.sort()) }),
  );

/** Visible ledgers with every kind of transaction, locked or unlocked. */
export function generateLedgers(hostCurrency: string, homeCurrency: string | null) {
  const currencies = [hostCurrency, homeCurrency ?? hostCurrency];
  const accounts = currencies.flatMap((currency) => [
    buildAccount({ currency, openingBalanceMinor: 98_765_43 }),
    buildAccount({ currency, openingBalanceMinor: -500_00, isLiability: true }),
    buildAccount({ currency, openingBalanceMinor: 77_77, private: true }),
  ]);
  const loans = accounts.map((account) => buildLoan(account));
  const loanTerms = fc.record({
    startDate: dates,
    principalMinor: amounts,
    priorInstallmentCount: fc.nat(3),
  });

  return fc
    .record({
      transactions: fc.array(generateTransactions(accounts, loans), { maxLength: 40, size: 'max' }),
      terms: fc.array(loanTerms, { maxLength: loans.length }),
      isUnlocked: fc.boolean(),
    })
    .map(({ transactions, terms, isUnlocked }) => {
      const ledger = buildLedger({
        profile: buildProfile({ hostCurrency, homeCurrency }),
        accounts,
        loans: terms.map((fields, index) => ({ ...loans[index]!, ...fields })),
        transactions,
      });
      return getVisibleLedger(ledger, isUnlocked);
    });
}

function generateTransactions(accounts: Account[], loans: Loan[]) {
  const indexes = fc.nat(accounts.length - 1);
  return fc
    .tuple(indexes, indexes, dates, amounts, amounts, fc.nat(6))
    .map(([index, toIndex, date, amountMinor, otherMinor, variantIndex]) => {
      const [account, destination] = [accounts[index]!, accounts[toIndex]!];
      const toAmountMinor = account.currency === destination.currency ? null : otherMinor;
      const loanId = loans[index]!.id;
      const variants = [
        { type: 'income' },
        { isAdjustment: true },
        { isRemittance: toAmountMinor !== null, toAmountMinor },
        { loanId, interestMinor: otherMinor % 1000_00 },
        { loanId, isPrepayment: true },
      ] as const;
      const transfer = { type: 'transfer', toAccountId: destination.id, toAmountMinor } as const;
      const variant = variants[variantIndex] ?? (account === destination ? {} : transfer);
      return buildTransaction(account, { date, amountMinor, ...variant });
    });
}
