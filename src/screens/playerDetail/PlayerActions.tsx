import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { showToast } from '../../components/toast';
import { findPriorFullCashOut, isSeated } from '../../domain/ledgerQueries';
import { isolateText } from '../../domain/text';
import type { Ledger, Player } from '../../domain/types';
import { useLedgerActions } from '../../hooks/appContext';
import { useWrite } from '../../hooks/useWrite';
import { useStackNavigation } from '../../navigation/routes';

export function PlayerActions({
  ledger,
  player,
}: {
  ledger: Ledger;
  player: Player;
}): ReactElement {
  const { sessionId, id: playerId } = player;
  const navigation = useStackNavigation();
  const actions = useLedgerActions();
  const { runWrite } = useWrite();

  function openTransactionSheet(kind: 'rebuy' | 'cashout', amountCents?: number): void {
    navigation.navigate('NewTransactionSheet', { sessionId, playerId, kind, amountCents });
  }

  function returnToTable(): void {
    // The toast's rebuy is pre-filled with the chips that the player left with, if there were any.
    const cashedOutCents = findPriorFullCashOut(ledger, playerId)?.amountCents ?? 0;
    const rebuyCents = cashedOutCents > 0 ? cashedOutCents : undefined;
    runWrite({
      write: () => actions.setPlayerState(sessionId, playerId, 'seated'),
      onSuccess: () =>
        showToast({
          message: `${isolateText(player.name)} is back at the table`,
          action: { label: 'Rebuy', onPress: () => openTransactionSheet('rebuy', rebuyCents) },
        }),
    });
  }

  if (!isSeated(player))
    return <Button label="Return to table" icon="enter-outline" onPress={returnToTable} />;
  return (
    <ButtonRow>
      <Button label="Rebuy" onPress={() => openTransactionSheet('rebuy')} />
      <Button label="Cash out" variant="outline" onPress={() => openTransactionSheet('cashout')} />
    </ButtonRow>
  );
}
