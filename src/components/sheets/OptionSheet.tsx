import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { foldText } from '../../domain/search';
import { t } from '../../locales';
import type { IconName } from '../../theme/icons';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, IconDisc, type IconProps } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BottomSheet } from './BottomSheet';
import { SearchField } from '../fields/SearchField';

const MIN_SEARCHABLE_COUNT = 9;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Further words that the search matches. */
  keywords?: string;
  icon?: IconName;
  color?: IconProps['color'];
  /** Replaces the icon. */
  leading?: ReactElement;
  isIndented?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Renders an action under the list, such as adding an option named `query`. */
  renderFooter?: (query: string) => ReactNode;
  /**
   * Replaces the list while the options load. A second sheet cannot do that, because iOS presents no
   * modal while another is being dismissed.
   */
  fallback?: ReactElement | null;
}

/** A list to choose from, with a search field when it is long. Choosing closes it. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  renderFooter,
  fallback,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  useEffect(() => Keyboard.dismiss(), []);
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const foldedQuery = foldText(query.trim());
  const matches = options.filter(({ label, detail, keywords }) =>
    foldText([label, detail, keywords].join(' ')).includes(foldedQuery),
  );

  const select = (value: Value): void => {
    onClose();
    onSelect(value);
  };
  if (fallback) {
    return (
      <BottomSheet title={title} onClose={onClose} isFullHeight>
        {fallback}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose} isFullHeight={isSearchable}>
      {isSearchable && <SearchField label={t('common.search')} value={query} onChange={setQuery} />}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={item.value === selectedValue}
            onPress={() => select(item.value)}
          />
        )}
        ListEmptyComponent={
          query ? (
            <Text color="textSecondary" align="center" style={styles.empty}>
              {t('common.noMatches', { query })}
            </Text>
          ) : null
        }
      />
      {renderFooter?.(query.trim())}
    </BottomSheet>
  );
}

function OptionRow({
  option,
  isSelected,
  onPress,
}: {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, option.isIndented && styles.indented]}
    >
      {option.leading}
      {option.icon && (
        <IconDisc icon={option.icon} color={option.color} size={option.isIndented ? 32 : 40} />
      )}
      <Column fill>
        <Text variant="label">{option.label}</Text>
        {option.detail && (
          <Text variant="caption" color="textSecondary">
            {option.detail}
          </Text>
        )}
      </Column>
      {isSelected && <Icon icon="checkmark-circle" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  indented: { paddingLeft: spacing.xl },
  empty: { padding: spacing.xl },
});
