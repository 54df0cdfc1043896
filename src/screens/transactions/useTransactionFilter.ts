import { useDeferredValue, useMemo, useState } from 'react';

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

interface CriterionControl {
  options: Option<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

interface TransactionFilterState {
  /** Its query lags behind the field, so that searching a long history never delays typing. */
  filter: TransactionFilter;
  isFiltered: boolean;
  search: { value: string; onChange: (query: string) => void };
  bindCriterion: (criterion: Criterion) => CriterionControl;
  clear: () => void;
}

export function useTransactionFilter(ledger: Ledger): TransactionFilterState {
  const today = useToday();
  const [selection, setSelection] = useState(NO_SELECTION);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const options = useMemo(() => buildOptions(ledger, today), [ledger, today]);

  // A choice whose record was deleted stops filtering, because its chip no longer shows it.
  const findValue = (criterion: Criterion): string | null =>
    options[criterion].find(({ value }) => value === selection[criterion])?.value ?? null;
  const month = findValue('month');
  const accountId = findValue('accountId');
  const categoryId = findValue('categoryId');
  const filter = useMemo(
    () => ({ month, accountId, categoryId, query: deferredQuery }),
    [month, accountId, categoryId, deferredQuery],
  );

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    search: { value: query, onChange: setQuery },
    bindCriterion: (criterion) => ({
      options: options[criterion],
      value: filter[criterion],
      onChange: (value) => setSelection({ ...selection, [criterion]: value }),
    }),
    clear: () => {
      setSelection(NO_SELECTION);
      setQuery('');
    },
  };
}

function buildOptions(ledger: Ledger, today: string): Record<Criterion, Option<string>[]> {
  return {
    month: listMonths(ledger.transactionsByMonth).map((month) => ({
      value: month,
      label: formatMonth(month, today),
      keywords: formatMonth(month),
    })),
    accountId: buildAccountOptions(ledger, { includesArchived: true }),
    categoryId: [
      ...CATEGORY_KINDS.flatMap((kind) => buildCategoryOptions(ledger.categories, kind)),
      { ...UNCATEGORIZED_OPTION, value: UNCATEGORIZED_ID },
    ],
  };
}
