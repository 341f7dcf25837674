import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BalanceCard, type BalanceProps } from './BalanceCard';
import { getCountStatus } from './CountProgress';
import { IconIllustration } from '../../components/MessageView';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

/** The body of the End night screen when no player is seated. */
export function AllLeftSummary(props: BalanceProps): ReactElement {
  const status = getCountStatus(props);
  return (
    <ScrollView contentContainerStyle={[layout.scrollContent, styles.content]}>
      <View style={styles.message}>
        <IconIllustration
          name={props.totals.uncountedCents === 0 ? 'checkmark-done' : 'warning-outline'}
        />
        <Text role="heading" variant="sheetTitle" isCentered>
          Everyone has cashed out
        </Text>
        <Text variant="bodyStrong" color={status.color} isCentered>
          {status.text}
        </Text>
      </View>
      <BalanceCard {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  message: { alignItems: 'center', gap: spacing.sm },
});
