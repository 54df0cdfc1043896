import { endOfISOWeek, endOfMonth, endOfYear } from 'date-fns';
import { v5 as createNameBasedUuid } from 'uuid';

import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  countMonthsBetween,
  toDateString,
  toLocalDate,
} from './dates';
import { findRecord, type Ledger } from './ledger';
import { FREQUENCIES, type Frequency, type RecurringRule } from './records';
import {
  EMPTY_TRANSACTION_FIELDS,
  findFields,
  type Fields,
  type RecordWrite,
  type Write,
} from './writes';

export type Schedule = Pick<RecurringRule, 'startDate' | 'frequency'>;
export type ScheduleState = Schedule & Pick<RecurringRule, 'nextDue'>;

export interface DueItem {
  rule: RecurringRule;
  dueDate: string;
  /** The occurrences that are due, this one included. They are offered one by one. */
  dueCount: number;
  /** The received amount differs each time, so Post opens the form. */
  needsForm: boolean;
}

export interface PostRequest {
  write: Extract<RecordWrite<'transactions'>, { action: 'create' }>;
  clientRequestId: string;
}

/** Every release must derive the same ids, so this value never changes. */
const OCCURRENCE_NAMESPACE = '3f6c1d52-8b0e-4c57-9a41-d27e5b90c8f3';

const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 };
const PERIOD_ENDS: Record<Frequency, (date: Date) => Date> = {
  weekly: endOfISOWeek,
  monthly: endOfMonth,
  yearly: endOfYear,
};

/** Returns the first occurrence after `nextDue`. */
export function getNextDueDate({ nextDue, ...schedule }: ScheduleState): string {
  return getOccurrence(schedule, countOccurrences(schedule, nextDue));
}

/** The status follows from the dates, so moving `endDate` into the future revives a rule. */
export function getRuleStatus(rule: RecurringRule, today: string): RecurringRule['status'] {
  if (rule.endDate !== null && (rule.endDate < today || rule.endDate < rule.nextDue)) {
    return 'ended';
  }
  return rule.status === 'paused' ? 'paused' : 'active';
}

/** Returns the active rules, then the paused and the ended ones, each by next due date. */
export function listRules(ledger: Ledger, today: string): RecurringRule[] {
  const rules = [...ledger.recurringRules.values()].sort(compareRules);
  return ['active', 'paused', 'ended'].flatMap((status) =>
    rules.filter((rule) => getRuleStatus(rule, today) === status),
  );
}

/** Returns the oldest open occurrence of each rule that is due, oldest first. */
export function listDueItems(ledger: Ledger, today: string): DueItem[] {
  return [...ledger.recurringRules.values()].sort(compareRules).flatMap((rule) => {
    const lastDate = rule.endDate !== null && rule.endDate < today ? rule.endDate : today;
    if (rule.status === 'paused' || rule.nextDue > lastDate) return [];
    return {
      rule,
      dueDate: rule.nextDue,
      dueCount: countOccurrences(rule, lastDate) - countOccurrences(rule, rule.nextDue) + 1,
      needsForm: rule.template.toAmountMinor !== null,
    };
  });
}

/** Returns the `nextDue` of a rule that is resumed `today`, which skips the paused period. */
function getResumedDueDate(rule: ScheduleState, today: string): string {
  if (rule.nextDue >= today) return rule.nextDue;
  return getNextDueDate({ ...rule, nextDue: addDaysToDate(today, -1) });
}

/**
 * Returns the `nextDue` after an edit of the schedule. The week, month or year that was last posted
 * or skipped is not offered again. If the frequency changes, the shorter period applies.
 */
export function getRescheduledDueDate(rule: ScheduleState, schedule: Schedule): string {
  if (rule.startDate === schedule.startDate && rule.frequency === schedule.frequency) {
    return rule.nextDue;
  }
  const handledCount = countOccurrences(rule, addDaysToDate(rule.nextDue, -1));
  if (handledCount === 0) return schedule.startDate;

  const period = FREQUENCIES.find((name) => name === rule.frequency || name === schedule.frequency);
  const lastHandledDate = toLocalDate(getOccurrence(rule, handledCount - 1));
  const periodEnd = toDateString(PERIOD_ENDS[period!](lastHandledDate));
  return getNextDueDate({ ...schedule, nextDue: periodEnd });
}

