import { screen } from '@testing-library/react-native';
import { CLEAN_START, HAZARD_SURVEY, SANDWICH_SHOP } from '../../../dev/seed/teamWork';
import * as later from '../../src/later';
import { LEARNER_ROUTES } from '../../src/navigation/routes';
import { welcomeRoutes } from '../../src/screens/welcome/routes';
import { WelcomeScreen } from '../../src/screens/welcome/WelcomeScreen';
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
  paramsFor = (name) => ({ ...scene.params, ...own[name] });
});

async function expectToOpen({ path, component }, learner, params = {}) {
  await launch(
    learner,
    path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name])),
  );
  await settle();
  expect(screen.UNSAFE_queryAllByType(component)).toHaveLength(1);
  expect(screen.queryAllByText(/^(Something went wrong|That did not load)$/)).toHaveLength(0);
}

test.each(Object.keys(welcomeRoutes))('%s opens', (name) =>
  expectToOpen({ ...welcomeRoutes[name], component: later[`${name}Screen`] ?? WelcomeScreen }, null),
);

test.each(Object.keys(LEARNER_ROUTES))('%s opens', (name) =>
  expectToOpen(LEARNER_ROUTES[name], scene.learner, paramsFor(name)),
);

test.each([SANDWICH_SHOP, HAZARD_SURVEY, CLEAN_START])(
  'an attempt at $assessmentId opens',
  ({ assessmentId }) =>
    expectToOpen(LEARNER_ROUTES.Attempt, scene.learner, { ...scene.params, assessmentId }),
);
