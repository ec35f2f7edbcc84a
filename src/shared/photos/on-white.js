import { SaveFormat } from 'expo-image-manipulator';

/** Gives the format in which nothing transparent turns black. The server lays a PNG on white. */
export const formatOnWhite = (context, { mimeType }) =>
  /png|webp|gif/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
