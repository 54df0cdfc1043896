import type { PropsWithChildren, ReactElement } from 'react';

import { PendingBadge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { LoanStatus } from '../../domain/loanStatus';
import { t } from '../../locales';

/** `children` sit at the trailing edge, under the bar. */
export function LoanProgress({
  status: { loan, paidCount, progress },
  children,
}: PropsWithChildren<{ status: LoanStatus }>): ReactElement {
  const label = t('loans.progress', { paid: paidCount, term: loan.termMonths });
  return (
    <Column gap="sm">
      <ProgressBar label={label} fraction={progress} />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <PendingBadge recordId={loan.id} />
        {children}
      </Row>
    </Column>
  );
}
