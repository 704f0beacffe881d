import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';
import type { Mood } from './portraits/face';
import { TutorPortrait } from './TutorPortrait';

interface Speaker {
  id: TutorId;
  mood?: Mood;
}

export function TutorBubble({
  id,
  mood,
  portrait,
  children,
}: Speaker & { portrait?: ReactNode; children: ReactNode }) {
  const { colours } = useTheme();
  return (
    <Row stacks role="group" aria-label={`${TUTORS[id].name} says`} gap="sm" align="flex-start">
      {portrait ?? <TutorPortrait id={id} size={40} mood={mood} />}
      <View style={[styles.bubble, styles.tutors, { backgroundColor: colours.hues.neutral.tint }]}>
        {children}
      </View>
    </Row>
  );
}

export function TutorSays({ text, ...speaker }: Speaker & { text: string }) {
  return (
    <TutorBubble {...speaker}>
      <Markdown text={text} variant="body" />
    </TutorBubble>
  );
}

/** The learner's words are shown exactly as typed, never as markdown. */
export function LearnerSays({ text }: { text: string }) {
  const { colours } = useTheme();
  return (
    <View
      role="group"
      aria-label="You said"
      style={[styles.bubble, styles.learners, { backgroundColor: colours.fill }]}
    >
      <Text tone="onFill">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.lg },
  tutors: { borderTopLeftRadius: space.xs },
  learners: { alignSelf: 'flex-end', maxWidth: '88%', borderBottomRightRadius: space.xs },
});
