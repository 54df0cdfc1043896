import type { ReactElement } from 'react';

import { CategoryStylePicker } from './CategoryStylePicker';
import { ParentField } from './ParentField';
import {
  createCategorySchema,
  DEFAULT_CATEGORY,
  describeDeletion,
  KIND_OPTIONS,
} from './categoryForm';
import { IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/fields/TextField';
import { DeleteRecordButton } from '../../components/sheets/DeleteRecordButton';
import { FormSheet } from '../../components/sheets/FormSheet';
import { isCategoryInUse } from '../../domain/categories';
import type { CategoryKind } from '../../domain/records';
import { useField } from '../../hooks/useField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useLedger, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { selectCompleteLedger } from '../../store/selectors';
import { getCategoryIconStyle } from '../../theme/icons';

export function CategoryFormScreen({
  route: { params },
}: ScreenProps<'CategoryForm'>): ReactElement {
  const ledger = useLedger();
  const { form, values, recordId, isNew, remove, ...formActions } = useRecordForm({
    collection: 'categories',
    params,
    defaultFields: DEFAULT_CATEGORY,
    toValues: (fields) => fields,
    getSchema: () => createCategorySchema(ledger.categories, params?.id),
  });
  const category = isNew ? undefined : ledger.categories.get(recordId);
  const isInUse = useUserState(
    (state) => !isNew && isCategoryInUse(selectCompleteLedger(state), recordId),
  );
  // A picker selects the new category, which must therefore be of the picker's kind.
  const isKindFixed = isInUse || params?.identity !== undefined;

  const changeKind = (kind: CategoryKind): void => {
    if (kind !== values.kind) form.setValue('parentId', null);
    form.setValue('kind', kind);
  };
  return (
    <FormSheet
      title={t(isNew ? 'common.newCategory' : 'categories.editTitle')}
      formActions={formActions}
      actions={
        category && (
          <DeleteRecordButton
            {...describeDeletion(ledger, category)}
            remove={remove}
            disabled={formActions.isBusy}
          />
        )
      }
    >
      {!isKindFixed && (
        <SegmentedControl
          label={t('categories.kind')}
          options={KIND_OPTIONS}
          value={values.kind}
          onChange={changeKind}
        />
      )}
      <Row gap="md" align="flex-start">
        <IconDisc {...getCategoryIconStyle(values)} size={56} />
        <Column fill>
          <TextField
            {...useField(form, 'name')}
            label={t('categories.name')}
            placeholder={t('categories.namePlaceholder')}
            autoFocus={isNew && !params?.preset?.name}
          />
        </Column>
      </Row>
      <ParentField {...useField(form, 'parentId')} categoryId={recordId} kind={values.kind} />
      <CategoryStylePicker icon={useField(form, 'icon')} color={useField(form, 'color')} />
    </FormSheet>
  );
}
