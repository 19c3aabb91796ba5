import { countDoneItems, type FinishedRun } from '@/domain/checklist/checklistRuns';
import { formatRunProgress } from '@/domain/checklist/checklistText';
import { describeRigMeters } from '@/domain/meter/meterText';
import { describeRange } from '@/domain/serviceBook/dateRange';
import type { ServiceBook } from '@/domain/serviceBook/serviceBook';
import { describeIntervals } from '@/domain/task/intervalText';
import type { TextContext } from '@/domain/textContext';
import { getTireAgeYears } from '@/domain/tire/tireStatus';
import { formatPressure, formatTireAge } from '@/domain/tire/tireText';
import { toCalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { groupRecords } from '@/utils/records';
import { joinParts } from '@/utils/text';
import { type Content, html, type Markup } from './markup';
import { renderTable } from './table';

export function renderLastDone(
  { rig, lastDone, today }: ServiceBook,
  context: TextContext,
): Content {
  const { formatter } = context;
  return renderTable({
    title: 'When each task was last done',
    note: `As of ${formatter.formatDate(today)}`,
    columns: [
      { label: 'Task', widthPercent: 33 },
      { label: 'Owner’s interval', widthPercent: 31 },
      { label: 'Last done', widthPercent: 16 },
      { label: 'Reading', widthPercent: 20, isNumeric: true },
    ],
    rows: lastDone.map(({ task, meters }) => [
      html`<b>${task.title}</b>`,
      describeIntervals(task, rig, formatter),
      task.lastDoneDate
        ? formatter.formatDate(task.lastDoneDate)
        : html`<span class="secondary">No date</span>`,
      describeRigMeters(rig, meters, context),
    ]),
  });
}

export function renderTires({ tires, today }: ServiceBook, context: TextContext): Content {
  return renderTable({
    title: 'Tires on the rig',
    note: `As of ${context.formatter.formatDate(today)}`,
    columns: [
      { label: 'Position', widthPercent: 20 },
      { label: 'Brand and size', widthPercent: 30 },
      { label: 'DOT code', widthPercent: 25 },
      { label: 'Age', widthPercent: 12, isNumeric: true },
      { label: 'Target', widthPercent: 13, isNumeric: true },
    ],
    rows: tires.map((tire) => [
      html`<b>${tire.position}</b>`,
      html`<p>${tire.brand}</p>
        <p class="secondary">${tire.size}</p>`,
      html`<p>${tire.dotCode}</p>
        <p class="secondary">Made week ${tire.mfgWeek} of ${tire.mfgYear}</p>`,
      formatTireAge(getTireAgeYears(tire, today), context),
      formatPressure(tire.targetPsi, context),
    ]),
  });
}

function renderRunDate(run: FinishedRun, formatter: Formatter): Markup {
  const dateText = formatter.formatDate(toCalendarDate(run.finishedAt));
  const isPartial = countDoneItems(run) < run.items.length;
  const text = joinParts([dateText, isPartial && `(${formatRunProgress(run)} steps)`], ' ');
  return html`<span class="run-date">${text}</span>`;
}

export function renderChecklistRuns(
  { checklistRuns, range }: ServiceBook,
  { formatter }: TextContext,
): Content {
  return renderTable({
    title: 'Checklists',
    note: describeRange(range, formatter),
    columns: [
      { label: 'Checklist', widthPercent: 30 },
      { label: 'Finished on', widthPercent: 70 },
    ],
    rows: [...groupRecords(checklistRuns, (run) => run.name)].map(([name, runs]) => [
      html`<b>${name}</b>`,
      runs.map((run) => renderRunDate(run, formatter)),
    ]),
  });
}
