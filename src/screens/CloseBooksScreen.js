import { ClosingForm } from '../features/year/close-books/ClosingForm';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export const CloseBooksScreen = () => (
  <Screen title={useFormat().t('closing.close')}>
    <ClosingForm />
  </Screen>
);
