import { findCategory } from '../../domain/categories';
import type { Ledger } from '../../domain/ledger';
import type { RecurringRule } from '../../domain/records';
import { t } from '../../locales';
import { getCategoryIconStyle, type IconStyle } from '../../theme/icons';
import { formatDate } from '../../utils/format';

/** A rule has no name of its own, so its template supplies the name and the icon. */
export function describeRule(
  ledger: Ledger,
  { template }: RecurringRule,
): IconStyle & { name: string } {
  const typeName = t(`entry.types.${template.type}`);
  if (template.type === 'transfer') {
    const destination = ledger.accounts.get(template.toAccountId ?? '');
    const fallbackName = destination
      ? t('recurring.transferTo', { name: destination.name })
      : typeName;
    return { name: template.note || fallbackName, icon: 'swap-horizontal', color: 'homeCurrency' };
  }
  const category = findCategory(ledger.categories, template.categoryId);
  const payeeName = ledger.payees.get(template.payeeId ?? '')?.name;
  return {
    name: payeeName ?? (template.note || (category?.name ?? typeName)),
    ...(category ? getCategoryIconStyle(category) : { icon: 'repeat', color: 'accent' }),
  };
}

export function describeNextDue(nextDue: string, today: string): string {
  if (nextDue === today) return t('recurring.dueToday');
  const date = formatDate(nextDue, today);
  return t(nextDue < today ? 'recurring.dueOn' : 'recurring.nextOn', { date });
}
