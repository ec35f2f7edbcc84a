import { useState } from 'react';
import { SetupSteps } from '../features/buildings/create-building/SetupSteps';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function BuildingSetupScreen() {
  const { t } = useFormat();
  const [step, setStep] = useState('details');
  const onUnits = step === 'units';
  return (
    <Screen personal title={t(onUnits ? 'building.itsUnits' : 'building.new')}>
      <SetupSteps step={step} onStep={setStep} />
    </Screen>
  );
}
