label: Give person-centred care
summary: Build support around each person's history, wishes and abilities, and notice when their needs change.
related: [dignity, communication, mental-health, role]
builds: [person-centred, support-independence, plan-care]
glossary:
  - word: Person-centred care
    meaning: Support that fits the person, and not the routine.
  - word: Active participation
    meaning: The person being a partner in their own care.
  - word: Advance statement
    meaning: A record of a person's wishes for their future care.
  - word: Advance decision
    meaning: A legally binding refusal of a named treatment in the future.
  - word: DNACPR, or DNR
    meaning: A recorded decision not to attempt CPR. All other care and treatment continue.
  - word: Holistic
    meaning: 'Looking at the whole person: body, mind, relationships and beliefs.'
  - word: Palliative care
    meaning: Care that eases pain and distress, for a person with an illness that cannot be cured.
misconceptions:
  - id: quicker-kinder
    name: Doing it for them is kinder
    repair: Skills that are not used get weaker. Give the least help that works.
  - id: just-age
    name: It is just old age
    repair: Pain, low mood and constant worry are not just part of ageing. Ask, record and report.
  - id: no-treatment
    name: DNACPR means no treatment
    repair: A DNACPR decision is only about CPR. The person still gets all other care, including help for choking.
lessons:
  - id: what-matters
    title: Start with the person
    askedAs: what they like, routine, life story
    blocks:
      - type: explanation
        heading: Important to, important for
        text: |-
          **Person-centred care** fits the support to the person, not the person to the routine. Two people with the same condition may want very different days.

          Find out two things. What is **important to** the person makes life worth living, such as friends, faith and habits. What is **important for** them keeps them healthy and safe. Good support includes both.

          Ask the person first. Family and life history can add to what they tell you. The care plan is written **with** the person, but wishes change, so keep asking. When the plan no longer fits, record the change and ask your senior for a review.
        plain:
          - Person-centred care fits the support to each person.
          - People with the same condition may want different things.
          - Important to means what the person values, such as friends or faith.
          - Important for means what keeps them healthy and safe. Good support includes both.
          - Ask the person first. Family and life history can add more.
          - The care plan is written with the person.
          - When wishes change, record this and ask for a review.
        anotherWay: Imagine a hotel that wakes every guest at six and serves everyone porridge. You would be clean, fed and safe, but you would want to leave. People who live in a care service need more than safety. They need their own kind of day.
      - type: diagram
        diagram:
          kind: comparison
          title: Two lists for Winston
          columns:
            - heading: Important to him
              tone: cool
              points: [Getting up early, Cricket on the radio, Feeling useful]
            - heading: Important for him
              tone: good
              points: [Enough sleep, Tablets on time, A well-lit corridor]
        caption: A good care plan uses both lists.
      - type: example
        heading: Awake at five
        situation: Winston lives in a Wolverhampton care home. He gets up at five each day. Staff keep leading him back to bed, and he is unhappy.
        steps:
          - Megan asks him about his mornings. He was a baker for 40 years.
          - She asks what he would like. He wants tea and something useful to do.
          - She records this and asks for a review of his plan.
          - Winston agrees to a brighter corridor light, to prevent falls.
        result: Winston now has early tea and helps to lay the breakfast tables.
      - type: task
        heading: Your own two lists
        instruction: Imagine that a stranger will support you tomorrow morning. Name two things that are important to you, and two that are important for you.
        lookFor:
          - The first list is about what you value or enjoy.
          - The second list is about health or safety.
          - Each item is exact enough for a stranger to follow.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Ask the person first, and keep asking.
          - Include what is important to them and for them.
          - Ask for a review when the plan no longer fits.
  - id: independence
    title: Independence and wellbeing
    askedAs: do it for them, quicker, let them try
    blocks:
      - type: explanation
        heading: Give the least help that works
        text: |-
          **Active participation** means that the person is a partner in their own care. Doing everything for someone may be quicker, but skills that are not used get weaker.

          Give the least help that works. Allow time first. Next, prompt with words. Then help with the hard part only. Do the whole task only when it is needed. Simple aids, such as a long shoehorn, also keep people independent.

          Notice changes in **wellbeing**. Wincing or guarding part of the body may show pain. Losing interest for weeks may show depression. Constant worry may show anxiety. None is just part of ageing. Ask, record and report. Do not diagnose.

          **Hopeless words cannot wait.** If someone sounds hopeless, ask directly about suicide. Stay with them, and tell your senior at once.
        plain:
          - Active participation means the person takes part in their own care. Unused skills get weaker.
          - First allow time. Next prompt with words. Then help with the hard part.
          - Do the whole task only when needed. Simple aids can help.
          - Wincing or guarding part of the body may show pain.
          - Losing interest for weeks may show depression. Constant worry may show anxiety.
          - These are not just part of getting older.
          - Ask, record and report. Do not diagnose. If someone sounds hopeless, ask directly about suicide. Stay with them, and tell your senior at once.
        anotherWay: If you always follow a satnav, you may forget a route that you once knew. Help can remove a skill in the same way. Each button that a person fastens today is practice for tomorrow.
      - type: diagram
        diagram:
          kind: steps
          title: From least help to most
          steps:
            - label: Allow time
            - label: Prompt with words
            - label: Help with one part
            - label: Do the whole task
        caption: Move to the next step only when the person needs it.
      - type: example
        heading: The cardigan
        situation: Mrs Novak, in Swindon, has a weak left hand after a stroke. She wants to dress herself. Idris could dress her in two minutes.
        steps:
          - He puts the cardigan within reach and waits.
          - She stops at the sleeve. He reminds her of the method her therapist taught her.
          - She fastens four buttons. She asks him to do the top one.
          - He records what she managed herself.
        result: It takes eight minutes. Mrs Novak keeps a skill that matters to her.
      - type: question
        questionIds: [q5, q6, q7, q8, q9b]
      - type: recap
        points:
          - Give the least help that works.
          - Skills that are not used get weaker.
          - Report signs of pain, low mood or worry.
  - id: planning-ahead
    title: Planning for the future
    askedAs: end of life, wishes, dying
    blocks:
      - type: explanation
        heading: Wishes for later
        text: |-
          People can plan for a time when they cannot speak for themselves, including the end of life. This is **advance care planning**. It is always their choice.

          An **advance statement** records wishes, such as where to be cared for, or which faith customs matter. It guides later decisions.

          An **advance decision** refuses a named treatment. If it is valid and fits the situation, it is legally binding.

          A **DNACPR** decision means “do not attempt CPR”. A clinician records it, often on a **ReSPECT** form. Know who has one, and where it is kept.

          It is **only about CPR**. The person still gets food, comfort, treatment and help if they choke.

          If someone starts to talk about dying, **listen**. Do not change the subject. Ask if they would like their wishes recorded, and tell your senior.
        plain:
          - People can plan for a time when they cannot speak for themselves, including the end of life. This is advance care planning. It is always their choice.
          - An advance statement records wishes, such as where to be cared for, or which faith customs matter. It guides later decisions.
          - An advance decision refuses a named treatment. If it is valid and fits the situation, it is legally binding.
          - A DNACPR decision means “do not attempt CPR”. A clinician records it, often on a ReSPECT form. Know who has one, and where it is kept.
          - It is only about CPR. The person still gets food, comfort, treatment and help if they choke.
          - If someone starts to talk about dying, listen. Do not change the subject. Ask if they would like their wishes recorded, and tell your senior.
        anotherWay: Before a long trip, you might leave a note for whoever looks after your home. It says what matters to you, so that they do not have to guess. An advance care plan is that note, about your own care.
      - type: diagram
        diagram:
          kind: table
          title: Three kinds of plan
          rows:
            - Plan | Example
            - Advance statement | I want to stay at home
            - Advance decision | I refuse a feeding tube
            - DNACPR | Do not try to restart my heart
        caption: A person with capacity can change their mind at any time.
      - type: example
        heading: While making the bed
        situation: Mrs Adler says, “When my time comes, I want to be here, with my rabbi.”
        steps:
          - Tom stops and sits down.
          - He does not say, “Do not talk like that.” He says, “Tell me what matters to you.”
          - He asks if she would like it written in her plan.
          - He records her words and tells his senior.
        result: Her wishes are known before anyone has to guess.
      - type: question
        questionIds: [q10, q11, q12, q13]
      - type: recap
        points:
          - Planning ahead is the person's choice.
          - A DNACPR decision is only about CPR.
          - Listen, record and pass on their wishes.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: You want to know how a new resident likes to spend his evenings. Who should you ask first?
    options:
      - text: The resident himself
        right: true
      - text: His closest relative
        feedback: Relatives can add detail, but they do not come first.
      - text: His social worker
        feedback: A professional knows less about his wishes than he does.
      - text: The senior on your shift
        feedback: Your senior may know the routine, but not what he wants.
    explanation: The person is the expert on their own life. Other people add to what they say.
    hints:
      - Think about the meaning of person-centred.
      - Ask who knows the most about these wishes.
      - They are his evenings.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: Which statements about a person-centred care plan are true? Choose all that apply.
    options:
      - text: It is written with the person
        right: true
      - text: It is the same for everyone with one condition
        feedback: People with the same condition want different things.
      - text: It is reviewed when the person's wishes change
        right: true
      - text: It covers only health and safety
        feedback: It also covers what the person values.
    explanation: A plan is made with one person, covers their whole life and changes with them.
    hints:
      - Think about whose plan it is.
      - Test each statement against Winston's early mornings.
      - Two statements include the person's own wishes.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Mrs Ali's plan says that she likes a morning bath. All week she has asked for an evening bath, which staff can safely provide. What should you do?
    options:
      - text: Keep to mornings, because the plan says so
        feedback: The plan records her wishes. It does not overrule them.
      - text: Offer evenings and leave the records alone
        feedback: Other staff would keep following the old plan.
      - text: Offer evenings and ask for a plan review
        right: true
      - text: Ask her family which time is better
        feedback: She has already told you what she wants.
    explanation: Follow her present wish, record it and get the plan updated for the whole team.
    hints:
      - Wishes can change.
      - Think about today, and also about the next worker.
      - Both the bath time and the document need to change.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mr Doyle has been advised to walk daily. He dislikes exercise but loves dogs. Which offer includes both what is important to him and what is important for him?
    options:
      - text: A daily walk in the corridor, with lots of praise
        feedback: This covers his health but not his interest.
      - text: A daily walk to the park where the dogs play
        right: true
      - text: A daily visit from a dog to his armchair
        feedback: This covers his interest but not the walking.
      - text: A daily talk about how walking helps health
        feedback: This includes neither walking nor dogs.
    explanation: Walking is important for him. Dogs are important to him. The park gives him both.
    hints:
      - Make his two lists.
      - Check each offer against both lists.
      - The offer needs both movement and dogs.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these kinds of support in order, from least help to most help.
    items:
      - Allow time
      - Prompt with words
      - Help with the hard part
      - Do the whole task
    explanation: Start with time, then words, then some physical help. Doing it all comes last.
    hints:
      - Think about how much the person does alone.
      - Put the kinds with no touching first.
      - Waiting is less help than speaking.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each change to what it may show. You would report all three.
    pairs:
      - left: Holds her hip and winces
        right: Possible pain
      - left: Has enjoyed nothing for weeks
        right: Possible depression
      - left: Keeps fearing that things will go wrong
        right: Possible anxiety
    explanation: These signs tell you to ask, record and report. A health professional finds the cause.
    hints:
      - One sign is mainly about the body.
      - Separate low mood from worry.
      - Anxiety is about fear of what may happen.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Mr Chen is buttering his toast. He is slow, but he is calm and is managing. Which response follows active participation?
    options:
      - text: Finish it so that his toast stays warm
        feedback: This takes over a task that he can do.
      - text: Guide his hand gently with your own
        feedback: He does not need physical help.
      - text: Talk him through each step
        feedback: He knows the steps. He only needs time.
      - text: Give him the time to finish it
        right: true
    explanation: Give the least help that works. Here, time is enough.
    hints:
      - Is being slow the same as needing help?
      - Find the least help that works.
      - He does not need words or hands.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Staff have made all of Rosa's drinks for months, to be helpful. Her health is unchanged, but she now struggles to make tea. Which principle did the staff miss?
    options:
      - text: Active participation
        right: true
      - text: The duty of candour
        feedback: Candour is about being open after something goes wrong.
      - text: Professional boundaries
        feedback: There was no private arrangement. The problem was too much help.
      - text: Confidentiality
        feedback: No information was wrongly shared.
    explanation: Rosa stopped practising, so her skill weakened. Staff should support her to do what she can.
    hints:
      - Why might a skill fade when health is the same?
      - Look at who has been doing the task.
      - Rosa needed to take part.
  - id: q9b
    type: chooseOne
    difficulty: 3
    prompt: Edna, who is 91, used to love the choir and her crossword. For three weeks she has refused both. She says, “Nothing is worth it.” You listen to her. What else should you do?
    options:
      - Accept it as a normal change at her age: just-age
      - Write it in her notes, for the next review of her care plan: Her words may mean thoughts of suicide. This cannot wait.
      - Ask about suicide, stay, and tell your senior now
      - Take her to the choir to cheer her up: This ignores her refusal and leaves the risk unchecked.
    explanation: Hopeless words may mean thoughts of suicide. Asking directly does not raise the risk. Stay with her, and tell your senior at once. Call 999 if she is in immediate danger.
    hints:
      - Think about what her words could mean.
      - Decide whether this can wait.
      - It is safe to ask her directly.
  - id: q10
    type: match
    difficulty: 1
    prompt: Match each plan to what it does.
    pairs:
      - Advance statement: Records wishes
      - Advance decision: Refuses a named treatment
      - DNACPR: A clinician's record not to attempt CPR
    explanation: Each has a different purpose.
    hints:
      - One is general.
      - One is legally binding.
      - One names CPR.
  - id: q11
    type: chooseOne
    difficulty: 3
    prompt: A man with a DNACPR form chokes on his lunch. What do you do?
    options:
      - Treat the choking at once
      - Only keep him comfortable: no-treatment
      - Phone his family to ask them first: He needs help in seconds.
      - Find the form: no-treatment
    explanation: The form does not stop first aid for choking.
    hints:
      - What does the form cover?
      - Is this CPR?
      - Choking can be put right.
  - id: q12
    type: chooseOne
    difficulty: 2
    prompt: A woman says, “I have been thinking about where I want to die.” What do you say?
    options:
      - You have years left in you yet: That closes the subject.
      - Would you like to tell me?
      - Let us talk about something nicer: That closes the subject.
      - Ask your son: These are her wishes.
    explanation: She has chosen to talk. Listen.
    hints:
      - She raised it.
      - Do not shut it down.
      - Invite more.
  - id: q13
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True': [A person can change their plan, Wishes can include faith customs]
      'False': [Everyone must make a plan, DNACPR means no pain relief]
    explanation: Plans are voluntary and can change. Other care always continues.
    hints:
      - Whose choice is it?
      - What does DNACPR cover?
      - Two are true.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each important to the person, or important for them?
    groups:
      Important to: [Seeing her dog, Friday prayers, Wearing lipstick]
      Important for: [Taking her tablets, Drinking enough]
    explanation: “To” is what she values. “For” is health and safety.
    hints:
      - What makes life good?
      - What keeps her well?
      - Two are about health.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Len can button his shirt, but slowly. What do you do?
    options:
      - Do it for him, to be kind: quicker-kinder
      - Buy him jumpers instead: That removes his choice.
      - Give him time
      - Hurry him: That takes away his confidence.
    explanation: Time is the least help that works.
    hints:
      - Can he do it?
      - What keeps a skill?
      - Start with the least help.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is not person-centred?
    text: Amy asks Joe which clothes he wants to wear today. [She wakes him at six because it suits the rota.] She puts on his favourite radio station while he washes. She lets him shave himself.
    explanation: The routine has come before the person.
    hints:
      - Whose needs come first?
      - Look for the reason.
      - One suits the staff.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: Give the [least|most|fastest] help that works. Write the care plan [with|for|without] the person.
    explanation: Both keep the person in control.
    hints:
      - Skills need use.
      - They are a partner.
      - Think together.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A woman of 90 has started to wince when she stands. What do you do?
    options:
      - Accept it as part of her age: just-age
      - Write that she has arthritis: You do not diagnose.
      - Keep her seated: That leaves the cause unchecked.
      - Ask, record and report it
    explanation: Wincing may show pain, which can be treated.
    hints:
      - What might it show?
      - Is it new?
      - Pass on the facts.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A man's plan says porridge. He now asks for eggs each day. What do you do?
    options:
      - Ask for a review of the plan
      - Keep serving porridge: Wishes change.
      - Record the change
      - Offer eggs, if they are safe for him
    explanation: The plan follows the person.
    hints:
      - Whose breakfast is it?
      - Others need to know.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What does active participation mean?
    options:
      - text: The person joins every group activity
        feedback: People may choose not to join groups.
      - text: The person is a partner in their own care
        right: true
      - text: The person takes exercise every day
        feedback: Active here means involved.
      - text: The person's family helps with the care
        feedback: It is about the person's own part.
    explanation: The person does and decides as much as they can.
    hints:
      - It applies to every care task.
      - Think about who does and who decides.
      - Care is done with the person.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Harold can wash his face, arms and chest, but cannot reach his back. He likes to manage alone. Which support fits best?
    options:
      - text: Wash him fully so that he can relax
        feedback: This removes skills that he still has.
      - text: Leave his back out of the routine
        feedback: His back still needs washing.
      - text: Prompt him to keep trying to reach
        feedback: Words cannot solve a problem of reach.
      - text: Offer him a long-handled sponge
        right: true
    explanation: An aid meets the need and keeps him independent.
    hints:
      - Find the exact difficulty.
      - Look for the least help that really works.
      - An aid could solve the problem of reach.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Maud's plan has two lists, “important to” and “important for”. Which item belongs under “important to”?
    options:
      - text: Phoning her sister on Sundays
        right: true
      - text: Having her skin checked daily
        feedback: This protects her health, so it is important for her.
      - text: Taking her heart tablets on time
        feedback: This is a health need, so it is important for her.
      - text: Keeping her floor clear
        feedback: This is about safety, so it is important for her.
    explanation: Important to covers what a person values, such as relationships.
    hints:
      - Recall what each list holds.
      - Set aside the health and safety items.
      - Look for a relationship.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A home wants to make bedtime more person-centred. Which change does that?
    options:
      - text: Moving everyone's bedtime an hour later
        feedback: It is still one routine for everyone.
      - text: Using the time that most residents vote for
        feedback: A vote still gives one time to people who wanted another.
      - text: Agreeing a time with each of the residents
        right: true
      - text: Setting times by each medical condition
        feedback: People with the same condition have different wishes.
    explanation: Person-centred care fits the individual, not a group or a majority.
    hints:
      - A popular rule can still be one rule for all.
      - Ask whether each change is about a group or one person.
      - Different people should be able to have different times.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Does each support independence?
    groups:
      'Yes': [Offering a long shoehorn, Prompting the next step, Helping only with the zip]
      'No': [Feeding someone to save time, Choosing their clothes for them]
    explanation: Let people do all that they can.
    hints:
      - Who does the task?
      - Aids help.
      - Three do.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two sentences should you report?
    text: "[Vi holds her side when she moves.] [She has lost interest in everything for three weeks.] She chose her blue dress. She had her usual nap."
    explanation: These may show pain and depression.
    hints:
      - Look for changes.
      - One is physical.
      - One is about mood.
  - id: s7
    type: chooseSeveral
    difficulty: 2
    prompt: A woman has a DNACPR decision. What does she still get?
    options:
      - Pain relief
      - Treatment for an infection
      - No medical care: no-treatment
      - Help if she chokes
    explanation: It covers only CPR.
    hints:
      - Spell out the letters.
      - It names one treatment.
      - Three continue.
  - id: s8
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: To learn what matters, first ask the [person|family|manager]. Being a partner in your own care is [active participation|supervision|candour]. An advance [decision|statement|review] refuses a treatment.
    explanation: The person leads their own care, now and later.
    hints:
      - Whose life is it?
      - They take part.
      - One plan is binding.
