import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../testing/factories';
import { renderApp } from '../../testing/renderApp';

test('an edit queues only the changed field', async () => {
  const account = buildAccount({ name: 'Old name', openingBalanceMinor: -5_00 });
  const { navigate, session } = await renderApp({ accounts: [account] });
  await navigate('AccountForm', { id: account.id });

  fireEvent.changeText(screen.getByLabelText('Name'), 'New name');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen.queryByText('Edit account')).not.toBeOnTheScreen());
  expect(session.store.getState().outbox.map(({ write }) => write.fields)).toEqual([
    { name: 'New name' },
  ]);
});

test('a storage failure keeps the form open with an error', async () => {
  const { navigate, device } = await renderApp();
  await navigate('AccountForm');
  jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

  fireEvent.changeText(screen.getByLabelText('Name'), 'Wallet');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wallet');
});
