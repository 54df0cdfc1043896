import { createLoanSchema } from './loanForm';
import { buildAccount, buildLedger } from '../../testing/factories';

const account = buildAccount();
const schema = createLoanSchema(buildLedger({ accounts: [account] }));

function parseValues(values) {
  return schema.safeParse({
    name: 'Car',
    currency: 'EUR',
    principalMinor: '12,000',
    annualRatePct: '12',
    termMonths: '12',
    startDate: '2027-01-05',
    accountId: account.id,
    isPartPaid: false,
    priorInstallmentCount: '',
    openingBalanceMinor: null,
    ...values,
  });
}

test.each([
  ['8,75', '8.75'],
  [' 8.750 % ', '8.75'],
  ['.5', '0.5'],
  ['8.', '8'],
  ['0', '0'],
  ['٨٫٥', '8.5'],
  ['100', '100'],
])('the rate %j is stored as %j', (annualRatePct, expected) => {
  expect(parseValues({ annualRatePct }).data.annualRatePct).toBe(expected);
});

test.each([
  ['annualRatePct', ''],
  ['annualRatePct', '100.01'],
  ['annualRatePct', '-1'],
  ['annualRatePct', '1.23456'],
  ['termMonths', '0'],
  ['termMonths', '601'],
  ['termMonths', '1.5'],
  ['termMonths', '9'.repeat(400)],
  ['principalMinor', '0'],
  ['principalMinor', '1000000000000.01'],
  ['priorInstallmentCount', '13'],
])('%s of %j gets a message on that field', (name, value) => {
  const { error } = parseValues({ isPartPaid: true, priorInstallmentCount: '0', [name]: value });

  expect(error.issues[0].path).toEqual([name]);
});

test.each([
  [null, 11_053_81],
  ['', 11_053_81],
  ['11,000', 11_000_00],
])('a part-paid loan with the balance %j stores %d', (openingBalanceMinor, expected) => {
  const { data } = parseValues({
    isPartPaid: true,
    priorInstallmentCount: '1',
    openingBalanceMinor,
  });

  expect(data.openingBalanceMinor).toBe(expected);
});

test('turning "part paid" off ignores its fields', () => {
  const { data } = parseValues({ priorInstallmentCount: 'x', openingBalanceMinor: '5' });

  expect(data).toMatchObject({ priorInstallmentCount: 0, openingBalanceMinor: null });
});
