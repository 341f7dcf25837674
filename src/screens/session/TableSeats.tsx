import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { calculateSeatPositions, MAX_SEAT_COUNT, SEAT_SIZE, type Point } from './seatLayout';
import { Avatar, OverflowAvatar } from '../../components/Avatar';
import { FadeIn } from '../../components/FadeIn';
import type { Player } from '../../domain/types';

interface Props {
  seatedPlayers: readonly Player[];
  width: number;
  height: number;
}

export function TableSeats({ seatedPlayers, width, height }: Props): ReactElement {
  const [initialIds] = useState(() => new Set(seatedPlayers.map(({ id }) => id)));
  const seatCount = Math.min(seatedPlayers.length, MAX_SEAT_COUNT + 1);

  function getSeatStyle({ x, y }: Point): ViewStyle {
    return {
      position: 'absolute',
      left: x + (width - SEAT_SIZE) / 2,
      top: y + (height - SEAT_SIZE) / 2,
    };
  }

  return (
    <View aria-hidden style={styles.seats}>
      {calculateSeatPositions(seatCount, { width, height }).map((position, index) => {
        const player = seatedPlayers[index];
        return player && index < MAX_SEAT_COUNT ? (
          <FadeIn
            key={player.id}
            isEnabled={!initialIds.has(player.id)}
            style={getSeatStyle(position)}
          >
            <Avatar player={player} size={SEAT_SIZE} hasRing />
          </FadeIn>
        ) : (
          <View key="overflow" style={getSeatStyle(position)}>
            <OverflowAvatar count={seatedPlayers.length - MAX_SEAT_COUNT} size={SEAT_SIZE} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ seats: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
