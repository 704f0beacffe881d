type: staged
title: A bad night in the kitchen
concepts: [bleeding, burns, minor-injuries]
minutes: 6
situation: You are the first aider in a busy hotel kitchen.
stages:
  - id: cut
    text: A knife falls and cuts deep into Andre's forearm. Blood is pouring out. Nothing is in the wound. You have pulled on gloves.
    diagram:
      kind: scene
      title: The kitchen
      backdrop: kitchen
      things: [cook, sink, pan, first-aid-kit, fire-blanket]
    choices:
      - best: Press hard, and have someone call 999.
        follows: The flow slows under your hand. You bandage a pad on firmly.
        next: pale
      - unsafe: Hold his arm under the tap until the wound is clean.
        follows: The water washes away each clot. He loses a lot of blood.
        next: more
      - wrong: Lay a towel loosely over it.
        follows: The towel soaks through in seconds.
        next: more
  - id: more
    text: Blood is making a pool on the floor. A colleague has called 999.
    next: pale
    choices:
      - best: Press hard on the wound with a fresh pad.
        follows: At last the bleeding slows. You keep pressing.
      - unsafe: Pile more towels on top, and wait for the crew.
        follows: The towels hide the blood. The call handler has to tell you to press.
  - id: pale
    text: The bleeding is controlled. Andre is cold, clammy and thirsty.
    next: scald
    choices:
      - best: Lay him down and cover him.
        follows: You watch his breathing until the crew take over.
      - wrong: Sit him on a stool with some sweet tea.
        follows: He faints and is sick. He is in shock.
  - id: scald
    text: Later, hot stock splashes Mei's arm. The red patch is the size of a coin.
    next: nose
    choices:
      - best: Run cool water on it for 20 minutes.
        follows: You lay cling film on it afterwards. It heals well.
      - fair: Run cool water on it until the stinging eases.
        follows: She stops after 4 minutes. It blisters overnight.
      - wrong: Hold ice on it.
        follows: The ice damages the skin further.
  - id: nose
    text: At closing time, the porter has a nosebleed. He has not been hit.
    choices:
      - best: Have him lean forward and pinch the soft part.
        follows: It stops in 10 minutes. You record all three injuries and refill the kit.
      - wrong: Have him tip his head back.
        follows: He swallows blood and feels sick. It keeps bleeding.
