import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotoPicker } from '../../device/photoPicker';
import { buildAccount } from '../../testing/factories';
import { createFakeDevice } from '../../testing/fakeDevice';
import { renderApp, restartApp } from '../../testing/renderApp';

jest.mock('expo-image-picker');

const RECORDS = { accounts: [buildAccount()] };

beforeEach(() => jest.clearAllMocks());

function mockPendingPhoto() {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.create({ overwrite: true });
  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockResolvedValue({ assets: [{ uri: photo.uri }] });
}

function createDevice() {
  return createFakeDevice({
    photoPicker: nativePhotoPicker,
    dialogs: { choose: async () => 'camera' },
  });
}

test('a photo taken while the app was killed is attached to the reopened form', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockReturnValue(new Promise(() => undefined));
  const { navigate, device } = await renderApp(RECORDS, createDevice());
  await navigate('TransactionForm');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add a receipt' })));
  mockPendingPhoto();

  await restartApp(device);

  expect(await screen.findByTestId('receipt-thumbnail')).toBeOnTheScreen();
});

test('a form that did not open the camera leaves the pending photo alone', async () => {
  mockPendingPhoto();
  const { navigate } = await renderApp(RECORDS, createDevice());

  await navigate('TransactionForm');

  expect(screen.getByRole('button', { name: 'Add a receipt' })).toBeOnTheScreen();
  expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
});
