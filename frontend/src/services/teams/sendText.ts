import { Share } from 'react-native';
import { withSystemPage } from '../../utils/systemPage';

/** Opens the phone's share sheet. */
export async function sendText(message: string): Promise<'offered' | 'copied'> {
  await withSystemPage(() => Share.share({ message }));
  return 'offered';
}
