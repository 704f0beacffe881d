import { readFileSync } from 'node:fs';
import { helpFor } from '@stepwell/domain/tutors/helpFor';
import { z } from 'zod';
import { loadCourse } from '../../content/loadCourse';

const USAGE =
  'Usage: npm run -s eval:safeguarding -- FILE\nEach line of FILE is JSON, such as {"text": "a message"}.';
const lineSchema = z.object({ text: z.string() });

function messagesIn(file: string): string[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, place) => {
      try {
        return line.trim() ? lineSchema.parse(JSON.parse(line.trim())).text : [];
      } catch {
        throw new Error(`Line ${place + 1} of ${file} is not JSON with a "text".`);
      }
    });
}

try {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error(USAGE);
  const messages = messagesIn(file);
  const [lesson = null] = loadCourse('food-safety').parts.flatMap(({ part }) =>
    part.kind === 'lesson' ? part.lesson : [],
  );
  for (const text of messages) {
    const help = helpFor({
      characterId: 'coach',
      lesson,
      asked: null,
      messages: [{ role: 'learner', text }],
    });
    console.log(JSON.stringify({ help }));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
