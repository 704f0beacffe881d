label: Protect your hearing, hands and mind
summary: Guard against noise and vibration, and know how drink, drugs and mental health affect safety.
builds: [site-safety, work-safely]
related: [dust, workplace-safety/ppe]
glossary:
  - word: Decibel
    meaning: The unit for how loud a sound is. It is written dB.
  - word: Tinnitus
    meaning: Ringing or buzzing in the ears.
  - word: HAVS
    meaning: Hand-arm vibration syndrome. It is lasting damage to the hands from vibrating tools.
  - word: Health surveillance
    meaning: Regular health checks that find harm from work early.
misconceptions:
  - id: get-used
    name: You get used to noise and vibration
    repair: If it bothers you less, you may already be harmed. The damage is permanent.
  - id: sleep-it-off
    name: Sleep or coffee clears alcohol
    repair: Only time clears alcohol. You can still be unfit for work the next morning.
  - id: keep-quiet
    name: It is best not to ask about someone's feelings
    repair: Asking does not make things worse. It can be the first step to getting help.
lessons:
  - id: noise
    title: Noise and vibration
    askedAs: loud, ear plugs, tingling fingers
    blocks:
      - type: explanation
        heading: Damage that does not heal
        text: |-
          Loud noise causes **permanent hearing loss** and **tinnitus**, which is ringing in the ears. If you must **raise your voice to someone 2 metres away**, it is probably too loud.

          At a daily level of **80 decibels**, you can ask for hearing protection. At **85**, you must wear it. Wear it the whole time, even if the noise is from someone else's tool. Music earphones are not protection.

          Breakers, grinders and drills can cause **hand-arm vibration syndrome**, or **HAVS**. Fingers tingle, go numb or turn white in the cold. Later you cannot do up buttons.

          Use low-vibration tools, and keep to the **time limit**. Work in short spells, grip lightly and keep your hands warm. Gloves do not stop vibration. **Report signs early**, and go to your health checks.
        plain:
          - Loud noise causes deafness and ringing ears. It does not heal.
          - If you must shout to someone 2 metres away, it is too loud.
          - At 85 decibels you must wear ear protection. Keep it on all the time.
          - Vibrating tools damage hands. This is called HAVS.
          - The signs are tingling, numb or white fingers. Report them.
          - Keep to the time limit, take breaks and keep your hands warm.
        anotherWay: Inside your ear are tiny hairs, like grass. Walk on grass once, and it springs back. Walk on it every day, and you wear a bare path. In your ear, it never grows again.
      - type: diagram
        diagram:
          kind: chart
          title: Typical noise levels
          style: bar
          unit: dB
          points:
            - label: Talking
              value: 60
            - label: Busy road
              value: 80
            - label: Drill
              value: 95
            - label: Breaker
              value: 105
        caption: Small steps matter. Every extra 3 decibels doubles the sound energy that reaches your ears.
      - type: example
        heading: Sharing the breaker
        situation: Two trained workers must break up a concrete path.
        steps:
          - Their supervisor hires a low-vibration breaker, and gives each a time limit.
          - They swap every few minutes, and note their times.
          - Both wear ear defenders, including the one who is shovelling.
        result: Neither goes over the limit, and both protect their hearing.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Noise and vibration cause permanent harm.
          - Wear hearing protection the whole time.
          - Keep to tool time limits, and report tingling.
  - id: fit
    title: Drink, drugs and mental health
    askedAs: hangover, pint, night before, tablets, test
    blocks:
      - type: explanation
        heading: Fit for work
        text: |-
          **Alcohol and drugs** slow your reactions, and harm your balance and judgement. That puts everyone at risk. Many sites test for them, and you can lose your job.

          Your body clears roughly **one unit of alcohol an hour**, and people vary. Coffee, a shower and sleep do not speed it up. You can be unfit **the morning after**. Some **medicines** cause drowsiness too, so ask a pharmacist and tell your supervisor. Tell them also if a workmate seems unfit.

          **Mental health** matters as much. Long hours, money worries and time away from home all add stress. Suicide kills more construction workers than falls do.

          If someone seems quiet, angry or not themselves, **ask and listen**. Asking about suicide does not make it more likely. If a life is in danger, stay with them and call 999.
        plain:
          - Alcohol and drugs make you slow and unsteady. Many sites test for them.
          - Only time clears alcohol. You may be unfit the next morning.
          - Tell your supervisor if a medicine makes you sleepy, or if a workmate seems unfit.
          - Stress and depression are common in construction.
          - If someone seems different, ask how they are, and listen.
          - If a life is in danger, stay with the person and call 999.
        anotherWay: You would not use a machine with slow brakes. Your brain is your brakes. Drink, drugs, tiredness and worry all slow it down. Saying so is the same as reporting any other fault.
      - type: diagram
        diagram:
          kind: table
          title: Where to get help
          rows:
            - Who | When
            - A mental health first aider | To talk at work
            - Your GP | For low mood, drink or drugs
            - Samaritans, 116 123 | To talk, free, at any hour
            - NHS 111 | For urgent mental health help
            - 999 | If a life is in danger
        caption: These are for you as well as your workmates.
      - type: example
        heading: Not himself
        situation: Steve usually jokes all day. For two weeks he has eaten alone in his van.
        steps:
          - Ash finds a quiet moment and asks, "How are you doing?"
          - 'Steve says, "Fine." Ash asks again: "You seem low. How are you really?"'
          - Ash listens, and does not try to fix it.
          - He helps Steve to ring his GP, and checks on him the next day.
        result: Ash did not need to be an expert. He noticed, and he asked.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Only time clears alcohol.
          - Tell your supervisor if you or a workmate may be unfit.
          - Ask, listen and help people to get support.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one a sign of harm from noise or from vibration?
    groups:
      Noise:
        - Ringing ears
        - Turning the TV up
      Vibration:
        - Tingling fingers
        - White fingertips
        - Trouble with buttons
    explanation: Report any of these early.
    hints:
      - This damage builds up slowly, and does not heal.
      - One harms the ears.
      - The other harms the hands.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You must shout to a workmate 2 metres away, because of his saw. What does that tell you?
    options:
      - You should put your music earphones in: They are not protection.
      - You both need hearing protection
      - Only he needs hearing protection: The noise reaches your ears too.
      - You will soon get used to it: get-used
    explanation: Noise harms everyone near it.
    hints:
      - This damage builds up slowly, and does not heal.
      - Recall the 2 metre test.
      - Does it matter who holds the saw?
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: What reduces the risk of HAVS?
    options:
      - A tighter grip: More vibration passes into your hands.
      - Warm hands
      - Short spells with breaks
      - A low-vibration tool
      - Thick gloves, with no time limit: Gloves do not stop vibration.
    explanation: Cut the vibration and the time, and keep the blood flowing.
    hints:
      - This damage builds up slowly, and does not heal.
      - Think of the tool, the time and the temperature.
      - Squeezing passes on more vibration.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: Tinnitus caused by loud noise can be permanent. [Lost hearing comes back after a holiday.] [It is fine to lift my ear defenders for a chat in the noise.] HAVS affects grip. Regular health checks can find damage early.
    explanation: The damage does not heal, and even short gaps remove much of the protection.
    hints:
      - This damage builds up slowly, and does not heal.
      - Remember the worn path in the grass.
      - Protection works only while it is on.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What clears alcohol from your body?
    options:
      - A cold shower: sleep-it-off
      - A big breakfast: Food does not remove alcohol from your blood.
      - Time
      - Strong coffee: sleep-it-off
    explanation: It takes roughly an hour for each unit.
    hints:
      - You need to be alert to be safe on site.
      - Feeling awake is not the same as being sober.
      - Nothing speeds it up.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Which changes may show that a workmate is struggling?
    options:
      - Drinking much more
      - Booking a holiday: That is ordinary.
      - Asking for training: That is a healthy thing to do.
      - Avoiding everyone
      - Getting angry easily
    explanation: Look for a change from how they usually are.
    hints:
      - You need to be alert to be safe on site.
      - Think of Steve in his van.
      - Look at mood and habits.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each situation to the best action.
    pairs:
      - Your tablets make you drowsy: Tell your supervisor before you start
      - You need to talk at 3 am: Call Samaritans
      - A workmate's life is in danger: Stay, and call 999
      - You have felt low for weeks: Book to see your GP
    explanation: There is help for each level of need.
    hints:
      - You need to be alert to be safe on site.
      - Find the emergency first.
      - One service listens at any hour.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: The dumper driver smells of alcohol at 8 am. He says that he has slept it off. What do you do?
    options:
      - Watch how he drives: His first mistake could kill.
      - Buy him a coffee before he starts: sleep-it-off
      - Keep out of his way: Others are still at risk.
      - Tell the supervisor before he drives
    explanation: He may still be unfit, and could kill someone.
    hints:
      - You need to be alert to be safe on site.
      - Does sleep remove alcohol any faster?
      - Think of everyone else on site.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the names.
    text: Ringing in the ears is [tinnitus|dermatitis|asbestosis]. HAVS is caused by [vibration|dust|noise].
    explanation: Both can be permanent.
    hints:
      - This damage builds up slowly, and does not heal.
      - Reduce it at the tool, and limit the time.
      - Report ringing ears or tingling fingers early.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which tools can cause HAVS?
    options:
      - A hammer drill
      - An angle grinder
      - A paintbrush: It does not vibrate.
      - A concrete breaker
      - A spirit level: It does not vibrate.
    explanation: Powered hand tools pass vibration into the hands.
    hints:
      - This damage builds up slowly, and does not heal.
      - Reduce it at the tool, and limit the time.
      - Report ringing ears or tingling fingers early.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You reach your time limit on a breaker. Ten minutes of work are left. What do you do?
    options:
      - Put on thicker gloves and finish: Gloves do not stop vibration.
      - Finish it with your other hand: That hand has had vibration too.
      - Finish if you feel fine: get-used
      - Stop and tell your supervisor
    explanation: Another trained person can finish it.
    hints:
      - This damage builds up slowly, and does not heal.
      - Reduce it at the tool, and limit the time.
      - Report ringing ears or tingling fingers early.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What do alcohol and drugs harm?
    options:
      - Only the person who took them: Workmates are put at risk too.
      - Balance
      - Reaction time
      - Judgement
    explanation: All three matter near heights and machines.
    hints:
      - You need to be alert to be safe on site.
      - Only time clears alcohol, and some medicines make you drowsy.
      - If someone is struggling, ask, listen and get help.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the facts.
    text: The body clears about [one unit|five units|ten units] of alcohol an hour. Medicines from a pharmacy [can|cannot] make you unsafe.
    explanation: Heavy drinking lasts into the next day, and legal medicines can cause drowsiness.
    hints:
      - You need to be alert to be safe on site.
      - Only time clears alcohol, and some medicines make you drowsy.
      - If someone is struggling, ask, listen and get help.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A workmate says that he plans to end his life today. What do you do?
    options:
      - Stay with him and call 999
      - Promise to keep it a secret: He needs help now.
      - Change the subject: keep-quiet
      - Tell him to go home and rest: He should not be alone.
    explanation: This is an emergency, like any other threat to life.
    hints:
      - You need to be alert to be safe on site.
      - Only time clears alcohol, and some medicines make you drowsy.
      - If someone is struggling, ask, listen and get help.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What can years of loud noise cause?
    options:
      - Lung disease: Dust causes that.
      - Dermatitis on the hands: That is a skin condition.
      - Permanent hearing loss
      - Hearing loss that soon heals: get-used
    explanation: The damage cannot be repaired.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is an early sign of hand-arm vibration syndrome?
    options:
      - Tingling fingers
      - Ringing in the ears: That comes from noise.
      - A dry cough: That suggests dust.
      - An itchy rash: That suggests dermatitis.
    explanation: Tingling and numbness come first.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How can you reduce the risk from a vibrating tool?
    options:
      - Do the whole job without a break: Long spells do more harm.
      - Use it in short spells
      - Grip it as tightly as you can: That passes on more vibration.
      - Keep your hands cold as you work: Cold makes it worse.
    explanation: Less time on the tool means less harm.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Why are alcohol and drugs banned on site?
    options:
      - They cost workers too much: The reason is safety.
      - They make breaks last longer: The reason is safety.
      - They slow reactions and harm judgement
      - They cause litter: The reason is safety.
    explanation: An unfit worker puts everyone at risk.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Your new medicine may cause drowsiness. What should you do?
    options:
      - Have an energy drink: That does not make you safe.
      - Stop taking it without asking your doctor: That could harm your health.
      - Say nothing: You could put people at risk.
      - Tell your supervisor before you start
    explanation: You may need safer tasks for a while.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A worker drank heavily until 1 am. What is true at 7 am?
    options:
      - He may still be unfit
      - He is fit if he feels fine: Alcohol harms judgement of that too.
      - He is fit once he has had some coffee: sleep-it-off
      - He is fit if he has slept: sleep-it-off
    explanation: The body clears only about one unit an hour.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A workmate has become withdrawn and low. What is the best first step?
    options:
      - Leave them alone until it passes: keep-quiet
      - Ask how they are, and listen
      - Tell them to cheer up: That can stop them from talking.
      - Tell the whole team: That breaks their trust.
    explanation: A private talk can lead to help.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Decibel: A unit of loudness
      - Tinnitus: Ringing in the ears
      - HAVS: Damage to the hands
      - Health surveillance: Regular checks for early harm
    explanation: You will hear these in toolbox talks.
    hints:
      - This damage builds up slowly, and does not heal.
      - Reduce it at the tool, and limit the time.
      - Report ringing ears or tingling fingers early.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Complete the rules on noise.
    text: It is too loud if you must shout at [2|10|20] metres. Protection must be worn from a daily level of [85|60|120] decibels. Hearing loss from noise is [permanent|brief|rare].
    explanation: Use the shouting test when you have no meter.
    hints:
      - This damage builds up slowly, and does not heal.
      - Reduce it at the tool, and limit the time.
      - Report ringing ears or tingling fingers early.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap Gary's two mistakes.
    text: Gary picks the low-vibration drill from the store. He keeps his hands warm. He wears ear defenders. [He grips it as hard as he can.] [He keeps quiet about his numb fingers.]
    explanation: A hard grip passes on more vibration. Numbness must be reported.
    hints:
      - This damage builds up slowly, and does not heal.
      - Reduce it at the tool, and limit the time.
      - Report ringing ears or tingling fingers early.
  - id: s4
    type: sort
    difficulty: 1
    prompt: A workmate seems very low. Sort these responses.
    groups:
      Helpful:
        - Asking how he is
        - Listening
        - Suggesting his GP
      Unhelpful:
        - Telling him to toughen up
        - Joking about it to others
    explanation: Ask, listen and point to help.
    hints:
      - You need to be alert to be safe on site.
      - Only time clears alcohol, and some medicines make you drowsy.
      - If someone is struggling, ask, listen and get help.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: What should you tell your supervisor before work?
    options:
      - You had a coffee at breakfast: That does not make you unfit.
      - You had one pint three days ago: That has long since cleared.
      - A driver seems to be on drugs
      - You may still be affected by last night's drink
      - Your medicine makes you sleepy
    explanation: Speak up about anything that makes someone unsafe today.
    hints:
      - You need to be alert to be safe on site.
      - Only time clears alcohol, and some medicines make you drowsy.
      - If someone is struggling, ask, listen and get help.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[A cold shower sobers you up.] [Asking about suicide makes it more likely.] Building sites may test their workers for drugs. Stress can affect how safely you work. Samaritans answer at any hour.'
    explanation: Only time clears alcohol. Asking about suicide can save a life.
    hints:
      - You need to be alert to be safe on site.
      - Only time clears alcohol, and some medicines make you drowsy.
      - If someone is struggling, ask, listen and get help.
