import type { ReactNode } from 'react';

import { Card, CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DetailRow } from '@/components/common/DetailRow';
import { Figure } from '@/components/common/Figure';
import { Pill } from '@/components/common/Pill';
import { WrapRow } from '@/components/common/WrapRow';
import type { TireStatus } from '@/domain/tire/tireStatus';
import {
  describeAgeWarning,
  describeManufactureWeek,
  describePressureWarning,
  describeRemoval,
  formatPressure,
  formatPressureValue,
  formatTireAge,
  getAgeUnit,
  getTemperatureLabel,
} from '@/domain/tire/tireText';
import { PRESSURE_UNIT_LABELS } from '@/domain/units';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';
import { PRESSURE_COLORS } from './pressureColors';

const MIN_FIGURE_WIDTH = 120;

interface TireSummaryProps {
  status: TireStatus;
}

function StatusPills({ status }: TireSummaryProps): ReactNode {
  const textContext = useTextContext();
  if (status.tire.removed) {
    return (
      <Pill
        label={describeRemoval(status.tire, textContext)}
        icon="archive-outline"
        color="secondaryText"
      />
    );
  }

  const pressureWarning = describePressureWarning(status, textContext);
  const pressureColor = PRESSURE_COLORS[status.pressureLevel];
  const ageWarning = describeAgeWarning(status, textContext);
  if (!pressureWarning && !ageWarning) return null;
  return (
    <WrapRow>
      {pressureWarning && pressureColor && (
        <Pill label={pressureWarning} icon="gauge-low" color={pressureColor} />
      )}
      {ageWarning && <Pill label={ageWarning} icon="alert-circle" color="statusOverdue" />}
    </WrapRow>
  );
}

function PressureFigure({ status }: TireSummaryProps): ReactNode {
  const textContext = useTextContext();
  const reading = status.decidingReading ?? status.latestReading;
  const note = `Target ${formatPressure(status.tire.targetPsi, textContext)}`;
  if (!reading) return <Figure label="Pressure" value="–" note={note} />;
  return (
    <Figure
      label={`Last ${getTemperatureLabel(reading)} pressure`}
      value={formatPressureValue(reading.psi, textContext)}
      unit={PRESSURE_UNIT_LABELS[textContext.settings.pressureUnit]}
      note={note}
    />
  );
}

export function TireSummary({ status }: TireSummaryProps): ReactNode {
  const { tire, ageYears } = status;
  const textContext = useTextContext();
  const brandAndSize = joinParts([tire.brand, tire.size]);

  return (
    <Card>
      <CardContent>
        <Columns minColumnWidth={MIN_FIGURE_WIDTH}>
          <PressureFigure status={status} />
          <Figure
            label="Age"
            value={textContext.formatter.formatNumber(ageYears)}
            unit={getAgeUnit(ageYears)}
            note={
              tire.maxAgeYears === null
                ? 'No limit set'
                : `Limit ${formatTireAge(tire.maxAgeYears, textContext)}`
            }
          />
        </Columns>
        <StatusPills status={status} />
      </CardContent>
      <DetailRow
        label="DOT code"
        value={joinParts([tire.dotCode, describeManufactureWeek(tire)])}
      />
      {brandAndSize !== '' && <DetailRow label="Brand and size" value={brandAndSize} />}
    </Card>
  );
}
