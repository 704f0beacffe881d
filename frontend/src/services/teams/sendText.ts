import { Share } from 'react-native';

/** Opens the phone's share sheet. */
export async function sendText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
