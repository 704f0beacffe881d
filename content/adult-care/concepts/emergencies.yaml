label: Respond to emergencies
summary: Recognise an emergency, get the right help quickly and act within your training after a fall or in a fire.
related: [first-aid/primary-survey, first-aid/sudden-illness, moving-safely, duty-of-care, food-fluids, records]
builds: [emergencies, fire-safety]
glossary:
  - word: FAST
    meaning: Face, Arms, Speech, Time. A quick check for a stroke.
  - word: Anaphylaxis
    meaning: A severe allergic reaction.
  - word: Sepsis
    meaning: A life-threatening reaction to an infection.
  - word: PEEP
    meaning: Personal emergency evacuation plan. The help that one person needs to get out.
misconceptions:
  - id: ask-first
    name: I need permission to call 999
    repair: Call first, and tell your manager afterwards. Minutes matter.
  - id: help-up
    name: Help a fallen person straight up
    repair: Injuries can be hidden, and moving can make them worse. Keep the person still and warm, and get help.
lessons:
  - id: recognising
    title: Knowing when to call 999
    askedAs: ambulance, very unwell, stroke signs
    blocks:
      - type: explanation
        heading: Some signs cannot wait
        text: |-
          Check for danger to yourself first. Call **999**, without waiting for permission, if life may be at risk. Signs include:

          - no response, or breathing that is absent or only gasps
          - severe difficulty breathing, or choking that does not clear
          - chest pain that is tight, heavy or spreading
          - heavy bleeding or sudden confusion
          - **anaphylaxis**: a swollen tongue or throat, wheezing or faintness after a food, sting or medicine
          - a **seizure** that is their first, lasts over 5 minutes or repeats
          - **sepsis**: an infection with confusion, fast breathing or blotchy skin
          - any sign of a stroke, even if it passes.

          For a stroke, think **FAST**: a drooping **face**, a weak **arm**, changed **speech**, **time** to call.

          Resuscitation (CPR) and first aid need **supervised practical training**, but the call handler will guide anyone. Use speakerphone.

          When life is not at risk, call **111** for urgent advice. In Northern Ireland, call the GP or the GP out-of-hours service.
        plain:
          - Check for danger to yourself first. Call 999 if life may be at risk. You do not need permission.
          - Call if a person does not respond, is not breathing or is only gasping.
          - Call for severe breathing difficulty, choking that does not clear, heavy bleeding or sudden confusion. Call for tight, heavy or spreading chest pain.
          - Call for a severe allergic reaction, such as a swollen throat. Call for a first seizure, a repeat, or one over 5 minutes. Call for an infection with confusion, fast breathing or blotchy skin. This may be sepsis.
          - Call for a drooping face, a weak arm or changed speech, even if it passes. These are stroke signs.
          - Use speakerphone. Do what the call handler says. CPR and first aid need supervised training. The handler will guide you even if you have none.
          - When life is not at risk, call 111 for urgent advice. In Northern Ireland, call the GP or the GP out-of-hours service.
        anotherWay: The brain needs a steady supply of blood and oxygen. Each of these signs means that the supply may be failing. Damage can start within minutes, so time spent looking for a manager is time that the person may not have.
      - type: diagram
        diagram:
          kind: steps
          title: Think FAST
          steps:
            - label: Face
              detail: Has one side dropped?
            - label: Arms
              detail: Is one arm weak?
            - label: Speech
              detail: Is it slurred or muddled?
            - label: Time
              detail: Call 999 now.
        caption: One sign is enough. Note when it began.
      - type: example
        heading: Halfway through breakfast
        situation: In Ipswich, Mr Marsh drops his spoon at 08:10. His words are slurred. He tells his care worker, Tess, that he does not need help.
        steps:
          - Tess sees that one side of his mouth has dropped.
          - She tells him that it may be a stroke, and calls 999 on speakerphone.
          - She gives the address, the signs and the time they began.
          - She stays with him. She tells the office once help is coming.
        result: He reaches hospital quickly, when stroke treatment works best.
      - type: task
        heading: Say where you are
        opener: true
        instruction: Without phoning anyone, say what you would tell a call handler about where you are now.
        lookFor:
          - You gave the full address and postcode.
          - You said how the crew could get in and find you.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - You never need permission to call 999.
          - One stroke sign is enough, even if it passes.
          - Gasping is not normal breathing. Call 999 and start CPR. The call handler will guide you.
  - id: falls-and-fire
    title: Falls and fire
    askedAs: on the floor, pick them up, catch, alarm
    blocks:
      - type: explanation
        heading: Do not add to the harm
        text: |-
          After a **fall**, check for danger, then for response and breathing. Call for help. **Do not lift the person**, because injuries can be hidden. Stay and keep them warm.

          Call 999 if they may have hurt their head, neck, back or hip. Otherwise, a trained colleague must check them. If they cannot get up and no trained help is near, call 999. Record and report every fall.

          If you find a **fire**, raise the alarm first. Make sure someone calls 999. Close doors. Never use ordinary lifts or go back inside. A **personal emergency evacuation plan (PEEP)** describes the help each person needs. Evacuation needs practical training.
        plain:
          - After a fall, check for danger. Check that the person responds and is breathing. Call for help.
          - Do not lift them. Keep them warm and stay with them.
          - Call 999 for a possible head, neck, back or hip injury. Otherwise, get a trained person to check them. If they cannot get up and no trained help is near, call 999.
          - Record and report every fall.
          - If you find a fire, raise the alarm first. Make sure that 999 is called.
          - Close doors. Do not use ordinary lifts. Do not go back inside.
          - A PEEP is a plan for helping one person to escape. Evacuation needs practical training.
        anotherWay: Your first wish is to put things back to normal, by picking the person up or fighting the fire. Both can make things worse. Lifting a person with a broken hip can cause more damage. Your most useful action is to bring the right help.
      - type: diagram
        diagram:
          kind: comparison
          title: After a fall
          columns:
            - heading: Do
              tone: good
              points: [Check for danger, Call for help, Keep them warm]
            - heading: Do not
              tone: danger
              points: [Pull them up, Straighten a limb, Skip the report]
        caption: A person can have a serious injury and still say that they are fine.
      - type: diagram
        diagram:
          kind: scene
          title: Ready for a fire
          backdrop: home
          things:
            - thing: call-point
              note: Raise the alarm here.
            - thing: fire-door
              note: A shut door holds back smoke.
            - thing: exit
              note: Keep it clear.
            - smoke-alarm
            - wheelchair
        caption: Find these on your first day, and read each person’s evacuation plan.
      - type: example
        heading: On the bedroom floor
        situation: In a Salford care home, Kwame finds Mrs Platt on the floor. She says that her hip hurts, and asks him to pull her up.
        steps:
          - He sees no danger. She is talking and breathing normally.
          - He presses the emergency bell. A colleague calls 999.
          - He explains why he will not lift her, and covers her with a blanket.
          - Later he writes “found on the floor”, because he did not see her fall.
        result: Her hip is broken. The ambulance crew give pain relief before moving her.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Do not lift a person who has fallen.
          - Report every fall.
          - In a fire, raise the alarm first.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each part of the FAST check to what it means.
    pairs:
      - left: Face
        right: The smile is uneven
      - left: Arms
        right: One cannot be held up
      - left: Speech
        right: Words are slurred
      - left: Time
        right: Call 999 now
    explanation: Any one of the three signs means that it is time to call 999.
    hints:
      - FAST is a check for stroke.
      - Three parts are signs, and one is an action.
      - The last part tells you not to wait.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: You find a person collapsed on a kitchen floor. What do you check first?
    options:
      - text: Whether they have any injuries
        feedback: Injuries come later. You must be able to approach safely.
      - text: Whether their plan mentions falls
        feedback: Reading the plan would delay help.
      - text: Whether the area is safe
        right: true
      - text: Whether they can stand up
        feedback: Standing could make an injury worse.
    explanation: Check for danger first. If you are hurt too, nobody can call for help.
    hints:
      - Something caused the collapse.
      - Ask whether the same thing could affect you.
      - Look for danger before you approach.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these need a 999 call? Choose all that apply.
    options:
      - text: Heavy chest pain that spreads to the arm
        right: true
      - text: A mild earache since yesterday
        feedback: Report it and seek advice. Life is not at risk.
      - text: No response, with occasional gasps
        right: true
      - text: A small cut that has stopped bleeding
        feedback: This needs first aid and a record.
    explanation: Spreading chest pain may be a heart attack. Gasping with no response may mean that the heart has stopped.
    hints:
      - All four need some action.
      - Ask which could threaten life within minutes.
      - Think about the heart and breathing.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mrs Quinn's speech is suddenly slurred, and one arm is weak. Five minutes later she seems normal. What should you do?
    options:
      - text: Call 999 at once, although the signs have gone
        right: true
      - text: Sit with her, and call if the signs return
        feedback: Signs that pass can warn of a major stroke.
      - text: Book a GP appointment for this week
        feedback: She needs emergency assessment.
      - text: Ask your manager whether you may call
        feedback: You do not need permission, and asking loses time.
    explanation: Stroke signs need 999 even when they pass. A larger stroke may follow.
    hints:
      - Use the FAST check.
      - Recall whether recovery changes the rule.
      - It is still an emergency.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: You discover a fire in a care home laundry. What do you do first?
    options:
      - text: Look for the manager
        feedback: This delays the warning to everyone else.
      - text: Try to put it out
        feedback: If you fail, nobody else knows about the fire.
      - text: Open the windows
        feedback: Fresh air can feed a fire.
      - text: Raise the alarm
        right: true
    explanation: The alarm warns everyone at once and starts the fire plan.
    hints:
      - Many people are in the building.
      - Ask which action helps all of them.
      - Everyone needs to know immediately.
  - id: q6
    type: order
    difficulty: 2
    prompt: You find Mr Wills on the bathroom floor. Put your actions in order.
    items:
      - Check for danger
      - Check his response and breathing
      - Phone for help and describe how he is
      - Keep him warm until that help arrives
      - Complete the accident record
    explanation: Make sure that you are safe, then check him. Get help, stay with him and write the record afterwards.
    hints:
      - Your own safety comes early.
      - Ask what you need to know before you phone.
      - Start with danger and end with paperwork.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Mrs Amos has fallen and has severe hip pain. She is cold and begs to be helped into her chair. An ambulance is coming. What should you do?
    options:
      - text: Lift her carefully with a colleague
        feedback: Two people can still make a broken hip worse.
      - text: Cover her and stay with her where she is
        right: true
      - text: Straighten her leg to make her comfortable
        feedback: Moving the leg could cause more damage.
      - text: Bring the chair so that she can climb up
        feedback: She should not put weight on a possible break.
    explanation: With a possible hip injury, keep her still and warm until the crew arrive.
    hints:
      - What might the pain mean?
      - Deal with the cold without adding harm.
      - She can be warmed without being moved.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mr Ford mentions that he fell last night and got up by himself. He did not hit his head, and he feels well. What should you do?
    options:
      - text: Record nothing, as you did not see it
        feedback: You can record what he told you.
      - text: Report it if a bruise appears later
        feedback: Some injuries and causes cannot be seen.
      - text: Record his words and report it now
        right: true
      - text: Advise him to stay in bed for safety
        feedback: This limits him and leaves the cause unknown.
    explanation: Every fall is reported. He may have a hidden injury, and finding the cause can prevent another fall.
    hints:
      - Injuries can be hidden.
      - Recall which falls must be reported.
      - A fall counts even when nobody saw it.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Miss Cope lives upstairs in a care home. Her PEEP says that she walks down the stairs in a fire. She now uses a wheelchair and cannot manage stairs. What should you do?
    options:
      - text: Ask today for her PEEP to be reviewed
        right: true
      - text: Plan to take her in the ordinary lift
        feedback: An ordinary lift can trap people in a fire.
      - text: Promise that you will carry her yourself
        feedback: This is unsafe, and you may not be on duty.
      - text: Mention it after the next fire drill
        feedback: A fire could happen before then.
    explanation: Her evacuation plan no longer works. It must be corrected before an emergency, so that every worker knows what to do.
    hints:
      - Would her plan work tonight?
      - Look for an answer that works on every shift.
      - The written plan must change without delay.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Which number do you call?
    groups:
      '999': [A swollen tongue after a new tablet, A first seizure, Heavy chest pain]
      '111': [A painful ear at the weekend, A mild rash in a person who is well]
    explanation: Call 999 when life may be at risk.
    hints:
      - Could it kill quickly?
      - Think airway, brain and heart.
      - Three are emergencies.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A resident's face droops. Your manager is in a meeting. What do you do?
    options:
      - Wait outside for the manager: ask-first
      - Phone the family for their view: ask-first
      - Call 111: A stroke needs 999.
      - Call 999 now
    explanation: You never need permission.
    hints:
      - Think FAST.
      - What does T mean?
      - Tell the manager afterwards.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Joy finds a man lying on the floor. She checks his response and breathing. [She pulls him up into a chair.] She records the fall.
    misconception: help-up
    explanation: Do not lift a fallen person.
    hints:
      - Injuries can be hidden.
      - Look for movement.
      - He needed checking first.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the fire rules.
    text: First raise the [alarm]. [Close|Open|Wedge] the doors.
    explanation: The alarm brings help, and doors hold back smoke.
    hints:
      - Everyone must know.
      - Smoke spreads.
      - Doors can stop it.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A woman with a chest infection is now confused, with blotchy skin. What do you do?
    options:
      - Call 999, as it may be sepsis
      - Ask the manager in the morning: ask-first
      - Let her sleep: She could die without treatment.
      - Book a GP visit for later this week: This cannot wait.
    explanation: An infection with these signs is an emergency.
    hints:
      - What has changed?
      - Link it to the infection.
      - Minutes matter.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What do you do while you wait for help after a fall?
    options:
      - Stay with the person
      - Keep them warm
      - Watch their breathing
      - Straighten a twisted leg: help-up
    explanation: Keep them still, warm and watched.
    hints:
      - Do not move them.
      - Floors are cold.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What does a person's PEEP describe?
    options:
      - text: The treatment they want in hospital
        feedback: Treatment wishes are recorded elsewhere.
      - text: The help they need to leave the building
        right: true
      - text: The gloves and aprons that staff need
        feedback: That is PPE.
      - text: The exercises that prevent falls
        feedback: Exercises belong in the care plan.
    explanation: A PEEP is a personal emergency evacuation plan.
    hints:
      - It is used in an emergency.
      - Recall what the letters stand for.
      - One E stands for evacuation.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: On your first day, a resident has crushing chest pain and is sweating. Your senior is not answering. What should you do?
    options:
      - text: Keep trying to reach your senior
        feedback: You do not need permission, and delay is dangerous.
      - text: Phone 111 for some advice
        feedback: That number is for when life is not at risk.
      - text: Comfort him and see if it eases
        feedback: A possible heart attack cannot wait.
      - text: Phone 999 yourself
        right: true
    explanation: Anyone can call 999. Crushing chest pain may be a heart attack.
    hints:
      - How serious could this be?
      - Ask whether being new changes anything.
      - He needs an ambulance.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A man has fallen and feels embarrassed. He asks you to pull him up quickly. What is the main reason to say no?
    options:
      - text: He may have an injury that is hidden
        right: true
      - text: The accident form must be written first
        feedback: The form comes after his care.
      - text: His family must be told beforehand
        feedback: Telling the family is not the reason to wait.
      - text: He should practise being independent
        feedback: The reason is safety. He needs to be checked.
    explanation: Moving someone before they are checked can make an injury worse.
    hints:
      - Think about what you do not yet know.
      - Ask what harm pulling could do.
      - A broken bone is not always obvious.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A woman in an armchair does not respond to your voice or touch. She makes a slow, noisy gasp now and then. You have had no CPR training. What should you do?
    options:
      - text: Let her rest, because she is breathing
        feedback: Occasional gasps are not normal breathing.
      - text: Search the building for a first aider
        feedback: Shout for help, but do not delay the call.
      - text: Call 999 and follow their instructions
        right: true
      - text: Hold her hand and recheck in five minutes
        feedback: Her heart may have stopped. Every minute matters.
    explanation: No response with gasping may mean that her heart has stopped. The call handler will guide you, even without training.
    hints:
      - Is this normal breathing?
      - Think about who can guide an untrained person immediately.
      - Use your phone on speaker.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which need 999?
    options:
      - Wheezing and a swollen throat after food
      - A cold, in an alert person: That is not an emergency.
      - Slurred speech that has now passed
      - A seizure that lasts 6 minutes
      - A small graze: That needs only first aid.
    explanation: These are a long seizure, anaphylaxis and a possible stroke.
    hints:
      - Recall the list.
      - A sign that passes still counts.
      - Three do.
  - id: s6
    type: sort
    difficulty: 1
    prompt: You find a fire. Sort these actions.
    groups:
      Do:
        - Raise the alarm
        - Close doors
        - Follow each person's PEEP
      Do not: [Use the ordinary lift, Go back for a bag]
    explanation: Warn people, contain the fire and follow the plan.
    hints:
      - Lifts can fail.
      - Things can be replaced.
      - Three are right.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two facts about this fall mean that you call 999?
    text: Ted fell at 3 pm. The soles of his slippers are worn. [He hit his head on the sink.] He is embarrassed about the fuss. [His hip is very painful.]
    explanation: A possible head or hip injury needs an ambulance.
    hints:
      - Look for injuries.
      - Recall four body parts.
      - Feelings are not the test.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the stroke check.
    text: Look at the [face] and the arms. Listen to the [speech or voice or words]. Call 999 for [any one sign|two signs|all three signs].
    explanation: One sign is enough.
    hints:
      - Use FAST.
      - One can droop.
      - Do not wait for more.
