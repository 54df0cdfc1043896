import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SelectField } from './SelectField';
import { listAccounts } from '../../domain/accounts';
import type { Ledger } from '../../domain/ledger';
import { useCreateAndSelect } from '../../hooks/useCreateAndSelect';
import { useCurrencyColor, useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import { ACCOUNT_ICONS } from '../../theme/icons';
import { formatMoney } from '../../utils/format';
import { Button } from '../Button';
import { OptionSheet, type Option } from '../sheets/OptionSheet';

interface AccountPickerOptions {
  label: string;
  /** An account id, or an empty string for none. */
  value: string;
  onChange: (accountId: string) => void;
  /** Offers only accounts in this currency. */
  currency?: string;
}

export function AccountField({
  error,
  ...options
}: AccountPickerOptions & { error?: string }): ReactElement {
  const account = useLedger().accounts.get(options.value);
  const picker = useAccountPicker(options);
  return (
    <>
      <SelectField
        label={options.label}
        error={error}
        icon={ACCOUNT_ICONS[account?.type ?? 'other']}
        iconColor={useCurrencyColor(account?.currency ?? '')}
        valueText={account?.name}
        onPress={picker.open}
      />
      {picker.sheet}
    </>
  );
}

/** The sheet of active accounts, from which a new one can be added without leaving the form. */
export function useAccountPicker({ label, value, onChange, currency }: AccountPickerOptions): {
  open: () => void;
  sheet: ReactElement | null;
} {
  const navigation = useNavigation();
  const ledger = useLedger();
  const [isOpen, setIsOpen] = useState(false);
  const createIdentity = useCreateAndSelect(ledger.accounts, onChange);

  const addAccount = (name: string): void => {
    setIsOpen(false);
    navigation.navigate('AccountForm', {
      identity: createIdentity(),
      preset: { name, ...(currency && { currency }) },
    });
  };
  const sheet = isOpen ? (
    <OptionSheet
      title={label}
      options={buildAccountOptions(ledger, { currency })}
      selectedValue={value}
      onSelect={onChange}
      onClose={() => setIsOpen(false)}
      renderFooter={(name) => (
        <Button
          label={name ? t('common.addNamed', { name }) : t('common.newAccount')}
          icon="add"
          variant="outline"
          onPress={() => addAccount(name)}
        />
      )}
    />
  ) : null;
  return { open: () => setIsOpen(true), sheet };
}

export function buildAccountOptions(
  ledger: Ledger,
  { currency, includesArchived }: { currency?: string; includesArchived?: boolean },
): Option<string>[] {
  return listAccounts(ledger)
    .filter(
      ({ account }) =>
        (includesArchived || !account.archived) &&
        account.currency === (currency ?? account.currency),
    )
    .map(({ account, balanceMinor }) => ({
      value: account.id,
      label: account.name,
      detail: formatMoney(balanceMinor, account.currency),
      icon: ACCOUNT_ICONS[account.type],
      color: account.currency === ledger.profile?.homeCurrency ? 'homeCurrency' : 'accent',
    }));
}
