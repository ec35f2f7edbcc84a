import { useState } from 'react';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { UnitListEditor } from '../../../entities/unit-list/UnitListEditor';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { Button, Footer, useFinish } from '../../../shared/ui';
import { addUnits } from './api';

export function AddUnitsForm({ saved, refused }) {
  const { t } = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const [id] = useState(refused?.id ?? newId);
  const [units, setUnits] = useState(refused?.body.units ?? []);
  return (
    <>
      <UnitListEditor
        value={units}
        onChange={setUnits}
        building={useBuilding()}
        savedLabels={saved.map(({ label }) => label)}
      />
      <Footer dirty={units.length > 0}>
        <Button
          writes
          disabled={units.length === 0}
          title={t('common.save')}
          onPress={() => addUnits(paths, id, units).then(finish)}
        />
      </Footer>
    </>
  );
}
