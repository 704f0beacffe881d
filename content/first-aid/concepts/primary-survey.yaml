label: Assess a casualty and call for help
summary: Check for danger, find what could kill first, and make a clear 999 call.
builds: [first-aid, emergencies, stay-calm]
related: [cpr, recovery-position]
glossary:
  - word: Primary survey
    meaning: A quick check for the problems that can kill first.
  - word: Unresponsive
    meaning: Not reacting when you speak loudly and gently shake the shoulders.
  - word: Airway
    meaning: The path that air takes from the nose and mouth to the lungs.
  - word: Agonal gasps
    meaning: Slow, noisy gasps after the heart stops. They are not normal breathing.
  - word: CPR
    meaning: Chest compressions and breaths for a person whose heart has stopped.
  - word: Call handler
    meaning: The person who takes your 999 call and tells you what to do.
  - word: DRABC, or DRSABCD
    meaning: 'A way to remember the primary survey: Danger, Response, Airway, Breathing, Circulation. A longer form has S for Shout for help, C for CPR and D for Defibrillator.'
  - word: AVPU
    meaning: 'A way to remember levels of response: Alert, responds to Voice, responds to Pain, Unresponsive.'
  - word: Secondary survey
    meaning: A head-to-toe check, with questions about what happened. It comes after any threat to life is dealt with.
misconceptions:
  - id: rush-in
    name: Go straight to the casualty
    repair: Whatever hurt them can hurt you. Check for danger first, or there may be two casualties and no helper.
  - id: gasps-ok
    name: Gasping means they are breathing
    repair: Slow, noisy gasps are common just after the heart stops. They are not normal breathing. Start CPR.
  - id: call-later
    name: Finish every check before calling
    repair: Call 999 as soon as you know that a person is unresponsive. Check breathing while the call connects.
