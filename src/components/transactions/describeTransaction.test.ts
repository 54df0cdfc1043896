import { describeTransaction } from './describeTransaction';
import { HIDDEN_ACCOUNT_ID } from '../../domain/visibility';
import { buildAccount, buildLedger, buildLoan, buildTransaction } from '../../testing/factories';

const MAIN = buildAccount({ id: 'main', name: 'Main' });
const HOUSEHOLD = buildAccount({ id: 'household', name: 'Household', currency: 'INR' });
const LOAN = buildLoan(MAIN, { id: 'loan', name: 'Car' });
const LEDGER = buildLedger({ accounts: [MAIN, HOUSEHOLD], loans: [LOAN] });
const TRANSFER = { type: 'transfer', toAccountId: 'household', toAmountMinor: 900_00 };

test.each([
  [
    'both sides of a transfer',
    TRANSFER,
    {},
    {
      subtitle: 'Main → Household',
      signedAmountMinor: -10_00,
      counterAmountText: '+900.00\u00a0INR',
    },
  ],
  [
    'the destination’s side of a transfer',
    TRANSFER,
    { accountId: 'household' },
    { subtitle: 'From Main', signedAmountMinor: 900_00, currency: 'INR' },
  ],
  [
    'a transfer from a private account as money coming in',
    { type: 'transfer', accountId: HIDDEN_ACCOUNT_ID, toAccountId: 'main' },
    {},
    { subtitle: 'Private account → Main', signedAmountMinor: 10_00 },
  ],
  [
    'a hidden side with the given label',
    { type: 'transfer', toAccountId: HIDDEN_ACCOUNT_ID },
    { accountId: 'main', hiddenAccountLabel: 'another account' },
    { subtitle: 'To another account', signedAmountMinor: -10_00 },
  ],
  ['a loan payment by its loan', { loanId: 'loan' }, {}, { title: 'Car' }],
  ['the payment of a hidden loan as an expense', { loanId: 'other' }, {}, { title: 'Expense' }],
  ['an adjustment', { isAdjustment: true }, {}, { title: 'Balance adjustment', subtitle: 'Main' }],
])('describes %s', (_name, fields, options, expected) => {
  const transaction = buildTransaction(MAIN, { amountMinor: 10_00, ...fields });

  expect(describeTransaction(LEDGER, transaction, options)).toMatchObject(expected);
});

test('a ledger without a profile shows no conversion', () => {
  const description = describeTransaction(
    { ...LEDGER, profile: null },
    buildTransaction(HOUSEHOLD),
  );

  expect(description.showsConversion).toBe(false);
});
