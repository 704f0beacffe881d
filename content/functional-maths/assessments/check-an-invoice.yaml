type: scenario
title: Check an invoice
concepts:
  - negative-numbers
  - estimating
  - formulae
  - decimals
minutes: 15
situation: |-
  You help with the accounts at a community centre in Preston. An electrician, Dawn, has done 4 hours of work.

  Her price list says: cost in pounds = 45 + 29.50 × hours. The £45 is a call-out fee.

  Her invoice asks for £298. The centre has £120 in its bank account. The bank charges a fee if the balance goes under zero. A grant of £500 arrives in 3 days. The invoice is due in 14 days.

  Your manager, Colin, says, "It looks fine. Please pay it today."
question: What do you tell Colin? Start with an estimate. Then show your exact working, say what paying today would do to the account, and give your advice.

rubric:
  - id: estimate
    title: A quick check
    description: Uses an estimate to judge the invoice.
    marks: 2
    keyPoints:
      - Rounds £29.50 to £30 an hour
      - The estimate is about £165, so £298 is too high
    nextStep: Round the hourly rate, work out a rough cost and compare it with the invoice.

  - id: exact
    title: The exact cost
    description: Uses the price list and shows each step.
    marks: 2
    keyPoints:
      - Multiplies first, so 4 hours cost £118
      - The correct total is £163
    mistakes:
      - wrong: Add 45 and 29.50 before multiplying by 4.
        follows: That charges the call-out fee four times. The centre pays £135 too much.
    nextStep: Multiply the rate by the hours before you add the fee.

  - id: balance
    title: The bank account
    description: Works out the effect of paying today.
    marks: 2
    keyPoints:
      - Paying today leaves −£43, or −£178 with the wrong invoice
      - The account would be overdrawn and the bank would charge a fee
    nextStep: Take the cost from the balance and say what the result means.

  - id: advice
    title: Your advice
    description: Says clearly what to do next.
    marks: 2
    keyPoints:
      - Ask Dawn for a corrected invoice
      - Wait and pay after the grant arrives
    mistakes:
      - wrong: Pay today.
        follows: The account goes under zero, and the bank charges a fee.
    nextStep: Say who to contact and when to pay.
goodAnswer: |-
  £29.50 rounds to £30 an hour. My estimate is 45 + 30 × 4, which is about £165. So £298 is too high.

  For the exact cost I multiply first. 4 hours cost 29.50 × 4 = £118. With the £45 fee, the correct total is £163.

  Paying today leaves 120 − 163 = −£43, or −£178 with the wrong invoice. The account would be overdrawn, and the bank would charge a fee.

  I would ask Dawn for a corrected invoice. We should wait and pay after the grant arrives, which is still in time.
