import { useCallback, useState } from 'react';
import { useFormat } from '../i18n';
import { SearchBox } from './Field';

/** A search that opens from a header icon: its `action`, its `box` and the `text` typed. */
export function useSearch(label) {
  const { t } = useFormat();
  const [text, setText] = useState(null);
  const isOpen = text !== null;
  const clear = useCallback(() => setText(null), []);
  return {
    text: text ?? '',
    clear,
    action: isOpen
      ? { icon: 'magnify-close', label: t('common.endSearch'), onPress: clear }
      : { icon: 'magnify', label: t('common.search'), onPress: () => setText('') },
    box: isOpen && <SearchBox autoFocus label={label} value={text} onChange={setText} />,
  };
}
