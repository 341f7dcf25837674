import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { PinnedRegion } from '../../components/PinnedRegion';
import { PressableOpacity } from '../../components/PressableOpacity';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';

interface Props extends PropsWithChildren {
  'aria-label': string;
  onPress: () => void;
  onDelete: () => void;
}

export function SwipeToDelete({
  'aria-label': label,
  onPress,
  onDelete,
  children,
}: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.foreground}
      renderRightActions={() => (
        <PinnedRegion style={styles.actions}>
          {isRevealed && (
            <PressableOpacity
              aria-label="Delete"
              onPress={handleDelete}
              style={styles.deleteButton}
            >
              <Icon name="trash-outline" />
              <Text variant="label">Delete</Text>
            </PressableOpacity>
          )}
        </PinnedRegion>
      )}
    >
      <PressableOpacity
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
        onPress={() => {
          // Releasing a swipe also emits a press.
          if (!isRevealed) onPress();
        }}
      >
        {children}
      </PressableOpacity>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  foreground: { backgroundColor: colors.surface },
  actions: { width: 84 },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.destructive,
  },
});
