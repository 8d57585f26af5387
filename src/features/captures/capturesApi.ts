import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Capture } from '@/domain/capture';
import { getErrorMessage } from '@/domain/errors';
import type {
  CaptureCursor,
  CaptureRepository,
  CaptureSummary,
} from '@/storage/createCaptureRepository';
import type { Dependencies } from '@/store/types';

const PAGE_SIZE = 40;

type RepositoryQuery = (repository: CaptureRepository) => Promise<unknown>;

const queryRepository: BaseQueryFn<RepositoryQuery, unknown, string> = (runQuery, { extra }) =>
  runQuery((extra as Dependencies).captureRepository).then(
    (data) => ({ data }),
    (error) => ({ error: getErrorMessage(error) }),
  );

/** A record was added, updated or deleted. The payload is its id, or null for every record. */
export const captureRecordChanged = createAction<string | null>('captures/recordChanged');

/** The read cache of `CaptureRepository`. Writes go to the repository, which invalidates it. */
export const capturesApi = createApi({
  reducerPath: 'captures',
  baseQuery: queryRepository,
  tagTypes: ['Capture', 'CaptureList'],
  endpoints: (builder) => ({
    getCapture: builder.query<Capture | null, string>({
      query: (id) => (repository) => repository.getCapture(id),
      providesTags: (_capture, _error, id) => [{ type: 'Capture', id }],
    }),
    getLatestCapture: builder.query<CaptureSummary | null, void>({
      query: () => async (repository) => (await repository.listCaptures(1)).at(0) ?? null,
      providesTags: ['CaptureList'],
    }),
    listCaptures: builder.infiniteQuery<CaptureSummary[], void, CaptureCursor | null>({
      query:
        ({ pageParam }) =>
        (repository) =>
          repository.listCaptures(PAGE_SIZE, pageParam ?? undefined),
      // Every cached page is read again after a change, so a closed Gallery keeps none.
      keepUnusedDataFor: 0,
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.at(PAGE_SIZE - 1),
      },
      providesTags: ['CaptureList'],
    }),
  }),
});

export const { useGetCaptureQuery, useGetLatestCaptureQuery, useListCapturesInfiniteQuery } =
  capturesApi;
