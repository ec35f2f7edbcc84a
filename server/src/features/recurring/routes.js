import { ruleChangeSchema, ruleEditSchema, ruleSchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import {
  changeRule,
  createRule,
  listRules,
  pauseRule,
  replaceRule,
  resumeRule,
  showRule,
  stopRule,
} from './service.js';

const RULE = 'B/recurring-charges/:ruleId';

export const recurringRoutes = [
  {
    on: 'GET B/recurring-charges',
    summary: 'Lists the rules, each with its `state` and `nextDate`.',
    access: 'readBooks',
    ...shortList(listRules),
  },
  {
    on: 'POST B/recurring-charges',
    summary: 'Saves a rule, creates the charges of a past start, and gives the rule.',
    access: 'keepBooks',
    body: ruleSchema,
    status: 201,
    run: createRule,
  },
  {
    on: `GET ${RULE}`,
    summary: 'Gives the rule, with the `history` of what it has billed.',
    access: 'readBooks',
    run: showRule,
  },
  {
    on: `PUT ${RULE}`,
    summary: 'Changes the rule for future periods, and gives it.',
    access: 'keepBooks',
    body: ruleChangeSchema,
    run: replaceRule,
  },
  {
    on: `PATCH ${RULE}`,
    summary: 'The same, for only the fields that it names.',
    access: 'keepBooks',
    body: ruleEditSchema,
    run: changeRule,
  },
  {
    on: `POST ${RULE}/pause`,
    summary: 'Pauses the rule. Periods that pass meanwhile are skipped.',
    access: 'keepBooks',
    run: pauseRule,
  },
  {
    on: `POST ${RULE}/resume`,
    summary: 'Resumes the rule. One that paused itself catches up.',
    access: 'keepBooks',
    run: resumeRule,
  },
  {
    on: `POST ${RULE}/stop`,
    summary: 'Stops the rule for good. Its charges stay.',
    access: 'keepBooks',
    run: stopRule,
  },
];
