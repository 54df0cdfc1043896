import { findLastCategoryId, suggestPayees } from './payees';
import { getVisibleLedger } from './visibility';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildPayee,
  buildTransaction,
} from '../testing/factories';

const bank = buildAccount();
const privateAccount = buildAccount({ private: true });
const categories = ['food', 'household', 'gifts'].map((id) => buildCategory({ id }));
const payees = ['Corner market', 'Marché', 'Kiosk', 'Employer', 'Jeweller'].map((name) =>
  buildPayee({ id: name, name }),
);
const transactions = [
  buildTransaction(bank, { payeeId: 'Corner market', date: '2026-11-01', categoryId: 'household' }),
  buildTransaction(bank, { payeeId: 'Corner market', date: '2026-12-01', categoryId: 'food' }),
  buildTransaction(bank, { payeeId: 'Corner market', categoryId: 'deleted' }),
  buildTransaction(bank, { payeeId: 'Marché' }),
  buildTransaction(bank, { payeeId: 'Kiosk' }),
  buildTransaction(bank, { payeeId: 'Employer', type: 'income' }),
  buildTransaction(privateAccount, { payeeId: 'Jeweller' }),
  buildTransaction(privateAccount, { payeeId: 'Corner market', categoryId: 'gifts' }),
];
const ledger = getVisibleLedger(
  buildLedger({ accounts: [bank, privateAccount], categories, payees, transactions }),
  false,
);

test.each([
  ['expense', '', ['Corner market', 'Kiosk', 'Marché']],
  ['expense', ' MAR', ['Marché', 'Corner market']],
  ['expense', 'marche', ['Marché']],
  ['income', '', ['Employer']],
] as const)('an %s with the text %j suggests %j', (type, text, expectedNames) => {
  expect(suggestPayees(ledger, type, text).map(({ payee }) => payee.name)).toEqual(expectedNames);
});

test.each([
  [' corner MARKET ', 'food'],
  ['Kiosk', null],
  ['Unknown', null],
])('the last visible category of %j is %j', (name, expected) => {
  expect(findLastCategoryId(ledger, 'expense', name)).toBe(expected);
});
