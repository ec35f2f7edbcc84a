import { useFormat } from '../../shared/i18n';
import { Blank, IconButton, List, Tile, Tiles, useSheet } from '../../shared/ui';
import { unitValues } from '../unit/UnitFields';
import { DraftLine, DraftTotals } from './drafts';
import { DraftUnitSheet } from './DraftUnitSheet';
import { GenerateSheet } from './GenerateSheet';
import { ImportSheet } from './ImportSheet';

/** Units that are not saved yet: typed, generated, pasted or picked as a file. */
export function UnitListEditor({ value: units, onChange, building, savedLabels = [] }) {
  const f = useFormat();
  const { t } = f;
  const [sheet, show] = useSheet();

  function open(Component, unit) {
    const takenLabels = [...savedLabels, ...units.map(({ label }) => label)];
    const onDone = (made) =>
      onChange(
        unit
          ? units.map((old) => (old.id === unit.id ? made[0] : old))
          : [...units, ...made.map(unitValues)],
      );
    show(Component, { unit, building, takenLabels, onDone });
  }

  const header = (
    <>
      <Tiles>
        <Tile
          tone="blue"
          icon="format-list-numbered"
          title={t('unitList.generate')}
          caption={t('unitList.generateHint')}
          onPress={() => open(GenerateSheet)}
        />
        <Tile
          tone="purple"
          icon="home-plus-outline"
          title={t('units.addOne')}
          caption={t('unitList.typeHint')}
          onPress={() => open(DraftUnitSheet)}
        />
        <Tile
          tone="green"
          icon="table-arrow-down"
          title={t('unitList.import')}
          caption={t('unitList.importHint')}
          onPress={() => open(ImportSheet)}
        />
      </Tiles>
      {units.length > 0 && <DraftTotals units={units} />}
    </>
  );
  const remover = (unit) => (
    <IconButton
      icon="close"
      tone="muted"
      label={t('unitList.remove', { unit: f.unit(unit.label) })}
      onPress={() => onChange(units.filter(({ id }) => id !== unit.id))}
    />
  );
  return (
    <>
      <List
        still
        header={header}
        items={units}
        empty={
          <Blank
            icon="office-building-outline"
            title={t('unitList.empty')}
            message={t('unitList.emptyHint')}
          />
        }
        renderItem={(unit, place) => (
          <DraftLine
            unit={unit}
            place={place}
            action={remover(unit)}
            role="button"
            onPress={() => open(DraftUnitSheet, unit)}
          />
        )}
      />
      {sheet}
    </>
  );
}
