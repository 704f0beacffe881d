type: staged
title: A day with the groundworks team
concepts: [plant, services, storage]
minutes: 6
situation: You are helping to lay a drain on a site in Telford. A digger is working nearby.
stages:
  - id: message
    text: You must give the digger driver a message. The quickest way is between the digger and a wall.
    diagram:
      kind: scene
      title: The work area
      backdrop: site
      things: [hole-fenced, sign-no-access, worker, sign-warning]
    choices:
      - best: Go round, and wave from outside the barrier.
        follows: She lowers the bucket, stops and signals you in.
        next: tape
      - unsafe: Slip through the gap while she is looking the other way.
        follows: The back of the digger swings, and brushes your vest.
        next: shaken
  - id: shaken
    text: You are not hurt. The driver never saw you.
    next: tape
    choices:
      - best: Report it as a near miss.
        follows: The gap is fenced off.
      - wrong: Keep it to yourself, and take more care.
        follows: The gap stays open for the next person.
  - id: tape
    text: You are digging by hand, under a permit. You uncover a black cable that is not on the plan.
    next: trench
    choices:
      - best: Stop, keep clear and tell your supervisor.
        follows: It is live. The permit is changed before work goes on.
      - unsafe: Lever it out of the way with your spade.
        follows: It is live. You are lucky that the cover holds.
  - id: trench
    text: Your level falls into a deep part of the trench. The supports are not in yet.
    next: spill
    choices:
      - best: Leave it until the trench is supported and inspected.
        follows: You get it back an hour later.
      - unsafe: Jump in for it, because the clay looks firm and dry today.
        follows: A slab of clay falls just behind you.
  - id: spill
    text: A drum of diesel is leaking from its tap, near a drain. There are no flames nearby, and you have gloves.
    diagram:
      kind: scene
      title: The fuel area
      backdrop: site
      things: [drum-leaking, sign-no-smoking, extinguisher-foam]
    choices:
      - best: Close the tap, use the spill kit and report it.
        follows: None of it reaches the drain.
      - fair: Go to look for your supervisor, and leave it running.
        follows: It is reported, but much more has leaked.
      - wrong: Hose it away.
        follows: The diesel reaches a stream.
