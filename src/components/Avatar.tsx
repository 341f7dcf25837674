import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { getInitial } from '../domain/text';
import type { Player } from '../domain/types';
import { colors, getAvatarColor } from '../theme/colors';
import { radii } from '../theme/radii';

interface CircleProps {
  text: string;
  backgroundColor: string;
  size: number;
  hasRing: boolean;
}

function AvatarCircle({ text, backgroundColor, size, hasRing }: CircleProps): ReactElement {
  const fontSize = Math.round(size * (hasRing ? 0.36 : 0.42));
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        hasRing && styles.ring,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Text
        testID="unscaled-text"
        allowFontScaling={false}
        variant="amount"
        color="textOnAccent"
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {text}
      </Text>
    </View>
  );
}

interface Props {
  player: Player;
  size?: number;
  /** When true, a player whose state is left is gray. */
  reflectsState?: boolean;
  hasRing?: boolean;
}

export function Avatar({
  player,
  size = 28,
  reflectsState = false,
  hasRing = false,
}: Props): ReactElement {
  const isInactive = reflectsState && player.state === 'left';
  return (
    <AvatarCircle
      text={getInitial(player.name)}
      backgroundColor={isInactive ? colors.avatarInactive : getAvatarColor(player.seatOrder)}
      size={size}
      hasRing={hasRing}
    />
  );
}

/** Represents count players who have no avatar of their own. */
export function OverflowAvatar({ count, size }: { count: number; size: number }): ReactElement {
  return (
    <AvatarCircle text={`+${count}`} backgroundColor={colors.textOnTable} size={size} hasRing />
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { borderWidth: 2.5, borderColor: colors.background },
});
