import type { DialogChoice, DialogOptions } from '../../device/types';
import type { DeletionImpact } from '../../domain/accountUsage';
import type { Account } from '../../domain/records';
import { t } from '../../locales';

export type DeletionChoice = 'archive' | 'delete';

/** Says what deleting `account` takes with it. An account that a loan uses can only be archived. */
export function buildDeletionDialog(
  { name, archived }: Account,
  { transactionCount, ruleCount, affectedAccounts, blockingLoans }: DeletionImpact,
): DialogOptions<DeletionChoice> {
  const archiveChoices: DialogChoice<DeletionChoice>[] = archived
    ? []
    : [{ value: 'archive', label: t('accountDetail.archive') }];
  const archiveHint = !archived && t('accountDetail.deletion.archiveHint');

  if (blockingLoans.length > 0) {
    return {
      title: t('accountDetail.deletion.blockedTitle', { name }),
      message: joinSentences([
        t('accountDetail.deletion.blockedMessage', toNameValues(blockingLoans)),
        archiveHint,
      ]),
      cancelLabel: t('common.close'),
      choices: archiveChoices,
    };
  }
  return {
    title: t('accountDetail.deletion.title', { name }),
    message: joinSentences([
      transactionCount > 0 && t('accountDetail.deletion.transactions', { count: transactionCount }),
      ruleCount > 0 && t('accountDetail.deletion.rules', { count: ruleCount }),
      affectedAccounts.length > 0 &&
        t('accountDetail.deletion.affectedAccounts', toNameValues(affectedAccounts)),
      t('accountDetail.deletion.irreversible'),
      archiveHint,
    ]),
    cancelLabel: t('common.cancel'),
    choices: [
      ...archiveChoices,
      { value: 'delete', label: t('common.delete'), isDestructive: true },
    ],
  };
}

function toNameValues(records: { name: string }[]): { count: number; names: string } {
  const names = records.map(({ name }) => t('accountDetail.deletion.quotedName', { name }));
  return { count: records.length, names: names.join(', ') };
}

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
