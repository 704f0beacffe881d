label: Seek valid consent
builds: [consent]
summary: Ask for consent before care, respond properly to refusal and follow the principles of the Mental Capacity Act.
related: [duty-of-care, communication, safeguarding, dementia]
glossary:
  - word: Consent
    meaning: A person's informed and free agreement to care.
  - word: Mental capacity
    meaning: Being able to understand, retain and weigh information, and communicate a decision.
  - word: Best interests
    meaning: What is best for a person who lacks capacity, given their own wishes and values.
  - word: MCA
    meaning: The Mental Capacity Act 2005. It protects people aged 16 or over who may be unable to make a decision.
  - word: DoLS
    meaning: Deprivation of Liberty Safeguards. Legal checks for when a care home or hospital must take away the freedom of someone who lacks capacity to agree.
  - word: LPA, or lasting power of attorney
    meaning: A legal document in which a person chooses someone to make certain decisions for them.
misconceptions:
  - id: diagnosis-decides
    name: A diagnosis means no capacity
    repair: Capacity is about one decision at one time. Start by assuming that the person has it.
  - id: kin-decides
    name: The next of kin can consent
    repair: A relative needs legal authority, such as a lasting power of attorney for health and welfare.
lessons:
  - id: asking
    title: Asking every time
    askedAs: does not want a wash, says no, refuses, permission, force
    blocks:
      - type: explanation
        heading: What makes a yes count?
        text: |-
          **Consent** is a person's agreement to care. It is valid when it is **informed**, **freely given** and the person has **capacity** to decide. A yes that follows a threat or a trick is not consent.

          People can consent in speech, in writing or with a clear action, such as holding out an arm after you explain. Silence alone is not consent.

          Ask before each task, every time. A person can **withdraw** consent at any moment. Then you stop as soon as it is safe.

          If someone refuses, ask why, explain any risk and offer another time or way. Accept their answer, then record and report it.
        plain:
          - Consent is agreement to care.
          - The person must have the information, choose freely and be able to decide. Threats and tricks are not allowed.
          - Consent can be spoken, written or shown by a clear action. Silence is not consent.
          - Ask before each task, every time.
          - If the person changes their mind, stop as soon as it is safe.
          - If they refuse, ask why. Explain any risk. Offer another time or way.
          - Accept the answer. Record and report it.
        anotherWay: Sitting in a barber's chair does not allow the barber to do anything they like. You agree to one cut, after hearing what it is. You can say stop halfway. Next month, they must ask again. Consent to care works in the same way.
      - type: diagram
        diagram:
          kind: comparison
          title: Is it consent?
          columns:
            - heading: Consent
              tone: good
              points: [Yes after you explain, A clear nod, Offering an arm]
            - heading: Not consent
              tone: danger
              points: [Yes after a threat, No response, Yes last week]
        caption: Consent is for this task, at this time.
      - type: example
        heading: No shower today
        situation: Mr Kowalski lives in Slough and has capacity. He tells Amara that he does not want his shower.
        steps:
          - Amara asks why. He says that the bathroom is cold.
          - She offers to warm the room, or to bring a bowl of water.
          - He chooses to wash only his face and hands. She accepts this.
          - She records his choice and tells the office about the cold room.
        result: His refusal is respected, and its cause can be fixed.
      - type: task
        heading: Ask for consent
        opener: true
        instruction: Say or write how you would ask to help someone brush their hair.
        lookFor:
          - You say what you would like to do.
          - You ask a real question and wait.
          - It would be easy for the person to say no.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Valid consent is informed, free and given with capacity.
          - Ask every time. Stop if consent is withdrawn.
          - Record and report a refusal.
  - id: capacity
    title: Mental capacity
    askedAs: who decides, cannot decide, five principles, family decide
    blocks:
      - type: explanation
        heading: One decision, at one time
        text: |-
          The **Mental Capacity Act 2005** covers England and Wales. Scotland and Northern Ireland have their own laws. It has five principles.

          1. Assume that the person has capacity.
          2. Give all practical help to decide.
          3. An unwise decision does not prove a lack of capacity.
          4. If they lack capacity, act in their **best interests**, considering their wishes and values.
          5. Look for the **less restrictive** option.

          Capacity means being able to **understand**, **retain** and **weigh** information, then **communicate** a decision. It applies to one decision at one time. A person lacks capacity only if a problem with their mind or brain stops them doing one of these things. A diagnosis alone does not prove it.

          To consent to someone's care, a relative needs legal authority, such as a lasting power of attorney for health and welfare.
        plain:
          - The Mental Capacity Act 2005 covers England and Wales. Scotland and Northern Ireland have their own laws.
          - Assume that a person can decide. Give them all practical help.
          - An unwise decision does not prove that they cannot decide.
          - If they cannot decide, act in their best interests. Consider their wishes. Limit their freedom as little as possible.
          - A person with capacity can understand, remember and weigh information. They can communicate a decision.
          - Capacity is about one decision at one time. A person lacks it only if a problem with their mind or brain stops them deciding. A diagnosis alone does not prove it.
          - A relative needs legal authority to consent to someone's care. An example is a lasting power of attorney for health and welfare.
        anotherWay: With a high fever, you could probably choose a drink but not a mortgage. A week later you could choose both. Capacity changes with the decision and the day. So if a decision can wait for a better moment, let it wait.
      - type: diagram
        diagram:
          kind: steps
          title: Four abilities in a decision
          steps:
            - label: Understand
              detail: Follow the main facts.
            - label: Retain
              detail: Remember them long enough to decide.
            - label: Weigh
              detail: Compare the benefits and risks.
            - label: Communicate
              detail: Show the choice in any way.
        caption: If you doubt any of these after giving help, record what you saw and tell your senior.
      - type: example
        heading: A better time to ask
        situation: Peggy has dementia and lives in Exeter. One evening she cannot follow a question about having her hair cut next week.
        steps:
          - Her care worker, Dan, does not decide for her. The decision can wait.
          - He knows that she thinks most clearly after breakfast, so he asks then.
          - He shows her two photographs of hairstyles.
          - Peggy says, “Short. It dries faster.”
        result: With the right time and help, Peggy makes the decision herself.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Assume capacity, and help the person to decide.
          - Capacity is about one decision at one time.
          - Best interests apply only when the person lacks capacity.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: What must be true for consent to be valid? Choose all that apply.
    options:
      - text: The person knows what will happen
        right: true
      - text: The person has signed a form
        feedback: Consent can also be spoken or shown.
      - text: The person is under no pressure
        right: true
      - text: The person is able to decide
        right: true
      - text: The person's family agrees
        feedback: An adult with capacity decides alone.
    explanation: Valid consent is informed, freely given and made with capacity.
    hints:
      - Think of agreeing to help with a coat.
      - Ask which things are needed for every task.
      - Paperwork and relatives are not always involved.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: How often should you ask for consent to help someone wash?
    options:
      - text: Once, when their care begins
        feedback: An earlier yes does not cover today.
      - text: At each review of the care plan
        feedback: A plan does not replace asking.
      - text: Every time that you offer the help
        right: true
      - text: Whenever they look unhappy
        feedback: You ask even when they look content.
    explanation: Consent is for one task at one time.
    hints:
      - People change their minds.
      - Ask how long a yes lasts.
      - Yesterday's yes does not count today.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Mr Lowe has capacity and agreed to a shave. Halfway through he says, “Stop.” What should you do?
    options:
      - text: Stop and ask him what he would like
        right: true
      - text: Finish gently so that he looks dignified
        feedback: He has withdrawn consent. A good motive does not replace it.
      - text: Continue, because he agreed earlier
        feedback: Consent can be withdrawn at any moment.
      - text: Pause, then restart while chatting
        feedback: Distracting him is not getting his consent.
    explanation: Consent ends when he withdraws it. You need a new yes before you continue.
    hints:
      - Does his first yes still apply?
      - Recall the rule on withdrawing consent.
      - Nothing more happens until he agrees.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A worker says, “If you do not have a bath, your daughter cannot visit.” Mrs Finch then agrees to the bath. Why is her consent not valid?
    options:
      - text: It was not written down
        feedback: Spoken consent can be valid.
      - text: It was not given freely
        right: true
      - text: It was not witnessed
        feedback: Consent does not need a witness.
      - text: It was not her own idea
        feedback: A person can validly agree to someone else's suggestion.
    explanation: She agreed because of a threat. The threat should also be reported.
    hints:
      - Recall the three parts of valid consent.
      - Ask why she changed her answer.
      - The worker used pressure.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each ability in mental capacity to its meaning.
    pairs:
      - left: Understand
        right: Follow the main facts
      - left: Retain
        right: Remember for long enough
      - left: Weigh
        right: Compare benefits and risks
      - left: Communicate
        right: Show the choice in any way
    explanation: A person needs all four abilities for the decision that they are making.
    hints:
      - Think through a choice that you made today.
      - Information goes in, stays, is used and leads to an answer.
      - To retain something is to keep it.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Carl has a learning disability. He wants to spend £90 on a concert. He explains that he will then have no takeaways this month. What does this suggest?
    options:
      - text: He needs a best interests decision
        feedback: That applies only when a person lacks capacity.
      - text: He lacks capacity, as the choice is unwise
        feedback: An unwise choice does not prove a lack of capacity.
      - text: He needs his parents to agree to it first
        feedback: An adult with capacity decides for himself.
      - text: He can decide this for himself
        right: true
    explanation: Capacity is assumed, and Carl has compared the benefit with the cost. His diagnosis does not change that.
    hints:
      - Start from the first principle.
      - Look at how he decides, not at what he decides.
      - He knows what he gains and what he gives up.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Mrs Dunn has been assessed as lacking capacity to sell her house. Which statements are true? Choose all that apply.
    options:
      - text: She may still be able to choose her meals
        right: true
      - text: Her son now automatically decides for her
        feedback: A relative needs legal authority.
      - text: Her wishes about the house still matter
        right: true
      - text: Staff no longer need to ask her consent
        feedback: The assessment covers one decision only.
    explanation: Capacity is about one decision. Even for that decision, her wishes are part of her best interests.
    hints:
      - What exactly was assessed?
      - Check whether each statement goes beyond that decision.
      - She keeps her other choices and her voice.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mr Amin loves walking but lacks capacity to judge traffic. The team wants to keep him safe from the road. Which plan is the least restrictive way to do that?
    options:
      - text: Offer him enjoyable activities indoors instead
        feedback: This stops his walks when a safe way exists.
      - text: Let him walk only in the locked garden
        feedback: This limits him more than is needed.
      - text: Have a worker go with him on his walks
        right: true
      - text: Remind him of the risk and let him go
        feedback: He cannot judge this risk, so this does not keep him safe.
    explanation: Choose the plan that meets the safety need and takes away the least freedom.
    hints:
      - The plan has two aims.
      - Remove any unsafe plan, then compare the freedom left in the others.
      - He can still go out if someone else watches the traffic.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Vera is always drowsy for an hour after her evening medicine. During that hour she cannot follow a question about next month's outing. What should you do?
    options:
      - text: Ask again when she is alert
        right: true
      - text: Book it, as she would enjoy the trip
        feedback: You must help her to decide before anyone decides for her.
      - text: Ask her husband to decide for her
        feedback: She can probably decide herself at a better time.
      - text: Record that she lacks capacity
        feedback: You have not yet given all practical help.
    explanation: Choosing a better time is part of helping someone to decide. This decision can wait.
    hints:
      - How urgent is the decision?
      - Apply the second principle before the fourth.
      - Her difficulty will pass.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each consent?
    groups:
      Consent: [Saying yes after you explain, Holding out an arm after you explain]
      Not consent: [Staying silent, Saying yes after a threat, Having agreed yesterday]
    explanation: Consent is informed, free and given now.
    hints:
      - Is it free?
      - Is it for today?
      - Two count.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the test of capacity.
    text: A person must understand, [retain|repeat|write] and [weigh|like|obey] the information, and then communicate a decision.
    explanation: All four abilities are needed.
    hints:
      - One is about memory.
      - One is about comparing.
      - Neither means agreeing.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A woman has dementia. Who chooses her clothes?
    options:
      - The staff, because of her dementia: diagnosis-decides
      - Her next of kin: kin-decides
      - Her GP: Assume that she can choose.
      - She does, with help if needed
    explanation: Assume capacity, and help her to decide.
    hints:
      - Recall the first principle.
      - Then the second.
      - A diagnosis is not the test.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Tim explains the shave, and Abe agrees. Halfway through the shave, Abe asks him to stop. [Tim carries on, as Abe agreed at first.] Tim records the shave.
    explanation: Consent can be withdrawn at any moment.
    hints:
      - What changed?
      - Can he change his mind?
      - Tim should stop.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A son says, “Shower Mum even if she says no.” She has capacity. What do you do?
    options:
      - Follow her decision
      - Follow his, as he is next of kin: kin-decides
      - Ask him to put it in writing: kin-decides
      - Trick her into it: A trick is not consent.
    explanation: Nobody can overrule an adult who has capacity.
    hints:
      - Who is being washed?
      - Can she decide?
      - Then it is her choice.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A man refuses a wash. What do you do?
    options:
      - Ask why
      - Offer another time
      - Say that he will miss lunch: That is a threat.
      - Record and report it
    explanation: Explore it, accept it and pass it on.
    hints:
      - Use no pressure.
      - Offer options.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Under the Mental Capacity Act, what is your starting point with every adult?
    options:
      - text: Test whether they can decide
        feedback: An assessment needs a reason for doubt.
      - text: Assume that they are able to decide
        right: true
      - text: Check their diagnosis
        feedback: A diagnosis alone does not show whether a person has capacity.
      - text: Act in their best interests
        feedback: That applies only when they lack capacity.
    explanation: The first principle is to assume capacity.
    hints:
      - Recall the first principle.
      - Ask whether an adult has to prove anything.
      - You begin by believing that they are able.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Lil does not speak. You show her a flannel and ask to wash her hands. She looks at it and holds out both hands. What does this show?
    options:
      - text: Consent to the hand wash
        right: true
      - text: Consent to all of this morning's care
        feedback: She has agreed only to what you asked.
      - text: No consent, because she did not speak
        feedback: A clear action can give consent.
      - text: No consent until a relative agrees
        feedback: The decision is hers.
    explanation: A clear action after an explanation is consent to that one task.
    hints:
      - Recall the ways of giving consent.
      - Ask exactly what she was responding to.
      - Her action counts, for one task.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Mr Nash has capacity and refuses a haircut. His wife tells you to take him to the barber anyway. Whose decision counts?
    options:
      - text: His wife's, as his next of kin
        feedback: Next of kin cannot overrule an adult with capacity.
      - text: The manager's, as they disagree
        feedback: A disagreement does not move the decision to staff.
      - text: Yours, in his best interests
        feedback: Best interests apply only when he lacks capacity.
      - text: His own, as he is able to decide
        right: true
    explanation: Nobody can consent on behalf of an adult who has capacity for the decision.
    hints:
      - Notice what you are told about him.
      - Recall when other people may decide.
      - Others decide only when a person cannot.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Mrs Rao was a committed vegetarian all her life. Even with help, she can no longer choose meals. She eats all food equally well. What should guide the best interests decision?
    options:
      - text: The meal that most residents enjoy
        feedback: The decision must be about her.
      - text: The meal that her worker would choose
        feedback: A worker's own taste is not the test.
      - text: The values that she has always held
        right: true
      - text: The diet that her son follows
        feedback: He can describe her wishes, but his diet is not the test.
    explanation: A best interests decision must consider the person's own wishes, beliefs and values.
    hints:
      - Whose interests are they?
      - Recall what the fourth principle tells you to consider.
      - Her past choices still matter.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: Which are principles of the Mental Capacity Act?
    options:
      - Assume capacity
      - Look for the less restrictive option
      - Help the person to decide
      - Unwise choices prove incapacity: They do not.
      - The family always decides: kin-decides
    explanation: The Act protects a person's right to decide.
    hints:
      - It favours choice.
      - Be careful with “always”.
      - Three are right.
  - id: s6
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Capacity can change from day to day
        - A person can have capacity for one choice and not another
      'False': [Dementia proves a lack of capacity, Silence is consent, Consent lasts all week]
    explanation: Capacity and consent belong to one decision at one time.
    hints:
      - Think one decision.
      - Think one time.
      - Two are true.
  - id: s7
    type: gaps
    difficulty: 2
    prompt: Complete the rule.
    text: Valid consent is [informed|written|witnessed] and [freely|quickly|loudly] given. If a person lacks capacity, act in their best [interests or interest].
    explanation: The person must know the facts, and be under no pressure.
    hints:
      - They need the facts.
      - There must be no threat.
      - Recall the fourth principle.
  - id: s8
    type: tap
    difficulty: 3
    prompt: Which two sentences are real reasons to doubt capacity for this decision?
    text: Roy is 94. His daughter thinks that he is making an unwise choice. [After help, he cannot say what the choice is about.] He has a stammer, so he takes a long time to answer. [He forgets the options before he can compare them.]
    explanation: He cannot understand or retain the information. Age and disagreement prove nothing.
    hints:
      - Recall the four abilities.
      - Ignore age.
      - Look for understanding and memory.
