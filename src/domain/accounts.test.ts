import { groupAccounts, listAccounts } from './accounts';
import { buildAccount, buildLedger } from '../testing/factories';

test('an archived account is listed apart and counts in the total of its currency', () => {
  const bank = buildAccount({ openingBalanceMinor: 100_00 });
  const closed = buildAccount({ openingBalanceMinor: 5_00, archived: true });

  const groups = groupAccounts(listAccounts(buildLedger({ accounts: [closed, bank] })), [
    'EUR',
    'INR',
  ]);

  expect(groups).toMatchObject([
    {
      currency: 'EUR',
      totalMinor: 105_00,
      active: [{ account: bank }],
      archived: [{ account: closed }],
    },
    { currency: 'INR', totalMinor: 0, active: [], archived: [] },
  ]);
});
