import { useStore } from 'zustand';

import { useAppInstance } from './appInstance';

import type { InterfaceState } from '~/stores/interfaceStore';

export function useInterfaceState<Value>(selector: (state: InterfaceState) => Value): Value {
  return useStore(useAppInstance().interfaceStore, selector);
}
