import { randomUUID } from 'node:crypto';

import { listAllTransactions, type Ledger } from '../../src/domain/ledger';
import { PENDING_PAYEE_PREFIX } from '../../src/domain/payees';
import type { Collection } from '../../src/domain/records';
import type { RecordWrite } from '../../src/domain/writes';
import * as factories from '../../src/testing/factories';
import { buildCreation, buildDeletion, buildUpdate } from '../../src/testing/writeFactories';

export interface WriteChoice {
  action: 'create' | 'update' | 'delete' | 'post';
  collection: Collection;
  /** Selects the record, its references and its date. */
  selector: number;
}

export interface Save {
  write: RecordWrite;
  clientRequestId: string;
}

const DATES = ['2026-11-30', '2026-12-01', '2027-01-10'];
const PAYEE_NAMES = [null, 'Bakery', 'Pharmacy'];

export function listRecords(ledger: Ledger, collection: Collection) {
  return collection === 'transactions'
    ? listAllTransactions(ledger)
    : [...ledger[collection].values()].filter(({ id }) => !id.startsWith(PENDING_PAYEE_PREFIX));
}

/** Returns the value that identifies the last write to a record, from the record or a request. */
export function getLabel(fields) {
  return fields.name ?? fields.note ?? fields.template?.note ?? fields.limitMinor;
}

/** Turns choices into writes that are valid for what a device shows. Each has a label of its own. */
export class WriteGenerator {
  private writeCount = 0;
  private readonly postingIds = new Map<string, string>();

  generateSave(ledger: Ledger, { action, collection, selector }: WriteChoice): Save {
    this.writeCount += 1;
    const pick = (items) => items[selector % items.length];
    const rule = pick(listRecords(ledger, 'recurringRules'));
    if (action === 'post' && rule) return this.generatePosting(rule);

    const record = pick(listRecords(ledger, collection));
    let write: RecordWrite;
    if (record && action === 'delete') write = buildDeletion(collection, record);
    else if (record && action === 'update') {
      write = this.generateUpdate(collection, record, pick(DATES));
    } else write = this.generateCreation(ledger, collection, pick);
    return { write, clientRequestId: randomUUID() };
  }

  private generateCreation(ledger: Ledger, collection: Collection, pick): RecordWrite {
    const [account, category, loan] = ['accounts', 'categories', 'loans'].map((name) =>
      pick(listRecords(ledger, name)),
    );
    if (!account && collection !== 'accounts') {
      return this.generateCreation(ledger, 'accounts', pick);
    }
    if (!category && collection === 'budgets') {
      return this.generateCreation(ledger, 'categories', pick);
    }

    const record = {
      accounts: () => factories.buildAccount(),
      categories: () => factories.buildCategory({ parentId: pick([null, category?.id ?? null]) }),
      payees: () => factories.buildPayee(),
      budgets: () => factories.buildBudget(category),
      loans: () => factories.buildLoan(account),
      recurringRules: () => factories.buildRecurringRule(account),
      transactions: () =>
        factories.buildTransaction(account, {
          date: pick(DATES),
          categoryId: category?.id ?? null,
          loanId: pick([null, loan?.id ?? null]),
        }),
    }[collection]();
    const payee = collection === 'transactions' && { payeeName: pick(PAYEE_NAMES) };
    const fields = { ...this.buildLabelFields(record), ...payee };
    return buildCreation(collection, { ...record, id: randomUUID() }, fields);
  }

  private generateUpdate(collection: Collection, record, date: string): RecordWrite {
    const move = collection === 'transactions' && { date };
    return buildUpdate(collection, record, { ...this.buildLabelFields(record), ...move });
  }

  /** Every device derives the same record id and request id from the rule and its due date. */
  private generatePosting(rule): Save {
    const key = `${rule.id}/${rule.nextDue}`;
    const id = this.postingIds.get(key) ?? randomUUID();
    this.postingIds.set(key, id);
    const account = factories.buildAccount({ id: rule.template.accountId });
    const transaction = factories.buildTransaction(account, { id, recurringId: rule.id });
    const recurringNextDue = `${Number(rule.nextDue.slice(0, 4)) + 1}-01-01`;
    const fields = { ...this.buildLabelFields(transaction), recurringNextDue };
    return { write: buildCreation('transactions', transaction, fields), clientRequestId: id };
  }

  private buildLabelFields(record) {
    const label = `Write ${this.writeCount}`;
    if ('name' in record) return { name: label };
    if ('note' in record) return { note: label };
    if ('limitMinor' in record) return { limitMinor: this.writeCount };
    const { payeeId, ...template } = record.template;
    return { template: { ...template, payeeName: null, note: label } };
  }
}
