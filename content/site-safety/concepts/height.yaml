label: Prevent falls from height
summary: Know what counts as height, the order of controls, and the dangers of holes, fragile roofs and dropped objects.
builds: [work-at-height, site-safety]
requires: [workplace-safety/risk-assessment]
related: [ladders-and-scaffolds, site-hazards]
glossary:
  - word: Work at height
    meaning: Work in any place where you could fall far enough to be injured.
  - word: Collective protection
    meaning: Protection for everyone at once, such as a guard rail.
  - word: Fragile roof
    meaning: A roof that may not hold a person's weight.
  - word: Void
    meaning: A hole or opening, such as a stairwell or lift shaft.
  - word: Toe board
    meaning: A board along the edge of a platform. It stops things from being kicked off.
  - word: Exclusion zone
    meaning: An area that people must stay out of.
misconceptions:
  - id: two-metres
    name: Height starts at 2 metres
    repair: There is no minimum. It is work at height if a fall could injure you, even at ground level beside a hole.
  - id: harness-first
    name: A harness is the best protection
    repair: A harness protects one person, and only if it is used correctly. Guard rails protect everyone, so they come first.
  - id: looks-solid
    name: A roof that looks solid will hold you
    repair: Old sheets and painted roof lights can break with no warning. Treat every roof as fragile until a competent person says otherwise.
