label: Protect your health at work
summary: Set up a screen well, and act early on stress, tiredness and aggression.
builds: [work-safely]
related: [duties, manual-handling/injuries]
glossary:
  - word: DSE
    meaning: Display screen equipment, such as a computer or laptop.
  - word: Ergonomics
    meaning: Fitting the work to the person.
  - word: Stress
    meaning: The harmful reaction that people have to too much pressure.
  - word: Lone worker
    meaning: Someone who works with no colleague or supervisor nearby.
  - word: VDU
    meaning: Visual display unit. An older name for a screen.
misconceptions:
  - id: put-up
    name: Aches and stress are just part of the job
    repair: They are health risks that your employer must assess. Say something early, while they are easy to fix.
  - id: one-break
    name: One long break is as good as several short ones
    repair: Muscles and eyes need to change often. Short, frequent breaks work better.
  - id: stand-ground
    name: You must stand up to an aggressive person
    repair: Your safety comes before goods or money. Keep your distance, get away and get help.
lessons:
  - id: screens
    title: Screens and posture
    askedAs: desk, chair, eye test, breaks
    blocks:
      - type: explanation
        heading: Make the desk fit you
        text: |-
          **Display screen equipment**, or **DSE**, means computers, laptops and tablets. A poor set-up can cause pain in the neck, back, arms and wrists. It can also cause tired eyes and headaches.

          Fitting the work to the person is called **ergonomics**. Adjust the chair first, then the screen. For long spells on a laptop, raise it and use a separate keyboard and mouse. Turn the screen away from glare.

          No position is good for hours. **Short, frequent breaks** are best, such as 5 to 10 minutes of other work each hour.

          If you use a screen daily for an hour or more at a time, your employer must **assess your workstation**. That includes one at home. They must also pay for an **eye test** if you ask.
        plain:
          - DSE means screens, such as computers and laptops.
          - A poor set-up can cause aches, tired eyes and headaches.
          - Adjust your chair first, then your screen.
          - Raise a laptop, and use a separate keyboard and mouse.
          - Take short breaks often.
          - If you use a screen a lot, your employer must check your desk, even at home. They must pay for an eye test if you ask.
        anotherWay: You would not drive someone else's car without moving the seat and mirrors. A desk is the same. Take a minute to adjust it. Then stop for breaks, as you would on a long drive.
      - type: diagram
        diagram:
          kind: table
          title: A good position
          rows:
            - Part | Where it goes
            - Eyes | Level with the top of the screen
            - Screen | About an arm's length away
            - Forearms | Level, with straight wrists
            - Lower back | Supported by the chair
            - Feet | Flat on the floor or a footrest
        caption: Keep the mouse close, so that you do not reach for it.
      - type: example
        heading: The kitchen table
        situation: Arun works at home on a laptop. His neck aches by lunchtime.
        steps:
          - He notices that he looks down all day.
          - He tells his manager, and they go through a workstation assessment.
          - He is sent a stand, a keyboard and a mouse.
          - He now stands up for phone calls.
        result: The screen is at eye level, and the ache has gone.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Put the top of the screen at eye level.
          - Support your back and feet, and keep your wrists straight.
          - Take short breaks often.
  - id: pressure
    title: Stress, aggression and fitness for work
    askedAs: pressure, threats, working alone, alcohol
    blocks:
      - type: explanation
        heading: Risks that you cannot see
        text: |-
          **Stress** is a harmful reaction to too much pressure. With anxiety and depression, it is the most common kind of work-related ill health. Causes include too much work, little control, poor support and bullying.

          Signs include poor sleep, a short temper, mistakes and avoiding people. Your employer must assess stress like any other risk. Talk to your manager, a safety representative or your GP.

          **Violence at work** includes threats and verbal abuse. Stay calm, keep your distance and get help. Never fight for goods or money. Report every incident. If you **work alone**, someone should know where you are and when you will check in.

          **Alcohol, drugs and tiredness** slow your reactions. So do some medicines. Tell your manager if you may not be safe to work.
        plain:
          - Stress comes from too much pressure. It is very common.
          - Signs are poor sleep, a short temper, mistakes and avoiding people.
          - Your employer must assess stress. Tell someone early.
          - Threats and abuse count as violence. Keep away, get help and report it.
          - If you work alone, agree times to check in.
          - Alcohol, drugs, tiredness and some medicines slow you down. Tell your manager.
        anotherWay: Picture a bucket under a tap. Demands fill it. Rest and support let water out. Stress is the bucket overflowing. It is not a weak bucket. Someone needs to turn down the tap.
      - type: diagram
        diagram:
          kind: steps
          title: If someone becomes aggressive
          steps:
            - label: Stay calm
              detail: Speak slowly. Do not argue.
            - label: Keep your distance
              detail: Stay near a way out.
            - label: Leave and get help
              detail: Call 999 if anyone is in danger.
            - label: Report it
              detail: Do this even if nobody was touched.
        caption: Reports show your employer where more protection is needed.
      - type: example
        heading: Doing two jobs
        situation: A colleague left, and Mel now does both jobs. She sleeps badly and makes mistakes.
        steps:
          - She lists her tasks and how long each takes.
          - She says to her manager, "This is affecting my health. Can we look at it?"
          - They stop two tasks, and agree to talk again in a fortnight.
        result: They changed the cause of the stress, which was the amount of work.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Stress is a health risk that employers must assess.
          - Get away from aggression, and report it.
          - Say if you are not fit to work safely.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each part of the body to its best position.
    pairs:
      - Eyes: Level with the top of the screen
      - Wrists: Straight
      - Lower back: Against the chair
      - Feet: Flat on the floor
    explanation: This position puts the least strain on your body.
    hints:
      - Fit the desk to the person.
      - Work down from head to toe.
      - Nothing should be bent or dangling.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which pattern of screen breaks is best?
    options:
      - A few minutes every hour
      - One long break at lunchtime: one-break
      - A break once it starts to hurt: Breaks are meant to prevent pain.
      - No breaks, but an early finish: one-break
    explanation: Short, frequent breaks let muscles and eyes recover.
    hints:
      - Fit the desk to the person.
      - The harm comes from staying still.
      - Choose the one with the shortest time sitting.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: You use a computer all day, at home. What must your employer do?
    options:
      - Pay for an eye test if you ask
      - Plan breaks or changes of task
      - Assess your workstation
      - Nothing, because it is your home: The rules cover home workers too.
    explanation: The same duties apply wherever the desk is.
    hints:
      - Fit the desk to the person.
      - The risk is the same at home.
      - Think of the desk, the eyes and the day.
  - id: q4
    type: match
    difficulty: 3
    prompt: Match each problem to the best change.
    pairs:
      - Neck ache from looking down: Raise the screen
      - Feet that dangle: Add a footrest
      - Squinting at reflections: Turn the screen or close a blind
      - Shoulder ache from reaching: Bring the mouse closer
    explanation: Each ache points to something that does not fit.
    hints:
      - Fit the desk to the person.
      - Find the cause in each problem.
      - Change the equipment, not the person.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which can be signs of stress?
    options:
      - Avoiding people
      - Sleeping badly
      - A shorter temper than usual
      - Feeling rested: That is a sign of coping well.
      - Enjoying a new challenge: Some pressure can feel good.
    explanation: Look for a change from how the person usually is.
    hints:
      - Health includes the mind as well as the body.
      - Stress affects sleep, mood and behaviour.
      - Leave out the signs of feeling well.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A man threatens you and grabs money from the till. What do you do?
    options:
      - Follow him down the street: stand-ground
      - Block the door: stand-ground
      - Keep back, and get help
      - Take hold of his arm: stand-ground
    explanation: Money can be replaced. Get to safety and call 999.
    hints:
      - Health includes the mind as well as the body.
      - What matters most here?
      - Choose the action that adds distance.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each risk to a control.
    pairs:
      - Too much work: Agree what can wait
      - Visiting clients alone: Set times to check in
      - Medicine that makes you sleepy: Ask for safer tasks
      - Abuse from customers: Report it every time
    explanation: Each of these risks can be controlled.
    hints:
      - Health includes the mind as well as the body.
      - Start with the lone worker.
      - Every control involves telling someone.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[Shouted threats do not count as violence.] [Stress is a private matter that employers can ignore.] Bullying at work can be a serious cause of stress. Tiredness slows reactions. A GP can help with stress.'
    misconception: put-up
    explanation: Threats are violence, and employers must assess stress.
    hints:
      - Health includes the mind as well as the body.
      - Harm does not have to be physical.
      - Recall what an employer must assess.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: The screen should be about [an arm's length|a hand's width|two metres] away. Its top should be level with your [eyes|chest|elbows].
    explanation: This keeps your neck upright.
    hints:
      - Fit the desk to the person.
      - Think of eyes, arms, back and feet.
      - Change position often.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What can a poor computer set-up cause?
    options:
      - Headaches
      - Hearing loss: Noise causes that.
      - Wrist pain
      - Back ache
      - Asthma: Dust and fumes cause that.
    explanation: It strains the muscles, joints and eyes.
    hints:
      - Fit the desk to the person.
      - Think of eyes, arms, back and feet.
      - Change position often.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap the two things that Zoe should change.
    text: '[Her laptop lies flat on the desk all day.] Her feet are flat on the floor. [She works for four hours without getting up.] Her chair supports her back. Her mouse is close to her.'
    explanation: She should raise the laptop and take short breaks.
    hints:
      - Fit the desk to the person.
      - Think of eyes, arms, back and feet.
      - Change position often.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are common causes of stress at work?
    options:
      - Too much work
      - Clear instructions: These reduce stress.
      - Bullying
      - A helpful manager: Support reduces stress.
      - Having no say in how you work
    explanation: Heavy demands, little control and poor relationships all add pressure.
    hints:
      - Health includes the mind as well as the body.
      - Speak up early, before it gets worse.
      - Your safety comes before goods or money.
  - id: z5
    pool: quiz
    type: sort
    difficulty: 2
    prompt: A customer is shouting at you. Sort these responses.
    groups:
      Helpful:
        - Speaking calmly
        - Staying near an exit
        - Calling a colleague
      Risky:
        - Shouting back
        - Stepping closer
    explanation: Stay calm, keep your distance and get help.
    hints:
      - Health includes the mind as well as the body.
      - Speak up early, before it gets worse.
      - Your safety comes before goods or money.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Your new hay fever tablets make you drowsy. You drive a van at work. What should you do?
    options:
      - Nothing, as the tablets are legal: Legal medicines can make you unsafe.
      - Drink strong coffee and drive as usual: Coffee does not make you safe.
      - Drive more slowly today: Your reactions are still slow.
      - Tell your manager before you drive
    explanation: You can do other work, and ask a pharmacist for a different medicine.
    hints:
      - Health includes the mind as well as the body.
      - Speak up early, before it gets worse.
      - Your safety comes before goods or money.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does DSE stand for?
    options:
      - Desk and seat ergonomics: It is about screens.
      - Dangerous substance exposure: It is about screens.
      - Display screen equipment
      - Daily safety examination: It is about screens.
    explanation: DSE includes computers, laptops and tablets.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Where should the top of a computer screen be?
    options:
      - Level with your chest: You would look down.
      - At about eye level
      - Well above your head: You would tip your head back.
      - At desk height: You would look down.
    explanation: This keeps the neck upright.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What is ergonomics?
    options:
      - Fitting the work to the person
      - Testing electrical items for faults: That is PAT.
      - Training people to work more quickly: It is about fit, not speed.
      - Cutting the cost of equipment: It is about fit, not cost.
    explanation: Good ergonomics reduces strain.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a common sign of stress?
    options:
      - Sharper hearing: Stress does not improve hearing.
      - Better concentration: Stress makes it harder to concentrate.
      - Poor sleep
      - More patience: Stress often shortens the temper.
    explanation: Stress often affects sleep, mood and concentration.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why is alcohol a hazard at work?
    options:
      - It is a hazard only for drivers: It affects every kind of work.
      - It slows reactions and harms judgement
      - It makes PPE fit badly: It affects the brain.
      - It makes people work too carefully: It makes people less careful.
    explanation: A person who has been drinking puts others at risk too.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which control helps to protect a lone worker?
    options:
      - Keeping their visits secret: Someone must know where they are.
      - Longer shifts: Tiredness adds risk.
      - Turning their phone off on visits: They need a way to call for help.
      - Agreed times to check in
    explanation: A missed check-in shows that help may be needed.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these desk habits.
    groups:
      Good:
        - Forearms level
        - Back against the chair
      Poor:
        - Wrists bent upwards
        - Feet off the floor
        - Mouse at full stretch
    explanation: Keep the body supported, with nothing bent or stretched.
    hints:
      - Fit the desk to the person.
      - Think of eyes, arms, back and feet.
      - Change position often.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: What makes a laptop safer for a full day's work?
    options:
      - A separate keyboard
      - A separate mouse
      - A stand
      - Facing it towards a sunny window: That causes glare.
      - Using it on your knees: That bends your neck.
    explanation: The screen can then be high while your hands stay low.
    hints:
      - Fit the desk to the person.
      - Think of eyes, arms, back and feet.
      - Change position often.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: Complete the facts.
    text: Fitting work to the person is [ergonomics|economics|welfare]. The best screen breaks are [short and frequent|long and rare]. A regular user's eye test is paid for by [the employer|the user|the council].
    explanation: These are the main DSE rules.
    hints:
      - Fit the desk to the person.
      - Think of eyes, arms, back and feet.
      - Change position often.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these count as violence at work?
    options:
      - Abuse on the phone
      - A customer's threat
      - Being asked to redo some work: That is not abuse or a threat.
      - Being pushed by a client
      - A polite complaint: That is not abuse or a threat.
    explanation: Violence includes abuse and threats, as well as assault.
    hints:
      - Health includes the mind as well as the body.
      - Speak up early, before it gets worse.
      - Your safety comes before goods or money.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Is each one a cause of stress or a sign of it?
    groups:
      Cause:
        - Impossible deadlines
        - No support from a manager
        - Being bullied
      Sign:
        - Lying awake at night
        - Snapping at friends
    explanation: Signs tell you to look for the cause.
    hints:
      - Health includes the mind as well as the body.
      - Speak up early, before it gets worse.
      - Your safety comes before goods or money.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Dina visits clients alone. Tap her two unsafe choices.
    text: She shares her diary of visits with the office. [She adds a visit without telling anyone.] She keeps her phone charged. She leaves when a client starts to threaten her. [She does not report it, as she was not hurt.]
    explanation: Someone must know where she is. A report protects the next visitor.
    hints:
      - Health includes the mind as well as the body.
      - Speak up early, before it gets worse.
      - Your safety comes before goods or money.
