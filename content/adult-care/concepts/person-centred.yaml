label: Give person-centred care
builds: [person-centred]
summary: Build support around each person's history, wishes and abilities, and notice when their needs change.
related: [dignity, communication, mental-health, role]
lessons:
  - id: what-matters
    title: Start with the person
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
    blocks:
      - type: explanation
        heading: Give the least help that works
        text: |-
          **Active participation** means that the person is a partner in their own care. Doing everything for someone may be quicker, but skills that are not used get weaker.

          Give the least help that works. Allow time first. Next, prompt with words. Then help with the hard part only. Do the whole task only when it is needed. Simple aids, such as a long shoehorn, also keep people independent.

          Notice changes in **wellbeing**. Wincing or guarding part of the body may show pain. Losing interest for weeks may show depression. Constant worry may show anxiety. None is just part of ageing. Ask, record and report. Do not diagnose.
        plain:
          - Active participation means the person takes part in their own care. Unused skills get weaker.
          - First allow time. Next prompt with words. Then help with the hard part.
          - Do the whole task only when needed. Simple aids can help.
          - Wincing or guarding part of the body may show pain.
          - Losing interest for weeks may show depression. Constant worry may show anxiety.
          - These are not just part of getting older.
          - Ask, record and report. Do not diagnose.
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
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Give the least help that works.
          - Skills that are not used get weaker.
          - Report signs of pain, low mood or worry.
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
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Edna, who is 91, used to love the choir and her crossword. For three weeks she has refused both. She says, “Nothing is worth it.” You listen to her. What else should you do?
    options:
      - text: Accept it as a normal change at her age
        feedback: A lasting loss of interest is not just part of ageing.
      - text: Write in her notes that she has depression
        feedback: You record signs. You do not diagnose.
      - text: Record and report it today
        right: true
      - text: Take her to the choir to cheer her up
        feedback: This ignores her refusal and leaves the cause unchecked.
    explanation: A lasting loss of interest may show depression, which can be treated. Report the signs so that she can be assessed.
    hints:
      - Notice how long the change has lasted.
      - Separate your job from a doctor's job.
      - Pass on the facts without naming an illness.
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
