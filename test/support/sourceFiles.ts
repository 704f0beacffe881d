import { readdirSync, readFileSync } from 'node:fs';

/** Each source file in these folders, as [path, text]. */
export function sourceFiles(...folders: string[]) {
  return folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => [`${folder}/${file}`, readFileSync(`${folder}/${file}`, 'utf8')]),
  );
}
