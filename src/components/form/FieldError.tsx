import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View style={layout.row}>
      <Icon name="alert-circle" size={16} color="negative" />
      <Text role="alert" variant="caption" color="negative" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}
