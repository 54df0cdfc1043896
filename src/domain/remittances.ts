import Big from 'big.js';

import { addMonthsToMonth } from './dates';
import { getMonthTransactions, listMonths, type Ledger } from './ledger';
import { memoizeByReference } from './memoize';
import { calculatePercentage, sumAmounts } from './money';
import { findRateOn, type RateHistory } from './rates';
import type { Payee, Transaction } from './records';
import { assessExchange, type ExchangeAssessment } from './transfers';
import { getCurrencies, sumKnownAmounts, type Currencies } from './valuation';

export interface Remittance extends ExchangeAssessment {
  transaction: Transaction;
  sentMinor: number;
  arrivedMinor: number;
  /** It is older than the earliest known rate. */
  isEstimate: boolean;
}

export interface RemittanceTotals {
  remittanceCount: number;
  /** In the host currency, like `costMinor`. */
  sentMinor: number;
  /** In the home currency. */
  arrivedMinor: number;
  costMinor: number | null;
  /** Null without a rate, or if nothing was sent. */
  costPct: string | null;
}

export interface ProviderTotals extends RemittanceTotals {
  /** Null for the remittances without a payee. */
  payee: Payee | null;
}

export interface RemittanceReport extends RemittanceTotals {
  /** January to December. */
  months: (RemittanceTotals & { month: string })[];
  /** Cheapest first, by percentage. */
  providers: ProviderTotals[];
  /** Newest first. */
  remittances: Remittance[];
  isEstimate: boolean;
}

/** Covers transfers from the host to the home currency, and expenses marked "Sent home". */
export const getRemittanceReport = memoizeByReference(
  (ledger: Ledger, history: RateHistory | null, year: number): RemittanceReport => {
    const months = Array.from({ length: 12 }, (_, index) => {
      const month = addMonthsToMonth(`${year}-01`, index);
      const transactions = getMonthTransactions(ledger, month);
      return { month, members: listRemittances(transactions, getCurrencies(ledger), history) };
    });
    const remittances = [...months].reverse().flatMap(({ members }) => members);
    return {
      ...sumRemittances(remittances),
      months: months.map(({ month, members }) => ({ month, ...sumRemittances(members) })),
      providers: rankProviders(ledger, remittances),
      remittances,
      isEstimate: remittances.some(({ isEstimate }) => isEstimate),
    };
  },
);

/** Returns the years in which money was sent home, newest first. */
export function listRemittanceYears(ledger: Ledger): number[] {
  const { hostCurrency } = getCurrencies(ledger);
  const months = listMonths(ledger.transactionsByMonth).filter((month) =>
    getMonthTransactions(ledger, month).some((row) => isRemittance(row, hostCurrency)),
  );
  return [...new Set(months.map((month) => Number(month.slice(0, 4))))];
}

const listRemittances = memoizeByReference(
  (
    transactions: readonly Transaction[],
    { hostCurrency, homeCurrency }: Currencies,
    history: RateHistory | null,
  ): Remittance[] => {
    if (homeCurrency === null) return [];
    return transactions
      .filter((transaction) => isRemittance(transaction, hostCurrency))
      .map((transaction) => {
        const rate = findRateOn(history, transaction.date);
        return {
          ...assessExchange({ ...transaction, toCurrency: homeCurrency }, rate),
          transaction,
          sentMinor: transaction.amountMinor,
          arrivedMinor: transaction.toAmountMinor,
          isEstimate: rate?.isEstimate ?? false,
        };
      });
  },
);

/** Only a cross-currency transfer and an expense with `isRemittance` have a received amount. */
function isRemittance(
  transaction: Transaction,
  hostCurrency: string,
): transaction is Transaction & { toAmountMinor: number } {
  return transaction.toAmountMinor !== null && transaction.currency === hostCurrency;
}

function rankProviders(ledger: Ledger, remittances: Remittance[]): ProviderTotals[] {
  const findPayee = ({ transaction: { payeeId } }: Remittance): Payee | null =>
    (payeeId !== null && ledger.payees.get(payeeId)) || null;
  return [...new Set(remittances.map(findPayee))]
    .map((payee) => ({
      payee,
      ...sumRemittances(remittances.filter((remittance) => findPayee(remittance) === payee)),
    }))
    .sort((left, right) => compareCostRatios(left, right) || right.sentMinor - left.sentMinor);
}

function compareCostRatios(left: RemittanceTotals, right: RemittanceTotals): number {
  const leftProduct = new Big(left.costMinor ?? 0).times(right.sentMinor);
  return leftProduct.cmp(new Big(right.costMinor ?? 0).times(left.sentMinor));
}

function sumRemittances(remittances: Remittance[]): RemittanceTotals {
  const sentMinor = sumAmounts(remittances, (remittance) => remittance.sentMinor);
  const costMinor = sumKnownAmounts(remittances.map((remittance) => remittance.costMinor));
  return {
    remittanceCount: remittances.length,
    sentMinor,
    arrivedMinor: sumAmounts(remittances, (remittance) => remittance.arrivedMinor),
    costMinor,
    costPct:
      costMinor === null || sentMinor === 0 ? null : calculatePercentage(costMinor, sentMinor),
  };
}
