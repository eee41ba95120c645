import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/device/create-device-services';

const services = createDeviceServices();

function App(): ReactNode {
  return createElement(AppRoot, { services });
}

registerRootComponent(App);
