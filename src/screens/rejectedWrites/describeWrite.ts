import { listCurrencies } from '../../domain/accounts';
import { findCategory } from '../../domain/categories';
import type { Ledger } from '../../domain/ledger';
import {
  getWrittenFields,
  type EntryFields,
  type RecordWrite,
  type Write,
} from '../../domain/writes';
import { t } from '../../locales';
import { formatDate } from '../../utils/format';

export interface WriteDescription {
  title: string;
  /** What the user did, followed by the details that identify the record. */
  details: string[];
  money?: { amountMinor: number; currency: string };
}

export function describeWrite(write: Write, ledger: Ledger, today: string): WriteDescription {
  if (write.action === 'saveProfile') {
    return { title: t('rejectedWrites.currencyChange'), details: listCurrencies(write.fields) };
  }
  const action = t(`rejectedWrites.actions.${write.action}`, {
    record: t(`rejectedWrites.records.${write.collection}`),
  });
  const { details = [], ...description } = describeRecord(write, ledger, today);
  return { ...description, details: [action, ...details] };
}

type RecordDescription = Omit<WriteDescription, 'details'> & { details?: string[] };

function describeRecord(write: RecordWrite, ledger: Ledger, today: string): RecordDescription {
  switch (write.collection) {
    case 'transactions': {
      const fields = getWrittenFields<'transactions'>(write);
      return describeEntry(fields, ledger, formatDate(fields.date, today));
    }
    case 'recurringRules':
      return describeEntry(getWrittenFields<'recurringRules'>(write).template, ledger);
    case 'budgets': {
      const { categoryId, limitMinor, currency } = getWrittenFields<'budgets'>(write);
      return {
        title:
          findCategory(ledger.categories, categoryId)?.name ?? t('rejectedWrites.deletedCategory'),
        money: { amountMinor: limitMinor, currency },
      };
    }
    case 'loans': {
      const { name, principalMinor, currency } = getWrittenFields<'loans'>(write);
      return { title: name, money: { amountMinor: principalMinor, currency } };
    }
    default:
      return { title: getWrittenFields<typeof write.collection>(write).name };
  }
}

function describeEntry(entry: EntryFields, ledger: Ledger, dateText?: string): RecordDescription {
  const { type, amountMinor, currency } = entry;
  return {
    title:
      entry.payeeName ??
      findCategory(ledger.categories, entry.categoryId)?.name ??
      t(`rejectedWrites.entryTypes.${type}`),
    details: [dateText, ledger.accounts.get(entry.accountId)?.name, entry.note].flatMap(
      (text) => text || [],
    ),
    money: { amountMinor: type === 'expense' ? -amountMinor : amountMinor, currency },
  };
}
