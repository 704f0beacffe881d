label: Use ladders and scaffolds safely
summary: Know when a ladder is suitable, how it is set up, and when to stay off a scaffold or tower.
builds: [work-at-height]
requires: [height]
related: [height]
glossary:
  - word: Stile
    meaning: One of the two long sides of a ladder.
  - word: Three points of contact
    meaning: Two feet and a hand, or two hands and a foot, on the ladder.
  - word: Mobile tower
    meaning: A small scaffold on wheels.
  - word: MEWP
    meaning: Mobile elevating work platform, such as a scissor lift or cherry picker.
  - word: Scaffold tag
    meaning: A label at the way onto a scaffold. It shows whether it has been inspected and may be used.
  - word: PASMA
    meaning: The trade body whose training covers mobile towers.
  - word: IPAF
    meaning: The trade body whose training covers powered platforms.
misconceptions:
  - id: just-reach
    name: Leaning out saves moving the ladder
    repair: Leaning can tip the ladder sideways. Keep your belt buckle between the stiles, and climb down to move it.
  - id: small-change
    name: Anyone can make a small change to a scaffold
    repair: Every tie, rail and board has a job. Only a competent scaffolder may alter a scaffold.
lessons:
  - id: ladders
    title: Ladders
    askedAs: angle, how long, stepladder, broken rung
    blocks:
      - type: explanation
        heading: For short, light jobs only
        text: |-
          Ladders are not banned. They suit **low-risk, light work** that takes **under 30 minutes** at a time. For more, use a platform.

          **Check it before use.** Look at the feet, the rungs and the sides, which are called **stiles**. Report a damaged ladder, and do not use it. Paint can hide cracks.

          It needs **firm, level ground**. The slope is **1 out for every 4 up**, which is about 75 degrees. **Tie both stiles.** Having someone hold the bottom is a last resort. If you step off at the top, it must reach **1 metre above** the landing.

          Face the ladder, and keep **three points of contact**. Keep your belt buckle between the stiles. Do not work from the top three rungs. Only one person climbs at a time.
        plain:
          - Use a ladder only for light work that takes under 30 minutes.
          - Check the feet, rungs and sides first. The sides are called stiles.
          - Put it on firm, level ground. Set it 1 out for every 4 up.
          - Tie it by both stiles.
          - It must reach 1 metre above the place where you step off.
          - Always have three of your hands and feet on it.
          - Do not lean sideways or stand on the top three rungs.
        anotherWay: Lean a ruler against a wall. Too flat, and its foot slides away. Too steep, and it tips back. One out for four up is the slope in between. To find the "out", halve the height and halve it again.
      - type: diagram
        diagram:
          kind: shape
          title: One out for four up
          shape: triangle
          width: 1
          height: 4
          unit: m
        caption: The sloping side is the ladder. It rests 4 m up the wall, so its foot is 1 m out.
      - type: example
        heading: Setting the foot
        situation: A ladder will rest against a wall, 6 metres up. How far out should its foot be?
        steps:
          - The rule is 1 out for every 4 up, so divide by 4.
          - Half of 6 is 3.
          - Half of 3 is 1.5.
        result: The foot goes 1.5 metres from the wall. Then the ladder is tied.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Ladders are for short, light work.
          - Check it, set it 1 out for 4 up, and tie it.
          - Keep three points of contact.
  - id: scaffolds
    title: Scaffolds, towers and platforms
    askedAs: move a board, tag, inspected, cherry picker
    blocks:
      - type: explanation
        heading: Use it, but never change it
        text: |-
          A safe scaffold has a fully boarded platform, **two guard rails** and **toe boards**. Only a **competent scaffolder** may build or alter it. Never remove a rail, a board or a tie.

          It must be inspected **before first use**, then **every 7 days**, and after bad weather or a big change. Many sites show this on a **tag**. Stay off a scaffold that is marked incomplete. Use its ladder or stairs. Do not overload it, and keep a clear path.

          A **mobile tower** must be built by a trained person. **Lock the wheels**, and climb on the **inside**. Never move it with people or materials on it. Never stand a ladder on top.

          A **MEWP** is a powered platform, such as a cherry picker. Only trained operators may use one.
        plain:
          - A scaffold needs full boards, two guard rails and toe boards.
          - Only a scaffolder may change it.
          - It is inspected before first use, every 7 days and after bad weather.
          - Read the tag. Stay off an incomplete scaffold.
          - On a tower, lock the wheels and climb inside. Empty it before it is moved.
          - A MEWP is a powered platform. You need training to use one.
        anotherWay: A scaffold is like a tower of wooden blocks in a game. One piece may look spare, but you cannot tell what it is holding. And the next person will trust that it is still there.
      - type: diagram
        diagram:
          kind: comparison
          title: Before you step on
          columns:
            - heading: Go ahead
              tone: good
              points:
                - Inspected in the last 7 days
                - Both rails in place
                - No gaps in the boards
                - Ladder tied
            - heading: Stay off and report
              tone: danger
              points:
                - Marked incomplete
                - A rail is missing
                - A board is split
                - Not checked since a storm
        caption: A tag shows one day's inspection. Use your own eyes as well.
      - type: example
        heading: A rail in the way
        situation: A guard rail makes it hard to pass boards onto a scaffold. A workmate offers Tia a spanner.
        steps:
          - She leaves the rail alone.
          - She tells her supervisor about the problem.
          - A scaffolder fits a loading bay with a safety gate.
        result: The boards go up easily, and there is never an open edge.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Only scaffolders alter scaffolds.
          - Scaffolds are inspected every 7 days, and after bad weather.
          - Lock a tower's wheels, and never ride on it.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the ladder rules.
    text: Keep [three|two|four] points of contact as you climb. Tie the ladder by its [stiles|rungs|feet].
    explanation: Move one hand or foot at a time. The stiles are the strong sides.
    hints:
      - A ladder can slide, tip or break.
      - Only one hand or foot moves at a time.
      - Tie the strongest part.
  - id: q2
    type: number
    difficulty: 2
    prompt: A ladder rests 8 metres up a wall. How far out should its foot be?
    answer: 2
    unit: m
    sum: 8 / 4
    mistakes:
      - 4: That is half. Halve it again.
      - 32: Divide by 4. Do not multiply.
    explanation: 8 ÷ 4 = 2 metres.
    hints:
      - A ladder can slide, tip or break.
      - Divide the height by four.
      - Halve the height, and halve it again.
    scaffold:
      diagram:
        kind: steps
        title: Find the distance
        steps:
          - label: Take the height
          - label: Halve it
          - label: Halve it again
      steps:
        - Start with the height up the wall.
        - Split it into four equal parts.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Is a ladder suitable for each job?
    groups:
      Suitable:
        - A five-minute look at a gutter
        - Changing one lamp
      Use a platform:
        - A morning of painting
        - Drilling with a heavy, two-handed tool
        - Fitting a large window
    explanation: Ladders are for short, light work where you can keep a handhold.
    hints:
      - A ladder can slide, tip or break.
      - Check the time, and then the weight.
      - Could you keep hold of the ladder?
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap Dean's two mistakes.
    text: Dean checks the rungs for damage before he starts. [He packs one foot with a brick to level it.] He ties both stiles to a firm point at the top. He faces the ladder as he climbs. [He leans out to reach one last screw.]
    explanation: A brick can shift. Leaning can tip the ladder.
    hints:
      - A ladder can slide, tip or break.
      - Look at what the ladder stands on.
      - Where is his belt buckle?
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: A scaffold tube is in your way. Who may move it?
    options:
      - Anyone with a spanner: small-change
      - You, if you put it back afterwards: small-change
      - Any bricklayer: small-change
      - A competent scaffolder
    explanation: Tell your supervisor, who will call a scaffolder.
    hints:
      - Ask who is trained to do it.
      - The tube may be holding the scaffold up.
      - Choose the person who is trained to build it.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: When must a site scaffold be inspected?
    options:
      - After a storm
      - Only when it is taken down: That is too late.
      - Every 7 days
      - Only when someone falls: Inspection is to prevent that.
      - Before it is first used
    explanation: It is inspected at the start, weekly and after anything that could affect it.
    hints:
      - Ask who is trained to do it.
      - There are three occasions.
      - Think of the start, the routine and the weather.
  - id: q7
    type: order
    difficulty: 2
    prompt: A mobile tower must be moved. Put the steps in order.
    items:
      - Clear the platform and climb down
      - Unlock the wheels
      - Push it from the base
      - Lock the wheels
      - Climb up on the inside
    explanation: A tower is moved empty, and locked before anyone climbs it.
    hints:
      - Ask who is trained to do it.
      - Nobody is on it while it can roll.
      - The wheels are locked again before you climb.
  - id: q8
    type: sort
    difficulty: 3
    prompt: Can you use each scaffold?
    groups:
      Use it:
        - Complete, and inspected 3 days ago
        - Complete, and inspected after last night's gale
      Stay off:
        - Complete, and inspected 12 days ago
        - Tagged today, but a rail is missing
        - Marked "incomplete"
    explanation: It must be both complete and recently inspected.
    hints:
      - Ask who is trained to do it.
      - Count the days.
      - A tag does not cancel what you can see.
  - id: z1
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: You find a cracked rung. What do you do?
    options:
      - Bind the rung with tape: Tape does not make it strong.
      - Use the ladder upside down: It is still damaged.
      - Report it, and do not use the ladder
      - Step over that rung as you climb: You could forget on the way down.
    explanation: A damaged ladder must be taken out of use.
    hints:
      - A ladder can slide, tip or break.
      - Check it, set it at one out for four up, and secure it.
      - Keep three points of contact, and do not lean.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each figure to its ladder rule.
    pairs:
      - 75 degrees: The angle
      - 30 minutes: The longest spell of work
      - 1 metre: The length above a landing
      - 3 points: Contact as you climb
    explanation: These four figures often come up in tests.
    hints:
      - A ladder can slide, tip or break.
      - Check it, set it at one out for four up, and secure it.
      - Keep three points of contact, and do not lean.
  - id: z3
    pool: quiz
    type: order
    difficulty: 3
    prompt: Put the steps for using a ladder in order.
    items:
      - Decide whether a ladder suits the job
      - Check it for damage
      - Set it at the right angle
      - Secure it
      - Start the work
    explanation: Choose, check, set and secure before you work.
    hints:
      - A ladder can slide, tip or break.
      - Check it, set it at one out for four up, and secure it.
      - Keep three points of contact, and do not lean.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rules for a mobile tower.
    text: Before you climb, [lock|oil|remove] the wheels. Climb on the [inside|outside].
    explanation: Climbing outside can pull a tower over.
    hints:
      - Ask who is trained to do it.
      - A scaffold must be complete and inspected.
      - Never alter a scaffold, or ride on a tower.
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each thing to its job.
    pairs:
      - Guard rail: Stops people from falling
      - Toe board: Stops objects from falling
      - Tag: Shows the last inspection
      - MEWP: Lifts a trained worker by power
    explanation: Check for these before you go up.
    hints:
      - Ask who is trained to do it.
      - A scaffold must be complete and inspected.
      - Never alter a scaffold, or ride on a tower.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A tower is half a metre too low for your job. What do you do?
    options:
      - Stop and ask for the right equipment
      - Stand on the middle rail: You could fall over the top.
      - Put blocks under the wheels: The tower could topple.
      - Stand a stepladder on the platform: You would be above the rails.
    explanation: Never gain height from a tower with steps, boxes or rails.
    hints:
      - Ask who is trained to do it.
      - A scaffold must be complete and inspected.
      - Never alter a scaffold, or ride on a tower.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the correct slope for a leaning ladder?
    options:
      - Four out for every one up: That is almost flat.
      - One out for every eight up: It could tip backwards.
      - One out for every two up: The foot could slide.
      - One out for every four up
    explanation: This is about 75 degrees.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who should check a ladder before it is used?
    options:
      - The person using it
      - The firm that made it: Damage happens later.
      - Only the site manager: The user checks it each time.
      - An inspector from the HSE or the council: They do not do daily checks.
    explanation: A pre-use check is the user's job.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When is it acceptable to work from a ladder?
    options:
      - Never, as ladders are banned: They are not banned.
      - For short, light, low-risk work
      - For any job below the roof: Time and load matter too.
      - Whenever it is the cheapest way: The risk decides.
    explanation: Longer or heavier work needs a platform.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the best way to stop a ladder from slipping?
    options:
      - Have someone hold it: That is a last resort.
      - Put a brick against it: A brick can slide.
      - Tie both stiles
      - Tie one rung: The ladder can twist.
    explanation: Tying it to something solid is most reliable.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why should a ladder reach 1 metre above a landing?
    options:
      - To give a handhold
      - To hang tools on: It is for you to hold.
      - To balance its weight: It is for you to hold.
      - To make it easier to see: It is for you to hold.
    explanation: You need something to hold as you step on and off.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You cannot quite reach your work from a ladder. What should you do?
    options:
      - Lean out, holding on with one hand: just-reach
      - Climb down and move it
      - Stand on the very top rung: You would have no handhold.
      - Put one foot on a windowsill: The ladder could slide away.
    explanation: Keep your body between the stiles.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who may alter a scaffold?
    options:
      - Anyone who works on it: small-change
      - A delivery driver: small-change
      - The most experienced labourer: small-change
      - A competent scaffolder
    explanation: A change can make the whole scaffold unsafe.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How often must a site scaffold be inspected while it is in use?
    options:
      - Only after it has been damaged: It also needs routine inspections.
      - At least every seven days
      - Once a month: That is not often enough.
      - Once a year: That is not often enough.
    explanation: It is also inspected after bad weather or alteration.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What must you do before you climb a mobile tower?
    options:
      - Take off the guard rails: They prevent falls.
      - Load it with materials: That does not make it safe.
      - Check that the wheels are locked
      - Lean a ladder against the outside of it: That could push it over.
    explanation: An unlocked tower can roll.
  - id: m10
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A scaffold is marked "incomplete". What should you do?
    options:
      - Use it with care: Care does not replace missing parts.
      - Stay off it
      - Finish it yourself: small-change
      - Use only the lowest level: No part may be safe.
    explanation: Wait until it has been finished and inspected.
  - id: m11
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: There was a gale last night. What must happen before the scaffold is used?
    options:
      - Nothing, if its tag is in date: The gale came after that inspection.
      - A labourer gives it a good shake: That is not an inspection.
      - The boards are left to dry: It may have been loosened.
      - A competent person inspects it
    explanation: High wind can loosen ties and boards.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Type the missing numbers.
    text: A leaning ladder goes 1 out for every [4] up. You keep [3] points of contact.
    explanation: This gives a stable angle and a secure hold.
    hints:
      - A ladder can slide, tip or break.
      - Check it, set it at one out for four up, and secure it.
      - Keep three points of contact, and do not lean.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which would make a ladder unsafe?
    options:
      - Soft ground under one side
      - Being tied at both stiles: That is good practice.
      - Thick paint on a wooden ladder
      - Reaching 1 metre above the landing: That gives a handhold.
      - A missing foot
    explanation: It could slip, hide a crack or sink.
    hints:
      - A ladder can slide, tip or break.
      - Check it, set it at one out for four up, and secure it.
      - Keep three points of contact, and do not lean.
  - id: s3
    type: sort
    difficulty: 3
    prompt: Is each ladder at the right angle?
    groups:
      Right:
        - 4 m up and 1 m out
        - 6 m up and 1.5 m out
      Wrong:
        - 4 m up and 2 m out
        - 8 m up and 1 m out
        - 3 m up and 3 m out
    explanation: The distance out should be a quarter of the height.
    hints:
      - A ladder can slide, tip or break.
      - Check it, set it at one out for four up, and secure it.
      - Keep three points of contact, and do not lean.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the scaffold rules.
    text: A scaffold is inspected at least every [7] days. It may be altered only by a [scaffolder|labourer|supervisor].
    explanation: Both inspection and alteration need a competent person.
    hints:
      - Ask who is trained to do it.
      - A scaffold must be complete and inspected.
      - Never alter a scaffold, or ride on a tower.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which mean that you must stay off a scaffold?
    options:
      - An "incomplete" sign
      - Toe boards along the edges: These should be there.
      - An inspection two days ago: That is recent enough.
      - A missing guard rail
      - A gap where a board should be
    explanation: Report any of these faults at once.
    hints:
      - Ask who is trained to do it.
      - A scaffold must be complete and inspected.
      - Never alter a scaffold, or ride on a tower.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two dangerous actions with this tower.
    text: A trained worker builds it. Ian locks all four of the wheels. [He climbs up the outside.] He shuts the trapdoor on the platform. [Later, he stays on top while it is pushed along.]
    explanation: Both actions can overturn a tower.
    hints:
      - Ask who is trained to do it.
      - A scaffold must be complete and inspected.
      - Never alter a scaffold, or ride on a tower.
  - id: s7
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Set a ladder 1 out for every [4|2|6] up. Keep [three|two|five] points of contact. A scaffold is inspected at least every [7|14|30] days.
    explanation: The angle is 1 out for 4 up. Scaffolds are also inspected after bad weather.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these actions on a site.
    groups:
      Safe:
        - Locking a tower's wheels before you climb
        - Tying a ladder for a short, light job
        - Asking a scaffolder to move a rail
      Unsafe:
        - Staying on a tower while it is pushed
        - Taking out a scaffold tie yourself
    explanation: Only scaffolders alter scaffolds. Lock a tower's wheels, and never ride on it.
