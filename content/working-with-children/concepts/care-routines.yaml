label: Give safe daily care
summary: Put babies to sleep safely, change nappies with respect, and deal with illness and medicines.
builds: [care-for-children, infection-control]
related: [safe-setting, mealtimes]
glossary:
  - word: SIDS
    meaning: Sudden infant death syndrome. The sudden, unexplained death of a baby, usually during sleep.
  - word: Exclusion
    meaning: Keeping an ill child at home, so that an infection does not spread.
  - word: Fever
    meaning: A temperature of 38°C or more.
misconceptions:
  - id: front-sleep
    name: A baby can sleep wherever they settle best
    repair: Sleeping on the front, or on a soft or sloping surface, raises the risk of sudden death. Use the back, in a clear, flat cot.
  - id: cosy-cot
    name: A cosy cot is a safe cot
    repair: Pillows, bumpers and toys can cover a baby's face or make them too hot. Keep the cot clear.
  - id: seems-better
    name: They can come back as soon as they seem well
    repair: A stomach bug still spreads after it stops. Wait for 48 hours after the last sickness or diarrhoea.
  - id: spoken-ok
    name: A parent's word is enough for medicine
    repair: You need written permission for that particular medicine.
lessons:
  - id: sleep
    title: Safer sleep
    askedAs: front or back, cot, blanket, nap, check
    blocks:
      - type: explanation
        heading: On the back, in a clear cot
        text: |-
          These rules lower the risk of **sudden infant death (SIDS)**. Follow them for every sleep, even if a parent asks for something else.

          - Put a child under 2 down on their **back**, in their own space, on a **firm, flat** mattress. Babies sleep in a **cot**.
          - Keep it **clear**: no pillows, bumpers, toys or bibs.
          - Keep the **head uncovered**. Use a baby sleep bag, or a light blanket tucked in below the shoulders, with feet at the foot of the cot.
          - Keep the room at **16 to 20°C**. Feel the chest to check if a baby is too hot.
          - **Check often**, and stay within sight and hearing. A baby under 6 months needs an adult in the room.

          Move a baby who falls asleep in a bouncer or pushchair, or arrives asleep in a car seat, to a cot. A baby who can roll both ways alone may find their own position.
        plain:
          - These rules lower the risk of sudden infant death (SIDS). Follow them for every sleep, even if a parent asks for something else.
          - Put a child under 2 down on their back, in their own space, on a firm, flat mattress. Babies sleep in a cot.
          - 'Keep it clear: no pillows, bumpers, toys or bibs.'
          - Keep the head uncovered. Use a baby sleep bag, or a light blanket tucked in below the shoulders, with feet at the foot of the cot.
          - Keep the room at 16 to 20°C. Feel the chest to check if a baby is too hot.
          - Check often, and stay within sight and hearing. A baby under 6 months needs an adult in the room.
          - Move a baby who falls asleep in a bouncer or pushchair, or arrives asleep in a car seat, to a cot. A baby who can roll both ways alone may find their own position.
        anotherWay: A baby's airway is like a soft straw. It closes if the chin drops forward, and blocks if something soft presses on the face. A baby cannot always move away. Flat, on the back and clear keeps the straw open.
      - type: diagram
        diagram:
          kind: numberLine
          title: The sleep room
          from: 12
          to: 24
          step: 2
          unit: °C
          zones:
            - from: 16
              to: 20
              label: Right for sleep
              tone: good
        caption: Being too hot raises the risk. Take off hats and coats indoors.
      - type: example
        heading: Asleep on arrival
        situation: Baby Rosa arrives asleep in a car seat, in a hat and a thick suit. Her mum says, “Leave her there.”
        steps:
          - Kemi explains that Rosa's head can drop forward in the seat.
          - She takes off the hat and the suit.
          - She lays Rosa on her back in a clear cot.
          - She stays in the room, checks her breathing and colour often, and records each check.
        result: Rosa may wake, but she is safe.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - On the back, on a firm, flat mattress.
          - Keep the cot clear and the head uncovered.
          - Keep the room at 16 to 20°C, and check often.
  - id: hygiene
    title: Nappies, illness and medicines
    askedAs: change a nappy, potty, off after being sick, Calpol, temperature
    blocks:
      - type: explanation
        heading: Clean, respectful and recorded
        text: |-
          For a **nappy change**, get everything ready first. Wear gloves and an apron. Tell the child what you are doing. Wipe from front to back.

          **Never leave a child on a changing table.** Give privacy, but let a colleague know where you are. Afterwards, clean the mat and wash your hands and theirs.

          Start toilet training when the child is ready, with the parents. Never shame an accident.

          Everyone washes with **soap and water** after the toilet and before food. After **sickness or diarrhoea**, children and staff stay away until **48 hours** after it stops.

          If a child has a fever, call the parents. A baby under 3 months with **38°C** or more needs urgent medical advice. So does a baby of 3 to 6 months with 39°C or more.

          Call **999** if a child is floppy, hard to wake or struggling to breathe, or has a rash that does not fade under a glass.

          Give **medicine** only with the parent's **written permission** for that medicine. Check the name, dose, date and last dose. Record it, and tell the parent that day.
        plain:
          - For a nappy change, get everything ready first. Wear gloves and an apron. Tell the child what you are doing. Wipe from front to back.
          - Never leave a child on a changing table. Give privacy, but let a colleague know where you are. Afterwards, clean the mat and wash your hands and theirs.
          - Start toilet training when the child is ready, with the parents. Never shame an accident.
          - Everyone washes with soap and water after the toilet and before food. After sickness or diarrhoea, children and staff stay away until 48 hours after it stops.
          - If a child has a fever, call the parents. A baby under 3 months with 38°C or more needs urgent medical advice. So does a baby of 3 to 6 months with 39°C or more.
          - Call 999 if a child is floppy, hard to wake or struggling to breathe, or has a rash that does not fade under a glass.
          - Give medicine only with the parent's written permission for that medicine. Check the name, dose, date and last dose. Record it, and tell the parent that day.
        anotherWay: Care routines take up much of a baby's day. They are not a pause in the real work. A nappy change is a few minutes with one adult's full attention. Do it with the child, and not to the child.
      - type: diagram
        diagram:
          kind: steps
          title: A nappy change
          steps:
            - label: Get ready
              detail: Wash hands. Gloves and apron on.
            - label: Tell the child
            - label: Clean and change
              detail: Front to back. Keep a hand on them.
            - label: Clear up
              detail: Bin the waste. Clean the mat.
            - label: Wash and record
        caption: Report any soreness or unusual mark.
      - type: example
        heading: When can he come back?
        situation: Finn was last sick at 4 pm on Monday. On Tuesday he seems well.
        steps:
          - His key person counts from the last time that he was sick.
          - 24 hours later is 4 pm on Tuesday.
          - 48 hours later is 4 pm on Wednesday.
        result: Finn attends in the mornings, so he can return on Thursday.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Never leave a child on a changing table.
          - Stay away for 48 hours after sickness or diarrhoea.
          - Medicine needs written permission and a record.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: What may be in a baby's cot?
    groups:
      Safe:
        - A firm, flat mattress
        - A well-fitting sleep bag
      Not safe: [A pillow, A cot bumper, A large teddy]
    misconception: cosy-cot
    explanation: Soft things can cover the face or cause overheating.
    hints:
      - Could it cover a face?
      - Clear is safest.
      - Two are safe.
  - id: q2
    type: gaps
    difficulty: 1
    prompt: Complete the rules for sleep.
    text: Lay a baby on their [back|front|side]. Keep the room at [16 to 20|10 to 14|22 to 26] degrees.
    explanation: Both lower the risk of sudden infant death.
    hints:
      - The face must be clear.
      - Too hot is a risk.
      - It feels slightly cool.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A baby falls asleep in a bouncy chair. What do you do?
    options:
      - Leave her, as she is settled: front-sleep
      - Move her to a cot
      - Prop her head with a cushion: cosy-cot
      - Add a blanket: She is still on a slope.
    explanation: On a slope, her head can fall forward and narrow her airway.
    hints:
      - Is it flat?
      - Think of her chin.
      - Safety matters more than the nap.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A father asks you to put his baby of 4 months to sleep on her front. What do you do?
    options:
      - Agree, if he signs a form: A form does not make it safe.
      - Use her side instead: The side is not safe either.
      - Explain why you must use her back
      - Agree, as he knows her best: front-sleep
    explanation: Explain kindly, and involve your manager.
    hints:
      - Which position is safe?
      - Does permission change the risk?
      - Safety comes first.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put a nappy change in order.
    items:
      - Gather what you need
      - Lift the child onto the mat
      - Clean from front to back
      - Put on the new nappy
      - Clean the mat and wash hands
    explanation: With everything ready, you never need to step away.
    hints:
      - Prepare first.
      - Clean before the new nappy.
      - Finish with hygiene.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A girl last had diarrhoea at 8 am on Tuesday. When is the earliest that she can return?
    options:
      - Wednesday morning: That is only 24 hours.
      - As soon as she eats well: seems-better
      - Next Monday: That is longer than is needed.
      - Thursday morning
    explanation: Two full days after Tuesday at 8 am is Thursday at 8 am.
    hints:
      - Recall the number of hours.
      - That is two days.
      - Count on from Tuesday.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: What do you need before you give a child medicine?
    options:
      - The right name and dose on the label
      - Only a quick word at the door: spoken-ok
      - The time of the last dose
      - Written permission for that medicine
    explanation: These checks prevent a wrong or double dose.
    hints:
      - Think about proof.
      - Think about doubling.
      - Three are needed.
  - id: q8
    type: sort
    difficulty: 3
    prompt: What does each child need?
    groups:
      Call 999: [Floppy and hard to wake, A rash that stays under a glass, Struggling to breathe]
      Call the parents:
        - Aged 3, alert, with a fever
        - Sick twice, but alert
    explanation: Changes in response or breathing, and that rash, are emergencies.
    hints:
      - Is the child alert?
      - Check the breathing.
      - Three are emergencies.
  - id: z1
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Jo lays the baby on his back. His feet are at the foot of the cot. She tucks a light blanket below his shoulders. [She leaves his woolly hat on.]
    explanation: Babies lose heat through the head. A hat indoors can make them too hot.
    hints:
      - Think about heat.
      - What must be uncovered?
      - Look at his clothes.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: During a change, you find that the wipes are across the room. What do you do?
    options:
      - Take the baby with you
      - Dash over, as she cannot roll yet: A first roll can happen at any time.
      - Tell her to lie still: A baby cannot follow that.
      - Ask a child to hold her: A child cannot keep her safe.
    explanation: Never leave a child on a raised surface.
    hints:
      - How fast is a fall?
      - Keep contact.
      - She goes where you go.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: After sickness, stay away for [48] hours. Permission for medicine must be [written|spoken|assumed].
    explanation: These rules prevent spread and mistakes.
    hints:
      - It is two days.
      - Change that to hours.
      - There must be a record.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A boy has a fever. Another child's paracetamol is in the cupboard. You have no permission form. What do you do?
    options:
      - Give him half of the usual dose to be safe: You have no permission, and it is not his.
      - Comfort him and call his parents
      - Give it and tell them later: Permission comes first.
      - Wrap him up warmly: That makes him hotter.
    explanation: Tell your senior, keep watching him, and get help if he gets worse.
    hints:
      - Whose medicine is it?
      - Is there permission?
      - Who needs to know?
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What do you check on a sleeping baby?
    options:
      - Their breathing
      - That the head is uncovered
      - That they are not too hot
      - That the pillow is straight: cosy-cot
    explanation: Go close enough to see and feel.
    hints:
      - Think of airway and heat.
      - What should not be there?
      - Three are right.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A child of 3 wets herself. What do you say?
    options:
      - You are too old to do that: Shame makes accidents more likely.
      - Look, everyone: Protect her dignity.
      - Never mind, let us get dry clothes
      - Stay wet, so that you learn: That is neglectful.
    explanation: Be calm and private. Accidents are part of learning.
    hints:
      - How does she feel?
      - Avoid shame.
      - Be practical.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Sort these ways for a baby to sleep.
    groups:
      Safe:
        - On the back in a clear cot
        - In a room at 18°C
      Not safe: [On a beanbag, In a car seat indoors, Put down on the front, Wearing a bib]
    explanation: Babies need a clear, flat cot, on the back, in a cool room.
    hints:
      - Is it flat and firm?
      - Is it clear?
      - Two are safe.
  - id: s2
    type: gaps
    difficulty: 1
    prompt: Complete the care rules.
    text: A sleep room should be no warmer than [20] degrees. After diarrhoea, a child stays away for [48] hours. Wipe from [front to back|back to front].
    explanation: These prevent overheating and infection.
    hints:
      - Recall the range.
      - Think of two days.
      - Wipe germs away.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: A dad hands over antibiotics that the GP prescribed for his son. [Lee accepts his spoken permission, with no form.] Lee checks the name and the dose on the pharmacy label. He gives it at the time that the pharmacy label states. [He decides that there is no need to write it down.]
    explanation: Medicine needs written permission, and a record of every dose.
    hints:
      - Both are about writing.
      - One is before.
      - One is after.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Which signs in a child need 999?
    options:
      - A runny nose: That is a mild illness.
      - One loose nappy: Watch, and follow your policy.
      - A rash that does not fade under a glass
      - Struggling for breath
      - Hard to wake
    explanation: These can be signs of a life-threatening illness.
    hints:
      - Think response and breathing.
      - Recall the glass test.
      - There are three.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each rule to its reason.
    pairs:
      - No toys in the cot: Keeps the face clear
      - No hats indoors: Prevents overheating
      - Gather supplies first: Prevents a fall
      - Check the last dose: Prevents an overdose
    explanation: Each rule prevents one kind of harm.
    hints:
      - Two are about sleep.
      - One is about changing.
      - One is about medicine.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What makes a nappy change respectful and safe?
    options:
      - A colleague knowing where you are
      - Fresh gloves each time
      - Telling the child what you are doing
      - Locking the door: Privacy must not become secrecy.
      - Joking about the smell: That can shame a child.
    explanation: Balance dignity, hygiene and openness.
    hints:
      - Think of the child's feelings.
      - Think of safeguarding.
      - Three are right.
