import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Player } from '../../domain/types';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props {
  title: string;
  subtitle?: string;
  player?: Player;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, player, onClose }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {player && <Avatar player={player} size={40} />}
      <View style={layout.fill}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.closeButton}>
        <IconButton icon="close" variant="plain" aria-label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  closeButton: { marginHorizontal: -10 },
});
