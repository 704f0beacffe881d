export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

/** The least height and width of anything that can be pressed. */
export const TARGET = 48;

export const layout = { column: 640, wideColumn: 1040, sidebar: 280, sidebarFrom: 900 } as const;
