import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

interface SessionParams {
  sessionId: string;
}

interface PlayerParams extends SessionParams {
  playerId: string;
}

export type RootStackParamList = {
  SessionList: undefined;
  Settings: undefined;
  NewSession: undefined;
  EditSession: SessionParams;
  Session: SessionParams;
  PlayerDetail: PlayerParams;
  EndSession: SessionParams;
  FinalTally: SessionParams;

  AddPlayerSheet: SessionParams & { selectedNames?: string[] };
  RenamePlayerSheet: PlayerParams;
  NewTransactionSheet: PlayerParams & { kind: 'rebuy' | 'cashout'; amountCents?: number };
  EditTransactionSheet: SessionParams & { transactionId: string };
  DeleteTransactionSheet: SessionParams & { transactionId: string };
  DiscrepancySheet: SessionParams;
  SessionMenuSheet: SessionParams;
  DeleteSessionSheet: SessionParams & { sessionName: string };
};

export type RouteName = keyof RootStackParamList;

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

export function useStackNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
