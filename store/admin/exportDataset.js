import { getTodayString } from '../../utils/dates';
import { selectToken } from '../sessionSlice';

/**
 * Opens the share sheet with one dataset as CSV.
 *
 * @param {import('../../api/schema').components['schemas']['ExportDataset']} dataset
 * @param {{currency?: string, from?: string, to?: string}} params
 */
export const exportDataset =
  (dataset, params) =>
  (dispatch, getState, { apiClient, services }) =>
    services.shareDownload({
      url: apiClient.getUri({ url: `/admin/exports/${dataset}`, params }),
      headers: { Authorization: `Bearer ${selectToken(getState())}` },
      fileName: `hirfa-${dataset}-${getTodayString()}.csv`,
      mimeType: 'text/csv',
    });
