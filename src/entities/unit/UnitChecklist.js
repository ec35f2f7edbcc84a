import { searchFor } from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../shared/i18n';
import { CardSlice, Labelled, List, SearchBox, Tick } from '../../shared/ui';
import { UnitLine } from './parts';

const SEARCH_FROM = 12;

/** Ticks units, under the rest of a form that is `above` it. */
export function UnitChecklist({ units, value, onChange, error, above, captionOf }) {
  const { t } = useFormat();
  const [search, setSearch] = useState('');
  // Those chosen at the start come first, and stay put while the ticks change.
  const [first] = useState(value);
  const matches = searchFor(search);
  const listed = [
    ...units.filter(({ id }) => first.includes(id)),
    ...units.filter(({ id, archived }) => !first.includes(id) && !archived),
  ];
  const header = (
    <>
      {above}
      <Labelled label={t('units.title')} error={error}>
        {units.length > SEARCH_FROM && (
          <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
        )}
      </Labelled>
    </>
  );
  const line = (unit, place) => (
    <CardSlice {...place}>
      <UnitLine
        unit={unit}
        caption={captionOf?.(unit)}
        role="checkbox"
        aria-checked={value.includes(unit.id)}
        end={<Tick checked={value.includes(unit.id)} />}
        onPress={() => onChange(xor(value, [unit.id]))}
      />
    </CardSlice>
  );
  return (
    <List
      still
      header={header}
      items={listed.filter((unit) => matches(unit.label, unit.ownerName))}
      renderItem={line}
    />
  );
}
