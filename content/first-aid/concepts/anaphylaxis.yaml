label: Treat a severe allergic reaction
summary: Recognise anaphylaxis, help with adrenaline, and keep the person in a safe position.
builds: [first-aid, emergencies]
related: [sudden-illness, choking, food-safety/allergens]
glossary:
  - word: Anaphylaxis
    meaning: A severe allergic reaction that can kill quickly. Say ana-fil-AX-is.
  - word: Adrenaline
    meaning: The medicine that treats anaphylaxis.
  - word: Auto-injector
    meaning: A pen that gives one dose of adrenaline, such as an EpiPen or a Jext.
  - word: Antihistamine
    meaning: A medicine for mild allergy, such as itching.
  - word: EpiPen
    meaning: One brand of adrenaline auto-injector.
misconceptions:
  - id: needs-rash
    name: There is always a rash
    repair: Anaphylaxis can happen with no rash. Judge it by the airway, breathing and circulation.
  - id: tablet-first
    name: Try an allergy tablet first
    repair: An antihistamine is too slow and too weak for anaphylaxis. If in doubt, use adrenaline.
  - id: fresh-air
    name: A walk in fresh air will help
    repair: Blood pressure is very low. Standing or walking can stop the heart, even after the person feels better.
lessons:
  - id: signs
    title: Mild or severe?
    askedAs: allergic reaction, signs, rash, swelling
    blocks:
      - type: explanation
        heading: Think airway, breathing, circulation
        text: |-
          **Anaphylaxis** is a severe allergic reaction. It often starts within minutes of a food, a sting or a medicine. It can happen to someone with no known allergy.

          Any one of these makes it an emergency:

          - **Airway.** The tongue or throat swells. The voice is hoarse, or swallowing is hard.
          - **Breathing.** They wheeze, keep coughing or struggle for breath.
          - **Circulation.** They are faint, clammy or confused. A child may go floppy.

          There is often an itchy rash, but **not always**.

          Itching, sneezing or a rash alone is a mild reaction. Stay and watch, because it can get worse.
        plain:
          - Anaphylaxis is a severe allergic reaction. It often starts within minutes of a food, a sting or a medicine. It can happen to someone with no known allergy.
          - Any one of these makes it an emergency. Airway. The tongue or throat swells. The voice is hoarse, or swallowing is hard.
          - Breathing. They wheeze, keep coughing or struggle for breath.
          - Circulation. They are faint, clammy or confused. A child may go floppy.
          - There is often an itchy rash, but not always.
          - Itching, sneezing or a rash alone is a mild reaction. Stay and watch, because it can get worse.
        anotherWay: 'A mild reaction stays on the outside, in the skin, eyes and nose. A severe reaction reaches the parts that keep you alive: the throat, lungs and blood flow. Ask, “Has it reached those?”'
      - type: diagram
        diagram:
          kind: comparison
          title: Which kind of reaction?
          columns:
            - heading: Mild
              tone: caution
              points: [Itchy skin, Sneezing, Watery eyes]
            - heading: Anaphylaxis
              tone: danger
              points: [Swollen tongue or throat, Wheezing, Feeling faint]
        caption: One severe sign is enough.
      - type: example
        heading: A wasp sting
        situation: A wasp stings Hal while he is gardening. At first his arm only itches.
        steps:
          - Ruth stays with him.
          - Five minutes later, his voice is hoarse. That is an airway sign.
          - He says that he feels dizzy. That is a circulation sign.
          - He has no rash and no known allergy. She calls 999 anyway.
        result: Ruth judged the reaction by what it was doing to his body.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Look for airway, breathing or circulation signs.
          - There may be no rash.
          - A mild reaction can become severe.
  - id: adrenaline
    title: Adrenaline, 999 and position
    askedAs: use the pen, thigh, through clothes, second pen, someone else's
    blocks:
      - type: explanation
        heading: If in doubt, use adrenaline
        text: |-
          1. Help them to use their **auto-injector** at once. Follow its label. Take off the safety cap, and press it into the **outer thigh**. It works through clothes. Hold it there for as long as the label says.
          2. **Call 999** and say “anaphylaxis”. If there is no injector, call first. Note the time of each dose.
          3. **Lay them down**, with legs raised. If breathing is hard, they can sit up slowly on the floor. A pregnant person lies on their left side.
          4. If they are no better after **5 minutes**, use a **second** injector.

          **Never let them stand or walk**, even if they feel better. They must go to hospital, because the reaction can return.

          Some people carry adrenaline as a nose spray. An antihistamine tablet does not treat anaphylaxis.

          If they become unresponsive and stop breathing normally, start CPR.
        plain:
          - Help them to use their auto-injector at once. Follow its label. Take off the safety cap, and press it into the outer thigh. It works through clothes. Hold it there for as long as the label says.
          - Call 999 and say “anaphylaxis”. If there is no injector, call first. Note the time of each dose.
          - Lay them down, with legs raised. If breathing is hard, they can sit up slowly on the floor. A pregnant person lies on their left side.
          - If they are no better after 5 minutes, use a second injector.
          - Never let them stand or walk, even if they feel better. They must go to hospital, because the reaction can return.
          - Some people carry adrenaline as a nose spray. An antihistamine tablet does not treat anaphylaxis.
          - If they become unresponsive and stop breathing normally, start CPR.
        anotherWay: In anaphylaxis, the blood vessels go loose and leaky. Adrenaline tightens them and opens the airways. Lying down keeps blood near the heart. Standing lets it drain to the legs, so the heart has nothing to pump.
      - type: diagram
        diagram:
          kind: steps
          title: Anaphylaxis
          steps:
            - label: Adrenaline
              detail: Into the outer thigh.
            - label: Call 999
              detail: Say “anaphylaxis”.
            - label: Keep them down
              detail: Raise the legs.
            - label: After 5 minutes
              detail: No better? Give a second dose.
        caption: Bring the injector to the person. Do not walk the person to it.
      - type: example
        heading: It is in my locker
        situation: Shona's throat tightens after lunch. She starts to get up to fetch her injectors.
        steps:
          - Ed says, “Stay down. Jas will fetch them.” He calls 999.
          - Shona presses one into her outer thigh, through her trousers. It is 12:40.
          - At 12:45 she is no better. She uses the second in her other thigh.
          - She improves, but Ed keeps her lying down.
        result: The crew carry her to the ambulance.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Adrenaline goes into the outer thigh. Call 999.
          - Give a second dose after 5 minutes if they are no better.
          - Never let them stand or walk.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these signs of an allergic reaction.
    groups:
      Mild: [Sneezing, Itchy eyes, A small itchy rash]
      Anaphylaxis: [A swollen tongue, Wheezing, Feeling faint]
    explanation: Airway, breathing and circulation signs are severe.
    hints:
      - Use ABC.
      - Which could kill?
      - Skin, eyes and nose alone are mild.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each sign to what it affects.
    pairs:
      - A hoarse voice: Airway
      - A wheezy chest: Breathing
      - Faint and clammy: Circulation
    explanation: A problem with any one of these is an emergency.
    hints:
      - Where is the voice made?
      - A wheeze is in the lungs.
      - Faintness is about blood flow.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Minutes after a new medicine, a woman wheezes and feels faint. Her skin looks normal. What do you suspect?
    options:
      - Not an allergy, as she has no rash: needs-rash
      - A mild allergy: Wheezing and faintness are severe signs.
      - A cold: A cold does not start in minutes.
      - Anaphylaxis
    explanation: She has a trigger, with breathing and circulation signs.
    hints:
      - What came just before?
      - Use ABC.
      - The skin does not decide it.
  - id: q4
    type: chooseSeveral
    difficulty: 1
    prompt: Which often trigger anaphylaxis?
    options:
      - Medicines
      - Flashing lights: Those can trigger some seizures.
      - Loud noise: Noise does not cause allergy.
      - Insect stings
      - Foods
    explanation: These are the three usual triggers.
    hints:
      - It is an allergy.
      - Something enters the body.
      - Three are right.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the treatment.
    text: Press the injector into the outer [thigh|arm|hip|chest]. If there is no improvement, use a second after [5] minutes.
    explanation: The large thigh muscle takes in adrenaline quickly.
    hints:
      - Choose a large muscle.
      - It is in the leg.
      - The wait is short.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: After adrenaline, a man feels better and wants to walk outside. What do you say?
    options:
      - Stay lying down for the crew
      - Walk slowly, and I will hold you up: fresh-air
      - Stand by the open window: fresh-air
      - I will cancel the ambulance: The reaction can return. He needs hospital.
    explanation: Standing can cause collapse, and adrenaline wears off.
    hints:
      - Is the danger over?
      - Think about his blood pressure.
      - Help must come to him.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A woman's tongue is swelling. She has an antihistamine and an auto-injector. What should she use first?
    options:
      - The antihistamine: tablet-first
      - The auto-injector
      - Neither, until the crew come: Delay can kill.
      - Cold water: Water does not treat it, and she may choke.
    explanation: A swollen tongue is an airway sign. She needs adrenaline now.
    hints:
      - Is this mild or severe?
      - Which works fastest?
      - If in doubt, use adrenaline.
  - id: q8
    type: match
    difficulty: 3
    prompt: Each person has anaphylaxis. Match them to a position.
    pairs:
      - Faint, but breathing easily: Flat, with legs raised
      - Struggling to breathe: Sitting on the floor
      - Heavily pregnant: On the left side
    explanation: Keep everyone low. Adjust for breathing and pregnancy.
    hints:
      - Nobody stands.
      - Sitting helps the lungs.
      - Raised legs help blood flow.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which signs mean that adrenaline is needed?
    options:
      - An itchy nose: That alone is mild.
      - Going floppy and faint
      - A tight, swollen throat
      - Struggling to breathe
      - One small patch of rash: That alone is mild.
    explanation: Use it for airway, breathing or circulation signs.
    hints:
      - Use ABC.
      - Leave out the mild ones.
      - Three are severe.
  - id: z2
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the use of auto-injectors in order.
    items:
      - Take off the safety cap
      - Press it into the outer thigh
      - Watch for 5 minutes
      - Use the second if they are no better
    explanation: Give the first dose, note the time and be ready to repeat.
    hints:
      - Prepare it first.
      - Then give it.
      - Allow it time to work.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a dangerous mistake?
    text: Leo starts to wheeze after eating a biscuit. [Fay walks him to the first aid room.] She helps with his injector. She calls 999.
    misconception: fresh-air
    explanation: Treat him where he is. Walking can cause collapse.
    hints:
      - Think about position.
      - What happens to his blood?
      - Bring help to him.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A customer has anaphylaxis and no adrenaline. What do you do first?
    options:
      - Find an allergy tablet: tablet-first
      - Drive him to a pharmacy: He must stay down, and needs an ambulance.
      - Call 999
      - Look for a rash: needs-rash
    explanation: The ambulance brings adrenaline.
    hints:
      - What does he need?
      - Who carries it?
      - Do not move him.
  - id: z5
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Are these true of an auto-injector?
    groups:
      'True': [It works through trousers, It holds one dose]
      'False': [It replaces the 999 call, It goes into a vein, You wait an hour between doses]
    explanation: It gives one dose into the thigh muscle. Always call 999.
    hints:
      - Picture using it.
      - Why do people carry two?
      - Two are true.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Anaphylaxis is treated with [adrenaline|aspirin|antihistamine|insulin]. The person must not [stand up|lie down|speak].
    explanation: Give adrenaline, and keep them down.
    hints:
      - It is in the injector.
      - A tablet is too slow.
      - Think about blood pressure.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Each person has just been stung. What do they need?
    groups:
      Adrenaline and 999:
        - A hoarse voice and a tight throat
        - Wheezing, with no rash
        - Clammy and about to faint
      Stay and watch:
        - A sore, red lump
        - An itchy arm
    explanation: Any ABC sign is anaphylaxis.
    hints:
      - Use ABC.
      - A rash is not needed.
      - Two affect only the skin.
  - id: s2
    type: gaps
    difficulty: 1
    prompt: Complete the treatment for anaphylaxis.
    text: Inject into the outer [thigh]. Lay the person down and raise their [legs|arms|head]. Repeat after [5] minutes if they are no better.
    explanation: Thigh, legs up, and a second dose after 5 minutes.
    hints:
      - It is a large muscle.
      - Send blood towards the heart.
      - The wait is short.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Nia's throat is swelling. Which two sentences show mistakes?
    text: '[Rob gives her an allergy tablet and waits.] Later he helps her to use her adrenaline injector. He calls 999 and says that it is anaphylaxis. He notes the time. [When she improves, he helps her to stand.]'
    explanation: Adrenaline comes first, and she must stay down.
    hints:
      - Look for delay.
      - Look at position.
      - Feeling better is not being safe.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Adrenaline has worked, and the person feels well. What is still needed?
    options:
      - An ambulance
      - Someone watching them
      - A second dose at once: A second dose is for no improvement, or signs that return.
      - A short walk: fresh-air
      - Staying down
    explanation: The reaction can return, so they stay down and go to hospital.
    hints:
      - Adrenaline wears off.
      - Standing is still dangerous.
      - Three are needed.
  - id: s5
    type: match
    difficulty: 3
    prompt: Match each moment to your action.
    pairs:
      - The first severe sign: Give adrenaline
      - No better after 5 minutes: Give a second dose
      - Breathing is hard when flat: Sit them up slowly
      - Unresponsive and gasping: Start CPR
    explanation: Keep watching, and respond to each change.
    hints:
      - Start at the beginning.
      - One is cardiac arrest.
      - One is about position.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: Which are true of anaphylaxis?
    options:
      - A tablet treats it: tablet-first
      - It can return after treatment
      - It can start in minutes
      - It always causes a rash: needs-rash
      - It can happen with no known allergy
    explanation: It is fast, can be unexpected and can come back.
    hints:
      - Be careful with “always”.
      - Recall the treatment.
      - Three are true.
