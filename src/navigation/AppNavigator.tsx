import {
  DarkTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import type { RootStackParamList, RouteName } from './routes';
import { dismissToast, ToastHost } from '../components/toast';
import { TouchBlocker, TouchBlockerProvider } from '../components/TouchBlocker';
import { AddPlayerSheet } from '../screens/addPlayer/AddPlayerSheet';
import { DiscrepancySheet } from '../screens/endSession/DiscrepancySheet';
import { EndSessionScreen } from '../screens/endSession/EndSessionScreen';
import { FinalTallyScreen } from '../screens/finalTally/FinalTallyScreen';
import { PlayerDetailScreen } from '../screens/playerDetail/PlayerDetailScreen';
import { RenamePlayerSheet } from '../screens/playerDetail/RenamePlayerSheet';
import { SessionScreen } from '../screens/session/SessionScreen';
import { EditSessionScreen } from '../screens/sessionForm/EditSessionScreen';
import { NewSessionScreen } from '../screens/sessionForm/NewSessionScreen';
import { SessionListScreen } from '../screens/sessionList/SessionListScreen';
import { DeleteSessionSheet } from '../screens/sessionMenu/DeleteSessionSheet';
import { SessionMenuSheet } from '../screens/sessionMenu/SessionMenuSheet';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DeleteTransactionSheet } from '../screens/transaction/DeleteTransactionSheet';
import { EditTransactionSheet } from '../screens/transaction/EditTransactionSheet';
import { NewTransactionSheet } from '../screens/transaction/NewTransactionSheet';
import { colors } from '../theme/colors';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

// A Sheet draws and animates its own panel.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
  contentStyle: { backgroundColor: 'transparent' },
};

/** On every other route, a sheet or the keyboard can occupy the bottom of the window. */
const BOTTOM_TOAST_ROUTES: ReadonlySet<string | undefined> = new Set<RouteName>([
  'SessionList',
  'Session',
  'PlayerDetail',
  'FinalTally',
]);

function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SessionList" getComponent={() => SessionListScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="NewSession" getComponent={() => NewSessionScreen} />
      <Stack.Screen name="EditSession" getComponent={() => EditSessionScreen} />
      <Stack.Screen name="Session" getComponent={() => SessionScreen} />
      <Stack.Screen name="PlayerDetail" getComponent={() => PlayerDetailScreen} />
      <Stack.Screen name="EndSession" getComponent={() => EndSessionScreen} />
      <Stack.Screen name="FinalTally" getComponent={() => FinalTallyScreen} />
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="AddPlayerSheet" getComponent={() => AddPlayerSheet} />
        <Stack.Screen name="RenamePlayerSheet" getComponent={() => RenamePlayerSheet} />
        <Stack.Screen name="NewTransactionSheet" getComponent={() => NewTransactionSheet} />
        <Stack.Screen name="EditTransactionSheet" getComponent={() => EditTransactionSheet} />
        <Stack.Screen name="DeleteTransactionSheet" getComponent={() => DeleteTransactionSheet} />
        <Stack.Screen name="DiscrepancySheet" getComponent={() => DiscrepancySheet} />
        <Stack.Screen name="SessionMenuSheet" getComponent={() => SessionMenuSheet} />
        <Stack.Screen name="DeleteSessionSheet" getComponent={() => DeleteSessionSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const [isToastAtBottom, setIsToastAtBottom] = useState(true);

  function handleStateChange(state: NavigationState | undefined): void {
    const isBottomRoute = BOTTOM_TOAST_ROUTES.has(state?.routes.at(-1)?.name);
    // An earlier toast's action would change the ledger underneath the form that is opening.
    if (isToastAtBottom && !isBottomRoute) dismissToast();
    setIsToastAtBottom(isBottomRoute);
  }
  return (
    <TouchBlockerProvider>
      <NavigationContainer
        theme={THEME}
        documentTitle={{ enabled: false }}
        onStateChange={handleStateChange}
      >
        <RootStack />
      </NavigationContainer>
      <TouchBlocker />
      <ToastHost edge={isToastAtBottom ? 'bottom' : 'top'} />
    </TouchBlockerProvider>
  );
}
