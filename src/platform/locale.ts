import { getLocales } from 'expo-localization';

import { validateCurrencySymbol } from '../domain/validation';
import type { DeviceLocale } from '../store/dependencies';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencySymbol }] = getLocales();
  const symbol = validateCurrencySymbol(currencySymbol ?? '');
  return { locale: languageTag, currencySymbol: symbol.ok ? symbol.value : '$' };
}
