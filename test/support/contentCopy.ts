import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { dump, load } from 'js-yaml';
import { checkContent } from '../../scripts/content/checkContent';
import { CONTENT_FOLDER, describeFaults } from '../../scripts/content/contentFolder';
import { openLibrary } from '../../scripts/content/library';
import { loadCourse } from '../../scripts/content/loadCourse';
import { checkGuessing } from '../../scripts/content/rules/guessingRules';

/** A copy of the content folder that one test may edit. */
export function contentCopy() {
  const root = mkdtempSync(join(tmpdir(), 'content'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  cpSync(CONTENT_FOLDER, root, { recursive: true });
  const write = (file: string, text: string) => writeFileSync(join(root, file), text);
  return {
    write,
    edit(file: string, change: (data) => unknown) {
      const data = existsSync(join(root, file)) ? load(readFileSync(join(root, file), 'utf8')) : {};
      change(data);
      write(file, dump(data));
    },
    load: (slug: string) => loadCourse(slug, openLibrary(root)),
    warnings: (slug: string) =>
      describeFaults(checkContent([slug], openLibrary(root), [checkGuessing]).warnings),
    faults: (...slugs: string[]) => describeFaults(checkContent(slugs, openLibrary(root)).faults),
  };
}
