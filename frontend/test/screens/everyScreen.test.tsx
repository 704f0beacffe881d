import { screen } from '@testing-library/react-native';
import { CLEAN_START, HAZARD_SURVEY, SANDWICH_SHOP } from '../../../dev/seed/teamWork';
import { ADDRESSES } from '../../src/navigation/addresses';
import { LEARNER_SCREENS } from '../../src/screens/learnerScreens';
import { WELCOME_SCREENS } from '../../src/screens/welcomeScreens';
import { settle } from '../support/fingers';
import { ask, backend, launch } from '../support/phone';

let scene: Awaited<ReturnType<typeof backend.learnerWithEverything>>;
let paramsFor: (name: string) => Record<string, string>;

beforeAll(async () => {
  scene = await backend.learnerWithEverything();
  const firstFound = async (tab: string) =>
    (await ask('call', scene.learner, 'searchCatalogue', { tab, query: 'food' })).results[0].id;
  const own = {
    Membership: { teamId: scene.joinedTeamId },
    PastJob: { goalRef: await firstFound('jobs') },
    SkillDetail: { skillId: await firstFound('skills') },
    EditProfile: { part: 'support' },
    Puzzles: { strength: 'patterns' },
  };
  paramsFor = (name) => ({
    ...scene.params,
    ...(ADDRESSES[name].path.startsWith('study/') && scene.selfStudy),
    ...own[name],
  });
});

async function expectToOpen(name, component, learner, params = {}) {
  await launch(
    learner,
    ADDRESSES[name].path.replace(/:(\w+)/g, (_, param) => encodeURIComponent(params[param])),
  );
  await settle();
  expect(screen.UNSAFE_queryAllByType(component)).toHaveLength(1);
  expect(
    screen.queryAllByText(/^(Something went wrong|That did not load|That result is not here)$/),
  ).toHaveLength(0);
}

test.each(Object.keys(WELCOME_SCREENS))('%s opens', (name) =>
  expectToOpen(name, LEARNER_SCREENS[name] ?? WELCOME_SCREENS[name], null),
);

test.each(Object.keys(LEARNER_SCREENS))('%s opens', (name) =>
  expectToOpen(name, LEARNER_SCREENS[name], scene.learner, paramsFor(name)),
);

test.each([SANDWICH_SHOP, HAZARD_SURVEY, CLEAN_START])(
  'an attempt at $assessmentId opens',
  ({ assessmentId }) =>
    expectToOpen('Attempt', LEARNER_SCREENS.Attempt, scene.learner, { ...scene.params, assessmentId }),
);
