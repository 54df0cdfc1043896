import { useEffect, useEffectEvent } from 'react';

import type { ReceiptControl } from './useReceiptField';
import { useDevice, useSession } from '../../context/AppContext';
import type { PhotoPickResult, PhotoSource } from '../../device/types';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales';
import { toOriginalName } from '../../services/receipts/receiptFiles';
import { MAX_RECEIPT_BYTES } from '../../services/receipts/requests';

/**
 * Lets the user pick a photo, stores it, and reports its receipt id to `onChange`. It explains
 * failures in dialogs, because the full-screen view covers toasts.
 */
export function usePickReceipt({
  isPicking,
  onPickingChange,
  onChange,
}: ReceiptControl): AsyncAction<[]> {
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

  const pickPhoto = async (): Promise<PhotoPickResult> => {
    const source = await dialogs.choose<PhotoSource>({
      title: t('receipts.add'),
      message: t('receipts.sourceMessage'),
      cancelLabel: t('common.cancel'),
      choices: [
        { value: 'library', label: t('receipts.choosePhoto') },
        { value: 'camera', label: t('receipts.takePhoto') },
      ],
    });
    if (!source) return { status: 'cancelled' };
    // On Android the camera and the library put the app in the background.
    return privateSpace.runWithoutLocking(() => photoPicker.pick(source));
  };

  const importPhoto = async (photo: PhotoPickResult): Promise<void> => {
    if (photo.status === 'cancelled') return;
    if (photo.status === 'denied') return explainDenial();
    if (photo.byteCount > MAX_RECEIPT_BYTES) return explainFailure(t('receipts.tooLarge'));
    const receiptId = device.generateId();
    await receipts.files.originals.importFile(photo.uri, toOriginalName(receiptId));
    onChange({ receiptId });
  };

  const attachPhoto = useAsyncAction(async (getPhoto: () => Promise<PhotoPickResult>) => {
    onPickingChange(true);
    try {
      await importPhoto(await getPhoto());
    } catch {
      await explainFailure(t('receipts.pickFailed'));
    } finally {
      onPickingChange(false);
    }
  });

  const resumeInterruptedPick = useEffectEvent(() => {
    if (isPicking) attachPhoto.run(() => photoPicker.takePendingResult());
  });
  useEffect(() => resumeInterruptedPick(), []);

  return { run: () => attachPhoto.run(pickPhoto), isRunning: attachPhoto.isRunning };
}
