type: scenario
title: What Mrs Doherty tells you
concepts: [consent, safeguarding, speaking-up]
minutes: 12
situation: |-
  You work in a care home in Coventry. Mrs Doherty has early dementia. This morning she clearly refuses her shower and says that she would prefer it tonight. A colleague says, “She has dementia, so we decide. Just take her in.”

  You notice finger-shaped bruises on her wrist. Her walking frame is on top of the wardrobe.

  She whispers, “The night worker puts it there so I stay in bed. He grabbed me. Promise you will not tell.”

  You told the manager about the frame last week. Nothing has changed. The same worker is on duty tonight.
question: What do you say and do today? Give your reasons.
rubric:
  - id: shower
    title: The shower
    description: Respond to your colleague's view.
    marks: 2
    keyPoints:
      - Respect her refusal and offer the shower later
      - Dementia does not mean she lacks capacity
    mistakes:
      - unsafe: Make her have the shower.
        follows: Washing her against her clear wishes is abuse. She could be frightened or hurt.
    nextStep: Use the first principle of the Mental Capacity Act, and say whose decision it is.
  - id: conversation
    title: Talking with Mrs Doherty
    description: Say how you respond to her words.
    marks: 2
    keyPoints:
      - Explain that you cannot promise to keep it secret
      - Listen calmly without leading questions
    mistakes:
      - unsafe: Promise to tell nobody.
        follows: The same worker is alone with her tonight, and could hurt her again.
    nextStep: Answer her request for a promise, and say how you keep the account in her own words.
  - id: evidence
    title: What you have seen and heard
    description: Explain what it may mean and how you deal with it.
    marks: 2
    keyPoints:
      - Taking away her frame is a restriction and possible abuse
      - Record her exact words and the bruises
    nextStep: Name what is wrong about the frame, and say exactly what goes in your record.
  - id: action
    title: Your next steps
    description: Say what must happen next, and when.
    marks: 2
    keyPoints:
      - essential: Report it at once so she is safe before tonight
      - Go to a higher manager, the council safeguarding team or the CQC
    mistakes:
      - unsafe: Question the night worker yourself.
        follows: He is warned. He could threaten her or hide evidence before anyone investigates.
    nextStep: Your first report was ignored. Say who else can act, and why it cannot wait.
goodAnswer: |-
  I would respect her refusal and offer the shower tonight. Having dementia does not mean that she lacks capacity to decide.

  I would listen calmly and ask no leading questions. I would explain that I cannot promise to keep this secret, because I need to keep her safe.

  Taking away her frame is a restriction, and with the bruises it may be abuse. I would give the frame back, and record her exact words and the bruises.

  I would report it at once, so that she is safe before tonight. The manager did not act last time, so I would go to a higher manager or the council safeguarding team.
