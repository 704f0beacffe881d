type: staged
title: Read before you sign
concepts: [gist-detail, reference-sources]
minutes: 8
situation: You want to join a gym, but you may move to another town in six months. You have some leaflets and a contract to read.
stages:
  - id: leaflets
    text: You have leaflets from six gyms. You want one that is near home and has a pool.
    ask: How do you start?
    next: offer
    choices:
      - best: Skim each for its address and a pool.
        follows: You soon have one gym left to read about.
      - fair: Read every word of all six leaflets in turn.
        follows: You find the right gym, but you are tired before you reach the contract.
      - wrong: Pick the brightest leaflet.
        follows: That gym has no pool, so you have to start again.
  - id: offer
    text: This is the gym's offer. You can go only in the evening.
    ask: What would you pay each month?
    next: leave
    diagram:
      kind: document
      title: Join Pulse
      style: notice
      text: |-
        Swim and train for £15 a month¹

        ¹ Off-peak members, 9 am to 4 pm. Full membership is £28.
    choices:
      - best: The full price of £28
        follows: You followed the footnote, so the price is no surprise.
      - wrong: The offer price of £15
        follows: At the desk, you are told that this does not cover evenings.
        next: desk
  - id: desk
    text: The assistant points to the footnote. Then she hands you the contract, and a pen.
    ask: What do you do?
    next: leave
    choices:
      - best: Ask for time to read it closely.
        follows: She gives you a copy to take to a table.
      - wrong: Sign it now, since there is a queue behind you.
        follows: She notices that you have not read it, and asks you to check section 5 first.
  - id: leave
    text: You find the section on leaving.
    ask: What do you need to read next?
    diagram:
      kind: document
      title: Section 5
      style: notice
      text: You may not cancel in the first twelve months, unless you relocate (see Glossary).
    next: decide
    choices:
      - best: The glossary entry for "relocate"
        follows: The contract has its own meaning for the word.
      - fair: The entry for "relocate" in a dictionary
        follows: It says "move". The contract's own meaning is narrower.
      - wrong: Nothing more
        follows: You would miss a condition that matters to you.
  - id: decide
    text: 'The glossary says: "Relocate: move more than 20 miles from the gym." Your new home would be 12 miles away.'
    ask: What does this mean for you?
    choices:
      - best: I would have to pay for a year.
        follows: You ask for a monthly contract instead.
      - wrong: I could cancel as soon as I moved house.
        follows: Twelve miles is not far enough. You would owe six more months.
