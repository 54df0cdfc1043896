import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { CODE_LENGTH, CodeInput } from '../../components/fields/CodeInput';
import { useAppController } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { t } from '../../locales';
import { requestEmailCode, verifyEmailCode, type Credentials } from '../../services/auth';
import { showToast } from '../../utils/feedback';

interface CodeFormProps {
  /** The address that a code was just sent to. */
  email: string;
  submitLabel: string;
  onVerified: (credentials: Credentials) => Promise<void>;
}

export function CodeForm({ email, submitLabel, onVerified }: CodeFormProps): ReactElement {
  const { publicApi, device } = useAppController();
  const [code, setCode] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isComplete = code.length === CODE_LENGTH;

  const verifyCode = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (isComplete) await onVerified(await verifyEmailCode(publicApi, device, email, code));
  });
  const resendCode = useAsyncAction(async () => {
    await requestEmailCode(publicApi, email);
    setCode('');
    setIsSubmitted(false);
    showToast('success', t('auth.codeResent'));
  });

  return (
    <>
      <Text role="heading" variant="heading" align="center">
        {t('auth.codeTitle')}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.codeSent', { email })}
      </Text>
      <CodeInput
        value={code}
        onChange={setCode}
        error={isSubmitted && !isComplete ? t('auth.codeIncomplete') : undefined}
      />
      <Button label={submitLabel} isLoading={verifyCode.isRunning} onPress={verifyCode.run} />
      <Button
        label={t('auth.resendCode')}
        variant="plain"
        isCompact
        isLoading={resendCode.isRunning}
        onPress={resendCode.run}
      />
    </>
  );
}
