import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Ledger } from '../../domain/ledger';
import { normalizePayeeName, suggestPayees } from '../../domain/payees';
import type { TransactionType } from '../../domain/records';
import { t } from '../../locales';
import { sizes } from '../../theme/tokens';
import { Chip, ChipRow } from '../Chip';
import { Column } from '../Layout';
import { Text } from '../Text';

const MAX_CHIP_COUNT = 12;

interface PayeeChipsProps {
  ledger: Ledger;
  type: TransactionType;
  /** The typed text, which narrows the chips. */
  query: string;
  payeeName: string;
  /** Must keep its identity, so that typing in another field does not render the chips. */
  onSelect: (payeeName: string) => void;
}

export const PayeeChips = memo(function PayeeChips({
  ledger,
  type,
  query,
  payeeName,
  onSelect,
}: PayeeChipsProps): ReactElement | null {
  const suggestions = suggestPayees(ledger, type, query).slice(0, MAX_CHIP_COUNT);
  if (suggestions.length > 0) {
    return (
      <ChipRow>
        {suggestions.map(({ payee: { id, name } }) => (
          <Chip
            key={id}
            label={name}
            isSelected={normalizePayeeName(name) === normalizePayeeName(payeeName)}
            onPress={() => onSelect(name === payeeName ? '' : name)}
          />
        ))}
      </ChipRow>
    );
  }
  if (suggestPayees(ledger, type).length === 0) return null;
  // It replaces the chips, so that the field does not move while typing.
  return (
    <Column justify="center" style={styles.notice}>
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {t('entry.newPayee', { name: query.trim() })}
      </Text>
    </Column>
  );
});

const styles = StyleSheet.create({ notice: { minHeight: sizes.touchTarget } });
