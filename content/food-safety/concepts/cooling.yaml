label: Cool and reheat safely
builds: [store-food]
summary: Move cooked food through the danger zone quickly, and reheat it thoroughly only once.
related: [temperature, cooking, bacteria, haccp]
glossary:
  - word: Blast chiller
    meaning: A machine that cools food quickly with very cold air.
  - word: Bain-marie
    meaning: A hot water bath that keeps food hot.
  - word: Cold spot
    meaning: A part of microwaved food that has not heated.
misconceptions:
  - id: reheat-rescues
    name: Reheating makes any food safe
    repair: Some toxins survive heat. Food that cooled badly must be thrown away.
  - id: hot-in-fridge
    name: Put the hot pan straight in the fridge
    repair: A large, hot pan cools slowly and warms other food. Divide it and cool it first.
lessons:
  - id: cool
    title: Cooling food quickly
    askedAs: hot food in the fridge, leftovers, leave out overnight, rice
    blocks:
      - type: explanation
        heading: Into the fridge within 90 minutes
        text: |-
          Spores can survive cooking. If food cools slowly, they become active bacteria and multiply.

          Cool food as fast as you can. Most kitchens aim to have it in the fridge **within 90 minutes**. For **rice**, aim for **one hour**, and use it within a day.

          To speed up cooling:

          - divide food into small, **shallow** portions
          - stand the container in **iced water** and stir
          - use a **blast chiller**, if you have one.

          Protect the food while it cools. Then cover it, label it and chill it. Never put a large, hot pan in the fridge. It warms the other food.
        plain:
          - Spores can survive cooking. They grow if food cools slowly.
          - Aim to cool food and put it in the fridge within 90 minutes.
          - Cool rice within one hour. Use it within a day.
          - Divide food into small, shallow portions.
          - You can also stand the container in iced water and stir, or use a blast chiller.
          - Protect the food while it cools. Then cover it, label it and chill it.
          - Do not put a large, hot pan in the fridge. It warms the other food.
        anotherWay: Tea in a full pot stays hot for a long time. Tea spilt in a saucer is cold in two minutes. Heat escapes from the surface, so a thin layer cools fastest. Make your stew like the saucer, not like the pot.
      - type: diagram
        diagram:
          kind: comparison
          title: What changes the speed of cooling
          columns:
            - heading: Fast
              tone: good
              points: [Shallow trays, Small pieces, Iced water, Stirring]
            - heading: Slow
              tone: danger
              points: [One deep pan, A whole joint, A warm room, No stirring]
        caption: The centre of a deep pan can stay in the danger zone all night.
      - type: example
        heading: Ten litres of curry
        situation: Anjali cooks for a day centre in Coventry. At 2 pm she finishes a large pan of curry for tomorrow.
        steps:
          - She works out her deadline. 2 pm + 90 minutes = 3.30 pm.
          - She divides the curry between four clean, shallow trays.
          - She stands the trays in iced water, away from raw food. She stirs them often.
          - At 3 pm her probe shows that the curry is cold. She covers and labels the trays.
        result: The curry is in the fridge 30 minutes before her deadline.
      - type: task
        heading: Plan a fast cool
        instruction: Imagine that you have just cooked a big pan of chilli. Choose the containers in your kitchen that would cool it fastest. Then look at the clock and work out your deadline.
        lookFor:
          - You chose wide, shallow containers.
          - You thought of a way to use cold water or ice.
          - Your deadline is no more than 90 minutes from now.
      - type: question
        questionIds: [q1, q2, q3, q4, q5]
      - type: recap
        points:
          - Aim to cool food within 90 minutes, and rice within one hour.
          - Use shallow trays, iced water and stirring.
          - Keep large, hot pans out of the fridge.
  - id: reheat
    title: Reheating food
    askedAs: warm up again, twice, microwave, reheat rice, how many times
    blocks:
      - type: explanation
        heading: Steaming hot, and only once
        text: |-
          Reheating means cooking again, not just warming. Food must be **steaming hot all the way through**. Most kitchens check for **75°C for 30 seconds**. In **Scotland**, the law sets **82°C** for reheated food.

          Reheat food **only once**. Each trip through the danger zone lets bacteria multiply. Take out only what you need, and throw away reheated leftovers.

          Use an oven, hob or microwave. Microwaves leave **cold spots**, so stir the food and check several places. Never reheat in a holding unit, such as a bain-marie (hot water bath). It heats too slowly.

          Reheating cannot rescue badly cooled food, because some toxins survive heat.
        plain:
          - Reheat food until it is steaming hot all the way through.
          - Most kitchens check for 75°C for 30 seconds. In Scotland, the law says 82°C.
          - Reheat food only once. Take out only what you need. Throw away reheated leftovers.
          - Use an oven, hob or microwave.
          - Microwaves leave cold spots. Stir the food and check several places.
          - Do not reheat in a holding unit, such as a bain-marie (hot water bath). It is too slow.
          - Reheating does not make badly cooled food safe. Some toxins survive heat.
        anotherWay: Think of the danger zone as a busy road. Food crosses it when you cook it, again when you cool it, and again when you reheat it. Every crossing is a risk. So cross quickly, go all the way to the other side, and make no extra crossings.
      - type: diagram
        diagram:
          kind: steps
          title: The life of a dish made in advance
          steps:
            - label: Cook
              detail: Heat it right to the core.
            - label: Cool
              detail: Aim for 90 minutes or less.
            - label: Chill
              detail: Keep it at 5°C or colder.
            - label: Reheat once
              detail: Reach 75°C, or 82°C in Scotland.
            - label: Serve or throw away
              detail: It does not go back in the fridge.
        caption: The steps run in one direction. There is no second reheat.
      - type: example
        heading: A cold spot in the stew
        situation: Euan works in a café in Inverness. He reheats one portion of yesterday's stew in the microwave. The rest stays in the fridge.
        steps:
          - After two minutes, the edges are bubbling. The centre is only 54°C.
          - He stirs the stew and carries on heating it straight away.
          - He lets it stand, stirs it and probes three places with a disinfected probe.
          - The lowest reading is 84°C.
        result: Every part is hotter than Scotland's 82°C. Euan serves the stew at once.
      - type: question
        questionIds: [q6, q7, q8, q9]
      - type: recap
        points:
          - Reheat until steaming hot. Check for 75°C, or 82°C in Scotland.
          - Reheat only once.
          - A holding unit keeps food hot. It must not be used for reheating.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Why must cooked food be cooled quickly?
    options:
      - text: Fast cooling kills any bacteria in it
        feedback: Cold slows bacteria. It does not kill them.
      - text: Spores can grow while it is warm
        right: true
      - text: Fast cooling destroys any toxins
        feedback: Cooling can prevent toxins from forming, but it cannot destroy them.
      - text: Viruses multiply while it is warm
        feedback: Viruses do not multiply in food.
    explanation: Spores survive cooking. In warm food, they become active bacteria and multiply.
    hints:
      - Cooling food passes through the danger zone.
      - Ask what can still be alive after cooking.
      - Some bacteria have a tough resting form.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these help a large pan of soup to cool safely? Choose all that apply.
    options:
      - text: Pouring it into shallow trays
        right: true
      - text: Leaving it on the hob with the lid on
        feedback: The lid and the warm hob keep the heat in.
      - text: Standing the pan in iced water
        right: true
      - text: Putting it outside the back door
        feedback: Pests and dirt could get in, and the centre would still cool slowly.
      - text: Stirring it with a clean spoon
        right: true
    explanation: Shallow trays, iced water and stirring all help heat to escape, without exposing the soup to pests.
    hints:
      - The method must be both fast and clean.
      - Ask whether each one helps heat to leave the centre.
      - One choice traps heat. Another lets pests reach the soup.
  - id: q3
    type: number
    difficulty: 3
    prompt: Your kitchen's rule is to cool food and chill it within 90 minutes. A stew finished cooking at 1.45 pm. It is now 2.25 pm. How many minutes are left?
    answer: 50
    unit: minutes
    sum: 90 - (15 + 25)
    mistakes:
      - value: 40
        feedback: That is the time already used. Take it away from 90.
      - value: 80
        feedback: You used a limit of two hours. This kitchen's limit is 90 minutes.
    scaffold:
      diagram:
        kind: numberLine
        title: Minutes since cooking
        from: 0
        to: 90
        step: 30
        jumps:
          - from: 0
            to: 15
            label: To 2 pm
          - from: 15
            to: 40
            label: To now
      steps:
        - Count the minutes from 1.45 pm to 2 pm.
        - Add the minutes from 2 pm until now.
        - Take your total away from 90.
    explanation: The stew has been cooling for 15 + 25 = 40 minutes. 90 − 40 = 50 minutes are left.
    hints:
      - First find how long the stew has been cooling.
      - Count up to 2 pm, then on to now. Subtract the total from 90.
      - So far, 40 minutes have passed.
  - id: q4
    type: chooseOne
    difficulty: 1
    prompt: Why should you not put a large pan of hot stock straight into the fridge?
    options:
      - text: It would warm the other food inside
        right: true
      - text: It would cool down too quickly
        feedback: Fast cooling is good. A large pan cools slowly, even in a fridge.
      - text: It would lose most of its flavour
        feedback: The problem is safety, not flavour.
      - text: The cold would wake up its spores
        feedback: Spores become active in warmth, not in cold.
    explanation: A large, hot pan can raise the fridge's temperature and put other food in the danger zone.
    hints:
      - Think about where the heat goes.
      - Ask what else is inside the fridge.
      - Picture the cream on the next shelf.
  - id: q5
    type: chooseOne
    difficulty: 3
    prompt: A large cooked ham takes four hours to cool. The pub has no blast chiller. What is the best change?
    options:
      - text: Wrap it tightly in foil as it cools
        feedback: Foil keeps the heat in.
      - text: Cook it for longer to kill spores
        feedback: Spores can survive normal cooking, even when it is longer.
      - text: Cut it into smaller pieces first
        right: true
      - text: Let it cool in the oven overnight
        feedback: It would stay in the danger zone for even longer.
    explanation: Heat escapes faster from small pieces, because the centre of each is nearer to the surface.
    hints:
      - Think about why the centre stays warm.
      - Recall why shallow trays work for soup. Use the same idea.
      - The heat needs a shorter way out.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: What should happen to reheated food that is left over at the end of service?
    options:
      - text: It should be chilled and reheated tomorrow
        feedback: Food should be reheated only once.
      - text: It should be frozen for another week
        feedback: It would then need a second reheat.
      - text: It should be mixed into a fresh batch
        feedback: This would put the whole fresh batch at risk.
      - text: It should be put in the food waste
        right: true
    explanation: Reheat food only once. Each extra trip through the danger zone lets bacteria multiply.
    hints:
      - Count how often this food has passed through the danger zone.
      - Recall how many times food may be reheated.
      - It has already had its only reheat.
  - id: q7
    type: match
    difficulty: 2
    prompt: A canteen makes soup one day and serves it the next. Match each job to the right equipment.
    pairs:
      - left: Cooling it quickly
        right: Blast chiller
      - left: Storing it overnight
        right: Fridge
      - left: Reheating it
        right: Hob
      - left: Keeping it hot on the counter
        right: Bain-marie
    explanation: A blast chiller and a hob change temperature quickly. A fridge and a bain-marie only keep it steady.
    hints:
      - Two jobs are cold and two are hot.
      - Ask whether each job changes the temperature or keeps it steady.
      - A bain-marie heats too slowly for reheating.
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: A bowl of risotto is bubbling at the edges after one minute in the microwave. What should you do next?
    options:
      - text: Serve it while it is still bubbling
        feedback: The middle may still be cold.
      - text: Stir it and probe it in several places
        right: true
      - text: Probe it where it is bubbling most
        feedback: That is the hottest part. You need to find the coldest.
      - text: Feel whether the bowl is hot enough
        feedback: The bowl can be hot while some of the food is cold.
    explanation: Microwaves heat unevenly. Stirring spreads the heat, and several readings reveal any cold spots.
    hints:
      - Think about how evenly a microwave heats.
      - Ask which check would find the coldest part.
      - One reading from the edge is not enough.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Carla moves from a kitchen in London to one in Glasgow. She reheats soup that was made there yesterday. It reaches 76°C. What should she do?
    options:
      - text: Keep heating it until it reaches 82°C
        right: true
      - text: Serve it, because it is hotter than 75°C
        feedback: That is enough in England. Scottish law sets a higher temperature.
      - text: Serve it, because it is hotter than 63°C
        feedback: 63°C is the limit for holding food, not for reheating it.
      - text: Cool it and then reheat it to 82°C
        feedback: That would be a second reheat. She can simply continue heating.
    explanation: Glasgow is in Scotland, where the law sets 82°C for reheated food.
    hints:
      - Notice where Carla works now.
      - Recall which UK nation has its own rule for reheating.
      - The soup is not yet hot enough for Scotland, and it is still on the heat.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How soon should cooked rice be cooled and put in the fridge?
    options:
      - Within one hour
      - Within four hours: Toxins can form by then.
      - By the end of the shift: That could be many hours.
      - By morning: That is far too long.
    explanation: Spores in rice grow quickly, so cool it within one hour.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the best way to cool a large pot of soup?
    options:
      - Leave it on the hob with its lid on: The lid keeps heat in.
      - Divide it into shallow trays
      - Stand it outside in the cold air: Pests could reach it.
      - Put the whole pot in the fridge: It warms the other food.
    explanation: Shallow portions lose heat fastest.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How often may cooked food be reheated?
    options:
      - Twice: Each time adds risk.
      - Once each day: Each time adds risk.
      - Only once
      - Until its use-by date: The date does not allow that.
    explanation: Each reheating takes food through the danger zone again.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A cook puts cold curry into a bain-marie to warm up for lunch. What is wrong with this?
    options:
      - It will dry the curry out: That harms only its quality.
      - It gets too hot: It is not hot enough.
      - It uses too much power: Cost is not the danger.
      - It heats too slowly
    explanation: A holding unit keeps food hot. Reheat the food first.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: In Scotland, how hot must reheated food be?
    options:
      - At least 82°C
      - At least 63°C: That is for hot holding.
      - At least 70°C: Scotland asks for more.
      - At least 75°C: Scotland asks for more.
    explanation: Scottish law sets 82°C for reheating.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A cooked lasagne was left on a worktop all night to cool. What should you do?
    options:
      - Reheat it until it steams: Toxins can survive heat.
      - Throw it away
      - Chill it now: Chilling does not undo the harm.
      - Taste a little first: Unsafe food can taste normal.
    explanation: Toxins may have formed, and reheating may not destroy them.

  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Aim to have cooked food in the fridge within [90] minutes. Reheat it only [once|twice|three times].
    explanation: Both limit time in the danger zone.
    hints:
      - It is an hour and a half.
      - Change that to minutes.
      - Each reheat adds risk.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Does each cool food quickly?
    groups:
      Quick: [Shallow trays, Iced water, Stirring]
      Slow: [One deep pan, A whole joint]
    explanation: Heat escapes faster from small, shallow portions.
    hints:
      - Think about depth.
      - Think about size.
      - Three are quick.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You have a large pan of hot stew for tomorrow. What do you do?
    options:
      - Put the whole pan in the fridge now: hot-in-fridge
      - Leave it on the hob until the morning: Bacteria would multiply all night.
      - Divide it into shallow trays
      - Wrap it in towels: That keeps the heat in.
    explanation: Cool it quickly, and then chill it.
    hints:
      - The centre holds heat.
      - Protect the fridge.
      - Spread it out.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Curry was left out all night. A cook says, “I will boil it hard.” What is true?
    options:
      - Boiling will make it safe again: reheat-rescues
      - It is safe if it still smells good: Toxins have no smell.
      - It needs to be frozen first: Freezing does not remove toxins.
      - It must be thrown away
    explanation: Toxins may have formed, and can survive boiling.
    hints:
      - What grew overnight?
      - What did it leave?
      - Heat may not help.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Jo takes one portion of soup out of the fridge. [She warms it from cold in the bain-marie.] She stirs it so that the heat spreads evenly. She checks its temperature with a clean probe.
    explanation: A holding unit heats too slowly.
    hints:
      - Think about speed.
      - What is that unit for?
      - Use a hob instead.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: How do you reheat safely in a microwave?
    options:
      - Get it steaming all through
      - Stop when the edge is warm: The middle may be cold.
      - Stir the food
      - Check several places
    explanation: Microwaves leave cold spots.
    hints:
      - It heats unevenly.
      - Warm is not enough.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: How hot should reheated food be?
    options:
      - text: Warm enough to eat comfortably
        feedback: Comfortably warm food is still in the danger zone.
      - text: Bubbling around the outside edge
        feedback: The centre may still be cold.
      - text: Steaming all the way through
        right: true
      - text: Brown and crisp on the top
        feedback: The top says nothing about the centre.
    explanation: Every part must be hot enough to kill bacteria.
    hints:
      - Reheating means cooking again.
      - Ask what each sign says about the centre.
      - No part can be left cool.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A takeaway cooks rice at 3 pm to fry that evening. What is the safest way to keep it?
    options:
      - text: Spread it out and chill it within an hour
        right: true
      - text: Leave it in the rice cooker, switched off
        feedback: The cooker would keep it in the danger zone for hours.
      - text: Cover it and leave it next to the wok
        feedback: A cover does not stop spores in the rice from growing.
      - text: Pack it hot into one deep tub in the fridge
        feedback: The centre would cool slowly, and the fridge would get warmer.
    explanation: Rice can hold spores that survive cooking. Cool it in a thin layer and chill it within one hour.
    hints:
      - Rice can hold spores.
      - Ask how long the centre stays warm with each method.
      - A thin layer cools fastest.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A new assistant pours cold gravy into a bain-marie to heat it for lunch. What is the problem?
    options:
      - text: The gravy will boil too quickly
        feedback: A bain-marie gives only gentle heat.
      - text: The gravy will take too long to get hot
        right: true
      - text: The gravy needs to stand out first
        feedback: That would add more time in the danger zone.
      - text: The steam will add bacteria to it
        feedback: Steam does not carry bacteria into food.
    explanation: Slow heating keeps food in the danger zone. Reheat gravy on the hob, then move it to the bain-marie.
    hints:
      - Recall what a bain-marie is designed to do.
      - Think about the gravy's journey through the danger zone.
      - Holding equipment gives only gentle heat.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A bistro has twelve chilled portions of moussaka, made yesterday. It expects to sell about four tonight. Which plan is safe and wastes least?
    options:
      - text: Reheat all twelve and chill the unsold ones
        feedback: The unsold portions could not be reheated again.
      - text: Keep four on the worktop, ready to reheat
        feedback: They would sit in the danger zone all evening.
      - text: Warm all twelve slightly and finish to order
        feedback: Slightly warm food is ideal for bacteria.
      - text: Keep them chilled and reheat each one to order
        right: true
    explanation: Each portion stays cold until it is needed and is reheated only once.
    hints:
      - Think about the portions that are not sold.
      - For each plan, ask where the food waits.
      - Take from the fridge only what you need.
  - id: s5
    type: order
    difficulty: 1
    prompt: Put the life of a batch of soup in order.
    items: [Cook it, Cool it quickly, Chill it, Reheat it once, Throw away what is left]
    explanation: The steps run one way.
    hints:
      - Cool before the fridge.
      - Reheat after storing.
      - Nothing goes back.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the rules for rice.
    text: Aim to cool it within [one hour|four hours|a night]. Use it within [a day|a week|a month]. Reheat it until it is [steaming hot|warm|soft].
    explanation: Rice can hold spores, so its limits are tight.
    hints:
      - It is quicker than other food.
      - It does not keep long.
      - Reheating is cooking again.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Pip slices the joint to cool it faster. She labels the slices and puts them in the fridge. [The next day, she reheats the slices to 50°C.] [She chills the leftovers to reheat again.]
    explanation: Reheat thoroughly, and only once.
    hints:
      - Check the temperature.
      - Count the reheats.
      - The cooling was good.
  - id: s8
    type: sort
    difficulty: 2
    prompt: Can you reheat food in each?
    groups:
      'Yes': [An oven, A pan on the hob, A microwave]
      'No': [A bain-marie, A hot display cabinet]
    explanation: Holding units only keep hot food hot.
    hints:
      - Which heat quickly?
      - Which only hold?
      - Three can reheat.
