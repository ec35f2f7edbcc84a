import { ChoreList } from '../../../entities/chore/ChoreList';
import { useBillsChore } from './chores';

export const BillsLeft = () => <ChoreList chores={[useBillsChore()]} />;
