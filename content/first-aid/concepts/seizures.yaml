label: Help someone who has a seizure
summary: Protect a person during a seizure, care for them afterwards, and know when to call 999.
builds: [first-aid, emergencies]
requires: [recovery-position]
related: [cpr, sudden-illness]
glossary:
  - word: Seizure
    meaning: A burst of unusual electrical activity in the brain. Some people call it a fit.
  - word: Epilepsy
    meaning: A condition that causes repeated seizures.
  - word: Tonic-clonic seizure
    meaning: A seizure in which the person goes stiff, falls and jerks.
misconceptions:
  - id: hold-down
    name: Hold them still
    repair: You cannot stop a seizure by holding someone, and you could injure them. Move dangers away instead.
  - id: swallow-tongue
    name: They could swallow their tongue
    repair: Nobody can swallow their tongue. Anything in the mouth can break teeth or block the airway.
  - id: jerks-alive
    name: Jerking always means epilepsy
    repair: Brief jerks can happen when the heart stops. Always check breathing when the movements end.
lessons:
  - id: during
    title: During a seizure
    askedAs: fit, hold them down, swallow their tongue, something in the mouth
    blocks:
      - type: explanation
        heading: Protect them, and time it
        text: |-
          A **seizure** is a burst of unusual electrical activity in the brain. The person may go stiff, fall and jerk. Or they may stare, wander or seem confused.

          You cannot stop it. Most seizures end by themselves in a few minutes. Your job is to prevent injury.

          - **Note the time** that it starts.
          - **Move dangers away**, and cushion the head. Move the person only if they are in danger.
          - **Loosen** anything tight round the neck. Ask people to stand back.
          - **Never hold them down. Never put anything in their mouth.**

          If someone wanders in a seizure, speak calmly and guide them away from danger.
        plain:
          - A seizure is a burst of unusual electrical activity in the brain. The person may go stiff, fall and jerk. Or they may stare, wander or seem confused.
          - You cannot stop it. Most seizures end by themselves in a few minutes. Your job is to prevent injury.
          - Note the time that it starts.
          - Move dangers away, and cushion the head. Move the person only if they are in danger.
          - Loosen anything tight round the neck. Ask people to stand back.
          - Never hold them down. Never put anything in their mouth.
          - If someone wanders in a seizure, speak calmly and guide them away from danger.
        anotherWay: Think of a short storm. You cannot stop the wind. You can move whatever might cause damage, wait for the storm to pass, and notice if it goes on too long.
      - type: diagram
        diagram:
          kind: comparison
          title: During a seizure
          columns:
            - heading: Do
              tone: good
              points: [Time it, Clear the space, Cushion the head, Stay]
            - heading: Do not
              tone: danger
              points: [Hold them down, Put anything in the mouth, Give food or drink]
        caption: Nobody can swallow their tongue. The mouth needs nothing in it.
      - type: example
        heading: By the desks
        situation: Kelly goes stiff and falls in the office. Her arms and legs start to jerk.
        diagram:
          kind: scene
          title: Make the space safe
          backdrop: office
          things:
            - collapsed
            - thing: heater
              note: Move this, not the person.
            - thing: clock
              note: Note the time.
            - first-aid-kit
        steps:
          - Yusuf looks at the clock. It is 11:02.
          - He moves a heater away, and puts a jumper under her head.
          - Someone brings a spoon for her mouth. Yusuf says, “No, nothing goes in her mouth.”
          - He asks the others to leave the room.
        result: The jerking stops at 11:04. Kelly is not hurt, and Yusuf knows how long it lasted.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Time the seizure.
          - Clear the space and cushion the head.
          - Never hold them down or put anything in their mouth.
  - id: after
    title: Afterwards, and when to call
    askedAs: ambulance, how long, five minutes, sleepy
    blocks:
      - type: explanation
        heading: Check breathing when it stops
        text: |-
          When the jerking stops, open the airway and **check breathing**. If it is normal, use the recovery position. If not, call 999 and start CPR. Brief jerks can be the first sign of cardiac arrest.

          **Call 999** if any of these is true:

          - It lasts **more than 5 minutes**, or longer than is usual for them.
          - It is their **first** seizure, or you do not know.
          - **Another** starts before they recover.
          - They are badly **injured**, find it hard to breathe, or do not come round.

          Some people have a care plan for their seizures. Follow it. Stay until they have fully recovered, and protect their dignity. They may be confused or may have wet themselves.
        plain:
          - When the jerking stops, open the airway and check breathing. If it is normal, use the recovery position. If not, call 999 and start CPR. Brief jerks can be the first sign of cardiac arrest.
          - Call 999 if any of these is true. It lasts more than 5 minutes, or longer than is usual for them.
          - It is their first seizure, or you do not know.
          - Another starts before they recover.
          - They are badly injured, find it hard to breathe, or do not come round.
          - Some people have a care plan for their seizures. Follow it. Stay until they have fully recovered, and protect their dignity. They may be confused or may have wet themselves.
        anotherWay: 'Ask one question: is this their usual seizure, ending in the usual way? If you know that it is, they may need only rest and company. If it is new, long, repeated or harmful, they need an ambulance.'
      - type: diagram
        diagram:
          kind: steps
          title: When the jerking stops
          steps:
            - label: Note the time
            - label: Check breathing
              detail: Not normal? Call 999 and start CPR.
            - label: Recovery position
            - label: Stay and reassure
              detail: No drink until fully awake.
        caption: Tell the person, or the crew, how long it lasted.
      - type: example
        heading: No ambulance needed
        situation: Dean has epilepsy. His plan says that his seizures last about 2 minutes. Today's lasts 90 seconds.
        steps:
          - Gita checks his breathing. It is normal, so she turns him onto his side.
          - His trousers are wet. She covers him with a coat.
          - He soon comes round. She tells him where he is and what happened.
          - She stays until he has fully recovered, and records it.
        result: It was his usual seizure, and he was not hurt. Gita followed his plan.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check breathing as soon as the jerking stops.
          - Call 999 for a first seizure, a repeat, an injury or more than 5 minutes.
          - Stay until they have fully recovered.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Someone is jerking on the floor. Sort these actions.
    groups:
      Do: [Note the time, Move a chair away, Cushion the head]
      Do not: [Hold their arms, Put a cloth between their teeth, Give water]
    explanation: Protect the person from injury, and let the seizure end by itself.
    hints:
      - You cannot stop it.
      - Leave the mouth alone.
      - Change the room, not the person.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A customer says, “Stop him swallowing his tongue!” What do you do?
    options:
      - Hold his tongue down: swallow-tongue
      - Put a pen in his mouth: swallow-tongue
      - Hold his jaw shut: hold-down
      - Keep everything out of his mouth
    explanation: He cannot swallow his tongue. Anything in his mouth could choke him.
    hints:
      - Is the fear true?
      - His jaw may clamp hard.
      - Doing less is safer.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A colleague with epilepsy stares, pulls at her sleeve and wanders towards the stairs. What do you do?
    options:
      - Calmly guide her away
      - Grab her and hold her down: hold-down
      - Shout to wake her: She cannot stop it, and shouting may frighten her.
      - Leave her, as she is not jerking: This is also a seizure, and she could fall.
    explanation: Not every seizure causes jerking. She needs gentle protection from the stairs.
    hints:
      - Is she aware of the danger?
      - Force can frighten her.
      - Use the least help that keeps her safe.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: When should you move a person during a seizure?
    options:
      - When people are watching them: Ask the people to move instead.
      - When they are in a road
      - When they block a till: Their safety matters more.
      - When the floor is hard: Cushion the head instead.
    explanation: Move them only from a danger that you cannot remove.
    hints:
      - Moving them can cause injury.
      - Most problems can be moved instead.
      - Find the real danger.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Call 999 if a seizure lasts more than [5] minutes. When the jerking stops, check their [breathing|pockets|temperature] first.
    explanation: A long seizure may not stop without medicine. Breathing decides what you do next.
    hints:
      - Most seizures last a minute or two.
      - Count the limit on one hand.
      - Think of the primary survey.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Which seizures need a 999 call?
    options:
      - A person's first seizure
      - One that causes a deep head wound
      - A second one before they recover
      - A usual short one, with full recovery: Follow the person's plan. An ambulance is not always needed.
    explanation: Call for anything new, long, repeated or harmful.
    hints:
      - Ask what is usual for them.
      - Look for injury.
      - Only one is routine.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A man collapses and jerks for 10 seconds. Now he is still, unresponsive and only gasping. Help is coming. What do you do?
    options:
      - Let him sleep it off: jerks-alive
      - Turn him on his side: jerks-alive
      - Start CPR now
      - Wait 5 minutes: jerks-alive
    explanation: He is not breathing normally. Treat this as cardiac arrest.
    hints:
      - Look at how he is now.
      - Is gasping normal?
      - The jerks may not be epilepsy.
  - id: q8
    type: order
    difficulty: 2
    prompt: Put the care for a seizure in order.
    items:
      - Protect the head while they jerk
      - Check breathing when they stop
      - Turn them onto their side
      - Explain what happened when they wake
    explanation: Protect, check, position and reassure.
    hints:
      - Start during the seizure.
      - Breathing decides the position.
      - Talking comes last.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What helps during a seizure?
    options:
      - Asking people to stand back
      - Holding the legs still: hold-down
      - Opening the jaw: swallow-tongue
      - Putting a coat under the head
      - Loosening a tight scarf
    explanation: Protect the person and give them space.
    hints:
      - Use no force.
      - Think of the head and neck.
      - Three help.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: "[Ian holds the woman's shoulders to the floor.] He notes the time. He moves a trolley away. He checks her breathing when she is still."
    misconception: hold-down
    explanation: Holding someone can injure muscles and bones.
    hints:
      - Look for force.
      - Can he stop the jerks?
      - Check what he does to her body.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A seizure began at 14:10. At 14:16, the person is still jerking. What do you do?
    options:
      - Wait until 14:20: It has already passed 5 minutes.
      - Call 111 for advice: This is an emergency.
      - Sit them up: Do not move them. They need an ambulance.
      - Call 999 now
    explanation: It has lasted 6 minutes, which is over the limit.
    hints:
      - Work out the time.
      - Recall the limit.
      - It has passed.
  - id: z4
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each action to its reason.
    pairs:
      - Timing it: Shows when to call 999
      - Cushioning the head: Prevents injury
      - The recovery position: Keeps the airway clear
      - Covering wet clothes: Protects dignity
    explanation: Each action has one clear purpose.
    hints:
      - Start with the clock.
      - One is about feelings.
      - One is about breathing.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the description.
    text: A seizure starts in the [brain|heart|lungs|muscles]. Afterwards, the person is often [confused|full of energy|very alert].
    explanation: It is electrical activity in the brain, which needs time to recover.
    hints:
      - What controls movement?
      - It is in the head.
      - Recovery is gradual.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A stranger has a 2-minute seizure. Nobody knows her, and she has no medical card or bracelet. What do you do?
    options:
      - Call 999 and stay
      - Leave once she is still: She needs her breathing checked, and someone with her.
      - Call a taxi for her: It may be her first seizure.
      - Give her a drink of water: She cannot swallow safely yet.
    explanation: You do not know if it is her first, so call.
    hints:
      - Time is not the only reason to call.
      - What do you know of her history?
      - Treat it as a first seizure.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What should you do during a seizure?
    options:
      - Hold the limbs still: hold-down
      - Protect the head
      - Hold the mouth open: swallow-tongue
      - Give rescue breaths: Check breathing when it stops.
    explanation: Cushion the head and clear the space.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which is a reason to call 999 for a seizure?
    options:
      - They are tired afterwards: That is usual.
      - They have wet themselves: That is common.
      - It is their first one
      - It lasts their usual minute: Follow their plan.
    explanation: A first seizure always needs an ambulance.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A seizure has just stopped. What do you check first?
    options:
      - Their pockets for tablets: Breathing comes first.
      - Their memory: Breathing comes first.
      - Their arms for bruises: Breathing comes first.
      - Airway and breathing
    explanation: Breathing decides between the recovery position and CPR.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Does each seizure need 999?
    groups:
      Call 999: [It has lasted 7 minutes, It is their first, They do not come round]
      Follow their plan:
        - Their usual 1-minute seizure, and now awake
        - Their usual brief stare, and now talking
    explanation: Call for a long or first seizure, or if the person does not recover.
    hints:
      - Is it usual for them?
      - Have they recovered?
      - Three need an ambulance.
  - id: s2
    type: gaps
    difficulty: 1
    prompt: Complete the rules for a seizure.
    text: Put [nothing|a cloth|a spoon] in the mouth. Move the [furniture|person|tongue]. Call 999 after [5] minutes.
    explanation: Leave the mouth alone, clear the space and time it.
    hints:
      - Use no force.
      - Change the surroundings.
      - Recall the time limit.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Bea times the seizure and cushions the man's head. When it stops, she checks his breathing. She turns him onto his side. [She gives him water while he is still drowsy.] [She leaves while he is still confused.]
    explanation: Give nothing by mouth, and stay, until he has fully recovered.
    hints:
      - The start is good.
      - Can he swallow safely?
      - Is he safe alone?
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which can be signs of a seizure?
    options:
      - Going stiff and falling
      - Clearly describing a chest pain: That suggests a heart problem.
      - Coughing and holding the throat: That suggests choking.
      - Staring and not responding
      - Jerking arms and legs
    explanation: Seizures can change movement or awareness.
    hints:
      - Not all are dramatic.
      - Think about awareness.
      - Three are signs.
  - id: s5
    type: match
    difficulty: 3
    prompt: The jerking has stopped. Match what you find to your action.
    pairs:
      - Unresponsive, breathing normally: Use the recovery position
      - Unresponsive, only gasping: Call 999 and start CPR
      - Awake but muddled: Stay and reassure
      - The jerking starts again: Call 999 and protect the head
    explanation: Breathing and response decide the next step.
    hints:
      - Check breathing first.
      - Gasps are not normal.
      - A repeat needs an ambulance.
  - id: s6
    type: order
    difficulty: 2
    prompt: Put these in order for a person's usual seizure.
    items:
      - Note when it starts
      - Note when it stops
      - Check their breathing
      - Use the recovery position
      - Record it once they have recovered
    explanation: Time it, check breathing, protect the airway and then record.
    hints:
      - Begin at the start.
      - Check before you turn.
      - Writing is last.
