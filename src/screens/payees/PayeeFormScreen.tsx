import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { findPayeeByName } from '../../domain/payees';
import { useField } from '../../hooks/useField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { nameSchema } from '../../utils/fieldSchemas';

export function PayeeFormScreen({ route: { params } }: ScreenProps<'PayeeForm'>): ReactElement {
  const ledger = useLedger();
  const isNameAvailable = (name: string): boolean =>
    [undefined, params.id].includes(findPayeeByName(ledger, name)?.id);
  const { form, isNew, remove, ...formActions } = useRecordForm({
    collection: 'payees',
    params,
    defaultFields: { name: '' },
    toValues: (fields) => fields,
    getSchema: () =>
      z.object({ name: nameSchema.refine(isNameAvailable, t('errors.api.payee_exists')) }),
  });

  const deletePayee = (): void =>
    remove({
      title: t('payees.forgetTitle'),
      message: t('payees.forgetMessage'),
      confirmLabel: t('payees.forgetConfirm'),
    });
  return (
    <FormSheet title={t('payees.editTitle')} formActions={formActions}>
      <TextField
        {...useField(form, 'name')}
        label={t('payees.name')}
        hint={t('payees.renameHint')}
        icon="storefront-outline"
        onSubmitEditing={() => formActions.save()}
      />
      {!isNew && (
        <Button
          label={t('payees.forget')}
          icon="trash-outline"
          variant="danger"
          disabled={formActions.isBusy}
          onPress={deletePayee}
        />
      )}
    </FormSheet>
  );
}
