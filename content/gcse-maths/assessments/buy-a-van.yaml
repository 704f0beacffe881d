type: staged
title: Buy a van
concepts: [ functional-maths/percentages, functional-maths/percentage-change, growth-decay ]
minutes: 7
situation: You are buying a used van for your business, and planning when to replace it.
stages:
  - id: vat
    text: The van costs £10,000 plus VAT at 20%.
    ask: What do you pay the dealer?
    next: value
    choices:
      - best: £12,000
        follows: The multiplier is 1.2.
      - wrong: £10,020
        follows: That adds £20. 20% of the price is £2,000, so you pay £12,000.
      - wrong: £8,000
        follows: VAT is added, so you pay £12,000.
  - id: value
    text: You value the van at £10,000 today. You expect it to lose 20% of its value each year.
    ask: What will it be worth after 2 years?
    next: sale
    choices:
      - best: £6,400
        follows: 10,000 × 0.8 × 0.8 is 6,400.
      - wrong: £6,000
        follows: Your accountant says that the second year's loss is smaller.
        next: second
      - wrong: £14,400
        follows: That is a rise. Your accountant says to multiply by what is left.
        next: second
  - id: second
    text: After one year, the van is worth £8,000.
    ask: How much does it lose in the second year?
    next: sale
    choices:
      - best: £1,600
        follows: That is 20% of £8,000. It leaves £6,400.
      - wrong: £2,000
        follows: That is 20% of the old value. 20% of £8,000 is £1,600.
  - id: sale
    text: A roof rack costs £180 after a 10% discount. Your insurer asks for its full price.
    ask: What do you tell them?
    choices:
      - best: £200
        follows: £180 is 90% of the full price. 180 ÷ 0.9 is 200.
      - wrong: £198
        follows: That adds 10% of the sale price. Divide by 0.9 to get £200.
      - wrong: £1,800
        follows: That treats £180 as 10% of the price. The full price is £200.
