import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/** A row's size is reported late. If the list has shrunk past the row by then, FlashList throws. */
export function ListCell({ index, onLayout, ...props }) {
  const list = useFlashListContext();
  return <View {...props} onLayout={(size) => list.getRef()?.getLayout(index) && onLayout(size)} />;
}
