import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';

import type { ListSection } from '@/components/common/GroupedList';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import {
  filterEntries,
  groupEntriesByYear,
  type LogFilter,
  sortNewestFirst,
} from '@/domain/service/serviceLog';
import { createSearchIndex, searchEntries } from '@/domain/service/serviceSearch';
import { useGarage } from '@/hooks/useGarage';
import { logParamsSchema } from './routeParams';

export interface ServiceLog {
  /** The matching entries, by year. */
  sections: ListSection<ServiceEntry>[];
  /** Every year in which the rig has an entry, newest first. */
  years: number[];
  filter: LogFilter;
  setFilter: (filter: LogFilter) => void;
  query: string;
  setQuery: (query: string) => void;
}

/** The route's parameters hold the filter, so a link also applies it to a mounted tab. */
function setFilter({ system, year }: LogFilter): void {
  router.setParams({ system: system ?? '', year: year ?? '' });
}

export function useServiceLog(rigId: string): ServiceLog {
  const { serviceEntries, tasks } = useGarage('serviceEntries', 'tasks');
  const { system, year } = logParamsSchema.parse(useLocalSearchParams());
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery !== '';

  const entries = useMemo(
    () => sortNewestFirst(serviceEntries.filter((entry) => entry.rigId === rigId)),
    [serviceEntries, rigId],
  );
  const years = useMemo(() => [...groupEntriesByYear(entries).keys()], [entries]);
  const searchIndex = useMemo(
    () => (isSearching ? createSearchIndex(entries, tasks) : null),
    [isSearching, entries, tasks],
  );
  const sections = useMemo(() => {
    const matches = searchIndex ? searchEntries(searchIndex, deferredQuery) : entries;
    const groups = groupEntriesByYear(filterEntries(matches, { system, year }));
    return [...groups].map(([groupYear, items]) => ({ title: String(groupYear), items }));
  }, [entries, searchIndex, deferredQuery, system, year]);

  return { sections, years, filter: { system, year }, setFilter, query, setQuery };
}
