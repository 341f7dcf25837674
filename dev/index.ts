import { openDemoRepository } from './openDemoRepository';
import { createDeviceDependencies } from '../src/platform/deviceDependencies';
import { registerApp } from '../src/platform/registerApp';

registerApp({ ...createDeviceDependencies(), openRepository: openDemoRepository });
