import { Failure } from '@stepwell/domain/core/failure';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export type FileSource = 'camera' | 'library' | 'files';

export interface PickedFile {
  name: string;
  uri: string;
}

const NO_CAMERA = 'The camera is off for Stepwell. Turn it on in your settings, or choose a photo instead.';

function unreadable(cause: unknown): never {
  throw new Failure('invalid', 'Stepwell could not open that. Choose a photo or a PDF.', { cause });
}

/** Empty if the learner closes the picker. */
export async function pickFiles(source: FileSource): Promise<PickedFile[]> {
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
