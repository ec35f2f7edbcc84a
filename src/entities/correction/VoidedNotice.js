import { useFormat } from '../../shared/i18n';
import { Notice } from '../../shared/ui';
import { voidedWords } from './wording';

export const VoidedNotice = ({ reason }) => (
  <Notice tone="red">{voidedWords(useFormat(), reason)}</Notice>
);
