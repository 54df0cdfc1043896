import type { ReactElement } from 'react';

import { createBudgetSchema, toBudgetValues } from './budgetForm';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AmountField } from '../../components/fields/AmountField';
import { CategoryField } from '../../components/fields/CategoryField';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { ProfileCurrencyControl } from '../../components/fields/ProfileCurrencyControl';
import { DeleteRecordButton } from '../../components/sheets/DeleteRecordButton';
import { FormSheet } from '../../components/sheets/FormSheet';
import { getMonth } from '../../domain/dates';
import { useField } from '../../hooks/useField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useLedger, useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { formatMonth } from '../../utils/format';

const EVERY_MONTH = 'everyMonth';

export function BudgetFormScreen({ route, navigation }: ScreenProps<'BudgetForm'>): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const { form, values, isNew, remove, ...formActions } = useRecordForm({
    collection: 'budgets',
    params: route.params,
    defaultFields: {
      categoryId: '',
      currency: useProfile().hostCurrency,
      limitMinor: 0,
      month: null,
    },
    toValues: toBudgetValues,
    getSchema: () => createBudgetSchema(ledger, route.params?.id),
  });
  const categoryField = useField(form, 'categoryId');
  const month = values.month ?? route.params?.month ?? getMonth(today);
  const monthName = formatMonth(month, today);

  // An edit never changes the scope: the other months would silently lose their limit.
  const scopeControl = isNew && (
    <SegmentedControl
      label={t('budgets.scope')}
      options={[
        { value: EVERY_MONTH, label: t('budgets.everyMonth') },
        { value: month, label: t('budgets.onlyMonth', { month: monthName }) },
      ]}
      value={values.month ?? EVERY_MONTH}
      onChange={(scope) => form.setValue('month', scope === EVERY_MONTH ? null : scope)}
    />
  );
  const addOverride = (): void =>
    navigation.replace('BudgetForm', {
      month,
      preset: { categoryId: values.categoryId, currency: values.currency, month },
    });

  return (
    <FormSheet
      title={t(isNew ? 'budgets.newTitle' : 'budgets.editTitle')}
      formActions={formActions}
      actions={
        !isNew && (
          <DeleteRecordButton
            title={t('budgets.deleteTitle')}
            message={t('budgets.deleteMessage')}
            remove={remove}
            disabled={formActions.isBusy}
          />
        )
      }
    >
      <ProfileCurrencyControl {...useField(form, 'currency')} />
      <CategoryField
        {...categoryField}
        kind="expense"
        isRequired
        onChange={(categoryId) => categoryField.onChange(categoryId ?? '')}
      />
      <AmountField
        {...useField(form, 'limitMinor')}
        label={t('budgets.limit')}
        icon="speedometer-outline"
        currency={values.currency}
      />
      <FieldFrame
        hint={
          values.month
            ? t('budgets.oneMonthHint', { month: monthName })
            : t('budgets.everyMonthHint')
        }
      >
        {scopeControl}
      </FieldFrame>
      {!isNew && !values.month && (
        <Button
          label={t('budgets.override', { month: monthName })}
          variant="outline"
          onPress={addOverride}
        />
      )}
    </FormSheet>
  );
}
