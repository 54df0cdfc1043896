import type { ReactElement } from 'react';

import { EmiPreview } from './EmiPreview';
import {
  buildDefaultLoan,
  createLoanSchema,
  loanTermsSchema,
  priorCountSchema,
  toLoanValues,
} from './loanForm';
import { AccountField } from '../../components/fields/AccountField';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { FieldRow } from '../../components/fields/FieldRow';
import { ProfileCurrencyControl } from '../../components/fields/ProfileCurrencyControl';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { DeleteRecordButton } from '../../components/sheets/DeleteRecordButton';
import { FormSheet } from '../../components/sheets/FormSheet';
import { findLoanStatus } from '../../domain/loanStatus';
import { getScheduledBalance } from '../../domain/loans';
import { usesPrivateAccount } from '../../domain/visibility';
import { useField } from '../../hooks/useField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useLedger, useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { toAmountInput } from '../../utils/format';

export function LoanFormScreen({ route }: ScreenProps<'LoanForm'>): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const { form, values, recordId, isNew, remove, ...formActions } = useRecordForm({
    collection: 'loans',
    params: route.params,
    defaultFields: buildDefaultLoan(ledger, useProfile().hostCurrency, today),
    toValues: toLoanValues,
    getSchema: () => createLoanSchema(ledger),
    isPrivate: (loan, completeLedger) => usesPrivateAccount(completeLedger, loan),
  });
  const priorCountField = useField(form, 'priorInstallmentCount');
  const balanceField = useField(form, 'openingBalanceMinor');

  const { currency } = values;
  const terms = loanTermsSchema.safeParse(values).data;
  const priorCount = priorCountSchema.safeParse(values.priorInstallmentCount).data;
  const suggestedBalance =
    terms && priorCount !== undefined ? toAmountInput(getScheduledBalance(terms, priorCount)) : '';
  const hasPayments = Boolean(findLoanStatus(ledger, recordId)?.payments.length);

  const changeCurrency = (newCurrency: string): void => {
    form.setValue('currency', newCurrency);
    form.setValue('accountId', buildDefaultLoan(ledger, newCurrency, today).accountId);
  };

  return (
    <FormSheet
      title={t(isNew ? 'loans.newTitle' : 'loans.editTitle')}
      formActions={formActions}
      actions={
        !isNew && (
          <DeleteRecordButton
            title={t('loans.deleteTitle')}
            message={t('loans.deleteMessage')}
            remove={remove}
            disabled={formActions.isBusy}
          />
        )
      }
    >
      {!hasPayments && <ProfileCurrencyControl value={currency} onChange={changeCurrency} />}
      <EmiPreview terms={terms} currency={currency} />
      <TextField
        {...useField(form, 'name')}
        label={t('loans.name')}
        placeholder={t('loans.namePlaceholder')}
        icon="create-outline"
        autoFocus={isNew}
      />
      <AmountField
        {...useField(form, 'principalMinor')}
        label={t('loans.principal')}
        icon="cash-outline"
        currency={currency}
      />
      <FieldRow>
        <TextField
          {...useField(form, 'annualRatePct')}
          label={t('loans.rateField')}
          placeholder={t('loans.ratePlaceholder')}
          icon="trending-up-outline"
          inputMode="decimal"
        />
        <TextField
          {...useField(form, 'termMonths')}
          label={t('loans.termField')}
          placeholder={t('loans.termPlaceholder')}
          icon="hourglass-outline"
          inputMode="numeric"
        />
      </FieldRow>
      <FieldRow>
        <DateField {...useField(form, 'startDate')} label={t('loans.startDate')} />
        <AccountField
          {...useField(form, 'accountId')}
          label={t('loans.paidFrom')}
          currency={currency}
        />
      </FieldRow>
      <SwitchField
        {...useField(form, 'isPartPaid')}
        label={t('loans.isPartPaid')}
        hint={t('loans.isPartPaidHint')}
      />
      {values.isPartPaid && (
        <>
          <TextField
            {...priorCountField}
            label={t('loans.priorCount')}
            icon="checkmark-done-outline"
            inputMode="numeric"
          />
          <AmountField
            {...balanceField}
            value={balanceField.value ?? suggestedBalance}
            label={t('loans.openingBalance')}
            hint={t('loans.openingBalanceHint')}
            icon="business-outline"
            currency={currency}
          />
        </>
      )}
    </FormSheet>
  );
}
