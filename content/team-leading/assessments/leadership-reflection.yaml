type: portfolio
title: How you lead
concepts:
  - self-awareness
  - leadership-styles
minutes: 30
task: |-
  Think of a time when you organised or guided other people. It could be at work, at college, at home or in a game.

  Make a one-page record with four parts: what happened, what you noticed, what you conclude and what you will try next. End with one development goal.

  Do not include anyone else's name, face or records.
reflectionPrompts:
  - Which leadership style did you use, and how well did it fit the situation?
  - What did you feel, and how did your behaviour affect other people?
  - What will you do differently, by when, and how will you check it?
evidenceIdeas:
  - A photo of your handwritten page
  - A typed page with the four parts
  - A drawing of your learning cycle, with notes
rubric:
  - id: style
    title: Your style
    description: Identifies the style used and judges its fit.
    marks: 2
    keyPoints:
      - Names the leadership style used
      - Links its fit to time, risk or people's skill
    nextStep: Name your style, and say what in the situation made it suitable or unsuitable.
  - id: effect
    title: Your effect
    description: Looks honestly at your reactions and their results.
    marks: 2
    keyPoints:
      - Names a feeling or bias that I noticed
      - Describes how my behaviour affected other people
    nextStep: Give one thing that you felt and one effect that you had.
  - id: goal
    title: Your next step
    description: Sets a usable development goal.
    marks: 2
    keyPoints:
      - Names one behaviour to change
      - Gives a date and a way to check progress
    mistakes:
      - wrong: Set a goal such as "be a better leader".
        follows: It names no action and no date, so you cannot tell whether you have done it.
    nextStep: Add a behaviour, a date and a check.
goodAnswer: |-
  I used a directive leadership style when I organised a house move. It fitted at first, because time was short. It fitted less well with one helper, who had more skill than I did.

  I noticed a feeling of panic, and I began to interrupt. My behaviour affected the other people: they stopped offering ideas.

  The behaviour I will change is interrupting. At our next three club meetings, I will ask for ideas before I give mine. To check progress, I will ask a friend for feedback by 30 June.
