import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';

/** Matches the native splash screen. It is visible when the user retries a failed startup. */
export function SplashScreen(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Opening Feltbook" style={styles.screen}>
      <BrandMark size={128} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
