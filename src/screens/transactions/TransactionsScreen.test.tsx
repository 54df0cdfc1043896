import { act, screen, within } from '@testing-library/react-native';

import * as receiptHooks from '../../hooks/useReceipt';
import { buildAccount, buildTransaction } from '../../testing/factories';
import { renderApp } from '../../testing/renderApp';
import { buildUpdate } from '../../testing/writeFactories';

const ACCOUNT = buildAccount();

test('a save renders only the row that it changed', async () => {
  const transactions = ['edited', 'sameDay', 'otherMonth'].map((id) =>
    buildTransaction(ACCOUNT, {
      id,
      note: id,
      date: id === 'otherMonth' ? '2020-02-01' : '2020-03-01',
    }),
  );
  // Each render of a row calls this hook once, with the row's transaction id.
  const rowHook = jest.spyOn(receiptHooks, 'useReceiptQueueEntry');
  const { navigate, session } = await renderApp({ accounts: [ACCOUNT], transactions });
  await navigate('Tabs', { screen: 'Transactions' });
  await screen.findByText('otherMonth');
  rowHook.mockClear();

  const write = buildUpdate('transactions', transactions[0], { note: 'Lunch', payeeName: 'Deli' });
  await act(() => session.sync.enqueue(write, 'request'));

  expect(await screen.findByText('Deli')).toBeOnTheScreen();
  expect(new Set(rowHook.mock.calls.flat())).toEqual(new Set(['edited']));
});

test('the total of uncategorized spending leaves out income and adjustments', async () => {
  const transactions = [{}, { type: 'income' }, { isAdjustment: true }].map((fields) =>
    buildTransaction(ACCOUNT, { amountMinor: 20_00, date: '2020-03-01', ...fields }),
  );
  const { navigate } = await renderApp({ accounts: [ACCOUNT], transactions });

  await navigate('FilteredTransactions', { title: 'Other', month: '2020-03', categoryId: null });

  const total = within(await screen.findByTestId('spending-total'));
  expect(total.getByText('Spent in March 2020 · 1 transaction')).toBeOnTheScreen();
  expect(total.getByText('20.00 EUR')).toBeOnTheScreen();
});
