import { Platform } from 'react-native';
import { createClock } from '@/services/createClock';
import { createServices } from '@/services/createServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { createAdjustableClock } from './fakes/createAdjustableClock';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createObservedWidget } from './fakes/createObservedWidget';
import { createSwitchableNetwork } from './fakes/createSwitchableNetwork';

/** On a phone only billing is fake. The clock, network and widget are wrapped for the dev menu. */
export async function createDevServices({ backendUrl }) {
  const clock = createAdjustableClock(createClock());
  const services =
    Platform.OS === 'web'
      ? await createBrowserServices({ backendUrl, clock })
      : createServices({ backendUrl });

  return {
    ...services,
    billing: createFakeBilling({ clock }),
    clock,
    network: createSwitchableNetwork(services.network),
    widget: createObservedWidget(services.widget),
  };
}
