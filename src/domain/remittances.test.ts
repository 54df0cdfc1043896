import { getRemittanceReport, listRemittanceYears } from './remittances';
import {
  buildAccount,
  buildLedger,
  buildPayee,
  buildRateHistory,
  buildTransaction,
  buildTransfer,
} from '../testing/factories';

const bank = buildAccount();
const wallet = buildAccount();
const household = buildAccount({ currency: 'INR' });
const provider = buildPayee({ name: 'Transfer app' });
const history = buildRateHistory({ '2026-01-01': '90', '2026-06-01': '100' });
const ledger = buildLedger({
  accounts: [bank, wallet, household],
  payees: [provider],
  transactions: [
    buildTransfer(bank, household, {
      date: '2026-03-10',
      amountMinor: 1_000_00,
      toAmountMinor: 89_100_00,
      payeeId: provider.id,
    }),
    buildTransaction(bank, {
      date: '2026-12-18',
      amountMinor: 100_00,
      toAmountMinor: 9_700_00,
      isRemittance: true,
    }),
    buildTransfer(household, bank, {
      date: '2026-04-01',
      amountMinor: 900_00,
      toAmountMinor: 10_00,
    }),
    buildTransfer(bank, wallet, { date: '2026-04-01' }),
    buildTransaction(bank, { date: '2025-04-01' }),
    buildTransfer(bank, household, { date: '2024-01-01', toAmountMinor: 1_000_00 }),
  ],
});

test('a year totals the transfers to the home currency and the expenses marked "Sent home"', () => {
  expect(getRemittanceReport(ledger, history, 2026)).toMatchObject({
    remittanceCount: 2,
    sentMinor: 1_100_00,
    arrivedMinor: 98_800_00,
    costMinor: 13_00,
    costPct: '1.2',
    isEstimate: false,
  });
});

test("remittances are listed newest first, each at its own day's rate", () => {
  expect(getRemittanceReport(ledger, history, 2026).remittances).toMatchObject([
    { costMinor: 3_00, obtainedRate: { rate: '97' } },
    { costMinor: 10_00, obtainedRate: { rate: '89.1' } },
  ]);
});

test('every month has a bar', () => {
  const { months } = getRemittanceReport(ledger, history, 2026);

  expect(months.map(({ sentMinor }) => sentMinor)).toEqual([
    0, 0, 1_000_00, 0, 0, 0, 0, 0, 0, 0, 0, 100_00,
  ]);
});

test('providers are ranked by their percentage, not by their total cost', () => {
  expect(getRemittanceReport(ledger, history, 2026).providers).toMatchObject([
    { payee: provider, costPct: '1.0' },
    { payee: null, costPct: '3.0' },
  ]);
});

test('without a rate only the cost is unknown', () => {
  expect(getRemittanceReport(ledger, null, 2026)).toMatchObject({
    sentMinor: 1_100_00,
    arrivedMinor: 98_800_00,
    costMinor: null,
    costPct: null,
  });
});

test('a year before the earliest rate is an estimate', () => {
  expect(getRemittanceReport(ledger, history, 2024).isEstimate).toBe(true);
});

test('only years with a remittance are listed', () => {
  expect(listRemittanceYears(ledger)).toEqual([2026, 2024]);
});
