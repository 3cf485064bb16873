/**
 * Fetches every page that follows cursor. A page with `resetRequired` voids those before it.
 *
 * @param {string | null} cursor
 * @returns {Promise<import('./schema').components['schemas']['SyncPage'][]>}
 */
export async function fetchSyncPages(client, cursor) {
  let pages = [];
  let page = { cursor, hasMore: true };
  while (page.hasMore) {
    page = (await client.get('/sync', { params: { since: page.cursor } })).data;
    pages = page.resetRequired ? [page] : [...pages, page];
  }
  return pages;
}
