type: staged
title: A hard first three months
concepts: [objectives, delegation, conflict]
minutes: 6
situation: You lead a team in a parts store. Jay joined ten weeks ago. His orders have many more errors than the standard allows.
stages:
  - id: first
    text: A colleague, Bel, says, "Jay is useless. I am tired of fixing his work."
    diagram:
      kind: scene
      title: The parts store
      backdrop: warehouse
      things: [clock, boxes, worker-no-hat, cabinet, screen-locked]
    choices:
      - best: Check the records, and then ask Jay about them in private.
        follows: He says that nobody showed him the new part codes.
        next: plan
      - wrong: Remind the whole team, with Jay there, that carelessness will not be accepted.
        follows: Everyone knows who you mean. Jay and Bel argue that afternoon.
        next: row
  - id: row
    text: Jay and Bel have stopped speaking.
    next: plan
    choices:
      - best: Hear each of them alone, and then together.
        follows: Bel needs to leave on time. Jay was never shown the new codes.
      - wrong: Tell them both to be adults and to sort it out themselves.
        follows: The errors continue. A week later, you learn that Jay was never shown the new codes.
  - id: plan
    text: Jay makes about 12 errors a week. You meet to agree a plan.
    next: hand
    choices:
      - best: Training this week, and under 3 errors a week by the 30th.
        follows: He knows the target, the help and the date.
      - wrong: A written warning now, so that he knows how serious this is.
        follows: This is capability, and there has been no fair process.
      - fair: Training, and a request to do his best.
        follows: The training helps, but neither of you can tell when he has succeeded.
  - id: hand
    text: Bel agrees to train Jay.
    choices:
      - best: Agree the result, free some of her time and set a checkpoint.
        follows: Jay reaches the standard, and Bel finds that she likes teaching.
      - wrong: Tell her that Jay's results are now her problem and not yours.
        follows: You are still accountable, and she has no time to do it.
