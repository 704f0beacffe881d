type: staged
title: The month-end figures
concepts: [negative-numbers, estimating, decimals, formulae]
minutes: 7
situation: You help in the office of a small removals firm. The owner, Bev, wants the figures checked before she pays anyone.
stages:
  - id: fuel
    text: A fuel bill lists 412 litres at £1.48 a litre. Its total is £6,097.60.
    ask: What do you tell Bev?
    next: quote
    choices:
      - wrong: It looks right, so pay it.
        follows: Bev is surprised. She asks you to estimate it first.
        next: rough
      - best: It should be about £600.
        follows: 400 × £1.50 is £600. The supplier finds a misplaced point, and corrects it to £609.76.
  - id: rough
    text: Bev says, "Call it 400 litres at £1.50."
    ask: What is the estimate?
    next: quote
    choices:
      - wrong: £6,000
        follows: 400 × £1 is £400, and half as much again makes £600. Bev asks for a new bill.
      - best: £600
        follows: Yes. The bill is ten times too large. The supplier corrects it.
  - id: quote
    text: The firm prices a job with C = 80 + 45h, where h is the hours. A customer wants 6 hours.
    ask: What price do you give?
    next: bank
    choices:
      - best: £350
        follows: 45 × 6 is 270, and the £80 is added once. The customer books.
      - wrong: £536
        follows: 45h means 45 × 6, not 456. The right price is £350.
      - wrong: £750
        follows: You added before multiplying. The customer goes to another firm.
  - id: bank
    text: The bank balance is −£420. A customer pays in £1,150. Then wages of £900 go out.
    ask: What balance do you report?
    choices:
      - best: −£170
        follows: The payment lifts it to £730. The wages take it below zero, so Bev moves some money in.
      - wrong: £250
        follows: That leaves out the debt. The real balance is −£170, so a payment is refused.
      - wrong: £670
        follows: That treats the debt as savings. The real balance is −£170, and the bank charges interest.
