label: Recognise a heart attack, a stroke and sepsis
summary: Spot three illnesses in which every minute counts, and care for the person until help comes.
builds: [first-aid, emergencies, notice-changes]
related: [primary-survey, anaphylaxis, cpr]
glossary:
  - word: Heart attack
    meaning: A blocked blood supply to part of the heart. The heart is still beating.
  - word: Stroke
    meaning: A blocked or burst blood vessel in the brain.
  - word: FAST
    meaning: Face, Arms, Speech, Time. A quick check for a stroke.
  - word: Sepsis
    meaning: A life-threatening reaction to an infection.
misconceptions:
  - id: wait-see
    name: Wait and see if it passes
    repair: Heart, brain and other organs are damaged with each minute. Call 999 when you suspect it. You do not have to be sure.
  - id: all-signs
    name: They must have every sign
    repair: One sign is enough to call 999, even if it goes away.
  - id: attack-arrest
    name: A heart attack needs CPR
    repair: In a heart attack, the heart still beats. Give CPR only if the person is unresponsive and not breathing normally.
  - id: aspirin-stroke
    name: Aspirin helps a stroke too
    repair: Some strokes are bleeds, and aspirin makes bleeding worse. Give nothing by mouth.
lessons:
  - id: heart
    title: A heart attack
    askedAs: chest pain, aspirin, same as cardiac arrest, sit or lie
    blocks:
      - type: explanation
        heading: Call, sit, aspirin
        text: |-
          In a **heart attack**, a clot blocks blood to part of the heart. The heart still beats, and the person is usually awake.

          They may feel **tightness or pressure in the chest**. It can spread to an arm, the jaw or the back. They may be sweaty, sick or short of breath.

          The pain can be mild, or feel like indigestion. This is more common in women, older people and people with diabetes.

          1. **Call 999.** Do not let them walk about or drive.
          2. **Sit them down**, on the floor if they can, with knees bent and back supported.
          3. If aspirin is at hand, offer an adult one **300 mg** tablet to **chew**. First ask if they are allergic, and follow the call handler's advice. It is never for anyone under 16.

          Send for an AED. If they become unresponsive and stop breathing normally, start CPR.
        plain:
          - In a heart attack, a clot blocks blood to part of the heart. The heart still beats, and the person is usually awake.
          - They may feel tightness or pressure in the chest. It can spread to an arm, the jaw or the back. They may be sweaty, sick or short of breath.
          - The pain can be mild, or feel like indigestion. This is more common in women, older people and people with diabetes.
          - Call 999. Do not let them walk about or drive.
          - Sit them down, on the floor if they can, with knees bent and back supported.
          - If aspirin is at hand, offer an adult one 300 mg tablet to chew. First ask if they are allergic, and follow the call handler's advice. It is never for anyone under 16.
          - Send for an AED. If they become unresponsive and stop breathing normally, start CPR.
        anotherWay: A heart attack is like a blocked fuel pipe. The engine still runs, but it is being damaged. So you rest the engine and get the pipe cleared quickly. Cardiac arrest is when the engine stops.
      - type: diagram
        diagram:
          kind: comparison
          title: Two different emergencies
          columns:
            - heading: Heart attack
              tone: caution
              points: [Usually awake, Breathing, Call 999 and sit them down]
            - heading: Cardiac arrest
              tone: danger
              points: [Unresponsive, Not breathing normally, Call 999 and start CPR]
        caption: A heart attack can turn into cardiac arrest, so stay with the person.
      - type: example
        heading: Only indigestion?
        situation: Brenda, 61, is sweaty. Her chest feels heavy and her jaw aches. She says, “Do not make a fuss.”
        steps:
          - Sol says, “This could be your heart. I am calling 999.”
          - He helps her to sit against a wall.
          - She has no allergy. The call handler advises aspirin, and she chews one from her bag.
          - A colleague brings the AED, in case it is needed.
        result: Early treatment saves heart muscle. Sol did not wait to be sure.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Chest pressure, spreading pain, sweat or breathlessness can be a heart attack.
          - Call 999 and sit them down.
          - An adult with no allergy can chew 300 mg of aspirin.
  - id: stroke-and-sepsis
    title: Stroke and sepsis
    askedAs: face drooping, slurred, signs
    blocks:
      - type: explanation
        heading: One sign is enough
        text: |-
          A **stroke** cuts off blood to part of the brain. Think **FAST**: a drooping **face**, a weak **arm** or changed **speech** means **time** to call 999.

          Call for any one sign, even if it goes away. Sudden loss of sight or balance can also be a stroke.

          Note **when it began**, because treatment depends on the time. Give no food, drink or aspirin.

          **Sepsis** is a dangerous reaction to an infection, such as a chest, urine or wound infection. Call 999 for any one of these:

          - The person is newly **confused**, has slurred speech or is hard to wake.
          - Their **breathing** is very fast or difficult.
          - Their skin or lips are **blue, grey, pale or blotchy**. On brown or black skin, look at the palms and soles.
          - They have a **rash that does not fade** when you press a glass on it.

          Ask, “Could it be sepsis?” There may be no fever.
        plain:
          - 'A stroke cuts off blood to part of the brain. Think FAST: a drooping face, a weak arm or changed speech means time to call 999.'
          - Call for any one sign, even if it goes away. Sudden loss of sight or balance can also be a stroke.
          - Note when it began, because treatment depends on the time. Give no food, drink or aspirin.
          - Sepsis is a dangerous reaction to an infection, such as a chest, urine or wound infection. Call 999 for any one of these. The person is newly confused, has slurred speech or is hard to wake.
          - Their breathing is very fast or difficult.
          - Their skin or lips are blue, grey, pale or blotchy. On brown or black skin, look at the palms and soles.
          - They have a rash that does not fade when you press a glass on it. Ask, “Could it be sepsis?” There may be no fever.
        anotherWay: Both are like a small fire in a building. The longer it burns, the more is lost. You would call the fire service at the first smoke. In the same way, call 999 at the first sign.
      - type: diagram
        diagram:
          kind: steps
          title: FAST
          steps:
            - label: Face
              detail: Ask them to smile. Has one side dropped?
            - label: Arms
              detail: Can they hold both up?
            - label: Speech
              detail: Is it slurred or muddled?
            - label: Time
              detail: Call 999. Note when it began.
        caption: Signs that pass can warn of a larger stroke. Still call.
      - type: example
        heading: Not himself
        situation: Arthur has had a urine infection for two days. Today he does not know where he is. He is breathing fast.
        steps:
          - Zoe knows that he is usually alert.
          - She links the change to his infection.
          - He does not feel hot, but she does not wait.
          - She calls 999 and asks, “Could it be sepsis?”
        result: Arthur gets treatment within the hour.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - 'Face, arms or speech: one sign means 999.'
          - Note the time, and give nothing by mouth.
          - An infection with confusion, fast breathing or blotchy skin may be sepsis.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which can be signs of a heart attack?
    options:
      - A tight chest
      - Sweating and feeling sick
      - An itchy rash: That suggests an allergy.
      - Pain spreading to the jaw
      - A drooping face: That suggests a stroke.
    explanation: Heart pain can spread, and often comes with sweat and sickness.
    hints:
      - Start with the chest.
      - The pain can travel.
      - Three are signs.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A man is awake, with crushing chest pain. You have called 999. What next?
    options:
      - Help him to sit and rest
      - Start chest compressions on him: attack-arrest
      - Walk him out to the car park: Walking makes the heart work harder.
      - Leave him in peace: His heart could stop. Stay with him.
    explanation: Rest eases the strain on his heart.
    hints:
      - Is his heart beating?
      - It is short of blood.
      - Give it less work.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the advice for an adult's heart attack.
    text: First ask if they are [allergic|hungry|thirsty]. Then they can [chew|swallow whole|sniff] one aspirin of [300] mg.
    explanation: Chewing gets aspirin into the blood quickly, where it slows the clot.
    hints:
      - What makes a medicine unsafe?
      - It must work fast.
      - The dose is a few hundred milligrams.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A woman with diabetes is suddenly breathless and sweaty. She has mild “indigestion” and an aching arm. What do you do?
    options:
      - See how she is in an hour: wait-see
      - Call 999 now
      - Suggest that she drives to her GP: She could collapse at the wheel.
      - Offer milk: wait-see
    explanation: A heart attack can cause only mild pain, especially in a person with diabetes.
    hints:
      - Put the signs together.
      - Pain is not always severe.
      - You do not have to be sure.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each part of FAST to what you do.
    pairs:
      - Face: Ask for a smile
      - Arms: Ask them to raise both
      - Speech: Listen for slurring
      - Time: Call 999
    explanation: Three quick checks lead to one action.
    hints:
      - Three are checks.
      - One is an action.
      - Start with the face.
  - id: q6
    type: chooseOne
    difficulty: 3
    prompt: A colleague's speech was slurred for 5 minutes. Now she seems fine. What do you do?
    options:
      - Call only if her face droops too: all-signs
      - Give her an aspirin: aspirin-stroke
      - Call 999 for an ambulance straight away
      - Send her home to rest: wait-see
    explanation: Signs that pass can warn of a larger stroke.
    hints:
      - How many signs are needed?
      - Does it matter that it stopped?
      - She is still at risk.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Mo has an infected cut. Which two sentences suggest sepsis?
    text: The cut is sore. He ate some toast. His plaster is loose. [He does not know what day it is.] [He is breathing very fast.]
    explanation: New confusion and fast breathing show that the whole body is affected.
    hints:
      - Look beyond the cut.
      - Think about his mind.
      - Think about his chest.
  - id: q8
    type: sort
    difficulty: 2
    prompt: You suspect a stroke. Sort these actions.
    groups:
      Do: [Note when it began, Call 999, Stay with them]
      Do not: [Give aspirin, Give tea, Let them sleep it off]
    explanation: They may not swallow safely, and they need hospital quickly.
    hints:
      - Time matters.
      - Swallowing may be weak.
      - Some strokes are bleeds.
  - id: z1
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match the signs to the likely illness.
    pairs:
      - Heavy chest and aching arm: Heart attack
      - Drooping mouth and weak arm: Stroke
      - Chest infection and blotchy skin: Sepsis
    explanation: All three need 999.
    hints:
      - Look for an infection.
      - Pain differs from weakness.
      - Use FAST.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the stroke check.
    text: FAST stands for [face], arms, [speech] and time.
    explanation: Check the face, arms and speech. Then it is time to call.
    hints:
      - Use the first letters.
      - One can droop.
      - One can be slurred.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A man with chest pain says that aspirin makes his throat swell. Help is coming. What do you do?
    options:
      - Give half a tablet: Even a little can cause a severe reaction.
      - Give it with water: He is allergic, however he takes it.
      - Start CPR: attack-arrest
      - Give no aspirin
    explanation: He is allergic. Keep him resting, and tell the call handler.
    hints:
      - What does a swollen throat suggest?
      - Does the amount matter?
      - Do not add a second emergency.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A person has an infection. Which signs need 999?
    options:
      - A rash that does not fade under a glass
      - New confusion
      - A runny nose: That alone is not a danger sign.
      - Grey, blotchy skin
      - Feeling a little tired: That is usual with an infection.
    explanation: Each of the three can be sepsis.
    hints:
      - Look for serious changes.
      - Two are on the skin.
      - One is in the mind.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Why do you note when stroke signs began?
    options:
      - Treatment depends on it
      - To know when to give aspirin: aspirin-stroke
      - To wait an hour before calling: wait-see
      - For the rota: The hospital needs it.
    explanation: Some treatments work only in the first hours.
    hints:
      - Who will ask you?
      - Think about the hospital.
      - Some medicines have a time limit.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Ken has chest pain. Which sentence shows a mistake?
    text: Amy calls 999. [She walks him downstairs to meet the ambulance.] She asks about allergies. She sends for the AED.
    explanation: Walking strains the heart. The crew will come to him.
    hints:
      - His heart needs rest.
      - Look for effort.
      - Who should go to whom?
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Which illness does each sign suggest most?
    groups:
      Heart attack: [Chest pressure, Pain spreading to the jaw]
      Stroke: [One side of the face drops, One arm cannot be raised]
      Sepsis: [An infected wound and fast breathing, A rash that does not fade]
    explanation: Each pattern needs 999.
    hints:
      - Use FAST for two.
      - Look for infection.
      - Spreading pain is from the heart.
  - id: s2
    type: gaps
    difficulty: 1
    prompt: Complete the care for a heart attack.
    text: Call [999|111|the GP]. Help the person to [sit|stand|walk]. An adult with no allergy may chew [300] mg of aspirin.
    explanation: Call, rest and aspirin.
    hints:
      - It is an emergency.
      - The heart needs rest.
      - Recall the dose.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: Who needs 999?
    options:
      - A sweaty man with a tight chest
      - A woman with a urine infection who is hard to wake
      - An alert woman with a cold and a mild fever: She has no danger sign.
      - A man whose arm was weak for 10 minutes
    explanation: These may be a stroke, sepsis and a heart attack.
    hints:
      - One sign is enough.
      - A sign that passed still counts.
      - Only one is a mild illness.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Val's face has drooped. Which two sentences show mistakes?
    text: "[Tim waits to see if her speech changes.] Then he calls 999 for an ambulance. He notes when the signs began. [He gives her an aspirin.] He stays with her."
    explanation: One sign is enough to call. Aspirin can make a bleed in the brain worse.
    hints:
      - Look for delay.
      - Look at what she is given.
      - A stroke can be a bleed.
  - id: s5
    type: match
    difficulty: 2
    prompt: You have called 999. Match each person to what else they need.
    pairs:
      - Awake, with chest pain: Rest, and aspirin if it is safe
      - Unresponsive and gasping: CPR
      - Awake, with a drooping face: The start time noted, and no aspirin
    explanation: The three emergencies need different care.
    hints:
      - Who is in cardiac arrest?
      - Who may have a stroke?
      - Aspirin is for one only.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: Which are true of sepsis?
    options:
      - It always causes a rash: all-signs
      - It can wait until tomorrow: wait-see
      - It starts with an infection
      - It can happen with no fever
      - It can cause confusion
    explanation: Sepsis follows an infection, and its signs vary.
    hints:
      - Be careful with “always”.
      - It moves quickly.
      - Three are true.
