import { act, fireEventAsync, renderAsync, screen, waitFor, within } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DiagramView } from '../../src/components/diagrams/DiagramView';
import { Button } from '../../src/components/kit/Button';
import { Screen } from '../../src/components/shell/Screen';
import { Sheet } from '../../src/components/kit/Sheet';
import { TextField } from '../../src/components/kit/TextField';
import { ToastProvider, useToast } from '../../src/components/kit/Toast';
import { NumberAnswer } from '../../src/components/questions/inputs/TypedAnswer';
import { createAppStore } from '../../src/state/store';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { expectFitForPhone, press, settle } from '../support/fingers';
import { backend } from '../support/phone';

const HOME_BAR = 34;
const KEYBOARD = { screenX: 0, screenY: 300, width: 360, height: 220 };

const show = (children: ReactNode) =>
  renderAsync(
    <Provider store={createAppStore().store}>
      <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: HOME_BAR, left: 0 }}>
        <ThemeProvider>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </SafeAreaInsetsContext>
    </Provider>,
  );

const keyboard = (change: 'Show' | 'Hide') =>
  act(async () => {
    for (const moment of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates: KEYBOARD });
  });

test('the footer rises onto the keyboard, and the field being typed in scrolls into sight', async () => {
  await show(
    <Screen
      title="Reflect"
      instruction="Write."
      speech={null}
      footer={<Button label="Send" onPress={jest.fn()} />}
    >
      <TextField label="Answer" lines={9} />
    </Screen>,
  );
  await settle();
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const scroller = screen.UNSAFE_getByType(ScrollView).instance;
  scroller.getNativeScrollRef = () => ({ measureInWindow: (report) => report(0, 20, 360, 220) });
  jest.mocked(View.prototype.measureInWindow).mockImplementation((report) => report(0, 250, 360, 200));

  await fireEventAsync(screen.getByLabelText('Answer'), 'focus');
  await keyboard('Show');
  expect(frame()).toHaveStyle({ paddingBottom: KEYBOARD.height - HOME_BAR });
  expect(screen.getByLabelText('Answer')).toHaveStyle({ minHeight: 200, maxHeight: 200 });
  await waitFor(() => expect(scroller.scrollTo).toHaveBeenCalledWith({ y: 218, animated: false }));

  await keyboard('Hide');
  expect(frame()).toHaveStyle({ paddingBottom: 0 });
});

function NumberQuestion() {
  const [response, setResponse] = useState<string[]>([]);
  return <NumberAnswer question={{ type: 'number' }} response={response} onChange={setResponse} />;
}

test.each([
  ['−2.5', ['Minus sign', '2', 'Decimal point', '5']],
  ['3/4', ['3', 'Fraction bar', '4']],
])('%s can be entered on the maths keypad', async (answer, keys) => {
  await show(<NumberQuestion />);
  const box = await screen.findByLabelText('Your answer');
  for (const key of keys) await press(key);
  expect(box).toHaveDisplayValue(answer);
});

function InviteSheet() {
  const toast = useToast();
  return (
    <Sheet title="Invite" onClose={jest.fn()}>
      <Button label="Copy" onPress={() => toast.show('Code copied.')} />
    </Sheet>
  );
}

test('a toast is drawn inside an open sheet, which would otherwise cover it', async () => {
  await show(<InviteSheet />);
  await press('Copy');
  expect(await screen.findAllByText('Code copied.')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Code copied.')).toBeOnTheScreen();
});

function Account() {
  const toast = useToast();
  const [inviting, setInviting] = useState(false);
  return (
    <>
      <Button label="Save" onPress={() => toast.show('Saved.')} />
      <Button label="Delete" onPress={() => toast.showAfterSignOut('Deleted.')} />
      <Button label="Open" onPress={() => setInviting(true)} />
      {inviting && <InviteSheet />}
    </>
  );
}

function SignedIn() {
  const [signedIn, setSignedIn] = useState(true);
  return (
    signedIn && (
      <ToastProvider>
        <Account />
        <Button label="Sign out" onPress={() => setSignedIn(false)} />
      </ToastProvider>
    )
  );
}

test('an earlier toast stays behind a sheet that opens', async () => {
  await show(<Account />);
  await press('Save');
  await press('Open');
  expect(screen.getByText('Saved.', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(Sheet)).queryByText('Saved.')).toBeNull();
});

test('an account’s toasts go when it signs out', async () => {
  await show(<SignedIn />);
  await press('Delete');
  await press('Save');
  expect(screen.getByText('Saved.')).toBeOnTheScreen();
  await press('Sign out');
  expect(screen.queryByText('Saved.')).toBeNull();
  expect(screen.getByText('Deleted.')).toBeOnTheScreen();
});

test('each kind of diagram draws with native SVG', async () => {
  const blocks = ['functional-maths', 'food-safety', 'team-leading']
    .flatMap(backend.partsOf)
    .flatMap((part) => part.lesson?.blocks ?? []);
  // Tables and documents are real text, not pictures.
  const diagrams = blocks
    .flatMap((block) => block.diagram ?? [])
    .filter(({ kind }) => !['table', 'document'].includes(kind));
  const kinds = new Map(diagrams.map((diagram) => [`${diagram.kind} ${diagram.style}`, diagram]));
  await show([...kinds].map(([kind, diagram]) => <DiagramView key={kind} diagram={diagram} />));
  expect(kinds.size).toBeGreaterThan(7);
  expect(await screen.findAllByRole('img')).toHaveLength(kinds.size);
  expectFitForPhone();
});

test.each([
  ['text outside Text', () => <View>{0}</View>],
  ['the web element', () => <div />],
  [
    'hides from VoiceOver',
    () => (
      <View accessible>
        <Button label="Open" onPress={jest.fn()} />
      </View>
    ),
  ],
])('the check that every screen gets does report %s', async (fault, Faulty) => {
  await show(
    <View testID="faulty">
      <Faulty />
    </View>,
  );
  await screen.findByTestId('faulty');
  expect(expectFitForPhone).toThrow(fault);
});
