label: Resolve conflict
builds: [calm-conflict]
summary: Tell useful disagreement from harmful conflict, and help people to agree by finding what each one needs.
related:
  - fair-procedures
  - briefing-listening
  - team-development
  - equality
glossary:
  - word: Position
    meaning: What someone demands.
  - word: Interest
    meaning: The need behind a demand.
  - word: Compromise
    meaning: Each side gives up something.
  - word: Collaborate
    meaning: Find an answer that meets both needs.
  - word: Mediation
    meaning: Voluntary, confidential help from someone who takes no side.
misconceptions:
  - id: split-it
    name: Meeting halfway is always best
    repair: A compromise can leave both needs unmet, and is wrong for safety or the law. Ask what each person needs.
  - id: sort-it-yourselves
    name: People should settle every dispute themselves
    repair: Serious allegations, such as harassment or violence, need the formal procedure.
lessons:
  - id: approaches
    title: Choose your approach
    askedAs: avoid, styles
    blocks:
      - type: explanation
        heading: Five ways to respond
        text: |-
          Disagreement about the **task** can improve a decision. Act early when it becomes **personal** or harms the work. Thomas and Kilmann described five responses.

          - **Competing:** insist. Use it for safety or the law.
          - **Collaborating:** find an answer that meets both needs. Use it when the issue matters and there is time.
          - **Compromising:** each gives up something. Use it when time is short.
          - **Accommodating:** give way. Use it when you are wrong, or it matters far more to them.
          - **Avoiding:** leave it. Use it for trivial matters, or briefly while people calm down.

          These are choices, not personality types. None is always best.
        plain:
          - Disagreement about the task can help. Act early if it becomes personal or harms the work.
          - Competing means insisting. Use it for safety or the law.
          - Collaborating means meeting both needs. Use it when the issue matters and there is time.
          - Compromising means each side gives up something. Use it when time is short.
          - Accommodating means giving way. Use it when you are wrong, or it matters far more to them.
          - Avoiding means leaving it. Use it for very small matters, or while people calm down.
          - Thomas and Kilmann described these five choices. They are not personality types, and none is always best.
        anotherWay: Picture two dials. One shows how hard you push for your own need. The other shows how hard you work for theirs. Both low is avoiding, and both high is collaborating. Yours alone is competing, theirs alone is accommodating, and halfway on each is compromising.
      - type: diagram
        diagram:
          kind: comparison
          title: Useful or harmful?
          columns:
            - heading: About the task
              tone: good
              points:
                - '"That plan costs more"'
                - People compare evidence
                - Let it continue
            - heading: About the person
              tone: danger
              points:
                - '"You are useless"'
                - People stop sharing facts
                - Act early
        caption: Listen to what the disagreement is about, not just how lively it is.
      - type: example
        heading: Three disputes on one site
        situation: Kerry leads a landscaping team in Exeter.
        steps:
          - A worker wants to cut slabs without eye protection. She insists that he wears it.
          - Two people need the only van this morning. Time is short, so each gets it for two hours.
          - The same two argue about the van every week. She books an hour to plan a system that suits both.
        result: She competed, compromised and collaborated, according to the risk and the time.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Task disagreement can help. Personal conflict needs early action.
          - Choose by importance and time.
          - Never compromise on safety or the law.
  - id: interests
    title: Help two people agree
    askedAs: two staff arguing, fallen out, take sides
    blocks:
      - type: explanation
        heading: Look for the need
        text: |-
          A **position** is what someone demands. An **interest** is the need behind it. Positions often clash when interests do not, so ask, "Why does that matter to you?"

          Hear each person separately first. Then bring them together, list options, and agree actions and a review date. Stay neutral. Check for causes in the work itself, such as unclear roles or clashing targets.

          If this fails, offer **mediation**. It is voluntary and confidential. An impartial person helps both sides to reach their own agreement.

          Serious allegations, such as violence or harassment, need your employer's formal procedure. Do not tell the people to settle it between themselves.
        plain:
          - A position is what someone demands. An interest is the need behind it.
          - Ask why it matters to them.
          - Hear each person separately. Then meet together and list options. Agree actions and a review date.
          - Stay neutral. Check for unclear roles or clashing targets.
          - If this fails, offer mediation. It is voluntary and confidential.
          - A mediator takes no side. The two people make their own agreement.
          - Use the formal procedure for serious allegations, such as violence or harassment.
        anotherWay: Two cooks want the last lemon, so they cut it in half. One squeezes her half and throws away the peel. The other grates his peel and throws away the juice. If either had asked "What do you need it for?", both could have had all that they wanted.
      - type: diagram
        diagram:
          kind: steps
          title: An informal resolution
          steps:
            - label: Listen separately
              detail: Get each account
            - label: Meet together
              detail: Share the needs
            - label: List options
              detail: Look for one that meets both
            - label: Agree and review
              detail: Who does what, by when?
        caption: Listening separately also shows you whether the matter is too serious for this route.
      - type: example
        heading: The radio
        situation: In a Sunderland workshop, Gary wants the radio on and Lin wants it off. Their leader, Abdul, speaks to each of them.
        steps:
          - "Gary's interest: music keeps him alert during repetitive sanding."
          - "Lin's interest: she cannot hear customers on the phone."
          - Together they agree to move the phone into the side office, and to review it in two weeks.
        result: Both needs are fully met. Half a day of radio would have met neither.
      - type: task
        heading: Find the interests
        instruction: Think of a small disagreement from your own life. Write each side's position. Then write the need that might lie behind each one.
        lookFor:
          - Each position is a demand.
          - Each interest explains why it matters.
          - You found one option that could meet both needs.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Ask for the need behind the demand.
          - Mediation is voluntary, and the two people decide.
          - Serious allegations need the formal procedure.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each response to conflict with its meaning.
    pairs:
      - left: Competing
        right: Insisting on your answer
      - left: Collaborating
        right: Meeting both needs in full
      - left: Compromising
        right: Each giving up something
      - left: Accommodating
        right: Giving way to the other side
    explanation: The responses differ in how far each side's needs are met.
    hints:
      - Ask who gets what they need.
      - Separate "both get all" from "both get part".
      - A compromise gives each side only part.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: When is avoiding a conflict a sound choice?
    options:
      - text: When a safety rule is at risk
        feedback: Safety needs you to insist.
      - text: When the matter is trivial
        right: true
      - text: When personal insults keep recurring
        feedback: Personal conflict needs early action.
      - text: When the work is being delayed by it
        feedback: Conflict that harms the work needs action.
    explanation: Avoiding suits very small matters, or a short pause while people calm down.
    hints:
      - Think about the cost of doing nothing.
      - Rule out cases where harm would continue.
      - Some things are too small to need action.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Two designers are strongly debating two layouts. They use evidence and listen to each other. The deadline is next month. What should their leader do?
    options:
      - text: Ask HR to arrange a mediator
        feedback: They are already handling it well.
      - text: Let their debate continue for now
        right: true
      - text: Move them to separate projects
        feedback: Nothing personal or harmful has happened.
      - text: Stop it to protect team harmony
        feedback: This would lose the value of a useful disagreement.
    explanation: Respectful disagreement about the task can improve the decision.
    hints:
      - What is the disagreement about?
      - Look for any sign of harm.
      - It is about the work, and there is time.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A driver wants to skip a required brake check to save time. He offers to do it every second day. Which response fits?
    options:
      - text: Leave the matter until he is less busy
        feedback: The vehicle would be unchecked in the meantime.
      - text: Insist that he does the check every day
        right: true
      - text: Give way, since it matters more to him
        feedback: Strength of feeling does not outweigh safety.
      - text: Accept his offer as a fair compromise
        feedback: A required safety check cannot be halved.
        misconception: split-it
    explanation: Safety and legal duties call for competing, even when a compromise sounds reasonable.
    hints:
      - What is at stake?
      - Ask whether this is open to bargaining.
      - Recall which response suits safety.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which statements about workplace mediation are true? Choose all that apply.
    options:
      - text: The mediator takes no side
        right: true
      - text: The mediator decides who is right
        feedback: The two people make their own agreement.
      - text: The discussion is shared with the team
        feedback: Mediation is confidential.
      - text: Both people choose to take part
        right: true
    explanation: Mediation is voluntary, confidential and impartial.
    hints:
      - A mediator is not a judge.
      - Think about choice, privacy and who decides.
      - Nobody is forced, and nobody is declared the winner.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: In a dispute about shifts, which statement gives an interest, rather than a position?
    options:
      - text: '"I will not swap my shifts with Dan."'
        feedback: This is a refusal. The need is still hidden.
      - text: '"I must have the early shift."'
        feedback: This is a demand. It does not say why.
      - text: '"I need to collect my son by six."'
        right: true
      - text: '"I need you to put the old rota back."'
        feedback: It uses the word "need", but it demands one solution.
    explanation: An interest is the need behind a demand. It could be met in several ways.
    hints:
      - Look for a reason.
      - Ask which could be met in more than one way.
      - Three of them dictate the rota.
  - id: q7
    type: order
    difficulty: 2
    prompt: Two colleagues keep arguing about a shared desk. Put their leader's steps in order.
    items:
      - Hear each person separately
      - Bring them together to share their needs
      - List possible solutions
      - Agree actions and a review date
    explanation: Understand each side first. Look for options once both needs are known.
    hints:
      - Start with listening.
      - Solutions depend on knowing the needs.
      - Private conversations come before the joint one.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Sales staff are rewarded for late-day orders. Packers are rewarded for finishing on time. They argue daily, even after staff changes. What is most likely to end the conflict?
    options:
      - text: Moving the loudest people to other teams
        feedback: The conflict has already survived staff changes.
      - text: Training both groups to speak more politely
        feedback: Politeness leaves the cause in place.
      - text: Holding a day of team-building activities
        feedback: The targets would still clash the next morning.
      - text: Getting the two groups' targets to fit together
        right: true
    explanation: When conflict continues with different people, look for a cause in the work itself.
    hints:
      - The people changed, but the conflict did not.
      - Look at what each group is rewarded for.
      - One group's success harms the other's.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Tia reports that a colleague threatened to hit her. He says that it was nothing and offers to apologise. What should their leader do?
    options:
      - text: Require them both to attend mediation
        feedback: Mediation is voluntary, and it does not establish facts.
      - text: Report it under the formal procedure
        right: true
      - text: Move Tia to another shift for her comfort
        feedback: This disadvantages Tia and leaves the allegation unexamined.
      - text: Bring them together so that he can apologise
        feedback: An alleged threat is too serious to settle like this.
        misconception: sort-it-yourselves
    explanation: A threat of violence is a serious allegation. It needs a proper investigation.
    hints:
      - How serious is the allegation?
      - Recall the limit of informal resolution.
      - The facts need to be investigated.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each one a position or an interest?
    groups:
      Position:
        - '"I must have the early shift."'
        - '"The window stays shut."'
      Interest:
        - '"I need to collect my son."'
        - '"Traffic noise stops me hearing calls."'
    explanation: An interest is the reason behind a demand.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the description of mediation.
    text: It is [voluntary|compulsory] and confidential. The agreement is made by [the two sides|the mediator|HR].
    explanation: A mediator helps, and does not judge.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
  - id: z3
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each case to the best response.
    pairs:
      - A worker refuses to use a machine guard: Competing
      - You find that you were wrong: Accommodating
      - A trivial remark, soon forgotten: Avoiding
      - An important issue, with time to talk: Collaborating
    explanation: Choose by what is at stake.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A worker says that a colleague threatened to hit him. What do you do?
    options:
      - Ask them to talk it over at lunch: sort-it-yourselves
      - Ask each to give a little: split-it
      - Follow the formal procedure
      - Wait a week: A threat needs action now.
    explanation: Violence is too serious for an informal talk.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Two shifts keep arguing. Which causes in the work itself should you check? Choose all that apply.
    options:
      - Who complained first: That does not show the cause.
      - Targets that clash
      - Which shift has nicer people: That is a judgement of people.
      - Unclear roles
    explanation: The way that work is set up often causes conflict.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Two people both demand the van on Friday. One needs to move a heavy load. The other only needs to reach a meeting. What is best?
    options:
      - Half a day with the van for each of the two people: split-it
      - The van for whoever has worked here the longest: That ignores both needs.
      - Neither gets it: Both needs go unmet.
      - The van for the load, and a car for the meeting
    explanation: Their positions clash, but their interests do not.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: In a dispute, what is a person's "interest"?
    options:
      - text: The need that lies behind their demand
        right: true
      - text: The least that they would accept
        feedback: That is a bargaining limit, not the reason.
      - text: The solution that they insist on
        feedback: That is their position.
      - text: The evidence that supports their case
        feedback: Evidence does not say why it matters to them.
    explanation: An interest explains why a person wants something.
    hints:
      - Compare it with a position.
      - A position says what.
      - An interest says why.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Two supervisors each need the only meeting room for the next hour. Both needs are equal, and they have two minutes to decide. Which response fits?
    options:
      - text: Collaborating
        feedback: There is no time to explore a full solution.
      - text: Compromising
        right: true
      - text: Avoiding
        feedback: The decision cannot wait.
      - text: Competing
        feedback: No safety or legal issue gives one side priority.
    explanation: When needs are equal and time is short, each side gives up something.
    hints:
      - Notice the time.
      - Notice that neither need is greater.
      - They could have half an hour each.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A leader argues for one delivery route. A driver then shows clear evidence that another is better. What should the leader do?
    options:
      - text: Give way and use the driver's route
        right: true
      - text: Leave the question for another month
        feedback: The evidence is already clear.
      - text: Use each route on alternate days
        feedback: A compromise keeps the worse route half the time.
      - text: Insist, so as to keep their authority
        feedback: Insisting is for safety or the law, not for pride.
    explanation: Accommodating is the right response when you are wrong.
    hints:
      - Who has the better evidence?
      - Ask what is best for the work.
      - Recall when accommodating fits.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Informal talks have not ended a personal dispute. Eve agrees to mediation, but Max refuses. Which statement is correct?
    options:
      - text: Max can be ordered to go to the mediation
        feedback: Mediation is voluntary.
      - text: Max's refusal shows that Eve is in the right
        feedback: Refusing says nothing about who is right.
      - text: The mediator can decide the case without Max
        feedback: A mediator does not decide cases.
      - text: Mediation cannot start unless Max agrees
        right: true
    explanation: Mediation needs both people to take part by choice.
    hints:
      - Recall the features of mediation.
      - Ask who makes the agreement.
      - It is voluntary for both people.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each remark to its response to conflict.
    pairs:
      - '"This rule is not open to debate."': Competing
      - '"Let us each give up one day."': Compromising
      - '"Have it your way."': Accommodating
      - '"How can we meet both needs?"': Collaborating
    explanation: Each response has its uses.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
  - id: s6
    type: tap
    difficulty: 2
    prompt: Which sentence gives Bea's interest?
    text: I want that desk. [Glare from the window gives me headaches.] I asked for it first, before anyone else had seen it. I will not change my mind, whatever anyone says.
    explanation: It is the need behind her demand.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
  - id: s7
    type: sort
    difficulty: 3
    prompt: How should each case begin?
    groups:
      An informal talk: [A dispute about the radio, Two views on a method, A muddle over who locks up]
      The formal procedure: [An allegation of sexual touching, A punch in the car park]
    misconception: sort-it-yourselves
    explanation: Serious allegations need a formal process.
    hints:
      - Ask how much it matters, and how much time there is.
      - Look for the need behind each demand.
      - No one response is always best. Safety and serious allegations are different.
