import { useEffect, useState, type ReactElement } from 'react';

import { CurrentPinStep } from './CurrentPinStep';
import { NewPinStep } from './NewPinStep';
import { PinFrame } from './PinFrame';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useDevice, useSession } from '../../context/AppContext';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { PinPurpose } from '../../navigation/types';
import { ApiError } from '../../services/api/client';
import { resetPin, savePin, type HashedPin } from '../../services/privateSpace/pin';
import { selectPinHash } from '../../store/selectors';
import { showToast } from '../../utils/feedback';
import { CodeForm } from '../auth/CodeForm';

// A reset asks for the e-mailed code last, so its extra session lasts for one request only.
type Step =
  | { name: 'start' | 'resetPin' }
  | { name: 'newPin'; currentPinHash: string | null }
  | { name: 'resetCode'; hashedPin: HashedPin };

interface PinFlowProps {
  purpose: PinPurpose;
  onCompleted?: () => void;
}

/** The steps that enter, set, change or reset the PIN. */
export function PinFlow({ purpose, onCompleted }: PinFlowProps): ReactElement {
  const { api, sync, store, privateSpace, credentials } = useSession();
  const { foreground } = useDevice();
  const pinHash = useUserState(selectPinHash);
  const firstPinStep: Step = { name: 'newPin', currentPinHash: null };
  const [step, setStep] = useState<Step>(
    purpose === 'change' && pinHash === null ? firstPinStep : { name: 'start' },
  );

  const isChangeAuthorized = step.name === 'newPin' && step.currentPinHash !== null;
  useEffect(() => {
    if (!isChangeAuthorized) return;
    return foreground.subscribe((isOn) => isOn || setStep({ name: 'start' }));
  }, [isChangeAuthorized, foreground]);

  const complete = (): void => {
    if (purpose === 'unlock') privateSpace.unlock();
    onCompleted?.();
  };
  const completeWithNewPin = async (hashedPin: HashedPin): Promise<void> => {
    await sync.sync();
    if (selectPinHash(store.getState()) !== hashedPin.pinHash) {
      throw new ApiError(null, 'network', 'The profile with the new pinHash was not downloaded');
    }
    await privateSpace.attempts.clear();
    showToast('success', t('privateSpace.pad.saved'));
    complete();
  };

  const renderStep = (): ReactElement => {
    switch (step.name) {
      case 'start':
        return pinHash === null ? (
          <EmptyState
            icon="lock-closed"
            title={t('privateSpace.introTitle')}
            message={t('privateSpace.introMessage')}
          >
            <Button label={t('privateSpace.setPin')} onPress={() => setStep(firstPinStep)} />
          </EmptyState>
        ) : (
          <CurrentPinStep
            purpose={purpose}
            onVerified={() =>
              purpose === 'change'
                ? setStep({ name: 'newPin', currentPinHash: pinHash })
                : complete()
            }
            onResetCodeSent={() => setStep({ name: 'resetPin' })}
          />
        );
      case 'newPin':
        return (
          <NewPinStep
            title={t(step.currentPinHash ? 'privateSpace.pad.newPin' : 'privateSpace.setPin')}
            onChosen={async (hashedPin) => {
              await savePin(api, hashedPin, step.currentPinHash);
              await completeWithNewPin(hashedPin);
            }}
          />
        );
      case 'resetPin':
        return (
          <NewPinStep
            title={t('privateSpace.pad.newPin')}
            onChosen={async (hashedPin) => setStep({ name: 'resetCode', hashedPin })}
          />
        );
      case 'resetCode':
        return (
          <Card>
            <CodeForm
              email={credentials.email}
              submitLabel={t('privateSpace.reset.submit')}
              onVerified={async ({ token }) => {
                await resetPin(api, token, step.hashedPin);
                await completeWithNewPin(step.hashedPin);
              }}
            />
          </Card>
        );
    }
  };
  return <PinFrame>{renderStep()}</PinFrame>;
}
