type: staged
title: Help a meeting to reach a decision
concepts: [discussions, following-speakers]
minutes: 8
situation: You and three colleagues have ten minutes to choose a charity event. Say each of your choices aloud, to practise.
stages:
  - id: ask
    text: Priya says, "I've looked at a quiz and a fun run. The run would raise more, but there are some costs. So I lean towards the quiz."
    ask: What do you ask?
    next: drift
    choices:
      - best: You mentioned costs. How much would they be?
        follows: She says, "About £300, for insurance and first aid."
      - fair: Could you tell us all a little bit more about everything?
        follows: She repeats most of it before she gets to the costs.
      - wrong: Which one do you prefer?
        follows: She has just told you.
  - id: drift
    text: Tom starts a long story about his knee. Three minutes pass.
    ask: What do you say?
    next: stuck
    choices:
      - best: That sounds painful, Tom. Shall we get back to the event?
        follows: Tom smiles, and the group returns to the choice.
      - wrong: Nobody cares about your knee, Tom.
        follows: Tom folds his arms, and the group goes quiet.
        next: repair
      - fair: Nothing. You wait for him to finish.
        follows: He stops in the end, but half of the time has gone.
  - id: repair
    text: Tom has stopped taking part.
    ask: What do you say?
    next: stuck
    choices:
      - best: Sorry, Tom, that was rude. Which would you choose?
        follows: He nods, and joins in again.
      - wrong: Well, somebody had to say it, so let's just move on without him.
        follows: Tom stays annoyed, and argues with the next idea.
  - id: stuck
    text: Tom wants something outdoors. Aisha wants something that everyone can join. They each say so twice.
    ask: What do you say?
    next: close
    choices:
      - best: Could a sponsored walk give you both what you want?
        follows: Both like it, and it needs less equipment.
      - fair: I think that you have both made some really good points there.
        follows: They are pleased, but still stuck.
      - wrong: Neither will work.
        follows: The group now has no ideas left.
  - id: close
    text: A walk has been suggested, and people are nodding. One minute is left.
    ask: What do you say?
    choices:
      - best: So it's a walk. Shall I find a route by Friday?
        follows: The meeting ends with a decision and a next step.
      - wrong: Before we finish, what does everyone think about a cake sale?
        follows: Time runs out with nothing agreed.
