import { LIMITS } from '@sullam/ledger';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { space, useTextScale } from '../../../shared/theme';
import {
  AmountField,
  Caption,
  CardSlice,
  IconButton,
  Labelled,
  Row,
  Stack,
  Text,
} from '../../../shared/ui';
import { Input } from '../../../shared/ui/Field';
import { monthsOwed } from '../DraftLine';
import { withBalance } from '../drafts';

function Debt({ unit, onChange, onSince, ...props }) {
  const f = useFormat();
  const { openingBalance } = unit;
  return (
    <Row gap="none" align="flex-start">
      <Stack grow>
        <AmountField
          {...props}
          size="compact"
          blank={0}
          hint={openingBalance > 0 ? f.balance(openingBalance) : monthsOwed(f, unit)}
          value={openingBalance > 0 ? 0 : 0 - openingBalance}
          onChange={(debt) => onChange(withBalance(unit, 0 - debt))}
        />
      </Stack>
      <IconButton
        icon="calendar-clock-outline"
        tone="primary"
        label={f.t('unitList.unpaidSince', { unit: f.unit(unit.label) })}
        onPress={onSince}
      />
    </Row>
  );
}

const LABEL_WIDTH = 76;
const KEYBOARDS = {
  ownerName: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel', latin: true },
};

/** A unit with the one field that is being typed down the list. */
export function TypingLine({ unit, place, column, error, onChange, onSince, ...input }) {
  const f = useFormat();
  const label = f.facts(f.unit(unit.label), f.t(`unitList.role.${column}`));
  return (
    <CardSlice {...place}>
      <Row style={styles.line}>
        <View style={[styles.unit, { minWidth: LABEL_WIDTH * useTextScale() }]}>
          <Text variant="label">{f.unit(unit.label)}</Text>
          {column !== 'ownerName' && unit.ownerName ? (
            <Caption lines={1}>{f.text(unit.ownerName)}</Caption>
          ) : null}
        </View>
        <Stack grow>
          {column === 'debt' ? (
            <Debt
              {...input}
              label={label}
              error={error}
              unit={unit}
              onChange={onChange}
              onSince={onSince}
            />
          ) : (
            <Labelled error={error}>
              <Input
                {...input}
                {...KEYBOARDS[column]}
                label={label}
                invalid={error}
                autoCorrect={false}
                maxLength={LIMITS.name}
                value={unit[column]}
                onChange={(text) => onChange({ ...unit, [column]: text || null })}
              />
            </Labelled>
          )}
        </Stack>
      </Row>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  unit: { width: '30%' },
});
