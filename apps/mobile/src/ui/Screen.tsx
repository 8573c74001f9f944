import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { colors, sizes, space } from '../theme';
import { Banner } from './Banner';
import { Text } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

/** What the navigator adds around a screen, so that the screen need not know how it was opened. */
export type ScreenChrome = {
  leading?: ReactNode;
  trailing?: ReactNode;
  offline?: boolean;
  aboveTabBar?: boolean;
};

export const ScreenChromeContext = createContext<ScreenChrome>({});

type Props = {
  children: ReactNode;
  title?: string;
  /** Goes in the header, before the Profile button if there is one. */
  headerAction?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the child is a list. Give that list `listContentStyle`. */
  scroll?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** For a screen that says so in its own words. */
  hideOfflineBanner?: boolean;
};

const column: ViewStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };
const gutters: ViewStyle = { padding: space.lg, paddingTop: space.sm };

/** The gutters and width of a screen's content, for a list's `contentContainerStyle`. */
export const listContentStyle: ViewStyle = { ...column, ...gutters };

const OPEN_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({
  children,
  title,
  headerAction,
  footer,
  scroll = true,
  wide,
  onRefresh,
  hideOfflineBanner,
}: Props): ReactElement {
  const { t } = useTranslation();
  const chrome = useContext(ScreenChromeContext);
  const width = wide ? styles.wide : column;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView
        edges={chrome.aboveTabBar ? OPEN_EDGES : [...OPEN_EDGES, 'bottom']}
        style={styles.fill}
      >
        <View style={[styles.header, width]}>
          <View style={styles.side}>{chrome.leading}</View>
          {title ? (
            <Text variant="subtitle" role="heading" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          ) : null}
          <View style={[styles.side, styles.trailing]}>
            {headerAction}
            {chrome.trailing}
          </View>
        </View>
        {chrome.offline && !hideOfflineBanner && (
          <View style={[styles.banner, width]}>
            <Banner icon="cloud-offline" color={colors.best} message={t('common.offlineBanner')} />
          </View>
        )}
        {scroll ? (
          <Scroller onRefresh={onRefresh} width={width}>
            {children}
          </Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footerEdge}>
            <View style={[styles.footer, width]}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

function Scroller({
  children,
  onRefresh,
  width,
}: Pick<Props, 'children' | 'onRefresh'> & { width: ViewStyle }): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      // Lets a keyboard scroll a page that holds nothing else to focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, width]}
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  wide: { width: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: space.xs,
  },
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: sizes.touch, flexShrink: 0 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, paddingHorizontal: space.sm },
  banner: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { ...gutters, flexGrow: 1, gap: space.lg },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: space.sm, padding: space.lg },
});
