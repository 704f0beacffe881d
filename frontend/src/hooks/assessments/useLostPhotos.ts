// Android may end the app to make room for the camera. So the app notes where each photo is going before it opens.
import { NavigationContainerRefContext, StackActions, useRoute } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useToast } from '../../components/kit/Toast';
import { photosLeftWaiting, type PickedFile } from '../../services/assessments/pickFiles';
import { useDraft } from '../app/useDraft';

const pickSchema = z.object({
  screen: z.object({ name: z.string(), params: z.record(z.string(), z.unknown()) }),
  draftId: z.string(),
  stepId: z.string().nullable(),
  /** Empty until a later start of the app finds them. */
  files: z.array(z.object({ name: z.string(), uri: z.string() })),
});
export type Picked = Pick<z.infer<typeof pickSchema>, 'stepId' | 'files'>;

const usePickUnderWay = () => useDraft('photoPick', pickSchema);

/** At the start: if Android has kept a photo, opens the screen where it was being added. */
export function useReturnToLostPhotos(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const toast = useToast();
  const { draft: pick, save } = usePickUnderWay();

  const recover = useEffectEvent(async () => {
    if (!pick) return;
    // Android hands each photo over only once.
    const waiting = await photosLeftWaiting().catch((error) => void toast.failure(error));
    const files = [...pick.files, ...(waiting ?? [])];
    await save(files.length > 0 ? { ...pick, files } : null);
    const { name, params } = pick.screen;
    if (files.length > 0 && navigation?.getCurrentRoute()?.name !== name)
      navigation?.dispatch(StackActions.push(name, params));
  });
  const isRead = pick !== undefined;
  useEffect(() => {
    if (isRead) void recover();
  }, [isRead]);
}

/** Hands a draft the photos that were recovered for it. Returns a wrapper for its own use of the picker. */
export function useLostPhotos(draftId: string, keep: (picked: Picked) => void) {
  const { name, params } = useRoute();
  const { draft: pick, latest, save } = usePickUnderWay();

  const take = useEffectEvent(() => {
    const found = latest();
    if (found?.draftId !== draftId || found.files.length === 0) return;
    void save(null);
    keep(found);
  });
  useEffect(() => take(), [pick]);

  return async (stepId: Picked['stepId'], openPicker: () => Promise<PickedFile[]>) => {
    if (Platform.OS !== 'android') return openPicker();
    await save({ screen: { name, params: { ...params } }, draftId, stepId, files: [] });
    return openPicker().finally(() => save(null));
  };
}
