label: Support eating and drinking
summary: Help people to eat and drink enough, keep accurate charts and follow swallowing and allergy plans.
builds: [support-eating, notice-changes]
related: [first-aid/choking, emergencies, person-centred, records, infection]
glossary:
  - word: Dehydration
    meaning: The body lacking water.
  - word: Malnutrition
    meaning: Not getting the nourishment that the body needs.
  - word: Dysphagia
    meaning: Difficulty swallowing.
  - word: UTI
    meaning: A urinary tract infection. In an older person, sudden confusion can be a sign. Report it at once.
  - word: IDDSI
    meaning: A scale from 0 to 7 for the thickness of drinks and the texture of food. Follow the level in the care plan.
misconceptions:
  - id: will-ask
    name: They will ask if they are thirsty
    repair: Older people may not feel thirst. Offer drinks often, and keep them within reach.
  - id: own-texture
    name: I can change the texture to help
    repair: The wrong texture can send food or drink into the lungs. A speech and language therapist decides.
lessons:
  - id: drinking
    title: Enough to drink
    askedAs: will not drink, how much, dark wee
    blocks:
      - type: explanation
        heading: Do not wait for thirst
        text: |-
          Most adults need **6 to 8 drinks** a day. Water, milk, tea and coffee all count. Some people have a limit because of heart or kidney illness, so follow the care plan.

          Older people may not feel thirsty. Some drink less because they fear not reaching the toilet. Find the reason, offer favourite drinks often and keep them within reach.

          **Dehydration** means that the body lacks water. Signs include dark urine, a dry mouth and dizziness. Report these promptly. Call 999 if the person is suddenly confused or hard to wake.

          On a **fluid chart**, record what the person drank, not what you served.
        plain:
          - Most adults need 6 to 8 drinks a day. Water, milk, tea and coffee count.
          - Some people have a limit. Follow the care plan.
          - Older people may not feel thirsty. Some worry about reaching the toilet.
          - Find the reason. Offer favourite drinks often and keep them within reach.
          - Dark urine, a dry mouth and dizziness can show dehydration. Report them promptly.
          - Call 999 if the person becomes suddenly confused or is hard to wake.
          - Record the amount drunk, not the amount served.
        anotherWay: Thirst is like the fuel light in a car. In later life, that light may come on late or not at all. With a faulty light, you would add fuel regularly and write down how much. Regular drinks and a fluid chart do the same job.
      - type: example
        heading: Three drinks served
        situation: In a Truro care home, Asha serves Mr Penn three drinks of 200 ml. He finishes the first, drinks half of the second and leaves the third.
        diagram:
          kind: barModel
          title: Served and drunk
          bars:
            - label: Served
              parts:
                - size: 600
                  label: 600 ml
            - label: Drunk
              parts:
                - size: 200
                  label: 200 ml
                  tone: cool
                - size: 100
                  label: 100 ml
                  tone: cool
        steps:
          - The first drink counts as 200 ml.
          - Half of the second is 200 ÷ 2 = 100 ml.
          - The third counts as 0 ml.
          - The total is 200 + 100 = 300 ml.
        result: Asha records 300 ml and tells her senior. Writing 600 ml would have hidden the problem.
      - type: task
        heading: Count your own drinks
        instruction: List what you drank yesterday. Estimate the total, using 250 ml for a full mug and 200 ml for a full glass.
        lookFor:
          - You counted tea, coffee and milk as well as water.
          - You took away anything that you left.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Offer drinks often, within any limit in the plan.
          - Find out why someone is drinking less.
          - Record what was drunk.
  - id: eating
    title: Safe and enjoyable meals
    askedAs: will not eat, feeding, swallowing, losing weight, thickener
    blocks:
      - type: explanation
        heading: Check the plan, then the plate
        text: |-
          Before a meal, clean your hands. Check the plan for allergies, beliefs and food texture. Let the person sit upright and eat at their own pace.

          Loose clothes, loose rings and unfinished meals can show **malnutrition**, at any body size. Report them.

          **Dysphagia** is difficulty swallowing. Food or drink can enter the lungs. Signs include coughing at meals, a wet-sounding voice and food held in the cheek. Stop the meal and tell your senior at once.

          A **speech and language therapist** assesses swallowing and sets safe textures. Never change a texture or thicken a drink on your own judgement. Supporting someone with dysphagia needs **supervised training**.
        plain:
          - Clean your hands. Check the plan for allergies, beliefs and food texture.
          - Let the person sit upright and eat at their own pace.
          - Loose clothes, loose rings and unfinished meals can show malnutrition at any size. Report them.
          - Dysphagia is difficulty swallowing. Food or drink can enter the lungs.
          - Signs are coughing, a wet voice and food held in the cheek. Stop the meal and tell your senior at once.
          - A speech and language therapist sets safe textures. Never change them yourself.
          - Supporting someone with dysphagia needs supervised training.
        anotherWay: Your throat is like a railway junction. One line goes to the stomach and one to the lungs. Each swallow switches the track for a moment. With dysphagia, the switch can be late. A cough or a wet voice warns that something took the wrong line.
      - type: diagram
        diagram:
          kind: comparison
          title: Two kinds of warning
          columns:
            - heading: Eating too little
              tone: caution
              points: [Loose clothes, Meals left, Report today]
            - heading: Unsafe swallow
              tone: danger
              points: [Coughing at meals, A wet voice, Stop and report now]
        caption: A person who can cough loudly should keep coughing. A person who cannot breathe, speak or cough needs help at once.
      - type: diagram
        diagram:
          kind: steps
          title: If an adult is choking and cannot cough
          steps:
            - label: Shout for help
              detail: Lean the person forward.
            - label: Up to 5 back blows
              detail: Hit between the shoulder blades. Check after each.
            - label: Up to 5 abdominal thrusts
              detail: Pull in and up, above the navel. If they are pregnant, use chest thrusts.
            - label: Call 999 and repeat
              detail: Keep giving 5 blows and 5 thrusts.
            - label: Unresponsive?
              detail: Lower them to the floor and start CPR.
        caption: Anyone who has had thrusts needs a medical check straight away. The module on basic life support teaches each step.
      - type: example
        heading: Birthday biscuits
        situation: Mrs Costa lives in a Bedford care home. Her plan says puréed food only. A visitor asks Niall to give her a biscuit softened in tea.
        steps:
          - Niall checks the plan. A softened biscuit is not a smooth purée.
          - He explains that pieces could enter her lungs.
          - He asks Mrs Costa which treat she would like from those that fit her plan.
          - He tells his senior, so that the family can get advice.
        result: Mrs Costa enjoys a chocolate dessert of the right texture.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Check allergies and texture before every meal or snack.
          - Report signs of weight loss at any body size.
          - If swallowing seems unsafe, stop and report.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these can be signs of dehydration? Choose all that apply.
    options:
      - text: Dark urine
        right: true
      - text: Pale, clear urine
        feedback: This usually shows that a person is drinking enough.
      - text: A dry mouth
        right: true
      - text: Dizziness
        right: true
      - text: A moist tongue
        feedback: Dehydration usually makes the tongue dry.
    explanation: A body that lacks water makes darker urine and less saliva. The person may feel dizzy.
    hints:
      - Dehydration is a lack of water.
      - Think about how you feel after a hot day with few drinks.
      - Three are warnings, and two are healthy signs.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Which amount do you write on a fluid chart?
    options:
      - text: The amount that you poured
        feedback: Some of it may be left.
      - text: The amount that was drunk
        right: true
      - text: The amount that the plan advises
        feedback: That is the target, not what happened.
      - text: The amount of plain water only
        feedback: Tea, coffee and milk count too.
    explanation: The chart must show what went into the person's body.
    hints:
      - Think about what the chart is for.
      - Ask which amount affects the person's health.
      - Look in the cup before you write.
  - id: q3
    type: number
    difficulty: 2
    prompt: Mrs Shaw drinks all of a 150 ml juice and half of a 200 ml tea. She does not touch a 300 ml glass of water. How much do you record in total?
    answer: 250
    unit: ml
    sum: 150 + 200 / 2
    mistakes:
      - value: 650
        feedback: That is the amount served. Count only what she drank.
      - value: 350
        feedback: She drank only half of the tea.
    explanation: Half of the tea is 200 ÷ 2 = 100 ml. With the juice, that is 150 + 100 = 250 ml. The water adds nothing.
    hints:
      - Count only what she drank.
      - Work out each drink separately, then add.
      - Add 150 to half of 200.
    scaffold:
      diagram:
        kind: fraction
        title: The part she drank
        bars:
          - parts: 2
            shaded: 2
            label: Juice
          - parts: 2
            shaded: 1
            label: Tea
          - parts: 2
            shaded: 0
            label: Water
      steps:
        - Write down the amount of juice.
        - Divide the amount of tea by 2.
        - Add those two amounts.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mr Bain refuses drinks after lunch. He says, “Last week nobody came, and I did not reach the toilet.” Which action deals with the cause?
    options:
      - text: Bring his favourite drink more often
        feedback: He does not dislike the drinks.
      - text: Explain the dangers of dehydration
        feedback: Information does not remove his fear.
      - text: Put a larger jug within his reach
        feedback: Reaching the drink is not the problem.
      - text: Agree prompt toilet support
        right: true
    explanation: He is avoiding drinks to avoid an accident. Reliable help removes that reason. Report what he said too.
    hints:
      - Listen to his reason.
      - Match the action to that reason.
      - His worry is about what happens after he drinks.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Who assesses a person's swallowing and sets safe food textures?
    options:
      - text: A speech and language therapist
        right: true
      - text: A cook with food safety training
        feedback: A cook prepares the texture but does not decide it.
      - text: A relative who knows them well
        feedback: Swallowing needs a specialist assessment.
      - text: An experienced care worker
        feedback: Care workers report signs and follow the plan.
    explanation: Speech and language therapists are specialists in swallowing as well as communication.
    hints:
      - It needs a specialist.
      - Think about what else uses the mouth and throat.
      - The same muscles are used for talking.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each observation to the problem that it most suggests.
    pairs:
      - left: Her skirts have become loose
        right: Malnutrition
      - left: Her voice sounds wet after tea
        right: Dysphagia
      - left: Her urine is dark
        right: Dehydration
    explanation: Loose clothes suggest weight loss. A wet voice suggests an unsafe swallow. Dark urine suggests too little fluid.
    hints:
      - Put each long word into everyday words.
      - The problems are with food, swallowing and water.
      - Dysphagia is difficulty swallowing.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Mr Ross has no swallowing plan. Today he coughs after each sip, and his voice sounds wet. He is breathing normally. What should you do?
    options:
      - text: Add some thickener to his drink
        feedback: Thickener needs an assessment. It is not safe for everyone.
      - text: Offer a straw to make it easier
        feedback: A straw can make liquid arrive faster.
      - text: Stop and tell your senior now
        right: true
      - text: Encourage him to finish slowly
        feedback: More drink could enter his lungs.
    explanation: These are signs of dysphagia. Stop and report at once, so that he can be assessed.
    hints:
      - Where might the drink be going?
      - Ask which actions you may take on your own judgement.
      - Do not try your own solution.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mrs Day has a large body. She is not dieting, but she has left most meals for a month. Her rings are now loose. How should you respond?
    options:
      - text: Praise her for losing some weight
        feedback: Unplanned weight loss is a warning sign.
      - text: Report it as possible malnutrition
        right: true
      - text: Report it if she becomes underweight
        feedback: She can be malnourished long before that.
      - text: Serve less so that she can finish
        feedback: This hides the problem and leaves the cause unknown.
    explanation: Malnutrition can happen at any size. Unplanned weight loss always needs reporting.
    hints:
      - Did she choose to lose weight?
      - Look at the change, not at her size.
      - Treat the signs as you would in a thin person.
  - id: q9
    type: number
    difficulty: 3
    prompt: Mr Obi's plan sets a target of 1,600 ml a day. His chart shows 900 ml. You then serve a 250 ml drink, and he leaves 50 ml. How much more does he need today?
    answer: 500
    unit: ml
    sum: 1600 - 900 - (250 - 50)
    mistakes:
      - value: 450
        feedback: That counts the 50 ml that he left.
      - value: 1100
        feedback: That is his total so far. Take it away from the target.
      - value: 700
        feedback: Include the drink that he has just had.
    explanation: He drank 250 − 50 = 200 ml. His total is 900 + 200 = 1,100 ml. He needs 1,600 − 1,100 = 500 ml more.
    hints:
      - Start with the latest drink.
      - Add what he drank to the chart, then compare with the target.
      - He has had 1,100 ml so far.
    scaffold:
      diagram:
        kind: barModel
        title: Reaching the target
        bars:
          - label: Target
            parts:
              - size: 1600
                label: 1,600 ml
          - label: Today
            parts:
              - size: 900
                label: 900 ml
                tone: cool
              - size: 200
                label: New
                tone: good
              - size: 500
                label: '?'
                tone: caution
      steps:
        - Take what he left away from what you served.
        - Add the result to 900.
        - Take that total away from 1,600.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: What does each sign suggest?
    groups:
      Dehydration: [Dark urine, A dry mouth]
      Malnutrition: [Loose rings, Loose clothes]
      Swallowing difficulty: [Coughing at meals, A wet-sounding voice]
    explanation: Each needs reporting.
    hints:
      - Two are about water.
      - Two are about weight.
      - Two happen at meals.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A man never asks for a drink. What do you do?
    options:
      - Offer his favourites often
      - Wait until he says that he is thirsty: will-ask
      - Make him drink: He must agree.
      - Leave a jug across the room: It must be within reach.
    explanation: He may not feel thirst.
    hints:
      - Is thirst reliable?
      - Make it easy.
      - Make it pleasant.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A woman coughs on her tea. Another resident has some thickener. What do you do?
    options:
      - Add a little thickener to her tea: own-texture
      - Stop, and tell your senior
      - Give her a straw to use instead: own-texture
      - Carry on slowly: Drink may be entering her lungs.
    explanation: She needs her swallowing assessed.
    hints:
      - What might the cough show?
      - Who sets textures?
      - Do not experiment.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Most adults need [6 to 8|2 to 3|14 to 16] drinks a day. On a chart, record what was [drunk|served|ordered].
    explanation: The chart must show what went in.
    hints:
      - It is one every couple of hours.
      - Cups get left.
      - Record the real amount.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Gil washes his hands. He checks the care plan for allergies. [He feeds Ida while she lies flat.] He lets her set the pace.
    explanation: A person should sit upright to eat.
    hints:
      - Think about swallowing.
      - Look at her position.
      - Gravity helps.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: A resident is choking and cannot cough. Nothing clears it. Put the steps in order.
    items:
      - Up to 5 back blows
      - Up to 5 abdominal thrusts
      - Repeat both, with 999 on speaker
      - CPR if they become unresponsive
    explanation: Use 5 and 5, get help, and keep going.
    hints:
      - Start with the back.
      - Then the front.
      - CPR is last.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What does dysphagia mean?
    options:
      - text: Loss of appetite
        feedback: A person with dysphagia may be very hungry.
      - text: Difficulty finding words
        feedback: That is aphasia.
      - text: Difficulty swallowing
        right: true
      - text: An allergy to some foods
        feedback: An allergy is a reaction of the immune system.
    explanation: Dysphagia is difficulty swallowing. It can let food or drink enter the lungs.
    hints:
      - It is noticed at mealtimes.
      - Recall its signs.
      - It can cause coughing and a wet voice.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Mrs Nye, aged 88, never asks for a drink and says that she is not thirsty. She has no fluid limit. What should you do?
    options:
      - text: Offer the drinks that she likes throughout the day
        right: true
      - text: Wait until she asks, to respect her choice
        feedback: She may not feel thirst. Offering still leaves her the choice.
      - text: Replace her cups of tea with plain water
        feedback: Tea counts, and she may then drink even less.
      - text: Insist that she finishes a jug before bedtime
        feedback: You may offer and encourage, but never force.
    explanation: Thirst is less reliable in later life, so offer drinks often.
    hints:
      - Is thirst a reliable guide at her age?
      - Look for an action that helps without forcing.
      - Make drinking frequent and pleasant.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Mr Tate's plan says puréed food. The kitchen sends mashed food with small lumps. He is hungry. What should you do?
    options:
      - text: Serve it in very small spoonfuls
        feedback: Small spoonfuls still contain lumps.
      - text: Stir in gravy to soften the lumps
        feedback: This does not make the texture in his plan.
      - text: Serve it and watch him closely
        feedback: Watching does not stop food entering his lungs.
      - text: Ask for a meal that fits his plan
        right: true
    explanation: Only the texture in his plan has been assessed as safe.
    hints:
      - Compare the plate with the plan.
      - Ask who may decide that another texture is safe.
      - This meal should not be served.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: On a hot day, a poster tells staff to give everyone extra drinks. Mr Gill's care plan sets a fluid limit for his heart. What should you do?
    options:
      - text: Give him extra, as the poster is newer
        feedback: General advice does not replace his own plan.
      - text: Give him drinks up to his limit, and get advice today
        right: true
      - text: Give him extra tea, as only water counts
        feedback: Tea counts towards his limit.
      - text: Give him less than usual to be safe
        feedback: He could become dehydrated.
    explanation: His own plan comes before general advice. A health professional can say whether the heat changes his limit.
    hints:
      - One instruction is general, and one is personal.
      - Ask who can change a medical limit.
      - Follow the plan while someone checks it.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: What do you check in the plan before a meal?
    options:
      - Allergies
      - What is quickest to serve: The meal must suit the person.
      - Food texture
      - Beliefs about food
    explanation: Each keeps the meal safe and acceptable.
    hints:
      - Think of safety.
      - Think of faith.
      - Three are right.
  - id: s6
    type: tap
    difficulty: 2
    prompt: Which two sentences suggest an unsafe swallow?
    text: Pat chose the fish pie from the lunch menu. She asked for salt. She left her peas, as she dislikes them. [Her voice sounded wet after each sip.] [She kept food in her cheek.]
    explanation: Stop the meal, and tell your senior.
    hints:
      - Listen to her.
      - Look at her mouth.
      - Dislikes are ordinary.
  - id: s7
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Tea counts as a drink
        - A large person can be malnourished
        - Some people have a fluid limit
      'False': [Older people always feel thirst, Any worker may thicken drinks]
    explanation: Follow the plan, and do not rely on thirst or size.
    hints:
      - Be careful with “always”.
      - Who sets textures?
      - Three are true.
  - id: s8
    type: gaps
    difficulty: 3
    prompt: Complete the help for severe choking.
    text: Give up to [5] back blows. For a pregnant person, follow with [chest|abdominal] thrusts. If they become unresponsive, start [CPR|a drink|more blows].
    explanation: Keep to five at a time, and protect a pregnant abdomen.
    hints:
      - Count on one hand.
      - Avoid the baby.
      - Collapse needs compressions.
