import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

/** Returns what `createRuntime` built: `signIn`, `signOut`, `catchUp`, `getServerUrl`, `tokenManager`. */
export function useRuntime() {
  return use(RuntimeContext);
}

/** Returns the device adapters that the entry point handed in. */
export function useServices() {
  return useRuntime().services;
}
