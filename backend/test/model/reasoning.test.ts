import { withoutReasoning } from '@stepwell/backend/model/reasoning';
import { expect, it } from 'vitest';

it.each([
  'Is it NEEDS_SUPPORT? No.\n</think>\n\nTry 10% first.',
  '<thinking>Not CANNOT_ANSWER.</thinking><answer>Try 10% first.</answer>',
  '<reasoning effort="low">It is 8. <reflection>Is it?</reflection> Yes, 8.</reasoning> Try 10% first.',
  'It is 8. <reflection>Is it?</reflection> Yes, 8.</think> Try 10% first.',
  '[THINK]It is 8.[/THINK]Try 10% first.',
  '<seed:think>It is 8.</seed:think>Try 10% first.',
  '<|channel|>analysis<|message|>It is 8.<|end|><|start|>assistant<|channel|>final<|message|>Try 10% first.<|return|>',
  'Try 10% <THINK>so 8</THINK>first.',
  'Try 10% first. <think>Then they get 8, and',
])('shows only the answer in %j', (reply) => {
  expect(withoutReasoning(reply)).toBe('Try 10% first.');
});

it.each(['3 < 4 and 5 > 2. Use <b>bold</b> in HTML.', '{"quote":"I typed </think> and <think> here"}'])(
  'leaves %j whole, with or without reasoning before it',
  (answer) => {
    expect([answer, `Hm.</think>${answer}`].map(withoutReasoning)).toEqual([answer, answer]);
  },
);
