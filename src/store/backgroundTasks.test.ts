import { io } from 'socket.io-client';

import { selectIsOffline } from './selectors';
import { startStubbedApp } from '../testing/stubApi';
import { installFakeClock } from '../testing/timing';

jest.mock('socket.io-client', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  class StubSocket extends EventEmitter {
    active = false;
    connect = () => Object.assign(this, { active: true });
    disconnect = () => Object.assign(this, { active: false });
  }
  return { io: jest.fn(() => new StubSocket()) };
});

installFakeClock(new Date(2027, 0, 10, 23, 59));

describe('today', () => {
  test.each([
    [59_999, '2027-01-10'],
    [60_000, '2027-01-11'],
    [60_000 + 24 * 60 * 60 * 1000, '2027-01-12'],
  ])('%i ms after 23:59 is %s', async (elapsedMs, expectedDate) => {
    const { app } = await startStubbedApp();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(app.state.today).toBe(expectedDate);
  });

  test('is updated on returning to the foreground, because timers pause in the background', async () => {
    const { app } = await startStubbedApp();
    jest.setSystemTime(new Date(2027, 1, 3, 9));

    app.device.foreground.emit(true);

    expect(app.state.today).toBe('2027-02-03');
  });
});

test('losing the network shows the app as offline', async () => {
  const { app } = await startStubbedApp();

  app.device.network.emit(false);

  expect(selectIsOffline(app.state)).toBe(true);
});

test.each(['foreground', 'network'])('regaining the %s starts a download', async (source) => {
  const { api, app } = await startStubbedApp();

  app.device[source].emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.lines).toEqual(['GET /sync']);
});

describe('live updates', () => {
  async function startInForeground() {
    const { api, app } = await startStubbedApp();
    app.device.foreground.emit(true);
    await app.sync();
    api.requests = [];
    return { api, app, socket: io.mock.results.at(-1).value };
  }

  test('connect over a WebSocket, with the token in auth', async () => {
    const { socket } = await startInForeground();

    expect(socket.active).toBe(true);
    expect(io).toHaveBeenLastCalledWith(
      'https://api.example.com',
      expect.objectContaining({ transports: ['websocket'], auth: { token: 'owner-token' } }),
    );
  });

  test.each([
    ['in the background', (app) => app.device.foreground.emit(false)],
    ['on signing out', (app) => app.controller.signOut()],
  ])('disconnect %s, and stay so when the network returns', async (_name, leaveApp) => {
    const { app, socket } = await startInForeground();

    await leaveApp(app);
    app.device.network.emit(true);

    expect(socket.active).toBe(false);
  });

  test.each([['connect'], ['changed']])('start a download on %s', async (event) => {
    const { api, socket } = await startInForeground();

    socket.emit(event);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.lines).toEqual(['GET /sync']);
  });

  test.each([
    ['disconnect', 'io server disconnect'],
    ['connect_error', new Error('unauthorized')],
  ])('check the session and reconnect after a %s from the server', async (event, reason) => {
    const { api, socket } = await startInForeground();

    socket.disconnect().emit(event, reason);
    await jest.advanceTimersByTimeAsync(1000);

    expect(api.lines).toEqual(['GET /sync']);
    expect(socket.active).toBe(true);
  });
});
