import { parse } from 'papaparse';

import { buildCsvExport, buildJsonExport } from './export';
import { getVisibleLedger } from './visibility';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildLoan,
  buildPayee,
  buildProfile,
  buildTransaction,
  buildTransfer,
} from '../testing/factories';

const euroAccount = buildAccount({ name: 'Main' });
const rupeeAccount = buildAccount({ name: 'Household', currency: 'INR' });
const privateAccount = buildAccount({ name: 'Secret', private: true });
const accounts = [euroAccount, rupeeAccount, privateAccount];

function exportRows(ledger) {
  return parse(buildCsvExport(ledger), { header: true }).data;
}

test('the CSV starts with a byte order mark and the header', () => {
  expect(buildCsvExport(buildLedger())).toMatch(/^\ufeffDate,Type,Account,Amount,Currency,/);
});

test('an expense is one row with an ISO date and a plain signed amount', () => {
  const food = buildCategory({ name: 'Food' });
  const category = buildCategory({ name: 'Bakery', parentId: food.id });
  const payee = buildPayee({ name: 'Café "Étoile", Paris' });
  const transaction = buildTransaction(euroAccount, {
    amountMinor: 1_234_50,
    categoryId: category.id,
    payeeId: payee.id,
    note: 'two\nlines',
  });

  const rows = exportRows(
    buildLedger({
      accounts,
      categories: [food, category],
      payees: [payee],
      transactions: [transaction],
    }),
  );

  expect(rows).toMatchObject([
    {
      Date: '2027-01-10',
      Type: 'expense',
      Amount: '-1234.50',
      Currency: 'EUR',
      'Parent category': 'Food',
      Category: 'Bakery',
      Payee: 'Café "Étoile", Paris',
      Note: 'two\nlines',
    },
  ]);
});

test('a transfer has a row for each side, in the currency of that side', () => {
  const transfer = buildTransfer(euroAccount, rupeeAccount, {
    amountMinor: 500_00,
    toAmountMinor: 51_480_00,
  });

  expect(exportRows(buildLedger({ accounts, transactions: [transfer] }))).toMatchObject([
    { Account: 'Main', Amount: '-500.00', Currency: 'EUR', 'Other account': 'Household' },
    { Account: 'Household', Amount: '51480.00', Currency: 'INR', 'Other account': 'Main' },
  ]);
});

test.each(['=1+1', '+49 30 1234', '-2+3', '@SUM(A1)', ' =1', '\t=1', '=A1\nB1'])(
  'the note %j stays text',
  (note) => {
    const ledger = buildLedger({
      accounts,
      transactions: [buildTransaction(euroAccount, { note })],
    });

    expect(exportRows(ledger)).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('a locked export has only the visible side of a transfer with a private account', () => {
  const ledger = buildLedger({
    accounts,
    transactions: [buildTransfer(privateAccount, euroAccount)],
  });

  expect(exportRows(getVisibleLedger(ledger, false))).toMatchObject([
    { Account: 'Main', Amount: '12.50', 'Other account': '' },
  ]);
});

test('the JSON has a version and all records', () => {
  const transaction = buildTransaction(euroAccount);

  const document = JSON.parse(
    buildJsonExport(buildLedger({ accounts, transactions: [transaction] }), '2027-01-10'),
  );

  expect(document).toMatchObject({
    format: 'two-shores',
    version: 1,
    accounts,
    transactions: [transaction],
    loans: [],
  });
});

test('the JSON leaves out the PIN', () => {
  const ledger = buildLedger({
    profile: buildProfile({ pinHash: 'hash', pinSalt: 'salt', pinLength: 4 }),
  });

  expect(JSON.parse(buildJsonExport(ledger, '2027-01-10')).profile).toEqual({
    hostCurrency: 'EUR',
    homeCurrency: 'INR',
  });
});

test('the JSON shows a payment of a hidden loan as a plain expense', () => {
  const loan = buildLoan(privateAccount);
  const payment = buildTransaction(euroAccount, { loanId: loan.id, interestMinor: 1_00 });
  const ledger = getVisibleLedger(
    buildLedger({ accounts, loans: [loan], transactions: [payment] }),
    false,
  );

  expect(JSON.parse(buildJsonExport(ledger, '2027-01-10')).transactions).toMatchObject([
    { loanId: null, interestMinor: null },
  ]);
});
