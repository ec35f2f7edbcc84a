import { periodOf } from '@sullam/ledger';
import { useState } from 'react';
import { exportLedger } from '../entities/building/export-ledger';
import { useBuilding, usePaths, useViewer } from '../entities/building/hooks';
import { Report } from '../features/reports/show-report/Report';
import { ReportSheet } from '../features/reports/show-report/ReportSheet';
import { useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { useToday } from '../shared/session/today';
import { Button, Columns, MonthRail, Screen, Segments, Stepper, useSheet } from '../shared/ui';

export function ReportsScreen() {
  const f = useFormat();
  const building = useBuilding();
  const thisMonth = periodOf(useToday());
  const thisYear = thisMonth.slice(0, 4);
  const [sheet, show] = useSheet();
  const [span, setSpan] = useState('month');
  const [chosen, setChosen] = useState({});
  const period = { month: thisMonth, year: thisYear, ...chosen }[span];
  const choose = (next) => setChosen({ ...chosen, [span]: String(next) });
  const spans = ['month', 'year'].map((value) => ({ value, title: f.t(`reports.span.${value}`) }));
  return (
    <Screen
      tab
      title={f.t('reports.title')}
      below={<Segments options={spans} value={span} onChange={setSpan} />}
    >
      <Report query={useRead(usePaths().reports(period))}>
        {span === 'month' ? (
          <MonthRail value={period} max={thisMonth} onChange={choose} />
        ) : (
          <Stepper
            title={f.digits(period)}
            atEnd={period >= thisYear}
            onStep={(step) => choose(Number(period) + step)}
          />
        )}
        <Columns least={130} gap="sm">
          <Button
            icon="file-pdf-box"
            title={f.t('reports.exportPdf')}
            onPress={() => show(ReportSheet, { period })}
          />
          {useViewer().can('readBooks') && (
            <Button
              look="tinted"
              icon="table-large"
              title={f.t('reports.exportSheets')}
              onPress={() => exportLedger(f, building)}
            />
          )}
        </Columns>
      </Report>
      {sheet}
    </Screen>
  );
}
