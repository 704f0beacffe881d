import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { press, see } from '../support/fingers';
import { backend, launch } from '../support/phone';

/** Does what the native stack does at the end of a swipe. */
function swipe() {
  const { props } = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onNativeDismissCancelled,
  ).at(-1);
  const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  report({ nativeEvent: { dismissCount: 1 } });
}

const pressBack = () =>
  act(async () => (Platform.OS === 'ios' ? swipe() : DeviceEventEmitter.emit('hardwareBackPress')));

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
