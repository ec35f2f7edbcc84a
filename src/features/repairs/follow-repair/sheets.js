import { surplusOf } from '@sullam/ledger';
import { useState } from 'react';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Choices,
  Fact,
  Line,
  Money,
  Notice,
  Sheet,
  Stack,
  SwitchLine,
} from '../../../shared/ui';
import { finishRepair } from './api';
import { repairDocument } from './document';

export function AccountSheet({ repair, onPost, onClose }) {
  const { t } = useFormat();
  const { can } = useViewer();
  const [namesUnits, setNamesUnits] = useState(false);
  return (
    <DocumentSheet
      title={t('repairs.account')}
      document={repairDocument(repair.id, namesUnits)}
      onClose={onClose}
    >
      {can('keepBooks') && (
        <Line
          icon="bullhorn-outline"
          tone="purple"
          title={t('sending.group.title')}
          caption={t('sending.group.hint')}
          onPress={() => {
            onClose();
            onPost();
          }}
        />
      )}
      {can('readBooks') && (
        <SwitchLine
          title={t('repairs.nameUnits')}
          caption={t('repairs.nameUnitsHint')}
          value={namesUnits}
          onChange={setNamesUnits}
        />
      )}
    </DocumentSheet>
  );
}

export function FinishSheet({ repair, onFinished, onClose }) {
  const { t, money } = useFormat();
  const paths = usePaths();
  const [choice, setChoice] = useState('keep');
  const { expected, collected, spent } = repair;
  const options = ['keep', 'credit'].map((value) => ({
    value,
    title: t(`repairs.surplusTo.${value}`),
  }));
  async function finish() {
    const finished = await finishRepair(paths, repair, choice).finally(onClose);
    if (finished) onFinished();
  }
  return (
    <Sheet
      title={t('repairs.finish')}
      onClose={onClose}
      footer={<Button writes title={t('repairs.finishAndPrint')} onPress={finish} />}
    >
      <Stack gap="none">
        <Fact name={t('repairs.charged')}>{money(expected)}</Fact>
        <Fact name={t('repairs.spent')}>{money(spent)}</Fact>
        <Fact name={t(spent > expected ? 'repairs.fromFund' : 'repairs.surplus')}>
          <Money variant="title" value={Math.abs(expected - spent)} />
        </Fact>
      </Stack>
      {spent === 0 && <Notice tone="orange">{t('repairs.noExpensesYet')}</Notice>}
      {surplusOf(repair) > 0 && (
        <Choices
          label={t('repairs.whatOfSurplus')}
          hint={t(`repairs.surplusHint.${choice}`)}
          options={options}
          value={choice}
          onChange={setChoice}
        />
      )}
      {collected < expected && (
        <Notice>{t('repairs.stillOwed', { amount: money(expected - collected) })}</Notice>
      )}
    </Sheet>
  );
}
