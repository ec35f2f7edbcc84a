import { SaveFormat } from 'expo-image-manipulator';

export function formatOnWhite(context, { width, height }) {
  context.extent({ backgroundColor: 'white', width, height });
  return SaveFormat.JPEG;
}
