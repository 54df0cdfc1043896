import { createSearchPredicate } from './search';
import {
  buildAccount,
  buildCategory,
  buildLedger,
  buildLoan,
  buildPayee,
  buildTransaction,
} from '../testing/factories';

const bank = buildAccount();
const food = buildCategory({ name: 'Food' });
const bakery = buildCategory({ name: 'Bakery', parentId: food.id });
const payee = buildPayee({ name: 'Café Müller' });
const ledger = buildLedger({ categories: [food, bakery], payees: [payee] });
const transaction = buildTransaction(bank, {
  payeeId: payee.id,
  categoryId: bakery.id,
  note: 'Wedding cake (50%)',
  amountMinor: 1_234_50,
  toAmountMinor: 99_999_00,
});

test.each(['CAFE', ' muller ', 'cake', 'bakery', 'food', 'cake café', '(50%', 'cake 1234'])(
  'the text %j matches',
  (query) => {
    expect(createSearchPredicate(ledger, query)(transaction)).toBe(true);
  },
);

test.each([
  '1234',
  '1234.',
  '1234.5',
  '1234,50',
  '1,234.50',
  '1.234,5',
  '1 234,50',
  '1,234',
  '1.234',
  '−1234.50',
  '١٢٣٤٫٥',
  '99999',
])('the amount %j matches', (query) => {
  expect(createSearchPredicate(ledger, query)(transaction)).toBe(true);
});

test.each(['tea', 'cake tea', '234', '1234.6', '1234.51', '.*'])('%j does not match', (query) => {
  expect(createSearchPredicate(ledger, query)(transaction)).toBe(false);
});

test.each([
  ['Straße', 'strasse', true],
  ['Tiền điện', 'tien dien', true],
  ['İSTANBUL', 'ıstanbul', true],
  ['Mum’s rent', "mum's", true],
  ['ΚΑΦΈΣ', 'καφες', true],
  ['Молоко', 'МОЛОКО', true],
  ['किराया', 'किरा', true],
  ['월세 송금', '송금', true],
  ['किराया', 'कराया', false],
  ['мой', 'мои', false],
  ['ガス', 'カス', false],
])('the note %j with the query %j gives %j', (note, query, expected) => {
  expect(createSearchPredicate(ledger, query)(buildTransaction(bank, { note }))).toBe(expected);
});

test('a loan payment matches the name of its loan, which is the title of its row', () => {
  const loan = buildLoan(bank, { name: 'Car loan' });
  const isMatch = createSearchPredicate(buildLedger({ loans: [loan] }), 'car');

  expect(isMatch(buildTransaction(bank, { loanId: loan.id }))).toBe(true);
});
