import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { PayeeChips } from './PayeeChips';
import type { EntrySectionProps } from './types';
import { findLastCategoryId } from '../../domain/payees';
import { t } from '../../locales';
import { Column } from '../Layout';
import { FieldRow } from '../fields/FieldRow';
import { TextField } from '../fields/TextField';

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
  // The chosen category may have been deleted, or belong to another type.
  const keepsCategory = values.isCategoryChosen && values.categoryId === entry.categoryId;

  const { update } = editor;
  const changePayee = useCallback(
    (name: string) =>
      update({
        payeeName: name,
        ...(!keepsCategory && {
          categoryId: findLastCategoryId(ledger, type, name),
          isCategoryChosen: false,
        }),
      }),
    [update, keepsCategory, ledger, type],
  );
  const typePayee = (text: string): void => {
    setQuery(text);
    changePayee(text);
  };

  return (
    <Column gap="sm">
      <PayeeChips
        ledger={ledger}
        type={type}
        query={query}
        payeeName={payeeName}
        onSelect={changePayee}
      />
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
