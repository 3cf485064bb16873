import { createContext, useContext } from 'react';

/**
 * What an entry point hands to the app.
 *
 * @typedef {typeof import('../services/nativeServices').nativeServices & {
 *   apiUrl: string,
 *   requestIdToken: () => Promise<string | null>,
 * }} Services
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
