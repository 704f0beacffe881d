type: writing
title: Rehearse a short version of your talk
concepts: [spoken-presentation]
minutes: 20
spoken: true
task: |-
  Choose a subject that you know well, and turn it into a question. Give a two-minute version of your talk, for adults who know little about it.

  Use short notes. Only your words are marked here, and not your accent or your delivery. Your real talk will be longer, and a teacher will assess it.
words: [170, 400]
plan:
  - What question will you answer?
  - What moment or fact will you open with?
  - What are your two or three points?
  - What example goes with each?
  - What is your answer?
starters:
  - Imagine that
  - Today I want to ask
  - Let me start with
  - That brings me to
  - So, to answer my question,
rubric:
  - id: ideas
    title: Ideas
    description: Explores a question, and gives a view.
    marks: 4
    keyPoints:
      - Gives a view, and not only facts.
      - Supports the points with examples.
    nextStep: Say what you think, and give an example from your own life.
  - id: shape
    title: Shape
    description: Helps listeners to follow.
    marks: 3
    keyPoints:
      - The opening gains attention.
      - Signposts mark the points.
      - The ending answers the question.
    nextStep: Tell listeners when each new point begins.
  - id: audience
    title: Suiting the audience
    description: Speaks to these listeners in a formal setting.
    marks: 2
    keyPoints:
      - Speaks directly to the listeners.
      - Uses formal words that a newcomer would understand.
    nextStep: Swap any slang or jargon for words that everyone knows.
goodAnswer:
  - text: Imagine that a stranger walks into your bedroom at seven tomorrow, and offers to wash you. How would you feel? I am that stranger. I am a home carer, and today I want to ask whether my job is really unskilled.
    note: It puts listeners inside a moment, and then gives the question.
  - text: Let me start with what you would see. You would see me make tea and find slippers. What you would not see is that I am checking whether yesterday's dinner was eaten. Last winter, I noticed that one gentleman was slightly more muddled than usual. It was an infection, and we caught it in time.
    note: A signpost leads to a real example.
  - text: |-
      That brings me to a harder skill, which is trust. One lady would not open her door to me for a week. I talked to her through the letterbox about her roses. Nobody gives you a certificate for that.

      You might say that anyone can be kind. That is true, but try being kind, accurate and on time in fourteen homes a day.
    note: It moves to a deeper idea, and answers an objection.
  - text: So, is care unskilled? No. The skill is simply invisible when it is done well. One day you may need that stranger, and I think that you will want an expert. Thank you. What would you like to ask?
    note: It answers the question, echoes the opening and invites questions.
