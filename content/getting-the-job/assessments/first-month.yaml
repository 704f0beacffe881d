type: staged
title: Your first month
concepts: [rights, starting-work]
minutes: 7
situation: You are 22 and work in a café. A warehouse offers you a better job, "subject to references".
stages:
  - id: offer
    text: The offer came by phone this morning.
    choices:
      - best: Ask for it in writing, and wait for the checks.
        follows: The checks take three weeks. You keep earning, then give notice.
        next: truck
      - wrong: Leave the café today, so that you are ready to start.
        follows: The checks take three weeks, and you have no pay.
        next: gap
  - id: gap
    text: Two weeks have passed. The warehouse is still waiting for one reference.
    next: truck
    choices:
      - best: Contact your referee, and offer a second one.
        follows: The reference arrives, and the offer is confirmed.
      - fair: Wait quietly, so that you do not annoy anyone there.
        follows: It arrives in the end, after another week with no pay.
      - unsafe: Write the reference yourself, in your referee's name.
        follows: That is fraud. It could cost you the job whenever it is found out. The real reference arrives the next day.
  - id: truck
    text: On your second day, a colleague says, "Move that forklift for me. It is easy." You have had no training.
    diagram:
      kind: scene
      title: The loading bay
      backdrop: warehouse
      things: [forklift, boxes, worker, sign-warning, clock]
    next: break
    choices:
      - best: Say that you are not trained to drive it.
        follows: He finds a trained driver. Your supervisor thanks you.
      - unsafe: Drive it very slowly, to show that you are keen.
        follows: You hit a rack. A load falls close to your colleague.
      - fair: Say that you are busy, and walk away.
        follows: You are safe, but he asks again the next day.
  - id: break
    text: Your rota shows an eight-hour shift. Nobody has mentioned a break.
    next: pay
    choices:
      - best: Ask your supervisor when your break is.
        follows: She had forgotten to tell you. You get half an hour at noon.
      - wrong: Work through, as breaks start after probation.
        follows: You have the right to a break from day one. By 3 pm you are making mistakes.
      - fair: Go for 20 minutes without telling anyone.
        follows: You have a right to the break, but the team did not know where you were.
  - id: pay
    text: Your first payslip shows 140 hours. Your own notes and the rota show 152.
    choices:
      - best: Show your manager the rota and the payslip.
        follows: It was a typing mistake. The 12 hours are paid that week.
      - fair: Send a formal grievance before speaking to anyone.
        follows: You are paid, but a short talk would have been quicker.
      - wrong: Say nothing, because you are new.
        follows: You lose 12 hours of pay.
