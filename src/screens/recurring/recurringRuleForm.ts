import { z } from 'zod';

import {
  entrySchema,
  resolveEntry,
  toEntryFields,
  toEntryValues,
  type EntryContext,
  type EntryValues,
} from '../../components/entry/entryValues';
import { buildDefaultEntry } from '../../domain/entryDefaults';
import { FREQUENCIES, type RecurringRule } from '../../domain/records';
import { getRescheduledDueDate, type Schedule, type ScheduleState } from '../../domain/recurrence';
import type { Fields } from '../../domain/writes';
import { t } from '../../locales';
import { dateSchema } from '../../utils/fieldSchemas';

type RuleFields = Fields['recurringRules'];

export type RuleValues = EntryValues & Pick<RecurringRule, 'frequency' | 'startDate' | 'endDate'>;

const ruleSchema = entrySchema
  .extend({ frequency: z.enum(FREQUENCIES), startDate: dateSchema, endDate: dateSchema.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: t('recurring.endBeforeStart'),
  });

/** `rule` is the schedule of the edited or recreated rule, or undefined for a new one. */
export function createRuleSchema(
  context: EntryContext,
  rule: ScheduleState | undefined,
  today: string,
): z.ZodType<Partial<RuleFields>, RuleValues> {
  return z
    .custom<RuleValues>()
    .transform((values): z.input<typeof ruleSchema> => ({
      ...values,
      ...resolveEntry(values, context, today),
    }))
    .pipe(ruleSchema)
    .transform(({ frequency, startDate, endDate, ...entry }) => ({
      template: toEntryFields(entry),
      frequency,
      startDate,
      endDate,
      nextDue: getDueDateAfterSave(rule, { frequency, startDate }),
    }));
}

export function getDueDateAfterSave(rule: ScheduleState | undefined, schedule: Schedule): string {
  return rule ? getRescheduledDueDate(rule, schedule) : schedule.startDate;
}

export function buildDefaultRule({ ledger, profile }: EntryContext, today: string): RuleFields {
  return {
    template: buildDefaultEntry(ledger, profile.hostCurrency),
    frequency: 'monthly',
    startDate: today,
    endDate: null,
    nextDue: today,
    status: 'active',
  };
}

export function toRuleValues({ template, frequency, startDate, endDate }: RuleFields): RuleValues {
  return { ...toEntryValues(template), frequency, startDate, endDate };
}
