import type { ReactElement } from 'react';

import { accountFormSchema, buildDefaultAccount, toAccountValues } from './accountForm';
import { AmountField } from '../../components/fields/AmountField';
import { PickerField } from '../../components/fields/PickerField';
import { ProfileCurrencyControl } from '../../components/fields/ProfileCurrencyControl';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { isAccountInUse } from '../../domain/accountUsage';
import { ACCOUNT_TYPES, type AccountType } from '../../domain/records';
import { useField } from '../../hooks/useField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRequireUnlock } from '../../hooks/useRequireUnlock';
import { useProfile, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { selectCompleteLedger } from '../../store/selectors';
import { ACCOUNT_ICONS } from '../../theme/icons';

const TYPE_OPTIONS = ACCOUNT_TYPES.map((type) => ({
  value: type,
  label: t(`accounts.types.${type}`),
}));

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>): ReactElement {
  const { form, values, recordId, isNew, ...formActions } = useRecordForm({
    collection: 'accounts',
    params: route.params,
    defaultFields: buildDefaultAccount(useProfile().hostCurrency),
    toValues: toAccountValues,
    getSchema: () => accountFormSchema,
    isPrivate: (account, { accounts }) =>
      account.private ||
      route.params?.preset?.private === true ||
      accounts.get(route.params?.id ?? '')?.private === true,
  });
  const isCurrencyFixed = useUserState((state) =>
    isAccountInUse(selectCompleteLedger(state), recordId),
  );
  const currencyField = useField(form, 'currency');
  const requireUnlock = useRequireUnlock();

  const changePrivate = async (isPrivate: boolean): Promise<void> => {
    if (isPrivate && !(await requireUnlock())) return;
    if (isPrivate) form.setValue('shared', false);
    form.setValue('private', isPrivate);
  };
  // An overdrawn balance becomes an amount owed, and not a credit.
  const changeLiability = (isLiability: boolean): void => {
    form.setValue('isLiability', isLiability);
    if (isLiability && !values.isLiability) form.setValue('isBalanceNegative', false);
  };

  const changeType = (type: AccountType): void => {
    form.setValue('type', type);
    if (isNew) changeLiability(type === 'card');
  };
  return (
    <FormSheet
      title={t(isNew ? 'accounts.newTitle' : 'accounts.editTitle')}
      formActions={formActions}
    >
      {!isCurrencyFixed && <ProfileCurrencyControl {...currencyField} />}
      <TextField
        {...useField(form, 'name')}
        label={t('accounts.name')}
        placeholder={t('accounts.namePlaceholder')}
        icon="create-outline"
        autoFocus={isNew}
      />
      <PickerField
        label={t('accounts.type')}
        icon={ACCOUNT_ICONS[values.type]}
        options={TYPE_OPTIONS}
        value={values.type}
        onChange={changeType}
      />
      <AmountField
        {...useField(form, 'balance')}
        label={t(values.isLiability ? 'accounts.amountOwed' : 'accounts.openingBalance')}
        icon="cash-outline"
        currency={values.currency}
        sign={useField(form, 'isBalanceNegative')}
      />
      <SwitchField
        {...useField(form, 'isLiability')}
        label={t('accounts.isLiability')}
        hint={t('accounts.isLiabilityHint')}
        onChange={changeLiability}
      />
      <SwitchField
        {...useField(form, 'shared')}
        label={t('shared.sharedSwitch')}
        hint={t('shared.sharedSwitchHint')}
        disabled={values.private}
      />
      <SwitchField
        {...useField(form, 'private')}
        label={t('privateSpace.privateSwitch')}
        hint={t('privateSpace.privateSwitchHint')}
        onChange={(isOn) => void changePrivate(isOn)}
      />
    </FormSheet>
  );
}
