import { UNIT_COLUMNS } from '@sullam/ledger';
import { useState } from 'react';
import { useFormat } from '../../shared/i18n';
import {
  Button,
  Columns,
  Dropdown,
  Heading,
  List,
  Notice,
  Sheet,
  SwitchLine,
  TextField,
  confirmDiscard,
} from '../../shared/ui';
import { DraftLine, DraftTotals } from './drafts';
import { useUnitImport } from './import-hooks';
import { pickTextFile } from './pick-text-file';

const PROBLEMS_SHOWN = 8;
const QUOTE_LENGTH = 40;

function ColumnMapping({ rows, layout, setColumn, setHeader }) {
  const { t, text } = useFormat();
  const quote = (row, index) => text(rows[row]?.cells[index]?.slice(0, QUOTE_LENGTH));
  const options = ['ignore', ...UNIT_COLUMNS].map((value) => ({
    value,
    title: t(`units.column.${value}`),
  }));
  return (
    <>
      <Heading>{t('unitList.columns')}</Heading>
      <Columns least={130}>
        {layout.columns.map((role, index) => (
          <Dropdown
            key={index}
            label={quote(layout.headerRow, index) || t('unitList.column', { number: index + 1 })}
            hint={quote(layout.headerRow + 1, index)}
            options={options}
            value={role ?? 'ignore'}
            onChange={(value) => setColumn(index, value === 'ignore' ? null : value)}
          />
        ))}
      </Columns>
      <SwitchLine
        title={t('unitList.hasHeader')}
        value={layout.headerRow >= 0}
        onChange={setHeader}
      />
    </>
  );
}

function Problems({ problems }) {
  const f = useFormat();
  const more = problems.length - PROBLEMS_SHOWN;
  const describe = ({ line, text, code }) => {
    const values = { line, text: f.text(text?.slice(0, QUOTE_LENGTH)), cause: f.error({ code }) };
    return line ? f.t(text ? 'unitList.problem' : 'unitList.lineProblem', values) : values.cause;
  };
  const lines = [
    ...problems.slice(0, PROBLEMS_SHOWN).map(describe),
    more > 0 && f.t('unitList.moreProblems', { number: more }),
    f.t('unitList.mend'),
  ];
  return <Notice tone="red">{lines.filter(Boolean).join('\n')}</Notice>;
}

export function ImportSheet({ building, takenLabels, onDone, onClose }) {
  const f = useFormat();
  const { t } = f;
  const [text, setText] = useState('');
  const reading = useUnitImport(text, building, takenLabels);
  const { units, problems, error } = reading;

  function add() {
    onDone(units);
    onClose();
  }
  const leave = async () => (text === '' || (await confirmDiscard(t))) && onClose();

  const header = (
    <>
      <TextField
        multiline
        label={t('unitList.pasteHere')}
        hint={t('unitList.pasteHint')}
        error={error && f.error(error)}
        value={text}
        onChange={setText}
        autoCorrect={false}
      />
      <Button
        look="tinted"
        icon="file-delimited-outline"
        title={t('unitList.pickFile')}
        onPress={async () => setText((await pickTextFile()) ?? text)}
      />
      {problems.length > 0 && <Problems problems={problems} />}
      {units.length > 0 && <DraftTotals units={units} />}
      {reading.rows && <ColumnMapping {...reading} />}
    </>
  );
  return (
    <Sheet
      list
      title={t('unitList.import')}
      onClose={leave}
      footer={
        <Button
          title={t('unitList.add', { count: units.length })}
          disabled={units.length === 0 || problems.length > 0}
          onPress={add}
        />
      }
    >
      <List
        still
        header={header}
        items={units}
        keyOf={(unit) => unit.label}
        renderItem={(unit, place) => <DraftLine unit={unit} place={place} />}
      />
    </Sheet>
  );
}
