export interface NamedFile {
  /** With its extension. */
  name: string;
  mime: string;
}
