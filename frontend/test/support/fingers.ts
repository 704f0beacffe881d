import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { atLocalTime, localDateOf } from '@stepwell/domain/core/dates';
import {
  act,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const HOLDS_TEXT = /^(Text|RCTText|RCTVirtualText|TextInput)$/;
const LAYOUT = { x: 0, y: 0, width: 360, height: 520 };

const viewsIn = (root: ReactTestInstance) => root.findAll(({ type }) => typeof type === 'string');
const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && !!props.onClick);

const textIn = (view: ReactTestInstance): string =>
  view.children.map((child) => (typeof child === 'string' ? child : textIn(child))).join('');

// The library's own queries check every view for being hidden, which is too slow to poll a whole app with.
const showing = (matches: (props) => boolean) =>
  viewsIn(screen.UNSAFE_root).filter((view) => matches(view.props) && !isHiddenFromAccessibility(view));

export const labelled = (name: string | RegExp) =>
  showing(({ accessibilityLabel, 'aria-label': label = accessibilityLabel ?? '' }) =>
    typeof name === 'string' ? label === name : name.test(label),
  );

export function until<T>(wanted: string, find: () => T | undefined): Promise<T> {
  return waitFor(
    () => {
      const found = find();
      if (!found) throw new Error('Not yet');
      return found;
    },
    { onTimeout: () => new Error(`Waited for ${wanted}, but saw: ${textIn(screen.UNSAFE_root)}`) },
  );
}

const hasBareText = ({ children }: ReactTestInstance): boolean =>
  children.some(
    (child) => typeof child === 'string' || (typeof child.type !== 'string' && hasBareText(child)),
  );

/** What a browser forgives and a phone does not. */
function faultOf(view: ReactTestInstance): string | undefined {
  const type = String(view.type);
  if (/^[a-z]/.test(type)) return `the web element <${type}>`;
  if (!HOLDS_TEXT.test(type) && hasBareText(view)) return 'text outside Text';
  if (view.props.accessible && viewsIn(view).some((inner) => inner !== view && isControl(inner)))
    return 'a control that its accessible parent hides from VoiceOver';
}

export function expectFitForPhone() {
  const faulty = viewsIn(screen.UNSAFE_root).filter(faultOf);
  expect(faulty.map((view) => `${faultOf(view)}: ${textIn(view)}`)).toEqual([]);
}

/** Waits for the screen's data, then gives views a size, since drawings wait for one. */
export async function settle() {
  await until(
    'a loaded screen',
    () => showing(({ role }) => role === 'heading').length > 0 && labelled('Loading').length === 0,
  );
  const event = { nativeEvent: { layout: LAYOUT }, persist() {} };
  await act(async () => viewsIn(screen.UNSAFE_root).forEach(({ props }) => props.onLayout?.(event)));
  expectFitForPhone();
}

export async function press(name: string | RegExp) {
  const control = await until(`${name}`, () =>
    labelled(name).findLast((view) => isControl(view) && !view.props.accessibilityState?.disabled),
  );
  expectFitForPhone();
  await fireEventAsync.press(control);
}

export async function type(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export const see = (text: string | RegExp) => screen.findAllByText(text);

/** Answers Android's dialog, or turns the iPhone's wheels. */
export async function pickTime(label: RegExp, time: string) {
  const dialog = jest.mocked(DateTimePickerAndroid.open);
  await press(label);
  const picker =
    Platform.OS === 'android' ? dialog.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, atLocalTime(localDateOf(new Date()), time)));
}
