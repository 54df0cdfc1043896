import { computePinHash, hashNewPin } from './pin';
import { buildProfile } from '../../testing/factories';
import { createFakeDevice } from '../../testing/fakeDevice';
import { buildPage, CREDENTIALS, SECOND_CURSOR, startStubbedApp } from '../../testing/stubApi';
import { createDeferred, installFakeClock } from '../../testing/timing';

jest.mock('socket.io-client', () => ({ io: () => new Proxy({}, { get: () => socketMethod }) }));
const socketMethod = () => ({ connect: jest.fn() });

const PROMPT = { promptMessage: 'Private space', cancelLabel: 'Use PIN' };
const { cryptography } = createFakeDevice();

installFakeClock();

async function startWithPin() {
  const profile = buildProfile(await hashNewPin(cryptography, '2580'));
  const { api, app } = await startStubbedApp({ profile });
  const setForeground = (isOn: boolean) => app.device.foreground.emit(isOn);
  setForeground(true);
  await app.sync();
  const enterWrongPins = async (count: number) => {
    for (let index = 0; index < count; index += 1) await app.session.privateSpace.verifyPin('1111');
  };
  return { api, app, profile, setForeground, enterWrongPins, space: app.session.privateSpace };
}

describe('PIN hash', () => {
  test('is the hexadecimal SHA-256 of the salt, a colon and the PIN', async () => {
    expect(await computePinHash(cryptography, 'salt', '2580')).toBe(
      '46f4b765c99325f7a52bd6a9b4a412e4d44a3d759c222e6d580d222d22244935',
    );
  });

  test('differs between two uses of one PIN', async () => {
    const first = await hashNewPin(cryptography, '2580');
    const second = await hashNewPin(cryptography, '2580');

    expect(first.pinSalt).toMatch(/^[0-9a-f]{32}$/);
    expect(first.pinHash).not.toBe(second.pinHash);
  });
});

describe('attempts', () => {
  test.each([
    [4, 0, true],
    [5, 0, false],
    [5, 59_999, false],
    [5, 60_000, true],
  ])('after %i failures and %i ms, the right PIN gives %s', async (count, delayMs, expected) => {
    const { space, enterWrongPins } = await startWithPin();
    await enterWrongPins(count);
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(await space.verifyPin('2580')).toBe(expected);
  });

  test('the right PIN restores all five attempts', async () => {
    const { space, enterWrongPins } = await startWithPin();
    await enterWrongPins(4);

    await space.verifyPin('2580');

    expect(space.attempts.getRemainingCount()).toBe(5);
    expect(space.attempts.getLockoutSeconds()).toBe(0);
  });

  test('concurrent attempts all count', async () => {
    const { space } = await startWithPin();
    const pins = ['1111', '2222', '3333', '4444', '5555', '2580'];

    expect(await Promise.all(pins.map((pin) => space.verifyPin(pin)))).not.toContain(true);
  });

  test('the count survives a restart', async () => {
    const { app, enterWrongPins } = await startWithPin();
    await enterWrongPins(3);

    await app.restart();

    expect(app.session.privateSpace.attempts.getRemainingCount()).toBe(2);
  });

  test.each([
    ['owner', 60],
    ['other', 0],
  ])('after a sign-out, the lockout of user %s is %i seconds', async (uid, expected) => {
    const { app, enterWrongPins } = await startWithPin();
    await enterWrongPins(5);

    await app.controller.signOut();
    await app.signIn({ ...CREDENTIALS, uid });

    expect(app.session.privateSpace.attempts.getLockoutSeconds()).toBe(expected);
  });

  test.each(['1111', '2580'])('PIN %s gets no answer if the attempt is not stored', async (pin) => {
    const { app, space } = await startWithPin();
    app.storage.failAfter(0);

    await expect(space.verifyPin(pin)).rejects.toThrow('pinAttempts');
  });

  test('setting the clock back does not extend the lockout', async () => {
    const { space, enterWrongPins } = await startWithPin();
    await enterWrongPins(5);

    jest.setSystemTime(Date.now() - 3_600_000);

    expect(space.attempts.getLockoutSeconds()).toBe(60);
  });
});

