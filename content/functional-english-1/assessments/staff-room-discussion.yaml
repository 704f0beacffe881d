type: staged
title: Join a team discussion
concepts: [speaking-up, listening]
minutes: 6
situation: Your team has £300 to improve the staff room. You discuss it with Jo, Malik and Wen. You would like a bigger fridge. Say your choices aloud.
stages:
  - id: turn
    text: Jo is in the middle of explaining why she wants a television.
    ask: What do you do?
    next: reason
    choices:
      - best: Wait for a pause, and ask to add something.
        follows: Jo finishes, and everyone turns to you.
      - wrong: Start talking about the fridge now, before you forget.
        follows: Jo says, "I hadn't finished."
        next: repair
  - id: repair
    text: Jo has stopped, and the group is quiet.
    ask: What do you say?
    next: reason
    choices:
      - best: Sorry, Jo. Please go on.
        follows: Jo finishes, and then asks what you think.
      - wrong: Well, you were taking a very long time.
        follows: Jo is upset. Malik has to calm things down before you can speak.
  - id: reason
    text: It is your turn.
    ask: What do you say?
    next: disagree
    choices:
      - best: I'd like a bigger fridge. Today, three lunches wouldn't fit.
        follows: Your evidence makes Malik nod.
      - fair: I really do think that a bigger fridge would be by far the best thing.
        follows: They know your view, but not your reason.
      - wrong: Did anyone see the match?
        follows: The discussion goes off the subject.
  - id: disagree
    text: Malik says, "But a fridge would use all the money."
    ask: What do you say?
    next: invite
    choices:
      - best: That's a fair point, but I've seen one for £180.
        follows: You have answered his worry with a fact.
      - wrong: You always find something to complain about, Malik.
        follows: He stops listening, and his worry is not answered.
  - id: invite
    text: Time is nearly up. Wen has not spoken.
    ask: What do you say?
    choices:
      - best: Wen, what do you think?
        follows: Wen suggests a fridge and a radio. Everyone agrees.
      - fair: Shall we all just vote on it now, then?
        follows: You reach a decision, but you miss Wen's idea.
