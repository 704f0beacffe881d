type: staged
title: Smoke on the second floor
concepts: [evacuation, extinguishers, fire-duties]
minutes: 6
situation: You work on the second floor of an office in Leeds. You have a visitor, Mr Shah. You have had no hands-on extinguisher training.
stages:
  - id: find
    text: You pass the copy room. A bin is on fire. Nobody is in the room, and no alarm is sounding.
    ask: What do you do first?
    diagram:
      kind: scene
      title: The copy room
      backdrop: office
      things: [bin-on-fire, call-point, extinguisher-water, cabinet, fire-door]
    choices:
      - best: Shout "Fire!", shut the door and press the call point.
        follows: The alarm sounds on every floor. People start to leave.
        next: visitor
      - wrong: Go along the corridor to ask the fire warden what to do.
        follows: She is not at her desk. You have lost a minute.
        next: grown
      - unsafe: Pick up the bin and carry it to the kitchen sink.
        follows: The flames burn your hand. You drop the bin, and the fire spreads.
        next: grown
  - id: grown
    text: The flames have reached a shelf of paper. Smoke is spreading across the ceiling.
    next: visitor
    choices:
      - best: Shut the door and press the call point.
        follows: The door holds back the smoke, and everyone is warned.
      - unsafe: Take the extinguisher and go in close to the shelf.
        follows: The fire is too big, and you are not trained. A colleague pulls you out and sounds the alarm.
  - id: visitor
    text: Mr Shah wants to fetch his laptop from the meeting room. Then he plans to take the lift.
    next: stairs
    choices:
      - best: Ask him to leave it and come to the stairs with you.
        follows: He does not know the building, so he is glad to follow you.
      - unsafe: Tell him to be quick, and hold the lift until he is back.
        follows: The corridor is smoky when he returns. The lift stops working, and you only just reach the stairs.
      - wrong: Leave by yourself, because he can make his own choice.
        follows: He takes a wrong turning. A warden finds him and sends him after you.
  - id: stairs
    text: The door to the main stairs feels warm. A green sign points along the corridor to the back stairs.
    next: outside
    diagram:
      kind: scene
      title: The landing
      backdrop: office
      things: [fire-door, sign-exit, visitor, plant]
    choices:
      - best: Keep the door shut, and follow the sign.
        follows: The back stairs are clear. You are both outside in a minute.
      - unsafe: Open the door a little, to see how bad it is.
        follows: Hot smoke pours in. You reach the back stairs coughing.
  - id: outside
    text: At the assembly point, the warden has called 999. You cannot see Dee, who was in the filing room with headphones on.
    diagram:
      kind: pictures
      title: The sign in the car park
      things: [sign-assembly]
    choices:
      - best: Tell the warden where Dee was, and where the fire is.
        follows: The firefighters go straight to the filing room and bring her out.
      - fair: Ring Dee's phone a few times, then tell the warden.
        follows: She does not answer. The search starts three minutes later than it could have.
      - unsafe: Go back up the back stairs to fetch her.
        follows: Now the firefighters have two people to find.
