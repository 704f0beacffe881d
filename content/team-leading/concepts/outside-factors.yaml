label: Respond to the wider world
summary: See how the economy, society and the environment affect a team, and manage their effects.
builds: [manage-risks, adapt-to-change]
related: [role-strategy, leading-change]
glossary:
  - word: PESTLE
    meaning: Political, economic, social, technological, legal and environmental factors.
  - word: Inflation
    meaning: A general rise in prices.
  - word: Sustainability
    meaning: Meeting today's needs without harming people in the future.
  - word: Net zero
    meaning: Adding no more greenhouse gas to the air than is taken out.
  - word: Emissions
    meaning: Gases released into the air.
  - word: SWOT
    meaning: 'A way to review a team or plan: Strengths, Weaknesses, Opportunities, Threats.'
misconceptions:
  - id: cannot-plan
    name: If I cannot control it, I cannot plan for it
    repair: You cannot stop an outside change. You can see it coming and prepare the team.
  - id: recycle-first
    name: Recycling is the best way to deal with waste
    repair: It is better not to make the waste. Prevent first, then reuse, then recycle.
lessons:
  - id: pestle
    title: What is changing around you
    askedAs: economy, outside
    blocks:
      - type: explanation
        heading: Inside and outside
        text: |-
          **Internal** factors come from inside the organisation, such as staffing or old equipment. **External** factors come from outside. **PESTLE** lists six kinds.

          - **Political** factors are government choices, such as funding. **Economic** ones include prices, interest rates and unemployment.
          - **Social** factors are how people live, such as an ageing population. **Technological** ones are new tools.
          - **Legal** factors are new laws. **Environmental** ones include heatwaves and floods.

          When prices rise, costs go up and customers have less to spend. Higher interest rates make loans dearer. Low unemployment makes hiring harder.

          For each factor, ask how likely it is, what it would do to your team, and what you can prepare.
        plain:
          - A factor is something that affects your work. Internal factors are inside the organisation. External factors are outside it.
          - PESTLE names six external kinds. Political means government choices. Economic means prices, interest rates and jobs.
          - Social means how people live. Technological means new tools.
          - Legal means new laws. Environmental means things such as heat and floods.
          - When prices rise, your costs rise and customers can buy less. When interest rates rise, loans cost more.
          - When few people are out of work, it is harder to find staff.
          - For each factor, ask three questions. How likely is it? What would it do to the team? How can we prepare?
        anotherWay: A gardener cannot control the weather, but still reads the forecast. If frost is coming, she covers the plants. PESTLE is a forecast with six headings, so that you do not watch only one part of the sky.
      - type: diagram
        diagram:
          kind: table
          title: PESTLE for a care home
          rows:
            - Factor | Example
            - Political | Council funding is cut
            - Economic | Food prices rise
            - Social | More people live past 90
            - Technological | Records go digital
            - Legal | Dismissal law changes
            - Environmental | Summers get hotter
        caption: A list is useful only when it leads to an action.
      - type: example
        heading: A new warehouse next door
        situation: Few people in town are out of work. A new warehouse is offering higher pay. Bev leads a laundry team.
        steps:
          - 'She sees an economic factor: her staff have more choice of jobs.'
          - She cannot set pay, so she asks what else matters. They want rotas earlier.
          - She publishes rotas a month ahead, and gives her manager the local pay figures.
        result: One person leaves. She had feared losing five.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - PESTLE lists six kinds of outside change.
          - Work out the effect on your team.
          - Prepare for what you cannot control.
  - id: sustainability
    title: Sustainability and net zero
    askedAs: green, carbon
    blocks:
      - type: explanation
        heading: Use less, and measure it
        text: |-
          **Sustainability** means meeting today's needs without harming people in the future.

          Burning fuel releases greenhouse gases, which warm the climate. **Net zero** means adding no more of them than are taken out. The UK's legal target is **2050**.

          Organisations act because of law, cost and customers. Large buyers often ask suppliers for a carbon plan.

          A team affects energy, travel, materials and waste. Measure first, and start with the biggest source.

          For waste, the order is **prevent, reuse, recycle, recover energy, dispose**.

          Never save energy at the cost of safety. Make no green claim that you cannot prove.
        plain:
          - Sustainability means getting what we need now without harming people in the future.
          - Burning fuel makes greenhouse gases. These gases make the world warmer.
          - Net zero means that we add no more of these gases than we remove. UK law says to reach this by 2050.
          - Organisations act because of the law, to save money and because customers ask.
          - Measure your team's energy, travel, materials and waste. Reduce the biggest source first.
          - It is best to make no waste. Next best is to reuse it, then to recycle it, then to burn it for energy. Throwing it away is last.
          - Never make work unsafe to save energy. Say that something helps the environment only if you can prove it.
        anotherWay: Picture a bath with the tap running and the plug out. The level stops rising when water comes in no faster than it drains. That is net zero. The drain is small, so most of the work is turning down the tap.
      - type: diagram
        diagram:
          kind: steps
          title: The waste hierarchy
          steps:
            - label: Prevent
              detail: Do not make the waste
            - label: Reuse
              detail: Use the thing again
            - label: Recycle
              detail: Make it into something new
            - label: Recover
              detail: Burn it for energy
            - label: Dispose
              detail: Landfill, as a last resort
        caption: Start with the first step. It usually saves the most money too.
      - type: example
        heading: Forty sandwiches
        situation: Ola's café throws away 40 sandwiches a week. Someone suggests recyclable wrappers.
        steps:
          - Ola records the waste for two weeks. Most is on Mondays and Fridays.
          - Prevention comes before recycling, so the team makes fewer on those days.
          - She measures again, and checks that customers can still get lunch.
        result: Waste falls to 12 a week. She reports that figure, and claims no more.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Net zero balances gases added with gases removed.
          - Prevent waste before you recycle it.
          - Measure, act and measure again.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each factor internal or external?
    groups:
      Internal: [Our ovens are old, Two of our staff are retiring]
      External: [Fuel prices rise, A new law begins, A rival opens]
    explanation: External factors come from outside the organisation.
    hints:
      - Ask where the change comes from.
      - Is it about this organisation alone?
      - Outside changes affect other firms too.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each change to its PESTLE heading.
    pairs:
      - Interest rates rise: Economic
      - More people live alone: Social
      - AI tools become common: Technological
      - Floods become more frequent: Environmental
    explanation: The headings help you to look in each direction.
    hints: [Ask where the change comes from., Money matters are economic., How people live is social.]
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the effects.
    text: When inflation is high, supplies cost [more|less]. When unemployment is low, hiring is [harder|easier]. When interest rates rise, loans are [dearer|cheaper].
    explanation: Each reaches a team through its budget or its staffing.
    hints:
      - Ask where the change comes from.
      - Inflation is a rise in prices.
      - Low unemployment means that few people need a job.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A heatwave is forecast for next week. Your team works outdoors. What is the best response?
    options:
      - Plan earlier starts, shade and water
      - Nothing, as the weather is outside your control: cannot-plan
      - Add it to a PESTLE list for the yearly review: A list needs an action.
      - Wait for a complaint: Someone could be ill by then.
    explanation: You can manage the effect, though not the cause.
    hints:
      - Ask where the change comes from.
      - It is likely, and it could do harm.
      - What can you arrange this week?
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Net zero means that gases added are [balanced by|double|hidden from] those removed. The UK's legal target is [2050|2030|2100].
    explanation: It needs deep cuts, with the rest removed.
    hints:
      - Think about what uses the most.
      - Think of the bath.
      - The target is the middle of this century.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put these ways to deal with boxes in order, best first.
    items: [Order goods with no box, Use each box again, Recycle the boxes, Send them to landfill]
    misconception: recycle-first
    explanation: Prevent, reuse, recycle and only then dispose.
    hints:
      - Think about what uses the most.
      - The best waste is none.
      - Recycling uses more energy than reusing.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: An office prints 500 pages a day that nobody reads. What is best?
    options:
      - Put a recycling bin by the printer: recycle-first
      - Stop printing those pages
      - Change to recycled paper: It is still wasted.
      - Put up a green poster: That changes nothing by itself.
    explanation: Prevention saves the paper, the ink and the money.
    hints:
      - Think about what uses the most.
      - Recall the first step of the hierarchy.
      - Is the printing needed at all?
  - id: q8
    type: tap
    difficulty: 3
    prompt: Which claim should be cut from this report?
    text: We joined two delivery rounds. Fuel use fell from 200 to 170 litres a week. [Our deliveries now do no harm to the planet.] We will measure again in June.
    explanation: The figures show a cut, and no more than that.
    hints:
      - Think about what uses the most.
      - Check each claim against the figures.
      - The vans still burn fuel.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are headings in PESTLE? Choose all that apply.
    options:
      - Social
      - Tactical: The T is for technological.
      - Political
      - Legal
      - Personal: The P is for political.
    explanation: The others are economic, technological and environmental.
    hints:
      - Ask where the change comes from.
      - Follow it through to costs, customers and staff.
      - You cannot stop an outside change, but you can prepare.
  - id: z2
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put this chain of effects in order.
    items:
      - Prices rise across the country
      - Families have less to spare
      - Fewer people eat out
      - The café needs fewer evening shifts
    explanation: A national change reaches the rota.
    hints:
      - Ask where the change comes from.
      - Follow it through to costs, customers and staff.
      - You cannot stop an outside change, but you can prepare.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence manages an external factor?
    text: Rail strikes are planned for May. Half of the team comes by train. [We have arranged car sharing for those days.] It is very annoying.
    misconception: cannot-plan
    explanation: The others only describe it.
    hints:
      - Ask where the change comes from.
      - Follow it through to costs, customers and staff.
      - You cannot stop an outside change, but you can prepare.
  - id: z4
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each action to its step.
    pairs:
      - Cooking only what will sell: Prevent
      - Refilling a bottle: Reuse
      - Melting cans to make new ones: Recycle
      - Burying rubbish: Dispose
    explanation: The earlier steps are better.
    hints:
      - Think about what uses the most.
      - Not making waste is better than dealing with it.
      - Measure before and after, and claim only what you can show.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which are sensible ways to cut a team's emissions? Choose all that apply.
    options:
      - Planning shorter routes
      - Meeting by video instead of driving
      - Turning off emergency lighting: Never trade safety for energy.
      - Turning off idle machines
    explanation: Cut waste, and keep safety.
    hints:
      - Think about what uses the most.
      - Not making waste is better than dealing with it.
      - Measure before and after, and claim only what you can show.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A team's emissions are 70% vans, 20% heating, 8% lighting and 2% paper. Where should it start?
    options:
      - Printing less: Paper is the smallest source.
      - New light bulbs: Lighting is a small share.
      - Planning van routes
      - Turning down the heating: That helps, but vans are far larger.
    explanation: Start with the biggest source.
    hints:
      - Think about what uses the most.
      - Not making waste is better than dealing with it.
      - Measure before and after, and claim only what you can show.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each change to its PESTLE heading.
    pairs:
      - A new government changes its spending plans: Political
      - A new Act covers harassment: Legal
      - The population gets older: Social
      - Inflation rises: Economic
    explanation: Each is outside the organisation's control.
    hints:
      - Ask where the change comes from.
      - Follow it through to costs, customers and staff.
      - You cannot stop an outside change, but you can prepare.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Local unemployment is very low. What is likely? Choose all that apply.
    options:
      - Staff find other jobs more easily
      - Keeping staff matters less: It matters more.
      - Vacancies fill faster: Fewer people are looking.
      - Fewer people apply for your jobs
      - There is pressure to raise pay
    explanation: Workers have more choice.
    hints:
      - Ask where the change comes from.
      - Follow it through to costs, customers and staff.
      - You cannot stop an outside change, but you can prepare.
  - id: s3
    type: match
    difficulty: 3
    prompt: Match each factor to a team leader's response.
    pairs:
      - Materials cost more: Cut waste
      - More customers order online: Train staff on web orders
      - The road often floods: Agree a backup route
      - Our only expert is retiring: Have her train a colleague
    explanation: Turn each factor into an action.
    hints:
      - Ask where the change comes from.
      - Follow it through to costs, customers and staff.
      - You cannot stop an outside change, but you can prepare.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Why do organisations cut their emissions? Choose all that apply.
    options:
      - Net zero bans all energy use: It is about balance.
      - It removes the need for safety rules: Safety still comes first.
      - Buyers ask for it
      - Laws and national targets
      - It can lower costs
    explanation: Law, cost and customers all push the same way.
    hints:
      - Think about what uses the most.
      - Not making waste is better than dealing with it.
      - Measure before and after, and claim only what you can show.
  - id: s5
    type: order
    difficulty: 2
    prompt: Put a team's energy project in order.
    items:
      - Measure what is used now
      - Find the biggest source
      - Make a change
      - Measure again
      - Report the real saving
    explanation: You need a baseline to show a saving.
    hints:
      - Think about what uses the most.
      - Not making waste is better than dealing with it.
      - Measure before and after, and claim only what you can show.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Sort these claims.
    groups:
      Can be checked: [We cut waste from 9 bags to 6, We drove 300 fewer miles in May]
      Too vague to prove: [We are a totally green team, Our service is kind to nature, We are eco-friendly]
    explanation: A sound claim has a measure.
    hints:
      - Think about what uses the most.
      - Not making waste is better than dealing with it.
      - Measure before and after, and claim only what you can show.
