import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

const LINKS = [
  {
    href: '/restore',
    icon: 'backup-restore',
    title: 'Restore a backup',
    subtitle: 'Or add a rig from its seller’s file',
  },
  {
    href: '/csv/import',
    icon: 'table-arrow-left',
    title: 'Import service history',
    subtitle: 'From a spreadsheet or another app',
  },
  {
    href: '/csv/export',
    icon: 'table-arrow-right',
    title: 'Export service log',
    subtitle: 'As a CSV spreadsheet',
  },
  { href: '/costs', icon: 'chart-bar', title: 'Garage costs', subtitle: 'Every rig, year by year' },
] as const;

export function RecordsSection(): ReactNode {
  return (
    <Section title="Your records">
      <Card>
        <BackupRow />
        {LINKS.map(({ href, ...rowProps }) => (
          <ListRow key={href} {...rowProps} hasChevron onPress={() => router.navigate(href)} />
        ))}
      </Card>
    </Section>
  );
}
