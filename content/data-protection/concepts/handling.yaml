label: Handle and share data safely
summary: Keep personal data safe at your desk and away from it, and check before you share it.
builds: [protect-data, confidentiality, check-identity]
requires: [personal-data]
related: [breaches, passwords, principles]
glossary:
  - word: Encrypted
    meaning: Scrambled, so that only someone with the key or password can read it.
  - word: Confidential waste
    meaning: A locked bin for papers that will be destroyed securely.
  - word: Bcc
    meaning: Blind copy. People who get the email cannot see the addresses in this box.
  - word: Need to know
    meaning: Sharing information only with people who need it for their job.
  - word: Approved system
    meaning: An app or device that your employer has checked and allows.
  - word: Shoulder surfing
    meaning: Watching someone's screen or keyboard to get information.
  - word: Tailgating
    meaning: Following someone through a secure door without a pass.
misconceptions:
  - id: only-a-minute
    name: A minute does not matter
    repair: It takes seconds to read or photograph a screen. Lock it every time that you leave.
  - id: sounds-genuine
    name: A caller who sounds genuine can be told
    repair: Anyone can claim to be a relative or an official. Check who they are, and that they are allowed to know.
  - id: own-apps
    name: My own apps are fine for work data
    repair: Your employer cannot protect or delete data in your own accounts. Use only approved systems.
lessons:
  - id: workplace
    title: At your desk and away
    askedAs: lock my screen, take work home, shred, train, USB
    blocks:
      - type: explanation
        heading: Small habits protect people
        text: |-
          Data is often lost through simple slips. A few habits prevent most of them.

          - **Lock your screen** whenever you leave it. On Windows, press the Windows key and L.
          - **Lock papers away.** Shred them, or use confidential waste, when they are finished with.
          - **Check for passes.** Take anyone without one to reception, or report them.
          - **Never plug in an unknown memory stick.** It may hold harmful software.

          Away from work, keep devices with you, and think who can see or hear. Use only **approved systems**. Do not put work data into your own email, chat apps or AI tools.
        plain:
          - Lock your screen every time that you leave it.
          - Lock papers away. Shred them when they are finished with.
          - Take visitors with no pass to reception, or report them.
          - Do not plug in an unknown memory stick.
          - In public, keep devices with you. Think who can see or hear.
          - Do not put work data into your own email, chat apps or AI tools.
        anotherWay: Imagine that each record is a £50 note that belongs to a customer. You would not leave it on a desk, drop it in the bin or take it home. Treat their data with the same care.
      - type: diagram
        diagram:
          kind: scene
          title: An office at lunchtime
          backdrop: office
          things:
            - thing: screen-unlocked
              note: Anyone can read this record.
            - thing: papers-private
              note: These should be locked away.
            - thing: visitor-no-pass
              note: Take this person to reception.
            - thing: cabinet
              note: Locked, as it should be.
            - clock
        caption: Look at your own workplace as a stranger would see it.
      - type: example
        heading: Working on a train
        situation: Imogen is travelling to a meeting. A colleague rings to discuss a client's debts.
        steps:
          - She says that she will ring back from somewhere private.
          - The next passenger can see her laptop, so she closes the client's file.
          - When she goes to buy tea, she locks the laptop and takes it with her.
        result: Nobody on the train learns anything about the client.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points: [Lock your screen and your papers., Think who can see or hear., Keep work data in approved systems.]
  - id: sharing
    title: Check before you share
    askedAs: phone caller, police or relative asks, WhatsApp, look up a friend
    blocks:
      - type: explanation
        heading: Who, why, how much and how
        text: |-
          Before you share personal data, check **who** is asking and **why** they need it. Give the **least** that will do, in a **secure** way.

          Callers can pretend. Use your workplace's identity checks, or ring back on a number that you already hold. A relative has no automatic right to an adult's data. Pass police requests to your manager, unless someone is in danger now.

          Emails often go to the wrong person. Check the **address** and the **attachment** before you send.

          For a group of customers, **Bcc** hides their addresses from each other. If being on the list is itself sensitive, use a mailing system or separate emails. It is too easy to forget Bcc.
        plain:
          - Check who is asking, and why they need the data.
          - Share the least that is needed, in a secure way.
          - Ring back on a number that you already hold.
          - Relatives have no automatic right to an adult's data.
          - Pass police requests to a manager, unless someone is in danger now.
          - Check the address and the attachment of each email.
          - Bcc hides addresses. For a sensitive list, send separate emails.
        anotherWay: A pharmacist checks your name and address before handing over a bag. She gives you your bag, not the whole shelf. She is not being rude. She is protecting you.
      - type: diagram
        diagram:
          kind: steps
          title: Four checks before you share
          steps:
            - label: Who?
              detail: Confirm who they are
            - label: Why?
              detail: They need it, and are allowed it
            - label: How much?
              detail: Only the part that they need
            - label: How?
              detail: An approved, secure way
        caption: If you are unsure, say that you will check and call back.
      - type: example
        heading: A call from a husband
        situation: A man rings a salon. He says, "I am Mrs Day's husband. What time is her appointment?"
        steps:
          - Leah cannot tell who he is. Mrs Day has not said that he may be told.
          - She says, "I am sorry, I cannot say who has appointments here."
          - He gets cross. She stays polite, and tells her manager afterwards.
        result: Leah has given nothing away. For someone hiding from an abuser, that could save a life.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check who, why, how much and how.
          - Ring back on a number that you hold.
          - Check the address and the attachment.
