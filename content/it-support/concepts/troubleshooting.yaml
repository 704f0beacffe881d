label: Find the cause of a fault
summary: Use a method to narrow down a fault, test one idea at a time and stop it from returning.
builds: [find-faults, solve-problems]
requires: [service-desk]
related: [hardware, addresses, operating-systems]
glossary:
  - word: Symptom
    meaning: What you can see going wrong.
  - word: Theory
    meaning: Your idea about the cause, which you then test.
  - word: Known good
    meaning: A part that you are sure works.
  - word: Workaround
    meaning: A way to keep working before the fault is fixed.
  - word: Root cause
    meaning: The first cause, which led to the others.
misconceptions:
  - id: many-changes
    name: Changing many things is quicker
    repair: If you change several things, you cannot tell which one mattered. Change one, and test.
  - id: symptom-fixed
    name: If it works again, it is solved
    repair: A fault returns unless its cause is removed. Ask why it happened.
lessons:
  - id: method
    title: A method that always helps
    askedAs: where to start, steps, off and on, cannot fix
    blocks:
      - type: explanation
        heading: Narrow it down
        text: |-
          You do not need to know every answer. You need a method.

          First gather the **symptoms**, which are what you can see going wrong. Ask **what changed**, and **who else is affected**. If it is one person, look at their device or account. If it is many, look at something that they share.

          Form a **theory**, starting with the simplest. Test it by changing **one thing at a time**. If that does not help, put it back.

          A strong test is to swap a part for a **known good** one. If the fault goes away, you have found the bad part.
        plain:
          - A symptom is what you can see going wrong.
          - Ask what changed, and who else is affected.
          - If many people are affected, look at what they share.
          - Test the simplest idea first.
          - Change one thing at a time.
          - Swap a part for one that you know works.
        anotherWay: Your toaster does not work. You plug a lamp into the same socket, and it lights. Now you know that the socket is fine. One test has removed half of the possible causes.
      - type: diagram
        diagram:
          kind: steps
          title: Six steps
          steps:
            - label: Identify the problem
            - label: Form a theory
            - label: Test the theory
              detail: If it is wrong, form another
            - label: Plan and make the fix
              detail: Protect the user's data first
            - label: Check that it all works
            - label: Record what you did
        caption: A test that fails is still useful. It rules something out.
      - type: example
        heading: A blank screen
        situation: A user's monitor says "No signal". The computer's light is on.
        steps:
          - Nobody else is affected, so Leo looks at this desk.
          - The monitor shows a message, so it has power.
          - He pushes in the video cable. Nothing changes.
          - He swaps it for a known good cable. The picture returns.
        result: The cable was faulty. Leo checks with the user, and records the fix.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Ask what changed and who is affected.
          - Test simple things first, one at a time.
          - Swap in a known good part.
  - id: root-cause
    title: Stop it coming back
    askedAs: keeps happening, temporary fix
    blocks:
      - type: explanation
        heading: Keep asking why
        text: |-
          A **workaround** lets someone keep working, such as using another printer. It is useful, but the fault is still there.

          The **root cause** is the first cause in the chain. To find it, ask **"Why?"** of each answer, until you reach something that you can change for good. This is often called the **five whys**.

          Look for **patterns** in old tickets. Does it happen at one time, in one place or on one model? A pattern gives you a theory. You still need to test it.

          When you have fixed the cause, add it to the knowledge base.
        plain:
          - A workaround keeps someone working. It does not fix the fault.
          - The root cause is the first cause in the chain.
          - Keep asking why, until you find it.
          - Look for patterns of time, place or model.
          - Test your theory. Then write down the fix.
        anotherWay: A bucket under a drip is a workaround. Painting over the stain hides the symptom. Replacing the broken roof tile removes the root cause.
      - type: diagram
        diagram:
          kind: steps
          title: Asking why
          steps:
            - label: The printer jams
              detail: Why?
            - label: The paper sticks together
              detail: Why?
            - label: The paper is damp
              detail: Why?
            - label: It is stored beside a sink
              detail: This is the root cause
        caption: Clearing the jam helps for an hour. Moving the paper solves it.
      - type: example
        heading: Off every Tuesday
        situation: A reception computer is off every Tuesday morning. Staff just turn it on again.
        steps:
          - Mei reads the old tickets, and sees the pattern.
          - She asks what happens on Monday nights. The carpets are cleaned.
          - She asks the cleaner. He unplugs it, because there is no spare socket.
        result: Mei arranges another socket for him. The fault never returns.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - A workaround is not a fix.
          - Ask why until you reach the root cause.
          - Use patterns, and test them.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the steps of troubleshooting in order.
    items:
      - Identify the problem
      - Form a theory
      - Test the theory
      - Make the fix
      - Check that it works
      - Record the outcome
    explanation: Understand and test before you fix. Check before you finish.
    hints: [You need the facts first., A theory is tested before you act on it., Writing up is last.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Everyone on one floor loses the network at the same moment. Where do you look first?
    options:
      - Equipment that the floor shares
      - The settings on each person's laptop: They are unlikely to fail together.
      - The first caller's cable: That would affect only one person.
      - Each user's password: Those would not fail together.
    explanation: Many people with one fault points to something shared.
    hints: [Count who is affected., Many things rarely break at once., Think what they have in common.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Sam changes a cable, a driver and three settings together. The fault goes. What is the problem?
    options:
      - There is none, as it was much quicker: many-changes
      - He cannot tell which change worked
      - He should have changed even more things: many-changes
      - He should have replaced the whole PC instead: That is a far bigger step.
    explanation: He has not learnt the cause, and the extra changes may cause new faults.
    hints:
      - Think what he will write in the ticket.
      - Imagine that the fault returns.
      - Would he know what to do?
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A mouse fails on PC A. It also fails on PC B. A second mouse works on both. What is faulty?
    options:
      - The socket on PC A: The second mouse works there.
      - The socket on PC B: The second mouse works there.
      - The first mouse
      - Both computers: Both work with the second mouse.
    explanation: The fault follows the first mouse wherever it goes.
    hints:
      - List what is known to work.
      - The second mouse proves something about both PCs.
      - See what the fault follows.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Is each one a workaround or a fix?
    groups:
      Workaround: [Borrow another laptop, Restart the app each hour]
      Fix: [Replace the broken charger, Install the update that repairs the fault]
    explanation: A fix removes the cause. A workaround avoids it.
    hints:
      - Ask whether the fault is still there.
      - A workaround is temporary.
      - After a fix, nothing extra is needed.
  - id: q6
    type: order
    difficulty: 2
    prompt: Start with the symptom, and keep asking why. Put these in order.
    items: [The PC shuts down, It is too hot, Air cannot get in, Boxes are stacked against its vent]
    explanation: Each line is caused by the next. The boxes are the root cause.
    hints: [Begin with what the user sees., Ask why that happens., End with something that you can move.]
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A server stops every week. A restart always brings it back. What should happen next?
    options:
      - Close the ticket as solved: symptom-fixed
      - Teach everyone to restart it: That is only a workaround.
      - Stop logging it: That hides the pattern.
      - Find out why it stops
    explanation: A repeated fault has a cause that is still there.
    hints: [Notice that it keeps happening., A restart deals with the symptom., Something is still causing it.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: What is the best theory from these tickets?
    diagram:
      kind: table
      title: Wi-Fi drops
      rows:
        - Laptop | Room | Time
        - Model A | Canteen | 12:10
        - Model B | Canteen | 12:40
        - Model C | Canteen | 13:05
    options:
      - Something in the canteen at lunchtime
      - A fault in one model of laptop: Three models are affected.
      - One user's password: That would not depend on the room.
      - A fault all day in every room: The tickets show one room and one time.
    explanation: The place and the time are shared. Next, test that theory.
    hints: [Read down each column., See what changes., See what stays about the same.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: What you see going wrong is a [symptom|theory|workaround]. Your idea about why is a [theory|symptom|ticket].
    explanation: Symptoms lead to a theory, which you test.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: A desktop PC shows no lights at all. What do you check first?
    options:
      - That its apps are updated: It cannot run apps yet.
      - That it has power
      - Its main board: Check simple things first.
      - The password: It has not started.
    explanation: Start with the simplest likely cause.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Ana cannot sign in on any PC. Others can sign in on hers. Where is the fault?
    options:
      - Her computer: Others can use it.
      - The whole network: Others can sign in.
      - Her account
      - Her desk: It happens on every PC.
    explanation: The fault follows Ana.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You change a setting to test a theory. It makes no difference. What next?
    options:
      - Leave it, and change several more: many-changes
      - Close the ticket: The fault remains.
      - Replace the computer: There are simpler things to test.
      - Put it back, and try another theory
    explanation: Undoing it keeps you from adding new faults.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which questions help to narrow down a fault? Choose all that apply.
    options:
      - Who else is affected?
      - When did it begin?
      - Whose fault is it?: Blame does not find causes.
      - What changed?
    explanation: These show where and when to look.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence gives the root cause?
    text: The user cannot save. The disk is full. It is full of log files. [A wrong setting keeps every log for ever.]
    explanation: Deleting the logs would help only until the disk filled again.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its example.
    pairs:
      - Symptom: The screen flickers
      - Theory: Perhaps the cable is loose
      - Test: Try another cable
      - Workaround: Use a spare desk for now
    explanation: Each has its own place in the method.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: s2
    type: order
    difficulty: 2
    prompt: Put this repair in order.
    items:
      - Ask what the user sees
      - Suspect the charger
      - Try a known good charger
      - Issue a new charger
      - Record the outcome
    explanation: Identify, form a theory, test, fix and record.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Where would you look first?
    groups:
      One device: [One keyboard types nothing, One laptop is slow]
      Something shared: [Nobody can print, A whole office has no internet, All staff lose email]
    explanation: Many users with one fault points to something shared.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: A monitor is blank on PC A. With the same cable, it works on PC B.
    text: The monitor is [working|faulty]. The cable is [working|faulty]. Look next at [PC A|PC B|the monitor|the cable].
    explanation: The test cleared the monitor and the cable.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two actions were poor troubleshooting?
    text: Jo asked the user what had changed recently. She read the error message on the screen. [She wiped the laptop before trying anything simple.] [She changed four settings at once.] She wrote up the ticket.
    explanation: Start simple, protect data and change one thing at a time.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: Which help you to find a root cause? Choose all that apply.
    options:
      - Stopping once a restart works: symptom-fixed
      - Testing your theory
      - Asking why several times
      - Deleting old tickets: They hold the pattern.
      - Looking for patterns in tickets
    explanation: Follow the chain back, and check it.
    hints:
      - Ask what still works.
      - Think what each test rules out.
      - Start with what is simple, and change one thing.
