import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PinPad } from './PinPad';
import { useBiometrics } from './useBiometrics';
import { Button } from '../../components/Button';
import { useAppController, useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useProfile } from '../../hooks/useUserState';
import { t, type TextKey } from '../../locales';
import type { PinPurpose } from '../../navigation/types';
import { requestEmailCode } from '../../services/auth';
import { MAX_PIN_LENGTH } from '../../services/privateSpace/pin';
import type { PinAttempts } from '../../services/privateSpace/pinAttempts';
import { UserFacingError } from '../../utils/feedback';

const COUNTDOWN_INTERVAL_MS = 250;

const TEXT_KEYS: Record<PinPurpose, [title: TextKey, instruction: TextKey]> = {
  unlock: ['privateSpace.title', 'privateSpace.pad.enterPin'],
  verify: ['privateSpace.pad.confirmIdentity', 'privateSpace.pad.enterPin'],
  change: ['privateSpace.settings.change', 'privateSpace.pad.enterCurrentPin'],
};

interface CurrentPinStepProps {
  purpose: PinPurpose;
  onVerified: () => void;
  onResetCodeSent: () => void;
}

export function CurrentPinStep({
  purpose,
  onVerified,
  onResetCodeSent,
}: CurrentPinStepProps): ReactElement {
  const { privateSpace, credentials } = useSession();
  const { attempts } = privateSpace;
  const { publicApi } = useAppController();
  const confirm = useConfirm();
  const biometrics = useBiometrics();
  const pinLength = useProfile().pinLength ?? MAX_PIN_LENGTH;
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const [attemptError, setAttemptError] = useState<string>();
  const [lockoutSeconds, setLockoutSeconds] = useState(() => attempts.getLockoutSeconds());
  const isLockedOut = lockoutSeconds > 0;

  useEffect(() => {
    if (!isLockedOut) return;
    const updateCountdown = (): void => setLockoutSeconds(attempts.getLockoutSeconds());
    const timer = setInterval(updateCountdown, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLockedOut, attempts]);

  const showRejection = (): void => {
    const message = describeRejection(attempts);
    AccessibilityInfo.announceForAccessibility(message);
    setRejectionCount((count) => count + 1);
    setLockoutSeconds(attempts.getLockoutSeconds());
    setAttemptError(attempts.getLockoutSeconds() > 0 ? undefined : message);
  };
  const verifyPin = useAsyncAction(async (enteredPin: string) => {
    const isCorrect = await privateSpace.verifyPin(enteredPin).catch((cause: unknown) => {
      setPin('');
      throw new UserFacingError(t('errors.storage'), { cause });
    });
    if (isCorrect) onVerified();
    else showRejection();
    setPin('');
  });
  const changePin = (enteredPin: string): void => {
    setPin(enteredPin);
    if (enteredPin.length === pinLength) verifyPin.run(enteredPin);
  };

  const unlockWithBiometrics = useAsyncAction(async () => {
    const prompt = {
      promptMessage: t('privateSpace.title'),
      cancelLabel: t('privateSpace.pad.usePin'),
    };
    if (await privateSpace.unlockWithBiometrics(prompt)) onVerified();
  });
  const startReset = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('privateSpace.reset.title'),
      message: t('privateSpace.reset.message', { email: credentials.email }),
      confirmLabel: t('privateSpace.reset.sendCode'),
      isDestructive: false,
    });
    if (!isConfirmed) return;
    await requestEmailCode(publicApi, credentials.email);
    onResetCodeSent();
  });

  const [titleKey, instructionKey] = TEXT_KEYS[purpose];
  return (
    <PinPad
      title={t(titleKey)}
      instruction={t(instructionKey)}
      error={isLockedOut ? t('privateSpace.pad.lockout', { count: lockoutSeconds }) : attemptError}
      value={pin}
      onChange={changePin}
      maxLength={pinLength}
      rejectionCount={rejectionCount}
      disabled={isLockedOut}
      onBiometrics={
        purpose === 'unlock' && biometrics.isEnabled ? unlockWithBiometrics.run : undefined
      }
      footer={
        <Button
          label={t('privateSpace.pad.forgotPin')}
          variant="plain"
          isCompact
          isLoading={startReset.isRunning}
          onPress={startReset.run}
        />
      }
    />
  );
}

function describeRejection(attempts: PinAttempts): string {
  const lockoutSeconds = attempts.getLockoutSeconds();
  return lockoutSeconds > 0
    ? t('privateSpace.pad.lockout', { count: lockoutSeconds })
    : t('privateSpace.pad.wrongPin', { count: attempts.getRemainingCount() });
}
