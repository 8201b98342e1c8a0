import { Platform } from 'react-native';
import { createClock } from '@/services/createClock';
import { createServices } from '@/services/createServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { createAdjustableClock } from './fakes/createAdjustableClock';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createSwitchableNetwork } from './fakes/createSwitchableNetwork';

/** On a phone only billing is fake. The dev menu can also move the clock and switch the network off. */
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
  };
}
