type: scenario
title: Three tenants, one afternoon
concepts: [dementia, learning-disability-autism, mental-health]
minutes: 12
situation: |-
  You work in a block of supported flats in Nottingham. Builders have begun drilling in the hall, with no warning.

  Mrs Pell has dementia. Yesterday she was chatting as usual. Today she is drowsy and does not know her own flat.

  Kieran is autistic. He is in the hall, rocking, with his hands over his ears. A colleague keeps asking him questions and telling him to keep still.

  Mr Lyle has a learning disability. He has stayed in his flat for three weeks. Today he tells you, “I do not want to be alive any more.”

  Your colleague says, “Do not worry. It is just their conditions.” A senior and two other workers are in the building.
question: What does each person need from the team now? How would you answer your colleague?
rubric:
  - id: pell
    title: Mrs Pell
    description: Explain what you notice and what she needs.
    marks: 2
    keyPoints:
      - Sudden confusion may be delirium or a new illness
      - essential: Call 999 for medical help at once
    mistakes:
      - unsafe: Leave her to sleep and check tomorrow.
        follows: The cause could be a serious infection or a stroke. Without treatment, she could die.
    nextStep: Look at how quickly she changed, and say how urgent that makes it.
  - id: kieran
    title: Kieran
    description: Explain what may be happening and what would help.
    marks: 2
    keyPoints:
      - The noise is overloading him, so stop it or offer a quiet place
      - Stop the questions and let him rock
    mistakes:
      - unsafe: Hold him to keep him still.
        follows: This is restraint. It adds to his distress, and could injure him.
    nextStep: Say which demands you can remove, and what the rocking does for him.
  - id: lyle
    title: Mr Lyle
    description: Say how you respond to his words.
    marks: 2
    keyPoints:
      - Take him seriously and ask directly about suicide
      - essential: Stay with him and tell the senior at once
    mistakes:
      - unsafe: Leave him alone, or keep what he said to yourself.
        follows: He has told you that his life may be at risk, and nobody comes to help.
    nextStep: Say what you would ask him, and how you get help without leaving him.
  - id: colleague
    title: Your colleague's view
    description: Give your answer, with a reason.
    marks: 2
    keyPoints:
      - Blaming a change on a condition can hide a real illness
      - Record and report each change from what is usual
    nextStep: Explain diagnostic overshadowing in your own words, and say what the team should do with changes.
goodAnswer: |-
  Mrs Pell's sudden confusion may be delirium or a new illness. She is drowsy too, so one of us must call 999 at once.

  The noise is overloading Kieran. I would ask the builders to stop, or offer him a quiet place. We should stop the questions and let him rock.

  I would take Mr Lyle seriously and ask him directly if he is thinking about suicide. I would stay with him and tell the senior at once.

  I would tell my colleague that blaming a change on a condition can hide a real illness. We must record and report each change from what is usual.
