type: writing
title: Reply to a complaint
concepts: [complaints, consumer-rights]
minutes: 15
task: |-
  You work for Brook Home. Reply to this email.

  You may give a full refund, which takes up to five working days. You can also book a free collection for Thursday or Friday.
materials:
  - kind: document
    title: The customer's email
    style: email
    heading: Broken microwave
    from: Helen Marsh
    text: My £80 microwave came ten days ago, and it has already stopped heating. I rang twice and nobody rang back. I want my money back. I have no car, so how do I return it?
words: [70, 140]
plan: [What does she most want to know?, What two things went wrong?, What must happen next?]
starters: [We will refund, I am sorry that, We can collect, Please tell me]
rubric:
  - id: answer
    title: The answer
    description: Deals with everything that she asked.
    marks: 3
    keyPoints:
      - essential: Agrees to a full refund.
      - Offers a free collection.
      - Gives a clear next step with a time.
    mistakes:
      - wrong: Offer only a repair or a voucher.
        follows: She has a legal right to a refund within 30 days.
    nextStep: Begin with the refund. Then say how the microwave gets back to you.
  - id: tone
    title: Tone
    description: Shows that she has been heard.
    marks: 2
    keyPoints:
      - Apologises for both the fault and the missed calls.
      - Blames nobody, and uses plain words.
    nextStep: Name both things that went wrong, and say sorry for them.
goodAnswer:
  - text: Dear Ms Marsh, we will refund the full £80 for your microwave.
    note: The answer comes first.
  - text: I am sorry that it stopped working. I am also sorry that we did not ring you back. You should not have had to chase us, and I have told my manager.
    note: It owns both problems, with no excuses.
  - text: We can collect it free of charge on Thursday or Friday. Please tell me which day suits you. Your refund will take up to five working days. Kind regards, Sam at Brook Home.
    note: She gets a choice and a time.
