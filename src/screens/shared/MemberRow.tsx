import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDevice, useSession } from '../../context/AppContext';
import type { FamilyLink } from '../../database/sharedCache';
import { toDateString } from '../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { toTint } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { showToast } from '../../utils/feedback';
import { formatDate } from '../../utils/format';

interface MemberRowProps {
  link: FamilyLink;
  /** How many accounts the owner shares. */
  accountCount: number;
}

export function MemberRow({ link, accountCount }: MemberRowProps): ReactElement {
  const { family } = useSession();
  const { dialogs } = useDevice();
  const { colors } = useTheme();
  const today = useToday();
  const email = link.inviteEmail;
  const isPending = link.status === 'pending';
  const color = isPending ? 'warning' : 'homeCurrency';
  const date = formatDate(toDateString(parseISO(link.createdAt)), today, 'long');

  const manage = useAsyncAction(async () => {
    const resendChoice = { value: 'resend', label: t('shared.resend') };
    const revokeChoice = {
      value: 'revoke',
      label: t(isPending ? 'shared.withdraw' : 'shared.revoke'),
      isDestructive: true,
    };
    const choice = await dialogs.choose({
      title: email,
      message: t(isPending ? 'shared.pendingMessage' : 'shared.revokeMessage'),
      cancelLabel: t('common.cancel'),
      choices: isPending ? [resendChoice, revokeChoice] : [revokeChoice],
    });
    if (choice === revokeChoice.value) await family.endLink(link.id);
    if (choice !== resendChoice.value) return;
    await family.resendInvitation(link.id);
    showToast('success', t('shared.invitationSent', { email }));
  });

  return (
    <Row gap="md" style={styles.row}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: toTint(colors[color]) }]}>
        <Text variant="heading" color={color} allowFontScaling={false}>
          {[...email][0]?.toUpperCase()}
        </Text>
      </View>
      <Column fill gap="xxs">
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isPending
            ? t('shared.invitedOn', { date })
            : t('shared.canView', { count: accountCount })}
        </Text>
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('shared.manageMember', { email })}
        color="textSecondary"
        fill={null}
        disabled={manage.isRunning}
        onPress={manage.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
