import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { toast } from '../ui/toast';

export async function copyText(text) {
  await setStringAsync(text);
  toast((f) => f.t('common.copied'));
}

/** Opens WhatsApp with a message ready. Without a phone, it asks whom to send it to. */
export const openWhatsApp = (message, phone) =>
  Linking.openURL(
    `https://wa.me/${phone?.replace('+', '') ?? ''}?text=${encodeURIComponent(message)}`,
  );
