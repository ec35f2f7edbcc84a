import { categoryChangeSchema, categorySchema } from '@sullam/ledger';
import { newId } from '../../shared/api/new-id';
import { useFormat } from '../../shared/i18n';
import { radius, themed } from '../../shared/theme';
import {
  Bound,
  FormSheet,
  IconDisc,
  Labelled,
  Pill,
  PillRow,
  SwitchLine,
  Tap,
  TextField,
} from '../../shared/ui';
import { useBuilding, usePaths } from '../building/hooks';
import { EditSheet } from '../change/EditFooter';
import { useEditForm } from '../change/hooks';
import { addCategory, changeCategory } from './api';
import { OWN_ICONS } from './categories';

// Wages and fuel, which are named as their icons are.
const SUGGESTED = ['account-hard-hat', 'gas-station'];

function IconField({ value, onChange }) {
  const styles = useStyles();
  const { t } = useFormat();
  return (
    <Labelled label={t('expenses.itsIcon')}>
      <PillRow role="radiogroup" aria-label={t('expenses.itsIcon')}>
        {Object.entries(OWN_ICONS).map(([icon, tone]) => (
          <Tap
            key={icon}
            role="radio"
            aria-checked={icon === value}
            label={t(`expenses.icon.${icon}`)}
            onPress={() => onChange(icon)}
            style={[styles.icon, icon === value && styles.chosen]}
          >
            <IconDisc name={icon} tone={tone} />
          </Tap>
        ))}
      </PillRow>
    </Labelled>
  );
}

/** Adds a category of the building's own, or changes this `category`. */
export function CategorySheet({ category, onAdded, onClose }) {
  const { t } = useFormat();
  const paths = usePaths();
  const taken = Object.values(useBuilding().categories ?? {}).map(({ icon }) => icon);
  const form = useEditForm(
    category ? categoryChangeSchema : categorySchema,
    category ?? { id: newId(), name: '', icon: 'tag' },
  );

  const save = (values) =>
    category
      ? changeCategory(paths, category, values)
      : addCategory(paths, values).then(() => onAdded?.(values.id));
  function suggestion(icon) {
    const name = t(`expenses.icon.${icon}`);
    return (
      <Pill
        key={icon}
        icon={icon}
        title={name}
        onPress={() => form.reset({ ...form.getValues(), name, icon })}
      />
    );
  }
  const suggested = category ? [] : SUGGESTED.filter((icon) => !taken.includes(icon));
  const Frame = category ? EditSheet : FormSheet;
  return (
    <Frame
      writes
      title={t(category ? 'expenses.editCategory' : 'expenses.newCategory')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      {suggested.length > 0 && <PillRow>{suggested.map(suggestion)}</PillRow>}
      <Bound form={form} name="name" as={TextField} label={t('activity.field.name')} />
      <Bound form={form} name="icon" as={IconField} />
      {category && (
        <Bound
          form={form}
          name="archived"
          as={SwitchLine}
          title={t('cash.putAway')}
          caption={t('expenses.putAwayHint')}
        />
      )}
    </Frame>
  );
}

const useStyles = themed((colors) => ({
  icon: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.round },
  chosen: { borderColor: colors.primary },
}));
