import { useState } from 'react';
import { useFormat } from '../../../shared/i18n';
import { AmountField, Card, Choices, Labelled, SelectField, Stepper } from '../../../shared/ui';

function Direction({ question: { label, amount }, ...props }) {
  const f = useFormat();
  const [owes, hasCredit] = amount > 0 ? ['owed', 'credit'] : ['credit', 'owed'];
  const size = Math.abs(amount);
  return (
    <Choices
      {...props}
      label={f.t('unitList.ask.direction', { unit: f.unit(label), amount: f.amount(size) })}
      options={[
        { value: owes, title: f.balance(-size) },
        { value: hasCredit, title: f.balance(size) },
      ]}
    />
  );
}

const MEANINGS = { crossIs: ['paid', 'unpaid'], amountsAre: ['paid', 'owed'] };

function Meaning({ question: { about, label, period, amount = 0 }, ...props }) {
  const f = useFormat();
  const cell = { unit: f.unit(label), month: f.month(period), amount: f.amount(amount) };
  return (
    <Choices
      {...props}
      label={f.t(`unitList.ask.${about}`, cell)}
      options={MEANINGS[about].map((value) => ({ value, title: f.t(`unitList.means.${value}`) }))}
    />
  );
}

function Fee({ value, onChange, cycleMonths }) {
  const { t } = useFormat();
  const [typed, setTyped] = useState(value ?? null);
  function type(fee) {
    setTyped(fee);
    onChange(fee || 0);
  }
  return (
    <AmountField
      label={
        cycleMonths > 1
          ? t('unitList.setUp.feeFor', { cycle: t(`unitList.cycle.${cycleMonths}`) })
          : t('unitList.ask.fee')
      }
      hint={t('unitList.ask.feeHint')}
      value={typed}
      onChange={type}
    />
  );
}

function Year({ value, onChange }) {
  const { t, digits } = useFormat();
  return (
    <Labelled label={t('unitList.ask.year')}>
      <Stepper title={digits(value)} onStep={(step) => onChange(value + step)} />
    </Labelled>
  );
}

function Through({ question: { choices }, ...props }) {
  const { t, month } = useFormat();
  return (
    <SelectField
      {...props}
      label={t('unitList.ask.through')}
      hint={t('unitList.ask.throughHint')}
      values={[...choices].reverse()}
      describe={(period) => ({ title: month(period) })}
    />
  );
}

const FIELDS = {
  positiveIs: Direction,
  crossIs: Meaning,
  amountsAre: Meaning,
  fee: Fee,
  year: Year,
  through: Through,
};

const answerTo = ({ about, suggested }, choices) => choices[about] ?? suggested;

export const isAnswered = ({ result, choices }) =>
  result.asked.every((question) => answerTo(question, choices));

export function Questions(reading) {
  const { result, choices, choose } = reading;
  if (result.asked.length === 0) return null;
  return (
    <Card stripe={isAnswered(reading) ? 'blue' : 'orange'}>
      {result.asked.map((question) => {
        const { about } = question;
        const Field = FIELDS[about];
        // Another year has other months to choose from.
        const answer = (value) =>
          choose({ ...(about === 'year' && { through: undefined }), [about]: value });
        return (
          <Field
            key={about}
            question={question}
            cycleMonths={result.cycleMonths}
            value={answerTo(question, choices)}
            onChange={answer}
          />
        );
      })}
    </Card>
  );
}
