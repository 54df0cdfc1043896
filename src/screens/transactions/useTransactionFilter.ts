import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { buildAccountOptions } from '../../components/fields/AccountField';
import { buildCategoryOptions, UNCATEGORIZED_OPTION } from '../../components/fields/CategoryField';
import type { Option } from '../../components/sheets/OptionSheet';
import { listMonths, type Ledger } from '../../domain/ledger';
import { CATEGORY_KINDS } from '../../domain/records';
import { UNCATEGORIZED_ID, type TransactionFilter } from '../../domain/transactionList';
import { useToday } from '../../hooks/useUserState';
import { formatMonth } from '../../utils/format';

type Criterion = 'month' | 'accountId' | 'categoryId';

const NO_SELECTION: Record<Criterion, string | null> = {
  month: null,
  accountId: null,
  categoryId: null,
};

/** Formatting the months of ten years is slow, so options are built only when they are used. */
const OPTION_BUILDERS: Record<Criterion, (ledger: Ledger, today: string) => Option<string>[]> = {
  month: (ledger, today) =>
    listMonths(ledger.transactionsByMonth).map((month) => ({
      value: month,
      label: formatMonth(month, today),
      keywords: formatMonth(month),
    })),
  accountId: (ledger) => buildAccountOptions(ledger, { includesArchived: true }),
  categoryId: (ledger) => [
    ...CATEGORY_KINDS.flatMap((kind) => buildCategoryOptions(ledger.categories, kind)),
    { ...UNCATEGORIZED_OPTION, value: UNCATEGORIZED_ID },
  ],
};

export interface CriterionControl {
  listOptions: () => Option<string>[];
  selected: Option<string> | undefined;
  onChange: (value: string | null) => void;
}

interface TransactionFilterState {
  /** Its query lags behind the field, so that searching a long history never delays typing. */
  filter: TransactionFilter;
  search: { value: string; onChange: (query: string) => void };
  bindCriterion: (criterion: Criterion) => CriterionControl;
  clear: () => void;
}

export function useTransactionFilter(ledger: Ledger): TransactionFilterState {
  const today = useToday();
  const [selection, setSelection] = useState(NO_SELECTION);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  // A choice whose record was deleted stops filtering, because its chip no longer shows it.
  const selected = useMemo(() => {
    const findOption = (criterion: Criterion): Option<string> | undefined =>
      selection[criterion] === null
        ? undefined
        : OPTION_BUILDERS[criterion](ledger, today).find(
            ({ value }) => value === selection[criterion],
          );
    return {
      month: findOption('month'),
      accountId: findOption('accountId'),
      categoryId: findOption('categoryId'),
    };
  }, [ledger, today, selection]);
  const month = selected.month?.value ?? null;
  const accountId = selected.accountId?.value ?? null;
  const categoryId = selected.categoryId?.value ?? null;
  const filter = useMemo(
    () => ({ month, accountId, categoryId, query: deferredQuery }),
    [month, accountId, categoryId, deferredQuery],
  );
  const clear = useCallback(() => {
    setSelection(NO_SELECTION);
    setQuery('');
  }, []);

  return {
    filter,
    search: { value: query, onChange: setQuery },
    bindCriterion: (criterion) => ({
      listOptions: () => OPTION_BUILDERS[criterion](ledger, today),
      selected: selected[criterion],
      onChange: (value) => setSelection({ ...selection, [criterion]: value }),
    }),
    clear,
  };
}
