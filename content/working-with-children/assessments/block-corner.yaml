type: staged
title: In the block corner
concepts: [play, talk, observing, behaviour, inclusion]
minutes: 6
situation: You work with children aged 3. Cleo loves animals. She uses short phrases, and finds noise and sudden changes hard.
stages:
  - id: join
    text: Cleo is putting blocks in a ring round a toy horse.
    next: word
    diagram:
      kind: scene
      title: The block corner
      backdrop: nursery
      things: [child, toys, toy-box, clock]
    choices:
      - best: Sit nearby and watch first.
        follows: You see that she is making a field. She hands you a cow.
      - wrong: Ask her the colour and shape of each block.
        follows: She turns away.
      - wrong: Build a better stable for her.
        follows: She watches you, and stops building.
  - id: word
    text: She says, “Horse jumped. He falled.”
    next: tidy
    choices:
      - best: Say, “Oh no, he fell over the fence!”
        follows: She says, “Fell over fence”, and carries on.
      - wrong: Say, “Not falled. Say fell. Now you try it.”
        follows: She stops talking.
  - id: tidy
    text: It is nearly lunchtime. A colleague is about to ring the loud tidy-up bell.
    choices:
      - best: Warn Cleo, and show her the lunch picture.
        follows: She puts the horse to bed, and comes with you.
        next: note
      - wrong: Let it ring. The rule is the same for everyone.
        follows: Cleo covers her ears, screams and throws a block.
        next: upset
  - id: upset
    text: Cleo is on the floor, sobbing. Nobody is hurt.
    next: note
    choices:
      - best: Move the blocks, and stay quietly near.
        follows: She slowly calms. You say, “That was too loud.”
      - wrong: Explain why we never throw, and ask her to say sorry.
        follows: She cannot take it in, and screams more.
      - unsafe: Tell her that she will get no lunch.
        follows: Withholding food is never allowed. She is now frightened too.
  - id: note
    text: After lunch, you make a note for the SENCO.
    ask: What do you write?
    choices:
      - best: What Cleo did and said, and what came before.
        follows: With her parents, you plan a quiet warning before each change.
      - wrong: That Cleo is autistic and cannot cope with a nursery day.
        follows: That is a diagnosis and a judgement. It gives nobody anything to try.
