type: staged
title: The urgent reset
concepts: [accounts, backups, data-protection/phishing]
minutes: 6
situation: You are alone on the service desk of a food company, late on Friday.
stages:
  - id: call
    text: A caller says that she is the finance director. She wants her password and second step reset now. She says, "Do not ring my old number."
    choices:
      - best: Follow the identity check anyway.
        follows: The caller hangs up. You report the attempt.
        next: leaver
      - unsafe: Reset both, because she is senior and in a hurry.
        follows: The caller was a criminal, and is now in the director's account.
        next: tricked
      - wrong: Ask for her birthday, then reset both.
        follows: The criminal found it online, and is now in the account.
        next: tricked
  - id: tricked
    text: The real director rings. She cannot sign in.
    next: leaver
    choices:
      - best: Have the account locked, and report it all.
        follows: The security team shuts the criminal out.
      - unsafe: Reset it again, and say nothing about the first call.
        follows: The criminal stays signed in, and nobody is looking for them.
  - id: leaver
    text: An approved ticket says that a buyer left the company today.
    next: ransom
    choices:
      - best: Disable his account now.
        follows: He cannot sign in, and his files are kept.
      - wrong: Leave it until Monday morning.
        follows: The account is open all weekend.
      - fair: Delete the account and its files.
        follows: He cannot sign in, but his team needed those files.
  - id: ransom
    text: A user in the warehouse rings. Her screen says that her files are locked, and demands money.
    diagram:
      kind: scene
      title: The warehouse desk
      backdrop: warehouse
      things: [screen-locked, worker, boxes, clock]
    next: backup
    choices:
      - best: Have her disconnect it, and escalate now.
        follows: It is cut off before it reaches the other PCs.
      - unsafe: Sign in to it with your admin account to look.
        follows: The ransomware uses your rights to spread.
      - wrong: Log it as low priority.
        follows: It spreads to the shared drive.
  - id: backup
    text: A manager wants the offline backup plugged in at once. The recovery lead has not yet checked the systems.
    choices:
      - best: Explain the risk, and refer him to the lead.
        follows: The systems are cleaned first. The restore works.
      - unsafe: Plug it in, since a manager has asked you to.
        follows: The backup is locked too.
