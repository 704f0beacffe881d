type: scenario
title: A morning visit
concepts: [role, duty-of-care, records]
minutes: 12
situation: |-
  It is your second week in home care in Leeds. You have had no medicines training. You arrive at Mrs Whitaker's flat at 08:00.

  Her son is leaving for work. He says, “The other carer is not coming. Give Mum her tablets, please. They are due now.” He puts £10 in your bag to thank you.

  In the care notes, today's lunch visit is already filled in and signed by a colleague. It says, “Ate well.”

  As you leave, a neighbour asks, “What did the hospital say about her heart? I am her oldest friend.”
question: What would you do about each thing that happens on this visit? Give your reasons.
rubric:
  - id: request
    title: The son's request
    description: Say how you respond, and why.
    marks: 2
    keyPoints:
      - essential: Do not give the tablets, because you are not trained
      - Phone the office now so a trained worker can give them
    mistakes:
      - unsafe: Give the tablets yourself.
        follows: With no training, you could give the wrong medicine or dose and make her seriously ill.
    nextStep: Say where your training ends, and how Mrs Whitaker will still get her tablets on time.
  - id: money
    title: The £10
    description: Say what you do about the money.
    marks: 2
    keyPoints:
      - Politely give the money back
      - Tell your manager about the gift
    mistakes:
      - wrong: Keep the £10.
        follows: It breaks the gifts policy, and could be treated as financial abuse.
    nextStep: Cover both the money itself and who needs to know about the offer.
  - id: notes
    title: The care notes
    description: Say what you notice and what you do.
    marks: 2
    keyPoints:
      - The lunch note is false because it was written before the visit
      - Report the note to your manager without changing it
    nextStep: Compare the time of the entry with the time of your visit, then say who you would tell.
  - id: neighbour
    title: The neighbour's question
    description: Say how you answer, and why.
    marks: 2
    keyPoints:
      - Do not tell the neighbour, because health information is confidential
      - Mrs Whitaker decides what to share with her friend
    mistakes:
      - wrong: Tell the neighbour what the hospital said.
        follows: Mrs Whitaker loses control of her private information, and may stop trusting her carers.
    nextStep: Use the need-to-know rule, and say whose choice it is.
goodAnswer: |-
  I would not give the tablets, because I am not trained. I would phone the office at once, so that a trained worker can give them on time.

  I would thank her son, give the £10 back and tell my manager about the gift.

  The lunch note is false, because that visit has not happened yet. I would leave it as it is and report it to my manager.

  I would tell the neighbour kindly that health information is confidential. Mrs Whitaker can decide what to share with her friend.
