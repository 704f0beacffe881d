type: staged
title: A collapse in the warehouse
concepts: [primary-survey, cpr, recovery-position, first-aider]
minutes: 7
situation: You work in a warehouse in Stoke. You hear a crash. Dennis, who is 58, is lying on the floor. Your colleague Bea is nearby.
stages:
  - id: scene
    text: Dennis is not moving. A drill with bare wires lies against his arm. It is plugged in.
    next: call
    diagram:
      kind: scene
      title: The packing area
      backdrop: warehouse
      things: [collapsed, drill-damaged, socket, defibrillator, boxes]
    choices:
      - best: Switch off the power at the wall.
        follows: The drill is dead. You unplug it, and can now touch him safely.
      - unsafe: Kneel down and shake his shoulders.
        follows: The current throws you back. Bea switches off the power. You were lucky to survive.
      - wrong: Go to look for the site manager.
        follows: Bea calls you back and switches off the power. A minute has been lost.
  - id: call
    text: The power is off. You speak loudly and shake his shoulders. He does not respond.
    next: gasps
    choices:
      - best: Call 999 on speaker, and open his airway.
        follows: You check his breathing while the call connects.
      - fair: Check his breathing first, and then call 999.
        follows: You find out what you need, but the ambulance starts later than it could have.
      - wrong: Feel his neck and wrist until you find a pulse.
        follows: You cannot tell. After a minute, Bea calls 999.
  - id: gasps
    text: In 10 seconds, Dennis gives one noisy gasp.
    choices:
      - best: Start CPR, and send Bea for the AED.
        follows: You press hard and fast. Bea is back in a minute.
        next: aed
      - unsafe: Put him in the recovery position, as he is breathing.
        follows: Gasps are not normal breathing. No blood is reaching his brain.
        next: late
  - id: late
    text: The gasps stop. His lips are turning grey. The call handler asks, “Is he breathing normally?”
    next: aed
    choices:
      - best: Say no, roll him back and start CPR.
        follows: Blood starts to move again. Bea runs for the AED.
      - unsafe: Say that you will watch him for another minute.
        follows: The call handler tells you to start CPR now. His chance has fallen.
  - id: aed
    text: Bea opens the AED. You are giving compressions.
    next: after
    diagram:
      kind: pictures
      title: Two helpers
      things: [cpr, defibrillator]
    choices:
      - best: Keep pressing while she puts on the pads.
        follows: You stop only when it says to stand clear. It gives a shock.
      - fair: Stop, and help her with the pads.
        follows: It gives a shock, but his blood did not move for 40 seconds.
      - wrong: Tell her to stick the pads on top of his shirt.
        follows: The AED cannot read his heart. She has to start again before it shocks.
  - id: after
    text: The shock has been given. Dennis lies still.
    next: breathing
    choices:
      - best: Restart compressions at once.
        follows: After another minute, he groans and moves his arm.
      - unsafe: Wait to see if the shock has worked.
        follows: His brain gets no blood while you wait. Bea takes over CPR, and at last he moves.
  - id: breathing
    text: Dennis is now breathing normally. He does not answer you.
    choices:
      - best: Turn him on his side, with the pads on.
        follows: You watch his breathing until the crew arrive. Later you record it, and talk it over with Bea.
      - wrong: Take off the pads, and put the AED back in its cabinet.
        follows: His heart could stop again. The pads must stay on.
      - unsafe: Sit him up and give him water.
        follows: He cannot swallow, and the water goes into his lungs.
