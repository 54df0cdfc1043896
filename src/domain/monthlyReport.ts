import { addAmount, getReceivedAmount, getSignedAmount } from './balances';
import { getMonth } from './dates';
import { getMonthTransactions, type Ledger } from './ledger';
import { listLoanStatuses, type LoanStatus } from './loanStatus';
import { memoizeByReference } from './memoize';
import { negateAmount } from './money';
import {
  getMonthSummary,
  subtractTotals,
  type MonthSummary,
  type ReportAmount,
} from './monthSummary';
import { getMonthEndSeries, type NetWorthPoint } from './netWorth';
import { findRateOn, type RateHistory } from './rates';
import type { Transaction } from './records';
import {
  getCurrencies,
  subtractKnownAmounts,
  sumKnownAmounts,
  toCurrencyAmounts,
  toDualAmount,
  valueAmount,
  type CurrencyAmount,
} from './valuation';
import { hasHiddenSide } from './visibility';

/** The lines of the breakdown, in the order in which they are shown. */
const BREAKDOWN_LINES = [
  'netIncomeMinor',
  'loanPrincipalRepaidMinor',
  'newLoansMinor',
  'transferCostMinor',
  'adjustmentsMinor',
  'privateTransfersMinor',
  'fxGainLossMinor',
] as const;

export type BreakdownLine = (typeof BREAKDOWN_LINES)[number];

/** Each line's effect on net worth in the host currency, so a cost is negative. */
export type Breakdown = Record<BreakdownLine, number | null>;

export interface MonthlyReport extends MonthSummary {
  /** `homeMinor` is `hostMinor` at the month-end rate. */
  netWorthChange: ReportAmount;
  /** Its lines sum to `netWorthChange.hostMinor`. */
  breakdown: Breakdown;
}

/** A change of one currency's total. */
interface Flow extends CurrencyAmount {
  line: Exclude<BreakdownLine, 'fxGainLossMinor'>;
  date: string;
}

export const getMonthlyReport = memoizeByReference(
  (ledger: Ledger, history: RateHistory | null, month: string): MonthlyReport => {
    const summary = getMonthSummary(ledger, history, month);
    const [opening, closing] = getMonthEndSeries(ledger, history, month, 2) as [
      NetWorthPoint,
      NetWorthPoint,
    ];
    const flows = [
      ...getMonthTransactions(ledger, month).flatMap((row) => listTransactionFlows(ledger, row)),
      ...listLoanStatuses(ledger).flatMap((status) => listLoanFlows(status, month)),
    ];
    return {
      ...summary,
      netWorthChange: measureChange(ledger, history, opening, closing),
      breakdown: buildBreakdown(ledger, history, flows, opening, closing.date),
      isEstimate:
        opening.isEstimate || flows.some(({ date }) => findRateOn(history, date)?.isEstimate),
    };
  },
);

/** Returns the lines to show, which are those that are not zero. */
export function listBreakdownLines(
  breakdown: Breakdown,
): { line: BreakdownLine; amountMinor: number | null }[] {
  return BREAKDOWN_LINES.map((line) => ({ line, amountMinor: breakdown[line] })).filter(
    ({ amountMinor }) => amountMinor !== 0,
  );
}

function measureChange(
  ledger: Ledger,
  history: RateHistory | null,
  opening: NetWorthPoint,
  closing: NetWorthPoint,
): ReportAmount {
  const currencies = getCurrencies(ledger);
  const amountMinor = subtractKnownAmounts(closing.hostMinor, opening.hostMinor);
  const totals = subtractTotals(closing.totals, opening.totals);
  if (amountMinor === null) return { hostMinor: null, homeMinor: null, totals };
  const change = { currency: currencies.hostCurrency, amountMinor };
  return { ...toDualAmount(change, currencies, findRateOn(history, closing.date)), totals };
}

/**
 * The exchange-rate line revalues the opening totals and the flows: their value at the closing rate
 * less their value on their own dates. It does not read the closing balances, so a flow that is
 * missing here makes the lines disagree with the change.
 */
function buildBreakdown(
  ledger: Ledger,
  history: RateHistory | null,
  flows: Flow[],
  opening: NetWorthPoint,
  closingDate: string,
): Breakdown {
  const { hostCurrency } = getCurrencies(ledger);
  const valueOn = (amount: CurrencyAmount, date: string): number | null =>
    amount.currency === hostCurrency
      ? amount.amountMinor
      : valueAmount(amount, hostCurrency, findRateOn(history, date));

  const breakdown = Object.fromEntries(BREAKDOWN_LINES.map((line) => [line, 0])) as Breakdown;
  const holdings = new Map(opening.totals.map((total) => [total.currency, total.amountMinor]));
  for (const flow of flows) {
    breakdown[flow.line] = sumKnownAmounts([breakdown[flow.line], valueOn(flow, flow.date)]);
    addAmount(holdings, flow.currency, flow.amountMinor);
  }

  const historicalMinor = sumKnownAmounts([opening.hostMinor, ...Object.values(breakdown)]);
  const revaluedMinor = sumKnownAmounts(
    toCurrencyAmounts(holdings).map((holding) => valueOn(holding, closingDate)),
  );
  return { ...breakdown, fxGainLossMinor: subtractKnownAmounts(revaluedMinor, historicalMinor) };
}

function listTransactionFlows(ledger: Ledger, transaction: Transaction): Flow[] {
  const { date, accountId, toAccountId } = transaction;
  const source = ledger.accounts.get(accountId);
  const destination = toAccountId !== null && ledger.accounts.get(toAccountId);
  if (source && destination && source.currency === destination.currency) return [];

  const line = classifyTransaction(transaction);
  const flows: Flow[] = [];
  if (source) {
    const amountMinor = getSignedAmount(transaction);
    flows.push({ line, date, currency: source.currency, amountMinor });
  }
  if (destination) {
    const amountMinor = getReceivedAmount(transaction);
    flows.push({ line, date, currency: destination.currency, amountMinor });
  }
  return flows;
}

function classifyTransaction(transaction: Transaction): Flow['line'] {
  if (transaction.type === 'transfer') {
    return hasHiddenSide(transaction) ? 'privateTransfersMinor' : 'transferCostMinor';
  }
  return transaction.isAdjustment ? 'adjustmentsMinor' : 'netIncomeMinor';
}

function listLoanFlows({ loan, openingBalanceMinor, payments }: LoanStatus, month: string): Flow[] {
  const { currency, startDate } = loan;
  const flows: Flow[] = payments.map(({ transaction, principalMinor }) => ({
    line: 'loanPrincipalRepaidMinor',
    // A loan counts from its startDate, so an earlier payment reduces it on that day.
    date: transaction.date < startDate ? startDate : transaction.date,
    currency,
    amountMinor: principalMinor,
  }));
  const amountMinor = negateAmount(openingBalanceMinor);
  flows.push({ line: 'newLoansMinor', date: startDate, currency, amountMinor });
  return flows.filter(({ date }) => getMonth(date) === month);
}
