import { Passkey } from 'react-native-passkey';

import { nativePasskeys } from './passkeys';

const OPTIONS = {
  challenge: 'YQ',
  rpId: 'example.com',
  timeout: 1,
  userVerification: 'required',
} as const;

test('passkeys are unsupported without the native module, as in Expo Go', () => {
  jest.spyOn(Passkey, 'isSupported').mockReturnValue(true);

  expect(nativePasskeys.isSupported()).toBe(false);
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noPasskey'],
  ['BadConfiguration', 'unknown'],
])('the native error %s becomes the failure %s', async (error, failure) => {
  jest.spyOn(Passkey, 'get').mockRejectedValue({ error, message: '' });

  expect(await nativePasskeys.getAssertion(OPTIONS)).toEqual({ failure });
});
