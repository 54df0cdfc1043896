import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAccountActions } from './useAccountActions';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { Account } from '../../domain/records';
import { useCurrencyColor } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { spacing } from '../../theme/tokens';

export function AccountActions({ account }: { account: Account }): ReactElement {
  const { id: accountId, currency, archived } = account;
  const navigation = useNavigation();
  const color = useCurrencyColor(currency);
  const { toggleArchived, remove, isBusy, sheet } = useAccountActions(account);
  return (
    <Row gap="xs" align="flex-start">
      {!archived && (
        <ActionButton
          icon="add"
          color={color}
          label={t('accountDetail.add')}
          aria-label={t('accountDetail.addLabel')}
          onPress={() =>
            navigation.navigate('TransactionForm', { preset: { accountId, currency } })
          }
        />
      )}
      <ActionButton
        icon="options-outline"
        color={color}
        label={t('accountDetail.adjust')}
        aria-label={t('accountDetail.adjustment.title')}
        onPress={() => navigation.navigate('BalanceAdjustment', { accountId })}
      />
      <ActionButton
        icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
        color={color}
        label={t(archived ? 'accountDetail.unarchive' : 'accountDetail.archive')}
        disabled={isBusy}
        onPress={toggleArchived}
      />
      <ActionButton
        icon="trash-outline"
        color="danger"
        label={t('common.delete')}
        disabled={isBusy}
        onPress={remove}
      />
      {sheet}
    </Row>
  );
}

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color: ColorName;
  label: string;
}

function ActionButton({ icon, color, label, ...props }: ActionButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...props}>
      <IconDisc icon={icon} color={color} size={48} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
