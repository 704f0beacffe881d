type: staged
title: Month end
concepts: [posting, balancing]
minutes: 6
situation: You are closing the month for a print shop. Your manager wants a trial balance by five.
stages:
  - id: post
    text: The sales day book shows net £3,000, VAT £600 and total £3,600. You debit Receivables control with £3,600. What do you credit?
    diagram:
      kind: scene
      title: The office at four
      backdrop: office
      things: [clock, screen-locked, cabinet, visitor]
    choices:
      - best: Sales £3,000 and VAT £600.
        follows: The credits equal the debit.
        next: out
      - wrong: Sales £3,600, as that is what was invoiced.
        follows: The entry balances, but it is wrong.
        next: vat
  - id: vat
    text: Your manager asks why the VAT account shows no tax on sales.
    next: out
    choices:
      - best: Move £600 from Sales to VAT.
        follows: Income and the debt to HMRC are now right.
      - wrong: Say that it must be right, because both sides are equal.
        follows: Equal sides do not prove the right accounts. She corrects it.
  - id: out
    text: Your trial balance has credits that are £240 more than the debits. No balance is £240.
    next: drawer
    choices:
      - best: Look for £120 in the wrong column.
        follows: Sales returns of £120 were listed as a credit. Now it agrees.
      - wrong: Add £240 to general expenses, so that it agrees.
        follows: That hides the error, and adds a false expense.
      - fair: Add up every account again from the start.
        follows: You find it after an hour. Halving the difference would have been quicker.
  - id: drawer
    text: At ten to five, you find a supplier's invoice for this month in a drawer. It was never entered.
    choices:
      - best: Check it, enter it and redo the totals.
        follows: The costs and debts are now complete.
      - wrong: Leave it, because it would not stop the columns from agreeing.
        follows: The profit is too high, and the supplier is not paid.
