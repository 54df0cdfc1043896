import type { ReactElement } from 'react';

import type { Confirmation } from '../../hooks/useConfirm';
import { t } from '../../locales';
import { IconButton } from '../Button';

interface DeleteRecordButtonProps extends Pick<Confirmation, 'title' | 'message'> {
  /** The `remove` function of useRecordForm. */
  remove: (confirmation: Confirmation) => void;
  disabled: boolean;
}

/** For the title row of a FormSheet. `title` and `message` are those of the confirmation. */
export function DeleteRecordButton({
  title,
  message,
  remove,
  disabled,
}: DeleteRecordButtonProps): ReactElement {
  return (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      color="danger"
      fill={null}
      disabled={disabled}
      onPress={() => remove({ title, message, confirmLabel: t('common.delete') })}
    />
  );
}
