type: scenario
title: The message that did not arrive
concepts:
  - briefing-listening
  - feedback
  - coaching
minutes: 20
situation: |-
  Craig leads the front desk at a leisure centre in Dudley. On Monday he explained a new six-step refund process aloud, at a busy time. He asked, "All clear?" and everyone nodded. Two part-time staff were not in.

  On Wednesday one of them, Sofia, refunded £45 to the wrong account. Craig said in front of customers, "You are always so careless." She has hardly spoken since. He has not asked her what happened.

  Craig now plans to coach Sofia by asking, "How do you think the new process might work?" He also plans to tell Ben, a skilled receptionist who wants to manage his time better, exactly how to arrange his day.
question: Advise Craig. What went wrong, and what should he do now?
rubric:
  - id: briefing
    title: The briefing
    description: Improves how the new process is shared.
    marks: 2
    keyPoints:
      - Give the steps in writing to everyone, including absent staff
      - Check understanding by asking people to say the steps back
    nextStep: Think about the channel, who was missing and how Craig checked.
  - id: feedback
    title: The feedback
    description: Improves what Craig said and how he said it.
    marks: 2
    keyPoints:
      - Speak to Sofia in private
      - Describe the refund error and its impact instead of calling her careless
    mistakes:
      - wrong: Correct Sofia in front of other people.
        follows: She feels ashamed, and the team learns to hide mistakes.
    nextStep: Say where the conversation belongs, and write the words that Craig could use.
  - id: listening
    title: The next conversation
    description: Shows how Craig can understand what happened.
    marks: 2
    keyPoints:
      - Ask an open question to hear her side
      - Listen and summarise to check that he has understood
    nextStep: Give a question for Craig to ask, and say what he should do with the answer.
  - id: help
    title: Developing each person
    description: Chooses suitable help for Sofia and for Ben.
    marks: 2
    keyPoints:
      - Train Sofia by showing her the fixed process
      - Coach Ben with questions so that he makes his own plan
    mistakes:
      - wrong: Ask Sofia to work out the process for herself.
        follows: She was never taught it. She has to guess, and more refunds go wrong.
    nextStep: Decide what each person is missing before you choose the kind of help.
goodAnswer: |-
  Six steps are too many to remember. Craig should give them in writing to everyone, including the absent staff. He should check understanding by asking people to say the steps back.

  He should speak to Sofia in private and apologise. He should describe the refund error and its impact, instead of calling her careless.

  Then he should ask an open question to hear her side, such as "What happened?" He should listen, and summarise to check that he has understood.

  The refund process is fixed, so he should train Sofia by showing her. Ben is skilled, so Craig should coach him with questions and let him make his own plan.
