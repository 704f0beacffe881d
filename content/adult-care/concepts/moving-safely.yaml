label: Work and move safely
summary: Spot hazards, follow risk assessments and know why moving a person needs a plan and supervised training.
related: [emergencies, role, duty-of-care, infection]
builds: [work-safely, assess-risk, move-people]
glossary:
  - word: Hazard
    meaning: Something that could cause harm.
  - word: Risk
    meaning: How likely harm is, and how serious it would be.
  - word: TILE
    meaning: Task, individual, load and environment. Four things to check before a move.
  - word: COSHH
    meaning: Control of Substances Hazardous to Health. The law on using chemicals safely at work.
  - word: RIDDOR
    meaning: The law that makes employers report certain serious injuries, diseases and dangerous events at work.
misconceptions:
  - id: just-once
    name: One worker can manage just this once
    repair: The plan names the workers and equipment that are safe. Using fewer can injure you both.
  - id: sign-enough
    name: A warning deals with a hazard
    repair: People miss or forget warnings. Remove the hazard if you can.
lessons:
  - id: hazards
    title: Hazards and risks
    askedAs: dangers, chemicals, risk assessment
    blocks:
      - type: explanation
        heading: Safety is a shared duty
        text: |-
          In Great Britain, the **Health and Safety at Work Act 1974** gives duties to both sides. Northern Ireland has a similar law. Your employer must assess risks and provide training and safe equipment. You must take reasonable care, follow your training and report faults.

          A **hazard** is something that could cause harm. **Risk** is how likely and how serious that harm is. A **control** reduces the risk. Removing a hazard works better than warning about it.

          Keep chemicals in their labelled containers, and never mix them. Keep fire exits clear, and never wedge fire doors open. If equipment is faulty, stop using it, label it and report it.
        plain:
          - The Health and Safety at Work Act 1974 covers Great Britain. Northern Ireland has a similar law.
          - Your employer assesses risks and provides training and safe equipment.
          - You take care, follow your training and report faults.
          - A hazard could cause harm. Risk is how likely and serious the harm is.
          - A control reduces risk. Removing a hazard is better than a warning.
          - Keep chemicals in labelled containers. Never mix them. Keep exits clear. Never wedge fire doors open.
          - Stop using faulty equipment. Label it and report it.
        anotherWay: A loose rug in a locked storeroom will probably hurt nobody. Put the same rug beside an unsteady person's bed, and a broken hip becomes likely. The hazard has not changed. The risk has, because of who meets it and how often.
      - type: diagram
        diagram:
          kind: steps
          title: A risk assessment
          cycle: true
          steps:
            - label: Find the hazards
            - label: Judge the risks
              detail: Who could be harmed, and how badly?
            - label: Add controls
              detail: Record them so that everyone knows.
            - label: Review the controls
        caption: Review again whenever the person or the place changes.
      - type: example
        heading: The heater cable
        situation: Mr Sandhu lives in Leicester and has poor sight. His care worker, Ewa, sees a new heater cable across his route to the toilet.
        steps:
          - The hazard is the cable.
          - The risk is high. He passes it often and cannot see it.
          - A warning would rely on his memory. Ewa asks to use a socket by the wall.
          - He agrees. She records the change and tells the office.
        result: His route is clear, even at night.
      - type: task
        heading: Look at your own room
        opener: true
        instruction: Look at the route from your seat to the door. Imagine walking it with a frame, in poor light. Find one hazard.
        lookFor:
          - You name the hazard and the harm it could cause.
          - You judge how likely that harm is.
          - Your control removes the hazard if possible.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Risk depends on how likely and how serious harm is.
          - Removing a hazard is better than a warning.
          - Stop using, label and report faulty equipment.
  - id: moving
    title: Before anyone is moved
    askedAs: hoist, on my own, lift someone, sling
    blocks:
      - type: explanation
        heading: Training first, then the plan
        text: |-
          Helping a person to stand, turn or use a hoist needs **supervised practical training**. This course does not teach those moves. Wait until you are signed off.

          Each person's **moving and handling plan** names the equipment and the number of workers. Never use fewer workers or a different sling. Never lift someone under the arms or let them pull on your neck. Both can cause serious injury.

          Before each move, get consent and think **TILE**: the **task**, the **individual** doing it, the **load** or person, and the **environment**. If the person is weaker than usual, or anything else has changed, stop and ask your senior.
        plain:
          - Moving a person needs supervised practical training. This course does not teach the moves.
          - The person's plan names the equipment and the number of workers.
          - Never use fewer workers or a different sling.
          - Never lift under the arms. Never let someone pull on your neck.
          - Get consent before each move.
          - TILE means task, individual, load and environment. The individual is you.
          - If anything has changed, stop and ask your senior.
        anotherWay: A moving and handling plan is like a prescription. It was worked out for one person by someone qualified. You would not halve a dose or borrow a neighbour's tablets. In the same way, you do not halve the staff or borrow a sling.
      - type: diagram
        diagram:
          kind: comparison
          title: Think TILE
          columns:
            - heading: Task
              points: [What move is needed?]
            - heading: Individual
              points: [Am I trained and fit?]
            - heading: Load or person
              points: [How are they today?]
            - heading: Environment
              points: [Is there clear space?]
        caption: These checks tell you when to stop. They do not replace training.
      - type: diagram
        diagram:
          kind: scene
          title: Hazards in a client's home
          backdrop: home
          things:
            - older-person
            - thing: rug-curled
              note: A frame can catch on this.
            - thing: heater-covered
              note: This could start a fire.
            - thing: chemicals
              note: Close these and put them away.
            - smoke-alarm
        caption: Check the room before a move. In someone’s own home, explain the risk and ask before you change anything.
      - type: example
        heading: The second worker is late
        situation: Mrs Holt lives in Preston. Her plan says two workers and a hoist. Jamal's colleague is delayed. Mrs Holt says, “Just do it yourself. I am very light.”
        steps:
          - Jamal explains that her plan needs two trained workers.
          - He phones the office to get a second worker.
          - He checks that she is comfortable, and offers the care that he can give alone.
          - He records the delay.
        result: She gets up 20 minutes late, and safely.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Moving people needs supervised training and sign-off.
          - Follow the plan for staff numbers and equipment.
          - If anything has changed, stop and ask.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each safety word to its example.
    pairs:
      - left: Hazard
        right: Water on the floor
      - left: Risk
        right: A high chance of a bad fall
      - left: Control
        right: Drying the floor
    explanation: The hazard could cause harm. The risk is its chance and seriousness. The control reduces the risk.
    hints:
      - One of these is an action.
      - Look for a thing, a chance and a solution.
      - Risk is about how likely harm is.
  - id: q2
    type: order
    difficulty: 1
    prompt: Put the stages of a risk assessment in order.
    items:
      - Find the hazards
      - Judge the risk from each
      - Put controls in place
      - Review whether the controls work
    explanation: You find hazards, judge them, control them and then check the result.
    hints:
      - Each stage uses the one before.
      - Ask what you must know before choosing a control.
      - Start by looking, and finish by checking.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: The brake on a shared wheelchair sometimes slips. What should you do?
    options:
      - text: Use it only for lighter residents
        feedback: A faulty brake can fail with anyone.
      - text: Take it out of use, label it and report it
        right: true
      - text: Put it in a cupboard and use another one
        feedback: Someone else may take it out and use it.
      - text: Report it, then use it with extra care
        feedback: Reporting does not make it safe to use.
    explanation: All three actions are needed. The label protects the next worker, and the report gets it repaired.
    hints:
      - Think about the next shift too.
      - Recall the three actions for faulty equipment.
      - Nobody should use it, and everybody should know why.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Delivery boxes are left in a corridor every week, and residents could trip. Which control is the most effective?
    options:
      - text: Put a bright warning sign beside them
        feedback: People may miss the sign, and the boxes remain.
      - text: Kindly remind each resident to take care
        feedback: This relies on memory, and the boxes remain.
      - text: Walk with residents as they pass
        feedback: Staff cannot be there every time.
      - text: Have them left in the storeroom
        right: true
    explanation: Removing a hazard protects everyone, without relying on attention or memory.
    hints:
      - Some controls depend on people remembering.
      - Ask whether the hazard is still there afterwards.
      - Only one option leaves the corridor empty.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What tells you how many workers are needed to help a person move?
    options:
      - text: Their own moving and handling plan
        right: true
      - text: Your estimate of their weight
        feedback: Weight is only one part of a proper assessment.
      - text: The number of staff on the shift
        feedback: A shortage does not change what is safe.
      - text: The way their family does it
        feedback: A family's method may not have been assessed.
    explanation: The plan comes from an assessment of that person. It names the staff and the equipment.
    hints:
      - It should be the same on every shift.
      - Look for something based on an assessment.
      - It is written down for each person.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each part of TILE to the fact that belongs to it.
    pairs:
      - left: Task
        right: The move is from bed to chair
      - left: Individual
        right: The worker has a sore back
      - left: Load or person
        right: The resident feels dizzy
      - left: Environment
        right: The room is dark and crowded
    explanation: TILE covers the move, the worker, the person being moved and the place.
    hints:
      - Start with the place.
      - Two facts are about people. Decide who is helping whom.
      - In TILE, the individual is the worker.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these are unsafe when helping someone to move? Choose all that apply.
    options:
      - text: Lifting her gently under the arms
        right: true
      - text: Stopping when she says that it hurts
        feedback: Pain is a change, so stopping is right.
      - text: Letting her hold your neck for comfort
        right: true
      - text: Asking how she feels before you start
        feedback: This is part of checking the person.
    explanation: Lifting under the arms can damage her shoulders and skin. Pulling on your neck can injure you both.
    hints:
      - A gentle action can still be unsafe.
      - Ask where her weight would go.
      - Two actions put weight on a shoulder or a neck.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mr Birch's plan says that he stands with one worker. You are signed off. Today he has a heavy cold and says that his legs feel too shaky to hold him. What should you do?
    options:
      - text: Follow the plan exactly as it is written
        feedback: The plan was written for his usual strength.
      - text: Encourage him, and be ready to catch him
        feedback: Catching a falling adult can injure you both.
      - text: Stop and call your senior
        right: true
      - text: Fetch a colleague and lift him up
        feedback: This invents a move that has not been assessed.
    explanation: The person has changed, so the move needs a new assessment. His weakness may also need medical advice.
    hints:
      - Is today the same as usual?
      - Go through TILE and find what has changed.
      - When something changes, the move waits.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Mrs Yates's sling is in the wash. She is safe in bed but eager to get up. Two trained workers and a hoist are ready. Her neighbour has a larger sling. What should they do?
    options:
      - text: Use the larger sling if she consents
        feedback: Consent does not make the wrong sling safe.
      - text: Ask the senior to find a sling that matches her plan
        right: true
      - text: Use the larger sling with a towel as padding
        feedback: She could still slip through it.
      - text: Lift her by hand so that she is not kept waiting
        feedback: Lifting by hand is outside her plan and could injure all three.
    explanation: A person can fall from the wrong sling. Use only the type and size in her plan.
    hints:
      - The plan covers more than staff numbers.
      - Check each option against her plan.
      - A short wait is safer than any substitute.
  - id: z1
    pool: quiz
    type: hazards
    difficulty: 1
    prompt: Find the hazards in this client's home.
    backdrop: home
    hazards: [rug-curled, cable-trailing, heater-covered]
    safe: [smoke-alarm, plant, clock, older-person]
    explanation: Two could cause a fall, and one a fire.
    hints:
      - Check the floor.
      - Think of a walking frame.
      - Look for heat.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete TILE.
    text: Task, [individual|injury|instruction], load and [environment|effort|emergency].
    explanation: Check all four before each move.
    hints:
      - One is you.
      - One is the space.
      - Neither is an accident.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: The plan says two workers for the hoist. Your colleague is late. What do you do?
    options:
      - Do it alone, very carefully: just-once
      - Lift her under the arms instead: That can cause serious injury.
      - Explain, and call for help
      - Ask a visitor: A visitor is not trained.
    explanation: Keep her comfortable until a trained second worker comes.
    hints:
      - What does the plan say?
      - Can you change it?
      - Wait safely.
  - id: z4
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Whose duty is each?
    groups:
      Employer: [Assess the risks, Provide safe equipment, Provide training]
      You: [Follow your training, Report faults that you find]
    explanation: Both sides have legal duties.
    hints:
      - Who provides?
      - Who uses?
      - Three are the employer's.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Lil sees that a hoist sling is frayed. She stops using it. [She hangs it back with the others.] She tells her senior.
    explanation: It must be labelled, so that nobody else uses it.
    hints:
      - Recall three steps.
      - What about the next worker?
      - Stop, label and report.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: What is the best control for a spill?
    options:
      - Leave a sign there all day: sign-enough
      - Tell people to take more care: sign-enough
      - Note it down: That does not remove it.
      - Clean and dry the floor
    explanation: Removing a hazard works better than a warning.
    hints:
      - Which ends the risk?
      - Warnings get missed.
      - Remove it.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a care worker's own duty under health and safety law?
    options:
      - text: Paying for safety training
        feedback: The employer provides training.
      - text: Repairing faulty equipment
        feedback: Repairs need a qualified person.
      - text: Reporting faults they find
        right: true
      - text: Writing the safety policy
        feedback: The employer writes the policy.
    explanation: Workers must take reasonable care, follow training and report faults.
    hints:
      - Duties are shared between two sides.
      - Set aside what an employer must provide.
      - Workers are often the first to notice a problem.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A resident likes her door open so that she can see people. It is a fire door. What should you do?
    options:
      - text: Leave it unwedged and ask your senior for a safe option
        right: true
      - text: Wedge it open, because it is her home and her choice
        feedback: A wedged fire door puts other people in danger too.
      - text: Wedge it open by day and make sure that it is shut at night
        feedback: Fires also start in the daytime.
      - text: Hold it open with a chair that is easy to move
        feedback: A chair stops it closing, just as a wedge does.
    explanation: Never wedge a fire door. The home may be able to fit a holder that releases when the alarm sounds.
    hints:
      - Think about what a fire door is for.
      - Ask whether the door could close in a fire.
      - Her wish needs a solution that blocks nothing.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Mr Kemp's plan needs two trained workers for the hoist. You are alone. His neighbour, who has no training, offers to help. What should you do?
    options:
      - text: Accept, and give clear instructions
        feedback: Instructions do not replace supervised training.
      - text: Accept, if Mr Kemp is happy with it
        feedback: His consent does not make the neighbour competent.
      - text: Decline, and hoist him slowly yourself
        feedback: The plan needs two workers.
      - text: Decline, and phone for a trained colleague
        right: true
    explanation: Both the number of workers and their training matter.
    hints:
      - Read what the plan asks for.
      - Count the trained people in each option.
      - The move must wait for a colleague.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A care home has four broken light bulbs. Which one creates the highest risk?
    options:
      - text: The one in a locked linen cupboard
        feedback: Few people go there, and serious harm is unlikely.
      - text: The one over stairs that residents use
        right: true
      - text: The one in a lamp in a brightly lit lounge
        feedback: People can still see, so harm is unlikely.
      - text: The one over the manager's desk
        feedback: This is inconvenient, but serious harm is unlikely.
    explanation: On dark stairs, a fall is both likely and serious.
    hints:
      - The hazard is the same each time.
      - Judge how likely and how serious the harm would be.
      - Where would a fall be worst?
  - id: s5
    type: hazards
    difficulty: 2
    prompt: Find the hazards in this care home.
    backdrop: home
    hazards: [fire-door-wedged, chemicals, spill]
    safe: [call-point, smoke-alarm, wheelchair, carer]
    explanation: A wedged door lets fire spread. Open bleach and a wet floor can injure people.
    hints:
      - Think about fire.
      - Think about poison.
      - Check the floor.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Sort these ways of working.
    groups:
      Safe: [Asking before a move, Using the sling in the plan, Stopping if the person is weaker]
      Unsafe: [Letting them pull on your neck, Mixing two cleaners, Lifting under the arms]
    explanation: Follow the plan, and stop when something changes.
    hints:
      - Think of injury.
      - Think of fumes.
      - Three are safe.
  - id: s7
    type: gaps
    difficulty: 1
    prompt: Complete the rule for faulty equipment.
    text: '[Stop|Keep|Try] using it, [label|mend|hide] it and [report|sell|forget] it.'
    explanation: This protects the next person too.
    hints:
      - Do not use it.
      - Warn others.
      - Get it dealt with.
  - id: s8
    type: chooseSeveral
    difficulty: 3
    prompt: When do you stop a planned move and ask your senior?
    options:
      - The person agrees and nothing has changed: Then follow the plan.
      - The named sling is missing
      - The person is much weaker today
      - You are not signed off
    explanation: Stop if any part of TILE has changed.
    hints:
      - Think of the person.
      - Think of the kit, and of you.
      - Three are reasons.
