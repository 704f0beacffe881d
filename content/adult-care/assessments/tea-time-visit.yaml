type: staged
title: The tea-time visit
concepts: [moving-safely, emergencies]
minutes: 6
situation: You are a home care worker in Hull. You are visiting Mr Okafor, who is 84 and lives alone.
stages:
  - id: rug
    text: Mr Okafor is on his way to the kitchen. His rug has a curled corner. He says, "Leave it. My wife chose that rug."
    diagram: { kind: scene, title: Mr Okafor's living room, backdrop: home, things: [clock, smoke-alarm, older-person, rug-curled, heater, plant] }
    choices:
      - best: Explain the risk, and ask if you can tape it down.
        follows: He agrees, because the rug can stay. You tape the corner and make a note for the office.
        next: chair
      - fair: Walk beside him today, and tell the office about the rug.
        follows: He gets past safely this time. The corner is still there when he is alone tonight.
        next: chair
      - wrong: Say nothing more. It is his home, so it is his choice.
        follows: He can choose only if he knows the risk. His foot catches on the corner, and he falls.
        next: floor
  - id: chair
    text: After tea, he tries to get out of his chair and sits back down. He says that he feels dizzy. He holds out his arms and says, "Pull me up."
    choices:
      - best: Ask him to stay seated, and check how he feels.
        follows: His face, arms and speech are normal, and the dizziness passes. You phone the office, and they arrange a GP call today.
        next: notes
      - unsafe: Take both his hands and pull him gently to his feet.
        follows: Pulling can injure you both. His legs give way, and he falls on his side.
        next: floor
      - wrong: Tell him to try again by himself while you wash up.
        follows: Dizziness is a warning. He stands with nobody near, and he falls.
        next: floor
  - id: floor
    text: Mr Okafor is on the floor. He is awake and breathing normally. His hip hurts badly, and one foot points outwards.
    next: notes
    choices:
      - best: Call 999. Keep him still and warm, and stay with him.
        follows: The crew give him pain relief before they move him. His hip is broken, and he is treated that night.
      - unsafe: Help him into his chair, so that he is more comfortable.
        follows: His hip is broken. Moving him causes severe pain and makes the injury worse.
      - unsafe: Leave a message for his daughter, and go to your next visit.
        follows: He lies alone for three hours with a broken hip, and becomes dangerously cold.
  - id: notes
    text: You are now late for your next visit. You have not written today's care notes.
    ask: What do you do about the notes?
    choices:
      - best: Tell the office you are late. Write the facts and times now.
        follows: The office warns the next person. Everyone who cares for Mr Okafor can see exactly what happened.
      - fair: Go to the next visit. Write a late entry at the end of your shift.
        follows: The record is honest, but you have forgotten the times. Nobody could read it for four hours.
      - wrong: Write "No concerns" to save time.
        follows: The record is false. The people who care for him next do not know what to watch for.