lessons:
  - id: rules
    title: Avoid, prevent, minimise
    askedAs: how high counts, harness, falls
    blocks:
      - type: explanation
        heading: Any fall that could injure
        text: |-
          **Work at height** is work anywhere that you could fall and be injured. There is **no minimum height**. Standing on a lorry counts. So does working beside a trench.

          The **Work at Height Regulations 2005** say that it must be planned, supervised and done by competent people. Employers must first **avoid** it. If they cannot, they must **prevent** a fall. If a fall is still possible, they must **minimise** the harm.

          **Collective protection**, such as a guard rail, comes before a harness. It protects everyone, with nothing to remember. A harness needs training, a proper anchor and a rescue plan.

          **You** must use the equipment as you were trained, and report any defect. Work must stop if wind or ice makes it unsafe.
        plain:
          - Work at height means anywhere that a fall could injure you.
          - The law is the Work at Height Regulations 2005.
          - First, avoid going up. Second, prevent a fall. Third, make a fall less harmful.
          - Guard rails protect everyone, so they come before harnesses.
          - Use a harness only if you are trained.
          - Use equipment properly and report faults. Stop in dangerous weather.
        anotherWay: Think of a toddler and a staircase. Best is to keep them downstairs. Next best is a stair gate. Cushions at the bottom come a poor third. That is avoid, prevent and minimise.
      - type: diagram
        diagram:
          kind: steps
          title: The order of controls
          steps:
            - label: Avoid
              detail: Do the work from the ground.
            - label: Prevent a fall
              detail: Use a platform with guard rails.
            - label: Minimise the harm
              detail: Use nets, air bags or a fall-arrest harness.
        caption: Move down a step only when the one above is not reasonably practicable.
      - type: example
        heading: Painting the boards
        situation: New boards must be painted and fixed along the edge of a roof.
        steps:
          - 'Avoid: the team paints and cuts them on the ground.'
          - 'Prevent: they fix them from a scaffold with guard rails.'
          - Strong gusts start after lunch, so the supervisor stops the work.
        result: They spent two hours at height instead of two days.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - There is no minimum height.
          - Avoid, then prevent, then minimise.
          - Use equipment as you were trained, and report defects.
  - id: dangers
    title: Holes, roofs and dropped objects
    askedAs: skylight, cover, drop tools
    blocks:
      - type: explanation
        heading: Through, as well as off
        text: |-
          **Fragile roofs** break under your weight. They include roof lights, old cement sheets and rusty metal. Dirt or paint can hide them. Treat **every roof as fragile** until a competent person says that it is not. Work there needs platforms, rails or nets.

          A **void** is an opening, such as a stairwell. It needs guard rails, or a cover that is **strong, fixed and marked**. A loose sheet over a hole is a trap.

          **Dropped objects** can kill. Toe boards and brick guards keep things on a platform. Tools can be tied on. Send waste down a **chute**, and never throw it. An **exclusion zone** keeps people out from below.

          **Overhead power lines** can kill without being touched, because electricity jumps gaps. Keep ladders and poles well away.
        plain:
          - A fragile roof can break under you. Treat all roofs as fragile until an expert has checked.
          - A void is a hole. It needs rails, or a strong cover that is fixed and marked.
          - Toe boards stop things from falling off a platform.
          - Never throw things down. Use a chute.
          - Stay out of fenced areas under work.
          - Electricity can jump from power lines. Keep well away.
        anotherWay: A fragile roof is like a frozen pond under snow. It all looks the same, and some of it may hold you. You find the thin part only by going through it.
      - type: diagram
        diagram:
          kind: pictures
          title: An opening
          things: [hole, hole-fenced]
          labels:
            - 'Open: anyone could fall in'
            - 'Guarded: the fall is prevented'
        caption: Never take away a cover or a rail unless you are authorised to.
      - type: example
        heading: A handy sheet of plywood
        situation: Jamal is tidying an upper floor. He is about to pick up a sheet of plywood and walk forward with it.
        steps:
          - He stops, and looks at its edge first. There is a stairwell underneath.
          - He leaves it in place and keeps people away.
          - His supervisor has a proper cover screwed down and marked "Hole below".
        result: Jamal would have stepped straight into the hole.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Treat every roof as fragile.
          - Holes need rails, or fixed and marked covers.
          - Drop nothing, and keep well away from power lines.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these are work at height?
    options:
      - Working from a stepladder
      - Standing on the back of a lorry
      - Sweeping a level ground floor: There is nowhere to fall to.
      - Working at the edge of a deep trench
    misconception: two-metres
    explanation: It counts wherever a fall to a lower level could injure you.
    hints:
      - Ask whether someone could fall and be hurt.
      - Do not think in metres.
      - You can fall down from ground level too.
  - id: q2
    type: order
    difficulty: 2
    prompt: Put these controls in order, best first.
    items:
      - Do the job from the ground
      - Use a platform with guard rails
      - Hang a safety net below the work
    explanation: Avoid, then prevent, then minimise.
    hints:
      - Ask whether someone could fall and be hurt.
      - The best one means that nobody goes up.
      - A net helps only after someone falls.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the facts.
    text: The law on falls is the Work at [Height|Risk|Heat] Regulations. You must [report|repair|ignore] any defect in the equipment.
    explanation: The regulations give duties to workers as well as employers.
    hints:
      - Ask whether someone could fall and be hurt.
      - The law is named after the work.
      - Repairs are for competent people.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Why is a guard rail better than a harness?
    options:
      - It never needs to be checked: It must be inspected.
      - It is not, as a harness is always best: harness-first
      - It protects everyone, all the time
      - It is lighter to carry around: Weight is not the reason.
    explanation: A rail needs nobody to clip on.
    hints:
      - Ask whether someone could fall and be hurt.
      - What if someone forgets?
      - Count how many people each one protects.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each danger to its control.
    pairs:
      - An open stairwell: Guard rails
      - Tools kicked off a platform: Toe boards
      - Rubble to get down: A chute
      - People walking below: An exclusion zone
    explanation: Each control stops a person or an object from falling, or keeps people clear.
    hints:
      - You can fall off something, or through it.
      - A toe board is at foot level.
      - To exclude is to keep out.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: What must be true of a cover over a hole?
    options:
      - It is fixed in place
      - It matches the floor: People need to notice it.
      - It is strong enough
      - It is clearly marked
      - It is easy to slide away: It could move under someone.
    explanation: A cover must hold, stay put and be noticed.
    hints:
      - You can fall off something, or through it.
      - Think what was wrong with Jamal's plywood.
      - There were three words in the rule.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A tape measure has landed on an old garage roof. The roof looks solid. What do you do?
    options:
      - Stay off it and tell your supervisor
      - Walk along the line of the bolts: looks-solid
      - Crawl across it to spread out your weight: looks-solid
      - Test it first with one foot: looks-solid
    explanation: No way of walking makes a fragile roof safe.
    hints:
      - You can fall off something, or through it.
      - Can you judge a roof by looking?
      - Think of the frozen pond.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Tap the two dangerous actions.
    text: Bo ties his hammer to his belt before he climbs up. [He shouts a warning and throws a brick into the skip below.] [He holds a metal pole upright under a power line.] He keeps the platform tidy.
    explanation: A shout does not make throwing safe. Electricity can jump to a pole.
    hints:
      - You can fall off something, or through it.
      - Think about who is below him.
      - Then think about what is above him.
  - id: z1
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: From what height do the Work at Height Regulations apply?
    options:
      - Any height where a fall could injure
      - From the first floor upwards: two-metres
      - From head height upwards: two-metres
      - From 2 metres upwards: two-metres
    explanation: There is no minimum.
    hints:
      - Ask whether someone could fall and be hurt.
      - The order is avoid, prevent, minimise.
      - Protect everyone at once before you protect one person.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: What does each control do?
    groups:
      Avoids height:
        - A long-handled tool
        - Building a frame on the ground
      Prevents a fall:
        - Guard rails
      Minimises harm:
        - Air bags
        - A safety net
    explanation: Nets and air bags do not stop the fall. They make it less harmful.
    hints:
      - Ask whether someone could fall and be hurt.
      - The order is avoid, prevent, minimise.
      - Protect everyone at once before you protect one person.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: What is needed before you rely on a harness?
    options:
      - Only confidence: Confidence does not stop a fall.
      - A rescue plan
      - Any nearby pipe to clip to: A pipe may not hold you.
      - A proper anchor
      - Training
    explanation: A harness is safe only as part of a planned system.
    hints:
      - Ask whether someone could fall and be hurt.
      - The order is avoid, prevent, minimise.
      - Protect everyone at once before you protect one person.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the site words.
    text: A roof that may not hold you is [fragile|flexible|pitched]. An opening in a floor is a [void|chute|zone].
    explanation: People fall through both.
    hints:
      - You can fall off something, or through it.
      - Think about the people below, and what is above.
      - Covers must be strong, fixed and marked.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which may be fragile?
    options:
      - An inspected scaffold platform: This is built to carry people.
      - A painted roof light
      - A finished concrete floor: This is built to carry people.
      - Old cement sheets
      - Rusty metal sheets
    explanation: Age, rust and paint can hide weakness.
    hints:
      - You can fall off something, or through it.
      - Think about the people below, and what is above.
      - Covers must be strong, fixed and marked.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Why must a ladder be kept well away from a power line, and not just clear of it?
    options:
      - The line gives off a lot of heat: The danger is a fatal shock.
      - The line could block your view: The danger is a fatal shock.
      - Electricity can jump a gap
      - The line could scratch the ladder: The danger is a fatal shock.
    explanation: You do not have to touch a line to be killed.
    hints:
      - You can fall off something, or through it.
      - Think about the people below, and what is above.
      - Covers must be strong, fixed and marked.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is "work at height"?
    options:
      - Work from scaffolds only: Many other places count.
      - Work where a fall could cause injury
      - Work on roofs only: Many other places count.
      - Work more than 2 metres above the ground: two-metres
    explanation: It can be above, at or below ground level.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which regulations deal with preventing falls?
    options:
      - RIDDOR: This covers reporting.
      - The Manual Handling Operations Regulations: These cover moving loads.
      - The COSHH Regulations: These cover substances.
      - The Work at Height Regulations
    explanation: They date from 2005.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What should be considered first when work at height is planned?
    options:
      - Whether it can be done from the ground
      - Which ladder is longest: First try to avoid the height.
      - Which harness to use: harness-first
      - Where to hang the nets: Nets come last.
    explanation: Avoiding the height removes the risk.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is collective protection?
    options:
      - Non-slip boots: They protect one person.
      - A harness: It protects one person.
      - A guard rail
      - A hard hat with a chin strap: It protects one person.
    explanation: Collective protection covers everyone at once.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What must you do when you work at height?
    options:
      - Write the risk assessment: The employer is responsible for it.
      - Use the equipment as you were trained
      - Move any rails that are in your way: Never remove protection.
      - Supply your own harness: The employer provides it.
    explanation: You must also report defects.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Strong gusts start while you are handling sheets on a scaffold. What should you do?
    options:
      - Carry on, with one hand holding the rail: You could not control the sheet.
      - Work faster to finish before it gets worse: Rushing adds risk.
      - Carry two at once, so that they weigh more: The wind can still catch them.
      - Stop, secure the sheets and report it
    explanation: Wind can pull a sheet, and you, off the platform.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a toe board for?
    options:
      - Scraping the mud off your safety boots: It is edge protection.
      - Stopping objects from falling off
      - Giving you a step to help you reach higher: Never stand on it.
      - Resting a ladder on: It is edge protection.
    explanation: It runs along the edge of a platform.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the main danger of a fragile roof?
    options:
      - Falling through it
      - Rain leaking in: That does not injure you.
      - Getting sunburnt on it: This is not the main danger.
      - Cutting your hands: This is not the main danger.
    explanation: It can break with no warning.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How should a hole in a floor be protected?
    options:
      - With a plastic sheet laid over it: That hides it and holds nothing.
      - With a loose sheet of plywood: It could slide or be lifted.
      - With a spoken warning to everyone: Not everyone will hear it.
      - With a fixed, marked cover
    explanation: Guard rails are the other good control.
  - id: m10
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How should rubble be got down from a scaffold?
    options:
      - In your arms, down a ladder: You need your hands to climb.
      - By throwing it when nobody is near: Someone could walk below.
      - Through a chute into a skip
      - By kicking it off the edge: It could hit someone.
    explanation: A chute keeps it under control.
  - id: m11
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What best protects the public from work above a pavement?
    options:
      - Shouting if something is dropped: That is too late.
      - Keeping them out of the area below
      - Working quickly: Rushing makes drops more likely.
      - Giving the workers hard hats: That does not protect the public.
    explanation: Barriers or a covered walkway keep people from harm.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the order of controls for work at height.
    text: First [avoid|prevent|minimise] the work. Next [prevent|avoid|minimise] a fall. Last, [minimise|avoid|prevent] the harm from a fall.
    explanation: This order is in the regulations.
    hints:
      - Ask whether someone could fall and be hurt.
      - The order is avoid, prevent, minimise.
      - Protect everyone at once before you protect one person.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Whose duty is each of these?
    groups:
      The employer:
        - Plan the work at height
        - Provide the right equipment
        - Arrange supervision
      The worker:
        - Use equipment as trained
        - Tell a supervisor about a loose rail
    explanation: Employers plan and provide. Workers use and report.
    hints:
      - Ask whether someone could fall and be hurt.
      - The order is avoid, prevent, minimise.
      - Protect everyone at once before you protect one person.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[Work at ground level is never work at height.] A fall from a low height can still kill a person. [Anyone can use a harness without training.] Ice on the boards can stop work on a scaffold. A rail is collective protection.'
    explanation: You can fall into a hole from ground level, and a harness needs training.
    hints:
      - Ask whether someone could fall and be hurt.
      - The order is avoid, prevent, minimise.
      - Protect everyone at once before you protect one person.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which controls protect people from falling objects?
    options:
      - Tying tools on
      - Stacking bricks on the edge: They could be knocked off.
      - Toe boards
      - Shouting before you throw: Never throw things down.
      - An exclusion zone
    explanation: Keep objects up, and keep people out from below.
    hints:
      - You can fall off something, or through it.
      - Think about the people below, and what is above.
      - Covers must be strong, fixed and marked.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Is each opening protected?
    groups:
      Protected:
        - Fixed rails on all sides
        - A strong cover, screwed down and marked
      Not protected:
        - A loose board on top
        - A plastic sheet over it
        - One cone beside it
    explanation: Only rails or a proper cover will stop a fall.
    hints:
      - You can fall off something, or through it.
      - Think about the people below, and what is above.
      - Covers must be strong, fixed and marked.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two beliefs that could kill.
    text: '[A roof is safe if someone walked on it yesterday.] [A power line is harmless unless you touch it.] Old paint can hide a roof light from someone on a roof. A small bolt can kill if it falls from a height. Waste goes down a chute.'
    explanation: Fragile roofs fail without warning, and electricity jumps gaps.
    hints:
      - You can fall off something, or through it.
      - Think about the people below, and what is above.
      - Covers must be strong, fixed and marked.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort each control by what it does about a fall.
    groups:
      Avoids the height:
        - Cleaning a window with a long pole
        - Building a frame on the ground
      Prevents a fall:
        - A platform with guard rails
      Lessens the harm:
        - A safety net
    explanation: Avoid work at height first. Then prevent a fall, and last of all lessen its harm.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these statements about work at height.
    groups:
      'True':
        - A fall from a low step counts
        - Every roof is treated as fragile
        - A cover over a hole must be fixed and marked
      'False':
        - The rules start at two metres
        - Waste can be dropped if you shout first
    explanation: There is no minimum height. Treat roofs as fragile, protect holes and drop nothing.
