type: staged
title: Your first week
concepts: [duties, risk-assessment, ppe]
minutes: 6
situation: You have just started at a furniture warehouse in Swindon, through an agency.
stages:
  - id: door
    text: You are sent to the cutting room. These signs are on its door. You have not been given any PPE.
    next: machine
    diagram:
      kind: pictures
      title: On the door
      things: [sign-eyes, sign-ears, sign-warning]
    choices:
      - best: Ask for eye and ear protection first.
        follows: Your supervisor brings both, and shows you how to fit them.
      - unsafe: Go in, because you will not be using a saw yourself.
        follows: The signs apply to everyone. A splinter just misses your eye.
      - fair: Borrow some scratched goggles and old earmuffs from a hook.
        follows: You obeyed the signs, but damaged PPE may not protect you.
  - id: machine
    text: A colleague asks you to run the cardboard baler. You watched him do it yesterday.
    choices:
      - best: Say that you need training first.
        follows: He agrees, and your training is booked for Thursday.
        next: noise
      - unsafe: Have a try, so that you look keen.
        follows: You load it wrongly. It jams with a loud bang.
        next: jam
  - id: jam
    text: The supervisor hurries over and asks what happened.
    next: noise
    choices:
      - best: Explain that you used it with no training.
        follows: She isolates it, and changes the induction so that new staff are warned.
      - wrong: Say that it was like that when you found it.
        follows: The real cause stays hidden. The next new starter is asked to use it too.
  - id: noise
    text: At a briefing, the manager says that people keep tripping on the cable of the wrapping machine. She asks for ideas.
    ask: What do you suggest?
    next: pay
    diagram:
      kind: scene
      title: The packing area
      backdrop: warehouse
      things: [cable-trailing, boxes, worker, socket]
    choices:
      - best: Move the machine next to the socket.
        follows: No cable crosses the floor now. The hazard has gone.
      - fair: Put a cable cover over it.
        follows: That reduces the risk. Removing the cable would be better still.
      - wrong: Put up a sign that tells people to watch their feet.
        follows: People carrying boxes cannot see their feet.
  - id: pay
    text: Your payslip shows £25 taken off for the safety boots that the job requires.
    choices:
      - best: Ask for it back, because PPE must be free.
        follows: The agency checks the law and refunds you.
      - wrong: Accept it, because agency workers buy their own.
        follows: Agency workers have the same right to free PPE.
      - unsafe: Hand the boots back and wear trainers.
        follows: Your feet now have no protection from a dropped load.
