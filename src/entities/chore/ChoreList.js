import { useNavigation } from '@react-navigation/native';
import { useReadOnly } from '../../shared/session';
import { IconButton, Line, Row, RowsCard, Stack } from '../../shared/ui';

/**
 * All that needs the user now. A chore is `{ icon, tone, title, caption, opens: [screen, params] }`,
 * with `writes` if a read-only building cannot do it, and `putOff: { label, onPress }` if it can wait.
 */
export function ChoreList({ title, chores }) {
  const { navigate } = useNavigation();
  const readOnly = useReadOnly();
  const shown = chores.flat().filter((chore) => chore && !(chore.writes && readOnly));
  const line = ({ opens, putOff, ...chore }) => (
    <Row key={chore.title} gap="none">
      <Stack grow>
        <Line {...chore} role={putOff && 'button'} onPress={() => navigate(...opens)} />
      </Stack>
      {putOff && <IconButton icon="close" tone="muted" {...putOff} />}
    </Row>
  );
  return shown.length > 0 && <RowsCard title={title}>{shown.map(line)}</RowsCard>;
}
