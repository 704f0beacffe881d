type: practical
title: Rehearse an interview
concepts: [interview-prep, interview-answers, adjustments]
minutes: 30
task: |-
  Practise a short interview for a job that you would like. Ask someone to read the questions, or record yourself.

  You do not have to share anything about your health.
steps:
  - id: research
    text: Choose an advert. Find two facts about the employer.
    needsEvidence: false
  - id: card
    text: Make a notes card with three examples and one question to ask. Take a photo.
    needsEvidence: true
  - id: journey
    text: Plan the journey for a morning interview, working backwards. Take a photo or screenshot.
    needsEvidence: true
  - id: answer
    text: 'Answer aloud: "Tell me about yourself", "Why do you want this job?" and "Tell me about a time when you helped someone".'
    needsEvidence: false
  - id: again
    text: Listen back, or ask for feedback. Then give one answer again.
    needsEvidence: false
reflectionPrompts:
  - How did you prepare?
  - Which answer did you improve, and how?
  - What would help you to do your best on the day?
rubric:
  - id: prepare
    title: Preparing
    description: Describes what you did first.
    marks: 2
    keyPoints: [Gives a fact about the employer., Planned a journey with spare time.]
    nextStep: Give one fact that you found, and the time that you would leave.
  - id: improve
    title: Improving
    description: Shows what you learnt by practising.
    marks: 2
    keyPoints:
      - essential: Practised answering the questions.
      - Names one change that made an answer better.
    nextStep: Say what was different the second time.
  - id: support
    title: On the day
    description: Plans for the real interview.
    marks: 1
    keyPoints:
      - Names something that helps, such as notes, slow breathing or an adjustment.
    nextStep: Choose one thing that you will do or ask for.
goodAnswer: |-
  I chose a hotel job. I found that it has 60 rooms and holds weddings. For a 10:00 interview I would leave at 9:05, which gives me spare time.

  I recorded all three answers. In my example I kept saying "we", and I forgot the result. The second time, I said what I did and how it ended.

  On the day, I will ask to use my notes card, and breathe out slowly before I answer.
