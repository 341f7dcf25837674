import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { showToast } from '../../components/toast';
import { findPlayer } from '../../domain/ledgerQueries';
import type { Ledger, Player } from '../../domain/types';
import { validatePlayerName } from '../../domain/validation';
import { useLedgerActions } from '../../hooks/appContext';
import { reportInvalidFields, useField } from '../../hooks/useField';
import { useLedgerSnapshot } from '../../hooks/useLedger';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSheet } from '../../hooks/useSheet';
import { useWrite } from '../../hooks/useWrite';
import type { RouteProps } from '../../navigation/routes';
import { NotFoundScreen } from '../status/NotFoundScreen';

function RenamePlayerContent({ ledger, player }: { ledger: Ledger; player: Player }): ReactElement {
  const actions = useLedgerActions();
  const otherNames = ledger.players.filter((other) => other !== player).map((other) => other.name);
  const name = useField(
    player.name,
    (text) => validatePlayerName(text, otherNames),
    useMoneyFormat(),
  );
  const sheet = useSheet({ hasUnsavedInput: name.isDirty });
  const { runWrite, errorMessage } = useWrite();

  function submitForm(): void {
    if (!name.result.ok) {
      reportInvalidFields([name]);
      return;
    }
    runWrite({
      write: () => actions.renamePlayer(player.sessionId, player.id, name.text),
      onSuccess: () => sheet.closeSheet(() => showToast({ message: 'Player renamed' })),
    });
  }

  return (
    <Sheet
      controller={sheet}
      aria-label="Rename player"
      header={<SheetHeader title="Rename player" player={player} onClose={sheet.requestClose} />}
      errorMessage={errorMessage}
      footer={<Button label="Save name" onPress={submitForm} />}
    >
      <TextField
        label="Name"
        field={name}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

export function RenamePlayerSheet({ route }: RouteProps<'RenamePlayerSheet'>): ReactElement {
  const ledger = useLedgerSnapshot(route.params.sessionId);
  const player = ledger && findPlayer(ledger, route.params.playerId);
  if (!player) return <NotFoundScreen subject="player" />;
  return <RenamePlayerContent ledger={ledger} player={player} />;
}
