import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PinPad } from './PinPad';
import { Button } from '../../components/Button';
import { useDevice } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales';
import {
  hashNewPin,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  type HashedPin,
} from '../../services/privateSpace/pin';

interface NewPinStepProps {
  title: string;
  onChosen: (hashedPin: HashedPin) => Promise<void>;
}

/** Asks for a PIN twice. If `onChosen` fails, the button retries it with the same salt. */
export function NewPinStep({ title, onChosen }: NewPinStepProps): ReactElement {
  const { cryptography } = useDevice();
  const [pin, setPin] = useState('');
  const [firstEntry, setFirstEntry] = useState<{ pin: string; hashedPin: Promise<HashedPin> }>();
  const [mismatchCount, setMismatchCount] = useState(0);
  const isConfirmed = pin === firstEntry?.pin;

  const submit = useAsyncAction(async () => firstEntry && onChosen(await firstEntry.hashedPin));
  const acceptFirstEntry = (): void => {
    setFirstEntry({ pin, hashedPin: hashNewPin(cryptography, pin) });
    setPin('');
  };
  const changePin = (enteredPin: string): void => {
    setPin(enteredPin);
    if (enteredPin.length !== firstEntry?.pin.length) return;
    if (enteredPin === firstEntry.pin) return submit.run();
    AccessibilityInfo.announceForAccessibility(t('privateSpace.pad.mismatch'));
    setMismatchCount(mismatchCount + 1);
    setFirstEntry(undefined);
    setPin('');
  };

  const continueButton = (
    <Button
      label={t('privateSpace.pad.continue')}
      isCompact
      disabled={pin.length < MIN_PIN_LENGTH}
      onPress={acceptFirstEntry}
    />
  );
  const saveButton = isConfirmed && (
    <Button label={t('common.save')} isCompact isLoading={submit.isRunning} onPress={submit.run} />
  );
  return (
    <PinPad
      title={title}
      instruction={t(firstEntry ? 'privateSpace.pad.repeatPin' : 'privateSpace.pad.chooseLength')}
      error={mismatchCount > 0 && !firstEntry ? t('privateSpace.pad.mismatch') : undefined}
      value={pin}
      onChange={changePin}
      maxLength={firstEntry?.pin.length ?? MAX_PIN_LENGTH}
      dotCount={firstEntry?.pin.length ?? Math.max(MIN_PIN_LENGTH, pin.length)}
      rejectionCount={mismatchCount}
      disabled={submit.isRunning}
      footer={firstEntry ? saveButton : continueButton}
    />
  );
}
