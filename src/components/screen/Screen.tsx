import { LinearGradient } from 'expo-linear-gradient';
import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/spacing';
import { PinnedRegion } from '../PinnedRegion';

/** The height of a footer with one row of buttons, without the bottom safe-area inset. */
export const DEFAULT_FOOTER_HEIGHT = sizes.control + 2 * spacing.md;

export const FooterHeightContext = createContext(0);

interface Props extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
}

/** The container of every screen: background, safe areas and a centered column. */
export function Screen({ header, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <LinearGradient
        colors={[colors.backgroundTop, colors.background]}
        style={[styles.gradient, { height: insets.top + 120 }]}
      />
      <View style={[layout.fill, layout.column]}>
        {header}
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
          <PinnedRegion
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[layout.column, styles.footerContent]}
          >
            {footer}
          </PinnedRegion>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
