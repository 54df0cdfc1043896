import { act, render, screen } from '@testing-library/react-native';

import { createApp } from '../App';
import { buildChanges, type LedgerRecords } from './factories';
import { createFakeDevice } from './fakeDevice';
import { CACHE_SCOPE_NAME, RecordCache } from '../database/recordCache';
import { createUserScope } from '../database/storage';
import { writeCredentials } from '../services/auth';

const CREDENTIALS = { uid: 'user-1', email: 'owner@example.com', token: 'token' };

const controllers = [];
afterEach(() => act(closeSessions));

function closeSessions() {
  controllers.splice(0).forEach((controller) => controller.closeSession());
}

/** Renders the whole app, offline, for a signed-in user whose cache holds `records`. */
export async function renderApp(records: LedgerRecords = {}, device = createFakeDevice()) {
  await writeCredentials(device.secureStorage, CREDENTIALS);
  const cache = await RecordCache.open(
    createUserScope(device.storage, CREDENTIALS.uid).createChild(CACHE_SCOPE_NAME),
  );
  await cache.store(buildChanges(records), { cursor: 'cursor', resetCount: 0, isComplete: true });

  const { controller, navigationRef } = await mountApp(device);
  await screen.findByText('Net worth');
  const navigate = (name, params?) => act(async () => navigationRef.navigate(name, params));
  return {
    device,
    controller,
    navigationRef,
    navigate,
    session: controller.store.getState().session,
  };
}

/** Keeps only what is stored, as after the process was killed. */
export async function restartApp(device) {
  act(closeSessions);
  screen.unmount();
  await mountApp(device);
}

export async function renderSignedOutApp() {
  await mountApp(createFakeDevice());
  await screen.findByLabelText('E-mail');
}

async function mountApp(device) {
  const { App, controller, navigationRef } = createApp({ apiUrl: 'http://localhost', device });
  controllers.push(controller);
  render(<App />);
  await act(async () => undefined);
  return { controller, navigationRef };
}
