import type { ReactElement } from 'react';

import { Pulse } from './Pulse';
import { Text } from './Text';
import { formatNet, type MoneyFormat } from '../domain/money';
import { getNetColor } from '../theme/colors';

export function NetAmount({
  netCents,
  moneyFormat,
}: {
  netCents: number;
  moneyFormat: MoneyFormat;
}): ReactElement {
  const net = formatNet(netCents, moneyFormat);
  return (
    <Pulse value={net}>
      <Text variant="amount" color={getNetColor(netCents)}>
        {net}
      </Text>
    </Pulse>
  );
}
