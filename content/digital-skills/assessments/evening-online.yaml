type: staged
title: An evening online
concepts: [privacy, data-protection/passwords, data-protection/phishing, wellbeing]
minutes: 6
situation: You are at home, using your phone after work.
stages:
  - id: app
    text: A new puzzle game asks to use your contacts and your location.
    next: text
    choices:
      - best: Refuse both.
        follows: The game works without them.
      - fair: Allow only your location.
        follows: It does not need that either. It uses it for adverts.
      - wrong: Allow both, to get started.
        follows: It copies your friends' numbers.
  - id: text
    text: This message arrives.
    diagram:
      kind: document
      title: A new message
      style: email
      heading: Your account is locked
      from: Mail Security (alert@mail-unlock.example)
      text: Sign in within one hour, or you will lose all your email.
    choices:
      - best: Check in your email app, and report it.
        follows: Your account is fine. The message was phishing.
        next: abuse
      - wrong: Follow the link, and type your password to be safe.
        follows: The page was false.
        next: code
      - fair: Delete it.
        follows: You are safe. Reporting it would help others too.
        next: abuse
  - id: code
    text: A caller says that he is from your email company. He asks for the code that you have just been sent.
    next: abuse
    choices:
      - best: Hang up, and change your password.
        follows: Without the code, he cannot get in.
      - unsafe: Read it out, so that he can unlock the account.
        follows: He takes over your email and resets your other passwords.
  - id: abuse
    text: In a local group, a stranger keeps sending you insults.
    next: bed
    choices:
      - best: Screenshot, report and block.
        follows: The messages stop, and you have evidence.
      - fair: Block him, and delete the messages.
        follows: They stop, but you have no evidence.
      - wrong: Insult him back.
        follows: He sends more, and your own words are shared.
  - id: bed
    text: It is late. Your neck aches, and alerts keep coming.
    choices:
      - best: Set Do not disturb, and put the phone down.
        follows: You stretch, and sleep without being woken.
      - fair: Turn the brightness down, and read for another hour.
        follows: Your eyes are easier, but your neck still aches.
      - wrong: Answer each alert as it comes.
        follows: You are still awake at 1 am.
