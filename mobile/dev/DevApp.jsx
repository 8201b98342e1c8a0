import { use } from 'react';
import { App } from '@/app/App';

export function DevApp({ launch }) {
  const { services, store } = use(launch);
  return <App services={services} store={store} />;
}
