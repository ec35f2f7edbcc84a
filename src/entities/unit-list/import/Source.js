import { useFormat } from '../../../shared/i18n';
import { Button, Choices, IconButton, Line, SwitchLine, TextField } from '../../../shared/ui';

/** Where the list comes from: the box to paste in, or the picked file and its sheets. */
export function Source({ source, result, choices, choose, paste, pick, setSheet }) {
  const f = useFormat();
  const { t } = f;
  const { name, sheets, text, error } = source;
  if (!name) {
    return (
      <>
        {!result && (
          <Button
            look="tinted"
            icon="file-table-outline"
            title={t('unitList.pickFile')}
            onPress={pick}
          />
        )}
        <TextField
          multiline
          label={t('unitList.pasteHere')}
          hint={!result && t('unitList.pasteHint')}
          error={error && f.error(error)}
          value={text}
          onChange={paste}
          autoCorrect={false}
        />
      </>
    );
  }
  const nameOf = (index) => f.label(sheets[index].name);
  return (
    <>
      <Line
        dense
        icon="file-table-outline"
        tone="green"
        title={f.text(name.replace(/\.\w+$/, ''))}
        end={
          <IconButton
            icon="swap-horizontal"
            tone="primary"
            label={t('unitList.otherList')}
            onPress={() => paste('')}
          />
        }
      />
      {sheets.length > 1 && (
        <Choices
          label={t('unitList.sheet')}
          options={sheets.map((_, value) => ({ value, title: nameOf(value) }))}
          value={result.sheet}
          onChange={setSheet}
        />
      )}
      {result.yearSheets.length > 1 && (
        <SwitchLine
          title={t('unitList.allYears')}
          caption={f.list(result.yearSheets.map(nameOf))}
          value={!choices.alone}
          onChange={(together) => choose({ alone: !together })}
        />
      )}
    </>
  );
}
