import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { createYearSections, type ListSection } from '@/components/common/listSections';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import {
  filterEntries,
  groupEntriesByYear,
  listRigEntries,
  type LogFilter,
  sortNewestFirst,
} from '@/domain/service/serviceLog';
import { createSearchIndex, searchEntries } from '@/domain/service/serviceSearch';
import { useGarage } from '@/hooks/useGarage';
import { logParamsSchema } from './routeParams';

export interface ServiceLogState {
  /** The matching entries, by year. */
  sections: ListSection<ServiceEntry>[];
  /** Every year in which the rig has an entry, newest first. */
  years: number[];
  filter: LogFilter;
  setFilter: (filter: LogFilter) => void;
  query: string;
  setQuery: (query: string) => void;
  showAllEntries: () => void;
}

export function useServiceLog(rigId: string): ServiceLogState {
  const { serviceEntries, tasks } = useGarage('serviceEntries', 'tasks');
  // The route's parameters hold the filter, so a link also applies it to a mounted tab.
  const filter = logParamsSchema.parse(useLocalSearchParams());
  const { system, year } = filter;
  // A link to another filter drops the query, which would hide entries that the link refers to.
  const [search, setSearch] = useState({ ...filter, query: '' });
  const query = search.system === system && search.year === year ? search.query : '';
  const isSearching = query !== '';

  const entries = useMemo(
    () => sortNewestFirst(listRigEntries(serviceEntries, rigId)),
    [serviceEntries, rigId],
  );
  const years = useMemo(() => [...groupEntriesByYear(entries).keys()], [entries]);
  const searchIndex = useMemo(
    () => (isSearching ? createSearchIndex(entries, tasks) : null),
    [isSearching, entries, tasks],
  );
  const sections = useMemo(() => {
    const matches = searchIndex ? searchEntries(searchIndex, query) : entries;
    return createYearSections(groupEntriesByYear(filterEntries(matches, { system, year })));
  }, [entries, searchIndex, query, system, year]);

  function applyFilter(nextFilter: LogFilter, nextQuery: string): void {
    setSearch({ ...nextFilter, query: nextQuery });
    router.setParams({ system: nextFilter.system ?? '', year: nextFilter.year ?? '' });
  }

  return {
    sections,
    years,
    filter,
    setFilter: (nextFilter) => applyFilter(nextFilter, query),
    query,
    setQuery: (nextQuery) => setSearch({ ...filter, query: nextQuery }),
    showAllEntries: () => applyFilter({ system: null, year: null }, ''),
  };
}
