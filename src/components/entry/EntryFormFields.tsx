import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ExchangePanel } from './ExchangePanel';
import { HeroAmount } from './HeroAmount';
import { PayeeFields } from './PayeeFields';
import { TransferCards } from './TransferCards';
import { resolveEntry } from './entryValues';
import type { EntryFormProps, EntrySectionProps } from './types';
import { suggestDestination } from '../../domain/entryDefaults';
import { TRANSACTION_TYPES, type TransactionType } from '../../domain/records';
import { t } from '../../locales';
import { Column, Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { AccountField } from '../fields/AccountField';
import { AmountField } from '../fields/AmountField';
import { CategoryField } from '../fields/CategoryField';
import { FieldRow } from '../fields/FieldRow';
import { SwitchField } from '../fields/SwitchField';
import { TextField } from '../fields/TextField';

const TYPE_OPTIONS = TRANSACTION_TYPES.map((type) => ({
  value: type,
  label: t(`entry.types.${type}`),
}));

interface EntryFormFieldsProps extends PropsWithChildren<EntryFormProps> {
  dateField: ReactElement;
  /** Leaves out the payee and the category. */
  isAdjustment?: boolean;
  /** A control beside the note. */
  noteAccessory?: ReactNode;
}

/** The fields of a transaction or a recurring rule. `children` go above the note. */
export function EntryFormFields({
  dateField,
  isAdjustment,
  noteAccessory,
  children,
  ...formProps
}: EntryFormFieldsProps): ReactElement {
  const { values, editor, context, rateDate } = formProps;
  const entry = resolveEntry(values, context, rateDate);
  const sectionProps = { ...formProps, entry };

  const changeType = (type: TransactionType): void => {
    const toAccountId =
      type === 'transfer' && !values.toAccountId
        ? (suggestDestination(context.ledger, values.accountId)?.id ?? null)
        : values.toAccountId;
    editor.update({ type, toAccountId });
  };
  return (
    <>
      {!context.isTypeFixed && (
        <SegmentedControl
          label={t('entry.type')}
          options={TYPE_OPTIONS}
          value={entry.type}
          onChange={changeType}
        />
      )}
      {entry.type === 'transfer' ? (
        <>
          <TransferCards {...sectionProps} />
          <ExchangePanel {...sectionProps} />
          <PayeeFields {...sectionProps}>{dateField}</PayeeFields>
        </>
      ) : (
        <>
          <HeroAmount {...sectionProps} />
          {!isAdjustment && (
            <PayeeFields {...sectionProps}>
              <CategoryField
                kind={entry.type}
                value={entry.categoryId}
                onChange={(categoryId) => editor.update({ categoryId, isCategoryChosen: true })}
              />
            </PayeeFields>
          )}
          <FieldRow>
            <AccountField
              label={t('common.account')}
              value={entry.accountId}
              onChange={(accountId) => editor.update({ accountId })}
              currency={context.fixedCurrency}
              error={editor.getError('accountId')}
            />
            {dateField}
          </FieldRow>
        </>
      )}
      {children}
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField
            label={t('entry.note')}
            icon="create-outline"
            placeholder={t('common.optional')}
            value={entry.note}
            onChange={(note) => editor.update({ note })}
            error={editor.getError('note')}
          />
        </Column>
        {noteAccessory}
      </Row>
      <RemittanceFields {...sectionProps} />
    </>
  );
}

function RemittanceFields(props: EntrySectionProps): ReactElement | null {
  const { entry, editor } = props;
  const currency = entry.remittanceToCurrency;
  if (!currency) return null;
  return (
    <>
      <SwitchField
        label={t('entry.isRemittance')}
        hint={t('entry.isRemittanceHint', { currency })}
        value={entry.isRemittance}
        onChange={(isRemittance) => editor.update({ isRemittance })}
      />
      {entry.isRemittance && (
        <AmountField
          label={t('entry.receivedAmount')}
          icon="paper-plane-outline"
          iconColor="homeCurrency"
          currency={currency}
          selectTextOnFocus
          value={entry.receivedAmount ?? ''}
          onChange={(receivedAmount) => editor.update({ receivedAmount })}
          error={editor.getError('receivedAmount')}
        />
      )}
      <ExchangePanel {...props} />
    </>
  );
}
