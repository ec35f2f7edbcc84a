import { useRef, useState } from 'react';
import { SplitProblem } from '../../../entities/split/SplitPreview';
import { TotalBar } from '../../../entities/split/TotalBar';
import { useFormat } from '../../../shared/i18n';
import { Footer, List, Notice, useSheet } from '../../../shared/ui';
import { useMeterRound } from './hooks';
import { MeterSheet } from './MeterSheet';
import { MeterTerms } from './MeterTerms';
import { ReadingHeads, ReadingLine, useReadingWidth } from './ReadingLine';

const fieldsOf = ({ id, last, isBilled }, index) =>
  isBilled
    ? []
    : [...(last ? [] : ['previous']), 'current'].map((name) => ({ key: id + name, index }));

/** One list of every unit's meter, typed straight down with the Next key. */
export function MeterRound({ units, meters, ...start }) {
  const { t } = useFormat();
  const round = useMeterRound(units, meters, start);
  const { rows, problem } = round;
  const width = useReadingWidth(rows);
  const [sheet, show] = useSheet();
  const [typingIn, setTypingIn] = useState(null);
  const list = useRef(null);
  const inputs = useRef({});
  const scrollTo = (index) => list.current.scrollToIndex({ index, viewPosition: 0.4 });

  function goOnFrom(key) {
    const fields = rows.flatMap(fieldsOf);
    const next = fields[fields.findIndex((one) => one.key === key) + 1];
    if (!next) return inputs.current[key]?.blur();
    inputs.current[next.key]?.focus();
    return scrollTo(next.index);
  }

  function save() {
    setTypingIn(null);
    const faulty = rows.findIndex(({ fault }) => fault);
    return faulty < 0 ? round.save() : scrollTo(faulty);
  }

  function line(row, place) {
    const onChange = (changes) => round.change(row.id, changes);
    return (
      <ReadingLine
        key={row.id}
        row={row}
        place={place}
        width={width}
        amount={round.previewed?.[row.id]}
        isTyping={typingIn === row.id}
        onChange={(changes) => {
          setTypingIn(row.id);
          onChange(changes);
        }}
        onMore={() => show(MeterSheet, { row, onChange })}
        inputOf={(field) => ({
          ref: (input) => void (inputs.current[row.id + field] = input),
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => goOnFrom(row.id + field),
          onBlur: () => setTypingIn(null),
        })}
      />
    );
  }
  const header = (
    <>
      <MeterTerms form={round.form} pricing={round.pricing} isNew={!start.name} />
      <ReadingHeads width={width} />
    </>
  );
  return (
    <>
      <List still ref={list} header={header} items={rows} renderItem={line} />
      <Footer dirty={round.dirty}>
        {problem?.code === 'nothing_to_weigh' ? (
          <Notice tone="red">{t('meters.noUsage')}</Notice>
        ) : (
          <SplitProblem split={round} />
        )}
        <TotalBar
          total={round.total}
          caption={t('meters.progress', {
            read: round.count,
            all: rows.filter(({ isBilled }) => !isBilled).length,
          })}
          title={t('meters.bill')}
          disabled={Boolean(problem)}
          onPress={save}
        />
      </Footer>
      {sheet}
    </>
  );
}
