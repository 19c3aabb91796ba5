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

export function useServiceLog(rigId: string, initialFilter: LogFilter): ServiceLogState {
  const { serviceEntries, tasks } = useGarage('serviceEntries', 'tasks');
  const [filter, setFilter] = useState(initialFilter);
  const [query, setQuery] = useState('');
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
    return createYearSections(groupEntriesByYear(filterEntries(matches, filter)));
  }, [entries, searchIndex, query, filter]);

  function showAllEntries(): void {
    setFilter({ system: null, year: null });
    setQuery('');
  }

  return { sections, years, filter, setFilter, query, setQuery, showAllEntries };
}
