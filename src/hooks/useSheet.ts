import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import type { SheetController } from '../components/sheet/Sheet';
import { useBlockTouches } from '../components/TouchBlocker';
import { durationsMs } from '../theme/motion';

const SLIDE_TIMING = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };

/** Connects a Sheet to the modal route that renders it. */
export function useSheet({ hasUnsavedInput = false } = {}): SheetController {
  const navigation = useNavigation();
  const blockTouches = useBlockTouches();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [dialog, setDialog] = useState<SheetController['dialog']>(null);

  function closeSheet(onClosed?: () => void): void {
    if (closeTimerRef.current !== undefined) {
      onClosed?.();
      return;
    }
    Keyboard.dismiss();
    openProgress.set(withTiming(0, SLIDE_TIMING));
    closeTimerRef.current = setTimeout(() => {
      navigation.dispatch(StackActions.pop());
      onClosed?.();
    }, durationsMs.sheet);
  }

  function requestClose(): void {
    if (dialog !== null) setDialog(null);
    else if (hasUnsavedInput) setDialog('discard');
    else closeSheet();
  }

  function openDeleteDialog(): void {
    Keyboard.dismiss();
    blockTouches();
    setDialog('delete');
  }

  useEffect(() => {
    // A double tap on the button that opened the sheet must not reach the sheet's own buttons.
    blockTouches();
    openProgress.set(withTiming(1, SLIDE_TIMING));
    return () => clearTimeout(closeTimerRef.current);
  }, [blockTouches, openProgress]);

  // The Android back button dispatches GO_BACK. closeSheet dispatches POP, which passes through.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      requestClose();
    }),
  );

  return { openProgress, dragOffset, dialog, openDeleteDialog, requestClose, closeSheet };
}
