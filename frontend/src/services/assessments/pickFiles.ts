import { Failure } from '@stepwell/domain/core/failure';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { withSystemPage } from '../../utils/systemPage';

export type FileSource = 'camera' | 'library' | 'files';

export interface PickedFile {
  name: string;
  uri: string;
}

const NO_CAMERA = 'The camera is off for Stepwell. Turn it on in your settings, or choose a photo instead.';

function unreadable(cause: unknown): never {
  throw new Failure('invalid', 'Stepwell could not open that. Choose a photo or a PDF.', { cause });
}

async function openPicker(source: FileSource): Promise<PickedFile[]> {
  if (source === 'files') {
    // Some apps hand over a PDF with no type, so its content decides.
    const type = ['application/pdf', 'application/octet-stream', 'image/*'];
    const { assets } = await getDocumentAsync({ type, multiple: true, base64: false }).catch(unreadable);
    return assets ?? [];
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new Failure('forbidden', NO_CAMERA);
  const picking =
    source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync({ allowsMultipleSelection: true });
  const { assets } = await picking.catch(unreadable);
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: (source === 'library' && fileName) || 'Photo',
  }));
}

/** Empty if the learner closes the picker. */
export const pickFiles = (source: FileSource) => withSystemPage(() => openPicker(source));

/** Photos that were taken or chosen after Android had ended the app. */
export async function photosLeftWaiting(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync().catch(unreadable);
  if (result && 'code' in result) unreadable(result);
  return (result?.assets ?? []).map(({ uri }) => ({ uri, name: 'Photo' }));
}
