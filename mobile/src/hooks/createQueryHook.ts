import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Topic } from '../db/library';
import type { Sql } from '../db/sql';
import { describeError } from '../i18n/describeError';
import { libraryQueries, type LibraryHolder } from '../store/libraryQueries';

export interface QueryState<Data> {
  /** Undefined until the first read for this argument has ended. */
  data: Data | undefined;
  error: string | undefined;
  reload: () => void;
}

/**
 * Makes a hook that reads SQLite, and reads again after each write to one of `topics`.
 * `name` must be unique. The hook reads nothing while its argument is null.
 */
export function createQueryHook<Data, Argument = void>(
  name: string,
  topics: Topic[],
  read: (sql: Sql, argument: Argument) => Promise<Data>,
): (argument: Argument | null) => QueryState<Data> {
  const { endpoints } = libraryQueries.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.query<unknown, unknown>({
        providesTags: topics,
        async queryFn(argument, { extra }) {
          const { library } = extra as LibraryHolder;
          try {
            return { data: (await library?.read((sql) => read(sql, argument as Argument))) ?? null };
          } catch (error) {
            return { error: describeError(error) };
          }
        },
      }),
    }),
  });
  const { useQuery } = endpoints[name] as NonNullable<(typeof endpoints)[string]>;

  return function useLibraryQuery(argument) {
    const { currentData, error, refetch } = useQuery(argument === null ? skipToken : argument);
    return {
      data: currentData as Data | undefined,
      error: error as string | undefined,
      reload: () => void refetch(),
    };
  };
}
