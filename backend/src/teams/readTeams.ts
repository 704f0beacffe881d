import { defineCallable, type Callable } from '@stepwell/domain/core/callable';
import { inspectionView, observationsView, staffView } from '@stepwell/domain/teams/recordViews';
import { evidenceView, needHelpView, workView } from '@stepwell/domain/teams/reviewViews';
import type { Team } from '@stepwell/domain/teams/team';
import { gridView, leaversView } from '@stepwell/domain/teams/trainingViews';
import {
  dashboardView,
  exportView,
  membershipView,
  membersView,
  myTeamsView,
  queueView,
  recordsView,
  standingsView,
  teamView,
} from '@stepwell/domain/teams/views';
import { z } from 'zod';
import type { AssessmentPorts } from '../assessments/ports';
import { endpoint, type Endpoint } from '../core/endpoint';
import { managedTeam, staffedTeam } from './access';
import { readInspection } from './inspection';
import { readDashboard, readExport, readMembers, readRecords, readStandings, readTeam } from './managerViews';
import { readMembership, readMyTeams } from './memberViews';
import { namedStaff } from './names';
import { readNeedHelp } from './needHelp';
import { readObservations } from './observations';
import { readEvidence, readQueue, readWork } from './reviews';
import { readGrid, readLeavers } from './trainingViews';

type ViewInput = z.ZodObject<{ view: z.ZodLiteral<string> }>;

export function makeReadTeams(ports: AssessmentPorts) {
  /** The reply goes through the view's schema, which drops every field that it does not name. */
  function open<Input extends z.ZodType, Output extends z.ZodType>(
    view: Callable<Input, Output>,
    read: (uid: string, input: z.output<Input>) => Promise<z.input<Output>>,
  ): Endpoint {
    return endpoint<Callable<Input>>(view, async ({ uid }, input) =>
      view.output.parse(await read(uid, input)),
    );
  }

  const behind =
    (allowed: typeof managedTeam) =>
    <Input extends z.ZodType<{ teamId: string }>, Output extends z.ZodType>(
      view: Callable<Input, Output>,
      read: (
        ports: AssessmentPorts,
        team: Team,
        input: z.output<Input>,
        uid: string,
      ) => Promise<z.input<Output>>,
    ) =>
      open(view, async (uid, input) => read(ports, await allowed(ports.db, uid, input.teamId), input, uid));
  const forManager = behind(managedTeam);
  const forStaff = behind(staffedTeam);

  const views: Record<string, Endpoint> = {
    myTeams: open(myTeamsView, (uid) => readMyTeams(ports, uid)),
    membership: open(membershipView, (uid, { teamId }) => readMembership(ports, uid, teamId)),
    team: forStaff(teamView, readTeam),
    dashboard: forManager(dashboardView, readDashboard),
    grid: forManager(gridView, readGrid),
    leavers: forManager(leaversView, readLeavers),
    standings: forManager(standingsView, readStandings),
    members: forStaff(membersView, readMembers),
    records: forManager(recordsView, readRecords),
    export: forManager(exportView, readExport),
    inspection: forManager(inspectionView, readInspection),
    staff: forManager(staffView, async ({ db }, team) => ({ rows: await namedStaff(db, team) })),
    observations: open(observationsView, (uid, input) => readObservations(ports, uid, input)),
    needHelp: forManager(needHelpView, readNeedHelp),
    queue: forStaff(queueView, readQueue),
    work: forStaff(workView, readWork),
    evidence: forStaff(evidenceView, readEvidence),
  };
  const inputs = Object.values(views).map(({ callable }) => callable.input) as [ViewInput, ...ViewInput[]];
  const anyView = defineCallable({
    name: teamView.name,
    input: z.discriminatedUnion('view', inputs),
    output: z.unknown(),
    timeoutSeconds: evidenceView.timeoutSeconds,
  });
  return endpoint(anyView, async (caller, input) => views[input.view]?.run(caller, input));
}
