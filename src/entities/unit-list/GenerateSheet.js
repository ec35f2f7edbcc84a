import { LIMITS, countedLabels, floorLabels, labelKey } from '@sullam/ledger';
import { useState } from 'react';
import { useFormat } from '../../shared/i18n';
import { Button, Columns, Notice, NumberField, Segments, Sheet } from '../../shared/ui';

const SAMPLE = 6;

export function GenerateSheet({ takenLabels, onDone, onClose }) {
  const f = useFormat();
  const { t } = f;
  const [way, setWay] = useState('count');
  const [sizes, setSizes] = useState({ count: 12, floors: 6, flats: 2 });
  const sizeField = (name) => (
    <NumberField
      label={t(`unitList.${name}`)}
      inputMode="numeric"
      value={sizes[name]}
      onChange={(size) => setSizes({ ...sizes, [name]: size })}
    />
  );

  const factors = way === 'count' ? [sizes.count, 1] : [sizes.floors, sizes.flats];
  const tooMany = factors[0] * factors[1] + takenLabels.length > LIMITS.units;
  const problem = factors.every(Number.isInteger) ? tooMany && 'too_many_units' : 'not_whole';
  const taken = new Set(takenLabels.map(labelKey));
  const made = problem ? [] : (way === 'count' ? countedLabels : floorLabels)(...factors);
  const labels = made.filter((label) => !taken.has(labelKey(label)));
  const sample =
    labels.length > SAMPLE + 1 ? [...labels.slice(0, SAMPLE), '…', labels.at(-1)] : labels;

  function add() {
    onDone(labels.map((label) => ({ label })));
    onClose();
  }

  return (
    <Sheet
      title={t('unitList.generate')}
      onClose={onClose}
      footer={
        <Button
          title={t('unitList.add', { count: labels.length })}
          disabled={labels.length === 0}
          onPress={add}
        />
      }
    >
      <Segments
        value={way}
        onChange={setWay}
        options={['count', 'floors'].map((value) => ({ value, title: t(`unitList.by.${value}`) }))}
      />
      {way === 'count' ? (
        sizeField('count')
      ) : (
        <Columns least={110}>{[sizeField('floors'), sizeField('flats')]}</Columns>
      )}
      {problem && <Notice tone="red">{f.error({ code: problem })}</Notice>}
      {sample.length > 0 && (
        <Notice icon="format-list-numbered">{f.facts(...sample.map(f.label))}</Notice>
      )}
    </Sheet>
  );
}
