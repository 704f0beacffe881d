label: Understand dementia
builds: [dementia-care]
summary: Know how dementia affects people, tell it apart from sudden confusion and look for the need behind distress.
related: [communication, consent, person-centred, mental-health]
glossary:
  - word: Dementia
    meaning: A group of symptoms caused by diseases of the brain.
  - word: Delirium
    meaning: Confusion that starts or worsens over hours or days. It is an emergency.
  - word: Unmet need
    meaning: Something that a person needs, but may be unable to ask for.
  - word: Sundowning
    meaning: Distress or confusion that grows in the late afternoon or evening. Sudden, new confusion is different, and needs urgent medical help.
misconceptions:
  - id: just-dementia
    name: Sudden confusion is just the dementia
    repair: Dementia changes over months. A change over hours or days may be delirium, which is an emergency.
  - id: put-right
    name: I should correct what they believe
    repair: Arguing causes distress. Respond to the feeling behind the words.
lessons:
  - id: what-it-is
    title: What dementia is, and is not
    askedAs: Alzheimer's, old age, cure, suddenly confused
    blocks:
      - type: explanation
        heading: More than memory
        text: |-
          **Dementia** is a group of symptoms caused by brain diseases. It is not normal ageing, and younger adults can have it. **Alzheimer's disease** is the most common cause. **Vascular dementia** comes from reduced blood flow to the brain.

          Dementia can affect memory, language, planning and how a person sees things. A dark mat may look like a hole. Good light, plain floors and objects in contrasting colours help.

          Dementia usually worsens over months and years. Confusion that starts or worsens over **hours or days** may be **delirium**. Its causes include infection, pain, constipation and medicines. It is often treatable, but it is an emergency. **Call 999**, then tell your senior.
        plain:
          - Dementia is caused by diseases of the brain. It is not normal ageing. Younger adults can have it.
          - Alzheimer's disease is the most common cause. Vascular dementia comes from reduced blood flow.
          - Dementia can affect memory, language, planning and how things look.
          - Good light and plain floors help. Objects are easier to see in a contrasting colour.
          - Dementia usually worsens over months and years.
          - Confusion over hours or days may be delirium. Causes include infection, pain, constipation and medicines.
          - Delirium is often treatable, but it is an emergency. Call 999, then tell your senior.
        anotherWay: Think of daylight fading slowly through an evening. That is the usual speed of dementia. Now think of lights that suddenly flicker. You would look for a fault straight away. A sudden change in a person also has a cause that must be found.
      - type: diagram
        diagram:
          kind: comparison
          title: Dementia or delirium?
          columns:
            - heading: Dementia
              tone: cool
              points: [Months or years, Long-term, Needs ongoing support]
            - heading: Delirium
              tone: danger
              points: [Hours or days, Often treatable, Needs help now]
        caption: A person can have both. Compare them with how they usually are.
      - type: example
        heading: Not like yesterday
        situation: Mr Hart has dementia and lives in a York care home. Yesterday he chatted over dominoes. Today he is sleepy and cannot follow a sentence.
        steps:
          - A colleague says that his dementia is getting worse.
          - Imani notices that the change took only one day.
          - She calls 999 and describes how he usually is. Then she tells her senior.
        result: He gets emergency assessment, which finds a chest infection. After treatment, he plays dominoes again.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Dementia is caused by disease, not by age alone.
          - It can change how things look, as well as memory.
          - Sudden confusion is an emergency. Call 999.
  - id: distress
    title: Finding the need behind distress
    askedAs: asks for a dead relative, asks for mum, wants to go home, lie, correct them, correct when confused, aggressive, repeats, wandering, go along with
    blocks:
      - type: explanation
        heading: Behaviour is a message
        text: |-
          A person with dementia may be unable to say what is wrong. Shouting, pacing or pushing you away often shows an **unmet need**. Check for pain first. Then think about the toilet, hunger, noise, fear and boredom. Record when it happens, to find a pattern.

          Approach from the front and say who you are. Give **one step at a time**. Show two options instead of listing many. Do not test their memory.

          If they believe something that is not so, avoid arguing or inventing a story. **Respond to the feeling**, and follow their care plan. A feeling can last long after its cause is forgotten.
        plain:
          - Shouting, pacing or pushing often means that the person needs something.
          - Check for pain first. Then check the toilet, hunger, noise, fear and boredom.
          - Record when it happens, to find a pattern.
          - Approach from the front. Say who you are.
          - Give one step at a time. Show two options. Do not test memory.
          - If they are mistaken, avoid arguing or inventing a story. Respond to the feeling and follow the plan.
          - Feelings can last after the cause is forgotten.
        anotherWay: Imagine waking in a hotel that you do not recognise. A stranger starts to undo your shirt. You would probably push them away. The reaction makes sense once you know how the moment looks from the inside.
      - type: diagram
        diagram:
          kind: steps
          title: When someone is distressed
          steps:
            - label: Pause the task
            - label: Look for the need
              detail: Start with pain.
            - label: Try one change
            - label: Record what helped
        caption: What you learn can prevent the distress next time.
      - type: example
        heading: Three o'clock
        situation: Each afternoon, in a Dudley care home, Mrs Clarke tries the front door. She says that she must collect her children. They are now in their fifties.
        steps:
          - Andrei does not correct her, and he does not invent a story.
          - He names the feeling. “You want to know that they are safe.”
          - He walks with her and says, “Tell me about them.”
          - He records the time and what helped.
        result: The team now offers a walk and her photograph album just before three.
      - type: task
        heading: Make it one step
        instruction: Rewrite this for a person with dementia. “After you finish that, get your coat and shoes, because we are going out, remember?”
        lookFor:
          - Each sentence has one step.
          - You wait between steps.
          - You do not ask the person to remember.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Look for the need, starting with pain.
          - Give one step at a time.
          - Respond to the feeling.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which statements about dementia are true? Choose all that apply.
    options:
      - text: It is a normal part of getting old
        feedback: Most older people do not have dementia.
      - text: It is caused by diseases of the brain
        right: true
      - text: It affects only a person's memory
        feedback: It can also affect language, planning and perception.
      - text: It can begin before old age
        right: true
    explanation: Dementia comes from brain disease. It affects many abilities, and younger adults can have it.
    hints:
      - Two of these are common myths.
      - Think about its cause and who can have it.
      - It is an illness, and it affects more than memory.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each condition to its description.
    pairs:
      - left: Alzheimer's disease
        right: The most common cause of dementia
      - left: Vascular dementia
        right: Lasting damage from reduced blood flow
      - left: Delirium
        right: Sudden confusion that is often treatable
    explanation: Alzheimer's disease and vascular dementia are long-term. Delirium starts quickly and needs urgent help.
    hints:
      - One of these is not dementia.
      - Sort them by speed, then by cause.
      - Vascular refers to blood vessels.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Mrs Eze has mild dementia. Since last night she has been far more confused and is seeing things. What should you do?
    options:
      - text: Get emergency medical help straight away
        right: true
      - text: Record it as the next stage of dementia
        feedback: A change overnight should never be assumed to be dementia.
      - text: Let her rest quietly for a few days
        feedback: The cause could become dangerous in that time.
      - text: Comfort her with some familiar music
        feedback: Comfort helps, but it does not treat the cause.
    explanation: A change over hours may be delirium. Call 999, because the cause must be found urgently.
    hints:
      - Notice the speed of the change.
      - Compare dementia with delirium.
      - She may have a new illness.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mr Lamb has dementia. He eats the peas and carrots on his white plate. He leaves the white fish and mash, which he loves. Which change is most likely to help?
    options:
      - text: Serving a larger portion of vegetables
        feedback: He would still miss the rest of the meal.
      - text: Feeding him the rest with a spoon
        feedback: He can feed himself. This removes a skill.
      - text: Serving the meal on a plain blue plate
        right: true
      - text: Using a plate with a cheerful flower pattern
        feedback: Patterns can be mistaken for objects.
    explanation: He may not see white food on a white plate. A plain, contrasting colour makes it visible.
    hints:
      - What do the foods that he leaves have in common?
      - Dementia can change how things look.
      - He needs contrast.
  - id: q5
    type: order
    difficulty: 1
    prompt: A person with dementia becomes distressed during care. Put your actions in order.
    items:
      - Pause the task
      - Look for the unmet need
      - Try a change to meet that need
      - Record what helped
    explanation: Stop first. Find the need, try to meet it and share what you learned.
    hints:
      - Continuing can increase distress.
      - You need a possible cause before a solution.
      - Stop first and write last.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Olive has dementia. She anxiously asks for her mother, who died long ago. Which reply responds to her feeling?
    options:
      - text: “I am so sorry, but she died many years ago.”
        feedback: This corrects the fact. Olive may feel the loss as new.
      - text: “Do not worry. She will be here very soon.”
        feedback: This invents a story and leaves her waiting.
      - text: “Try to remember how old you are.”
        feedback: This tests her memory.
      - text: “You are missing her. Tell me about her.”
        right: true
    explanation: Asking for a parent often shows a need for comfort. You can meet that need without arguing or inventing.
    hints:
      - What might Olive be feeling?
      - Set aside replies that correct, invent or test.
      - One reply names an emotion that she has.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Mr Judd has dementia. He looks lost when you ask what he wants to wear. What should you try next?
    options:
      - text: List everything in his wardrobe
        feedback: A long list is hard to remember.
      - text: Hold up two shirts for him to see
        right: true
      - text: Choose a smart outfit for him
        feedback: He may still choose if you make it simpler.
      - text: Ask what he wore yesterday
        feedback: This tests his memory.
    explanation: Two visible options need little memory and keep the choice with him.
    hints:
      - The first question was too wide.
      - Make the choice easier without removing it.
      - Showing works better than telling.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mrs Iles has dementia and few words. This week she cries out whenever her left arm goes into a sleeve. She is calm at other times. What should be checked first?
    options:
      - text: Whether her arm is painful
        right: true
      - text: Whether she is feeling bored
        feedback: Boredom would not be linked to one arm.
      - text: Whether her dementia is worse
        feedback: This assumption could hide an injury.
      - text: Whether she dislikes the room
        feedback: She is calm there at other times.
    explanation: New distress during one movement suggests pain. Stop and report it.
    hints:
      - Look for the pattern.
      - Recall which need you always check first.
      - It happens only when one part of her body moves.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Stan is cheerful for hours after his daughter visits, but he forgets that she came. She asks if there is any point in visiting. Which answer is accurate?
    options:
      - text: Regular visits will bring his memory back
        feedback: This is false hope. Visits do not reverse dementia.
      - text: Visits help if she tests him on them later
        feedback: Testing memory often causes distress.
      - text: The good feeling lasts after the memory goes
        right: true
      - text: She can rest, as forgotten visits have no effect
        feedback: His mood shows that they do have an effect.
    explanation: Feelings can remain when their cause is forgotten. This is true of good and bad experiences.
    hints:
      - Look at how Stan is afterwards.
      - Separate memory for facts from emotion.
      - Something stays with him for hours.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Dementia or delirium?
    groups:
      Dementia: [Worsens over years, Is long-term]
      Delirium: [Starts in hours, Is often treatable, Can come from an infection]
    explanation: The speed of change is the main clue.
    hints:
      - Think about time.
      - Which can be cured?
      - Three are delirium.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A woman of 88 asks anxiously for her mother. What do you say?
    options:
      - Your mother died thirty years ago, remember?: put-right
      - You miss her. Tell me about her
      - She is on the next bus: Avoid inventing a story.
      - How old are you now?: Do not test her memory.
    explanation: Respond to the feeling.
    hints:
      - What does she feel?
      - Neither argue nor invent.
      - Offer comfort.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Al comes from the front. He says his name. He shows her two cardigans. [He asks if she can remember what day it is.]
    explanation: Testing memory causes distress.
    hints:
      - Look for a test.
      - How would she feel?
      - Two options are good.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: When a person is distressed, check for [pain|boredom|noise] first. Give [one step|three steps|all the steps] at a time.
    explanation: Pain is common, and easy to miss.
    hints:
      - It is physical.
      - They may not be able to say.
      - Keep it simple.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A man with dementia was chatting yesterday. Today he is drowsy and far more muddled. What do you do?
    options:
      - Note that his dementia is worse: just-dementia
      - Raise it at next month's review: just-dementia
      - Get emergency help
      - Let him rest: just-dementia
    explanation: A sudden change may be delirium. Call 999.
    hints:
      - How fast was the change?
      - Is that usual in dementia?
      - It may be treatable.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What helps a person with dementia to see clearly?
    options:
      - A black mat at the door: It may look like a hole.
      - Plain floors
      - Good light
      - A plate that contrasts with the food
    explanation: Light and contrast make things easier to understand.
    hints:
      - Think contrast.
      - Dark patches confuse.
      - Three help.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which feature most suggests delirium instead of dementia?
    options:
      - text: The person is over 80
        feedback: Both are more common in later life.
      - text: The change began yesterday
        right: true
      - text: The person forgets some names
        feedback: This can happen with either.
      - text: The change took two years
        feedback: A slow change suggests dementia.
    explanation: Delirium develops over hours or days.
    hints:
      - Both cause confusion.
      - Think about timing.
      - Delirium is the quick one.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A woman with dementia walks well on a pale floor. She stops in fear at a black mat. What is the most likely reason?
    options:
      - text: She has forgotten how to walk
        feedback: She walks well until she reaches the mat.
      - text: She wants attention from staff
        feedback: Her fear has a real cause.
      - text: She is too tired to go on
        feedback: Tiredness would not explain fear at one spot.
      - text: She sees the mat as a hole
        right: true
    explanation: Dementia can change how the brain reads what the eyes see. Plain floors help.
    hints:
      - Notice where she stops.
      - Dementia affects more than memory.
      - Think about how a dark patch could look.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: You are Pat, a care worker. Which greeting best suits Jean, who has dementia?
    options:
      - text: “Hello, Jean. I am Pat, your care worker.”
        right: true
      - text: “Hello, Jean. Do you remember my name?”
        feedback: This tests her memory.
      - text: “Hello, Jean. What did we do yesterday?”
        feedback: This is also a memory test.
      - text: “Hello, Jean. Wash, dress, then breakfast.”
        feedback: This gives three steps at once.
    explanation: Saying who you are gives her the information without a test.
    hints:
      - She may not recognise you.
      - Ask what each greeting demands of her memory.
      - Give information instead of asking for it.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: For months, a man with dementia has shouted on some days but not others. A doctor has found no pain or illness. What should the team do next?
    options:
      - text: Explain to him that it upsets others
        feedback: This does not meet the need behind it.
      - text: Accept it as just part of his dementia
        feedback: Distress usually has a cause.
      - text: Record what happens just before he shouts
        right: true
      - text: Settle him in his bedroom every day
        feedback: This isolates him without finding the cause.
    explanation: A record can reveal a pattern, such as noise or hunger, which the team can then change.
    hints:
      - Behaviour is a message.
      - Ask how the team could find what differs between days.
      - They need to see a pattern.
  - id: s5
    type: sort
    difficulty: 1
    prompt: True or false?
    groups:
      'True':
        - Younger adults can have dementia
        - It can affect how things look
        - Feelings can outlast memories
      'False': [It is normal ageing, It affects only memory]
    explanation: Dementia is caused by disease, and affects many abilities.
    hints:
      - Be careful with “only”.
      - It is an illness.
      - Three are true.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: A man paces and shouts each afternoon. What do you do?
    options:
      - Tell him that he is wrong to shout: put-right
      - Think about hunger and the toilet
      - Check for pain
      - Record when it happens
    explanation: Look for the need, and for a pattern.
    hints:
      - It is a message.
      - Look for causes.
      - Three are right.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two sentences suggest delirium?
    text: Eva has had trouble remembering people's names for two years. [Since last night, she has not known her own room.] [This morning she is suddenly unable to follow a sentence.] She has long had a habit of repeating her favourite stories.
    explanation: Both changes came within hours.
    hints:
      - Look at the time words.
      - Slow change is dementia.
      - Find the sudden ones.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the facts.
    text: The most common cause of dementia is [Alzheimer's disease|delirium|old age]. Vascular dementia comes from reduced [blood flow|sleep|hearing]. Respond to the person's [feeling|mistake|age].
    explanation: Different diseases cause dementia. Feelings always matter.
    hints:
      - It is a named disease.
      - Vascular means vessels.
      - Do not argue.
