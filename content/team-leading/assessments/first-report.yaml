type: staged
title: A report about a client
concepts: [equality/harassment, equality/prevention]
minutes: 6
situation: You lead a team of office cleaners in Reading. They work in the evenings, at a client's building.
stages:
  - id: told
    text: Ana asks to talk. She says that one of the client's managers keeps making sexual remarks when she cleans his floor alone.
    diagram:
      kind: scene
      title: The third floor at 8 pm
      backdrop: office
      things: [clock, screen-locked, cabinet, visitor, plant, bin]
    choices:
      - best: Listen in private, take notes and ask what she needs.
        follows: She gives you dates and his words. You explain that you need to tell HR.
        next: tonight
      - wrong: Explain that he works for the client, so you cannot act.
        follows: Your employer can be liable for harassment by a third party. Ana goes back to his floor.
        next: again
  - id: again
    text: Two days later, he blocks a doorway and touches her. Ana rings you in tears.
    next: hr
    choices:
      - best: Get her somewhere safe, tell HR, and support her if she wants the police.
        follows: She is safe. This could have been prevented when she first told you.
      - unsafe: Ask her to finish the floor tonight, and say that you will look into it tomorrow.
        follows: You have sent her back into danger.
  - id: tonight
    text: Ana's next shift is tonight. She wants to keep her hours and her building.
    next: hr
    choices:
      - best: Agree with her that nobody cleans that floor alone, and that she need not go there.
        follows: She keeps her pay and is away from him. Nobody else is left alone with him.
      - wrong: Take her off the rota, without pay, until the whole matter has been properly looked into.
        follows: She loses money for speaking up. HR tells you to put her back.
      - unsafe: Send another cleaner there alone, and say nothing.
        follows: You have moved the risk to someone else.
  - id: hr
    text: Your own manager says, "This is our biggest client. Can we keep it quiet?"
    next: review
    choices:
      - best: Say that the law requires action, and ask HR to contact the client.
        follows: The client investigates, and removes the man from evening work.
      - wrong: Agree, because the firm already has a harassment policy in its handbook.
        follows: A policy alone is not all reasonable steps.
  - id: review
    text: A month later, HR asks what else should change.
    choices:
      - best: Assess lone work at every site, and ask the cleaners.
        follows: Two more risks come to light. You fix them before anyone is harmed.
      - fair: Send everyone the policy again, with a reminder to read it.
        follows: It reminds people how to report. It does not reduce the risk.
      - wrong: Nothing, as there have been no more complaints.
        follows: Most harassment is never reported.
