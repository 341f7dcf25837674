import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Card, CARD_INSET } from '../../components/Card';
import { CurrencySymbolField } from '../../components/form/CurrencySymbolField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Icon } from '../../components/Icon';
import { FormScrollView } from '../../components/screen/FormScrollView';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { getErrorMessage } from '../../domain/errorMessages';
import type { SettingsPatch } from '../../domain/types';
import { validateCurrencySymbol } from '../../domain/validation';
import { useDependencies, useLedgerActions, useLedgerState } from '../../hooks/appContext';
import { useField } from '../../hooks/useField';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { RouteProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { appVersion } = useDependencies();
  const { updateSettings } = useLedgerActions();
  const isHapticsEnabled = useLedgerState(({ settings }) => settings.isHapticsEnabled);
  const moneyFormat = useMoneyFormat();
  const symbol = useField(moneyFormat.currencySymbol, validateCurrencySymbol, moneyFormat);

  // Not useWrite: its lock would drop a keystroke typed while the previous one is being stored.
  const saveSettings = async (patch: SettingsPatch): Promise<void> => {
    const result = await updateSettings(patch);
    if (result.ok) return;
    showToast({
      message: getErrorMessage(result.error, moneyFormat),
      isError: true,
      action: { label: 'Retry', onPress: () => void saveSettings(patch) },
    });
  };

  function changeSymbol(text: string): void {
    symbol.setText(text);
    if (validateCurrencySymbol(text).ok) void saveSettings({ defaultCurrencySymbol: text });
    else symbol.showError();
  }

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={() => navigation.goBack()} />}>
      <FormScrollView>
        <SectionHeading title="New sessions" />
        <Card style={styles.card}>
          <CurrencySymbolField
            label="Default currency symbol"
            field={{ ...symbol, setText: changeSymbol }}
            onSubmitEditing={() => Keyboard.dismiss()}
          />
          <Text variant="caption" color="textSecondary">
            Existing sessions keep their own symbol.
          </Text>
        </Card>

        <SectionHeading title="Feedback" />
        <Card style={styles.card}>
          <SwitchRow
            label="Haptics"
            description="A light tap each time an entry is saved"
            value={isHapticsEnabled}
            onChange={(value) => void saveSettings({ isHapticsEnabled: value })}
          />
        </Card>

        <SectionHeading title="Privacy" />
        <Card style={styles.card}>
          <View style={layout.row}>
            <Icon name="lock-closed" size={16} color="accent" />
            <Text variant="bodyStrong" style={layout.fill}>
              Everything stays on this phone
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            Feltbook has no account, never connects to the internet and collects nothing. On iPhone,
            your games are part of the phone’s own backups. Deleting the app deletes them from the
            phone.
          </Text>
        </Card>

        <View style={styles.about}>
          <BrandMark size={32} />
          <Text variant="caption" color="textSecondary">
            Feltbook {appVersion}
          </Text>
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: CARD_INSET },
  about: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
});
