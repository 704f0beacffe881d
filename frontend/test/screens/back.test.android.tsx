import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { press, see } from '../support/fingers';
import { backend, launch } from '../support/phone';

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('Back returns to the previous question of Discover, and leaves only from the first', async () => {
  const { learner } = await backend.learnerWithPathway();
  await launch(learner, 'discover');
  await press('Skip: this question');
  await see(/^2 of/);
  await pressBack();
  await see(/^1 of/);
  await pressBack();
  expect(await screen.findByLabelText(/streak/)).toBeOnTheScreen();
});

test('Back asks before it drops a changed plan', async () => {
  const { learner, pathwayId } = await backend.learnerWithPathway();
  await launch(learner, `plan/${pathwayId}`);
  await press('Sunday');
  await pressBack();
  await press('Stay here');
  expect(screen.getByLabelText('Sunday')).toBeChecked();
});
