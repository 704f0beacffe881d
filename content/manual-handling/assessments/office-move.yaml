type: staged
title: The office move
concepts: [lifting, aids]
minutes: 6
situation: Your team is moving to a room along the corridor. There are twelve boxes of files and one long table.
stages:
  - id: trolley
    text: You check the trolley. One wheel is loose. There is another trolley two floors down.
    diagram:
      kind: scene
      title: The old office
      backdrop: office
      things: [boxes, cabinet, fire-door, clock]
    choices:
      - best: Label it, report it and fetch the other one.
        follows: It costs five minutes. Nobody else will use the faulty one.
        next: lift
      - unsafe: Use it anyway, and push it slowly and carefully.
        follows: The wheel folds under the first load.
        next: tipping
      - fair: Leave it where it is, and fetch the other one.
        follows: You are safe, but the next person has no warning.
        next: lift
  - id: tipping
    text: The trolley leans, and the boxes start to slide towards you.
    next: lift
    diagram:
      kind: pictures
      title: The load
      things: [boxes-leaning]
    choices:
      - best: Step clear and warn others.
        follows: The files spill, but nobody is hurt. You fetch the other trolley.
      - unsafe: Reach out and catch them.
        follows: The sudden weight wrenches your shoulder. A colleague fetches the other trolley.
  - id: lift
    text: The next box is on the floor. It weighs 7 kg. The good trolley is behind you.
    ask: How do you lift it?
    next: load
    diagram:
      kind: pictures
      title: Two ways to start
      things: [lift-bad, lift-good]
      labels:
        - A
        - B
    choices:
      - best: Like B, then step round to the trolley.
        follows: The box stays close, and your back does not twist.
      - wrong: Like B, then turn at the waist to save time.
        follows: The lift was good, but the twist strains your lower back.
      - wrong: Like A, because the box is light.
        follows: Your back lifts your upper body as well as the box.
  - id: load
    text: All twelve boxes are within the trolley's safe working load. But the stack would be higher than your eyes.
    next: table
    choices:
      - best: Make two trips, with the heavy boxes low.
        follows: You can see ahead. You stop easily when someone steps out.
      - wrong: Take them all, and pull the trolley behind you.
        follows: You twist as you walk, and the top box falls off.
  - id: table
    text: Chris will help with the table. He grabs one end and says, "Come on, then."
    choices:
      - best: Agree the route, the leader and the signals first.
        follows: You lift and lower together, and the table goes through the door first time.
      - wrong: Pick up your end quickly, so that he is not kept waiting.
        follows: He sets off before you have a grip. Your fingers hit the door frame.
      - unsafe: Tell him that you can manage it alone.
        follows: The table is too long to control. It swings, and pulls you off balance.
