import { act, screen } from '@testing-library/react-native';

import { buildAccount, buildProfile } from '../../testing/factories';
import { renderApp } from '../../testing/renderApp';

test('unlocking adds private accounts to the chart and labels the net worth', async () => {
  const { session } = await renderApp({
    profile: buildProfile({ homeCurrency: null }),
    accounts: [
      buildAccount({ openingBalanceMinor: 100_00 }),
      buildAccount({ openingBalanceMinor: 50_00, private: true }),
    ],
  });
  expect(screen.getByRole('img', { name: /highest 100\.00\sEUR/ })).toBeOnTheScreen();
  expect(screen.queryByText('incl. private')).not.toBeOnTheScreen();

  await act(async () => session.store.setState({ isUnlocked: true }));

  expect(screen.getByRole('img', { name: /highest 150\.00\sEUR/ })).toBeOnTheScreen();
  expect(screen.getByText('incl. private')).toBeOnTheScreen();
});
