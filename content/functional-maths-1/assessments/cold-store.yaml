type: staged
title: The freezer repair
concepts: [large-numbers, below-zero, order-of-operations]
minutes: 6
situation: You work in a farm shop. The freezer should be at −18°C or colder. You check it when you arrive.
stages:
  - id: reading
    text: The display shows −11°C.
    ask: What do you tell the manager?
    next: gap
    diagram:
      kind: numberLine
      title: The freezer
      from: -20
      to: 0
      step: 2
      unit: °C
      marks: [{ at: -18, label: Limit }, { at: -11, label: Now }]
    choices:
      - wrong: It is colder than it needs to be.
        follows: −11 is above −18, so it is warmer. Nobody moves the food.
        next: later
      - best: It is too warm.
        follows: −11 is nearer to zero than −18. The manager moves the food to another freezer.
  - id: later
    text: An hour later, the display has changed from −11°C to −8°C.
    ask: What is happening?
    next: gap
    choices:
      - wrong: It is getting even colder.
        follows: −8 is nearer to zero, so it is warmer. The manager finds soft ice cream, and throws it away.
      - best: It is getting warmer.
        follows: Yes. It is moving up towards zero. You tell the manager, who checks the food.
  - id: gap
    text: An engineer works for 3 hours. She charges £40 for each hour, plus a call-out fee of £60.
    ask: What should the bill be?
    next: price
    choices:
      - wrong: £120
        follows: That leaves out the call-out fee. The bill is £180.
      - best: £180
        follows: 3 × 40 is 120. The fee is added once, which makes £180.
      - wrong: £300
        follows: That adds the fee for every hour. It is paid only once, so the bill is £180.
  - id: price
    text: The engineer says that a new cold room would cost "twelve thousand and ninety pounds". You leave a note for the owner.
    ask: What do you write?
    choices:
      - wrong: £1,290
        follows: A zero is missing. The owner thinks that it is far cheaper than it is.
      - best: £12,090
        follows: Three digits follow the comma. The owner has the right price.
      - wrong: £12,900
        follows: That is twelve thousand, nine hundred. The owner expects to pay £810 too much.
