label: Prevent infection
builds: [infection-control]
summary: Stop germs from spreading through hand hygiene, protective equipment and safe handling of laundry and waste.
related: [food-fluids, moving-safely, duty-of-care]
glossary:
  - word: Chain of infection
    meaning: The steps by which germs pass from a source to another person.
  - word: PPE
    meaning: Personal protective equipment, such as gloves and aprons.
  - word: Sharps
    meaning: Needles and other things that can pierce the skin.
misconceptions:
  - id: gel-always
    name: Gel is as good as washing
    repair: Gel does not work on dirty hands or on some stomach bugs. Use soap and water for those.
  - id: gloves-clean
    name: Gloves keep everything clean
    repair: Gloves carry germs as hands do. Use one pair for one task, and clean your hands before and after.
lessons:
  - id: hands
    title: Clean hands at the right moment
    askedAs: wash hands, gel, how long, when
    blocks:
      - type: explanation
        heading: Break the chain
        text: |-
          Germs need a source, a way to travel and a way into another person. This is called the **chain of infection**. People who look well can carry germs, so take the same precautions with everyone.

          Clean your hands **before** touching a person and before a clean task, such as mouth care. Clean them **after** contact with body fluids, the person or their surroundings.

          Wet your hands, add soap and rub every surface for at least **20 seconds**. Rinse, then dry with a paper towel.

          Alcohol gel suits hands that look clean. Use **soap and water** for dirty hands, and whenever someone has vomiting or diarrhoea.
        plain:
          - Germs travel from a source into another person. This is the chain of infection.
          - People who look well can carry germs. Take precautions with everyone.
          - Clean your hands before touching a person and before a clean task.
          - Clean them after contact with body fluids, the person or their surroundings.
          - Wet your hands and add soap. Rub for at least 20 seconds. Rinse. Dry with a paper towel.
          - Gel is for hands that look clean.
          - Use soap and water for dirty hands, or when someone has vomiting or diarrhoea.
        anotherWay: Imagine that every person and their belongings are covered in wet paint, each in a different colour. Whatever you touch, you carry. Your aim is to finish the shift without putting one person's colour on anyone else.
      - type: diagram
        diagram:
          kind: steps
          title: How a stomach infection travels
          cycle: true
          steps:
            - label: A person is ill
            - label: Germs reach a handrail
            - label: Your hand collects them
              detail: Washing here breaks the chain.
            - label: You serve food
            - label: Another person eats it
        caption: Breaking one link stops the spread.
      - type: example
        heading: Only the table
        situation: In a Durham care home, Mrs Reed has diarrhoea. Luca moves her bedside table but does not touch her. His next job is serving tea.
        steps:
          - He has touched her surroundings, so he must clean his hands.
          - Gel does not work well against some stomach germs, such as norovirus.
          - He washes with soap and water, including his thumbs and fingertips.
        result: The germs do not reach anyone's cup.
      - type: task
        heading: Time your hands
        opener: true
        instruction: Start a timer and look away. Rub your hands as you normally would when washing. Check the time. Then try again for a full 20 seconds.
        lookFor:
          - You rubbed the palms, the backs and between the fingers.
          - You included thumbs, fingertips and wrists.
          - You know whether your usual wash is long enough.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Take precautions with everyone.
          - Clean your hands before and after contact, and before clean tasks.
          - Vomiting or diarrhoea means soap and water.
  - id: protection
    title: Gloves, laundry and staying at home
    askedAs: change gloves, dirty sheets, red bag, off sick
    blocks:
      - type: explanation
        heading: One task, one person
        text: |-
          Your employer must provide **personal protective equipment (PPE)** free, and show you how to use it. Wear gloves and an apron when you may touch blood, body fluids or broken skin. You do not need them for ordinary social contact.

          Gloves carry germs just as hands do. Use one pair for **one task with one person**, and change your apron with them. Never wash or gel gloves. Clean your hands before and after wearing them.

          Bag used laundry beside the bed. Never shake it or put it on the floor. Follow your workplace's rules for waste.

          After vomiting or diarrhoea, stay off work until **48 hours after your symptoms stop**.
        plain:
          - Your employer must give you protective equipment free and show you how to use it.
          - Wear gloves and an apron for blood, body fluids or broken skin. Social contact does not need them.
          - Use one pair of gloves for one task with one person. Never wash or gel them. Change your apron at the same time.
          - Clean your hands before and after wearing gloves.
          - Bag laundry beside the bed. Do not shake it or put it on the floor. Follow local rules for waste.
          - After vomiting or diarrhoea, stay off work until 48 hours after it stops.
        anotherWay: A glove is like a paper tissue. It is useful once, and after that it is the dirtiest thing you are holding. You would not offer a used tissue to the next person, however clean it looked.
      - type: diagram
        diagram:
          kind: numberLine
          title: Hours since symptoms stopped
          from: 0
          to: 72
          step: 24
          unit: h
          zones:
            - from: 0
              to: 48
              label: Stay off work
              tone: danger
            - from: 48
              to: 72
              label: Return if well
              tone: good
        caption: You can still pass on a stomach infection after you feel better.
      - type: example
        heading: Two tasks, one person
        situation: In Plymouth, Shona has helped Mr Idowu to use the toilet. Next he wants help to clean his teeth.
        steps:
          - Her gloves look clean, but the first task is finished.
          - She removes her gloves and apron and puts them in the correct bin.
          - She washes and dries her hands.
          - She puts on a new apron and new gloves.
        result: Germs from the toilet do not reach his mouth.
      - type: question
        questionIds: [q5, q6, q7, q8, q9b]
      - type: recap
        points:
          - Change gloves between tasks and between people.
          - Gloves never replace clean hands.
          - Stay off work for 48 hours after vomiting or diarrhoea stops.
  - id: spills-and-sharps
    title: Taking off PPE, spills and sharps
    askedAs: what order, needle, blood
    blocks:
      - type: explanation
        heading: Keep the germs on the outside
        text: |-
          Clean your hands. Put on your **apron**, then a mask and eye protection if splashes are likely. **Gloves go on last.**

          **Gloves come off first**, because they are dirtiest. Clean your hands. Then remove the apron, eye protection and mask. Clean your hands again.

          Change your **apron as well as your gloves** between tasks and between people.

          For a **spill** of blood or body fluid, keep people away. Wear PPE, and use the spill kit as you were trained.

          A used needle goes straight into a **sharps bin**. Never put its cap back on.

          If a needle pricks you, let it **bleed gently**, **wash** it with soap and running water, and **cover** it. Do not suck or scrub it. Report it, and get medical advice **at once**.

          Keeping your vaccinations up to date also protects the people you support.
        plain:
          - Clean your hands. Put on your apron, then a mask and eye protection if splashes are likely. Gloves go on last.
          - Gloves come off first, because they are dirtiest. Clean your hands. Then remove the apron, eye protection and mask. Clean your hands again.
          - Change your apron as well as your gloves between tasks and between people.
          - For a spill of blood or body fluid, keep people away. Wear PPE, and use the spill kit as you were trained.
          - A used needle goes straight into a sharps bin. Never put its cap back on.
          - If a needle pricks you, let it bleed gently, wash it with soap and running water, and cover it. Do not suck or scrub it. Report it, and get medical advice at once.
          - Keeping your vaccinations up to date also protects the people you support.
        anotherWay: Imagine that your gloves and apron are covered in wet paint. You would take off the messiest thing first, touch only the clean insides, and wash afterwards. Germs are paint that you cannot see.
      - type: diagram
        diagram:
          kind: pictures
          title: Three things to know
          things: [carer, needle, sharps-bin]
          labels: [Apron and gloves, Never recap a needle, Sharps bin]
        caption: Never fill a sharps bin above its line, or reach inside it.
      - type: example
        heading: A needle in the sheets
        situation: Paul is stripping a bed. An insulin needle pricks his finger through his glove.
        steps:
          - He lets it bleed under running water, and washes it with soap.
          - He dries it and puts on a waterproof plaster.
          - He tells his senior, who deals with the needle.
          - He calls 111 straight away.
        result: Treatment to prevent infection works best when it starts quickly.
      - type: question
        questionIds: [q10, q11, q12, q13]
      - type: recap
        points:
          - Gloves go on last and come off first.
          - Change your apron and gloves between tasks.
          - 'After a needle injury: bleed, wash, cover, report and get advice.'
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the steps of washing your hands in order.
    items:
      - Wet your hands
      - Add soap
      - Rub every surface
      - Rinse
      - Dry with a paper towel
    explanation: Water helps the soap to spread. Rubbing lifts germs, rinsing removes them and drying finishes the job.
    hints:
      - Picture yourself at the basin.
      - Germs must be loosened before they are removed.
      - Water comes before soap.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Mr Nolan is well and has no known infection. You are going to help him with his shoes. When do you clean your hands?
    options:
      - text: Before you help him, but not afterwards
        feedback: That protects him, but not the next person. People who look well can carry germs.
      - text: After you help him, but not before
        feedback: That protects the next person, but your hands could pass germs to him.
      - text: Before you help him and afterwards
        right: true
      - text: After you help him, if they look dirty
        feedback: Hands that look clean can still carry germs.
    explanation: You cannot see who is carrying germs, so clean your hands before and after contact with everyone.
    hints:
      - Germs cannot be seen.
      - Ask whether you can tell who carries them.
      - People who look well can spread infection.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: When must you use soap and water instead of alcohol gel? Choose all that apply.
    options:
      - text: After helping a person who has been vomiting
        right: true
      - text: Before greeting a well person, with clean-looking hands
        feedback: Gel is suitable here.
      - text: When you can see dirt on your hands
        right: true
      - text: After moving a well person's clean cushion
        feedback: Gel is suitable if your hands look clean.
    explanation: Gel does not remove dirt, and it does not work well against some stomach germs.
    hints:
      - Gel has two weaknesses.
      - Think about what you can see, and about the kind of illness.
      - Gel fails on dirt and on norovirus.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mia cleans her hands and enters Mr Poole's room. She moves his cup and remote control but does not touch him. She leaves without cleaning her hands. Is this safe?
    options:
      - text: Yes, because she did not touch his skin
        feedback: His belongings carry his germs too.
      - text: No, because she touched his things
        right: true
      - text: Yes, because she cleaned them on entering
        feedback: That protected him. It does not protect the next person.
      - text: No, because she needed to wear gloves
        feedback: The missing step is cleaning her hands. Gloves would not replace it.
    explanation: Clean your hands after touching a person's surroundings, even if you did not touch the person.
    hints:
      - Where else do a person's germs live?
      - Recall the three kinds of contact that need clean hands afterwards.
      - Surroundings count.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What should you do after you have removed and thrown away used gloves?
    options:
      - text: Clean your hands every time
        right: true
      - text: Clean your hands if a glove tore
        feedback: Germs can reach your hands without a visible tear.
      - text: Put on a new pair straight away
        feedback: Unclean hands would put germs on the new pair.
      - text: Dry your hands on a towel
        feedback: Drying alone does not remove germs.
    explanation: Germs can reach your skin as gloves come off. Gloves never replace hand hygiene.
    hints:
      - Gloves are not a perfect barrier.
      - Think about what your fingers touch as you remove them.
      - The rule has no exceptions.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each item to what you should do with it.
    pairs:
      - left: A used sheet
        right: Put it in a laundry bag by the bed
      - left: A used disposable apron
        right: Put it in the correct waste bin
      - left: Visibly dirty hands
        right: Use soap and running water
    explanation: Deal with each one straight away, so that germs are not carried elsewhere.
    hints:
      - Decide which things are used again.
      - Single-use items are never cleaned.
      - Sheets are bagged where they were used.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Mrs Bright has no known infection. For which task do you need gloves and an apron?
    options:
      - text: Holding her hand while she is upset
        feedback: Social contact needs clean hands, not gloves.
      - text: Helping her to put on her coat
        feedback: There is no contact with body fluids.
      - text: Reading her a letter
        feedback: There is no contact with body fluids or broken skin.
      - text: Emptying her commode
        right: true
    explanation: The task decides the protection. Body fluids need gloves and an apron, with or without a known infection.
    hints:
      - The task matters more than the person.
      - Recall the three things that call for gloves.
      - Look for body fluids.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Aled starts vomiting on Sunday evening. His symptoms stop on Monday evening. He feels well on Tuesday morning. What is the earliest that he can return to work?
    options:
      - text: Tuesday morning
        feedback: Feeling well does not mean that he is safe to return.
      - text: Tuesday evening
        feedback: This counts from when the symptoms began.
      - text: Wednesday evening
        right: true
      - text: Wednesday morning
        feedback: This is only about 36 hours after the symptoms stopped.
    explanation: He must wait 48 hours after the symptoms stop. Two full days after Monday evening is Wednesday evening.
    hints:
      - Recall how long the wait is.
      - Count from when the symptoms stop.
      - Add two full days to Monday evening.
    scaffold:
      diagram:
        kind: numberLine
        title: Hours after the last symptom
        from: 0
        to: 48
        step: 24
        unit: h
        jumps:
          - from: 0
            to: 24
            label: One day
          - from: 24
            to: 48
            label: One more day
      steps:
        - Find when the symptoms stopped.
        - Move forward one full day.
        - Move forward one more full day.
  - id: q9b
    type: chooseOne
    difficulty: 3
    prompt: Rob has changed Mrs Lee's continence pad. He will now help with her dentures. His gloves and apron look clean. What should he do first?
    options:
      - Rub alcohol gel all over the same gloves: gloves-clean
      - Remove both, wash his hands and put on new ones
      - Keep both on, as he is helping the same person: Germs from one part of the body can infect another.
      - Wash his hands and change his gloves, but keep the apron: The apron carries germs from the first task too.
    explanation: Gloves and aprons are for one task with one person. Take off both, and clean your hands before you put on new ones.
    hints:
      - Count the tasks.
      - Think about everything that was near the pad.
      - His hands need attention too.
  - id: q10
    type: order
    difficulty: 1
    prompt: You have finished personal care. Put the steps in order.
    items:
      - Take off your gloves
      - Clean your hands before touching the apron ties
      - Take off your apron
      - Clean your hands to finish
    explanation: The dirtiest item comes off first.
    hints:
      - Which is dirtiest?
      - Hands are cleaned twice.
      - End with clean hands.
  - id: q11
    type: sort
    difficulty: 2
    prompt: A used needle pricks you. Sort these actions.
    groups:
      Do: [Let it bleed gently, Wash it with soap, Get advice at once]
      Do not: [Suck it, Scrub it]
    explanation: Wash germs out, and get help quickly.
    hints:
      - Be gentle.
      - Keep it from your mouth.
      - Three are right.
  - id: q12
    type: chooseOne
    difficulty: 2
    prompt: Where does a used needle go?
    options:
      - Straight into a sharps bin
      - Back in its cap, then in a bag: Recapping causes injuries.
      - In the kitchen bin: It could injure someone.
      - In your pocket until later on: It could injure you.
    explanation: A sharps bin cannot be pierced.
    hints:
      - Handle it once.
      - Bags can be pierced.
      - It has its own container.
  - id: q13
    type: chooseSeveral
    difficulty: 3
    prompt: There is vomit on the lounge floor. What do you do?
    options:
      - Use the spill kit
      - Use only gel afterwards: gel-always
      - Wear gloves and an apron
      - Keep people away
    explanation: Protect others and yourself. Then wash with soap and water.
    hints:
      - Stop it spreading.
      - Protect yourself.
      - Three are right.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is gel enough?
    groups:
      Gel is enough:
        - Clean-looking hands, after a handshake
        - Clean-looking hands, after moving a chair
      Soap and water: [Visibly dirty hands, After helping someone with diarrhoea, After clearing up vomit]
    misconception: gel-always
    explanation: Gel does not work on dirt or some stomach bugs.
    hints:
      - Look for dirt.
      - Look for stomach illness.
      - Three need soap.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the two times.
    text: Rub with soap for at least [20] seconds. Stay off work for [48] hours after diarrhoea stops.
    explanation: Both times stop germs spreading.
    hints:
      - The first is under half a minute.
      - The second is two days.
      - Change days to hours.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Ann puts on an apron and gloves. She strips the wet bed. [She puts the sheets on the floor while she finds a bag.] She washes her hands.
    explanation: Bag used laundry beside the bed.
    hints:
      - Follow the sheets.
      - Where do germs go?
      - She needed the bag first.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You finish helping one resident, and go to the next. What about your gloves?
    options:
      - Keep them on if they still look clean: gloves-clean
      - Bin them and clean your hands
      - Rub gel on them: gloves-clean
      - Put a second pair over the top: gloves-clean
    explanation: One pair is for one task with one person. Change your apron too.
    hints:
      - Gloves carry germs.
      - They cannot be cleaned.
      - Hands need cleaning too.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: When do you need gloves and an apron?
    options:
      - Walking beside someone: Social contact needs no PPE.
      - Holding a hand during a chat: Social contact needs no PPE.
      - Cleaning up blood
      - Changing a continence pad
    explanation: Wear them for blood, body fluids or broken skin.
    hints:
      - Look for body fluids.
      - Ordinary touch is safe.
      - Two need them.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Who pays for your PPE?
    options:
      - You do: It must be free to you.
      - The person you support: It is the employer's duty.
      - Your employer
      - Their family: It is the employer's duty.
    explanation: Your employer must provide it free.
    hints:
      - It is needed for work.
      - The law decides.
      - It costs you nothing.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Who must pay for the gloves and aprons that an employed care worker needs?
    options:
      - text: The worker
        feedback: Workers must not be charged for protective equipment.
      - text: The family
        feedback: The duty does not fall on relatives.
      - text: The regulator
        feedback: The regulator inspects services. It does not supply them.
      - text: The employer
        right: true
    explanation: Employers must provide the protective equipment that a job needs, free of charge.
    hints:
      - It is a legal duty.
      - Ask who is responsible for making the work safe.
      - The same people must show you how to use it.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: You are taking used sheets off a bed. Which method limits the spread of germs?
    options:
      - text: Put them straight into a bag at the bedside
        right: true
      - text: Shake them out, then fold them into a bag
        feedback: Shaking sends germs into the air.
      - text: Pile them on the floor until you finish
        feedback: This spreads germs to the floor and to shoes.
      - text: Carry them straight to the laundry in your arms
        feedback: This spreads germs to your clothes and the corridor.
    explanation: Bag laundry where it was used, with as little movement as possible.
    hints:
      - Used sheets carry germs.
      - Ask what else the sheets touch in each method.
      - Bring the bag to the sheets.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Several residents have norovirus. You are leaving one of their rooms, and your hands look clean. What should you use?
    options:
      - text: A double amount of alcohol gel
        feedback: More gel is still unreliable against norovirus.
      - text: Liquid soap and running water
        right: true
      - text: Very hot water on its own
        feedback: This can scald you, and it needs soap to lift germs.
      - text: A fresh pair of gloves
        feedback: Gloves do not clean your hands.
    explanation: Use soap and water whenever someone has vomiting or diarrhoea.
    hints:
      - Norovirus causes vomiting and diarrhoea.
      - Recall when gel is not enough.
      - These germs need to be washed away.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A worker wears one pair of gloves all morning, “to protect everyone”. What is the main effect?
    options:
      - text: Residents are protected, but the worker is not
        feedback: Residents are exposed to everything the gloves have touched.
      - text: Everyone is protected unless a glove tears
        feedback: Germs travel on the outside of whole gloves.
      - text: Germs are carried between people
        right: true
      - text: Germs die on the surface of the gloves
        feedback: Ordinary gloves do not kill germs.
    explanation: Gloves carry germs as hands do. Unchanged gloves become a link in the chain of infection.
    hints:
      - Think about the outside of the gloves.
      - Follow what they touch during the morning.
      - They act like hands that are never washed.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: When do you clean your hands?
    options:
      - After touching their bed rail
      - Only when they look dirty: Germs cannot be seen.
      - Before touching a person
      - Only if the person is ill: Well people carry germs too.
      - After taking off gloves
    explanation: Clean them before and after contact, with everyone.
    hints:
      - Germs are invisible.
      - Surroundings count.
      - Three are right.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Bo helps a man who has diarrhoea. He puts his gloves in the clinical waste bin. [He cleans his hands with gel only.] [He serves lunch in the same apron.] He reports the illness to the senior carer.
    explanation: He needed soap and water, and a clean apron.
    hints:
      - Think about this germ.
      - What else was he wearing?
      - Reporting is right.
  - id: s7
    type: order
    difficulty: 2
    prompt: A used needle pricks you. Put the first aid in order.
    items: [Let it bleed gently, Wash with soap and water, Dry it, Cover it with a plaster]
    explanation: Then report it and get medical advice at once.
    hints:
      - Let germs out first.
      - Then wash.
      - A plaster needs dry skin.
  - id: s8
    type: hazards
    difficulty: 2
    prompt: Find the infection risks in this home.
    backdrop: home
    hazards: [needle, bin-overflowing, food-with-flies]
    safe: [sink, carer, clock, smoke-alarm]
    explanation: A bare needle, open waste and flies can all spread germs.
    hints:
      - What could pierce skin?
      - Look at the waste.
      - Look at the food.
