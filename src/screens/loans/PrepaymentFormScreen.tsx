import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { FigurePanel, FigureRow } from '../../components/FigurePanel';
import { AccountField } from '../../components/fields/AccountField';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { FieldRow } from '../../components/fields/FieldRow';
import { FormSheet } from '../../components/sheets/FormSheet';
import {
  buildLoanPaymentFields,
  findLoanStatus,
  previewPrepayment,
  type LoanStatus,
} from '../../domain/loanStatus';
import { usesPrivateAccount } from '../../domain/visibility';
import { useCloseSheetWhen } from '../../hooks/useCloseScreen';
import { useField } from '../../hooks/useField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { createAmountSchema, dateSchema, readAmountInput } from '../../utils/fieldSchemas';
import { formatMoney } from '../../utils/format';

export function PrepaymentFormScreen({
  route,
}: ScreenProps<'PrepaymentForm'>): ReactElement | null {
  const status = findLoanStatus(useLedger(), route.params.loanId);
  useCloseSheetWhen(!status);
  return status ? <PrepaymentForm status={status} /> : null;
}

function PrepaymentForm({ status }: { status: LoanStatus }): ReactElement {
  const { loan, remainingMinor } = status;
  const { currency } = loan;
  const { accounts } = useLedger();
  const accountIdSchema = z
    .string()
    .refine((id) => accounts.has(id), t('validation.accountRequired'));
  const amountSchema = createAmountSchema().refine(
    (amountMinor) => amountMinor <= remainingMinor,
    t('loans.exceedsBalance', { amount: formatMoney(remainingMinor, currency) }),
  );
  const { form, values, ...formActions } = useRecordForm({
    collection: 'transactions',
    params: { preset: { loanId: loan.id } },
    defaultFields: buildLoanPaymentFields(status, {
      amountMinor: 0,
      date: useToday(),
      isPrepayment: true,
    }),
    toValues: ({ accountId, date }) => ({ amountMinor: '', accountId, date }),
    getSchema: () =>
      z.object({ amountMinor: amountSchema, accountId: accountIdSchema, date: dateSchema }),
    isPrivate: (payment, completeLedger) => usesPrivateAccount(completeLedger, payment),
  });
  // The balance includes this payment as soon as it is queued, so it must not be counted twice.
  const [statusBeforeSave, setStatusBeforeSave] = useState(status);
  if (!formActions.isSaving && statusBeforeSave !== status) setStatusBeforeSave(status);
  const preview = previewPrepayment(statusBeforeSave, readAmountInput(values.amountMinor) ?? 0);

  return (
    <FormSheet title={t('loans.payExtra')} formActions={formActions}>
      <AmountField
        {...useField(form, 'amountMinor')}
        label={t('loans.amount')}
        hint={t('loans.prepaymentHint')}
        icon="cash-outline"
        currency={currency}
        autoFocus
      />
      <FigurePanel>
        <FigureRow
          label={t('loans.interestSaved')}
          value={formatMoney(preview.interestSavedMinor, currency)}
          color="success"
        />
        <FigureRow
          label={t('loans.timeSaved')}
          value={t('loans.months', { count: preview.savedMonthCount })}
          color="success"
        />
        <FigureRow
          label={t('loans.balanceAfter')}
          value={formatMoney(preview.remainingMinor, currency)}
        />
      </FigurePanel>
      <FieldRow>
        <AccountField
          {...useField(form, 'accountId')}
          label={t('loans.paidFrom')}
          currency={currency}
        />
        <DateField {...useField(form, 'date')} label={t('loans.date')} />
      </FieldRow>
    </FormSheet>
  );
}
