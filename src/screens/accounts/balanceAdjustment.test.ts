import { createAdjustmentSchema } from './balanceAdjustment';
import { buildAccount, buildLedger } from '../../testing/factories';

function parseAdjustment(accountFields, balance) {
  const account = buildAccount({ openingBalanceMinor: 100_00, ...accountFields });
  const schema = createAdjustmentSchema(
    buildLedger({ accounts: [account] }),
    account,
    '2027-01-10',
  );
  return schema.safeParse({ balance, isBalanceNegative: false });
}

test.each([
  [{}, '150', { type: 'income', amountMinor: 50_00 }],
  [{}, '0', { type: 'expense', amountMinor: 100_00 }],
  [
    { isLiability: true, openingBalanceMinor: -500_00 },
    '600',
    { type: 'expense', amountMinor: 100_00 },
  ],
])('an account with %j and a real balance of %s records %j', (fields, balance, expected) => {
  expect(parseAdjustment(fields, balance).data).toMatchObject(expected);
});

test.each([
  [' ', 'Enter an amount.'],
  ['100', 'That is already the balance.'],
  ['1000000100.01', 'One adjustment can be at most 1,000,000,000.00\u00a0EUR.'],
])('a real balance of "%s" is refused', (balance, message) => {
  expect(parseAdjustment({}, balance).error.issues).toMatchObject([
    { path: ['balance'], message: expect.stringContaining(message) },
  ]);
});
