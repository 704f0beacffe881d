type: practical
title: Practise taking a message
concepts: [channels, conversation]
minutes: 20
task: |-
  Practise a call with a friend, or say both parts yourself. Use made-up details.

  You work at Park Vets. The caller wants to ask the nurse, Jo, about a bill. Jo is back at 2 pm.
steps:
  - id: prompt
    text: Write a short prompt card with your greeting and the details that you will need.
    needsEvidence: false
  - id: greet
    text: Answer the call aloud, and find out what the caller needs.
    needsEvidence: false
  - id: message
    text: Write the message, and check it with the caller. Take a photo of it.
    needsEvidence: true
  - id: close
    text: End the call by saying what will happen next.
    needsEvidence: false
reflectionPrompts:
  - How did you begin the call?
  - What did you write down, and how did you check it?
  - What did you promise?
rubric:
  - id: start
    title: The start
    description: Opens the call well.
    marks: 2
    keyPoints:
      - Gives a greeting, the organisation and their own name.
      - Asks an open question.
    nextStep: Say where the caller has reached, and ask how you can help.
  - id: message
    title: The message
    description: Gives Jo what she needs.
    marks: 2
    keyPoints:
      - Records the name, number, reason and time.
      - Reads the number back.
    nextStep: Imagine that you are Jo. List what you would need.
  - id: close
    title: The close
    description: Leaves the caller informed.
    marks: 1
    keyPoints: [Promises only something that they control.]
    nextStep: Say what you will do, and when.
goodAnswer: |-
  I said, "Good morning, Park Vets, Sam speaking. How can I help?"

  I wrote her name, her number, the question about the bill, and the date and time. I read the number back.

  I promised to give Jo the message at 2 pm. I did not promise when Jo would ring, because I do not control that.
