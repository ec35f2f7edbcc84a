import { ChoreList } from '../../../entities/chore/ChoreList';
import { useUnbilledChores } from './chores';

export const UnbilledNotices = () => <ChoreList chores={useUnbilledChores()} />;
