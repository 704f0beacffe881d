type: staged
title: After the storm
concepts: [height, ladders-and-scaffolds]
minutes: 6
situation: There was a gale last night. Your job today is to clear broken tiles from a scaffold.
stages:
  - id: tag
    text: The scaffold's tag shows an inspection four days ago.
    diagram:
      kind: scene
      title: At the foot of the scaffold
      backdrop: site
      things: [sign-warning, sign-hard-hat, worker, boxes]
    choices:
      - best: Stay off, and ask for it to be inspected.
        follows: The inspector finds a loose guard rail. A scaffolder fixes it.
        next: ladder
      - unsafe: Go up, because four days is less than seven.
        follows: The gale came after that inspection. At the top, a rail swings loose.
        next: rail
  - id: rail
    text: You are on the platform, near the loose rail. There is a spanner in your pocket.
    next: ladder
    choices:
      - best: Go down, keep others off and report it.
        follows: A scaffolder repairs it, and the whole scaffold is inspected.
      - unsafe: Tighten the fitting yourself, and start work.
        follows: You cannot tell what else has moved. The manager calls you down for an inspection.
  - id: ladder
    text: The scaffold has now been passed as safe. You need a shovel, a brush and two buckets on the platform.
    next: tiles
    choices:
      - best: Send them up on the hoist, with its operator.
        follows: You climb with both hands free.
      - unsafe: Carry them all up the ladder in one trip.
        follows: You cannot keep three points of contact, and you nearly fall.
  - id: tiles
    text: The skip is right below you. The chute is at the far end of the platform.
    next: roof
    choices:
      - best: Carry the tiles to the chute.
        follows: It takes longer, and every piece lands in the skip.
      - unsafe: Shout a warning, and drop them in.
        follows: One tile bounces out and lands on the walkway.
  - id: roof
    text: Some tiles have landed on the old garage roof next door. It looks solid.
    next: steps
    choices:
      - best: Leave them, and tell your supervisor.
        follows: The roof is fragile. The tiles are reached from a powered platform.
      - unsafe: Step across, keeping to the line of the bolts.
        follows: The sheet cracks under your foot.
  - id: steps
    text: Back on the ground, you need steps for a two-minute job. The nearest pair is A. Pair B is in the store.
    diagram:
      kind: pictures
      title: Two stepladders
      things: [ladder-broken, ladder]
      labels:
        - A
        - B
    choices:
      - best: Label and report A, and fetch B.
        follows: Nobody else will climb the broken pair.
      - fair: Leave A where it is, and go to fetch B.
        follows: You are safe, but the next person may not look.
      - unsafe: Use A, and miss out the bad step.
        follows: You forget on the way down.
