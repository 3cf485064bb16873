const STORAGE_KEY = 'previewSession';

export const sessionStorage = {
  read: async () => JSON.parse(window.localStorage.getItem(STORAGE_KEY)),
  write: async (session) => window.localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  clear: async () => window.localStorage.removeItem(STORAGE_KEY),
};
