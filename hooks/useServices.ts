import { useAppInstance } from './appInstance';

import type { AppServices } from '~/services/appServices';

export function useServices(): AppServices {
  return useAppInstance().services;
}
