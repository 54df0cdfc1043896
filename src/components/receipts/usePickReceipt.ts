import { useDevice, useSession } from '../../context/AppContext';
import type { PhotoSource } from '../../device/types';
import { t } from '../../locales';
import { toOriginalName } from '../../services/receipts/receiptFiles';
import { MAX_RECEIPT_BYTES } from '../../services/receipts/requests';

/**
 * Returns a function that lets the user pick a photo and stores it. It resolves to the new receipt
 * id, or to null. It explains failures in dialogs, because the full-screen view covers toasts.
 */
export function usePickReceipt(): () => Promise<string | null> {
  const device = useDevice();
  const { dialogs, photoPicker } = device;
  const { receipts, privateSpace } = useSession();

  const explainFailure = async (message: string): Promise<void> => {
    const title = t('receipts.notAddedTitle');
    await dialogs.choose({ title, message, cancelLabel: t('common.close'), choices: [] });
  };

  const explainDenial = async (): Promise<void> => {
    const choice = await dialogs.choose({
      title: t('receipts.cameraDeniedTitle'),
      message: t('receipts.cameraDeniedMessage'),
      cancelLabel: t('common.close'),
      choices: [{ value: 'settings', label: t('receipts.openSettings') }],
    });
    if (choice) await photoPicker.openSettings();
  };

  const importPhoto = async (source: PhotoSource): Promise<string | null> => {
    // On Android the camera and the library put the app in the background.
    const photo = await privateSpace.runWithoutLocking(() => photoPicker.pick(source));
    if (photo.status === 'denied') await explainDenial();
    if (photo.status !== 'picked') return null;
    if (photo.byteCount > MAX_RECEIPT_BYTES) {
      await explainFailure(t('receipts.tooLarge'));
      return null;
    }
    const receiptId = device.generateId();
    await receipts.files.originals.importFile(photo.uri, toOriginalName(receiptId));
    return receiptId;
  };

  return async () => {
    const source = await dialogs.choose<PhotoSource>({
      title: t('receipts.add'),
      message: t('receipts.sourceMessage'),
      cancelLabel: t('common.cancel'),
      choices: [
        { value: 'library', label: t('receipts.choosePhoto') },
        { value: 'camera', label: t('receipts.takePhoto') },
      ],
    });
    try {
      return source && (await importPhoto(source));
    } catch {
      await explainFailure(t('receipts.pickFailed'));
      return null;
    }
  };
}
