type: staged
title: The staff lunch
concepts: [choking, anaphylaxis]
minutes: 6
situation: Your team is sharing lunch in the office. You are the first aider today.
stages:
  - id: cough
    text: Martin starts to cough loudly. He says, “It is stuck.”
    next: silent
    choices:
      - best: Tell him to keep coughing.
        follows: You stay beside him and watch closely.
      - wrong: Hand him a large glass of water.
        follows: He splutters. Water cannot clear an airway.
      - wrong: Slap his back.
        follows: His own cough was doing more than your slap.
  - id: silent
    text: His cough goes silent. He holds his throat and cannot speak.
    diagram:
      kind: scene
      title: The lunch area
      backdrop: office
      things: [choking, first-aid-kit, clock, plant]
    choices:
      - best: Lean him forward and give back blows.
        follows: You give five, checking after each. It is still stuck.
        next: thrusts
      - unsafe: Reach down his throat to feel for the food.
        follows: You push it deeper. He goes limp, and you lower him to the floor.
        next: floor
  - id: thrusts
    text: Five back blows have not worked. Martin is still standing.
    choices:
      - best: Give up to 5 abdominal thrusts.
        follows: The third one clears it. You arrange a medical check straight away.
        next: allergy
      - unsafe: Leave him, and go to find a phone.
        follows: He has no air. When you return, he is on the floor.
        next: floor
  - id: floor
    text: Martin is unresponsive and not breathing. A colleague has called 999.
    next: allergy
    choices:
      - best: Start CPR.
        follows: The compressions move the food. He breathes, and the crew take him to hospital.
      - unsafe: Put him on his side and wait.
        follows: He still has no air. The call handler has to tell you to start CPR.
  - id: allergy
    text: An hour later, Suki eats some leftover cake. She wheezes and feels faint. Her two auto-injectors are in her coat, down the corridor.
    next: second
    choices:
      - best: Keep her down, send for them and call 999.
        follows: She uses one in her outer thigh. You note the time.
      - unsafe: Walk her down the corridor to her coat, holding her arm.
        follows: She collapses on the way. A colleague gives the injection and calls 999.
      - unsafe: Give her a hay fever tablet.
        follows: Her throat swells. A colleague fetches an injector, uses it and calls 999.
  - id: second
    text: Five minutes after the injection, Suki is no better.
    choices:
      - best: Use the second injector.
        follows: Her breathing eases. She stays down until the crew arrive.
      - unsafe: Save the second one for the crew.
        follows: The crew carry their own. She gets much worse while you wait.
