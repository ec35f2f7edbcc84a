import { DocumentSheet } from '../../../entities/document/DocumentSheet';
import { useFormat } from '../../../shared/i18n';
import { setPreference, usePreferences } from '../../../shared/session/preferences';
import { SwitchLine } from '../../../shared/ui';
import { notebookDocument } from './document';

export function NotebookSheet({ year, onClose }) {
  const { t } = useFormat();
  const namesUnits = usePreferences((state) => state.notebookNamesUnits);
  return (
    <DocumentSheet
      title={t('notebook.print')}
      document={notebookDocument(year, namesUnits)}
      onClose={onClose}
    >
      <SwitchLine
        title={t('repairs.nameUnits')}
        caption={t('repairs.nameUnitsHint')}
        value={namesUnits}
        onChange={(value) => setPreference('notebookNamesUnits', value)}
      />
    </DocumentSheet>
  );
}
