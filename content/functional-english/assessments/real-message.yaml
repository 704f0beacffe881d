type: portfolio
title: Write something that you really need
concepts: [documents, cohesion, persuasive-writing]
minutes: 30
task: |-
  Write a letter or an email that would be useful in your own life. It could be an application, a request or a complaint. You do not have to send it.

  Plan it, write it and then improve it. Cover your address and any private details before you take a picture.
evidenceIdeas:
  - Your plan.
  - Your first draft, with your changes marked.
  - Your final version.
reflectionPrompts:
  - Who is it for, and how did that affect your words?
  - How did you organise it?
  - What did you change when you checked it?
rubric:
  - id: reader
    title: Your reader
    description: Explains how you suited the reader.
    marks: 2
    keyPoints:
      - Names the reader and the purpose.
      - Gives a choice of words or evidence that suits them.
    nextStep: Name the reader, and one choice that you made for them.
  - id: order
    title: Organisation
    description: Describes the structure.
    marks: 2
    keyPoints:
      - Describes the order of the paragraphs.
      - Gives a linking word or a layout feature that was used.
    nextStep: Say what each paragraph does.
  - id: edit
    title: Improving it
    description: Reports your changes.
    marks: 2
    keyPoints:
      - Gives a change to the content or wording.
      - Gives a correction, or says what was checked.
    nextStep: Give two exact changes.
goodAnswer: |-
  I wrote to my landlord to ask for a new window. I kept it formal, and said that a repair now would prevent damp, because he cares about cost.

  I gave my purpose first, then the history and then a date for the work. I used "as a result" to link the draught to my bills.

  I cut an angry sentence. I also found two commas that should have been full stops.
