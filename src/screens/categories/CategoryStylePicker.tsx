import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import type { BoundField } from '../../hooks/useField';
import { t } from '../../locales';
import { CATEGORY_COLORS, type CategoryColorName } from '../../theme/colors';
import { CATEGORY_ICONS, getCategoryIconStyle } from '../../theme/icons';
import { radius } from '../../theme/tokens';

const COLOR_NAMES = Object.keys(CATEGORY_COLORS) as CategoryColorName[];
const SWATCH_SIZE = 40;

interface CategoryStylePickerProps {
  icon: BoundField<string | null>;
  color: BoundField<string | null>;
}

export function CategoryStylePicker({ icon, color }: CategoryStylePickerProps): ReactElement {
  const selected = getCategoryIconStyle({ icon: icon.value, color: color.value });
  return (
    <>
      <SwatchGrid title={t('categories.color')}>
        {COLOR_NAMES.map((name) => (
          <Swatch
            key={name}
            label={t(`categories.colors.${name}`)}
            ringColor={CATEGORY_COLORS[name] === selected.color ? selected.color : undefined}
            onPress={() => color.onChange(name)}
          >
            <View style={[styles.disc, { backgroundColor: CATEGORY_COLORS[name] }]} />
          </Swatch>
        ))}
      </SwatchGrid>
      <SwatchGrid title={t('categories.icon')}>
        {CATEGORY_ICONS.map((name) => (
          <Swatch
            key={name}
            label={t(`categories.icons.${name}`)}
            ringColor={name === selected.icon ? selected.color : undefined}
            onPress={() => icon.onChange(name)}
          >
            {name === selected.icon ? (
              <IconDisc {...selected} size={SWATCH_SIZE} />
            ) : (
              <Icon icon={name} color="textSecondary" />
            )}
          </Swatch>
        ))}
      </SwatchGrid>
    </>
  );
}

function SwatchGrid({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Row role="radiogroup" aria-label={title} wrap style={styles.grid}>
        {children}
      </Row>
    </>
  );
}

interface SwatchProps extends PropsWithChildren {
  label: string;
  /** Only the selected swatch has a ring. */
  ringColor: string | undefined;
  onPress: () => void;
}

function Swatch({ label, ringColor, onPress, children }: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={ringColor !== undefined}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[styles.ring, ringColor !== undefined && { borderWidth: 2, borderColor: ringColor }]}
      >
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0 },
  cell: { width: '16.66%', alignItems: 'center' },
  ring: {
    width: SWATCH_SIZE + 8,
    height: SWATCH_SIZE + 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disc: { width: SWATCH_SIZE - 2, height: SWATCH_SIZE - 2, borderRadius: radius.round },
});
