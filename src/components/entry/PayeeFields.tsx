import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EntrySectionProps } from './types';
import { findLastCategoryId, normalizePayeeName, suggestPayees } from '../../domain/payees';
import { t } from '../../locales';
import { sizes } from '../../theme/tokens';
import { Chip, ChipRow } from '../Chip';
import { Column } from '../Layout';
import { Text } from '../Text';
import { FieldRow } from '../fields/FieldRow';
import { TextField } from '../fields/TextField';

const MAX_CHIP_COUNT = 12;

/**
 * The payee field, with `children` beside it. The chips above it are the most used payees, and
 * narrow to the matching ones while the user types.
 */
export function PayeeFields({
  values,
  entry,
  editor,
  context: { ledger },
  children,
}: PropsWithChildren<EntrySectionProps>): ReactElement {
  const { type, payeeName } = entry;
  const [query, setQuery] = useState('');
  const suggestions = suggestPayees(ledger, type, query).slice(0, MAX_CHIP_COUNT);
  // The chosen category may have been deleted, or belong to another type.
  const keepsCategory = values.isCategoryChosen && values.categoryId === entry.categoryId;

  const changePayee = (name: string): void =>
    editor.update({
      payeeName: name,
      ...(!keepsCategory && {
        categoryId: findLastCategoryId(ledger, type, name),
        isCategoryChosen: false,
      }),
    });
  const typePayee = (text: string): void => {
    setQuery(text);
    changePayee(text);
  };

  return (
    <Column gap="sm">
      {suggestions.length > 0 ? (
        <ChipRow>
          {suggestions.map(({ payee: { id, name } }) => (
            <Chip
              key={id}
              label={name}
              isSelected={normalizePayeeName(name) === normalizePayeeName(payeeName)}
              onPress={() => changePayee(name === payeeName ? '' : name)}
            />
          ))}
        </ChipRow>
      ) : (
        // It takes the place of the chips, so that the field does not move while typing.
        suggestPayees(ledger, type).length > 0 && (
          <Column justify="center" style={styles.notice}>
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
              {t('entry.newPayee', { name: query.trim() })}
            </Text>
          </Column>
        )
      )}
      <FieldRow>
        <TextField
          label={t(`entry.payees.${type}`)}
          icon={type === 'transfer' ? 'paper-plane-outline' : 'storefront-outline'}
          placeholder={t('common.optional')}
          autoCorrect={false}
          value={payeeName}
          onChange={typePayee}
          error={editor.getError('payeeName')}
        />
        {children}
      </FieldRow>
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { minHeight: sizes.touchTarget } });
