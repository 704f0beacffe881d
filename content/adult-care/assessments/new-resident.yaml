type: scenario
title: Mr Rahman's first week
concepts: [person-centred, dignity, communication]
minutes: 12
situation: |-
  Mr Rahman, a retired engineer, has moved into a care home in Oldham. You are working with Carol, who is cheerful and quick.

  At 07:00, Carol walks straight into his room and says, “Up we get, sweetheart.” She leaves the door open while he undresses. He starts to button his shirt, and she finishes it for him.

  The television is loud, and his hearing aids are on the table. He does not answer her questions. Carol tells you, “He does not understand much.”

  She has ordered his meals for the week without asking him. She says, “I can tell from his name what he eats.”
question: What would you do differently tomorrow morning, and why?
rubric:
  - id: dignity
    title: Privacy and dignity
    description: Describe how you would begin and carry out his care.
    marks: 2
    keyPoints:
      - Knock, wait and close the door for privacy
      - Call him by the name he chooses
    nextStep: Think about who controls his room, and what he is called.
  - id: communication
    title: Communication
    description: Explain why he may not answer, and what you would try.
    marks: 2
    keyPoints:
      - Offer his hearing aids, because he may not hear
      - Turn the television down and face him
    nextStep: Find two barriers in the room before you judge what he understands.
  - id: dressing
    title: Getting dressed
    description: Say what support you would give, and why.
    marks: 2
    keyPoints:
      - Give him time to do his own buttons
      - Doing it himself keeps his skills and independence
    mistakes:
      - wrong: Dress him yourself to save time.
        follows: He loses skills that he does not use, and becomes more dependent.
    nextStep: Use the least help that works, and explain what too much help does.
  - id: meals
    title: His meals
    description: Comment on how his meals were planned.
    marks: 2
    keyPoints:
      - Do not assume his diet or religion from his name
      - Ask him what he wants to eat and record it
    mistakes:
      - wrong: Keep the meals that Carol chose.
        follows: He may get food that he does not want or cannot eat, and may stop eating well.
    nextStep: Name the assumption, and say how you would find out the facts.
goodAnswer: |-
  I would knock, wait for an answer and close the door, so that he has privacy. I would ask what name he likes, and use it.

  He may not be able to hear. I would offer his hearing aids, ask to turn the television down and face him when I speak.

  I would give him time to do his own buttons, because that keeps his skills and independence.

  A name does not tell me his diet or religion. I would ask what he wants to eat, and record it in his care plan.
