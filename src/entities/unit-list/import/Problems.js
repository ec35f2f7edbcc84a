import { useState } from 'react';
import { useFormat } from '../../../shared/i18n';
import { Button, Caption, Card, Notice, Stack, TextField } from '../../../shared/ui';

const SHOWN = 5;

function BadCell({ problem, onMend }) {
  const f = useFormat();
  const { line, label, heading } = problem;
  const [text, setText] = useState(problem.text);
  const mend = () => text !== problem.text && onMend(problem, text);
  return (
    <Stack gap="xs">
      <TextField
        label={f.facts(f.t('unitList.line', { line }), label && f.unit(label), f.text(heading))}
        error={f.error(problem)}
        value={text}
        onChange={setText}
        onSubmitEditing={mend}
        autoCorrect={false}
      />
      {text !== problem.text && (
        <Button look="tinted" icon="check" title={f.t('unitList.mend')} onPress={mend} />
      )}
    </Stack>
  );
}

/** The cells that could not be read, each to be typed again in place. */
export function Problems({ result: { problems }, mend }) {
  const f = useFormat();
  if (problems.length === 0) return null;
  if (!problems[0].line) return <Notice tone="red">{f.error(problems[0])}</Notice>;
  return (
    <Card stripe="red" title={f.t('unitList.badCells', { count: problems.length })}>
      {problems.slice(0, SHOWN).map((problem) => (
        <BadCell
          key={[problem.sheet, problem.line, problem.index, problem.text].join()}
          problem={problem}
          onMend={mend}
        />
      ))}
      {problems.length > SHOWN && (
        <Caption>{f.t('unitList.moreProblems', { number: problems.length - SHOWN })}</Caption>
      )}
    </Card>
  );
}
