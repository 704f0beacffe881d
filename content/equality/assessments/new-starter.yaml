type: staged
title: The new starter
concepts: [inclusion, team-leading/equality]
minutes: 6
situation: You work in a warehouse in Corby. You have been asked to help Yusuf through his first week.
stages:
  - id: name
    text: At the first break, a colleague says, "Yusuf is too hard to remember. We will call you Joe." Yusuf looks at the floor.
    diagram:
      kind: scene
      title: The packing area
      backdrop: warehouse
      things: [clock, sign-exit, boxes, worker, visitor, forklift]
    choices:
      - best: Ask Yusuf what he likes to be called, and use that.
        follows: He says, "Yusuf, please." The others follow you. He begins to trust you.
        next: lists
      - wrong: Call him Joe too, so that he fits in with the team.
        follows: He answers to it, but he stops chatting. He does not tell you when he has a problem.
        next: errors
  - id: errors
    text: By Wednesday, Yusuf has picked several wrong items. A colleague says, "He is just lazy."
    next: social
    choices:
      - best: Ask him in private what is making it hard.
        follows: He says that he is dyslexic, and the tiny codes are hard to read. With his agreement, you ask the supervisor for larger print.
      - wrong: Tell the supervisor that he is not suited to the job.
        follows: That was a guess. The supervisor asks him, and learns that he needs larger print for his dyslexia.
      - fair: Quietly check and correct all his orders yourself.
        follows: The orders go out right, but the barrier is still there.
  - id: lists
    text: On Wednesday, Yusuf tells you that he is probably dyslexic. He has no diagnosis. The tiny codes on the pick lists are hard to read.
    next: social
    choices:
      - best: Offer to go with him to ask for clearer lists.
        follows: The supervisor prints larger codes in groups of three. His errors stop.
      - wrong: Tell him to get a diagnosis before he asks for anything.
        follows: He does not need one. He struggles for weeks without a simple change.
      - wrong: Tell the whole team, so that everyone can help him.
        follows: That was his information to share. He feels exposed.
  - id: social
    text: You are planning a welcome meal. Someone says, "Do not ask Yusuf. He is Muslim, so he will not come."
    next: overtime
    choices:
      - best: Invite everyone, and ask what would suit them.
        follows: Yusuf suggests a café. Two others say that they prefer it to the pub too.
      - fair: Choose a place with no alcohol, without asking him.
        follows: You meant well, but you guessed. It is on the one evening that he cannot come.
      - wrong: Leave him out, so that he does not feel awkward.
        follows: He hears about it the next day. A guess about his faith has shut him out.
  - id: overtime
    text: The supervisor plans to give out all overtime at a meeting each Friday at 1 pm. Yusuf uses that break for prayers. She asks what you think.
    choices:
      - best: Suggest a list that anyone can sign during the week.
        follows: It meets her need and shuts nobody out. Part-time staff gain too.
      - wrong: Say that it is fair, because the rule is the same for everyone.
        follows: The rule is harder for Muslim staff, and there is a fairer way. It could be indirect discrimination.
      - fair: Offer to put his name forward each week.
        follows: That helps Yusuf while you are there. The unfair rule stays.
