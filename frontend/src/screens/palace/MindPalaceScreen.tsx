import { Waiting } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { EmptyPalace } from '../../components/palace/EmptyPalace';
import { Explorer } from '../../components/palace/Explorer';
import { TITLE } from '../../components/palace/wording';
import { usePalace } from '../../hooks/palace/usePalace';

export function MindPalaceScreen() {
  const arranged = usePalace();
  if (!arranged.data) {
    return (
      <Screen title={TITLE} frame="wide" instruction="Wait for your Mind Palace to open.">
        <Waiting source={arranged} skeleton={[48, 440, 48]} />
      </Screen>
    );
  }
  return arranged.data.palace.concepts.length > 0 ? <Explorer arranged={arranged.data} /> : <EmptyPalace />;
}
