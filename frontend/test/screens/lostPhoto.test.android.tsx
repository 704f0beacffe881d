import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { CLEAN_START } from '../../../dev/seed/teamWork';
import { EvidenceBox } from '../../src/components/assessments/evidence/EvidenceBox';
import { press, see, until } from '../support/fingers';
import { backend, launch } from '../support/phone';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(() => new Promise(() => {})),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('../../src/services/assessments/prepareFile', () => ({
  prepareFile: async ({ name, uri }) => ({ uri, name: `${name}.jpg`, mime: 'image/jpeg', sizeBytes: 5 }),
}));

test('a photo taken after Android ends the app goes into the step that it was for, once', async () => {
  const { learner, pathwayId } = await backend.learnerWithPathway();
  const first = await launch(learner, `assessment/${pathwayId}/${CLEAN_START.assessmentId}/attempt`);
  await press(/^Camera: add evidence to step/);
  const lastBox = () => screen.UNSAFE_getAllByType(EvidenceBox).at(-1).props;
  const stepId = lastBox().step.id;
  await until('the camera', () => jest.mocked(launchCameraAsync).mock.lastCall);
  await first.unmountAsync();

  const photo = new File(Paths.cache, 'taken.jpg');
  photo.write('photo');
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets: [{ uri: photo.uri }] });
  const second = await launch(learner);
  await see('Photo.jpg');
  expect(lastBox().editor.items).toMatchObject([{ name: 'Photo.jpg', stepId }]);
  await second.unmountAsync();

  await launch(learner);
  expect(await screen.findByLabelText(/streak/)).toBeOnTheScreen();
  expect(getPendingResultAsync).toHaveBeenCalledTimes(1);
});
