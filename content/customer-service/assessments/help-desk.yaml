type: staged
title: An afternoon on the help desk
concepts: [data-protection/handling, measuring]
minutes: 6
situation: You answer calls for a broadband firm. Your targets are short calls, and problems solved first time.
stages:
  - id: who
    text: A caller wants the new address on his partner's account. He is not named on it.
    diagram:
      kind: scene
      title: The help desk
      backdrop: office
      things: [clock, screen-locked, cabinet, plant, bin]
    choices:
      - best: Explain that you can discuss it only with the account holder.
        follows: He hangs up. You note the call.
        next: fix
      - unsafe: Give it to him, since he knows her name and her date of birth.
        follows: She had moved to get away from him. You have put her in danger.
  - id: fix
    text: The next caller passes the checks. You suggest a fix. The call is already near your target time.
    choices:
      - best: Stay on while she tries it.
        follows: It fails, but your second idea works.
        next: note
      - wrong: End the call now, and tell her to ring back if it does not work.
        follows: It does not work.
        next: back
  - id: back
    text: She rings back after 20 minutes in the queue, and reaches you again.
    next: note
    choices:
      - best: Apologise, and stay until it works.
        follows: It is fixed. Two calls took longer than one would have.
      - wrong: Transfer her, so that the long call is not in your figures.
        follows: She has to tell her story again.
  - id: note
    text: You write your note.
    next: pattern
    choices:
      - best: The fault, what you tried and the next step.
        follows: Anyone can now pick up the case.
      - wrong: '"Not very technical. Kept me on the phone for ages."'
        follows: It helps nobody, and she could ask to read it.
  - id: pattern
    text: Six callers today were confused by the same line in the set-up guide.
    choices:
      - best: Tell your supervisor, with the six examples.
        follows: The guide is changed, and those calls stop.
      - fair: Work out a quicker way to explain it on your own calls.
        follows: Your callers gain, but the calls keep coming.
