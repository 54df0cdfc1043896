import type { ComponentProps, ReactElement } from 'react';

import { Amount } from '../../components/Amount';
import type { ReportAmount } from '../../domain/monthSummary';
import { useProfile } from '../../hooks/useUserState';

interface ReportFigureProps extends Pick<ComponentProps<typeof Amount>, 'size' | 'maxWidthRatio'> {
  amount: ReportAmount;
  /** Omits the host currency's code, where a label already names it. */
  hidesHostCurrency?: boolean;
}

/** A signed figure in the host currency. Without a rate, it is one figure for each currency. */
export function ReportFigure({
  amount: { hostMinor, totals },
  hidesHostCurrency,
  ...amountProps
}: ReportFigureProps): ReactElement {
  const { hostCurrency } = useProfile();
  const figures =
    hostMinor === null
      ? totals
      : [{ amountMinor: hostMinor, currency: hidesHostCurrency ? undefined : hostCurrency }];
  return (
    <>
      {figures.map(({ amountMinor, currency }, index) => (
        <Amount
          key={index}
          amountMinor={amountMinor}
          currency={currency}
          color={amountMinor > 0 ? 'success' : 'text'}
          signDisplay="always"
          {...amountProps}
        />
      ))}
    </>
  );
}
