import type { Listing } from './core/endpoint';
import type { Ports } from './ports';

/** Every callable, by its contract's name. Each is a process of its own, so nothing here imports a handler until it is called. */
export const ENDPOINTS: Record<string, Listing<Ports>> = {
  openAccount: { load: async () => (await import('./account/openAccount')).makeOpenAccount },
  exportData: { waitSeconds: 60, load: async () => (await import('./account/exportData')).makeExportData },
  deleteAccount: {
    waitSeconds: 120,
    load: async () => (await import('./account/deleteAccount')).makeDeleteAccount,
  },
  refreshEmail: { load: async () => (await import('./account/refreshEmail')).makeRefreshEmail },
  readClock: { load: async () => (await import('./account/readClock')).makeReadClock },
  readAiStatus: { load: async () => (await import('./account/readAiStatus')).makeReadAiStatus },

  readCatalogue: { load: async () => (await import('./catalogue/readCatalogue')).makeReadCatalogue },
  searchCatalogue: {
    memory: '1GiB',
    load: async () => (await import('./catalogue/search/searchCatalogue')).makeSearchCatalogue,
  },

  createPathway: { load: async () => (await import('./pathways/createPathway')).makeCreatePathway },
  removePathway: { load: async () => (await import('./pathways/removePathway')).makeRemovePathway },
  addWhatIsNew: { load: async () => (await import('./pathways/addWhatIsNew')).makeAddWhatIsNew },

  prepareCourse: {
    waitSeconds: 120,
    model: true,
    load: async () => (await import('./courses/prepareCourse')).makePrepareCourse,
  },
  getCourseParts: { load: async () => (await import('./courses/getCourseParts')).makeGetCourseParts },
  reportMistake: { load: async () => (await import('./courses/reports')).makeReportMistake },

  getQuiz: { load: async () => (await import('./assessments/getQuiz')).makeGetQuiz },
  markQuiz: { load: async () => (await import('./assessments/markQuiz')).makeMarkQuiz },
  markScenario: {
    waitSeconds: 90,
    model: true,
    load: async () => (await import('./assessments/markScenario')).makeMarkScenario,
  },
  fileEvidence: { load: async () => (await import('./assessments/fileEvidence')).makeFileEvidence },
  deleteEvidence: { load: async () => (await import('./assessments/deleteEvidence')).makeDeleteEvidence },

  tutorReply: {
    waitSeconds: 20,
    model: true,
    load: async () => (await import('./tutors/tutorReply')).makeTutorReply,
  },
  getCourseNotes: { load: async () => (await import('./tutors/getCourseNotes')).makeGetCourseNotes },

  joinTeam: { load: async () => (await import('./teams/joinTeam')).makeJoinTeam },
  changeTeam: { waitSeconds: 120, load: async () => (await import('./teams/changeTeam')).makeChangeTeam },
  readTeams: {
    waitSeconds: 120,
    memory: '1GiB',
    load: async () => (await import('./teams/readTeams')).makeReadTeams,
  },

  syncProgress: { load: async () => (await import('./progress/syncProgress')).makeSyncProgress },
};
