import { ENTITIES } from '@class-notes/shared/records';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Library, Topic } from '../db/library';

/** The store's way to the open library, which cannot live in the state itself. */
export interface LibraryHolder {
  library: Library | null;
}

const TOPICS: Topic[] = [...ENTITIES, 'SyncOp', 'LocalFile'];

/** Holds the results of SQLite reads. A write's topics invalidate them. */
export const libraryQueries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: TOPICS,
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});
