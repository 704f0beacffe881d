import { useAiConsent } from '../../hooks/ai/useAiConsent';
import { useAiQuestion } from '../ai/AiQuestion';
import { ListCard } from '../kit/Card';
import { SwitchRow } from '../kit/SwitchRow';

/** Switching it on shows the whole question again. Switching it off takes one press. */
export function AiSetting() {
  const [consent, save] = useAiConsent();
  const { hasModel, ask, sheet } = useAiQuestion();
  if (!hasModel && !consent) return null;
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="sparkles"
          hue="purple"
          title="AI replies and marking"
          detail={
            consent ? 'Your words can go to an outside AI provider.' : 'Your words are not sent to an AI.'
          }
          value={consent === true}
          onChange={(on) => (on ? ask(() => {}) : void save(false))}
        />
      </ListCard>
      {sheet}
    </>
  );
}
