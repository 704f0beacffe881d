type: staged
title: Monday on the service desk
concepts: [service-desk, helping-users, troubleshooting]
minutes: 7
situation: You work in first line support for a housing association. It is 9 am on Monday.
stages:
  - id: queue
    text: Three tickets are waiting.
    diagram:
      kind: table
      title: The queue
      rows:
        - Logged | Ticket
        - 08:10 | A director wants a new mouse mat
        - 08:30 | One spare screen flickers
        - 08:55 | The repairs team cannot book any jobs
    ask: Which do you take first?
    choices:
      - best: The repairs team
        follows: A whole team is stopped, and tenants are waiting. You ring them.
        next: call
      - wrong: The director, who is the most senior
        follows: Twenty minutes pass. The repairs manager rings, and she is upset.
        next: upset
      - wrong: The screen, as it looks quick
        follows: It takes half an hour, while a whole team cannot work. Their manager rings.
        next: upset
  - id: upset
    text: She says, "We have tenants with no heating, and nobody has even called!"
    next: call
    choices:
      - best: Apologise, and say that you are starting now.
        follows: She becomes calmer, and is ready to help you.
      - wrong: Tell her to calm down and wait for her turn.
        follows: She gets angrier, and you lose more time.
      - fair: Promise that it will be fixed in five minutes.
        follows: She is pleased for now, but you cannot know that.
  - id: call
    text: The repairs manager says, "The whole system has crashed."
    next: test
    choices:
      - best: Ask what they see, and what has changed.
        follows: The app says "Licence expired". It worked on Friday.
      - wrong: Tell everyone to reinstall the app straight away.
        follows: That takes half an hour. The app still says "Licence expired".
      - fair: Ask everyone to restart.
        follows: 'Nothing changes. Then she mentions a message: "Licence expired".'
  - id: test
    text: All eight users have the same message. Only second line can renew licences.
    next: close
    choices:
      - best: Escalate with the exact error, and tell her.
        follows: Second line renews it in ten minutes.
      - unsafe: Download a tool that removes the licence check.
        follows: It is unlawful, and it holds malware. Second line must clean the PCs before renewing the licence.
      - fair: Escalate with the note "App broken".
        follows: Second line must ask all your questions again before they renew it.
  - id: close
    text: Second line says that it is fixed. Old tickets show the same fault last January.
    choices:
      - best: Confirm with her, and suggest a renewal reminder.
        follows: The team is working, and it will not happen next year.
      - fair: Confirm with her that it works, and then close the ticket.
        follows: The team is working. The root cause remains.
      - wrong: Close the ticket.
        follows: Two users still need to reopen the app, and nobody tells them.
