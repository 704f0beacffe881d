label: Protect your accounts and devices
summary: Make strong passwords, turn on two-step verification and keep your devices locked and up to date.
builds: [protect-data, use-computer]
related: [phishing, handling]
glossary:
  - word: Password manager
    meaning: An app that makes passwords and remembers them for you.
  - word: Two-step verification
    meaning: A second check when you sign in, such as a code. It is also called 2FA or multi-factor authentication.
  - word: Passkey
    meaning: A way to sign in with your device's face, fingerprint or PIN check, with no password.
  - word: Malware
    meaning: Harmful software, such as a virus.
  - word: Update
    meaning: A new version of software that repairs faults.
  - word: 2FA, or MFA
    meaning: Two-factor or multi-factor authentication. You prove who you are in more than one way, such as a password and a code.
misconceptions:
  - id: one-strong
    name: One strong password is enough for everything
    repair: If one website is hacked, criminals try that password everywhere. Use a different one for each account.
  - id: symbols-strong
    name: Swapping letters for symbols makes it strong
    repair: Criminals know those swaps. Length and random words make a password hard to guess.
  - id: share-code
    name: It is safe to give a code to someone official
    repair: A sign-in code is only for you to type. Anyone who contacts you to ask for it may be trying to get into your account.
lessons:
  - id: strong
    title: Strong passwords
    askedAs: good password, same one for everything, write it down, how long, change it, share
    blocks:
      - type: explanation
        heading: Long, random and different
        text: |-
          Criminals use computers to try millions of likely passwords. Names, birthdays and swaps such as "Pa55word" are tried first.

          A long password is much harder to guess. Join **three random words** that have no link to you.

          Use a **different password for each account**. When a website is hacked, criminals try its passwords on other sites. Your **email** matters most, because it can reset all your other passwords.

          You do not have to remember them all. A **password manager** stores them safely. If a site offers a **passkey**, use it. You then sign in with your face, fingerprint or PIN.

          Never share a password, or leave it by your computer.
        plain:
          - Names, birthdays and common words are easy to guess.
          - Join three random words to make a long password.
          - Use a different password for each account.
          - Your email password matters most.
          - A password manager remembers passwords for you.
          - A passkey lets you sign in with your face, fingerprint or PIN.
          - Never share a password.
        anotherWay: Imagine one key that opens your home, your car and your workplace. Lose it once, and you lose everything. Separate keys keep one loss small.
      - type: diagram
        diagram:
          kind: comparison
          title: Easy and hard to guess
          columns:
            - heading: Easy
              tone: danger
              points:
                - Bella2019 (a pet and a year)
                - Liverpool1 (a team)
                - Pa55word! (a common swap)
            - heading: Hard
              tone: good
              points: [KettleOtterBrick, PlumTractorWindow]
        caption: Make up your own. Never use a password that you have seen as an example.
      - type: example
        heading: Jo's shopping account is hacked
        situation: A shop tells Jo that its passwords were stolen. She uses the same one for her email.
        steps:
          - She changes her email password first, to three random words.
          - She changes it on the shop's site, and everywhere else that she used it.
          - She lets her phone's password manager save a different one for each.
        result: The stolen password now opens nothing.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points: [Use three random words., Give each account its own password., Let a password manager remember them.]
  - id: second-step
    title: A second lock
    askedAs: code on my phone, two step, updates, public wifi, free wifi, cafe wifi
    blocks:
      - type: explanation
        heading: Two steps, and a healthy device
        text: |-
          **Two-step verification** adds a second check when you sign in. It is often a code from an app or a text. A thief with only your password cannot get in. Turn it on in an account's **security settings**.

          **Never tell anyone a sign-in code.** If you are asked to approve a sign-in that you did not start, refuse. Then change your password. At work, tell IT.

          Protect the device too. Set a **screen lock**. Install **updates** soon, because they repair weak points that **malware** uses. Malware is harmful software. Keep antivirus on, and get apps only from official stores.

          Anyone can set up public Wi-Fi. For private tasks, your own mobile data is safer.
        plain:
          - Two-step verification adds a second check, such as a code.
          - Turn it on in the account's security settings.
          - Never tell anyone a sign-in code.
          - Refuse a sign-in that you did not start. Then change your password.
          - Set a screen lock, and install updates soon.
          - Malware is harmful software. Keep antivirus on, and use official app stores.
          - For private tasks, mobile data is safer than public Wi-Fi.
        anotherWay: A cash machine needs your card and your PIN. One is something that you have. The other is something that you know. A thief needs both. Two-step verification works in the same way.
      - type: diagram
        diagram:
          kind: steps
          title: Turn on two-step verification
          steps:
            - label: Open security settings
              detail: Start with your email account
            - label: Choose a method
              detail: An app or a text message
            - label: Type the code
              detail: This proves that it works
            - label: Save the backup codes
              detail: They let you in if you lose your phone
        caption: It takes about five minutes, and you set it up only once for each account.
      - type: example
        heading: A request at midnight
        situation: Dev's phone asks, "Are you trying to sign in?" He is in bed. It asks three more times.
        steps:
          - He did not start a sign-in, so he taps No each time.
          - He realises that someone may have his password.
          - He changes the password, and tells IT.
        result: The second step kept the criminal out. Tapping Yes would have let them in.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Turn on two-step verification.
          - Never share a code, or approve a sign-in that is not yours.
          - Lock and update your devices.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which password is the hardest to guess?
    options:
      - ManchesterUnited1: Team names are tried early.
      - LemonCarpetGoose
      - Pa55w0rd!: symbols-strong
      - Sarah1990: A name and a year are easy to find out.
    explanation: It is long, and its words have no link to each other.
    hints:
      - Criminals try likely passwords first.
      - Names, teams and swaps are likely.
      - Look for words that do not belong together.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Why does your email need its own strong password?
    options:
      - It stops all junk mail arriving: A password does not filter mail.
      - It makes messages send faster: A password does not affect speed.
      - It can reset your other passwords
      - It does not need its own: one-strong
    explanation: '"Forgot password" links go to your email. Whoever controls it can take your other accounts.'
    hints:
      - Think what happens when you forget a password.
      - A link is sent somewhere.
      - Whoever reads that link can use it.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Sort these password habits.
    groups:
      Safe: [Using a password manager, Using a passkey]
      Not safe: [Lending your login to a colleague, A note stuck to the screen, One password for everything]
    explanation: Keep each password different and private.
    hints:
      - Ask who else could get in.
      - Ask what one theft would open.
      - Two of these are tools made for the job.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Ray uses one very long password on 12 websites. One site is hacked. What should he do?
    options:
      - Change it only on the hacked site: Criminals will try it on the other 11.
      - Nothing, because it is very long: one-strong
      - Add a 1 to the end on each site: Criminals try small changes too.
      - Give all 12 new, different passwords
    explanation: Once a password is stolen, its length does not help.
    hints: [The criminals now have the password., They do not need to guess it., Think where else it works.]
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the steps for turning on two-step verification in order.
    items:
      - Sign in to the account
      - Open its security settings
      - Choose to get codes by app or text
      - Type the first code to confirm
    explanation: You choose a method, and then prove that it works.
    hints:
      - You must be in the account first.
      - Find the right settings next.
      - A code can arrive only after you choose how.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each protection to the danger that it stops.
    pairs:
      - Screen lock: Someone picks up your phone
      - Two-step verification: Someone far away has your password
      - Updates: Software has a known weak point
      - Official app store: An app is a harmful fake
    explanation: Each one guards against a different danger, so use them all.
    hints: [Picture each danger happening., One needs the thief to hold your device., An update is a repair.]
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A caller says that he is from your bank. He asks you to read out the sign-in code that was just sent to you. What do you do?
    options:
      - Hang up without giving it
      - Read it out, as he is from the bank: share-code
      - Give it if he knows your address: Criminals can find your address.
      - Send it to him by text instead: share-code
    explanation: He may already have your password. The code is all that he still needs.
    hints: [Think what the code is for., Ask why it has just been sent., Only you should ever use it.]
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Your phone keeps asking you to approve a work sign-in that you did not start. What should you do? Choose all that apply.
    options:
      - Tell IT
      - Change your password
      - Approve one, to make them stop: That lets the criminal in.
      - Refuse each request
    explanation: The requests suggest that someone has your password.
    hints:
      - Someone has passed the first step.
      - Keep the second step shut.
      - Then replace what they have, and warn the right people.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Make a password from three [random|favourite|family] words. Store it in a password [manager|email|notice].
    explanation: Random words are hard to guess, and a manager remembers them.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: z2
    pool: quiz
    type: hazards
    difficulty: 1
    prompt: Find the two things that could let someone into an account.
    backdrop: office
    hazards: [password-note, screen-unlocked]
    safe: [screen-locked, cabinet, plant, clock]
    explanation: A password on show and an unlocked screen both give access.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Why should you install updates soon?
    options:
      - They change your passwords: Updates do not do that.
      - They repair weak points
      - They back up your files: A backup is a separate job.
      - They add storage: They often use a little more.
    explanation: Criminals use known weak points in old software.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Which of these is two-step verification?
    options:
      - The same password, typed in twice: That is the same check twice.
      - A username, then a password: A username is not a secret check.
      - A password, then a code from your phone
      - A password with symbols in it: That is still one check.
    explanation: It uses something that you know and something that you have.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which habit is unsafe?
    text: I lock my phone with a PIN that only I know. I get all of my apps from the official store. I keep my backup codes in a safe place at home. [I reuse my email password for shopping.]
    misconception: one-strong
    explanation: A hacked shop would then give away your email.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which make a password weak? Choose all that apply.
    options:
      - You use it on other sites
      - Its words have no link to you: That makes it stronger.
      - It holds your child's name
      - It is short
    explanation: Good passwords are long, random and used once.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the purpose of a password manager?
    options:
      - To remove viruses: That is antivirus software.
      - To share passwords openly: Passwords should stay private.
      - To speed up a device: It does not affect speed.
      - To store your passwords securely
    explanation: It lets you have a different password for each account.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Someone has stolen your password. What can still keep them out of your account?
    options:
      - Two-step verification
      - A private browser window: That only limits what your own device saves.
      - A recent backup: That protects files, not sign-ins.
      - A junk mail filter: That sorts email.
    explanation: They would need the second check too.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is malware?
    options:
      - A broken keyboard: That is a hardware fault.
      - Harmful software
      - A weak signal: That is a connection problem.
      - An email account: The word is not about mail.
    explanation: Viruses are one kind of malware.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You need to use your bank in a café. Which connection is safest?
    options:
      - Any open Wi-Fi nearby: You cannot tell who runs it.
      - The strongest free Wi-Fi: A strong signal is not a safe one.
      - Your own mobile data
      - A stranger's hotspot: You cannot trust its owner.
    explanation: Anyone can set up a public network with a believable name.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Is each password strong or weak?
    groups:
      Strong: [WalrusPencilToast, CactusLadderMoon]
      Weak: [Arsenal2027, Qwerty123, L3tme1n]
    explanation: Three random words are long and hard to guess.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each term to its meaning.
    pairs:
      - Passkey: Signing in with no password
      - Password manager: A safe store for logins
      - Two-step verification: An extra check after a password
      - Malware: Software that does harm
    explanation: The first three protect you from criminals.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two actions put Sam's account at risk?
    text: Sam made a password from random words. He turned on two-step verification. [He read a sign-in code to a caller.] He installed an update. He saved his backup codes. [He let a colleague use his login.]
    explanation: Codes and logins are for one person only.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Which protect a phone? Choose all that apply.
    options:
      - Turning off security warnings: Warnings tell you about danger.
      - Apps from the official store only
      - Using your birth year as the PIN: That is easy to guess.
      - Prompt updates
      - A screen lock
    explanation: Lock it, update it and be careful what you install.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: s5
    type: gaps
    difficulty: 3
    prompt: You are asked to approve a sign-in that you did not start.
    text: You should [refuse|approve|forward] it. Someone may have your [password|phone|backup], so you should [change|reuse|share] that.
    explanation: The request means that someone may have passed the first step.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [Length makes a password harder to guess, Email can reset other accounts]
      'False':
        - One strong password is safe everywhere
        - IT needs to know your password
        - Updates only change how things look
    explanation: Keep passwords long, different and private, and keep software updated.
    hints:
      - Think how a criminal would try to get in.
      - Ask what happens if one password is stolen.
      - Long, different and private is safest.
