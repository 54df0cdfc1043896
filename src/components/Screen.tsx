import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContext } from '../context/ScrollContext';
import { useScrollProps } from '../hooks/useScrollProps';
import { t } from '../locales';
import { IconButton } from './Button';
import { Row } from './Layout';
import { SyncBanner } from './SyncBanner';
import { Text } from './Text';
import { createStylesHook } from '../theme/theme';
import { radius, shadows, sizes, spacing } from '../theme/tokens';

interface ScreenProps extends PropsWithChildren {
  /** Without a title, the header only covers the status bar. */
  title?: string;
  /** Icon buttons at the trailing edge of the title. */
  actions?: ReactNode;
  /** Controls that stay fixed under the title. */
  toolbar?: ReactNode;
  /** The content starts with a SummaryPanel, which continues the header. */
  hasSummary?: boolean;
}

/** The frame of a screen. Use it around a FlashList, and ScrollScreen otherwise. */
export function Screen({
  title,
  actions,
  toolbar,
  hasSummary = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <View style={[styles.header, !hasSummary && styles.roundedEdge, { paddingTop: insets.top }]}>
        {title !== undefined && (
          <Row
            gap="md"
            style={[styles.titleRow, (hasSummary || Boolean(toolbar)) && styles.tightTitleRow]}
          >
            {!isTab && navigation.canGoBack() && (
              <IconButton
                icon="chevron-back"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            )}
            <Text
              role="heading"
              variant={isTab ? 'tabTitle' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <Row>{actions}</Row>
          </Row>
        )}
        {toolbar && (
          <View style={[styles.toolbar, hasSummary && styles.tightToolbar]}>{toolbar}</View>
        )}
        {hasSummary && isScrolled && <View style={styles.scrolledEdge} />}
      </View>
      {!hasSummary && <SyncBanner />}
      <ScrollContext value={setIsScrolled}>{children}</ScrollContext>
    </View>
  );
}

/** The lower part of the header. It scrolls away with the content, which small phones need. */
export function SummaryPanel({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.summary, styles.roundedEdge]}>{children}</View>
      <SyncBanner />
    </>
  );
}

interface ScrollScreenProps extends Omit<ScreenProps, 'hasSummary'> {
  summary?: ReactNode;
  /** Keeps the focused field above the keyboard. */
  hasTextFields?: boolean;
  /** Runs on pull to refresh, together with the sync. */
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen({
  summary,
  hasTextFields,
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen hasSummary={Boolean(summary)} {...screenProps}>
      <ScrollContent hasTextFields={hasTextFields} onRefresh={onRefresh}>
        {summary && <SummaryPanel>{summary}</SummaryPanel>}
        <View style={styles.body}>{children}</View>
      </ScrollContent>
    </Screen>
  );
}

function ScrollContent({
  hasTextFields,
  onRefresh,
  children,
}: Pick<ScrollScreenProps, 'hasTextFields' | 'onRefresh' | 'children'>): ReactElement {
  const styles = useStyles();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  const Scroller = hasTextFields ? KeyboardAwareScrollView : ScrollView;
  return (
    <Scroller
      {...(hasTextFields && { bottomOffset: 2 * sizes.field })}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
      {...scrollProps}
    >
      {children}
    </Scroller>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { zIndex: 1, paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  roundedEdge: {
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    boxShadow: shadows.header,
  },
  scrolledEdge: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    boxSizing: 'content-box',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tightTitleRow: { paddingBottom: spacing.xs },
  title: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingBottom: spacing.sm },
  tightToolbar: { paddingBottom: 0 },
  summary: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.card,
  },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: 0 },
}));
