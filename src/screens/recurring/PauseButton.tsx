import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/fields/FieldFrame';
import type { RecurringRule } from '../../domain/records';
import { buildPauseWrite, buildResumeWrite, getRuleStatus } from '../../domain/recurrence';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';

/** Pauses or resumes `rule` at once, whether or not the form is saved. */
export function PauseButton({ rule }: { rule: RecurringRule }): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const submitWrite = useSubmitWrite();
  const status = getRuleStatus(rule, today);
  const isPaused = status === 'paused';
  const toggle = useAsyncAction(() =>
    submitWrite(isPaused ? buildResumeWrite(ledger, rule, today) : buildPauseWrite(ledger, rule)),
  );
  if (status === 'ended') return null;

  return (
    <FieldFrame hint={isPaused ? t('recurring.pausedHint') : undefined}>
      <Button
        label={t(isPaused ? 'recurring.resume' : 'recurring.pause')}
        icon={isPaused ? 'play' : 'pause'}
        variant="outline"
        isLoading={toggle.isRunning}
        onPress={toggle.run}
      />
    </FieldFrame>
  );
}
