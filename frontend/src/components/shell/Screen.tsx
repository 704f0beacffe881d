import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollView,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../navigation/useGo';
import { layout, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ShellContext } from './shellContext';
import { ReadAloud } from '../voice/ReadAloud';
import { Stack } from '../kit/Layout';
import { WhatToDo } from './WhatToDo';
import { ScreenHeader, ScreenTitle } from './ScreenHeader';
import { Scroller } from '../kit/Scroller';
import { SystemBack } from '../kit/SystemBack';
import { useFocusOnArrival } from '../kit/useFocusOnArrival';

export interface ScreenProps {
  title: string;
  /** Exactly what to do here. It is shown when explicit instructions are on. */
  instruction: string;
  /** What the header's read-aloud button says. It defaults to the instruction, and null removes the button. */
  speech?: string | null;
  /** Reads `speech` unasked, for learners who chose audio first. */
  autoplay?: boolean;
  /** Shows the back button. A function replaces what it does. */
  back?: boolean | (() => void);
  /** Takes the title's place in the header. The page then has its own first-level heading. */
  middle?: ReactNode;
  /** At most one more header button. */
  action?: ReactNode;
  /** Stays in view above the keyboard. It holds the screen's main button. */
  footer?: ReactNode;
  /** `fixed` gives the children the whole space with no padding, for a list or a drawing that scrolls itself. */
  frame?: 'column' | 'wide' | 'fixed';
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  scrollEnabled?: boolean;
  children: ReactNode;
}

/** The readable column, for the content of a `fixed` screen's own list. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: layout.column, alignSelf: 'center' };

export function Screen(props: ScreenProps) {
  const {
    title,
    instruction,
    speech = `${title}. ${instruction}`,
    autoplay,
    back,
    middle,
    action,
    footer,
    frame = 'column',
    scrollRef,
    onScroll,
    children,
  } = props;
  const { colours, cramped, explicitInstructions } = useTheme();
  const { openMenu, status, aboveTabs } = useContext(ShellContext);
  const insets = useSafeAreaInsets();
  const go = useGo();
  const start = useFocusOnArrival();

  const column = frame === 'wide' ? { ...COLUMN, maxWidth: layout.wideColumn } : COLUMN;
  const bottom = aboveTabs ? 0 : insets.bottom;
  const titleInPage = cramped && !middle;
  const opening = (titleInPage || explicitInstructions) && (
    <>
      {titleInPage && <ScreenTitle title={title} />}
      {explicitInstructions && <WhatToDo instruction={instruction} />}
    </>
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that is given back.
      keyboardVerticalOffset={-bottom}
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colours.page,
      }}
    >
      {typeof back === 'function' && <SystemBack onBack={back} />}
      <View ref={start} tabIndex={-1} style={column}>
        <ScreenHeader
          title={title}
          middle={middle}
          onMenu={openMenu}
          onBack={back === true ? go.back : back || undefined}
        >
          {status}
          {action}
          {speech !== null && <ReadAloud label="Read this screen aloud" text={speech} autoplay={autoplay} />}
        </ScreenHeader>
      </View>
      {frame === 'fixed' ? (
        <Stack grow gap="sm" style={{ paddingBottom: footer ? 0 : bottom }}>
          {opening && <Stack style={[column, { paddingHorizontal: space.lg }]}>{opening}</Stack>}
          {children}
        </Stack>
      ) : (
        <Scroller
          scrollEnabled={props.scrollEnabled}
          ref={scrollRef}
          onScroll={onScroll}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <Stack
            gap="lg"
            style={[
              column,
              {
                flexGrow: 1,
                padding: space.lg,
                paddingTop: space.sm,
                paddingBottom: space.xl + (footer ? 0 : bottom),
              },
            ]}
          >
            {opening}
            {children}
          </Stack>
        </Scroller>
      )}
      {footer && (
        <View style={{ paddingBottom: bottom, borderTopWidth: 1, borderColor: colours.divider }}>
          <Stack gap="sm" style={[column, { paddingHorizontal: space.lg, paddingVertical: space.md }]}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
