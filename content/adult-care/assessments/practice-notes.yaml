type: portfolio
title: Write a day's care notes
concepts: [records, role]
minutes: 25
task: |-
  Write three care notes on paper about an invented person. Cover a meal, an activity and something that they declined. Use an invented name for the worker too.

  Make one of the notes a late entry. Make one small error on purpose, and correct it as you would at work. Do not use any real person's details.
evidenceIdeas:
  - A photograph of your three notes
  - A first draft beside your improved version
reflectionPrompts:
  - How did you keep your notes factual? Give an example.
  - How did you handle the error and the late entry?
  - If these notes were real, who could read them, and how would you protect them?
rubric:
  - id: facts
    title: Choice of words
    description: Explain how you decided what to write.
    marks: 2
    keyPoints:
      - Wrote facts that were seen or heard, not opinions
      - Used exact amounts, times or the person's own words
    nextStep: Quote one phrase from your notes, and say why it is a fact.
  - id: changes
    title: Changes to the record
    description: Explain your correction and your late entry.
    marks: 2
    keyPoints:
      - Put one line through the error, with initials and the date
      - Labelled the late entry with both times
    mistakes:
      - wrong: Cover the error or rewrite the page.
        follows: Nobody can see what was changed, so the record cannot be trusted as evidence.
    nextStep: Say how a reader can see what was changed or added, and when.
  - id: access
    title: Looking after the notes
    description: Explain how real notes would be handled.
    marks: 2
    keyPoints:
      - Only the person and those who need to know can read them
      - Keep the notes locked away securely
    nextStep: Say who may read the notes and where they would be kept.
goodAnswer: |-
  I wrote only what I saw or heard, with no opinions. I gave exact amounts and times, such as "12:30. Ate half a bowl of soup. Said, 'I am full.'"

  I put one line through the error, so it can still be read, and added my initials and the date. I labelled the late entry with the time of the event and the time of writing.

  Only the person and those who need to know could read them. I would keep the notes locked away.