describe('locking', () => {
  test.each([
    [119_999, true],
    [120_000, false],
  ])('%i ms after the last activity, isUnlocked is %s', async (idleMs, expected) => {
    const { app, space } = await startWithPin();
    space.unlock();
    jest.advanceTimersByTime(100_000);

    space.recordActivity();
    jest.advanceTimersByTime(idleMs);

    expect(app.state.isUnlocked).toBe(expected);
  });

  test('backgrounding locks', async () => {
    const { app, space, setForeground } = await startWithPin();
    space.unlock();

    setForeground(false);

    expect(app.state.isUnlocked).toBe(false);
  });

  test('an unlock that completes in the background is ignored', async () => {
    const { app, space, setForeground } = await startWithPin();
    setForeground(false);

    space.unlock();

    expect(app.state.isUnlocked).toBe(false);
  });

  test.each([
    [119_000, true],
    [120_000, false],
  ])('after %i ms in the camera with timers suspended, isUnlocked is %s', async (ms, expected) => {
    const { app, space, setForeground } = await startWithPin();
    space.unlock();
    void space.runWithoutLocking(() => createDeferred().promise);

    setForeground(false);
    jest.setSystemTime(Date.now() + ms);
    setForeground(true);

    expect(app.state.isUnlocked).toBe(expected);
  });

  test('backgrounding locks again although an exempt action never settled', async () => {
    const { app, space, setForeground } = await startWithPin();
    void space.runWithoutLocking(() => createDeferred().promise);
    jest.setSystemTime(Date.now() + 120_000);
    space.unlock();

    setForeground(false);

    expect(app.state.isUnlocked).toBe(false);
  });

  test('backgrounding locks again after an exempt action has failed', async () => {
    const { app, space, setForeground } = await startWithPin();
    space.unlock();
    await space.runWithoutLocking(() => Promise.reject(new Error('denied'))).catch(() => null);

    setForeground(false);

    expect(app.state.isUnlocked).toBe(false);
  });

  test.each([
    ['changed', { pinHash: 'other', pinSalt: 'other', pinLength: 4 }],
    ['removed', { pinHash: null, pinSalt: null, pinLength: null }],
  ])('a PIN %s on another device locks and turns biometrics off', async (_name, fields) => {
    const { api, app, space } = await startWithPin();
    await space.setBiometricsEnabled(true);
    space.unlock();

    api.pages = [buildPage({ profile: buildProfile(fields) }, { nextCursor: SECOND_CURSOR })];
    await app.sync();

    expect(app.state.isUnlocked).toBe(false);
    expect(await app.device.secureStorage.getItem('biometrics.owner')).toBeNull();
  });

  test('the preview stays covered from the unlock until the app resumes', async () => {
    const { app, space, setForeground } = await startWithPin();
    const setPreviewCovered = jest.spyOn(app.device, 'setPreviewCovered');

    space.unlock();
    setForeground(false);
    expect(setPreviewCovered.mock.calls).toEqual([[true]]);
    setForeground(true);
    expect(setPreviewCovered.mock.calls).toEqual([[true], [false]]);
  });
});

describe('biometrics', () => {
  test.each([
    { isEnabled: true, isMatch: true, failureCount: 0, expected: true },
    { isEnabled: false, isMatch: true, failureCount: 0, expected: false },
    { isEnabled: true, isMatch: false, failureCount: 0, expected: false },
    { isEnabled: true, isMatch: true, failureCount: 5, expected: false },
  ])('unlock only if enabled, matched and not locked out: %j', async (scenario) => {
    const { app, space, enterWrongPins } = await startWithPin();
    await space.setBiometricsEnabled(scenario.isEnabled);
    await enterWrongPins(scenario.failureCount);
    jest.spyOn(app.device.biometrics, 'authenticate').mockResolvedValue(scenario.isMatch);

    await space.unlockWithBiometrics(PROMPT);

    expect(app.state.isUnlocked).toBe(scenario.expected);
  });

  test('are turned off by a sign-out', async () => {
    const { api, app, space, profile } = await startWithPin();
    await space.setBiometricsEnabled(true);

    await app.controller.signOut();
    api.pages = [buildPage({ profile })];
    await app.signIn(CREDENTIALS);

    expect(await app.session.privateSpace.isBiometricsEnabled()).toBe(false);
  });
});
