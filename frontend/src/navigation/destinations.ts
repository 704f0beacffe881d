/** The Home tabs. They also open the menu, in the same order. */
export const TABS = [
  { name: 'Home', label: 'Home', icon: 'home' },
  { name: 'Pathway', label: 'Pathway', icon: 'footsteps' },
  { name: 'Assessments', label: 'Assessments', icon: 'ribbon' },
  { name: 'MindPalace', label: 'Mind Palace', icon: 'git-network' },
] as const;

/** The menu's groups. The order never changes, for any learner or on any screen. */
export const MENU = [
  TABS,
  [
    { name: 'GoalSearch', label: 'Find a goal', icon: 'search' },
    { name: 'Tutors', label: 'Tutors', icon: 'happy' },
    { name: 'HowILearn', label: 'How I learn', icon: 'bulb' },
    { name: 'Achievements', label: 'Achievements', icon: 'trophy' },
    { name: 'Record', label: 'My record', icon: 'document-text' },
    { name: 'Teams', label: 'Teams', icon: 'people' },
  ],
  [
    { name: 'Settings', label: 'Settings', icon: 'settings' },
    { name: 'Help', label: 'Help', icon: 'help-buoy' },
  ],
] as const;

export type Destination = (typeof MENU)[number][number];

export const isTab = (name: string) => TABS.some((tab) => tab.name === name);
