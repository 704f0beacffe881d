import { Failure } from '@stepwell/domain/core/failure';
import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) {
    throw new Failure('unavailable', 'That could not be copied. Select the text and copy it yourself.');
  }
}
