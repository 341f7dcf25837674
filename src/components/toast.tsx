import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';

import { Icon } from './Icon';
import { PinnedRegion } from './PinnedRegion';
import { PressableOpacity } from './PressableOpacity';
import { colors } from '../theme/colors';
import { layout } from '../theme/layout';
import { durationsMs } from '../theme/motion';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';
import { DEFAULT_FOOTER_HEIGHT } from './screen/Screen';
import { Text } from './Text';
import { TouchBlocker } from './TouchBlocker';

const DURATION_MS = 3_500;
const ACTION_DURATION_MS = 7_000;
const ANIMATION = {
  enter: FadeIn.duration(durationsMs.sheet),
  exit: FadeOut.duration(durationsMs.press),
};

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface ToastOptions {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: ToastAction;
  /** The text for screen readers. Defaults to message. */
  readonly announcement?: string;
}

export function dismissToast(): void {
  toast.dismiss();
}

function ToastCard({ message, isError = false, action }: ToastOptions): ReactElement {
  return (
    <PinnedRegion style={[layout.column, styles.margin]}>
      <View testID="toast" style={styles.card}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'negative' : 'positive'}
        />
        <Text style={styles.message}>{message}</Text>
        {action && (
          <PressableOpacity
            aria-label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="button" color="accentBright">
              {action.label}
            </Text>
          </PressableOpacity>
        )}
        <TouchBlocker />
      </View>
    </PinnedRegion>
  );
}

/** Replaces the current toast. */
export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.announcement ?? options.message);
  toast.custom(<ToastCard {...options} />, {
    duration: options.action ? ACTION_DURATION_MS : DURATION_MS,
  });
}

/** Draws above iOS modals without trapping VoiceOver. */
function IosOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  const offsets = {
    top: insets.top + spacing.xs,
    bottom: insets.bottom + DEFAULT_FOOTER_HEIGHT + spacing.md,
  };
  return (
    <Toaster
      position={`${edge}-center`}
      offset={offsets[edge]}
      visibleToasts={1}
      theme="dark"
      animation={ANIMATION}
      positionerStyle={styles.positioner}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? IosOverlay : undefined}
    />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view that lies outside its parent's bounds, and the default height is 0.
  positioner: { height: 200 },
  margin: { paddingHorizontal: spacing.lg },
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceToast,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
