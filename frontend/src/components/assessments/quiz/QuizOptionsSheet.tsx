import { minutesAllowed } from '@stepwell/domain/assessments/quizDraft';
import type { useQuizRun } from '../../../hooks/assessments/useQuizRun';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { Sheet } from '../../kit/Sheet';
import { SwitchRow } from '../../kit/SwitchRow';
import { VisualSwitch } from '../intro/QuizChoices';

/** The choices from before a quiz began, open at any time during it. */
export function QuizOptionsSheet({
  quiz,
  onClose,
}: {
  quiz: ReturnType<typeof useQuizRun>;
  onClose: () => void;
}) {
  const toAnswer = Math.max(1, quiz.questions.filter(({ answered }) => !answered).length);
  return (
    <Sheet
      title="Make it suit you"
      onClose={onClose}
      footer={<Button label="Back to my quiz" onPress={onClose} />}
    >
      <ListCard>
        {quiz.questions.some(({ shown }) => shown.scaffold) && (
          <VisualSwitch value={quiz.visual} onChange={quiz.setVisual} />
        )}
        <SwitchRow
          icon="timer"
          hue="amber"
          title="Use a timer"
          detail="It does not change your mark."
          value={quiz.secondsLeft !== null}
          onChange={(timed) => (timed ? quiz.addTime(minutesAllowed(toAnswer, 0)) : quiz.stopTimer())}
        />
      </ListCard>
    </Sheet>
  );
}
