import { createContext, use } from 'react';

import type { Services } from './startServices';

export const ServicesContext = createContext<Services | undefined>(undefined);

/** Destructure the result outside a worklet, which would otherwise capture every service. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside the component that createApp returns');
  }
  return services;
}
