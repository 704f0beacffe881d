type: staged
title: Friday afternoon
concepts: [handling, passwords, phishing, breaches]
minutes: 7
situation: You work in the office of a home care agency. It is 3 pm on Friday, and your manager is in a meeting.
stages:
  - id: desk
    text: A man with no pass is standing near a colleague's empty desk. He says that he has come about the printer.
    diagram:
      kind: scene
      title: The office
      backdrop: office
      things: [visitor-no-pass, screen-unlocked, papers-private, cabinet, clock]
    next: email
    choices:
      - best: Lock the screen, cover the file and take him to reception.
        follows: Reception checks his booking and gives him a pass.
      - fair: Take him to reception, and leave the desk.
        follows: He is checked, but the record is still on show.
      - wrong: Let him carry on, as he seems polite.
        follows: He is alone with clients' records for 20 minutes.
  - id: email
    text: This email arrives.
    diagram:
      kind: document
      title: A new message
      style: email
      heading: Mailbox closing today
      from: IT Desk (support@mail-fix.example)
      text: Your mailbox will be deleted at 4 pm. Sign in with the link below to keep it.
    choices:
      - best: Report it to IT in your usual way.
        follows: IT confirms that it is phishing, and blocks it for everyone.
        next: sent
      - wrong: Sign in quickly, so that you keep your email.
        follows: The page goes blank. A criminal now has your password.
        next: prompt
      - fair: Delete it and say nothing.
        follows: You are safe, but a colleague gets the same email and signs in.
        next: sent
  - id: prompt
    text: Your phone asks you to approve a sign-in from another country.
    next: sent
    choices:
      - best: Refuse, change your password and phone IT.
        follows: The criminal is kept out.
      - unsafe: Approve it, so that the messages stop.
        follows: The criminal downloads every email about your clients.
      - wrong: Ignore it, and plan to mention it next week.
        follows: The criminal keeps trying all weekend.
  - id: sent
    text: At 4:30 you email a rota to the wrong person, outside the agency. It has clients' addresses and door codes.
    next: who
    choices:
      - best: Interrupt your manager's meeting now.
        follows: She thanks you, and starts to have the codes changed.
      - unsafe: Ask the person to delete it, and tell nobody.
        follows: You get no reply. Twelve people's door codes stay in a stranger's inbox.
      - wrong: Leave a note for her to read on Monday.
        follows: The clients would be at risk all weekend.
  - id: who
    text: Your manager learns of the rota that evening. She judges the risk to be high, and asks you to help.
    ask: What needs to happen?
    choices:
      - best: Record it, warn the clients and tell the ICO.
        follows: The clients are warned that night. The ICO is told within 72 hours.
      - wrong: Record it, and count three working days from Monday.
        follows: Weekends count. The report would be late, and the clients would not be warned.
      - wrong: Record it only, as it was an accident.
        follows: The duty depends on the risk, not on the cause.
