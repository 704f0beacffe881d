type: writing
title: Rehearse steering a discussion
concepts: [discussions, following-speakers]
minutes: 10
spoken: true
task: |-
  Your group must decide whether staff training should be online or in person.

  Kay says: "Online. I can't travel, because of the school run." Dev says: "In person. You can't learn lifting from a video." Then Mick starts talking about his new car.

  Come in aloud. Bring the group back, sum up both views, suggest a way forward and ask an exact question.
words: [70, 160]
plan:
  - How will you come in politely?
  - What do Kay and Dev each need?
  - What could suit both?
  - What will you ask, and who?
starters:
  - Sorry to cut in,
  - Could we come back to
  - So far,
  - What if we
  - Kay, you mentioned
rubric:
  - id: respond
    title: Responding to others
    description: Shows that you have followed what was said.
    marks: 4
    keyPoints:
      - Sums up Kay's and Dev's views.
      - Asks an exact, relevant question.
    nextStep: Give both views fairly before you add your own.
  - id: ideas
    title: What you say
    description: Gives clear, relevant ideas and supports them.
    marks: 4
    keyPoints:
      - essential: Suggests a way forward.
      - Gives a reason for it.
    nextStep: Offer something that meets both needs.
  - id: manner
    title: Words for your listeners
    description: Chooses words that suit the people and the situation.
    marks: 3
    keyPoints:
      - Interjects politely.
      - Brings the group back to its subject.
    nextStep: Recognise Mick, and then name the subject.
goodAnswer:
  - text: Sorry to cut in, Mick. I'd like to hear about the car at lunch, but could we come back to the training?
    note: It recognises Mick, and names the subject.
  - text: So far, Kay needs to avoid travelling, and Dev feels that practical skills have to be taught in person.
    note: The summary is fair to both.
  - text: What if we did the theory online, and had one practical session here during school hours? That way, nobody has an extra journey, and we still get to practise.
    note: The compromise meets both needs.
  - text: Kay, you mentioned the school run. What time would you need to leave by?
    note: It points to what she said, and asks one exact thing.
