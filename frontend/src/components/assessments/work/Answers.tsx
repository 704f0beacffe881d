import { MAX_TEXT_LENGTH } from '@stepwell/domain/assessments/attempt';
import { wordCountOf } from '@stepwell/domain/assessments/completeness';
import { countOf } from '@stepwell/domain/core/wording';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { DictationField } from '../../voice/DictationField';

const NEARLY_FULL = 200;

function tallyOf(text: string): string {
  const room = MAX_TEXT_LENGTH - text.length;
  const size =
    room < NEARLY_FULL ? `Room for ${countOf(room, 'more character')}` : countOf(wordCountOf(text), 'word');
  return `${size} · Saved as you write`;
}

interface AnswersProps {
  prompts: string[];
  texts: string[];
  noSpellchecker?: boolean;
  onChange: (texts: string[]) => void;
}

/** A box to type or speak into for each question. */
export function Answers({ prompts, texts, noSpellchecker, onChange }: AnswersProps) {
  const all = prompts.map((_, place) => texts[place] ?? '');
  return prompts.map((prompt, place) => (
    <Stack key={prompt} gap="sm">
      <Text variant="strong">{prompt}</Text>
      <DictationField
        label={prompt}
        hideLabel
        {...(noSpellchecker && { spellCheck: false, autoCorrect: false, autoCapitalize: 'none' })}
        placeholder="Type, or press the microphone"
        lines={prompts.length === 1 ? 9 : 4}
        maxLength={MAX_TEXT_LENGTH}
        value={all[place] ?? ''}
        onChangeText={(text) => onChange(all.map((other, index) => (index === place ? text : other)))}
      />
      <Text variant="caption" tone="quiet">
        {tallyOf(all[place] ?? '')}
      </Text>
    </Stack>
  ));
}
