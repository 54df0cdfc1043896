import { useState, type ReactElement } from 'react';

import { PauseButton } from './PauseButton';
import { ScheduleFields } from './ScheduleFields';
import { buildDefaultRule, createRuleSchema, toRuleValues } from './recurringRuleForm';
import { EntryFormFields } from '../../components/entry/EntryFormFields';
import { useConfirmExchange } from '../../components/entry/useConfirmExchange';
import { useEntryContext } from '../../components/entry/useEntryContext';
import { DateField } from '../../components/fields/DateField';
import { DeleteRecordButton } from '../../components/sheets/DeleteRecordButton';
import { FormSheet } from '../../components/sheets/FormSheet';
import { usesPrivateAccount } from '../../domain/visibility';
import { useFormEditor } from '../../hooks/useFormEditor';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';

export function RecurringRuleFormScreen({
  route: { params },
}: ScreenProps<'RecurringRuleForm'>): ReactElement {
  const today = useToday();
  const context = useEntryContext();
  const rule = context.ledger.recurringRules.get(params?.id ?? '');
  const [defaultFields] = useState(() => buildDefaultRule(context, today));
  // A refused write that recreates a rule must not offer its posted occurrences again.
  const schedule = rule ?? (params?.preset && { ...defaultFields, ...params.preset });
  const confirmExchange = useConfirmExchange(context, rule?.template);

  const { form, values, isNew, remove, ...formActions } = useRecordForm({
    collection: 'recurringRules',
    params,
    defaultFields,
    toValues: toRuleValues,
    getSchema: () => createRuleSchema(context, schedule, today),
    isPrivate: (entry, completeLedger) =>
      usesPrivateAccount(completeLedger, entry) ||
      usesPrivateAccount(
        completeLedger,
        completeLedger.recurringRules.get(params?.id ?? '')?.template,
      ),
    confirmSave: ({ template }) => confirmExchange(template, today),
  });
  const editor = useFormEditor(form);

  return (
    <FormSheet
      title={t(isNew ? 'recurring.newTitle' : 'recurring.editTitle')}
      formActions={formActions}
      actions={
        !isNew && (
          <DeleteRecordButton
            title={t('recurring.deleteTitle')}
            message={t('recurring.deleteMessage')}
            remove={remove}
            disabled={formActions.isBusy}
          />
        )
      }
    >
      <EntryFormFields
        values={values}
        editor={editor}
        context={context}
        rateDate={today}
        isNew={isNew}
        dateField={
          <DateField
            label={t('recurring.startDate')}
            value={values.startDate}
            onChange={(startDate) => editor.update({ startDate })}
            error={editor.getError('startDate')}
          />
        }
      >
        <ScheduleFields rule={schedule} values={values} editor={editor} />
      </EntryFormFields>
      {rule && <PauseButton rule={rule} />}
    </FormSheet>
  );
}
