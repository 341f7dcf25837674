import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroAmount } from './HeroAmount';
import { Pulse } from './Pulse';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';

interface Props extends ComponentProps<typeof HeroAmount> {
  label: string;
  labelColor: ColorName;
}

/** A labeled hero amount that a screen reader announces as one phrase. */
export function HeroStat({ label, labelColor, ...props }: Props): ReactElement {
  const amount = props.parts.prefix + props.parts.digits;
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} style={styles.stat}>
      <Text variant="overline" color={labelColor}>
        {label}
      </Text>
      <Pulse value={amount}>
        <HeroAmount {...props} />
      </Pulse>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { alignItems: 'center' } });
