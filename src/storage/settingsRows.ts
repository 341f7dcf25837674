import type { LedgerStorage } from './ledgerStorage';
import { createSuccess, type Result } from '../domain/result';
import type { Settings, SettingsPatch } from '../domain/types';
import { validateCurrencySymbol } from '../domain/validation';

const CURRENCY_SYMBOL_KEY = 'defaultCurrencySymbol';
const HAPTICS_KEY = 'haptics';

export async function readSettings(storage: LedgerStorage): Promise<Result<Settings>> {
  const valueByKey = await storage.readSettings();
  return createSuccess({
    defaultCurrencySymbol: valueByKey.get(CURRENCY_SYMBOL_KEY) ?? null,
    isHapticsEnabled: valueByKey.get(HAPTICS_KEY) !== 'off',
  });
}

export async function writeSettings(
  storage: LedgerStorage,
  { defaultCurrencySymbol, isHapticsEnabled }: SettingsPatch,
): Promise<Result<Settings>> {
  if (defaultCurrencySymbol !== undefined) {
    const symbol = validateCurrencySymbol(defaultCurrencySymbol);
    if (!symbol.ok) return symbol;
    await storage.writeSetting(CURRENCY_SYMBOL_KEY, symbol.value);
  }
  if (isHapticsEnabled !== undefined) {
    await storage.writeSetting(HAPTICS_KEY, isHapticsEnabled ? 'on' : 'off');
  }
  return readSettings(storage);
}
