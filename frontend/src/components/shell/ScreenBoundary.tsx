import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useIsShowing } from '../kit/useIsShowing';
import { space } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { COLUMN, Screen } from './Screen';
import { Skeleton } from '../kit/Skeleton';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const go = useGo();
  return (
    <Screen
      title="Stepwell"
      instruction="Press Try again. If this screen comes back, close Stepwell and open it again."
    >
      <EmptyState
        icon="construct"
        hue="amber"
        title="Something went wrong"
        message="This is our fault, not yours. Your saved work is safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      >
        {go.canGoBack() && <Button kind="quiet" label="Go back" onPress={go.back} />}
      </EmptyState>
    </Screen>
  );
}

export function ScreenSkeleton() {
  return (
    <View style={[COLUMN, { padding: space.lg, paddingTop: 64 }]}>
      <Skeleton />
    </View>
  );
}

/** Shows a skeleton while a screen's code loads, and a way back if the screen throws. */
export function ScreenBoundary({
  children,
  hideWhenCovered,
}: {
  children: ReactNode;
  hideWhenCovered?: boolean;
}) {
  // In a browser, a tab that is only behind another could still be reached with the keyboard.
  const hidden = !useIsShowing() && hideWhenCovered && Platform.OS === 'web';
  return (
    <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>
      <ErrorBoundary FallbackComponent={Crashed}>
        <Suspense fallback={<ScreenSkeleton />}>{children}</Suspense>
      </ErrorBoundary>
    </View>
  );
}
