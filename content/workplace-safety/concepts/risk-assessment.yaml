label: Assess and control risks
summary: Tell a hazard from a risk, follow the five steps and choose the strongest control.
builds: [assess-risk]
related: [duties, ppe]
glossary:
  - word: Hazard
    meaning: Anything that could cause harm.
  - word: Risk
    meaning: How likely the harm is, and how serious it would be.
  - word: Risk assessment
    meaning: A careful check of what could harm people, and what to do about it.
  - word: Control measure
    meaning: Something that removes a hazard or reduces its risk.
  - word: Hierarchy of control
    meaning: The order in which to try controls, from strongest to weakest.
  - word: PPE
    meaning: Personal protective equipment, such as gloves or a hard hat.
  - word: ERIC, or ERICPD
    meaning: 'A way to remember controls, strongest first: Eliminate, Reduce, Isolate, Control, PPE, Discipline.'
  - word: ALARP
    meaning: As low as reasonably practicable.
misconceptions:
  - id: hazard-is-risk
    name: Hazard and risk mean the same
    repair: The hazard is the thing that could harm you. The risk is how likely and how serious that harm is.
  - id: ppe-first
    name: Protective equipment is the first answer
    repair: PPE is the last choice. It protects only the wearer, and only if it is worn properly. First try to remove the hazard.
  - id: once-only
    name: An assessment is done once
    repair: It must be reviewed when the work changes, or when an incident shows that it is not working.
