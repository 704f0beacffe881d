type: staged
title: Plan games for a charity day
concepts: [ outcomes, experiments, tree-diagrams ]
minutes: 7
situation: You are planning some free games for a charity open day. You need to know how many prizes to bring.
stages:
  - id: coins
    text: A player flips two fair coins. Two heads wins.
    ask: What is the probability of a win?
    next: prizes
    choices:
      - best: 1/4
        follows: There are four equally likely outcomes, and one wins.
      - wrong: 1/3
        follows: A helper says that you have missed an outcome.
        next: list
      - wrong: 1/2
        follows: A helper says that this is the chance for only one coin.
        next: list
  - id: list
    text: The helper draws a grid.
    ask: How many outcomes are there?
    next: prizes
    diagram: { kind: table, title: Two coins, rows: [ First coin | Then heads | Then tails, Heads | HH | HT, Tails | TH | TT ] }
    choices:
      - best: Four
        follows: So the chance of two heads is 1/4.
      - wrong: Three
        follows: HT and TH are different outcomes. There are four.
  - id: prizes
    text: You expect 200 people to play.
    ask: How many prizes do you bring?
    next: bag
    choices:
      - best: '65'
        follows: You expect about 50 wins, and you allow for some luck.
      - fair: '50'
        follows: That is the expected number, but there could easily be more.
      - wrong: '800'
        follows: That multiplies by 4. Divide by 4 to expect about 50 wins.
  - id: bag
    text: In another game, a bag has 2 gold balls and 3 white balls. A player takes two together. Two gold balls win.
    ask: What is the probability of a win?
    choices:
      - best: 1/10
        follows: 2/5 × 1/4 is 1/10.
      - wrong: 4/25
        follows: The first ball is not put back. Use 2/5 × 1/4, which is 1/10.
      - wrong: 13/20
        follows: Multiply the two chances. That gives 1/10.
