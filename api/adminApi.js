import { createApi } from '@reduxjs/toolkit/query/react';

/** Tags the lists and records, which are fetched again after every op. */
export const RECORDS_TAG = 'Records';
/** Tags the aggregates of the Admin tab. They are costly, so an op does not invalidate them. */
export const SUMMARY_TAG = 'Summary';

/** @param {import('axios').AxiosRequestConfig} request */
async function sendRequest(request, { extra: { apiClient } }) {
  try {
    const { data } = await apiClient.request({ ...request, url: `/admin/${request.url}` });
    return { data };
  } catch ({ code, message }) {
    return { error: { code, message } };
  }
}

/** The reviewer's routes. A response is held in memory only while a screen shows it. */
export const adminApi = createApi({
  reducerPath: 'admin',
  baseQuery: sendRequest,
  keepUnusedDataFor: 0,
  tagTypes: [RECORDS_TAG, SUMMARY_TAG],
  endpoints: (build) => ({
    getQueueCounts: build.query({
      query: () => ({ url: 'counts' }),
      providesTags: [SUMMARY_TAG],
    }),
    getOverview: build.query({
      query: (params) => ({ url: 'overview', params }),
      providesTags: [SUMMARY_TAG],
    }),
    getProgram: build.query({
      query: (programId) => ({ url: `programs/${programId}` }),
      providesTags: [RECORDS_TAG],
    }),
    getProgramFunding: build.query({
      query: (programId) => ({ url: `programs/${programId}/funding` }),
      providesTags: [RECORDS_TAG],
    }),
    listRecords: build.infiniteQuery({
      query: ({ queryArg: { path, params }, pageParam }) => ({
        url: path,
        params: { ...params, cursor: pageParam || undefined },
      }),
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      providesTags: [RECORDS_TAG],
    }),
    uploadImage: build.mutation({
      query: (arrayBuffer) => ({
        url: 'images',
        method: 'POST',
        data: arrayBuffer,
        headers: { 'Content-Type': 'application/octet-stream' },
      }),
    }),
  }),
});

export const {
  useGetOverviewQuery,
  useGetProgramFundingQuery,
  useGetProgramQuery,
  useGetQueueCountsQuery,
  useListRecordsInfiniteQuery,
  useUploadImageMutation,
} = adminApi;
