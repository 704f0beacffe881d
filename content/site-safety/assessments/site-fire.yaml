type: staged
title: Fire in the timber store
concepts: [fire-safety/how-fire-works, fire-safety/evacuation, fire-safety/extinguishers]
minutes: 5
situation: You are labouring on a block of flats. You have had no hands-on extinguisher training.
stages:
  - id: sparks
    text: A fitter is about to use a grinder. There is sawdust and packaging where the sparks will land.
    diagram:
      kind: scene
      title: The ground floor
      backdrop: site
      things: [bin-overflowing, worker, extinguisher-water, call-point]
    choices:
      - best: Ask him to wait until the area is cleared.
        follows: You take away the fuel, and the job is done safely.
        next: smoke
      - wrong: Leave him to it, because sparks are not flames.
        follows: Sparks are heat. The packaging starts to smoke.
        next: smoulder
  - id: smoulder
    text: The fitter puts it out with an extinguisher. He says, "No need to mention this."
    next: smoke
    choices:
      - best: Tell the supervisor now.
        follows: She has the area watched, and replaces the extinguisher.
      - wrong: Agree, and hang the extinguisher back up.
        follows: Hidden embers may remain, and the extinguisher is half empty.
  - id: smoke
    text: That afternoon, you see flames as tall as you in the timber store.
    ask: What do you do first?
    next: leave
    choices:
      - best: Shout "Fire!" and set off the alarm.
        follows: Work stops on every floor.
      - unsafe: Fetch two extinguishers and go in.
        follows: The fire is far too big, and nobody has been warned.
  - id: leave
    text: Your phone and keys are in the cabin, beyond the smoke.
    next: count
    choices:
      - best: Leave them, and go to the assembly point.
        follows: You are there in a minute. The manager has called 999.
      - unsafe: Hold your breath and run through to get them.
        follows: You lose your way in the smoke, and only just get out.
  - id: count
    text: At the assembly point, you cannot see the painter. He was on the top floor.
    diagram:
      kind: pictures
      title: By the gate
      things: [sign-assembly]
    choices:
      - best: Tell the fire warden at once.
        follows: The firefighters know where to search.
      - unsafe: Go back in and shout up the stairs for him.
        follows: Now two people are missing.
