type: staged
title: The sale weekend
concepts: [fractions, percentages, percentage-change, ratio]
minutes: 7
situation: You are the assistant manager of a furniture shop. A sale starts today.
stages:
  - id: sign
    text: A chair was £80 and is now £60. You are writing the sign.
    ask: What does it say?
    next: refund
    choices:
      - wrong: 20% off
        follows: The saving is £20, but that is 25% of £80. The offer looks worse than it is.
      - best: 25% off
        follows: The saving is £20, which is a quarter of the original £80.
      - wrong: 33% off
        follows: That compares the £20 with the new price. A customer complains that the sign misleads.
  - id: refund
    text: A table costs £240 after 20% off. A customer asks what it cost before.
    ask: What do you say?
    next: target
    choices:
      - wrong: £260
        follows: She says that 20% is not the same as £20.
        next: bar
      - wrong: £288
        follows: She tries it on her phone. 20% off £288 is not £240.
        next: bar
      - best: £300
        follows: £240 is 80%. So 10% is £30, and 100% is £300.
  - id: bar
    text: You sketch a bar. The £240 is the 80% that is left.
    ask: What is each 10% worth?
    next: target
    diagram: { kind: fraction, title: The shaded part is £240, bars: [{ parts: 10, shaded: 8, label: The original price }] }
    choices:
      - wrong: £24
        follows: The £240 fills only 8 parts. Each is £30, so the table was £300.
      - best: £30
        follows: Yes. Ten of those make the original price of £300.
  - id: target
    text: The team meets 1/3 of its target on Saturday, and another 1/4 on Sunday.
    ask: What fraction is still to do?
    next: bonus
    choices:
      - wrong: 5/7
        follows: That comes from adding the bottom numbers. Use twelfths, and 5/12 is left.
      - best: 5/12
        follows: 4/12 and 3/12 make 7/12. The team knows that it is over halfway.
      - wrong: 7/12
        follows: That is the part that is done. 5/12 is left.
  - id: bonus
    text: Two staff share a £150 bonus in the ratio of their hours, which is 2:3.
    ask: What is the larger share?
    choices:
      - wrong: £75
        follows: That shares it equally. The person with more hours should get £90.
      - best: £90
        follows: There are 5 parts of £30. The shares are £60 and £90.
      - wrong: £100
        follows: That is 2/3 of the bonus. There are 5 parts, so the share is £90.
