type: staged
title: Closing time at the shop
concepts: [how-fire-works, prevention]
minutes: 6
situation: You work in a homeware shop in Derby. It closes in half an hour. Your manager asks you to check the back rooms.
stages:
  - id: exit
    text: Today's delivery is stacked in front of the fire exit. The boxes are light. Customers are still in the shop.
    diagram:
      kind: scene
      title: The stockroom
      backdrop: warehouse
      things: [exit-blocked, sign-exit, call-point, extinguisher-water]
    choices:
      - best: Move the boxes now, and tell your manager.
        follows: The exit is clear in five minutes. She marks out a space for deliveries.
        next: staff-room
      - wrong: Leave a note for the morning staff to move them.
        follows: The exit stays blocked while people are in the building.
        next: challenged
      - unsafe: Take down the exit sign, so that nobody goes that way.
        follows: Now the back of the shop has no way out at all.
        next: challenged
  - id: challenged
    text: Your manager sees the boxes. She asks, "If a fire started by the front door, how would we get out?"
    next: staff-room
    choices:
      - best: Agree, and clear the exit with her.
        follows: The shop has two signed ways out again.
      - wrong: Say that people could move the boxes if they had to.
        follows: In smoke, they could not even see the boxes. She clears the exit herself.
  - id: staff-room
    text: In the staff room, a wet towel is drying on the heater. The adaptor on the wall feels hot.
    next: battery
    diagram:
      kind: scene
      title: The staff room
      backdrop: office
      things: [heater-covered, socket-overloaded, smoke-alarm, bin]
    choices:
      - best: Switch both off, move the towel and report the adaptor.
        follows: You have separated the heat from the fuel. The adaptor is found to be scorched inside.
      - fair: Move the towel and turn off the heater, but leave the adaptor.
        follows: One danger has gone. The adaptor is still overheating.
      - wrong: Open a window, so that the room cools down.
        follows: The heat and the fuel are still together, and now they have more air.
  - id: battery
    text: Kyle is charging his e-bike battery in the corridor. Its case is bulging. He wants to leave it on overnight.
    next: rubbish
    choices:
      - best: Ask him to switch it off now, and tell the manager.
        follows: She keeps people away from it and gets advice on safe disposal.
      - unsafe: Move it to the staff room sofa, and let it charge there.
        follows: A damaged battery is now charging on something that burns.
      - unsafe: Let it charge, because he is using the right charger.
        follows: No charger makes a swollen battery safe. It is on the escape route too.
  - id: rubbish
    text: The last job is a pile of flat cardboard. The locked bin is across the yard, and it is raining.
    choices:
      - best: Take it to the bin, and lock the lid again.
        follows: There is nothing by the building for anyone to set alight.
      - wrong: Lean it against the back wall, under the porch.
        follows: Dry cardboard by a wall is an easy target for arson.
      - wrong: Leave it in the corridor until the rain has stopped.
        follows: You have put fuel on the escape route.
