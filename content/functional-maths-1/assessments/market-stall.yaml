type: staged
title: A day on the cheese stall
concepts: [fractions, fractions-of-amounts, decimals, decimal-sums, rounding]
minutes: 7
situation: You work on a cheese stall at a market. The till is broken, so you use paper and a small calculator.
stages:
  - id: weigh
    text: A customer wants the heaviest piece of cheddar. The labels say 0.5 kg, 0.45 kg and 0.395 kg.
    ask: Which piece do you give her?
    next: total
    choices:
      - best: 0.5 kg
        follows: With three places, it is 0.500 kg. That is more than 0.450 kg and 0.395 kg.
      - wrong: 0.45 kg
        follows: 0.45 is less than 0.50. She points to the 0.5 kg piece.
      - wrong: 0.395 kg
        follows: It has the most digits, but it is the lightest. She points to the 0.5 kg piece.
  - id: total
    text: The next customer buys 4 pieces at £3.95 each. Your calculator shows 158.
    ask: What do you do?
    next: change
    choices:
      - best: Estimate 4 × £4, then type it again.
        follows: The estimate is £16. You had missed the point. This time the display shows 15.8.
      - wrong: Trust the calculator, and ask for £158.
        follows: The customer is shocked. You type it again, and the display shows 15.8.
        next: display
  - id: display
    text: The customer looks at the 15.8 on the display. He asks, "So what do I owe?"
    ask: What do you say?
    next: change
    choices:
      - wrong: £15.08
        follows: The 8 is in the tenths place, so it is 80p. He tells you that it is £15.80.
      - best: £15.80
        follows: The calculator left off the last zero. He is happy with that.
  - id: change
    text: He pays the £15.80 with a £20 note.
    ask: How much change do you give?
    next: sale
    choices:
      - best: £4.20
        follows: 20p takes you to £16. Then £4 takes you to £20.
      - wrong: £5.20
        follows: After the 20p you are at £16, not £15. The cash box is £1 short.
      - wrong: £5.80
        follows: Count up from £15.80. The change is £4.20, so the cash box is £1.60 short.
  - id: sale
    text: At the end of the day, everything has 1/3 off. A gift box usually costs £18.
    ask: What price do you write on it?
    choices:
      - wrong: £6
        follows: That is the amount to take off. The stall loses £6 on the box.
      - best: £12
        follows: A third of £18 is £6. You take that off, and the box soon sells.
      - wrong: £15
        follows: That takes off £3. A third of £18 is £6, so the price should be £12.