lessons:
  - id: steps
    title: Hazard, risk and the five steps
    askedAs: hazard or risk, who does it, how often
    blocks:
      - type: explanation
        heading: The thing, and the chance
        text: |-
          A **hazard** is anything that could cause harm. The **risk** is how **likely** that harm is, and how **serious** it would be.

          Bleach is a hazard. Locked in a cupboard, its risk is low. Left open in a nursery, its risk is high.

          A **risk assessment** finds the hazards and decides what to do, before anyone is hurt. By law, **every employer** must make one. With **five or more employees**, they must record the main findings. They must think about people at extra risk, such as new, young, pregnant or disabled workers.

          Many firms score how likely and how serious from 1 to 5. They **multiply** the two, and deal with the highest scores first.
        plain:
          - A hazard is something that could cause harm.
          - Risk is how likely the harm is, and how bad it would be.
          - A risk assessment finds hazards and decides what to do.
          - Every employer must do one. With five or more employees, it must be recorded.
          - New, young, pregnant or disabled workers may be at more risk.
          - To score a risk, multiply how likely by how serious. Deal with high scores first.
        anotherWay: A shark is a hazard. If you are on the beach, the risk is tiny. If you swim beside it, the risk is high. The shark has not changed. Your chance of being harmed has.
      - type: diagram
        diagram:
          kind: steps
          title: Five steps
          steps:
            - label: Find the hazards
              detail: Walk round, and ask the people who do the work.
            - label: Assess the risks
              detail: Who could be harmed? How likely is it, and how serious?
            - label: Control the risks
              detail: Remove the hazard, or reduce its risk.
            - label: Record the findings
              detail: Share them with staff.
            - label: Review
              detail: Check again after a change, an accident or a near miss.
        caption: The paper protects nobody. The actions do.
      - type: example
        heading: Which comes first?
        situation: A café manager finds two hazards. One is a loose tread on the cellar stairs. The other is a sharp edge on the menus.
        steps:
          - The tread scores 4 for likely and 4 for serious. 4 × 4 = 16.
          - The menus score 3 for likely and 1 for serious. 3 × 1 = 3.
          - She closes the stairs and has the tread fixed that day.
        result: The scores showed her where to act first.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A hazard can cause harm. Risk is how likely and how serious.
          - Find, assess, control, record and review.
          - Deal with the highest risks first.
  - id: controls
    title: Choose the strongest control
    askedAs: order of controls, last resort
    blocks:
      - type: explanation
        heading: Start at the top
        text: |-
          A **control measure** removes a hazard or reduces its risk. Some controls are much stronger than others. The **hierarchy of control** puts them in order.

          The best is to **eliminate** the hazard, so that it is gone. Next, **substitute** something safer. Then use **engineering**, such as a guard or a fan, to keep people and the hazard apart.

          After those come **administrative controls**. These organise the work, with rules, training and signs.

          **Personal protective equipment**, or **PPE**, comes last. It protects only the wearer, and only when it fits and is worn.

          The top controls work even when people are tired or in a hurry. Most jobs need several controls together.
        plain:
          - A control measure makes a job safer.
          - First, try to remove the hazard. This is called eliminating it.
          - Second, swap it for something safer. This is substituting.
          - Third, use engineering, such as a guard or a fan.
          - Fourth, use rules, training and signs.
          - Last, use protective equipment. It protects only the person who wears it.
        anotherWay: Imagine a hole in a path. You could fill it, fence it, put up a sign or hand out knee pads. Filling it protects everyone, for ever. Knee pads help only after you have fallen.
      - type: diagram
        diagram:
          kind: steps
          title: The hierarchy of control
          steps:
            - label: Eliminate
              detail: Clean high windows from the ground, with a pole.
            - label: Substitute
              detail: Use a milder cleaning product.
            - label: Engineering
              detail: Fit a guard or an extractor fan.
            - label: Administrative
              detail: Set rules, train people and put up signs.
            - label: PPE
              detail: Wear gloves or goggles.
        caption: The further down you go, the more safety depends on people getting it right.
      - type: example
        heading: A noisy compressor
        situation: A compressor makes a garage very loud. The owner's first idea is earplugs.
        steps:
          - Can he eliminate it? No, the tools need air.
          - Can he substitute it? He plans to buy a quieter one.
          - Can engineering help now? He moves it into a soundproof box.
          - Only the person who opens the box needs ear protection.
        result: Everyone is protected, including the customers.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Try to remove the hazard first.
          - Then substitute, engineer and organise.
          - PPE is the last line of defence.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one a hazard or a risk?
    groups:
      Hazard:
        - A wet floor
        - A sharp knife
        - A noisy machine
      Risk:
        - A high chance of a bad fall
        - A small chance of a minor cut
    misconception: hazard-is-risk
    explanation: A hazard is a thing or situation. A risk is a chance of harm.
    hints:
      - Separate the thing from the chance of harm.
      - You can point at a hazard.
      - A risk tells you how likely something is.
  - id: q2
    type: order
    difficulty: 2
    prompt: Put the steps of a risk assessment in order.
    items:
      - Find the hazards
      - Assess the risks
      - Control the risks
      - Record the findings
      - Review
    explanation: You find and judge the problem before you fix it.
    hints:
      - Separate the thing from the chance of harm.
      - You cannot judge what you have not found.
      - Checking again comes last.
  - id: q3
    type: number
    difficulty: 2
    prompt: A trailing cable scores 4 for how likely and 3 for how serious. What is its risk score?
    answer: 12
    sum: 4 * 3
    mistakes:
      - 7: You added. Multiply the two scores.
    explanation: 'Multiply the two scores: 4 × 3 = 12.'
    hints:
      - Separate the thing from the chance of harm.
      - The two scores are multiplied.
      - Work out four lots of three.
    scaffold:
      diagram:
        kind: steps
        title: Score a risk
        steps:
          - label: How likely?
          - label: How serious?
          - label: Multiply them
      steps:
        - Find the two scores in the question.
        - Multiply one by the other.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: When should a risk assessment be reviewed?
    options:
      - Someone is nearly hurt
      - A new machine arrives
      - A 17-year-old joins a team of adults
      - Never, once it is signed: once-only
      - Only if an inspector asks: once-only
    explanation: Review it when the work or the people change, or when something goes wrong.
    hints:
      - Separate the thing from the chance of harm.
      - Ask whether the old assessment could now be wrong.
      - People can change the risk, as well as machines.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What is the best way to deal with a hazard?
    options:
      - Remove it
      - Give out protective equipment: ppe-first
      - Put up a warning sign: The hazard is still there.
      - Tell people to take care: People forget.
    explanation: A hazard that has gone cannot harm anyone.
    hints:
      - Ask whether the control works when someone forgets.
      - Think of the hole in the path.
      - Choose the one that leaves no danger.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put the controls in order, strongest first.
    items:
      - Eliminate the hazard
      - Substitute something safer
      - Fit a guard
      - Set rules and train people
      - Wear PPE
    explanation: The higher controls depend less on people.
    hints:
      - Ask whether the control works when someone forgets.
      - Start with getting rid of it.
      - What you wear comes last.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each action to its kind of control.
    pairs:
      - Buying wood ready cut, so that nobody saws: Eliminate
      - Changing to a water-based paint: Substitute
      - Fitting an extractor fan: Engineering
      - Limiting time on a task: Administrative
      - Wearing goggles: PPE
    explanation: Each one is a step in the hierarchy.
    hints:
      - Ask whether the control works when someone forgets.
      - Substitute means swap.
      - Administrative controls change how work is organised.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Why does PPE come last?
    options:
      - The hazard is still there
      - It never works: It does work, when it is right and is worn.
      - Workers must pay for it: The employer pays.
      - It fails if it fits badly
      - It protects only the wearer
    explanation: PPE leaves the hazard in place, and can fail.
    hints:
      - Ask whether the control works when someone forgets.
      - Think of a visitor who walks past.
      - Think of a mask that is loose.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the meanings.
    text: Anything that could cause harm is a [hazard|risk|control]. Risk is how [likely|costly|recent] the harm is, and how serious.
    explanation: The hazard is the source. The risk is the chance and size of the harm.
    hints:
      - Separate the thing from the chance of harm.
      - 'Risk has two parts: how likely, and how serious.'
      - Find, assess, control, record and review.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A firm has three employees. What does the law say about risk assessment?
    options:
      - It does not need to assess risks: Every employer must assess risks.
      - It must assess only after an accident at work: The aim is to prevent accidents.
      - It must hire a consultant: Any competent person can do it.
      - It must assess, but need not record it
    explanation: Recording is required from five employees. It is still a good idea for fewer.
    hints:
      - Separate the thing from the chance of harm.
      - 'Risk has two parts: how likely, and how serious.'
      - Find, assess, control, record and review.
  - id: z3
    pool: quiz
    type: order
    difficulty: 3
    prompt: Work out each risk score. Put the hazards in order, highest first.
    items:
      - 'Loose rail: likely 4, serious 5'
      - 'Hot tap: likely 4, serious 3'
      - 'Heavy door: likely 2, serious 3'
      - 'Paper cut: likely 5, serious 1'
    explanation: The scores are 20, 12, 6 and 5.
    hints:
      - Separate the thing from the chance of harm.
      - 'Risk has two parts: how likely, and how serious.'
      - Find, assess, control, record and review.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the hierarchy.
    text: First try to [eliminate|label|record] the hazard. The last choice is [PPE|a guard|substitution].
    explanation: Removing the hazard is strongest, and PPE is weakest.
    hints:
      - Ask whether the control works when someone forgets.
      - Removing the hazard is strongest. Wearing protection is weakest.
      - The order is eliminate, substitute, engineer, organise, then PPE.
  - id: z5
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Does each control still work if people forget about it?
    groups:
      Still works:
        - A fixed guard
        - A quieter machine
      Depends on people:
        - A warning sign
        - Earplugs
        - A written rule
    explanation: Controls that are built in are more reliable.
    hints:
      - Ask whether the control works when someone forgets.
      - Removing the hazard is strongest. Wearing protection is weakest.
      - The order is eliminate, substitute, engineer, organise, then PPE.
  - id: z6
    pool: quiz
    type: order
    difficulty: 3
    prompt: A glue gives off harmful fumes. Put these controls in order, strongest first.
    items:
      - Use clips, with no glue at all
      - Change to a safer glue
      - Fit an extractor
      - Limit each person's time
      - Give out masks
    explanation: Eliminate, substitute, engineer, organise and then PPE.
    hints:
      - Ask whether the control works when someone forgets.
      - Removing the hazard is strongest. Wearing protection is weakest.
      - The order is eliminate, substitute, engineer, organise, then PPE.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a hazard?
    options:
      - The chance that someone is harmed: hazard-is-risk
      - Anything that could cause harm
      - An injury at work: That is the harm itself.
      - A safety rule: That is a control.
    explanation: A hazard is a possible source of harm.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does "risk" mean?
    options:
      - An accident that has happened: Risk is about what could happen.
      - A broken safety rule: That may raise a risk, but is not its meaning.
      - Any dangerous object: hazard-is-risk
      - How likely and how serious harm is
    explanation: Risk joins the chance of harm with its size.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a risk assessment for?
    options:
      - Deciding how to prevent harm
      - Recording injuries: The accident book does that.
      - Deciding who to blame for an accident: It is done before any accident.
      - Working out the cost of a job: That is an estimate.
    explanation: It finds hazards and chooses controls.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the first step of a risk assessment?
    options:
      - Record the findings: There are none yet.
      - Hand out protective equipment: Controls come later.
      - Find the hazards
      - Review the controls: That is the last step.
    explanation: You must know the hazards before you can judge them.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who must make sure that risks at work are assessed?
    options:
      - The HSE inspector: Inspectors check that it was done.
      - Each customer: Customers have no such duty.
      - The employer
      - The first aider: First aiders treat injuries.
    explanation: The employer holds the duty, even if someone else does the work.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why may a young worker be at extra risk?
    options:
      - Safety law does not cover them: It covers them fully.
      - They have less experience of the dangers
      - They are not allowed any training: They must be trained.
      - They always work alone: They usually need more supervision.
    explanation: They may not yet recognise a hazard, or feel able to speak up.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a control measure?
    options:
      - A list of past accidents: That is a record.
      - A tool for measuring noise levels: That only measures.
      - A kind of hazard: It deals with a hazard.
      - Something that reduces a risk
    explanation: Controls remove hazards or reduce their risk.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which control comes last in the hierarchy?
    options:
      - Removing the hazard: That comes first.
      - Fitting a guard: That comes third.
      - Using a safer substance: That comes second.
      - Personal protective equipment
    explanation: PPE is the last line of defence.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A firm changes to a less harmful cleaner. What kind of control is this?
    options:
      - Elimination: A cleaner is still used.
      - Personal protection: Nothing is worn.
      - Substitution
      - Engineering: No equipment was added.
    explanation: Substitution swaps a hazard for a safer one.
  - id: m10
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is an engineering control?
    options:
      - A pair of gloves: That is PPE.
      - A guard on a machine
      - A training course for staff: That is administrative.
      - A warning sign: That is administrative.
    explanation: Engineering keeps people and hazards apart.
  - id: m11
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: People keep slipping under a leaking pipe. Which control is best?
    options:
      - Mend the pipe
      - Give out non-slip shoes: ppe-first
      - Put out a sign: The floor is still wet.
      - Mop the floor every hour: It gets wet again.
    explanation: Mending the leak removes the hazard.
  - id: m12
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why is a barrier better than a warning sign?
    options:
      - It works even if people do not notice it
      - It always costs less to put up: It often costs more.
      - It is quicker to move: That does not make it safer.
      - It replaces the risk assessment: An assessment is still needed.
    explanation: A sign depends on people seeing it and obeying it.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: A cook uses a fryer. Match each term to its example.
    pairs:
      - Hazard: Hot oil
      - Risk: A fair chance of a serious burn
      - Person at risk: The cook
      - Control: A lid and a splash guard
    explanation: An assessment names all four.
    hints:
      - Separate the thing from the chance of harm.
      - 'Risk has two parts: how likely, and how serious.'
      - Find, assess, control, record and review.
  - id: s2
    type: order
    difficulty: 2
    prompt: A manager assesses a loading bay. Put her actions in order.
    items:
      - She sees vans reversing near a door
      - She judges that staff could be killed
      - She has a barrier fitted
      - She writes down what was done
      - She checks later that it still works
    explanation: Find, assess, control, record and review.
    hints:
      - Separate the thing from the chance of harm.
      - 'Risk has two parts: how likely, and how serious.'
      - Find, assess, control, record and review.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: A hazard scores 4 for how likely and 5 for how serious. A guard cuts "how likely" to 1.
    text: The risk score falls from [20] to [5].
    explanation: 4 × 5 = 20, and 1 × 5 = 5.
    hints:
      - Separate the thing from the chance of harm.
      - 'Risk has two parts: how likely, and how serious.'
      - Find, assess, control, record and review.
  - id: s4
    type: tap
    difficulty: 1
    prompt: Tap the two engineering controls.
    text: '[A guard covers the blade.] Staff wear gloves at the saw. A sign warns of dust. [A fan draws dust away.] New staff are trained.'
    explanation: Guards and fans keep people and hazards apart.
    hints:
      - Ask whether the control works when someone forgets.
      - Removing the hazard is strongest. Wearing protection is weakest.
      - The order is eliminate, substitute, engineer, organise, then PPE.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each kind of control to what it does.
    pairs:
      - Eliminate: Gets rid of the hazard
      - Substitute: Swaps it for something safer
      - Engineering: Puts equipment between it and people
      - Administrative: Changes how people work
      - PPE: Protects one wearer
    explanation: This is the hierarchy of control.
    hints:
      - Ask whether the control works when someone forgets.
      - Removing the hazard is strongest. Wearing protection is weakest.
      - The order is eliminate, substitute, engineer, organise, then PPE.
  - id: s6
    type: order
    difficulty: 3
    prompt: Staff are cut while opening boxes. Put these controls in order, strongest first.
    items:
      - Use crates that need no cutting
      - Swap open blades for safety cutters
      - Train staff to cut away from the body
      - Give out cut-resistant gloves
    explanation: Eliminate, substitute, train and then PPE.
    hints:
      - Ask whether the control works when someone forgets.
      - Removing the hazard is strongest. Wearing protection is weakest.
      - The order is eliminate, substitute, engineer, organise, then PPE.
