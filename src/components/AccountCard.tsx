import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Account } from '../domain/records';
import { useCurrencyColor } from '../hooks/useUserState';
import { t } from '../locales';
import { Card } from './Card';
import { FigureCaption, FigureLayout, RowAmount } from './FigureLayout';
import { EmbossedIconDisc } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { ACCOUNT_ICONS } from '../theme/icons';
import { radius, spacing } from '../theme/tokens';

interface AccountCardProps extends PropsWithChildren {
  account: Pick<Account, 'name' | 'type' | 'currency' | 'isLiability'>;
  balanceMinor: number;
  /** Shown under the balance, such as its conversion. */
  caption?: string;
  onPress?: () => void;
}

/** `children` are badges, shown after the account's type. */
export function AccountCard({
  account,
  balanceMinor,
  caption,
  onPress,
  children,
}: AccountCardProps): ReactElement {
  const currencyColor = useCurrencyColor(account.currency);
  return (
    <Card onPress={onPress} style={styles.card}>
      <EmbossedIconDisc
        icon={ACCOUNT_ICONS[account.type]}
        color={account.isLiability ? 'danger' : currencyColor}
      />
      <FigureLayout
        figures={
          <>
            <RowAmount amountMinor={balanceMinor} size="medium" />
            {caption && <FigureCaption>{caption}</FigureCaption>}
          </>
        }
      >
        <Text variant="accountName" numberOfLines={2}>
          {account.name}
        </Text>
        <Row gap="xs" wrap>
          <Text variant="caption" color="textSecondary">
            {t(`accounts.types.${account.type}`)}
          </Text>
          {children}
        </Row>
      </FigureLayout>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: spacing.lg,
    borderRadius: radius.accountCard,
  },
});
