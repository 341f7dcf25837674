import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { Notice } from '../Notice';
import { PinnedRegion } from '../PinnedRegion';
import { TouchBlocker } from '../TouchBlocker';
import { DiscardPrompt } from './DiscardPrompt';
import { DragArea } from './DragArea';
import { SheetScrollView } from './SheetScrollView';

export interface SheetController {
  /** 0 when the panel is off screen, 1 when it is fully open. */
  readonly openProgress: SharedValue<number>;
  readonly dragOffset: SharedValue<number>;
  /** The confirmation that is showing inside the sheet, if any. */
  readonly dialog: 'discard' | 'delete' | null;
  readonly openDeleteDialog: () => void;
  /** Cancels the dialog if one is open, asks before discarding input, or else closes. */
  readonly requestClose: () => void;
  /** Closes unconditionally. onClosed runs after the route is removed. */
  readonly closeSheet: (onClosed?: () => void) => void;
}

interface Props extends PropsWithChildren {
  controller: SheetController;
  'aria-label': string;
  header: ReactNode;
  /** Stays visible above the keyboard while the header and children scroll. */
  footer: ReactNode;
  /** The message of a failed write, shown above the footer. */
  errorMessage?: string | null;
}

export function Sheet({
  controller,
  'aria-label': label,
  header,
  footer,
  errorMessage,
  children,
}: Props): ReactElement {
  const { openProgress, dragOffset, dialog, requestClose, closeSheet } = controller;
  const insets = useSafeAreaInsets();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - openProgress.get()) * 100}%` },
      { translateY: dragOffset.get() },
    ],
  }));

  return (
    <View style={styles.root}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          testID="sheet-backdrop"
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={requestClose}
          style={[layout.column, styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <DragArea offset={dragOffset} onDismiss={requestClose}>
            <View style={styles.handle} />
          </DragArea>
          <SheetScrollView>
            <DragArea offset={dragOffset} onDismiss={requestClose}>
              {header}
            </DragArea>
            {children}
          </SheetScrollView>
          <PinnedRegion style={styles.footer}>
            {errorMessage && <Notice tone="error" message={errorMessage} />}
            {dialog === 'discard' ? (
              <DiscardPrompt onCancel={requestClose} onDiscard={closeSheet} />
            ) : (
              footer
            )}
          </PinnedRegion>
        </Animated.View>
      </KeyboardAvoidingView>
      <TouchBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  footer: { gap: spacing.md, paddingHorizontal: 20, paddingVertical: spacing.md },
});
