import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import type { Rig } from '@/domain/rig/rig';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import {
  createEditServiceValues,
  createNewServiceValues,
} from '@/domain/service/serviceFormValues';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { RecoveredDraft } from '@/lib/serviceDraft';
import { joinParts } from '@/utils/text';
import { CostFields } from './CostFields';
import { DateAndMeterFields } from './DateAndMeterFields';
import { DoneByFields } from './DoneByFields';
import { NextDueDatesField } from './NextDueDatesField';
import { ReceiptsField } from './ReceiptsField';
import type { NewServiceParams } from './routeParams';
import { ServiceSummary } from './ServiceSummary';
import { TaskChipsField } from './TaskChipsField';
import { TaskSummaryList } from './TaskSummaryList';
import { useServiceForm } from './useServiceForm';
import { WorkFields } from './WorkFields';

const RECOVERY_MESSAGE =
  'Your phone closed Chockbook while you were adding a photo. Here’s what you had entered.';

interface ServiceFormScreenProps {
  rig: Rig;
  /** The entry to edit. */
  entry?: ServiceEntry;
  params?: NewServiceParams;
  draft?: RecoveredDraft;
}

export function ServiceFormScreen({
  rig,
  entry,
  params,
  draft,
}: ServiceFormScreenProps): ReactNode {
  const { adapters, formatter, garageStore } = useServices();
  const today = useToday();
  const [defaultValues] = useState(() => {
    const context = { garage: garageStore.getGarage(), rig, today, formatter };
    return entry
      ? createEditServiceValues(entry, context)
      : createNewServiceValues(adapters.createId(), context, params);
  });
  const { form, saveService } = useServiceForm(defaultValues, draft?.values);

  return (
    <FormScreen
      title={entry ? 'Edit service' : `Log service · ${rig.name}`}
      form={form}
      onSave={saveService}
      summary={<ServiceSummary form={form} suggestedTaskIds={params?.suggestedTaskIds} />}
    >
      {draft && (
        <Banner icon="history" message={joinParts([RECOVERY_MESSAGE, draft.errorMessage], ' ')} />
      )}
      <TaskChipsField form={form} rig={rig} suggestedTaskIds={params?.suggestedTaskIds} />
      <NextDueDatesField form={form} />
      <DateAndMeterFields form={form} rig={rig} prefill={entry ? undefined : defaultValues} />
      <CostFields form={form} />
      <ReceiptsField form={form} />
      <DoneByFields form={form} />
      <WorkFields form={form} />
      <TaskSummaryList form={form} />
    </FormScreen>
  );
}
