import { normalisePhone } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { space } from '../../../shared/theme';
import {
  Button,
  Caption,
  List,
  Segments,
  Sheet,
  Stack,
  askingToClose,
  useDraft,
  useSheet,
} from '../../../shared/ui';
import { totalsText } from '../DraftLine';
import { TypingLine } from './TypingLine';
import { UnpaidSinceSheet } from './UnpaidSinceSheet';

const COLUMNS = ['ownerName', 'phone', 'debt'];

function faultIn({ phone, openingBalance, before }, column, { country }) {
  if (column === 'debt') return !Number.isFinite(openingBalance) && 'not_a_number';
  const isTyped = column === 'phone' && phone && phone !== before?.phone;
  return isTyped && !normalisePhone(phone, country) && 'phone_invalid';
}

/** Copies a paper list one column at a time: the Next key goes straight down. */
export function TypingSheet({ building, units: given, terms, onDone, onClose }) {
  const f = useFormat();
  const { t } = f;
  const [sheet, show] = useSheet();
  const [column, setColumn] = useState(COLUMNS[0]);
  const [typed, setTyped] = useState({});
  const [lastFee, setLastFee] = useState(null);
  const [isChecked, setChecked] = useState(false);
  const hasTyped = Object.keys(typed).length > 0;
  useDraft('paper list', hasTyped && { typed, lastFee }, (kept) => {
    setTyped(
      pick(
        kept.typed,
        given.map(({ id }) => id),
      ),
    );
    setLastFee(kept.lastFee);
  });
  const list = useRef(null);
  const inputs = useRef({});
  const units = given
    .filter(({ before }) => !before?.archived)
    .map((unit) => typed[unit.id] ?? unit);
  const change = (unit) => setTyped((old) => ({ ...old, [unit.id]: unit }));
  const scrollTo = (index) => list.current.scrollToIndex({ index, viewPosition: 0.4 });

  function openAt(name, index) {
    setColumn(name);
    scrollTo(index);
  }

  function goDown(from) {
    const index = units.indexOf(from) + 1;
    if (index === units.length) return inputs.current[from.id]?.blur();
    inputs.current[units[index].id]?.focus();
    return scrollTo(index);
  }

  function askSince(unit) {
    function choose(opening, fee) {
      change({ ...unit, ...opening });
      setLastFee(fee);
    }
    show(UnpaidSinceSheet, {
      unit,
      terms: { ...terms, fee: terms.fee ?? lastFee },
      onDone: choose,
    });
  }

  function finish() {
    for (const name of COLUMNS) {
      const index = units.findIndex((unit) => faultIn(unit, name, building));
      if (index < 0) continue;
      setChecked(true);
      return openAt(name, index);
    }
    onDone(Object.values(typed), lastFee ? { through: terms.through } : {});
    return onClose();
  }
  const leave = askingToClose(t, hasTyped, onClose);

  const header = (
    <Stack gap="sm" style={styles.header}>
      <Segments
        value={column}
        onChange={(name) => openAt(name, 0)}
        options={COLUMNS.map((value) => ({ value, title: t(`unitList.typing.${value}`) }))}
      />
      {column === 'debt' && (
        <Caption>{t('unitList.debtsOn', { day: f.day(building.openedOn) })}</Caption>
      )}
    </Stack>
  );
  const footer = (
    <>
      <Caption align="center">{totalsText(f, units)}</Caption>
      <Button title={t('common.done')} onPress={finish} />
    </>
  );
  function line(unit, place) {
    const code = isChecked && faultIn(unit, column, building);
    return (
      <TypingLine
        key={`${unit.id} ${column}`}
        ref={(input) => void (inputs.current[unit.id] = input)}
        unit={unit}
        place={place}
        column={column}
        error={code ? f.error({ code }) : undefined}
        onChange={change}
        onSince={() => askSince(unit)}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => goDown(unit)}
      />
    );
  }
  return (
    <>
      <Sheet list title={t('unitList.fromPaper')} onClose={leave} footer={footer}>
        {header}
        <List still ref={list} items={units} renderItem={line} />
      </Sheet>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg } });
