import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pulse } from './Pulse';
import { useIsNarrowWindow } from './screen/useIsNarrowWindow';
import { Text } from './Text';
import { formatAmount, type MoneyFormat } from '../domain/money';
import { colors, type ColorName } from '../theme/colors';
import { spacing } from '../theme/spacing';

interface StatProps {
  label: string;
  amountCents: number;
  moneyFormat: MoneyFormat;
  color?: ColorName;
}

/** A labeled amount that a screen reader announces as one phrase. */
export function Stat({ label, amountCents, moneyFormat, color }: StatProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const amount = formatAmount(amountCents, moneyFormat);
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} style={styles.stat}>
      <Text
        variant="overline"
        color="textSecondary"
        isCentered
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </Text>
      <Pulse value={amount}>
        <Text variant={isNarrow ? 'amountSmall' : 'amount'} color={color} isCentered>
          {amount}
        </Text>
      </Pulse>
    </View>
  );
}

export function StatRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, overflow: 'hidden' },
  // The negative margin moves the divider of each line's first stat outside the clipped row.
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    marginLeft: -1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  narrowLabel: { letterSpacing: 0.2 },
});
