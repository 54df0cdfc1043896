import { useState, type ReactElement } from 'react';

import { buildCategoryOptions } from '../../components/fields/CategoryField';
import { SelectField } from '../../components/fields/SelectField';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { countCategoryChildren, findCategory } from '../../domain/categories';
import type { CategoryKind } from '../../domain/records';
import type { BoundField } from '../../hooks/useField';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';

const TOP_LEVEL_OPTION: Option<null> = {
  value: null,
  label: t('categories.noParent'),
  icon: 'layers-outline',
};

interface ParentFieldProps extends BoundField<string | null> {
  categoryId: string;
  kind: CategoryKind;
}

/** Categories have two levels, so only a top-level category can be a parent. */
export function ParentField({ categoryId, kind, value, onChange }: ParentFieldProps): ReactElement {
  const ledger = useLedger();
  const [isOpen, setIsOpen] = useState(false);
  const hasChildren = countCategoryChildren(ledger, categoryId) > 0;
  const parentOptions = buildCategoryOptions(ledger.categories, kind).filter(
    (option) => !option.isIndented && option.value !== categoryId,
  );
  return (
    <>
      <SelectField
        label={t('categories.parent')}
        icon="layers-outline"
        valueText={findCategory(ledger.categories, value)?.name ?? t('categories.noParent')}
        hint={hasChildren ? t('categories.hasChildren') : undefined}
        disabled={hasChildren}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title={t('categories.parent')}
          options={[TOP_LEVEL_OPTION, ...parentOptions]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
