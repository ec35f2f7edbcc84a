import { partition } from 'es-toolkit';
import { useFormat } from '../../shared/i18n';
import { Button, Heading, Notice, Row, Stack } from '../../shared/ui';
import { GroupPills } from '../unit-group/GroupPills';
import { namesOf } from '../unit/names';

function remarksOn(f, { units, leftOut, shares, amountOf, isUnusual = () => false }) {
  const out = new Set(leftOut);
  const [left, billed] = partition(units, ({ id }) => out.has(id));
  const [paying, free] = partition(shares ? billed : [], ({ id }) => amountOf(id) > 0);
  const withAmount = ({ id, label }) => `${f.unit(label)} (${f.amount(amountOf(id))})`;
  return [
    ['split.areLeftOut', left],
    ['split.payNothing', free],
    ['split.payTheirOwn', paying.filter(({ id }) => isUnusual(id)), withAmount],
  ]
    .filter(([, named]) => named.length > 0)
    .map(([key, named, describe]) => f.t(key, { units: namesOf(f, named, describe) }));
}

/** Names whoever is out or unusual, since a long list would hide them. */
export function PreviewHead({ split, compares }) {
  const f = useFormat();
  const remarks = remarksOn(f, split);
  return (
    <>
      {remarks.length > 0 && <Notice tone="orange">{remarks.join('\n')}</Notice>}
      <Stack gap="none">
        <Row spread>
          <Heading>{f.t(compares ? 'split.beforeAndAfter' : 'split.preview')}</Heading>
          <Button
            look="plain"
            title={f.t(split.unitIds ? 'common.selectAll' : 'common.selectNone')}
            onPress={split.toggleAll}
          />
        </Row>
        <GroupPills chosen={split} />
      </Stack>
    </>
  );
}
