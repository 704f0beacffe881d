type: staged
title: Check the claims
concepts: [testing-evidence, viewpoints]
minutes: 6
situation: You help with a community newsletter. A firm has sent in an article about its revision app. The editor asks you to check it before it is printed.
stages:
  - id: survey
    text: 'The article begins: "Nine out of ten learners pass with our app."'
    ask: What do you ask first?
    next: story
    choices:
      - best: Who was counted, and how many?
        follows: The firm says that it asked ten people, all chosen by its own staff.
        next: story
      - fair: Which exam were the learners taking?
        follows: That is useful, but you still do not know who was counted.
        next: sample
      - wrong: Nothing, because it gives an exact figure.
        follows: A figure can be exact and still mislead.
        next: sample
  - id: sample
    text: The editor finds the small print. The firm asked ten of its 4,000 users, and chose them itself.
    ask: What is the problem?
    next: story
    choices:
      - best: The sample is tiny and hand-picked.
        follows: Yes. It tells you almost nothing about the other users.
      - wrong: The firm must have invented the ten people.
        follows: They may be real. True evidence can still be misused.
      - wrong: There is none, because nine of them did pass.
        follows: The claim is about all learners, and ten chosen people cannot prove it.
  - id: story
    text: 'The article goes on: "Kerry failed twice. Then she got our app, joined an evening class and passed. The app made all the difference."'
    ask: What do you note?
    next: review
    choices:
      - best: The class could be the cause, and Kerry is only one person.
        follows: You have found both a false cause and a single story.
      - fair: Kerry is only one person.
        follows: True. She also joined a class, which could explain her pass.
      - wrong: She passed after she got the app, so the app must have worked.
        follows: '"After" does not mean "because of".'
  - id: review
    text: 'The article quotes one word from a review: "Wonderful". You find the review. It says: "It crashed the night before my exam and lost all my notes. Wonderful."'
    ask: What did the reviewer mean?
    next: source
    choices:
      - best: The app was dreadful.
        follows: The word clashes with the facts, so it is irony. The firm has cut the facts away.
      - wrong: The app was good, apart from one fault.
        follows: Nothing in the review is real praise.
      - wrong: The app was wonderful.
        follows: Nobody is pleased to lose their notes. Believe the facts.
  - id: source
    text: The editor wants to tell readers whether such apps really raise grades.
    ask: Which source is most useful?
    choices:
      - best: An independent study that compares users with non-users
        follows: It is relevant, and its writers have nothing to sell. The editor uses it.
      - fair: An honest diary by one learner
        follows: It shows how an app feels to use, but not what usually happens.
      - wrong: The firm's own brochure
        follows: It shows how the app is sold, and not whether it works.
