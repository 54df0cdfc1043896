import { useState, type ReactElement } from 'react';

import { InterestField } from './InterestField';
import { createTransactionSchema, isPresetPrivate, toTransactionValues } from './transactionForm';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { EntryFormFields } from '../../components/entry/EntryFormFields';
import { useConfirmExchange } from '../../components/entry/useConfirmExchange';
import { useEntryContext } from '../../components/entry/useEntryContext';
import { DateField } from '../../components/fields/DateField';
import { FieldError } from '../../components/fields/FieldFrame';
import { ReceiptField } from '../../components/receipts/ReceiptField';
import { useReceiptField, useSaveReceipt } from '../../components/receipts/useReceiptField';
import { DeleteRecordButton } from '../../components/sheets/DeleteRecordButton';
import { FormSheet } from '../../components/sheets/FormSheet';
import { buildDefaultEntry, buildDuplicate } from '../../domain/entryDefaults';
import { findLoanStatus, getPaymentInterest } from '../../domain/loanStatus';
import { usesPrivateAccount } from '../../domain/visibility';
import { EMPTY_TRANSACTION_FIELDS, findFields } from '../../domain/writes';
import { useFormEditor } from '../../hooks/useFormEditor';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useUserState';
import { t, type TextKey } from '../../locales';
import type { ScreenProps } from '../../navigation/types';

export function TransactionFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'TransactionForm'>): ReactElement {
  const today = useToday();
  const baseContext = useEntryContext();
  const { ledger, profile } = baseContext;
  const [stored] = useState(() =>
    params?.id === undefined ? undefined : findFields(ledger, 'transactions', params.id),
  );
  const [defaultFields] = useState(() => ({
    ...EMPTY_TRANSACTION_FIELDS,
    ...buildDefaultEntry(ledger, profile.hostCurrency),
    date: today,
  }));

  const initial = { ...(stored ?? defaultFields), ...params?.preset };
  const { type, isAdjustment, isPrepayment, loanId } = initial;
  const loanStatus = loanId === null ? undefined : findLoanStatus(ledger, loanId);
  const installmentLoanStatus = isPrepayment ? undefined : loanStatus;
  const context = {
    ...baseContext,
    isTypeFixed: isAdjustment || loanId !== null,
    fixedCurrency: loanId === null ? undefined : (loanStatus?.loan ?? initial).currency,
  };
  const confirmExchange = useConfirmExchange(context, stored);
  const saveReceipt = useSaveReceipt();

  const { form, values, recordId, isNew, remove, ...formActions } = useRecordForm({
    collection: 'transactions',
    params,
    defaultFields,
    toValues: (fields) =>
      toTransactionValues(fields, loanStatus && getPaymentInterest(loanStatus, params?.id)),
    getSchema: () => createTransactionSchema(context, installmentLoanStatus),
    isPrivate: (entry, completeLedger) =>
      usesPrivateAccount(completeLedger, entry) ||
      usesPrivateAccount(completeLedger, stored) ||
      isPresetPrivate(completeLedger, params?.preset),
    confirmSave: (fields) => confirmExchange(fields, fields.date),
    onQueued: (id): Promise<void> => saveReceipt(id, values.receipt),
  });
  const editor = useFormEditor(form);
  const receiptField = useReceiptField(recordId, {
    value: values.receipt,
    onChange: (receipt) => editor.update({ receipt }),
    isPicking: values.isPickingReceipt,
    onPickingChange: (isPickingReceipt) => editor.update({ isPickingReceipt }),
  });

  const actions = stored && (
    <>
      {!isAdjustment && (
        <IconButton
          icon="copy-outline"
          label={t('entry.duplicate')}
          fill={null}
          disabled={formActions.isBusy}
          onPress={() =>
            navigation.replace('TransactionForm', { preset: buildDuplicate(stored, today) })
          }
        />
      )}
      <DeleteRecordButton
        title={t('entry.deleteTitle')}
        message={t('entry.deleteMessage')}
        remove={remove}
        disabled={formActions.isBusy}
      />
    </>
  );
  return (
    <FormSheet
      title={t(getTitleKey({ isNew, isAdjustment, isLoanPayment: loanStatus !== undefined }))}
      formActions={formActions}
      actions={actions}
    >
      {(loanStatus ?? isAdjustment) && (
        <Text variant="label" color="textSecondary" align="center">
          {loanStatus?.loan.name ??
            t(`entry.adjustmentHints.${type === 'income' ? 'income' : 'expense'}`)}
        </Text>
      )}
      <EntryFormFields
        values={values}
        editor={editor}
        context={context}
        rateDate={values.date}
        isNew={isNew}
        isAdjustment={isAdjustment}
        noteAccessory={<ReceiptField {...receiptField} />}
        dateField={
          <DateField
            label={t('entry.date')}
            value={values.date}
            onChange={(date) => editor.update({ date })}
            error={editor.getError('date')}
          />
        }
      >
        {installmentLoanStatus && (
          <InterestField
            loanStatus={installmentLoanStatus}
            transactionId={recordId}
            values={values}
            editor={editor}
          />
        )}
      </EntryFormFields>
      {receiptField.error && <FieldError message={receiptField.error} />}
    </FormSheet>
  );
}

function getTitleKey({
  isNew,
  isAdjustment,
  isLoanPayment,
}: Record<'isNew' | 'isAdjustment' | 'isLoanPayment', boolean>): TextKey {
  if (isAdjustment) return 'entry.adjustmentTitle';
  if (isLoanPayment) return isNew ? 'entry.newPaymentTitle' : 'entry.editPaymentTitle';
  return isNew ? 'entry.newTitle' : 'entry.editTitle';
}
