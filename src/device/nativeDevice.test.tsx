import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Alert, AppState } from 'react-native';

import { createNativeDevice } from './nativeDevice';

jest.mock('expo-image-picker');
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing');

const device = createNativeDevice('https://api.example.com');

beforeEach(() => jest.clearAllMocks());

function createPhoto(): File {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.create({ overwrite: true });
  photo.write(new Uint8Array([1, 2, 3]));
  return photo;
}

describe('dialogs', () => {
  const OPTIONS = {
    title: 'Delete?',
    message: '',
    cancelLabel: 'Cancel',
    choices: [{ value: 'delete', label: 'Delete', isDestructive: true }],
  };

  test.each([
    ['Cancel', 'cancel', null],
    ['Delete', 'destructive', 'delete'],
  ])('the button %s has the style %s and resolves to %s', async (text, style, expected) => {
    const alert = jest.spyOn(Alert, 'alert');
    const choice = device.dialogs.choose(OPTIONS);
    const button = alert.mock.lastCall[2].find((candidate) => candidate.text === text);

    button.onPress();

    expect([button.style, await choice]).toEqual([style, expected]);
  });

  test('dismissing without a button resolves to null', async () => {
    const alert = jest.spyOn(Alert, 'alert');
    const choice = device.dialogs.choose(OPTIONS);

    alert.mock.lastCall[3].onDismiss();

    expect(await choice).toBeNull();
  });
});

test('the foreground source ignores the inactive state', () => {
  const listener = jest.fn();
  device.foreground.subscribe(listener);
  const changeState = jest.mocked(AppState.addEventListener).mock.lastCall[1];

  for (const state of ['inactive', 'background', 'active'] as const) changeState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the network source reports only changes, and takes an unknown state as connected', () => {
  const listener = jest.fn();
  device.network.subscribe(listener);
  const changeState = jest.mocked(NetInfo.addEventListener).mock.lastCall[0];

  for (const isConnected of [null, true, false, false, true]) changeState({ isConnected } as never);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a secret is stored for this device only', async () => {
  await device.secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

describe('photo picker', () => {
  test('a denied permission does not open the camera', async () => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValue({ granted: false } as never);

    expect(await device.photoPicker.pick('camera')).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('the library returns the file and its size without asking for a permission', async () => {
    const { uri } = createPhoto();
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValue({ assets: [{ uri }] } as never);

    expect(await device.photoPicker.pick('library')).toEqual({
      status: 'picked',
      uri,
      byteCount: 3,
    });
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('closing the library is a cancellation', async () => {
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await device.photoPicker.pick('library')).toEqual({ status: 'cancelled' });
  });
});

describe('files', () => {
  test('an imported photo is uploaded from its new URI', async () => {
    const store = device.openFileStore('documents', 'receipts/user');

    await store.importFile(createPhoto().uri, 'receipt.jpg');

    expect(await store.listNames()).toEqual(['receipt.jpg']);
    expect(await store.findFormPart('receipt.jpg')).toEqual({
      uri: new File(Paths.document, 'receipts/user/receipt.jpg').uri,
      name: 'receipt.jpg',
      type: 'application/octet-stream',
    });
  });

  test('a store whose directory does not exist is empty', async () => {
    const store = device.openFileStore('cache', 'missing');

    await store.remove('receipt.jpg');

    expect([await store.listNames(), await store.findUri('receipt.jpg')]).toEqual([[], null]);
  });

  test('a shared file exists until the shared files are removed', async () => {
    await device.fileSharing.share({ name: 'export.csv', mimeType: 'text/csv', text: 'a,b' });
    const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
    expect(await file.text()).toBe('a,b');

    device.fileSharing.removeSharedFiles();

    expect(file.exists).toBe(false);
  });
});
