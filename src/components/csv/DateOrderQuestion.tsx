import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { CardContent } from '@/components/common/Card';
import { RadioChips } from '@/components/input/ChipGroup';
import { DATE_ORDER_LABELS, type DateOrder } from '@/domain/csv/cells/dateCell';
import type { DateQuestion } from '@/domain/csv/columns/dateColumn';
import { useFormatter } from '@/hooks/useServices';

interface DateOrderQuestionProps {
  question: DateQuestion;
  value: DateOrder | null;
  onChange: (order: DateOrder | null) => void;
}

export function DateOrderQuestion({
  question,
  value,
  onChange,
}: DateOrderQuestionProps): ReactNode {
  const { formatDate } = useFormatter();
  const options = question.answers.map(({ order, date }) => ({
    value: order,
    label: `${formatDate(date)} (${DATE_ORDER_LABELS[order]})`,
  }));

  return (
    <CardContent>
      <AppText role="heading" variant="bodyStrong">
        How are the dates written?
      </AppText>
      <RadioChips
        label={`“${question.cell}” in row ${question.rowNumber} means`}
        options={options}
        value={value}
        onChange={onChange}
      />
    </CardContent>
  );
}
