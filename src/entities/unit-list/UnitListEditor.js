import { useFormat } from '../../shared/i18n';
import { Blank, IconButton, List, Tile, Tiles, useSheet } from '../../shared/ui';
import { DraftLine, DraftTotals } from './DraftLine';
import { draftOf, withDrafts, withSaved } from './drafts';
import { DraftUnitSheet } from './DraftUnitSheet';
import { GenerateSheet } from './GenerateSheet';
import { ImportSheet } from './import/ImportSheet';
import { TypingSheet } from './typing/TypingSheet';

/**
 * Drafts of new units, and of changes to the `saved` ones: typed, generated, pasted or picked.
 * `terms` are the dues behind the opening figures: `{ fee, cycleMonths, through, latest }`, where
 * `through` is the last month that they count and `latest` the last that a list may. `onTerms`
 * hears what a list says of them.
 */
export function UnitListEditor({
  value: drafts,
  onChange,
  building,
  saved = [],
  terms,
  onTerms,
  notice,
}) {
  const f = useFormat();
  const { t } = f;
  const [sheet, show] = useSheet();

  function open(Component, unit) {
    const units = withSaved(drafts, saved);
    function onDone(made, said = {}) {
      onChange(withDrafts(drafts, made.map(draftOf)));
      onTerms(said);
    }
    const takenLabels = units.map(({ label }) => label);
    show(Component, { unit, units, building, terms, takenLabels, onDone });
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
        {drafts.length + saved.length > 0 && (
          <Tile
            tone="orange"
            icon="notebook-edit-outline"
            title={t('unitList.fromPaper')}
            caption={t('unitList.fromPaperHint')}
            onPress={() => open(TypingSheet)}
          />
        )}
      </Tiles>
      {drafts.length > 0 && <DraftTotals units={drafts} />}
      {drafts.length > 0 && notice}
    </>
  );
  const remover = (unit) => (
    <IconButton
      icon={unit.before ? 'undo' : 'close'}
      tone="muted"
      label={t(unit.before ? 'unitList.undo' : 'unitList.remove', { unit: f.unit(unit.label) })}
      onPress={() => onChange(drafts.filter(({ id }) => id !== unit.id))}
    />
  );
  return (
    <>
      <List
        still
        header={header}
        items={drafts}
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
            {...(!unit.before && { role: 'button', onPress: () => open(DraftUnitSheet, unit) })}
          />
        )}
      />
      {sheet}
    </>
  );
}