/** Two devices that post the same occurrence derive the same ids, so it is stored once. */
export function getOccurrenceIds(
  ruleId: string,
  dueDate: string,
): { transactionId: string; clientRequestId: string } {
  const deriveId = (purpose: string): string =>
    createNameBasedUuid(`${purpose}/${ruleId}/${dueDate}`, OCCURRENCE_NAMESPACE);
  return { transactionId: deriveId('transaction'), clientRequestId: deriveId('request') };
}

/** Returns the write that posts the occurrence on `rule.nextDue` and advances the rule. */
export function buildPostRequest(ledger: Ledger, rule: RecurringRule): PostRequest {
  const { transactionId, clientRequestId } = getOccurrenceIds(rule.id, rule.nextDue);
  const fields = {
    ...EMPTY_TRANSACTION_FIELDS,
    ...getRuleFields(ledger, rule).template,
    date: rule.nextDue,
    recurringId: rule.id,
    recurringNextDue: getNextDueDate(rule),
  };
  return {
    write: { action: 'create', collection: 'transactions', id: transactionId, fields },
    clientRequestId,
  };
}

/**
 * A rule that is rescheduled back to a posted date derives a request id that the server has seen, and
 * ignores. Returns a write for each such Post among `acceptedWrites`, which `ledger` reflects: a Skip
 * if the earlier transaction exists, and otherwise the same transaction under a new id.
 */
export function buildRepostWrites(
  ledger: Ledger,
  acceptedWrites: readonly Write[],
  generateId: () => string,
): RecordWrite[] {
  const recordWrites = acceptedWrites.filter((write) => write.action !== 'saveProfile');
  return recordWrites.flatMap((write, index) => {
    if (write.collection !== 'transactions' || write.action !== 'create') return [];
    const rule = ledger.recurringRules.get(write.fields.recurringId ?? '');
    if (!rule || write.id !== getOccurrenceIds(rule.id, rule.nextDue).transactionId) return [];
    // The Post took effect, and a later edit moved the rule back.
    if (recordWrites.slice(index).some(({ id }) => id === rule.id)) return [];
    return findRecord(ledger, 'transactions', write.id)
      ? buildSkipWrite(ledger, rule)
      : { ...write, id: generateId() };
  });
}

export function buildSkipWrite(ledger: Ledger, rule: RecurringRule): RecordWrite {
  return buildRuleUpdate(ledger, rule, { nextDue: getNextDueDate(rule) });
}

export function buildPauseWrite(ledger: Ledger, rule: RecurringRule): RecordWrite {
  return buildRuleUpdate(ledger, rule, { status: 'paused' });
}

export function buildResumeWrite(ledger: Ledger, rule: RecurringRule, today: string): RecordWrite {
  const nextDue = getResumedDueDate(rule, today);
  return buildRuleUpdate(ledger, rule, { status: 'active', nextDue });
}

function buildRuleUpdate(
  ledger: Ledger,
  rule: RecurringRule,
  fields: Partial<Fields['recurringRules']>,
): RecordWrite {
  const previous = getRuleFields(ledger, rule);
  return { action: 'update', collection: 'recurringRules', id: rule.id, fields, previous };
}

function getRuleFields(ledger: Ledger, { id }: RecurringRule): Fields['recurringRules'] {
  const fields = findFields(ledger, 'recurringRules', id);
  if (!fields) throw new Error(`The ledger has no recurring rule with id ${id}`);
  return fields;
}

/** Each occurrence is computed from `startDate`, so a short month causes no drift. */
function getOccurrence({ startDate, frequency }: Schedule, index: number): string {
  return frequency === 'weekly'
    ? addDaysToDate(startDate, 7 * index)
    : addMonthsToDate(startDate, MONTHS_PER_PERIOD[frequency] * index);
}

/** Counts the occurrences on or before `date`. */
function countOccurrences(schedule: Schedule, date: string): number {
  const { startDate, frequency } = schedule;
  if (date < startDate) return 0;
  const index = Math.floor(
    frequency === 'weekly'
      ? countDaysBetween(startDate, date) / 7
      : countMonthsBetween(startDate, date) / MONTHS_PER_PERIOD[frequency],
  );
  return getOccurrence(schedule, index) <= date ? index + 1 : index;
}

function compareRules(left: RecurringRule, right: RecurringRule): number {
  if (left.nextDue !== right.nextDue) return left.nextDue < right.nextDue ? -1 : 1;
  return left.createdAt - right.createdAt;
}
