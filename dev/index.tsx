import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { DevPaymentSheet } from './payment/DevPaymentSheet';
import { TestLoginPanel } from './TestLoginPanel';

const services = createDevServices();

registerRootComponent(function DevApp() {
  return (
    <App services={services}>
      <TestLoginPanel />
      <DevPaymentSheet />
    </App>
  );
});
