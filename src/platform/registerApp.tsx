import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '../App';
import type { AppDependencies } from '../store/dependencies';

export function registerApp(dependencies: AppDependencies): void {
  preventAutoHideAsync().catch(dependencies.logError);
  registerRootComponent(() => <App dependencies={dependencies} />);
}
