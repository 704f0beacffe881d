type: staged
title: The interview
concepts: [adjustments, interview-prep, interview-answers]
minutes: 7
situation: You have an interview next week for a stockroom job. In this story you are dyslexic, and you read slowly under pressure.
stages:
  - id: invite
    text: The invitation says, "There will be a 10-minute reading test, and then an interview."
    choices:
      - best: Email now to ask for extra reading time.
        follows: They agree the same day. You finish the test calmly.
        next: wait
      - fair: Plan to mention it when you arrive.
        follows: You get there, but the manager has had no time to arrange anything.
        next: test
      - wrong: Say nothing, because asking would be cheating.
        follows: An adjustment is a right, not cheating. On the day, the time limit is a real barrier.
        next: test
  - id: test
    text: The test is in front of you. It has two full pages of small print.
    next: wait
    choices:
      - best: Explain the barrier, and ask for more time.
        follows: The manager gives you longer. The interview starts late, but you finish the test.
      - wrong: Tick answers without reading, so that you finish.
        follows: Your score does not show what you know.
      - fair: Do what you can, and explain afterwards.
        follows: The manager makes a note, but has only half of your answers.
  - id: wait
    text: You wait in the office for the interview. Your heart is beating fast.
    diagram:
      kind: scene
      title: Waiting to go in
      backdrop: office
      things: [clock, visitor, plant, screen-locked, cabinet]
    next: example
    choices:
      - best: Breathe out slowly, and read your notes.
        follows: You are still a little nervous, but your examples are fresh in your mind.
      - fair: Try to learn a whole answer word for word.
        follows: You remember the start, and worry about the rest.
      - wrong: Phone a friend to complain about the test.
        follows: The receptionist hears it all.
  - id: example
    text: The manager says, "Tell me about a time when you worked carefully."
    ask: What do you say?
    next: end
    choices:
      - best: I checked 200 food bank tins, and found six out of date.
        follows: She asks how you did it, and writes down your method.
      - fair: We always checked everything together at the food bank where I help.
        follows: She has to ask what your own part was.
      - wrong: I am a very careful person.
        follows: She waits for an example.
  - id: end
    text: She shows you the stockroom and asks, "Do you have any questions?"
    diagram:
      kind: scene
      title: The stockroom
      backdrop: warehouse
      things: [boxes, forklift, worker, sign-exit, ladder]
    ask: What do you say?
    choices:
      - best: What training would I get first?
        follows: She describes the first week. She can see that you are interested in the work.
      - fair: No, thank you. I think that you have covered it all.
        follows: It is polite, but you learn nothing more about the job.
      - wrong: What does this company sell?
        follows: She can tell that you have not read about them.
