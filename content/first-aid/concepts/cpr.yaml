label: Give CPR and use a defibrillator
summary: Recognise cardiac arrest, and know how to give CPR and use a defibrillator for an adult, a child or a baby.
builds: [first-aid, emergencies]
requires: [primary-survey]
related: [recovery-position, choking]
glossary:
  - word: Cardiac arrest
    meaning: The heart has stopped pumping blood.
  - word: CPR
    meaning: Cardiopulmonary resuscitation. Chest compressions and breaths that keep oxygen moving to the brain.
  - word: Compression
    meaning: One press down on the chest.
  - word: Rescue breath
    meaning: A breath that you blow into another person's lungs.
  - word: AED
    meaning: Automated external defibrillator. A machine that checks the heart, and gives a shock if one is needed.
  - word: Baby
    meaning: In first aid, a child under 1 year old.
  - word: Defibrillator
    meaning: A machine that checks the heart's rhythm, and gives a shock if one is needed. Also called an AED.
misconceptions:
  - id: fear-harm
    name: I might make things worse
    repair: Without CPR, a person in cardiac arrest will die. A broken rib can heal. Press hard, and keep going.
  - id: need-breaths
    name: CPR is useless without breaths
    repair: If you cannot give breaths, give compressions without stopping. They still move oxygen to the brain.
  - id: aed-experts
    name: Only trained people may use an AED
    repair: Anyone may use an AED. It tells you what to do, and shocks only if the heart needs it.
  - id: aed-replaces
    name: The AED takes over from CPR
    repair: An AED does not pump blood. Restart CPR straight after a shock, and also when it says that no shock is needed.
  - id: child-same
    name: A child's CPR starts like an adult's
    repair: A child's heart usually stops from lack of oxygen. Give 5 rescue breaths first.
