import type { ReactElement } from 'react';

import { describeNextDue } from './describeRule';
import { getDueDateAfterSave, type RuleValues } from './recurringRuleForm';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { FieldRow } from '../../components/fields/FieldRow';
import { PickerField } from '../../components/fields/PickerField';
import { FREQUENCIES, type RecurringRule } from '../../domain/records';
import type { FormEditor } from '../../hooks/useFormEditor';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';

const FREQUENCY_OPTIONS = FREQUENCIES.map((frequency) => ({
  value: frequency,
  label: t(`recurring.frequencies.${frequency}`),
}));

interface ScheduleFieldsProps {
  rule: Omit<RecurringRule, 'id' | 'createdAt' | 'template'> | undefined;
  values: RuleValues;
  editor: FormEditor<RuleValues>;
}

/** The frequency, with the next date that it gives, and the optional end date. */
export function ScheduleFields({ rule, values, editor }: ScheduleFieldsProps): ReactElement {
  const today = useToday();
  const { frequency, startDate, endDate } = values;
  const nextDue = getDueDateAfterSave(rule, { frequency, startDate });
  const hasNextDue = rule?.status !== 'paused' && nextDue <= (endDate ?? nextDue);
  return (
    <FieldRow>
      <PickerField
        label={t('recurring.frequency')}
        icon="repeat"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => editor.update({ frequency: value })}
        hint={hasNextDue ? describeNextDue(nextDue, today) : undefined}
      />
      <>
        <DateField
          label={t('recurring.endDate')}
          icon="flag-outline"
          value={endDate}
          placeholder={t('recurring.noEndDate')}
          onChange={(date) => editor.update({ endDate: date })}
          error={editor.getError('endDate')}
        />
        {endDate !== null && (
          <Button
            label={t('recurring.removeEndDate')}
            variant="plain"
            isCompact
            onPress={() => editor.update({ endDate: null })}
          />
        )}
      </>
    </FieldRow>
  );
}
