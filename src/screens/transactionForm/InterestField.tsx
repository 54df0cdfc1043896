import type { ReactElement } from 'react';

import type { TransactionValues } from './transactionForm';
import { AmountField } from '../../components/fields/AmountField';
import { getBalanceBeforePayment, type LoanStatus } from '../../domain/loanStatus';
import { getPrincipalPart } from '../../domain/loans';
import type { FormEditor } from '../../hooks/useFormEditor';
import { t } from '../../locales';
import { readAmountInput } from '../../utils/fieldSchemas';
import { formatMoney } from '../../utils/format';

interface InterestFieldProps {
  loanStatus: LoanStatus;
  transactionId: string;
  values: TransactionValues;
  editor: FormEditor<TransactionValues>;
}

/** The interest of a loan payment, with the principal part that it leaves. */
export function InterestField({
  loanStatus,
  transactionId,
  values,
  editor,
}: InterestFieldProps): ReactElement {
  const { currency } = loanStatus.loan;
  const principalMinor = getPrincipalPart(
    readAmountInput(values.amount) ?? 0,
    readAmountInput(values.interest) ?? 0,
    getBalanceBeforePayment(loanStatus, transactionId),
  );
  return (
    <AmountField
      label={t('entry.interest')}
      icon="trending-up-outline"
      currency={currency}
      value={values.interest}
      onChange={(interest) => editor.update({ interest })}
      hint={t('entry.principalPart', { amount: formatMoney(principalMinor, currency) })}
      error={editor.getError('interest')}
    />
  );
}
