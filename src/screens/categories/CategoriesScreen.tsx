import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_OPTIONS } from './categoryForm';
import { PendingBadge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { buildCategoryTree } from '../../domain/categories';
import type { Category, CategoryKind } from '../../domain/records';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { getCategoryIconStyle } from '../../theme/icons';
import { spacing } from '../../theme/tokens';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactElement {
  const [kind, setKind] = useState<CategoryKind>('expense');
  const categories = buildCategoryTree(useLedger().categories, kind).flatMap(
    ({ category, children }) => [category, ...children],
  );
  const addCategory = (): void => navigation.navigate('CategoryForm', { preset: { kind } });

  return (
    <ScrollScreen
      title={t('categories.title')}
      actions={<IconButton icon="add" label={t('categories.add')} onPress={addCategory} />}
      toolbar={
        <SegmentedControl
          label={t('categories.kind')}
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t(`categories.emptyTitle.${kind}`)}
          message={t('categories.emptyMessage')}
        >
          <Button label={t('categories.add')} icon="add" onPress={addCategory} />
        </EmptyState>
      ) : (
        <ListGroup>
          {categories.map((category) => (
            <CategoryRow key={category.id} category={category} />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}

function CategoryRow({ category }: { category: Category }): ReactElement {
  const navigation = useNavigation();
  const { icon, color } = getCategoryIconStyle(category);
  return (
    <View style={category.parentId !== null && styles.child}>
      <ListRow
        title={category.name}
        icon={icon}
        iconColor={color}
        trailing={
          <Row>
            <PendingBadge recordId={category.id} />
            <Icon icon="chevron-forward" color="textSecondary" size={18} />
          </Row>
        }
        onPress={() => navigation.navigate('CategoryForm', { id: category.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ child: { paddingLeft: spacing.xxl } });
