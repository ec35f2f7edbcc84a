import { UNIT_COLUMNS, rowKey } from '@sullam/ledger';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Columns,
  Dropdown,
  Icon,
  Line,
  Notice,
  RowsCard,
  Stack,
  SwitchLine,
} from '../../../shared/ui';

const QUOTE_LENGTH = 40;
const SKIPPED_AT_ONCE = 30;
const SKIPPED_IN_CAPTION = 3;

const quote = (f, text) => f.text(text?.slice(0, QUOTE_LENGTH));
const nameOf = (f, { heading, index }) =>
  quote(f, heading) || f.t('unitList.column', { number: index + 1 });

function Fold({ open, onToggle, children, ...line }) {
  return (
    <Stack gap="none">
      <Line
        {...line}
        role="button"
        aria-expanded={open}
        end={<Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        onPress={() => onToggle(!open)}
      />
      {open && children}
    </Stack>
  );
}

function ColumnRoles({ result: { columns }, setColumn, setHeader }) {
  const f = useFormat();
  const optionsFor = ({ role, isMonth }) =>
    uniq(['ignore', ...UNIT_COLUMNS, isMonth && 'month', role].filter(Boolean)).map((value) => ({
      value,
      title: f.t(`unitList.role.${value}`),
    }));
  return (
    <>
      <Columns least={120}>
        {columns.map(
          (column, index) =>
            Boolean(column.heading || column.sample) && (
              <Dropdown
                key={index}
                label={nameOf(f, { ...column, index })}
                hint={quote(f, column.sample)}
                options={optionsFor(column)}
                value={column.role ?? 'ignore'}
                onChange={(value) => setColumn({ index }, value === 'ignore' ? null : value)}
              />
            ),
        )}
      </Columns>
      <SwitchLine
        title={f.t('unitList.hasHeader')}
        value={columns.some(({ heading }) => heading)}
        onChange={setHeader}
      />
    </>
  );
}

function SkippedRows({ result: { skipped }, keep }) {
  const f = useFormat();
  const [count, setCount] = useState(SKIPPED_AT_ONCE);
  return (
    <>
      {skipped.slice(0, count).map((row) => (
        <Line
          key={`${row.sheet} ${rowKey(row)}`}
          dense
          sentence
          title={quote(f, row.text)}
          caption={f.facts(f.t('unitList.line', row), f.t(`unitList.skip.${row.reason}`))}
          end={
            row.reason !== 'title' && (
              <Button look="plain" title={f.t('unitList.isUnit')} onPress={() => keep(row)} />
            )
          }
        />
      ))}
      {skipped.length > count && (
        <Button
          look="plain"
          title={f.t('common.showMore')}
          onPress={() => setCount(count + SKIPPED_AT_ONCE)}
        />
      )}
    </>
  );
}

/** How the list was read: what each column is taken for, and what was passed over. */
export function Reading(reading) {
  const f = useFormat();
  const { t } = f;
  const { columns, leftOut, addedUp, skipped } = reading.result;
  const roles = uniq(columns.map(({ role }) => role).filter(Boolean));
  const [showsColumns, showColumns] = useState(false);
  const [showsSkipped, showSkipped] = useState(false);
  if (!roles.includes('label') && !showsColumns) showColumns(true);
  return (
    <>
      {leftOut.length > 0 && (
        <Notice
          tone="orange"
          action={
            !showsColumns && { title: t('unitList.change'), onPress: () => showColumns(true) }
          }
        >
          {t('unitList.leftOut', {
            columns: f.list(uniq(leftOut.map((column) => nameOf(f, column)))),
          })}
        </Notice>
      )}
      {addedUp.length > 0 && (
        <Notice icon="sigma">
          {t('unitList.addedUp', { columns: f.list(addedUp.map((heading) => quote(f, heading))) })}
        </Notice>
      )}
      <RowsCard>
        <Fold
          title={t('unitList.columns')}
          caption={f.facts(...roles.map((role) => t(`unitList.role.${role}`)))}
          open={showsColumns}
          onToggle={showColumns}
        >
          <ColumnRoles {...reading} />
        </Fold>
        {skipped.length > 0 && (
          <Fold
            title={t('unitList.skipped', { count: skipped.length })}
            caption={f.facts(
              ...uniq(skipped.map(({ reason }) => t(`unitList.skip.${reason}`))).slice(
                0,
                SKIPPED_IN_CAPTION,
              ),
            )}
            open={showsSkipped}
            onToggle={showSkipped}
          >
            <SkippedRows {...reading} />
          </Fold>
        )}
      </RowsCard>
    </>
  );
}
