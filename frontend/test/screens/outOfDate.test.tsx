import { conceptsOf } from '@stepwell/domain/courses/outline';
import { PROFILE_PATH } from '@stepwell/domain/profile/profile';
import { screen, waitFor } from '@testing-library/react-native';
import { OPEN_PATHWAYS } from '../../src/hooks/pathways/usePathways';
import { collectionKey, documentKey, openQueryCache } from '../../src/services/account/queryCache';
import { openStore } from '../../src/services/device/store';
import { press, see } from '../support/fingers';
import { ask, backend, launch } from '../support/phone';

test('a draft leaves out the skills that were ticked after it was made', async () => {
  const { learner, pathwayCourse, pathwayId } = await backend.learnerWithPathway({ status: 'draft' });
  const heldConceptIds = Array.from(conceptsOf(pathwayCourse.outline), ({ id }) => id);
  const held = Object.fromEntries(heldConceptIds.map((id) => [id, true]));
  await ask('write', `users/${learner.uid}/profile/skills`, { held });

  await launch(learner, `plan/${pathwayId}`);
  await see('Ready to prove it');
  await press('Start my pathway');
  await screen.findByLabelText('Open the quiz');
  await waitFor(async () =>
    expect(await ask('read', `users/${learner.uid}/pathways/${pathwayId}`)).toMatchObject({
      status: 'active',
      heldConceptIds,
    }),
  );
});

test('saved records in an older shape are read again, and crash nothing', async () => {
  const { learner, pathwayId } = await backend.learnerWithPathway();
  const store = openStore(learner.uid);
  const { queryClient, close } = await openQueryCache(store);
  queryClient.setQueryDefaults([], { meta: { keep: true } });
  queryClient.setQueryData(documentKey(PROFILE_PATH), { v: 0 });
  queryClient.setQueryData(collectionKey('pathways', OPEN_PATHWAYS), { [pathwayId]: { v: 0 } });
  await waitFor(async () => expect(await store.read('saved', 'queries')).toContain(pathwayId));
  close();

  await launch(learner);
  expect(await screen.findByLabelText('Start session')).toBeOnTheScreen();
});
