import { parseAmount, parseWeight } from '@sullam/ledger';
import { useState } from 'react';
import { useFormat } from '../i18n';
import { Input, Labelled } from './Field';
import { Stack } from './layout';
import { Pill, PillRow } from './Pills';

const SIX_DIGITS_OR_MORE = /[\d٠-٩]{3}[,٬]/;
// In half of a row, a longer number needs the room that its currency takes.
const LONGEST_WITH_SUFFIX = 11;

/** A number as a field holds it. A long one is grouped by spaces, which no edit can make a misreading of. */
export const asFieldText = (text) =>
  text.replace(/[,٬]/g, SIX_DIGITS_OR_MORE.test(text) ? '\u00a0' : '');

/**
 * Keeps the text as it was typed, and reports its number: `blank` for no text, and NaN for text
 * that cannot be read, which no schema lets through.
 */
function TypedNumber({
  value,
  onChange,
  parse,
  show,
  reading = () => null,
  blank = null,
  error,
  hint,
  ...props
}) {
  const f = useFormat();
  const textOf = (number) =>
    Number.isFinite(number) && number !== blank ? asFieldText(show(number)) : '';
  const [typed, setTyped] = useState(null);
  const [focused, setFocused] = useState(false);
  // A value set from outside, such as by a quick choice, replaces what was typed.
  const current = typed && Object.is(typed.value, value) ? typed : { text: textOf(value) };

  function type(text) {
    const parsed = parse(text);
    const next =
      parsed.error === 'required' ? { text, value: blank } : { text, value: NaN, ...parsed };
    setTyped(next);
    onChange(next.value);
  }

  function focus(isOn) {
    setFocused(isOn);
    if (!isOn && Number.isFinite(value) && SIX_DIGITS_OR_MORE.test(show(value))) setTyped(null);
  }

  const isCompact = props.size === 'compact';
  const problem = current.error ? f.error({ code: current.error }) : error;
  const readAs =
    current.text !== '' && value !== null && !problem && (focused || !isCompact)
      ? reading(value)
      : null;
  return (
    <Stack gap="none">
      <Labelled label={!isCompact && props.label} error={problem} hint={f.facts(readAs, hint)}>
        <Input
          inputMode="decimal"
          selectTextOnFocus
          {...props}
          suffix={current.text.length <= LONGEST_WITH_SUFFIX && props.suffix}
          value={current.text}
          onChange={type}
          invalid={problem || Number.isNaN(value)}
          onFocusChange={focus}
        />
      </Labelled>
      {current.choices && (
        <PillRow>
          {current.choices.map((choice) => (
            <Pill
              key={choice}
              look="chosen"
              title={asFieldText(show(choice))}
              onPress={() => onChange(choice)}
            />
          ))}
        </PillRow>
      )}
    </Stack>
  );
}

/** An amount in minor units. It always says how it read the text. */
export function AmountField(props) {
  const f = useFormat();
  const isCompact = props.size === 'compact';
  return (
    <TypedNumber
      parse={(text) => parseAmount(text, f.currency)}
      show={f.amount}
      reading={(value) =>
        isCompact ? f.money(value) : f.t('common.readAs', { amount: f.money(value) })
      }
      suffix={!isCompact && f.symbol}
      {...props}
    />
  );
}

/** An area, a number of shares or a count. */
export function NumberField(props) {
  return <TypedNumber parse={parseWeight} show={useFormat().number} {...props} />;
}
