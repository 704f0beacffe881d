label: Keep safe boundaries and speak up
summary: Behave in ways that protect people, and report concerns about a colleague or your workplace.
builds: [safeguarding, professional-ethics]
related: [reporting, exploitation]
glossary:
  - word: Boundary
    meaning: A limit that keeps a working relationship safe.
  - word: DBS check
    meaning: A check of criminal records by the Disclosure and Barring Service.
  - word: Low-level concern
    meaning: A worker's behaviour that breaks the code of conduct, even if no harm is known.
  - word: LADO
    meaning: Local authority designated officer. The council officer who oversees allegations about people who work with children.
  - word: Whistleblowing
    meaning: Reporting wrongdoing at work that affects other people.
misconceptions:
  - id: dbs-safe
    name: A DBS check proves that someone is safe
    repair: A check shows only what is already known. Many abusers have no record.
  - id: meant-well
    name: It is fine if I mean well
    repair: Abusers rely on rules being bent. When everyone keeps the rules, unsafe behaviour stands out.
  - id: loyalty
    name: Have a quiet word with the colleague instead
    repair: A quiet word hides a pattern, and warns an abuser. Reporting is fair to everyone.
lessons:
  - id: boundaries
    title: Your own behaviour
    askedAs: hug, lift home, social media, alone with, own phone
    blocks:
      - type: explanation
        heading: Be open, and be seen
        text: |-
          Your job gives you power and trust. **Boundaries** protect the people you work with, and they protect you. Your **code of conduct** lists them.

          - Work where others can **see or hear** you. Give no lifts unless your employer has agreed.
          - Use only **work** phones, cameras and accounts. Do not add people on your own social media.
          - Have **no favourites**, private gifts or secrets.
          - Touch should meet **their** need, suit their age and be open to view.

          If you have to break a rule, or do so by mistake, **tell your manager** straight away.

          Employers take references and make **DBS checks** of criminal records. These show only what is already known, so everyone must stay alert.
        plain:
          - Your job gives you power and trust. Boundaries protect the people you work with, and they protect you. Your code of conduct lists them.
          - Work where others can see or hear you. Give no lifts unless your employer has agreed.
          - Use only work phones, cameras and accounts. Do not add people on your own social media.
          - Have no favourites, private gifts or secrets.
          - Touch should meet their need, suit their age and be open to view.
          - If you have to break a rule, or do so by mistake, tell your manager straight away.
          - Employers take references and make DBS checks of criminal records. These show only what is already known, so everyone must stay alert.
        anotherWay: 'Grooming and kindness can look alike: a lift, a gift, a private message. If good workers never do these things in secret, then anyone who does is easy to notice.'
      - type: diagram
        diagram:
          kind: comparison
          title: The same need, two ways
          columns:
            - heading: Safe
              tone: good
              points:
                - Talk with the door open
                - Message through the work system
                - Reward by the same rule for all
            - heading: Unsafe
              tone: danger
              points: [Talk in a locked room, Message from your own phone, Give one child secret gifts]
        caption: Ask yourself, “Would I be happy for my manager to see this?”
      - type: example
        heading: A friend request
        situation: Leah coaches a youth team. A player of 15 sends her a friend request and a message at night.
        steps:
          - She does not accept or reply.
          - She tells the club's safeguarding lead next morning.
          - At training, she explains kindly that it is the same rule for everyone.
          - She shows him how to reach the club if he needs to talk.
        result: He still has support, and nothing is hidden.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Work where you can be seen.
          - Use only work devices and accounts.
          - If a boundary is crossed, tell your manager.
  - id: colleagues
    title: Concerns about a colleague
    askedAs: staff member, manager did it, allegation
    blocks:
      - type: explanation
        heading: Report it, whoever it is
        text: |-
          If a worker or volunteer may have harmed someone, tell the **manager in charge** at once. Do not warn the person or investigate.

          Report small things too, such as favourites or private messages. These **low-level concerns** can show a pattern.

          If the concern is about the manager, go **above them**, to the owner or the chair, or go straight to the council.

          For people who work with children, the council's **LADO** oversees allegations. The employer must tell the LADO within **one working day**. For adults, contact adult social care.

          If your workplace will not act, tell the regulator: **Ofsted** for childcare, or the **Care Quality Commission** for care. The NSPCC whistleblowing line is 0800 028 0285.

          This is **whistleblowing**. The law protects workers who reasonably believe what they report, even if they are mistaken. That law does not cover most volunteers, but they can use the same routes.
        plain:
          - If a worker or volunteer may have harmed someone, tell the manager in charge at once. Do not warn the person or investigate.
          - Report small things too, such as favourites or private messages. These low-level concerns can show a pattern.
          - If the concern is about the manager, go above them, to the owner or the chair, or go straight to the council.
          - For people who work with children, the council's LADO oversees allegations. The employer must tell the LADO within one working day. For adults, contact adult social care.
          - 'If your workplace will not act, tell the regulator: Ofsted for childcare, or the Care Quality Commission for care. The NSPCC whistleblowing line is 0800 028 0285.'
          - This is whistleblowing. The law protects workers who reasonably believe what they report, even if they are mistaken. That law does not cover most volunteers, but they can use the same routes.
        anotherWay: You are not a judge, and a report is not a verdict. It is more like reporting a smell of gas. Someone qualified checks. If all is well, little is lost. If it is not, you may have saved someone.
      - type: diagram
        diagram:
          kind: steps
          title: If nobody listens
          steps:
            - label: The manager
              detail: Unless it is about them.
            - label: The owner or chair
            - label: The council
              detail: The LADO, or adult social care.
            - label: The regulator
              detail: Ofsted or the Care Quality Commission.
        caption: You may go outside your workplace at any time. Do not use social media.
      - type: example
        heading: Everybody likes him
        situation: Rob is a popular coach. Asif sees him take the same boy into the store room twice, and shut the door.
        steps:
          - Asif feels disloyal. He knows of no harm.
          - He remembers that it breaks the code of conduct.
          - He says nothing to Rob.
          - He tells the manager that day, with dates and times.
        result: The manager has had a similar report before. She calls the LADO.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Report concerns about staff to the manager, or above.
          - The LADO oversees allegations about people who work with children.
          - The law protects whistleblowers.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these ways of working.
    groups:
      Safe:
        - Using the work tablet for photos
        - Leaving the door open
        - Praising everyone's effort
      Unsafe:
        - Giving a child your own number
        - Buying one child secret gifts
        - Offering private lifts
    explanation: Safe practice is open, and the same for everyone.
    hints:
      - Could others see it?
      - Is anyone singled out?
      - Three are safe.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: The work camera is flat. You want a photo of a child's model, with the child. What do you do?
    options:
      - Use your phone, then delete it: meant-well
      - Use a colleague's own phone: That is still a personal device.
      - Wait until it is charged
      - Ask a visitor to take the photo: A visitor must not take photos.
    explanation: Use only work devices. No photo is urgent.
    hints:
      - Whose device is allowed?
      - Good intent does not change it.
      - The photo can wait.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: In an emergency, you had to drive a young person home alone. What do you do next?
    options:
      - Say nothing, as all went well: meant-well
      - Ask her to keep it quiet: Never ask a child to keep a secret.
      - Offer a lift every week: That turns an emergency into a habit.
      - Tell your manager and record it
    explanation: Being open protects both of you.
    hints:
      - A rule was broken.
      - Secrecy makes it worse.
      - Who should know?
  - id: q4
    type: gaps
    difficulty: 2
    prompt: Complete the sentence about checks.
    text: A DBS check looks at [criminal|medical|school] records. It [cannot|can] prove that a person is safe.
    explanation: It shows only what is already known.
    hints:
      - Think of the police.
      - Has every abuser been caught?
      - Staff must stay alert.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each body to its part.
    pairs:
      - The LADO: Oversees allegations about children's workers
      - Ofsted: Regulates childcare
      - The Care Quality Commission: Regulates adult care
      - The DBS: Checks criminal records
    explanation: Knowing who does what helps you to go to the right place.
    hints:
      - Two are regulators.
      - One is a council officer.
      - One does checks.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A well-liked colleague sends private messages to a girl of 14. What do you do?
    options:
      - Tell the manager today
      - Have a quiet word with him: loyalty
      - Trust his clear DBS check: dbs-safe
      - Read her phone for proof: You do not investigate.
    explanation: It breaks a boundary, and may be part of a pattern.
    hints:
      - Is it allowed?
      - Do not warn him.
      - Someone must see the whole pattern.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: You see the nursery manager, who is also the owner, smack a child. Who do you tell?
    options:
      - The manager herself: Never report to the person concerned.
      - The council's LADO
      - The parents' group chat: Use an official route.
      - Nobody, as she is the owner: There is always someone outside to tell.
    explanation: Nobody is above her, so go straight to the council. You can tell Ofsted too.
    hints:
      - Is anyone senior to her?
      - Go outside.
      - One officer handles this.
  - id: q8
    type: gaps
    difficulty: 2
    prompt: Complete the rules.
    text: An employer tells the LADO within one working [day|week|month]. A whistleblower needs [a reasonable belief|firm proof|a witness].
    explanation: Allegations move quickly, and you need no proof.
    hints:
      - It is urgent.
      - You may be mistaken.
      - You must honestly think it true.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which break safe boundaries?
    options:
      - Comforting a hurt child in view of others: That meets the child's need, openly.
      - Meeting a young client in private after work
      - Adding a pupil on your own social media
      - Keeping secrets with a child
    explanation: Private contact and secrets are unsafe.
    hints:
      - Look for secrecy.
      - Open comfort is fine.
      - Three break them.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is a low-level concern?
    text: "[Jon gives sweets to one girl when nobody is looking.] He greets each child by name. He helps with reading in the main room. He uses the work tablet for photos."
    explanation: A secret gift to a favourite breaks the code.
    hints:
      - Look for a favourite.
      - Look for secrecy.
      - No harm need be known.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You report a colleague in good faith. The enquiry finds no harm. Where do you stand?
    options:
      - You can be dismissed for the error: A reasonable belief is protected.
      - You must pay for the enquiry: You did your duty.
      - The law still protects you
      - You may not report anyone again: Report every concern.
    explanation: You need a reasonable belief, not a proven case.
    hints:
      - Did you need proof?
      - Were you honest?
      - Mistakes are allowed.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A volunteer often takes one child out of sight. A colleague says, “He has a clear DBS.” What follows?
    options:
      - He has been shown to be safe: dbs-safe
      - You should follow him to get proof: You do not investigate.
      - The rules do not cover volunteers: They cover everyone.
      - It still needs reporting
    explanation: Judge the behaviour that you see.
    hints:
      - What does a check show?
      - What have you seen?
      - The rule is for everyone.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Reporting wrongdoing at work is called [whistleblowing|grooming|supervision]. Childcare in England is regulated by [Ofsted|the NSPCC|the DBS].
    explanation: You can go to Ofsted if your setting will not act.
    hints:
      - Think of a referee.
      - One of these inspects.
      - It also inspects schools.
  - id: z6
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Your workplace ignores abuse. Sort these routes.
    groups:
      A proper route: [The council, The regulator, The NSPCC whistleblowing line]
      Not a proper route: [A post on social media, A local chat group]
    explanation: Official routes can act, and they protect people's privacy.
    hints:
      - Who can investigate?
      - Think about privacy.
      - Three are official.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Does each need reporting?
    groups:
      Report it:
        - A worker texts a child at night
        - A worker photographs children on her own phone
        - A worker locks the door to be alone with a child
      Safe practice:
        - A worker holds a toddler's hand to cross
        - A worker emails parents from the work account
    explanation: Report anything private, secret or on a personal device.
    hints:
      - Is it open?
      - Is it a work device?
      - Three need reporting.
  - id: s2
    type: match
    difficulty: 3
    prompt: Match each concern to who you tell first.
    pairs:
      - A colleague shouts insults at a child: The manager
      - The manager does it, and has a boss: The owner or chair
      - A nursery ignores every report: The LADO or Ofsted
      - A care home ignores every report: Adult social care or its regulator
    explanation: Go above the person concerned, and outside if nobody acts.
    hints:
      - Never tell the person accused.
      - Go up one level.
      - Children and adults have different routes.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Bo sees a colleague drag a child by the arm. Bo checks that the child is safe. [Bo warns the colleague to be more careful who is watching.] Bo writes down the time. [Bo decides to report it if it happens again.]
    explanation: Do not warn the person. Report the first time.
    hints:
      - Who has been told?
      - Who has not?
      - Once is enough.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which are true of whistleblowing?
    options:
      - You must have proof: A reasonable belief is enough.
      - The law protects workers who do it
      - You may go outside your workplace
      - You need only a reasonable belief
      - You need your manager's permission: You need nobody's permission.
    explanation: The law protects honest reports through proper routes.
    hints:
      - Think about proof.
      - Think about permission.
      - Three are true.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the code of conduct.
    text: Use only [work|personal|borrowed] devices. Keep no [secrets|records|rules] with a child. If you cross a boundary, tell your [manager|friends|client].
    explanation: Openness protects everyone.
    hints:
      - Whose equipment?
      - What does grooming rely on?
      - Who is responsible for your work?
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: A client of 16 sends you a friend request. What do you do?
    options:
      - Explain the rule kindly
      - Tell your manager or lead
      - Accept, but never post: meant-well
      - Decline it
      - Accept from a second account: That adds secrecy.
    explanation: Keep the boundary, and be open about it.
    hints:
      - Is it a work channel?
      - Who should know?
      - Three are right.
