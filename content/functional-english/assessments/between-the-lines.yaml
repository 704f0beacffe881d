type: scenario
title: Explain what a message really says
concepts: [inference, text-devices, style-voice]
minutes: 12
situation: Your colleague Sam has had this email from head office. He thinks that it is simply good news, and asks what you make of it.
materials:
  - kind: document
    title: An exciting new chapter
    style: email
    text: |-
      Dear team,

      Our company is a family, and every family must sometimes tighten its belt. After a challenging year, we are exploring whether we really need two branches so close together. There is no reason to worry at this stage. In the meantime, why not try our free workshop on writing a CV?
question: What does the email imply? Describe its tone, and explain the effect of one language device. Quote from it to support your answer.
rubric:
  - id: infer
    title: What is implied
    description: Reads beyond the stated meaning.
    marks: 3
    keyPoints:
      - Infers that money is short.
      - Infers that a branch may close or jobs may go.
      - Supports this with a quotation.
    nextStep: Ask why the email mentions two branches and a CV.
    mistakes:
      - wrong: Say that Sam has definitely lost his job.
        follows: The email does not go that far, and Sam is alarmed without need.
  - id: how
    title: How it is written
    description: Explains the tone and a device.
    marks: 3
    keyPoints:
      - Describes the tone, such as cheerful or reassuring.
      - Names and quotes a device, such as the family metaphor.
      - Explains its effect on staff.
    nextStep: Name a device, quote it and say what it makes staff feel.
goodAnswer: The email implies that the company is short of money, because it mentions "a challenging year". It suggests that a branch may close and jobs may go, since it offers help with "writing a CV". "At this stage" hints that there may be reason to worry later. The tone is cheerful and reassuring. The metaphor "our company is a family" makes staff feel loyal, so that they are more likely to accept cuts.
