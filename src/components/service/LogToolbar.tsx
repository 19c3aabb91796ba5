import type { ReactNode } from 'react';

import { WrapRow } from '@/components/common/WrapRow';
import { RIG_SYSTEM_OPTIONS } from '@/components/input/options';
import { SelectChip } from '@/components/input/Select';
import { TextBox } from '@/components/input/TextBox';
import { CsvMenu } from './CsvMenu';
import type { ServiceLogState } from './useServiceLog';

const SYSTEM_OPTIONS = [{ value: null, label: 'All systems' }, ...RIG_SYSTEM_OPTIONS];

interface LogToolbarProps {
  log: ServiceLogState;
  rigId: string;
}

export function LogToolbar({ log, rigId }: LogToolbarProps): ReactNode {
  const { filter, setFilter } = log;
  // The selected year remains an option after its last entry is deleted.
  const yearOptions = [...new Set([null, ...log.years, filter.year])].map((year) => ({
    value: year,
    label: year === null ? 'All years' : String(year),
  }));

  return (
    <>
      <TextBox
        label="Search the log"
        isLabelHidden
        icon="magnify"
        placeholder="Search work, parts, shops"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        value={log.query}
        onChangeText={log.setQuery}
      />
      <WrapRow>
        <SelectChip
          label="System"
          options={SYSTEM_OPTIONS}
          value={filter.system}
          onChange={(system) => setFilter({ ...filter, system })}
        />
        <SelectChip
          label="Year"
          options={yearOptions}
          value={filter.year}
          onChange={(year) => setFilter({ ...filter, year })}
        />
        <CsvMenu rigId={rigId} />
      </WrapRow>
    </>
  );
}
