import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { PasskeySignIn } from './PasskeySignIn';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { Text } from '../../components/Text';
import { useAppController } from '../../context/AppContext';
import { useBackButton } from '../../hooks/useBackButton';
import { t } from '../../locales';
import type { Credentials } from '../../services/auth';
import { schedulePasskeyOffer } from '../../services/passkeys';

export function SignInScreen(): ReactElement {
  const controller = useAppController();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useBackButton(isCodeSent, () => setIsCodeSent(false));

  const showCodeForm = (recipient: string): void => {
    setEmail(recipient);
    setIsCodeSent(true);
  };
  const signIn = async (credentials: Credentials): Promise<void> => {
    await schedulePasskeyOffer(controller.deviceScope);
    await controller.signIn(credentials);
  };
  return (
    <StandaloneScreen>
      <Column gap="sm" align="center">
        <Logo />
        <Text role="heading" variant="brand">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      </Column>
      <Card>
        {isCodeSent ? (
          <>
            <CodeForm email={email} submitLabel={t('auth.signIn')} onVerified={signIn} />
            <Button
              label={t('auth.changeEmail')}
              variant="quiet"
              isCompact
              onPress={() => setIsCodeSent(false)}
            />
          </>
        ) : (
          <>
            <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
            <PasskeySignIn />
          </>
        )}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.promise')}
      </Text>
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({ tagline: { maxWidth: 260, fontSize: 16 } });
