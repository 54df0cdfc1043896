import { useNavigation } from '@react-navigation/native';

import { buildLoanPaymentFields, findLoanStatus } from '../../domain/loanStatus';
import { useLedger, useToday } from '../../hooks/useUserState';

/** Returns a function that opens the transaction form, filled in with a loan's next installment. */
export function useRecordPayment(): (loanId: string) => void {
  const navigation = useNavigation();
  const ledger = useLedger();
  const today = useToday();

  return (loanId) => {
    const status = findLoanStatus(ledger, loanId);
    if (!status?.nextInstallment) return;
    const { paymentMinor, dueDate } = status.nextInstallment;
    const previousPayment = status.payments.findLast(
      ({ transaction }) => !transaction.isPrepayment,
    );
    const preset = buildLoanPaymentFields(status, {
      amountMinor: paymentMinor,
      date: dueDate < today ? dueDate : today,
      categoryId: previousPayment?.transaction.categoryId ?? null,
    });
    navigation.navigate('TransactionForm', { preset });
  };
}
