import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveSessionCard } from './ActiveSessionCard';
import { EndedSessionRow } from './EndedSessionRow';
import type { GroupedSession } from './groupByMonth';
import { SwipeToDelete } from './SwipeToDelete';
import { CardSegment } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { showToast } from '../../components/toast';
import { formatDate } from '../../domain/dates';
import { getErrorMessage } from '../../domain/errorMessages';
import { STATUS_LABELS } from '../../domain/labels';
import { formatAmount } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { useLedgerActions } from '../../hooks/appContext';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useStackNavigation } from '../../navigation/routes';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

export const SessionListItem = memo(function SessionListItem({
  overview,
  monthLabel,
  isFirst,
  isLast,
}: GroupedSession): ReactElement {
  const { session, players, totalPotCents } = overview;
  const navigation = useStackNavigation();
  const actions = useLedgerActions();
  const moneyFormat = useMoneyFormat(session.currencySymbol);
  const details = [
    formatDate(session.startedAt, 'weekdayAndDay', moneyFormat.locale),
    formatCount(players.length, 'player'),
  ];
  const pot = `total pot ${formatAmount(totalPotCents, moneyFormat)}`;

  async function openSession(): Promise<void> {
    const result = await actions.openSession(session.id);
    if (!result.ok && result.error === 'readFailed') {
      showToast({ message: getErrorMessage(result.error, moneyFormat), isError: true });
      return;
    }
    navigation.navigate(session.status === 'active' ? 'Session' : 'FinalTally', {
      sessionId: session.id,
    });
  }

  const Content = monthLabel === null ? ActiveSessionCard : EndedSessionRow;
  const row = (
    <SwipeToDelete
      aria-label={[session.name, STATUS_LABELS[session.status], ...details, pot].join(', ')}
      onPress={() => void openSession()}
      onDelete={() =>
        navigation.navigate('DeleteSessionSheet', {
          sessionId: session.id,
          sessionName: session.name,
        })
      }
    >
      <Content overview={overview} subtitle={details.join(' · ')} moneyFormat={moneyFormat} />
    </SwipeToDelete>
  );

  if (monthLabel === null) return <View style={styles.activeCard}>{row}</View>;
  return (
    <>
      {isFirst && <SectionHeading title={monthLabel} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {row}
      </CardSegment>
    </>
  );
});

const styles = StyleSheet.create({
  activeCard: { marginVertical: spacing.md / 2, borderRadius: radii.hero, overflow: 'hidden' },
});
