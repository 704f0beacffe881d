type: staged
title: A morning at the hotel
concepts: [slips-and-falls, equipment, manual-handling/lifting]
minutes: 6
situation: You are setting up a meeting room at a hotel in York. The guests arrive in an hour.
stages:
  - id: spill
    text: Someone has knocked over a bucket of water in the corridor. A porter is nearby.
    diagram:
      kind: scene
      title: The corridor
      backdrop: office
      things: [spill, fire-door, plant, clock]
    choices:
      - best: Guard it while the porter fetches a mop.
        follows: You clean and dry the floor together.
        next: vacuum
      - fair: Put a sign beside it, and get on with the room.
        follows: People are warned, but the floor stays wet for an hour.
        next: vacuum
      - wrong: Step round it, because the cleaners spilt it.
        follows: A waiter comes round the corner and skids.
        next: skid
  - id: skid
    text: The waiter grabs the wall and stays up. He says, "No harm done."
    next: vacuum
    choices:
      - best: Dry the floor, and tell the manager.
        follows: She arranges for mopping to be done at quieter times.
      - wrong: Agree with him, and go back to your work.
        follows: The floor is still wet for the next person.
  - id: vacuum
    text: The vacuum cleaner has a split cable. You can see copper. Its test label is in date.
    next: banner
    choices:
      - best: Label it, report it and find another.
        follows: It is taken away for repair.
      - unsafe: Wrap the split in sticky tape, and use it.
        follows: Tape is not a repair. The cable could still give a fatal shock.
      - unsafe: Use it, because it has passed its test.
        follows: The damage came after the test. The wire is live.
  - id: banner
    text: A colleague is about to hang a banner. You see what he is standing on.
    next: water
    diagram:
      kind: scene
      title: The meeting room
      backdrop: office
      things: [standing-on-chair, ladder, ladder-broken, clock]
    choices:
      - best: Ask him to get down, and bring the sound stepladder.
        follows: He checks it and opens it fully. You label the broken one.
      - unsafe: Hold the chair still for him while he stretches up to the hook.
        follows: The seat swivels, and he falls against the table.
      - wrong: Say nothing, because it is his choice.
        follows: You have a duty to take care of others too.
  - id: water
    text: Six crates of bottled water must come from the far end of the building.
    choices:
      - best: Fetch a trolley, and load one crate at a time.
        follows: You keep each crate close, and the wheels do the rest.
      - wrong: Carry two at a time, stacked up in front of your face.
        follows: You strain your back, and cannot see the floor.
      - fair: Carry them one at a time.
        follows: Each lift is fine, but a trolley would save six long carries.
