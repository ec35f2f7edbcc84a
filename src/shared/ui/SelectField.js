import { searchFor } from '@sullam/ledger';
import { useMemo, useState } from 'react';
import { useFormat } from '../i18n';
import { CardSlice } from './Card';
import { PickerBox, SearchBox } from './Field';
import { Icon } from './Icon';
import { Line } from './Line';
import { List } from './Page';
import { Sheet } from './Sheet';
import { NoMatches } from './states';
import { withoutKeyboard } from './without-keyboard';

export function OptionSheet({ label, values, describe, value, onChange, onClose }) {
  const { t } = useFormat();
  const [query, setQuery] = useState('');
  const options = useMemo(
    () => values.map((own) => ({ value: own, ...describe(own) })),
    [values, describe],
  );
  const matches = searchFor(query);
  const choose = (chosen) => {
    onClose();
    onChange(chosen);
  };
  return (
    <Sheet list title={label} onClose={onClose}>
      <List
        still
        header={<SearchBox label={t('common.search')} value={query} onChange={setQuery} />}
        items={options.filter(({ title, caption }) => matches(title, caption))}
        keyOf={(option) => option.value}
        empty={<NoMatches onClear={() => setQuery('')} />}
        renderItem={({ value: own, end, ...option }, place) => (
          <CardSlice {...place}>
            <Line
              {...option}
              role="radio"
              aria-checked={own === value}
              end={own === value ? <Icon name="check" tone="primary" /> : end}
              onPress={() => choose(own)}
            />
          </CardSlice>
        )}
      />
    </Sheet>
  );
}

/** Picks one of many `values` from a searchable sheet. `describe` gives `{ title, caption }`. */
export function SelectField({ error, hint, startOpen = false, ...props }) {
  const { t } = useFormat();
  const [open, setOpen] = useState(startOpen);
  const { label, value, describe } = props;
  return (
    <>
      <PickerBox
        label={label}
        error={error}
        hint={hint}
        text={value && describe(value).title}
        placeholder={t('common.choose')}
        onPress={withoutKeyboard(() => setOpen(true))}
      />
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
