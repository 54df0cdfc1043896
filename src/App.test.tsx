import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import * as authService from './services/auth';
import * as rateService from './services/rates';
import { buildAccount, buildProfile } from './testing/factories';
import { renderApp, renderSignedOutApp } from './testing/renderApp';
import { createDeferred } from './testing/timing';
import { showToast } from './utils/feedback';

const PRIVATE_ACCOUNT = buildAccount({ name: 'Reserve', private: true });
const PRIVATE_RECORDS = {
  profile: buildProfile({ pinHash: 'hash', pinSalt: 'salt', pinLength: 4 }),
  accounts: [PRIVATE_ACCOUNT],
};

/** Returns a function that calls the current listeners of `emitter`, newest first. */
function captureListeners(emitter) {
  const listeners = new Set<(value) => unknown>();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (value?) =>
    act(async () => [...listeners].reverse().some((listener) => listener(value) === true));
}

function listRouteNames(navigationRef) {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

test('a toast is in a window overlay on iOS only, where sheets would hide it', async () => {
  await renderApp();

  act(() => showToast('success', 'Saved'));

  const overlay = screen.UNSAFE_queryByType(FullWindowOverlay);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(overlay?.findByProps({ message: 'Saved' }) !== undefined).toBe(Platform.OS === 'ios');
});

test('the currency list appears in the modal that showed its loading state', async () => {
  const currencies = createDeferred();
  jest.spyOn(rateService, 'fetchSupportedCurrencies').mockReturnValue(currencies.promise);
  const { navigate } = await renderApp();
  await navigate('Currencies');
  fireEvent.press(screen.getByRole('button', { name: /EUR/ }));
  const loadingModal = screen.UNSAFE_getByType(Modal).instance;

  currencies.resolve([{ code: 'GBP', countries: [] }]);

  expect(await screen.findByText('GBP')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === loadingModal).toBe(true);
});

test('a locked form under another sheet stays in the stack on iOS until that one closes', async () => {
  const { navigate, navigationRef, session } = await renderApp(PRIVATE_RECORDS);
  await act(async () => session.privateSpace.unlock());
  await navigate('AccountForm', { id: PRIVATE_ACCOUNT.id });
  await navigate('CategoryForm');

  await act(async () => session.privateSpace.lock());

  expect(screen.queryByDisplayValue('Reserve', { includeHiddenElements: true })).toBeNull();
  expect(listRouteNames(navigationRef)).toEqual(
    Platform.select({
      ios: ['Tabs', 'AccountForm', 'CategoryForm'],
      android: ['Tabs', 'CategoryForm'],
    }),
  );
  await act(async () => navigationRef.goBack());
  await waitFor(() => expect(listRouteNames(navigationRef)).toEqual(['Tabs']));
});

if (Platform.OS === 'ios') {
  test('the window is covered from leaving while unlocked until the app is active', async () => {
    const changeAppState = captureListeners(AppState);
    const { session } = await renderApp(PRIVATE_RECORDS);
    await act(async () => session.privateSpace.unlock());

    await changeAppState('inactive');
    await act(async () => session.privateSpace.lock());
    await changeAppState('background');

    expect(screen.getByTestId('preview-cover')).toBeOnTheScreen();
    await changeAppState('active');
    expect(screen.queryByTestId('preview-cover')).toBeNull();
  });

  test('unlocking during a Face ID prompt does not cover the window', async () => {
    const changeAppState = captureListeners(AppState);
    const { session } = await renderApp(PRIVATE_RECORDS);

    await changeAppState('inactive');
    await act(async () => session.privateSpace.unlock());

    expect(screen.queryByTestId('preview-cover')).toBeNull();
  });
}

if (Platform.OS === 'android') {
  test('the back button closes the PIN prompt, and then the form under it', async () => {
    const pressBack = captureListeners(BackHandler);
    const { navigate, navigationRef } = await renderApp(PRIVATE_RECORDS);
    await navigate('AccountForm');
    await navigate('PinPrompt', { purpose: 'unlock', promptId: 'prompt' });

    await pressBack();
    expect(listRouteNames(navigationRef)).toEqual(['Tabs', 'AccountForm']);
    await pressBack();
    expect(listRouteNames(navigationRef)).toEqual(['Tabs']);
  });

  test('the back button during a save keeps the write, and closes no second screen', async () => {
    const pressBack = captureListeners(BackHandler);
    const { navigate, navigationRef, session } = await renderApp();
    await navigate('Settings');
    await navigate('AccountForm');
    const storageDelay = createDeferred<void>();
    const enqueue = session.sync.enqueue.bind(session.sync);
    jest
      .spyOn(session.sync, 'enqueue')
      .mockImplementation((...args) => storageDelay.promise.then(() => enqueue(...args)));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Wallet');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

    await pressBack();
    await act(async () => storageDelay.resolve());

    expect(session.store.getState().outbox.map(({ write }) => write.fields.name)).toEqual([
      'Wallet',
    ]);
    expect(listRouteNames(navigationRef)).toEqual(['Tabs', 'Settings']);
  });

  test('the back button returns from the code step to the typed address', async () => {
    const pressBack = captureListeners(BackHandler);
    jest.spyOn(authService, 'requestEmailCode').mockResolvedValue(undefined);
    await renderSignedOutApp();
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'owner@example.com');
    fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
    await screen.findByText('Check your e-mail');

    await pressBack();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('owner@example.com');
  });
}
