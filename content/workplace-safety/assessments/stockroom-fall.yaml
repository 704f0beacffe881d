type: staged
title: A fall in the stockroom
concepts: [reporting, fire-safety/evacuation]
minutes: 6
situation: You work in a supermarket in Luton. You hear a crash from the stockroom.
stages:
  - id: find
    text: Anna has fallen from a stepladder. She is awake, and her leg is bent oddly. Nothing is above her, but a tall stack leans by the door.
    ask: What do you do first?
    diagram:
      kind: scene
      title: The stockroom
      backdrop: warehouse
      things: [ladder-broken, boxes-leaning, first-aid-kit, exit]
    choices:
      - best: Check for danger, and keep clear of the stack.
        follows: You reach her safely, and warn others about the boxes.
        next: help
      - wrong: Run straight to her by the shortest way.
        follows: You brush the stack, and a box just misses you.
        next: box
  - id: box
    text: You are not hurt. Other staff are coming towards the door.
    next: help
    choices:
      - best: Warn them, and report the near miss later.
        follows: They come in by the other door.
      - wrong: Say nothing, because the box did not hit you.
        follows: The rest of the stack could fall on them.
  - id: help
    text: Anna is in great pain. She asks you to help her up.
    next: scene
    choices:
      - best: Keep her still. Call 999 and the first aider.
        follows: The crew find that her leg is broken.
      - unsafe: Lift her onto a chair, so that she is more comfortable.
        follows: Moving her makes the break worse.
  - id: scene
    text: The ambulance has gone. A colleague wants to throw the broken stepladder away.
    next: record
    choices:
      - best: Label it, and keep it for the investigation.
        follows: The manager finds the same fault on two more stepladders.
      - fair: Take a photo, and then let him put it in the skip.
        follows: Nobody will use it, but it cannot now be examined.
      - unsafe: Put it back with the others.
        follows: Someone else will climb it tomorrow.
  - id: record
    text: The manager will make the RIDDOR report. She asks you to write what you know.
    ask: What do you write?
    next: alarm
    choices:
      - best: '"At 3:10 I found Anna on the floor. One step was snapped."'
        follows: These facts help to find the cause.
      - wrong: '"Anna was probably rushing again, as she usually does on Fridays."'
        follows: This is a guess, and it hides the real cause.
  - id: alarm
    text: While you are writing, the fire alarm sounds.
    choices:
      - best: Leave now by the nearest safe exit.
        follows: You are counted at the assembly point, and finish the record later.
      - unsafe: Finish the record first, while it is fresh in your mind.
        follows: If the fire is real, your way out may be gone by then.
