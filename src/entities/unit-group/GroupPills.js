import { billableUnits, unitGroupSchema } from '@sullam/ledger';
import { isEqual } from 'es-toolkit';
import { newId } from '../../shared/api/new-id';
import { useFormat } from '../../shared/i18n';
import {
  Bound,
  FormSheet,
  Pill,
  PillRow,
  TextField,
  useLedgerForm,
  useSheet,
} from '../../shared/ui';
import { usePaths } from '../building/hooks';
import { addUnitGroup } from './api';
import { useUnitGroups } from './hooks';

function NewGroupSheet({ unitIds, onSaved, onClose }) {
  const { t } = useFormat();
  const paths = usePaths();
  const form = useLedgerForm(unitGroupSchema, () => ({ id: newId(), name: '', unitIds }));
  async function save(group) {
    await addUnitGroup(paths, group);
    onSaved(group);
  }
  return (
    <FormSheet writes title={t('split.saveGroup')} form={form} onSave={save} onClose={onClose}>
      <Bound
        form={form}
        name="name"
        as={TextField}
        label={t('feePlan.groupName')}
        placeholder={t('feePlan.groupExample')}
        hint={t('units.count', { count: unitIds.length })}
        autoFocus
      />
    </FormSheet>
  );
}

/** Chooses a saved group's units with one tap, or saves the `chosen` ones as a group. */
export function GroupPills({ chosen: { units, chosenIds, unitIds, chooseGroup } }) {
  const { t, text } = useFormat();
  const [sheet, show] = useSheet();
  const groups = useUnitGroups().data ?? [];
  const idsIn = (group) => billableUnits(units, group.unitIds).map(({ id }) => id);
  const matching = groups.filter((group) => isEqual(idsIn(group), chosenIds));
  const canSave = unitIds?.length > 0 && matching.length === 0;
  return (
    <>
      <PillRow>
        {groups.map((group) => (
          <Pill
            key={group.id}
            role="radio"
            aria-checked={matching.includes(group)}
            look={matching.includes(group) ? 'chosen' : 'choice'}
            icon="select-group"
            title={text(group.name)}
            onPress={() => chooseGroup(group)}
          />
        ))}
        {canSave && (
          <Pill
            writes
            icon="plus"
            title={t('split.saveGroup')}
            onPress={() => show(NewGroupSheet, { unitIds, onSaved: chooseGroup })}
          />
        )}
      </PillRow>
      {sheet}
    </>
  );
}
