type: staged
title: Write a pricing rule
concepts: [ algebra-notation, like-terms, substitution, brackets ]
minutes: 7
situation: You run a small cleaning firm. You want a rule that lets anyone in the office give a quote.
stages:
  - id: rule
    text: You charge £18 an hour, plus £10 a visit for materials.
    ask: Which expression gives the price for h hours?
    next: two
    choices:
      - best: 18h + 10
        follows: The hourly rate is multiplied, and the materials are added once.
      - wrong: 28h
        follows: A customer is quoted £84 for 3 hours, and complains.
        next: test
      - wrong: 18(h + 10)
        follows: A 3-hour job is quoted at £234, and you lose the customer.
        next: test
  - id: test
    text: You test the rule with numbers. The job takes 3 hours.
    ask: Which sum is right?
    next: two
    diagram:
      kind: barModel
      title: The price
      bars:
        - { label: 3 hours, parts: [ { size: 18, label: £18, tone: cool }, { size: 18, label: £18, tone: cool }, { size: 18, label: £18, tone: cool }, { size: 10, label: £10 } ] }
    choices:
      - best: 18 × 3 + 10
        follows: That is £64. So the rule is 18h + 10.
      - wrong: (18 + 10) × 3
        follows: That charges for materials three times. The rule is 18h + 10.
  - id: two
    text: A shop books 4 visits of h hours each. The price is 4(18h + 10).
    ask: What is this without brackets?
    next: quote
    choices:
      - best: 72h + 40
        follows: Both terms are multiplied by 4.
      - wrong: 72h + 10
        follows: That pays for materials only once. It should be 72h + 40.
      - wrong: 72h + 40h
        follows: The £10 does not depend on the hours. It should be 72h + 40.
  - id: quote
    text: Each of the 4 visits will last 2 hours.
    ask: What do you quote?
    choices:
      - best: £184
        follows: 72 × 2 + 40 is 184.
      - wrong: £114
        follows: 72h means 72 × 2, not 72 + 2. The price is £184.
      - wrong: £224
        follows: Only the 72 is multiplied by the hours. The price is £184.
