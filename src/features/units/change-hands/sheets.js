import { addDays, householdChangeSchema, householdSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { EditSheet } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { ChangeOfHandsNotes } from '../../../entities/household/ChangeOfHandsNotes';
import { PhoneField } from '../../../entities/unit/PhoneField';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Bound,
  Columns,
  DayField,
  FormSheet,
  TextField,
  toast,
  useLedgerForm,
} from '../../../shared/ui';
import { changeHousehold, changeHands } from './api';

export function ChangeOfHandsSheet({ title, role, unit, households, onClose }) {
  const { t } = useFormat();
  const building = useBuilding();
  const today = useToday();
  const last = households.findLast((one) => one.role === role);
  const earliest = last?.firstDay ?? undefined;
  const form = useLedgerForm(householdSchema, () => ({
    id: newId(),
    role,
    name: null,
    phone: null,
    firstDay: earliest > today ? earliest : today,
  }));
  const day = useWatch({ control: form.control, name: 'firstDay' });

  async function save(newcomer) {
    await changeHands(building, unit, { ...newcomer, seen: { version: last?.id ?? null } });
    toast(t('common.saved'));
  }

  return (
    <FormSheet writes title={title} form={form} onSave={save} onClose={onClose}>
      <Bound form={form} name="name" as={TextField} label={t(`units.households.newName.${role}`)} />
      <Columns least={130}>
        <Bound form={form} name="phone" as={PhoneField} />
        <Bound
          form={form}
          name="firstDay"
          as={DayField}
          label={t('units.households.firstDay')}
          min={earliest}
        />
      </Columns>
      <ChangeOfHandsNotes unit={unit} households={households} role={role} day={day} />
    </FormSheet>
  );
}

function HouseholdSheet({ household, ...props }) {
  const { t } = useFormat();
  const building = useBuilding();
  const save = (edit) =>
    changeHousehold(building, household, edit).then(() => toast(t('common.saved')));
  return <EditSheet onSave={save} {...props} />;
}

export function RenameSheet({ household, onClose }) {
  const { t } = useFormat();
  const form = useEditForm(householdChangeSchema, pick(household, ['name', 'phone']));
  return (
    <HouseholdSheet
      title={t('units.households.rename')}
      household={household}
      form={form}
      onClose={onClose}
    >
      <Bound
        form={form}
        name="name"
        as={TextField}
        label={t('activity.field.name')}
        hint={t('units.households.renameHint')}
      />
      <Bound form={form} name="phone" as={PhoneField} />
    </HouseholdSheet>
  );
}

export function LeavingSheet({ household, unit, households, onClose }) {
  const { t } = useFormat();
  const today = useToday();
  const form = useEditForm(householdChangeSchema, pick(household, ['lastDay']), null, {
    lastDay: household.lastDay ?? today,
  });
  const lastDay = useWatch({ control: form.control, name: 'lastDay' });
  return (
    <HouseholdSheet
      title={t('units.households.leaves')}
      household={household}
      form={form}
      onClose={onClose}
    >
      <Bound
        form={form}
        name="lastDay"
        as={DayField}
        label={t('activity.field.lastDay')}
        hint={t('units.households.lastDayHint')}
        min={household.firstDay}
        noneTitle={household.lastDay && t('units.households.staying')}
      />
      {lastDay && (
        <ChangeOfHandsNotes
          nobodyFollows
          unit={unit}
          households={households}
          role={household.role}
          day={addDays(lastDay, 1)}
        />
      )}
    </HouseholdSheet>
  );
}
