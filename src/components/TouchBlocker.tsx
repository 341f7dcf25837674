import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the double-tap timeout on iOS and Android. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;

const IsBlockedContext = createContext(false);
const SetIsBlockedContext = createContext<(isBlocked: boolean) => void>(() => undefined);

export function TouchBlockerProvider({ children }: PropsWithChildren): ReactElement {
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    if (!isBlocked) return;
    const timer = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isBlocked]);

  return (
    <SetIsBlockedContext value={setIsBlocked}>
      <IsBlockedContext value={isBlocked}>{children}</IsBlockedContext>
    </SetIsBlockedContext>
  );
}

/** Returns a function that activates every TouchBlocker for DOUBLE_TAP_TIMEOUT_MS. */
export function useBlockTouches(): () => void {
  const setIsBlocked = use(SetIsBlockedContext);
  return useCallback(() => setIsBlocked(true), [setIsBlocked]);
}

/**
 * Covers its parent to absorb the second tap of a double tap. The root view, each sheet and each
 * toast render one, because iOS presents them in separate native view hierarchies.
 */
export function TouchBlocker(): ReactElement | null {
  if (!use(IsBlockedContext)) return null;
  return <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
