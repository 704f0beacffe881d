import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import { Failure } from '@stepwell/domain/core/failure';

export function fileProblem(file: string, cause: string): Failure {
  return new Failure('invalid', `${file}: ${cause}`);
}

/** The bytes of a UTF-8 file, without any byte order mark. */
export function readUtf8(file: string): Buffer {
  if (!existsSync(file)) throw fileProblem(file, 'this file is missing. Add it, or remove its folder.');
  const bytes = readFileSync(file);
  if (!isUtf8(bytes))
    throw fileProblem(file, 'this is not UTF-8 text. Save it again as UTF-8 ("CSV UTF-8" in Excel).');
  return bytes.toString('utf8', 0, 3) === '\uFEFF' ? bytes.subarray(3) : bytes;
}

export const readText = (file: string) => readUtf8(file).toString();

/** Runs a parser on a file's text, and names the file if the parser refuses it. */
export function parseFile<Result>(file: string, format: string, parse: (text: string) => Result): Result {
  const text = readText(file);
  try {
    return parse(text);
  } catch (error) {
    throw fileProblem(file, `this is not complete, valid ${format}. ${String(error)}`);
  }
}