lessons:
  - id: scene
    title: Make it safe and get help
    askedAs: 999 or 111, what to say, move them, on my own, electric shock
    blocks:
      - type: explanation
        heading: Stop and look first
        text: |-
          Before you go near, ask three things. **What happened? Is it still dangerous? How many people are hurt?**

          Look for traffic, electricity, fire, fumes and things that could fall. Switch off the power before you touch someone who has had an electric shock.

          If you cannot make it safe, stay back and call 999. Move a casualty only if they are in danger, or to save their life.

          If several people are hurt, check the **quiet** ones first. A person who is shouting is breathing.

          Call **999** or 112 when life may be at risk. Call **111** for urgent advice when it is not.

          Put the phone on **speaker**. Give the exact place, what happened and how many are hurt. Stay on the line. If you send a helper, choose one person and ask them to report back.
        plain:
          - Before you go near, ask three things. What happened? Is it still dangerous? How many people are hurt?
          - Look for traffic, electricity, fire, fumes and things that could fall. Switch off the power before you touch someone who has had an electric shock.
          - If you cannot make it safe, stay back and call 999. Move a casualty only if they are in danger, or to save their life.
          - If several people are hurt, check the quiet ones first. A person who is shouting is breathing.
          - Call 999 or 112 when life may be at risk. Call 111 for urgent advice when it is not.
          - Put the phone on speaker. Give the exact place, what happened and how many are hurt. Stay on the line. If you send a helper, choose one person and ask them to report back.
        anotherWay: A lifeguard looks at the water before jumping in. It takes a few seconds, and it means that the rescuer does not need rescuing. Your look round the room does the same job.
      - type: diagram
        diagram:
          kind: scene
          title: What could hurt you here?
          backdrop: warehouse
          things:
            - collapsed
            - thing: drill-damaged
              note: Bare wires. Switch off the power first.
            - thing: boxes-leaning
              note: These could fall on you both.
            - first-aid-kit
            - defibrillator
        caption: Your eyes go to the person. Make yourself look round them too.
      - type: example
        heading: A clear call
        situation: Marek finds a driver lying in a yard. A forklift is still moving nearby.
        steps:
          - He signals to the forklift driver to stop and switch off.
          - The man does not respond. Marek calls 999 on speaker.
          - He says, “Unit 4, Canal Road, Derby. One man has collapsed in the back yard.”
          - He says, “Sue, open the gate for the ambulance. Then come back.”
        result: The yard is safe, and the crew know exactly where to go.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check for danger before you go near.
          - Check quiet casualties first.
          - Call 999 on speaker, and give the exact place.
  - id: survey
    title: The primary survey
    askedAs: what to check first, breathing, pulse, tilt the head, order
    blocks:
      - type: explanation
        heading: Check in the order that matters
        text: |-
          The **primary survey** finds what could kill first. Remember it as **DR ABC**.

          - **Danger.** Make sure that it is safe.
          - **Response.** Speak loudly and gently shake their shoulders. If there is no response, **call 999 now**, on speaker.
          - **Airway.** While the call connects, tilt the head back and lift the chin. This moves the tongue from the back of the throat.
          - **Breathing.** Look, listen and feel for no more than **10 seconds**. Do not search for a pulse.
          - **Circulation.** Look for heavy bleeding. If blood is pouring out when you arrive, press on it before the airway check.

          Slow, noisy gasps or panting are **not normal breathing**. If an unresponsive person is not breathing normally, or you are unsure, start **CPR**: hard, fast presses on the chest.
        plain:
          - The primary survey finds what could kill first. Remember it as DR ABC.
          - Danger. Make sure that it is safe.
          - Response. Speak loudly and gently shake their shoulders. If there is no response, call 999 now, on speaker.
          - Airway. While the call connects, tilt the head back and lift the chin. This moves the tongue from the back of the throat.
          - Breathing. Look, listen and feel for no more than 10 seconds. Do not search for a pulse.
          - Circulation. Look for heavy bleeding. If blood is pouring out when you arrive, press on it before the airway check.
          - 'Slow, noisy gasps or panting are not normal breathing. If an unresponsive person is not breathing normally, or you are unsure, start CPR: hard, fast presses on the chest.'
        anotherWay: The brain needs a delivery of oxygen. The airway is the road, breathing loads the van, and blood drives it there. You check the road first, because nothing arrives if the road is blocked.
      - type: diagram
        diagram:
          kind: steps
          title: DR ABC
          steps:
            - label: Danger
              detail: Is it safe?
            - label: Response
              detail: None? Call 999 on speaker.
            - label: Airway
              detail: Tilt the head. Lift the chin.
            - label: Breathing
              detail: Up to 10 seconds. Not normal? Start CPR.
            - label: Circulation
              detail: Look for heavy bleeding.
        caption: Older courses checked breathing before the call. Since 2025, UK guidelines put the call first.
      - type: example
        heading: Is that breathing?
        situation: Helen finds a colleague on the office floor. She sees no danger.
        steps:
          - She calls his name and shakes his shoulders. He does not react.
          - She dials 999 on speaker, and opens his airway.
          - In 10 seconds he gives one loud gasp. His chest does not rise and fall regularly.
          - She says, “He is not breathing normally”, and starts CPR.
        result: Helen did not mistake a gasp for breathing. That gives him his best chance.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check danger, response, airway, breathing and circulation.
          - Call 999 as soon as someone is unresponsive.
          - Gasping is not normal breathing. Start CPR.
