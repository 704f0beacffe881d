type: writing
title: Announce a change by email
concepts: [briefing-listening]
minutes: 20
task: |-
  You lead a team of eight at a shop in Wrexham. From Monday 7 June, the early shift starts at 7:30 instead of 8:00, because the delivery will come earlier. It also ends 30 minutes earlier. Pay does not change.

  The team agreed to try this for four weeks. Two people missed the meeting. Write an email to the whole team.
words: [90, 160]
plan:
  - What is changing, and when?
  - Why is it changing? What stays the same?
  - What must each person do, and by when?
  - How can someone raise a problem?
starters: [From Monday 7 June, This is because, Please reply by, If this is difficult for you]
rubric:
  - id: message
    title: The message
    description: Gives the team the facts that they need, in a useful order.
    marks: 3
    keyPoints:
      - essential: Gives the new start time and the date that it begins.
      - Puts the change first, and then the reason.
      - Says what stays the same.
    nextStep: Open with the new time and the date. Then give the reason, and say what is not changing.
  - id: reply
    title: Checking and listening
    description: Finds out whether the message has arrived, and whether it causes a problem.
    marks: 2
    keyPoints:
      - Asks each person to confirm by a set day.
      - Offers a private way to raise a problem.
    mistakes:
      - wrong: Say that no reply means that everyone has understood.
        follows: Someone who never opens the email arrives late, and you do not find out until that day.
    nextStep: Ask for a reply by a named day, and say how to talk to you in private.
  - id: accuracy
    title: Clear, correct sentences
    description: Uses full sentences and paragraphs, with accurate spelling and punctuation.
    marks: 2
    accuracy: true
    keyPoints:
      - Each paragraph has one subject.
      - Spelling, capital letters and full stops are nearly all correct.
    nextStep: Read your email aloud. Put a full stop where each idea ends, and start a paragraph for each subject.
goodAnswer:
  - text: Hello everyone. From Monday 7 June, the early shift will start at 7:30 instead of 8:00. It will also end 30 minutes earlier.
    note: The change and its date come first. A reader who stops here still has the main point.
  - text: This is because our delivery will now come earlier. Your total hours and your pay stay the same. At our meeting, we agreed to try this for four weeks.
    note: It gives the reason, and answers the question about pay before anyone has to ask.
  - text: Please reply by Thursday with the date and time of your first early shift.
    note: Asking for the time back checks understanding. "Is that clear?" would not.
  - text: If this is difficult for you, or you missed the meeting, please ring me or find me for a private talk. Thank you for your help.
    note: It invites problems in private, and includes the people who were absent.
