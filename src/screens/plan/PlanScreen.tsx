import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { BillingContext } from '../../context/BillingContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales';
import {
  BillingError,
  SUPPORTER_PRODUCT_ID,
  type Billing,
  type Entitlement,
} from '../../services/billing';
import { showToast } from '../../utils/feedback';

const QUERY_KEY = ['entitlements'];

export function PlanScreen(): ReactElement {
  const billing = useContext(BillingContext);
  return (
    <ScrollScreen title={t('plan.title')}>
      {billing && <PlanStatus billing={billing} />}
    </ScrollScreen>
  );
}

function PlanStatus({ billing }: { billing: Billing }): ReactElement {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => billing.getEntitlements() });

  const updateEntitlements = async (
    request: Promise<Entitlement[]>,
    successMessage: string,
  ): Promise<void> => {
    try {
      const entitlements = await request;
      queryClient.setQueryData(QUERY_KEY, entitlements);
      if (isSupporter(entitlements)) showToast('success', successMessage);
      else showToast('error', t('plan.nothingToRestore'));
    } catch (error) {
      showToast('error', describeBillingError(error));
    }
  };
  const purchase = useAsyncAction(() =>
    updateEntitlements(billing.purchase(SUPPORTER_PRODUCT_ID), t('plan.purchased')),
  );
  const restore = useAsyncAction(() => updateEntitlements(billing.restore(), t('plan.restored')));

  if (query.isPending) return <Skeleton rowCount={2} />;
  if (query.isError) {
    return (
      <ErrorState
        title={t('plan.loadFailed')}
        message={describeBillingError(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (isSupporter(query.data)) {
    return (
      <EmptyState
        icon="heart"
        color="homeCurrency"
        title={t('plan.supporter')}
        message={t('plan.supporterMessage')}
      />
    );
  }
  return (
    <EmptyState icon="heart-outline" title={t('plan.free')} message={t('plan.freeMessage')}>
      <Button
        label={t('plan.purchase')}
        isLoading={purchase.isRunning}
        disabled={restore.isRunning}
        onPress={purchase.run}
      />
      <Button
        label={t('plan.restore')}
        variant="plain"
        isLoading={restore.isRunning}
        disabled={purchase.isRunning}
        onPress={restore.run}
      />
    </EmptyState>
  );
}

function isSupporter(entitlements: Entitlement[]): boolean {
  return entitlements.some(({ productId }) => productId === SUPPORTER_PRODUCT_ID);
}

function describeBillingError(error: unknown): string {
  return t(`plan.errors.${error instanceof BillingError ? error.reason : 'unavailable'}`);
}
