type: staged
title: A week on the shop floor
concepts: [seizures, sudden-illness]
minutes: 5
situation: You are the first aider in a large shop in Swindon.
stages:
  - id: fall
    text: On Monday, a customer goes stiff, falls and starts to jerk. She is alone.
    diagram:
      kind: scene
      title: By the tills
      backdrop: shop
      things: [collapsed, till, boxes, clock]
    choices:
      - best: Note the time and cushion her head.
        follows: You move the boxes away. The jerking stops after 2 minutes.
        next: still
      - unsafe: Put a pen between her teeth to protect her tongue.
        follows: The pen snaps and cuts her mouth.
        next: mouth
      - unsafe: Hold her arms and legs still.
        follows: You cannot stop it, and you injure her shoulder.
        next: still
  - id: mouth
    text: The jerking stops. She is breathing, but blood is gurgling in her mouth.
    next: speech
    choices:
      - best: Roll her on her side and call 999.
        follows: The blood drains out. You tell the crew about the pen.
      - unsafe: Keep her on her back, and rinse her mouth.
        follows: Blood and water run into her airway.
  - id: still
    text: She is drowsy and breathing normally. She has no medical card or bracelet.
    next: speech
    choices:
      - best: Turn her on her side and call 999.
        follows: It may be her first seizure. You stay until the crew come.
      - wrong: Turn her on her side, and go back to the till.
        follows: Nobody is watching her breathing, and no help is coming.
  - id: speech
    text: On Wednesday, your colleague Len drops a tin. His words are slurred. Five minutes later he says, “I am fine now.”
    next: chest
    choices:
      - best: Call 999, and note when it began.
        follows: The hospital finds a warning stroke, and treats him to prevent a larger one.
      - unsafe: Give him an aspirin and a break.
        follows: A stroke can be a bleed. He has no treatment, and the signs return.
      - unsafe: Tell him to see his GP if it happens again.
        follows: He has a larger stroke that night.
  - id: chest
    text: On Friday, a driver is grey and sweaty. His chest feels tight. He wants to finish his round.
    choices:
      - best: Sit him down and call 999.
        follows: The call handler asks about allergy and advises aspirin. You send for the AED.
      - unsafe: Tell him to drive himself straight to hospital.
        follows: His heart could stop while he is driving.
      - wrong: Give him water, and check in 20 minutes.
        follows: More heart muscle is damaged with each minute.
