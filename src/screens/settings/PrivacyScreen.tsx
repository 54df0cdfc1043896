import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../locales';

const SECTIONS = [
  { name: 'tracking', icon: 'eye-off-outline' },
  { name: 'server', icon: 'server-outline' },
  { name: 'device', icon: 'phone-portrait-outline' },
  { name: 'pin', icon: 'lock-closed-outline' },
  { name: 'family', icon: 'people-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen title={t('privacy.title')}>
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <IconDisc icon={icon} size={36} />
            <Text role="heading" variant="heading" style={styles.title}>
              {t(`privacy.${name}.title`)}
            </Text>
          </Row>
          <Text color="textSecondary" style={styles.body}>
            {t(`privacy.${name}.body`)}
          </Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, body: { lineHeight: 21 } });
