import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { areSectionsEmpty, type ListSection } from '@/components/common/listSections';
import { ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import type { ChecklistRun } from '@/domain/checklist/checklist';
import { getChecklistOverview, type TemplateSummary } from '@/domain/checklist/checklistOverview';
import { useGarage } from '@/hooks/useGarage';
import { useTabRig } from '@/hooks/useTabRig';
import { RunRow } from './RunRow';
import { TemplateRow } from './TemplateRow';

type ListItem = TemplateSummary | ChecklistRun;

function getItemKey(item: ListItem): string {
  return 'template' in item ? item.template.id : item.id;
}

function renderRow(item: ListItem): ReactNode {
  return 'template' in item ? <TemplateRow summary={item} /> : <RunRow run={item} />;
}

export function ChecklistsTab(): ReactNode {
  const rigId = useTabRig().id;
  const garage = useGarage('rigs', 'checklistTemplates', 'checklistRuns');
  const sections = useMemo((): ListSection<ListItem>[] => {
    const overview = getChecklistOverview(garage, rigId);
    return [
      { title: 'In progress', items: overview.orphanedRuns },
      { title: 'Your checklists', items: overview.templateSummaries },
      { title: 'Past runs', items: overview.finishedRuns },
    ];
  }, [garage, rigId]);
  const isEmpty = areSectionsEmpty(sections);

  const copyButton = garage.rigs.length > 1 && (
    <Button
      label="Copy from another rig"
      icon="content-copy"
      variant="link"
      onPress={() => router.navigate(`/rigs/${rigId}/copy`)}
    />
  );

  return (
    <>
      {isEmpty ? (
        <ScreenScrollView>
          <EmptyState
            icon="format-list-checks"
            title="No checklists yet"
            message="Add one for winterizing, de-winterizing, departure or arrival. Write your own steps or start from common ones."
          >
            {copyButton}
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <GroupedList
          sections={sections}
          getKey={getItemKey}
          renderRow={renderRow}
          footer={copyButton}
        />
      )}
      <ScreenFooter>
        <Button
          label="Add checklist"
          icon="plus"
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={() => router.navigate({ pathname: '/checklists/new', params: { rigId } })}
        />
      </ScreenFooter>
    </>
  );
}
