import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBuilding, useDashboard, useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import {
  Blank,
  Button,
  Columns,
  Footer,
  Line,
  Notice,
  Page,
  RowsCard,
  confirm,
} from '../../../shared/ui';
import { answerHandover } from './api';
import { HandoverRecord } from './HandoverRecord';
import { statusWords } from './wording';

function Answer({ record, answer }) {
  const { t, money } = useFormat();
  const building = useBuilding();
  const title = t(`handover.answer.${answer}`);
  const danger = answer !== 'accept';
  const message = t(`handover.effect.${answer}`, { amount: money(record.fundBalance) });
  const send = async () =>
    (await confirm({ title, message, action: title, danger })) &&
    answerHandover(building, record, answer);
  return <Button look={danger ? 'danger' : 'solid'} title={title} onPress={send} />;
}

function Start() {
  const { navigate } = useNavigation();
  return (
    <Button
      writes
      title={useFormat().t('handover.start')}
      onPress={() => navigate('NewHandover')}
    />
  );
}

function NextStep({ waiting }) {
  const mayHandOver = useViewer().can('manageMembers');
  if (!mayHandOver && !waiting?.isYours) return null;
  const answers = waiting?.isYours ? ['decline', 'accept'] : ['withdraw'];
  return (
    <Footer>
      <Columns least={120} gap="sm">
        {waiting ? (
          answers.map((answer) => <Answer key={answer} record={waiting} answer={answer} />)
        ) : (
          <Start />
        )}
      </Columns>
    </Footer>
  );
}

/** The latest record, or an earlier one that is chosen from under it. */
export function Handovers({ records }) {
  const f = useFormat();
  const { t } = f;
  const fundBalance = useDashboard().data?.fundBalance ?? null;
  const { can } = useViewer();
  const [chosenId, choose] = useState();
  const record = records.find(({ id }) => id === chosenId) ?? records[0];
  const waiting = records.find(({ status }) => status === 'offered');
  if (!record)
    return (
      <Page>
        <Blank
          icon="account-switch-outline"
          title={t('handover.none')}
          message={t('handover.noneHint')}
        >
          {can('manageMembers') && <Start />}
        </Blank>
      </Page>
    );
  const hasMoved = record === waiting && ![null, record.fundBalance].includes(fundBalance);
  return (
    <>
      <Page key={record.id}>
        {hasMoved && (
          <Notice tone="orange">
            {t('handover.movedSince', { amount: f.money(fundBalance) })}
          </Notice>
        )}
        <HandoverRecord record={record} />
        {records.length > 1 && (
          <RowsCard title={t('handover.others')}>
            {records
              .filter((other) => other !== record)
              .map((other) => (
                <Line
                  key={other.id}
                  title={f.facts(f.day(other.date), f.text(other.successorName))}
                  caption={statusWords(f, other)}
                  onPress={() => choose(other.id)}
                />
              ))}
          </RowsCard>
        )}
      </Page>
      {record === records[0] && <NextStep waiting={waiting} />}
    </>
  );
}
