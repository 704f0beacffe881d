type: staged
title: Quote for a painting job
concepts: [problem-solving, area, money]
minutes: 8
situation: A customer wants a hall painted with two coats. The walls are 63 m² in total. She asks, "Can you do it for under £500, with VAT?"
stages:
  - id: first
    text: A tin covers 30 m² and costs £28. The work takes 14 hours at £20 an hour. VAT is 20%.
    ask: What do you need before you can price the paint?
    next: tins
    choices:
      - best: The area for two coats
        follows: That is 126 m². Now you can find the number of tins.
      - wrong: The VAT on the whole job
        follows: VAT needs the total, so it comes last. First find the area for two coats, which is 126 m².
  - id: tins
    text: Your calculator shows that 126 ÷ 30 is 4.2.
    ask: How many tins go in the quote?
    next: total
    choices:
      - wrong: 4 tins
        follows: Your workmate asks how much wall four tins will cover.
        next: short
      - wrong: 4.2 tins
        follows: Your workmate says that the shop sells only whole tins.
        next: short
      - best: 5 tins
        follows: You need enough, so you round up. The paint costs £140.
  - id: short
    text: Four tins cover 120 m². You need to cover 126 m².
    ask: What do you do?
    next: total
    choices:
      - wrong: Quote for 4, as it is nearest.
        follows: That leaves 6 m² bare. Your workmate changes it to 5 tins, which cost £140.
      - best: Quote for 5 tins.
        follows: Yes. The paint costs £140, and the job can be finished.
  - id: total
    text: The paint is £140 and the labour is £280.
    ask: What is the total with VAT at 20%?
    next: reply
    choices:
      - wrong: £420
        follows: That leaves out the VAT of £84. The total is £504.
      - wrong: £440
        follows: That adds £20, not 20%. The VAT is £84, so the total is £504.
      - best: £504
        follows: The costs make £420. The VAT is £84.
  - id: reply
    text: The customer is waiting to hear whether it is under £500.
    ask: What do you tell her?
    choices:
      - fair: No, I am sorry. It is more than that.
        follows: That is true, but she cannot tell how close it is. She rings another painter.
      - best: No. It is £504, which is £4 over.
        follows: She has a decision and the figure. She agrees to the price.
      - wrong: Yes. It comes to about £500.
        follows: She expects to pay less than £500, and disputes the bill.
