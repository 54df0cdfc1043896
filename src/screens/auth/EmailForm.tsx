import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { useAppController } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useField } from '../../hooks/useField';
import { t } from '../../locales';
import { requestEmailCode } from '../../services/auth';
import { emailSchema } from '../../utils/fieldSchemas';

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { publicApi } = useAppController();
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(formSchema),
  });
  const sendCode = useAsyncAction(() =>
    form.handleSubmit(async ({ email }) => {
      await requestEmailCode(publicApi, email);
      onCodeSent(email);
    })(),
  );
  return (
    <>
      <TextField
        {...useField(form, 'email')}
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode.run()}
      />
      <Button label={t('auth.sendCode')} isLoading={sendCode.isRunning} onPress={sendCode.run} />
    </>
  );
}
