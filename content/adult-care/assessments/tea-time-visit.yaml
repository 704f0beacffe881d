type: staged
title: The tea-time visit
concepts: [moving-safely, emergencies]
minutes: 6
situation: You are a home care worker in Hull. You are visiting Mrs Harding, who is 84 and lives alone.
stages:
  - id: rug
    text: Mrs Harding is on her way to the kitchen. Her rug has a curled corner. She says, "Leave it. My husband chose that rug."
    diagram: { kind: scene, title: Mrs Harding's living room, backdrop: home, things: [clock, smoke-alarm, older-person, rug-curled, heater, plant] }
    choices:
      - best: Explain the risk, and ask if you can tape it down.
        follows: She agrees, because the rug can stay. You tape the corner and make a note for the office.
        next: chair
      - fair: Walk beside her today, and tell the office about the rug.
        follows: She gets past safely this time. The corner is still there when she is alone tonight.
        next: chair
      - wrong: Say nothing more. It is her home, so it is her choice.
        follows: She can choose only if she knows the risk. Her foot catches on the corner, and she falls.
        next: floor
  - id: chair
    text: After tea, she tries to get out of her chair and sits back down. She says that she feels dizzy. She holds out her arms and says, "Pull me up."
    choices:
      - best: Ask her to stay seated, and check how she feels.
        follows: Her face, arms and speech are normal, and the dizziness passes. You phone the office, and they arrange a GP call today.
        next: notes
      - unsafe: Take both her hands and pull her gently to her feet.
        follows: Pulling can injure you both. Her legs give way, and she falls on her side.
        next: floor
      - wrong: Tell her to try again by herself while you wash up.
        follows: Dizziness is a warning. She stands with nobody near, and she falls.
        next: floor
  - id: floor
    text: Mrs Harding is on the floor. She is awake and breathing normally. Her hip hurts badly, and one foot points outwards.
    next: notes
    choices:
      - best: Call 999. Keep her still and warm, and stay with her.
        follows: The crew give her pain relief before they move her. Her hip is broken, and she is treated that night.
      - unsafe: Help her into her chair, so that she is more comfortable.
        follows: Her hip is broken. Moving her causes severe pain and makes the injury worse.
      - unsafe: Leave a message for her daughter, and go to your next visit.
        follows: She lies alone for three hours with a broken hip, and becomes dangerously cold.
  - id: notes
    text: You are now late for your next visit. You have not written today's care notes.
    ask: What do you do about the notes?
    choices:
      - best: Tell the office you are late. Write the facts and times now.
        follows: The office warns the next person. Everyone who cares for Mrs Harding can see exactly what happened.
      - fair: Go to the next visit. Write a late entry at the end of your shift.
        follows: The record is honest, but you have forgotten the times. Nobody could read it for four hours.
      - wrong: Write "No concerns" to save time.
        follows: The record is false. The people who care for her next do not know what to watch for.
