type: staged
title: Your first morning on site
concepts: [site-hazards, method-statements, workplace-safety/reporting]
minutes: 6
situation: It is your first day as a labourer on a housing site in Wakefield. Your bus was late.
stages:
  - id: gate
    text: The induction has already started. A bricklayer says, "Skip it. I need blocks moving now."
    diagram:
      kind: pictures
      title: At the gate
      things: [sign-hard-hat, sign-no-access, worker]
    choices:
      - best: Sign in, and ask for an induction first.
        follows: The manager takes you through it. You learn the routes and the alarm.
        next: path
      - unsafe: Go with him, and catch up on it tomorrow.
        follows: You walk straight onto the vehicle route. A dumper brakes hard.
        next: dumper
  - id: dumper
    text: The dumper missed you by a metre. Nobody else saw.
    next: path
    choices:
      - best: Report the near miss, and have the induction.
        follows: The manager puts someone on the gate, so that it cannot happen again.
      - wrong: Keep quiet, because it is your first day.
        follows: The driver reports it. You are called in for your induction.
  - id: path
    text: On the way to your work area, you see this. The hole is beside the walkway.
    next: method
    diagram:
      kind: scene
      title: The walkway
      backdrop: site
      things: [hole, plank-with-nails, worker, boxes]
    choices:
      - best: Warn others, move the plank and report the hole.
        follows: A barrier is up within ten minutes.
      - fair: Move the plank, and walk carefully round the hole.
        follows: One hazard has gone. The more serious one is still there.
      - wrong: Leave both, as another firm made them.
        follows: Anyone could be hurt, whoever made them.
  - id: method
    text: Your supervisor hands you a method statement to sign. You do not understand step 3.
    next: change
    choices:
      - best: Ask her to show you step 3.
        follows: She walks you through it. Then you sign.
      - wrong: Sign it, and copy what the others do.
        follows: You have signed for a plan that you cannot follow.
  - id: change
    text: The method says to wheel the blocks along the east path. Scaffolders have now closed that path.
    next: cut
    choices:
      - best: Stop, and tell your supervisor.
        follows: She agrees a new route and briefs the team.
      - unsafe: Move their barrier, and go through quickly.
        follows: You are under people who are handling steel tubes.
      - wrong: Find your own way across the rough ground.
        follows: Nobody has checked that route. The barrow tips over.
  - id: cut
    text: Later, you cut your hand on a metal band. It is a small cut.
    choices:
      - best: See the first aider, and have it recorded.
        follows: It is cleaned and covered. The site orders proper band cutters.
      - fair: Wash it and put on a plaster from your own bag.
        follows: The cut is covered, but there is no record and nothing changes.
      - wrong: Wipe it on your trousers.
        follows: Dirt gets in, and it becomes infected.