lessons:
  - id: adult
    title: CPR for an adult
    askedAs: how many compressions, how fast, how deep, hands, ribs, mouth to mouth, breaths, when to stop
    blocks:
      - type: explanation
        heading: You become the pump
        text: |-
          In **cardiac arrest**, the heart stops pumping. The person is unresponsive and not breathing normally. Call 999 on speaker, send someone for a defibrillator, and start **CPR**.

          1. Put the heel of one hand on the **centre of the chest**, with your other hand on top. Keep your arms straight.
          2. Press down **5 to 6 cm**, at **100 to 120** presses a minute. Let the chest rise fully each time.
          3. After **30** presses, tilt the head, lift the chin and pinch the nose. Give **2** breaths, of about a second each.
          4. Go back to the chest within 10 seconds. Keep repeating 30 and 2.

          If you cannot give breaths, press without stopping. If the person is on a bed, start there. Keep going even if a rib cracks.

          Stop only if a professional tells you to, the person wakes and breathes normally, or you are exhausted or in danger. Swap with a helper about every 2 minutes.
        plain:
          - In cardiac arrest, the heart stops pumping. The person is unresponsive and not breathing normally. Call 999 on speaker, send someone for a defibrillator, and start CPR.
          - Put the heel of one hand on the centre of the chest, with your other hand on top. Keep your arms straight.
          - Press down 5 to 6 cm, at 100 to 120 presses a minute. Let the chest rise fully each time.
          - After 30 presses, tilt the head, lift the chin and pinch the nose. Give 2 breaths, of about a second each.
          - Go back to the chest within 10 seconds. Keep repeating 30 and 2.
          - If you cannot give breaths, press without stopping. If the person is on a bed, start there. Keep going even if a rib cracks.
          - Stop only if a professional tells you to, the person wakes and breathes normally, or you are exhausted or in danger. Swap with a helper about every 2 minutes.
        anotherWay: Squeeze a sponge under water and let go. It empties, then fills. The heart does the same under your hands. Pressing sends blood to the brain, and letting go refills the heart. Whenever you stop, the flow stops.
      - type: diagram
        diagram:
          kind: steps
          title: Adult CPR
          steps:
            - label: Call 999
              detail: Use the speaker. Send for a defibrillator.
            - label: 30 compressions
              detail: 5 to 6 cm deep, about two a second.
            - label: 2 breaths
              detail: Watch the chest rise.
            - label: Repeat
              detail: Keep every pause short.
        caption: Learn the feel of it on a manikin, with a trainer. Never practise on a person.
      - type: example
        heading: In the canteen
        situation: Joy's colleague is unresponsive and only gasping. The 999 call is on speaker.
        diagram:
          kind: pictures
          title: Straight arms, shoulders over the chest
          things: [cpr]
        steps:
          - She kneels by his chest and presses hard, counting aloud to 30.
          - She feels a rib crack. She checks her hand position and keeps going.
          - There is blood round his mouth, and she has no face shield. She gives compressions only.
          - After 2 minutes, Dan takes over with almost no pause.
        result: Blood keeps reaching his brain until the crew arrive.
      - type: task
        heading: Feel the speed
        instruction: Watch a clock that shows seconds. Tap a table twice each second, and count aloud to thirty.
        lookFor:
          - Your taps were even.
          - You noticed that it is faster than a resting heartbeat.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Unresponsive and not breathing normally means CPR.
          - Press 5 to 6 cm deep, 100 to 120 times a minute.
          - Give 30 compressions, then 2 breaths. If you cannot give breaths, keep pressing.
  - id: aed
    title: Using a defibrillator
    askedAs: pads, shock, wet, bra, hairy chest, training
    blocks:
      - type: explanation
        heading: It tells you what to do
        text: |-
          An **AED** is a defibrillator that **anyone may use**. It checks the heart, and shocks only if that is needed. The sooner the shock, the better the chance.

          Send a helper for it. The call handler knows where the nearest is. If you are alone, stay and give CPR.

          1. **Switch it on** as soon as it arrives. If there are two of you, one keeps giving CPR.
          2. Stick the pads on **bare, dry skin**. One goes below their **right collarbone**. One goes on their **left side, below the armpit**.
          3. Move or remove a bra if it is in the way. Keep pads off jewellery, medicine patches and the lump of a pacemaker.
          4. Make sure that **nobody touches** the person while it checks or shocks. Press the button if it tells you to.
          5. **Restart CPR at once**, whether it shocked or not. Leave the pads on. It checks again every 2 minutes.
        plain:
          - An AED is a defibrillator that anyone may use. It checks the heart, and shocks only if that is needed. The sooner the shock, the better the chance.
          - Send a helper for it. The call handler knows where the nearest is. If you are alone, stay and give CPR.
          - Switch it on as soon as it arrives. If there are two of you, one keeps giving CPR.
          - Stick the pads on bare, dry skin. One goes below their right collarbone. One goes on their left side, below the armpit.
          - Move or remove a bra if it is in the way. Keep pads off jewellery, medicine patches and the lump of a pacemaker.
          - Make sure that nobody touches the person while it checks or shocks. Press the button if it tells you to.
          - Restart CPR at once, whether it shocked or not. Leave the pads on. It checks again every 2 minutes.
        anotherWay: In many cardiac arrests, the heart quivers instead of beating. It is like a frozen computer. The shock is the restart. CPR keeps the brain alive until the restart works, so the person needs both.
      - type: diagram
        diagram:
          kind: steps
          title: Using an AED
          steps:
            - label: Switch on
              detail: Follow the voice.
            - label: Pads on
              detail: Below the right collarbone. Below the left armpit.
            - label: Stand clear
              detail: It checks the heart.
            - label: Shock if told
              detail: Nobody touches the person.
            - label: Restart CPR
              detail: Leave the pads on.
        caption: The heart lies between the two pads. A picture on each pad shows where it goes.
      - type: example
        heading: At the leisure centre
        situation: Imran is giving CPR to a swimmer at the side of the pool. Beth brings the AED.
        diagram:
          kind: pictures
          title: Look for this cabinet
          things: [defibrillator]
        steps:
          - Beth switches it on. Imran keeps pressing.
          - She cuts the swimsuit, dries the chest and sticks on the pads.
          - The AED advises a shock. Beth says, “Stand clear”, looks, and presses the button.
          - Imran restarts compressions straight away.
        result: Women get CPR and shocks less often than men. Beth did not let embarrassment cause a delay.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Anyone may use an AED. Switch it on and follow the voice.
          - Pads go on bare, dry skin.
          - Stand clear for the check and the shock. Then restart CPR.
  - id: children
    title: Children and babies
    askedAs: child, toddler, baby, infant
    blocks:
      - type: explanation
        heading: Breaths come first
        text: |-
          A child's heart usually stops because they are short of oxygen. So call 999 on speaker, and give **5 rescue breaths first**.

          Then give **30 compressions and 2 breaths**, at the adult speed. People with special training in children's life support use 15 and 2.

          Press down **one third** of the depth of the chest.

          For a **child**, tilt the head and pinch the nose. Press with one hand, or two if you need to.

          For a **baby** under 1, keep the head level. Cover the mouth and nose with your mouth. Press with **two thumbs**, with your hands round the chest.

          Use an AED at any age, with its child setting or pads if it has them. If not, use the adult ones. On a baby or small child, one pad goes on the chest and one on the back.

          If you forget the differences, use the adult method. It is much better than doing nothing.
        plain:
          - A child's heart usually stops because they are short of oxygen. So call 999 on speaker, and give 5 rescue breaths first.
          - Then give 30 compressions and 2 breaths, at the adult speed. People with special training in children's life support use 15 and 2.
          - Press down one third of the depth of the chest.
          - For a child, tilt the head and pinch the nose. Press with one hand, or two if you need to.
          - For a baby under 1, keep the head level. Cover the mouth and nose with your mouth. Press with two thumbs, with your hands round the chest.
          - Use an AED at any age, with its child setting or pads if it has them. If not, use the adult ones. On a baby or small child, one pad goes on the chest and one on the back.
          - If you forget the differences, use the adult method. It is much better than doing nothing.
        anotherWay: In most adults, the pump fails while the blood still holds oxygen. So you pump first. In most children, the oxygen runs out and then the pump stops. So you put oxygen in first.
      - type: diagram
        diagram:
          kind: table
          title: What changes with age
          rows:
            - Who | Start with | Press with
            - Adult | Compressions | Two hands
            - Child | 5 breaths | One or two hands
            - Baby | 5 breaths | Two thumbs
        caption: 'The speed is the same for everyone: 100 to 120 a minute.'
      - type: example
        heading: A child in a café
        situation: A girl of 4 is unresponsive and not breathing. Her father has called 999 on speaker.
        steps:
          - Lena tilts the girl's head, and gives 5 breaths. She sees the chest rise.
          - She gives 30 compressions with one hand, then 2 breaths.
          - The café's AED has only adult pads. One goes on the chest, and one on the back.
        result: Lena used what she had, and lost no time.
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Give a child or baby 5 rescue breaths first.
          - Press one third of the depth of the chest.
          - Use an AED at any age.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the pattern for adult CPR.
    text: Give [30] compressions, then [2] rescue breaths.
    explanation: Thirty compressions keep the blood moving. Two breaths add oxygen.
    hints:
      - There are far more presses than breaths.
      - The presses take about a quarter of a minute.
      - The breaths come as a pair.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Sort these ways of giving compressions.
    groups:
      Good: [Hands on the centre of the chest, Straight arms, Letting the chest rise fully]
      Needs to change: [Pressing 2 cm deep, One press each second, Hands on the stomach]
    explanation: Press on the centre of the chest, 5 to 6 cm deep, about twice a second.
    hints:
      - Check place, depth and speed.
      - Shallow presses move little blood.
      - Sixty a minute is too slow.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You cannot face giving rescue breaths to an adult stranger. What do you do?
    options:
      - Wait for someone who will give breaths: need-breaths
      - Press 30 times, then rest: Each rest stops the blood flow.
      - Roll them onto their side: That does not move any blood.
      - Give compressions without stopping
    explanation: Compressions alone are far better than nothing.
    hints:
      - What matters most?
      - The blood still holds some oxygen.
      - Keep it moving.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: During CPR, you feel a rib crack. The person does not react. What do you do?
    options:
      - Check your hands and carry on
      - Stop, and wait for help: fear-harm
      - Press much more gently: fear-harm
      - Give only rescue breaths: Breaths do nothing unless blood moves.
    explanation: Ribs can break during good CPR. Stopping would be far worse.
    hints:
      - Compare the two risks.
      - A rib can heal.
      - The brain still needs blood.
  - id: q5
    type: order
    difficulty: 1
    prompt: The AED arrives. Put the steps in order.
    items:
      - Switch it on
      - Stick on the pads
      - Stand clear while it checks
      - Give the shock if told
      - Restart CPR
    explanation: Once it is on, it guides you. CPR follows every check.
    hints:
      - You need its voice first.
      - It reads the heart through the pads.
      - It checks before it shocks.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Where do the two AED pads go on an adult?
    options:
      - On their left shoulder: The heart would not be between the pads.
      - Below their right collarbone
      - On their left side, below the armpit
      - Over their shirt: Pads need bare skin.
      - On the stomach: The shock would miss the heart.
    explanation: These two places put the heart between the pads.
    hints:
      - The shock must cross the heart.
      - One is high, and one is low.
      - They are on opposite sides.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: The AED says, “No shock advised.” The man is still not breathing. What do you do?
    options:
      - Take off the pads and restart CPR: It needs the pads to check again.
      - Restart CPR with the pads on
      - Wait for its next check: aed-replaces
      - Stop, as nothing can be done: aed-replaces
    explanation: No shock does not mean that he has recovered. He still needs CPR.
    hints:
      - Is his heart pumping?
      - The AED does not move blood.
      - It will check again in 2 minutes.
  - id: q8
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Kofi opens the AED and switches it on. He dries the woman's chest. He sticks on the pads as the pictures show. [He holds her hand during the shock.] He restarts CPR.
    explanation: Nobody may touch the person while the AED checks or shocks.
    hints:
      - Go through the steps.
      - Think about his own safety.
      - What does “stand clear” mean?
  - id: q9
    type: gaps
    difficulty: 1
    prompt: Complete the method for a child.
    text: Start with [5] rescue breaths. Press down [one third|one tenth|two thirds] of the depth of the chest.
    explanation: The first breaths replace missing oxygen. The depth fits the size of the child.
    hints:
      - A child needs oxygen first.
      - Count the breaths on one hand.
      - The depth is firm, but less than half.
  - id: q10
    type: match
    difficulty: 2
    prompt: Match each person to the usual way of pressing.
    pairs:
      - A baby of 4 months: Two thumbs
      - A small child of 3: One hand
      - An adult: Two hands
    explanation: Use enough force for the size of the chest.
    hints:
      - Think about size.
      - Start with the adult.
      - The smallest chest needs the smallest contact.
  - id: q11
    type: chooseOne
    difficulty: 3
    prompt: A boy of 6 is in cardiac arrest. The AED has only adult pads. What do you do?
    options:
      - Give CPR without the AED: He may need a shock. Adult pads are better than none.
      - Cut the pads smaller: Cut pads will not work properly.
      - Use the adult pads
      - Use only one of the pads: The shock must pass between two pads.
    explanation: Use what you have. On a small child, put one pad on the chest and one on the back.
    hints:
      - He may need a shock.
      - Do not alter the equipment.
      - The pads can go front and back.
  - id: q12
    type: chooseSeveral
    difficulty: 2
    prompt: What is right for a baby's CPR?
    options:
      - Press at half the adult speed: The speed is the same at every age.
      - Cover the mouth and nose with your mouth
      - Keep the head level
      - Begin with compressions: child-same
    explanation: A level head keeps a baby's airway open. Their face is small, so you cover both mouth and nose.
    hints:
      - Think about a tiny airway.
      - The speed does not change.
      - Both answers are about breaths.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts about adult compressions.
    text: Press [5 to 6|2 to 3|8 to 9] cm deep, at [100 to 120|60 to 80|140 to 160] a minute, on the [centre|left side|top] of the chest.
    explanation: That depth and speed move the most blood.
    hints:
      - Press hard and fast.
      - It is about two a second.
      - You press on the breastbone.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: When may you stop CPR?
    options:
      - The person gives one gasp: A gasp is not normal breathing.
      - The person wakes and breathes normally
      - A rib cracks: fear-harm
      - The AED says to stand clear
      - A paramedic tells you to
    explanation: Stop only for real recovery, the AED, a professional, exhaustion or danger.
    hints:
      - Each stop halts the blood.
      - A gasp is not recovery.
      - Three are good reasons.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You are alone with a man in cardiac arrest. You have called 999. An AED is 5 minutes away. What do you do?
    options:
      - Run to fetch the AED: He would have no blood flow for 10 minutes.
      - Wait for the crew: fear-harm
      - Go to find help: Shout for help, but do not leave him.
      - Stay and give CPR
    explanation: Keep his blood moving. The ambulance brings a defibrillator.
    hints:
      - How long would you be gone?
      - What happens to his brain meanwhile?
      - Help is already coming.
  - id: z4
    pool: quiz
    type: order
    difficulty: 2
    prompt: A child is unresponsive. Put your actions in order.
    items:
      - Call 999 on speaker
      - Find that she is not breathing
      - Give 5 rescue breaths
      - Give 30 compressions
      - Give 2 rescue breaths
    explanation: Call, check, give 5 breaths, and then repeat 30 and 2.
    hints:
      - Call as soon as there is no response.
      - A child needs oxygen first.
      - Then use the usual pattern.
  - id: z5
    pool: quiz
    type: match
    difficulty: 3
    prompt: You are putting on AED pads. Match each problem to its answer.
    pairs:
      - The chest is wet: Dry it quickly
      - There is a pacemaker lump: Put the pad clear of it
      - A bra covers the place for a pad: Move it or cut it
      - The casualty is a toddler: Use the chest and the back
    explanation: Pads need bare, dry skin, with the heart between them.
    hints:
      - Pads must stick to skin.
      - One thing is under the skin.
      - A small chest has no room for two pads.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Who may use an AED?
    options:
      - Anyone who is there
      - Only a first aider: aed-experts
      - Only a nurse or paramedic: aed-experts
      - Only its owner: aed-experts
    explanation: An AED is made for people with no training.
    hints:
      - Think why they are in public places.
      - It speaks its instructions.
      - It decides about the shock.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: When do you start CPR on an unresponsive adult?
    options:
      - When you find no pulse: Do not search for a pulse.
      - When breathing is not normal
      - When the lips turn blue: Do not wait for that.
      - When the AED arrives: Start before it comes.
    explanation: Unresponsive and not breathing normally means cardiac arrest.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which pattern is right for adult CPR?
    options:
      - Fifteen compressions, then five breaths: That gives too few compressions.
      - Five compressions, then one breath: That has too many pauses.
      - Thirty compressions, then two breaths
      - Two compressions, then thirty breaths: That is the wrong way round.
    explanation: Repeat 30 compressions and 2 breaths.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which describes good adult chest compressions?
    options:
      - Depth 2 to 3 cm, at 100 to 120 a minute: That is too shallow.
      - Depth 5 to 6 cm, at 60 to 80 a minute: That is too slow.
      - Depth 8 to 10 cm, at 140 to 160 a minute: That is too deep and too fast.
      - Depth 5 to 6 cm, at 100 to 120 a minute
    explanation: Press 5 to 6 cm, about twice a second.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What must you do while an AED checks the heart?
    options:
      - Keep everyone clear
      - Continue compressions: Movement spoils the check.
      - Give two rescue breaths: Nobody may touch the person.
      - Hold the pads in place: Nobody may touch the person.
    explanation: Nobody touches the casualty during the check or the shock.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How does CPR for a child begin?
    options:
      - With thirty compressions: child-same
      - With five rescue breaths
      - With five back blows: Those are for choking.
      - With a check of the pulse at the neck: Do not search for a pulse.
    explanation: A child's heart usually stops from lack of oxygen.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: An AED has just given a shock. The casualty does not move. What next?
    options:
      - Remove both of the pads: It needs them to check again.
      - Wait for another shock: aed-replaces
      - Restart compressions
      - Switch it off: Leave it on, to guide you.
    explanation: Restart CPR at once, and follow the voice.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the method for an adult.
    text: Give [30] compressions and then [2] breaths. Press at least [5] cm deep, and no more than 6 cm.
    explanation: The pattern is 30 and 2, at a depth of 5 to 6 cm.
    hints:
      - Recall the pattern.
      - Most of the time goes on pressing.
      - The range is one centimetre wide.
  - id: s2
    type: order
    difficulty: 2
    prompt: An adult is unresponsive. Put these in order.
    items:
      - Call 999 on speaker
      - Find that breathing is not normal
      - Start compressions
      - Attach the AED when it comes
      - Stand clear for the shock
      - Restart compressions
    explanation: Call, check, press, shock, and press again.
    hints:
      - The call comes early.
      - Do not wait for the AED.
      - CPR follows the shock.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Should someone be pressing on the chest at each moment?
    groups:
      'Yes':
        - While a helper fetches the AED
        - While a helper sticks on the pads
        - Just after a shock
        - After “No shock advised”
      'No': [While the AED checks the heart, During the shock]
    explanation: Pause only while the AED checks or shocks.
    hints:
      - Pauses must be few.
      - When must nobody touch?
      - Only two moments need a pause.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes in this adult CPR?
    text: Ros puts her hands on the centre of the chest. [She presses gently to protect the ribs.] She presses about twice a second. She gives two breaths after thirty presses. [After the shock, she peels off the pads.]
    explanation: Compressions must be 5 to 6 cm deep. The pads stay on for the next check.
    hints:
      - Check the depth.
      - Check the AED.
      - It will need to look again.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: A baby is unresponsive and not breathing. You have called 999. Complete the method.
    text: First give [5] breaths. Keep the head [level|tilted far back|bent forward]. Press with [two thumbs|two hands|one fist].
    explanation: A baby needs 5 breaths first, a level head and two thumbs.
    hints:
      - Oxygen comes first.
      - A baby's airway is soft.
      - The chest is very small.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Which statements are true?
    options:
      - An AED can be used on a child
      - A shock means that CPR is finished: aed-replaces
      - Compressions alone can save an adult
      - An AED shocks everyone it is put on: aed-experts
      - CPR can start on a bed
    explanation: Start at once, wherever the person is. The AED decides about shocks, and CPR continues.
    hints:
      - Think what avoids delay.
      - The AED checks first.
      - Three are true.
