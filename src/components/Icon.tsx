import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '../theme/colors';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'textPrimary' }: Props): ReactElement {
  return (
    <Ionicons aria-hidden testID="unscaled-text" name={name} size={size} color={colors[color]} />
  );
}
