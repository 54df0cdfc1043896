import { useDevice } from '../context/AppContext';
import { t } from '../locales';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a yes-or-no question in the platform's dialog. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useDevice();
  return async ({ title, message, confirmLabel, isDestructive = true }) => {
    const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }];
    return (
      (await dialogs.choose({ title, message, choices, cancelLabel: t('common.cancel') })) !== null
    );
  };
}
