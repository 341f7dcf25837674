import { useDependencies, useLedgerState } from './appContext';
import type { MoneyFormat } from '../domain/money';

/** currencySymbol defaults to the stored setting, or else to the device locale's symbol. */
export function useMoneyFormat(currencySymbol?: string): MoneyFormat {
  const { deviceLocale } = useDependencies();
  const defaultSymbol = useLedgerState(({ settings }) => settings.defaultCurrencySymbol);
  return {
    locale: deviceLocale.locale,
    currencySymbol: currencySymbol ?? defaultSymbol ?? deviceLocale.currencySymbol,
  };
}
