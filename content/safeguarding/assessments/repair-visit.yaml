type: scenario
title: The repair visit
concepts: [duty, disclosure, reporting]
minutes: 10
situation: |-
  You repair boilers for a housing association. Mrs Novak is 82 and cannot walk far. Her flat is cold, and there is little food.

  She whispers, “My son takes my pension. He shouts if I ask for it. Please do not tell anyone.”

  Her son is out. She is not injured or ill. Your workmate says, “We are only here for the boiler. Anyway, data protection means that we cannot say anything.”
question: What do you say and do? Give your reasons.
rubric:
  - id: talk
    title: Talking with her
    description: Says how you respond.
    marks: 2
    keyPoints: [Listen calmly and ask what she wants, Explain that you cannot keep it secret]
    nextStep: Answer her request, and say how you find out her wishes.
    mistakes:
      - unsafe: Speak to her son about it.
        follows: He is warned, and may punish her when you leave.
  - id: mate
    title: Your workmate's view
    description: Responds to both of his points.
    marks: 2
    keyPoints: [Safeguarding is part of every job, The law allows sharing to protect someone]
    nextStep: Say whose job it is, and what the law allows.
  - id: act
    title: Your next steps
    description: Says what happens, and when.
    marks: 2
    keyPoints:
      - essential: Tell the safeguarding lead or adult social care today
      - Record her exact words and what you saw
    nextStep: Name who you tell, and what you write.
    mistakes:
      - unsafe: Tell nobody.
        follows: She stays cold and hungry, and the abuse continues.
goodAnswer: |-
  I would listen calmly and ask what she would like to happen. I would explain kindly that I cannot keep it secret, and say who I will tell.

  Safeguarding is part of every job. Data protection law allows us to share information to protect someone.

  I would tell our safeguarding lead today, and pass on her wishes. I would record her exact words, the cold flat and the lack of food. I would not speak to her son.