questions:
  - id: q1
    type: hazards
    difficulty: 1
    prompt: Someone has collapsed. Find the dangers to you before you go near.
    backdrop: warehouse
    hazards: [drum-leaking, drill-damaged, boxes-leaning]
    safe: [first-aid-kit, sign-exit, bin, clock]
    explanation: Chemicals, bare wires and a leaning stack could each make you a second casualty.
    hints:
      - Look at one thing at a time.
      - What could poison you or shock you?
      - What could fall?
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A cleaner lies still, holding a machine with a damaged cable. What do you do first?
    options:
      - Pull her away from it: rush-in
      - Switch off the power
      - Shake her by the shoulders: rush-in
      - Check her breathing closely: rush-in
    explanation: The current could pass through her into you. Cut the power before you touch her.
    hints:
      - What might have hurt her?
      - Could it still be happening?
      - Do not touch her yet.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Shelving has fallen, and the area is now safe. Who do you check first?
    options:
      - A woman screaming about her leg: She can scream, so she is breathing.
      - A man asking for a plaster: He is talking, and his injury is small.
      - A man lying silent and still
      - A woman walking about in tears: She is upset, but awake and breathing.
    explanation: A silent person may not be breathing.
    hints:
      - Noise is not the same as need.
      - What does a voice tell you?
      - Find the person who may not be breathing.
  - id: q4
    type: sort
    difficulty: 2
    prompt: Which number do you call?
    groups:
      '999':
        - A person will not wake
        - A person is trapped in a smoky room
        - A person can hardly breathe
      '111': [A small cut looks infected, A sore wrist is worse the next day]
    explanation: Call 999 when life may be at risk. Call 111 for urgent advice.
    hints:
      - Could the person die soon?
      - Think about waking and breathing.
      - Two of these can wait for advice.
  - id: q5
    type: order
    difficulty: 1
    prompt: You see a person collapse. Put your actions in order.
    items:
      - Check for danger
      - Check for a response
      - Call 999 on speaker
      - Open the airway
      - Check breathing
    explanation: Call as soon as there is no response. Check the airway and breathing while the call connects.
    hints:
      - Use DR ABC.
      - The call follows R.
      - Open the path for air before you check for it.
  - id: q6
    type: gaps
    difficulty: 2
    prompt: Complete the airway and breathing check.
    text: Tilt the head [back|forward|sideways] and lift the [chin|neck|shoulders]. Check breathing for no more than [10] seconds.
    explanation: This moves the tongue from the throat. Ten seconds is long enough to tell, and wastes little time.
    hints:
      - The tongue must move off the throat.
      - The face ends up pointing slightly behind them.
      - Count the seconds on both hands.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A woman is unresponsive. She gives a snoring gasp about every 10 seconds. You have called 999. What next?
    options:
      - Roll her onto her side: gasps-ok
      - Watch her for a minute: gasps-ok
      - Feel for a pulse: A pulse is hard to judge, and the search wastes time.
      - Start CPR
    explanation: Rare, noisy gasps are a sign that the heart has stopped.
    hints:
      - Is this how a sleeping person breathes?
      - Normal breathing is regular.
      - Treat her as not breathing.
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: A man does not respond to your voice or to a gentle shake. When do you call 999?
    options:
      - Straight away
      - After checking for injuries: call-later
      - After two minutes: call-later
      - Once a manager agrees: You never need permission to call 999.
    explanation: Call for any unresponsive person. The call handler helps you to check his breathing.
    hints:
      - He is unresponsive.
      - An ambulance takes time to come.
      - You can check more while the phone rings.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each check to what you do.
    pairs:
      - Danger: Look round the area
      - Response: Speak and gently shake
      - Airway: Tilt the head and lift the chin
      - Breathing: Look, listen and feel
      - Circulation: Look for heavy bleeding
    explanation: These five checks make up the primary survey.
    hints:
      - Say DR ABC.
      - Match the ones that you know first.
      - Circulation is about blood.
  - id: z2
    pool: quiz
    type: hazards
    difficulty: 2
    prompt: A cook has collapsed. Find the dangers to you.
    backdrop: kitchen
    hazards: [pan-on-fire, spill]
    safe: [fire-blanket, sink, bin, fridge, first-aid-kit]
    explanation: Fire and a wet floor could injure you before you can help.
    hints:
      - Look high and low.
      - What could burn you?
      - What could make you fall?
  - id: z3
    pool: quiz
    type: sort
    difficulty: 3
    prompt: Each person is unresponsive. Is their breathing normal?
    groups:
      Normal:
        - Quiet, regular breaths
        - The chest rises and falls evenly
      Not normal:
        - One loud gasp in 10 seconds
        - No chest movement
        - Slow, irregular gulps of air
    misconception: gasps-ok
    explanation: Only regular breathing is normal. Anything else means CPR.
    hints:
      - Think of a sleeping person.
      - Look for a steady pattern.
      - Noise does not prove breathing.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What does the 999 call handler need at once?
    options:
      - How many people are hurt
      - The exact place
      - Who was to blame: Blame does not help the crew.
      - What happened
      - Your manager's permission: You never need permission.
    explanation: The place, the event and the number of casualties decide what help is sent.
    hints:
      - Think like the crew.
      - They must find you and bring enough help.
      - Three things matter.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A worker lies inside a tank. There is a strong chemical smell. What do you do?
    options:
      - Hold your breath and go in: rush-in
      - Stay out and call 999
      - Go in with a colleague: Then there could be three casualties.
      - Wait for the smell to clear: He needs rescuers now. Call 999.
    explanation: You cannot make this safe. Rescuers have breathing equipment.
    hints:
      - Why did he collapse?
      - Would the same happen to you?
      - Get people who have the right equipment.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows Lee's mistake?
    text: Lee checks for danger. He finds that the woman does not respond to him. He calls 999 on speaker. He tilts her head and lifts her chin to open her airway. [He checks her breathing for a full minute.]
    explanation: Take no more than 10 seconds. If her heart has stopped, every second counts.
    hints:
      - Go through DR ABC.
      - The order is right.
      - Look at the time taken.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What do you check first at any incident?
    options:
      - Airway: rush-in
      - Bleeding: rush-in
      - Danger
      - Pulse: First aiders do not search for a pulse.
    explanation: Make sure that it is safe before you go near.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How do you open an unresponsive adult's airway?
    options:
      - Put a pillow under the head and neck: That can close the airway.
      - Pull the tongue forward: Keep your fingers out of the mouth.
      - Press the chin to the chest: That closes the airway.
      - Tilt the head and lift the chin
    explanation: This lifts the tongue from the back of the throat.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why do you put a 999 call on speaker?
    options:
      - To give first aid as you talk
      - So that witnesses can hear the call: The reason is to free your hands.
      - To record the call: Speaker does not record it.
      - To get a stronger signal: The signal is the same.
    explanation: Your hands are free while the call handler guides you.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the purpose of the primary survey?
    options:
      - To list every small injury: Those come later.
      - To find threats to life
      - To learn their name and address: That can wait.
      - To find who caused the accident: That is not first aid.
    explanation: It finds the problems that can kill first.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: An unresponsive man takes slow, irregular gasps. What does this suggest?
    options:
      - He is deeply asleep: gasps-ok
      - He is starting to recover: gasps-ok
      - His heart has stopped
      - He has simply fainted: gasps-ok
    explanation: These are agonal gasps. He needs CPR.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put the primary survey in order.
    items:
      - Look for anything that could hurt you
      - Speak loudly and shake the shoulders
      - Tilt the head and lift the chin
      - Look, listen and feel for breaths
      - Check the body for bleeding
    explanation: The order is danger, response, airway, breathing, circulation.
    hints:
      - Name each check.
      - Use DR ABC.
      - Your own safety is first.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: A man is unresponsive. Complete the actions.
    text: Call 999 [at once|after two minutes|after CPR]. Check breathing for up to [10] seconds. If he only gasps, [start CPR|sit him up|wait and watch].
    explanation: Call first, check briefly, and treat gasps as no breathing.
    hints:
      - Time matters in each gap.
      - The check is short.
      - Gasps are not normal.
  - id: s3
    type: hazards
    difficulty: 2
    prompt: A colleague is on the office floor. Find the dangers to you.
    backdrop: office
    hazards: [bin-on-fire, cable-trailing, socket-overloaded]
    safe: [plant, cabinet, clock, first-aid-kit, screen-locked]
    explanation: Fire, a loose cable and an overloaded socket could each hurt a helper.
    hints:
      - Check the wall and the floor.
      - Look for fire.
      - Two are electrical things.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which of these unresponsive people need CPR?
    options:
      - One who gives rare, noisy gasps
      - One who breathes regularly: Normal breathing means that the heart is beating.
      - One whose breathing you cannot judge
      - One who is not breathing
    explanation: Start CPR if breathing is absent or abnormal, or if you are unsure.
    hints:
      - Ask if the breathing is clearly normal.
      - Doubt is a reason to act.
      - Only one does not need it.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Two people are hurt, and Ana checks for danger. [She goes first to the one who is shouting.] She finds that the other does not respond. She calls 999 on speaker. [She gives the address and hangs up.]
    explanation: Check the quiet person first. Stay on the line, because the call handler will guide you.
    hints:
      - Who was most at risk?
      - Think about the call.
      - The call handler has more to tell her.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each situation to your first action.
    pairs:
      - A person is touching a live cable: Switch off the power
      - A room is full of fumes: Stay out and call 999
      - It is safe, and a person lies still: Check for a response
      - A small wound is sore after two days: Call 111
    explanation: Deal with danger first. Use 111 only when life is not at risk.
    hints:
      - Find the two dangers.
      - Only one danger can be removed.
      - One is not an emergency.
