import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SelectField } from './SelectField';
import { buildCategoryTree, findCategory } from '../../domain/categories';
import type { Ledger } from '../../domain/ledger';
import type { CategoryKind } from '../../domain/records';
import { useCreateAndSelect } from '../../hooks/useCreateAndSelect';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import { getCategoryIconStyle } from '../../theme/icons';
import { Button } from '../Button';
import { OptionSheet, type Option } from '../sheets/OptionSheet';

export const UNCATEGORIZED_OPTION: Option<null> = {
  value: null,
  label: t('common.uncategorized'),
  ...getCategoryIconStyle(null),
};

interface CategoryFieldProps {
  kind: CategoryKind;
  value: string | null;
  onChange: (categoryId: string | null) => void;
  error?: string;
  /** Leaves out "Uncategorized". */
  isRequired?: boolean;
}

/** A new category can be added from the picker without leaving the form. */
export function CategoryField({
  kind,
  value,
  onChange,
  error,
  isRequired,
}: CategoryFieldProps): ReactElement {
  const navigation = useNavigation();
  const { categories } = useLedger();
  const [isOpen, setIsOpen] = useState(false);
  const createIdentity = useCreateAndSelect(categories, onChange);
  const category = findCategory(categories, value);
  const { icon, color } = getCategoryIconStyle(category);

  const addCategory = (name: string): void => {
    setIsOpen(false);
    navigation.navigate('CategoryForm', { identity: createIdentity(), preset: { name, kind } });
  };
  return (
    <>
      <SelectField
        label={t('common.category')}
        error={error}
        icon={category ? icon : 'pricetag-outline'}
        iconColor={category ? color : undefined}
        valueText={category?.name}
        placeholder={isRequired ? undefined : t('common.uncategorized')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title={t('common.category')}
          options={[
            ...buildCategoryOptions(categories, kind),
            ...(isRequired ? [] : [UNCATEGORIZED_OPTION]),
          ]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          renderFooter={(name) => (
            <Button
              label={name ? t('common.addNamed', { name }) : t('common.newCategory')}
              icon="add"
              variant="outline"
              onPress={() => addCategory(name)}
            />
          )}
        />
      )}
    </>
  );
}

/** Each parent is followed by its children. */
export function buildCategoryOptions(
  categories: Ledger['categories'],
  kind: CategoryKind,
): Option<string>[] {
  return buildCategoryTree(categories, kind).flatMap(({ category: parent, children }) =>
    [parent, ...children].map((category) => ({
      value: category.id,
      label: category.name,
      keywords: parent.name,
      isIndented: category !== parent,
      ...getCategoryIconStyle(category),
    })),
  );
}
