import { reshare } from '@sullam/ledger';
import { ShareLine } from '../../../entities/split/ShareLine';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { Button, Heading, List, Notice, Row } from '../../../shared/ui';

/** A split expense's shares of a new amount, by its saved weights, each with what it `was`. */
export const resharedOf = ({ shares, amount: was }, amount) =>
  (amount > 0 && amount !== was ? reshare(shares, amount) : shares).map((share, i) => ({
    ...share,
    was: shares[i].amount,
  }));

/** Warns that archived units would be charged more. It belongs beside the button that saves. */
export function ArchivedWarning({ shares, onReplan }) {
  const f = useFormat();
  const units = useUnitsById();
  const raised = shares.filter(
    ({ unitId, amount, was }) => amount > was && units[unitId]?.archived,
  );
  return (
    raised.length > 0 && (
      <Notice tone="orange" action={{ title: f.t('expenses.leaveOut'), onPress: onReplan }}>
        {f.t('expenses.archivedPayMore', {
          units: f.list(raised.map(({ unitId }) => f.unit(units[unitId].label))),
        })}
      </Notice>
    )
  );
}

/** A form (the children) above those shares. */
export function KeptShares({ shares, onReplan, children }) {
  const { t } = useFormat();
  const units = useUnitsById();
  const header = (
    <>
      {children}
      <Row spread>
        <Heading>{t('expenses.shares')}</Heading>
        <Button look="plain" title={t('expenses.changeSplit')} onPress={onReplan} />
      </Row>
    </>
  );
  const line = ({ unitId, amount, was, voided }, place) => (
    <ShareLine
      unit={units[unitId]}
      place={place}
      amount={voided ? null : amount}
      was={voided ? undefined : was}
      note={units[unitId].archived && t('units.filter.archived')}
    />
  );
  return (
    <List still header={header} items={shares} keyOf={({ unitId }) => unitId} renderItem={line} />
  );
}
