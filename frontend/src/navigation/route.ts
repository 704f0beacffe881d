import type { FunctionComponent } from 'react';

type ScreenComponent<Params> = FunctionComponent<{ route: { params: Params } }>;

export interface Route<Params> {
  /** Its address on the web. Parameters are strings, so that every screen can be reloaded or bookmarked. */
  path: string;
  /** Shown in the browser's tab. */
  title: string;
  component: ScreenComponent<Params>;
}

/** One feature's screens, by name. */
export type Routes<ParamList> = { [Name in keyof ParamList]: Route<ParamList[Name]> };

export function route<Params>(
  path: string,
  title: string,
  component: ScreenComponent<Params>,
): Route<Params> {
  return { path, title, component };
}
