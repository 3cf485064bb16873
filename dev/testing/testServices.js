import { DatePicker } from '../../services/DatePicker';
import { PagerView } from '../preview/standIns/PagerView';

export const DEFAULT_LOGIN = 'amina';

/** Returns the services of one phone. Pass them to a second store to simulate a restart. */
export function createTestServices(overrides) {
  let storedSession = null;
  return {
    DatePicker,
    PagerView,
    apiUrl: 'http://localhost',
    applyLayoutDirection: jest.fn(),
    deleteDownloads: jest.fn(),
    linkPrefixes: [],
    reminders: { requestPermission: jest.fn().mockResolvedValue(true), replaceSchedule: jest.fn() },
    requestIdToken: jest.fn().mockResolvedValue(DEFAULT_LOGIN),
    sessionStorage: {
      read: async () => storedSession,
      write: async (session) => (storedSession = session),
      clear: async () => (storedSession = null),
    },
    sharePdf: jest.fn(),
    ...overrides,
  };
}
