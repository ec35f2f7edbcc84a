import { searchText } from '@sullam/ledger';
import { useState } from 'react';
import { exportLedger } from '../../../entities/building/export-ledger';
import { changeMember } from '../../../entities/member/api';
import { roleWords, steppingDownWords } from '../../../entities/member/wording';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Card,
  Footer,
  Line,
  Notice,
  Page,
  RowsCard,
  SelectField,
  Text,
  TextField,
  confirm,
} from '../../../shared/ui';
import { deleteAccount } from './hooks';

function EndingCodes({ building, invites }) {
  const f = useFormat();
  const words = steppingDownWords(f, invites);
  return words && <Notice tone="orange">{`${f.text(building.name)}\n${words}`}</Notice>;
}

function BuildingStep({ step: { building, others, units }, ...answer }) {
  const f = useFormat();
  function describe(id) {
    const member = others.find((other) => other.id === id);
    return {
      title: f.text(member.displayName),
      caption: f.facts(roleWords(f, units, member), f.code(member.phone ?? member.email)),
    };
  }
  return (
    <Card stripe="orange" title={f.text(building.name)}>
      <Text tone="muted">
        {f.t(others.length > 0 ? 'account.needsSuccessor' : 'account.willClose')}
      </Text>
      {others.length > 0 ? (
        <SelectField
          label={f.t('account.successor')}
          values={others.map(({ id }) => id)}
          describe={describe}
          hint={answer.value && describe(answer.value).caption}
          {...answer}
        />
      ) : (
        <>
          <Button
            look="tinted"
            icon="table-large"
            title={f.t('account.exportFirst')}
            onPress={() => exportLedger(f, building)}
          />
          <TextField label={f.t('account.typeName')} {...answer} />
        </>
      )}
    </Card>
  );
}

export function DeletionSteps({ dependents }) {
  const { t } = useFormat();
  const steps = dependents.filter(({ isOnlyAdmin }) => isOnlyAdmin);
  // For each building: its successor's membership, or its name as typed.
  const [answers, setAnswers] = useState({});
  const isAnswered = ({ building, others }) =>
    others.length > 0
      ? answers[building.id]
      : searchText(answers[building.id]) === searchText(building.name);

  async function erase() {
    if (
      !(await confirm({
        title: t('account.delete'),
        message: t('account.deleteMessage'),
        action: t('account.deleteForGood'),
        danger: true,
      }))
    )
      return;
    for (const { building } of steps.filter(({ others }) => others.length > 0))
      await changeMember(building, { id: answers[building.id] }, { role: 'admin' });
    await deleteAccount();
  }

  return (
    <>
      <Page still>
        <RowsCard>
          <Line
            icon="eraser"
            tone="red"
            title={t('account.erased')}
            caption={t('account.erasedHint')}
          />
          <Line
            icon="book-open-outline"
            title={t('account.kept')}
            caption={t('account.keptHint')}
          />
        </RowsCard>
        {steps.map((step) => (
          <BuildingStep
            key={step.building.id}
            step={step}
            value={answers[step.building.id]}
            onChange={(answer) => setAnswers({ ...answers, [step.building.id]: answer })}
          />
        ))}
        {dependents.map(({ building, invites }) => (
          <EndingCodes key={building.id} building={building} invites={invites} />
        ))}
      </Page>
      <Footer>
        <Button
          look="danger"
          title={t('account.delete')}
          disabled={!steps.every(isAnswered)}
          onPress={erase}
        />
      </Footer>
    </>
  );
}