questions:
  - id: q1
    type: hazards
    difficulty: 1
    prompt: Find the risks to personal data in this office.
    backdrop: office
    hazards: [screen-unlocked, papers-private, visitor-no-pass]
    safe: [cabinet, plant, clock]
    explanation: An open screen, open papers and an unchecked visitor all put data at risk.
    hints: [Look for anything that a stranger could read., Check the desks., Then check who is in the room.]
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: You leave your desk for one minute to fetch a drink. What do you do with your computer?
    options:
      - Leave it as it is: only-a-minute
      - Turn the screen away: Anyone could still use it.
      - Lock the screen
      - Dim the screen: It is still signed in.
    explanation: Locking takes a second, and stops anyone from using your account.
    hints:
      - Think how long it takes to read a screen.
      - Someone could also use your account.
      - Choose what needs your password to undo.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You find a memory stick in the car park at work. What do you do?
    options:
      - Plug it in to find the owner: It could install harmful software.
      - Try it on your computer at home: It could harm that too, and may hold private data.
      - Put it in the nearest bin: It may hold personal data.
      - Hand it to IT without plugging it in
    explanation: Criminals sometimes leave sticks to be found. IT can check it safely.
    hints: [You do not know what is on it., It could harm any computer., Think who can check it safely.]
  - id: q4
    type: sort
    difficulty: 3
    prompt: You need to finish a report about clients at home. Sort the methods.
    groups:
      Safe: [Use your work laptop and work account, Take calls in a closed room]
      Not safe:
        - Email the file to your own address
        - Paste the notes into your own AI app
        - Put drafts in your home recycling
    misconception: own-apps
    explanation: Data must stay where your employer can protect it.
    hints:
      - Ask where each copy ends up.
      - Can your employer control that place?
      - Your own accounts and bins are outside its control.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: You are emailing 40 customers about new opening hours.
    text: Put their addresses in the [Bcc|To|Cc] box, so that they are [hidden|shown|saved].
    explanation: With To or Cc, every customer would see all the addresses.
    hints:
      - The customers do not know each other.
      - An email address is personal data.
      - One box makes a blind copy.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A caller says that she is a worker's mother, and asks for his home address. What do you do?
    options:
      - Politely refuse to give it
      - Give it, as she is family: sounds-genuine
      - Give it if she knows his birthday: That does not prove that he wants her to have it.
      - Give only the street: That could still lead her to him.
    explanation: A relative has no automatic right to an adult's data.
    hints:
      - You cannot see who is calling.
      - Even if it is true, has he agreed?
      - Part of an address is still personal data.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: The cook needs to know about guests' allergies. What do you send?
    options:
      - The full booking record for each: That includes details that the cook does not need.
      - Names, tables and allergies
      - Nothing, as it is health data: The cook needs it to keep them safe.
      - Guests' names and home addresses: Addresses do not help the cook.
    explanation: Share what is needed for the job, and no more.
    hints:
      - The cook has a real need.
      - Think what gets the right meal to the right person.
      - Leave out everything else.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A clinic must email everyone in its addiction support group. What is the safest way?
    options:
      - Put all the addresses in Bcc: One slip would show who is in the group.
      - Put all the addresses in Cc: Everyone would see who is in the group.
      - Use a system that sends separate emails
      - Use To, and mark it confidential: The label hides nothing.
    explanation: Being on this list reveals health data. Separate emails remove the risk of one slip.
    hints:
      - Think what being on the list reveals.
      - Think what one wrong click would do.
      - Choose the way that cannot show the list.
  - id: z1
    pool: quiz
    type: hazards
    difficulty: 1
    prompt: Find the two risks to data in this shop.
    backdrop: shop
    hazards: [papers-private, memory-stick]
    safe: [till, screen-locked, boxes]
    explanation: Private papers are on show, and an unknown memory stick may be harmful.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Where does an unwanted list of customers go?
    options:
      - In the paper recycling: Anyone could take it out and read it.
      - In the scrap paper tray: Others would read it.
      - In your bag: It should not leave work.
      - In confidential waste
    explanation: Papers with personal data must be destroyed securely.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What should you check before you email a customer's file? Choose all that apply.
    options:
      - The reader sounded friendly: sounds-genuine
      - The reader needs it
      - The attachment is right
      - The address is right
    explanation: Check who, why and what.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which action is unsafe?
    text: Ben locks his screen whenever he goes for lunch. [He sends a client's notes to his own phone.] He shreds old forms. He walks a lost visitor back to the reception desk.
    misconception: own-apps
    explanation: Work data belongs only in approved systems.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A caller says that he is a police officer. He wants a customer's address for an old case. What do you do?
    options:
      - Take his details for your manager
      - Give it, as he is from the police: sounds-genuine
      - Give it if he tells you his number: Anyone can make up a number.
      - Say that the law forbids helping police: Data can be shared with police, after checks.
    explanation: Nobody is in danger now, so there is time to check the request.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: To check a caller, ring back on a number that [you already hold|they give you|shows on your phone].
    explanation: A caller can give a false number, or fake the one that is shown.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
sealedQuestions:
  - id: s1
    type: hazards
    difficulty: 1
    prompt: Find three things that put data at risk.
    backdrop: office
    hazards: [screen-unlocked, memory-stick, papers-private]
    safe: [screen-locked, cabinet, visitor, plant, bin]
    explanation: The open screen and papers can be read. The unknown stick may be harmful.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these habits.
    groups:
      Safe: [Locking your screen for a short break, Shredding old forms, Keeping your laptop with you]
      Not safe:
        - Discussing a client on a bus
        - Letting a stranger through a locked door
        - Saving work files to your own cloud
    explanation: Think who could see, hear or take the data.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each situation to the best action.
    pairs:
      - An unknown caller wants data: Check who they are
      - A visitor has no pass: Take them to reception
      - You find a memory stick: Give it to IT
      - A printout is finished with: Shred it
    explanation: Each has a simple, safe response.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two actions were mistakes?
    text: A supplier needed the delivery address for one customer. Kay confirmed who was asking before she replied. [She attached the whole customer list.] She used her work email. [She accepted the suggested address without reading it.] She locked her screen.
    explanation: Share the least that is needed, and check the address.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: Who may be told a customer's appointment time? Choose all that apply.
    options:
      - The colleague who will see her
      - A colleague who is curious: They do not need to know.
      - The customer, after identity checks
      - A caller who says that he is her brother: sounds-genuine
      - Her employer, who rings to ask: Her employer has no right to it.
    explanation: Share only with people who need it and are allowed it.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Lock your screen [every time you leave|only at night|only for long breaks]. Hide a group's addresses with [Bcc|Cc|Reply all]. Keep work data in [approved|personal|free] systems.
    misconception: only-a-minute
    explanation: These habits prevent the most common slips.
    hints:
      - Think who else could see or hear it.
      - Ask whether this person needs to know.
      - Use the checks and systems that your employer gives you.
