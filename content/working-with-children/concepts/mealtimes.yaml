label: Keep children eating safely and well
summary: Prevent choking and allergic reactions, and build healthy habits for food, teeth and movement.
builds: [care-for-children, promote-health, allergens]
related: [first-aid/choking, first-aid/anaphylaxis, care-routines]
glossary:
  - word: Weaning
    meaning: Starting a baby on solid food, at about 6 months.
  - word: Allergy action plan
    meaning: A health professional's instructions for one child's allergic reaction.
  - word: Tummy time
    meaning: Time that a baby spends on their front, awake and watched.
misconceptions:
  - id: hear-choking
    name: I would hear a child choking
    repair: Choking can be completely silent. Sit facing the children, and watch them.
  - id: pick-off
    name: Just take the problem food off the plate
    repair: A trace is enough to cause a reaction. The child needs a fresh, safe meal.
  - id: clean-plate
    name: Children should clear their plates
    repair: Pressure puts children off food, and teaches them to ignore being full. You choose what to offer. They choose how much.
lessons:
  - id: safer-eating
    title: Safer eating
    askedAs: grapes, choking, honey, allergies
    blocks:
      - type: explanation
        heading: Sit, face and watch
        text: |-
          Choking can be **silent**. Children must **sit** to eat, within your **sight and hearing**. Sit facing them. A **paediatric first aider** must be in the room.

          Cut small round foods, such as grapes and cherry tomatoes, **lengthways into quarters**. Cut sausages and cheese into thin strips. Remove stones and bones.

          Give **no whole nuts, popcorn, marshmallows or hard sweets** under 5. Give **no honey** under 1.

          Babies start solid food at **about 6 months**. Agree textures with the parents. Never prop up a bottle.

          Find out about **allergies** before a child starts. At each meal, a named person checks that each child's food is right for them. Stop children swapping food.

          Even a trace can cause a reaction. Know each **allergy action plan**. A new allergy can appear at any time.

          Record any choking, and tell the parents.
        plain:
          - Choking can be silent. Children must sit to eat, within your sight and hearing. Sit facing them. A paediatric first aider must be in the room.
          - Cut small round foods, such as grapes and cherry tomatoes, lengthways into quarters. Cut sausages and cheese into thin strips. Remove stones and bones.
          - Give no whole nuts, popcorn, marshmallows or hard sweets under 5. Give no honey under 1.
          - Babies start solid food at about 6 months. Agree textures with the parents. Never prop up a bottle.
          - Find out about allergies before a child starts. At each meal, a named person checks that each child's food is right for them. Stop children swapping food.
          - Even a trace can cause a reaction. Know each allergy action plan. A new allergy can appear at any time.
          - Record any choking, and tell the parents.
        anotherWay: A young child's airway is about as wide as their little finger. A grape or a round slice of sausage fits it like a plug in a sink. A long, thin piece leaves room for air.
      - type: diagram
        diagram:
          kind: table
          title: Make it safe
          rows:
            - Food | How to serve it
            - Grapes | Quartered lengthways
            - Sausage | Thin strips
            - Raw carrot | Grated, or cooked soft
            - Whole nuts | Not under 5
            - Honey | Not under 1
        caption: Round, hard and sticky foods are the main choking risks. Honey can carry germs that harm babies.
      - type: example
        heading: Cheese on the wrong plate
        situation: Yusuf has a milk allergy. His pasta arrives with cheese on top.
        steps:
          - Carly is today's checker. She compares each plate with the allergy list.
          - A colleague offers to scrape the cheese off. Carly says no.
          - She asks the cook for a fresh meal on a clean plate.
          - She sits facing the children, and reports the mistake afterwards.
        result: The check caught the error before it reached Yusuf.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Children sit to eat, and you watch them.
          - Cut round foods lengthways into quarters.
          - Check every meal against each child's allergies.
  - id: healthy
    title: Healthy habits
    askedAs: fussy, will not eat, drinks, teeth, exercise
    blocks:
      - type: explanation
        heading: Food, teeth and movement
        text: |-
          Offer a mix each day: fruit and vegetables, starchy foods, dairy or alternatives, and protein such as beans, eggs or fish. Avoid added salt and sugar.

          Give only **water or plain milk** to drink. Fresh water must always be available. Babies have breast milk or first infant formula.

          **You choose what to offer. The child chooses how much.** A new food may take ten or more tries. Never force food, or use it as a reward.

          Teeth need brushing **twice a day** with fluoride toothpaste, from the first tooth. Spit, and do not rinse.

          Children aged 1 to 4 need at least **3 hours** of movement, spread through the day.

          Babies who cannot crawl need **30 minutes** of tummy time, in short turns, while awake and watched.
        plain:
          - 'Offer a mix each day: fruit and vegetables, starchy foods, dairy or alternatives, and protein such as beans, eggs or fish. Avoid added salt and sugar.'
          - Give only water or plain milk to drink. Fresh water must always be available. Babies have breast milk or first infant formula.
          - You choose what to offer. The child chooses how much. A new food may take ten or more tries. Never force food, or use it as a reward.
          - Teeth need brushing twice a day with fluoride toothpaste, from the first tooth. Spit, and do not rinse.
          - Children aged 1 to 4 need at least 3 hours of movement, spread through the day.
          - Babies who cannot crawl need 30 minutes of tummy time, in short turns, while awake and watched.
        anotherWay: Children copy more than they obey. If you sit with them, eat the broccoli and run about outside, that is the lesson. If pudding is the prize for eating peas, they learn that peas are the bad part.
      - type: diagram
        diagram:
          kind: steps
          title: Meeting a new food
          steps:
            - label: See it
              detail: On the table, with no pressure.
            - label: Touch and smell it
            - label: Taste it
              detail: It is fine to stop.
            - label: Eat it
              detail: Perhaps weeks later.
        caption: Each step is progress.
      - type: example
        heading: No peas
        situation: Nell, aged 3, pushes her peas away.
        steps:
          - Her key person says, “You do not have to eat them.”
          - He eats his own peas, and chats.
          - Next week, Nell helps to pop peas from their pods.
          - Peas keep appearing beside foods that she likes.
        result: After many tries, Nell eats some by choice.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Offer varied food, with water or milk.
          - Never force food or use it as a reward.
          - Young children need 3 hours of movement a day.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each safe to serve to a child of 2?
    groups:
      Safe: [Quartered grapes, Thin strips of cheese, Soft cooked carrot sticks]
      Not safe: [Popcorn, Whole cherry tomatoes, Whole nuts]
    explanation: Round and hard foods can plug the airway.
    hints:
      - Think about shape.
      - Think about hardness.
      - Three are safe.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A colleague washes up with her back to the table. She says, “I will hear if they choke.” What is true?
    options:
      - Choking can be silent
      - She is right, if the room is quiet: hear-choking
      - She is right for children over 2: hear-choking
      - Others would tell her: Young children may not notice.
    explanation: Children must be within sight and hearing while they eat.
    hints:
      - What does sound need?
      - A blocked airway has no air.
      - She must see them.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Egg has been put on the plate of a child with an egg allergy. What do you do?
    options:
      - Lift the egg off and serve the rest of it: pick-off
      - Get a fresh meal on a clean plate
      - Serve it and watch closely: A reaction can be severe.
      - Tell him to eat round it: pick-off
    explanation: Traces stay on the plate and the other food.
    hints:
      - How much can cause a reaction?
      - What is left behind?
      - Start again.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Babies start solid food at about [6] months. While children eat, a paediatric first aider must be in the [room|building|area].
    explanation: Help must be seconds away if a child chokes.
    hints:
      - It is half a year.
      - Choking is fast.
      - The building is not near enough.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: Which drinks should a nursery give to children aged 3?
    options:
      - Water
      - Squash: Sweet or acidic drinks harm teeth.
      - Plain milk
      - Fruit juice: Its sugar and acid harm teeth.
    explanation: Water and plain milk are kind to teeth.
    hints:
      - Think about teeth.
      - Avoid sweet drinks.
      - Two are right.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A boy has eaten half of his lunch, and says that he is full. What do you do?
    options:
      - Ask for three more spoonfuls: clean-plate
      - Offer a sweet if he finishes: Food should not be a reward.
      - Let him stop
      - Feed him: clean-plate
    explanation: He is learning to notice when he is full. Tell his parents what he ate.
    hints:
      - Who decides how much?
      - What does pressure teach?
      - Trust his appetite.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the daily amounts.
    text: A child of two needs at least [3] hours of movement. Teeth are brushed [twice|once|four times] a day.
    explanation: Movement is spread through the day. Brush at bedtime and one other time.
    hints:
      - It is 180 minutes.
      - Change that to hours.
      - Think morning and night.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Pat gives a baby short turns of tummy time. She lies down to face him. [When he falls asleep on his front, she leaves him there.] Later she offers another turn.
    explanation: Tummy time is only for a baby who is awake. Move him to a cot, on his back.
    hints:
      - When is the front safe?
      - What changed?
      - Think of safer sleep.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each food to its rule.
    pairs:
      - Grapes: Quarter them lengthways
      - Sausages: Cut into thin strips
      - Honey: Not under 1
      - Whole nuts: Not under 5
    explanation: Shape and age both matter.
    hints:
      - Two are about cutting.
      - One is a risk only to babies.
      - One is hard and round.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: The children wash their hands before they eat. [Sam walks about while he eats his apple.] A first aider is in the room. Staff sit facing the table.
    explanation: Children must sit to eat. Moving raises the risk of choking.
    hints:
      - Think about choking.
      - Look at the child.
      - What should he be doing?
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A baby with no known allergy tries egg. Her lips swell and she wheezes. What is this likely to be?
    options:
      - Not an allergy, as none is listed: A new allergy can appear at any time.
      - A strong dislike of the taste: Dislike does not cause wheezing.
      - Teething: Teething does not cause wheezing.
      - A new, severe allergy
    explanation: Call 999 and the first aider at once.
    hints:
      - What has she just had?
      - Every allergy has a first time.
      - Her breathing is affected.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What helps a child to try new foods?
    options:
      - Seeing you eat them
      - Helping to prepare them
      - Being offered them many times
      - Staying until the plate is empty: clean-plate
    explanation: Familiarity works, and pressure does not.
    hints:
      - Children copy.
      - It takes time.
      - Three help.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You are busy. A colleague suggests propping a baby's bottle on a cushion. Why not?
    options:
      - The baby could choke
      - The milk would go cold too soon: The danger is choking.
      - The cushion may stain: The danger is choking.
      - It is slower: The danger is choking.
    explanation: A baby cannot push the bottle away. Hold them for every feed.
    hints:
      - The milk keeps flowing.
      - Can the baby stop it?
      - Think of the airway.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice on teeth.
    text: Start brushing at the [first tooth|first birthday|age of three]. After brushing, [spit|rinse|have juice].
    explanation: Not rinsing leaves fluoride on the teeth.
    hints:
      - Any tooth can decay.
      - Fluoride should stay on.
      - Water washes it off.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: What must be true while children eat?
    options:
      - They are sitting down
      - An adult can see and hear them
      - They may swap food: Swapping can cause an allergic reaction.
      - A paediatric first aider is in the room
      - They must finish everything: clean-plate
    explanation: These rules guard against choking and allergy.
    hints:
      - Think about choking.
      - Think who is there.
      - Three are right.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which two snacks are unsafe for children aged 3?
    text: '[Monday is whole grapes.] Tuesday is thin slices of melon. Wednesday is strips of toast. Thursday is plain yoghurt. [Friday is marshmallows.]'
    explanation: Both can plug a child's airway.
    hints:
      - Think round.
      - Think sticky.
      - Thin pieces are safer.
  - id: s3
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Give no honey under the age of [1]. Give no whole nuts under the age of [5]. Cut grapes [lengthways|into rounds].
    explanation: Honey can make babies ill. Nuts and grapes can choke.
    hints:
      - Honey is a risk to babies.
      - Nuts are a risk through the early years.
      - Avoid round shapes.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Sort these mealtime habits.
    groups:
      Good:
        - Eating with the children
        - Offering a refused food another day
        - Letting a full child stop
      Poor:
        - Pudding as a prize
        - Squash in a bottle
        - Propping up a baby's bottle
    explanation: Be a model, keep offering and use no pressure.
    hints:
      - Think about pressure.
      - Think about teeth and choking.
      - Three are good.
  - id: s5
    type: order
    difficulty: 2
    prompt: Put these allergy steps in order.
    items:
      - Ask the parents before the child starts
      - Share the details with all staff
      - Check the plate before serving
      - Watch the child during the meal
    explanation: Know, share, check and watch.
    hints:
      - Start before the first day.
      - Staff need to know before they cook.
      - Watching is last.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: A child chokes briefly on melon, and coughs it out. What should follow?
    options:
      - Nothing, as it cleared: The next child may not clear it.
      - Record what happened
      - Look at how the melon was cut
      - Tell the parents
      - Tell the child off: It is not the child's fault.
    explanation: Records help the setting to prevent the next one.
    hints:
      - Who should know?
      - What can be learned?
      - Three are right.
