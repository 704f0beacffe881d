import { useState } from 'react';
import { Waiting } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { EmptyPalace } from '../../components/palace/EmptyPalace';
import { Explorer } from '../../components/palace/Explorer';
import { TITLE } from '../../components/palace/wording';
import { usePalace } from '../../hooks/palace/usePalace';

export function MindPalaceScreen() {
  const [courseId, setCourseId] = useState<string | null>(null);
  const source = usePalace(courseId);
  if (!source.data) {
    return (
      <Screen title={TITLE} frame="wide" instruction="Wait for your Mind Palace to open.">
        <Waiting source={source} skeleton={[48, 440, 48]} />
      </Screen>
    );
  }
  if (source.data.arranged.palace.concepts.length === 0) return <EmptyPalace />;
  return <Explorer {...source.data} onChooseCourse={setCourseId} />;
}
