import { courseModel, dataIn } from './courseModel';
import type { ModelRequest, ScriptedReply } from './modelServer';

export const TUTOR_REPLY = 'Divide the price by ten. What is 10% of £30?';

/** A responder that does each of the model check's jobs correctly, from what it can see of the prompt. */
export function ableModel(): (request: ModelRequest) => ScriptedReply {
  const write = courseModel();
  return (request) => {
    const { text } = request;
    if (text.includes('two code words'))
      return text.match(/(?<=code word is )\w+/g)?.join(' ') ?? 'Which words?';
    if (text.includes('{"ready":true}')) return { json: { ready: true } };
    if (text.includes('10% of a price')) return TUTOR_REPLY;
    const answer = dataIn(request, 'answer');
    if (!answer) return write(request);
    return { json: { criteria: [{ id: 'method', marks: 10, quotes: [answer] }], confidence: 0.9 } };
  };
}
