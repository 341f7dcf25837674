import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../Chip';
import type { InputProps } from './Input';
import { TextField } from './TextField';

const COMMON_SYMBOLS = ['$', '€', '£', '₹', '¥'];

export function CurrencySymbolField(props: InputProps & { label: string }): ReactElement {
  const { text, setText } = props.field;
  return (
    <TextField autoCapitalize="none" selectTextOnFocus {...props}>
      <ChipRow>
        {COMMON_SYMBOLS.map((symbol) => (
          <Chip
            key={symbol}
            label={symbol}
            isSelected={text.trim() === symbol}
            onPress={() => setText(symbol)}
          />
        ))}
      </ChipRow>
    </TextField>
  );
}
