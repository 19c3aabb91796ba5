import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/fields';
import { Chip } from '@/components/input/Chip';
import { listLinkedTasks } from '@/domain/service/serviceRecords';
import { suggestParts } from '@/domain/service/serviceSuggestions';
import { joinTaskTitles } from '@/domain/service/serviceText';
import { useGarage } from '@/hooks/useGarage';
import { FieldWithSuggestions } from './FieldWithSuggestions';
import type { ServiceForm } from './useServiceForm';

interface WorkFieldsProps {
  form: ServiceForm;
}

function PartsField({ form }: WorkFieldsProps): ReactNode {
  const { control } = form;
  const { serviceEntries } = useGarage('serviceEntries');
  const [id, taskIds, parts] = useWatch({ control, name: ['id', 'taskIds', 'parts'] });
  const previousParts = useMemo(
    () => suggestParts(serviceEntries, { id, taskIds }),
    [serviceEntries, id, taskIds],
  );

  return (
    <FieldWithSuggestions
      field={<TextField control={control} name="parts" label="Parts" multiline />}
    >
      {parts === '' && previousParts !== '' && (
        <Chip
          icon="history"
          label={`Same as last time: ${previousParts}`}
          onPress={() => form.setValue('parts', previousParts, { shouldDirty: true })}
        />
      )}
    </FieldWithSuggestions>
  );
}

export function WorkFields({ form }: WorkFieldsProps): ReactNode {
  const { control } = form;
  const { tasks } = useGarage('tasks');
  const [rigId, taskIds] = useWatch({
    control,
    name: ['rigId', 'taskIds'],
  });

  return (
    <>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder={joinTaskTitles(listLinkedTasks(tasks, { rigId, taskIds }))}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <PartsField form={form} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
