label: Work with stakeholders and other teams
summary: Find who is affected by your work, keep them involved, and make handovers between teams work.
builds: [stakeholders, teamwork]
related: [influencing, conflict]
glossary:
  - word: Stakeholder
    meaning: Anyone who affects your work, or is affected by it.
  - word: Power
    meaning: How far someone can help or block the work.
  - word: Interest
    meaning: How much the work matters to someone.
  - word: Silo
    meaning: A team that works without thinking about other teams.
  - word: Handover
    meaning: The point where work passes to someone else.
misconceptions:
  - id: only-bosses
    name: Only powerful people are stakeholders
    repair: Anyone who is affected is a stakeholder. People with little power often know most about the problem.
  - id: own-target
    name: If my team hits its target, all is well
    repair: A team can hit its target and cause problems for the next one. Judge by the result for the customer.
lessons:
  - id: map
    title: Who needs to know
    askedAs: who counts, grid
    blocks:
      - type: explanation
        heading: Power and interest
        text: |-
          A **stakeholder** is anyone who affects your work or is affected by it. Some are internal, such as payroll. Some are external, such as suppliers.

          List them. Then judge each one's **power** over the work, and their **interest** in it.

          - With high power and high interest, **work closely** with them.
          - With high power and low interest, **keep them satisfied** with short updates.
          - With low power and high interest, **keep them informed**, and ask their views.
          - With low power and low interest, **monitor** them, because this can change.

          Ask what each one needs. Promise only what you can do, and give bad news early.
        plain:
          - A stakeholder is anyone who affects your work, or is affected by it. They can be inside your organisation (internal) or outside it (external).
          - List them. Power is how much each one can change the work. Interest is how much they care about it.
          - If power and interest are both high, work closely with them.
          - If power is high and interest is low, keep them satisfied. Send short updates.
          - If power is low and interest is high, keep them informed. Ask what they think.
          - If both are low, monitor them. This means checking sometimes for a change.
          - Ask what each one needs. Promise only what you can do. Tell them bad news early.
        anotherWay: Think of planning a wedding. You decide everything with your partner. The registrar can stop it, but wants only the forms. The guests care a lot and need the details. You would not send all of them the same messages.
      - type: diagram
        diagram:
          kind: table
          title: A stakeholder grid
          rows:
            - Power | Low interest | High interest
            - High | Keep satisfied | Work closely
            - Low | Monitor | Keep informed
        caption: The grid guides how you involve people. It does not say who matters as a person.
      - type: example
        heading: Moving the reception desk
        situation: Sunil is moving a clinic's reception desk.
        steps:
          - The practice manager pays for it and cares a lot. He meets her weekly.
          - The landlord could refuse, but has little interest. Sunil sends one clear plan.
          - Patients have little power, but it affects them. He asks for their views.
        result: A patient points out that the desk is too high for a wheelchair. Sunil changes it before it is built.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A stakeholder affects the work or is affected by it.
          - Involve each by their power and interest.
          - Give bad news early.
  - id: across-teams
    title: Working across teams
    askedAs: other departments
    blocks:
      - type: explanation
        heading: The customer sees one organisation
        text: |-
          Most work passes through several teams. Delays and errors gather at the **handovers** between them.

          A team in a **silo** thinks only of its own target. It can succeed while the organisation fails.

          Working across teams cuts repeated work, shares skills and solves problems sooner.

          Agree a **shared goal** that the customer would recognise.

          For each handover, agree **what** is passed on, **when**, and **who** owns it.

          When it goes wrong, visit the other team and ask what they need. If your targets clash, take it to your managers together.
        plain:
          - A handover is when work passes from one team to another. Many delays and errors happen then.
          - A team that cares only about its own target is said to work in a silo. This can harm the organisation.
          - Teams that work together repeat less work, share skills and solve problems sooner.
          - Agree one goal for both teams. Choose a goal that matters to the customer.
          - For each handover, agree what is passed on, when, and who is in charge of it.
          - If it goes wrong, ask the other team what they need.
          - If one team's target stops the other from meeting theirs, go to your managers together.
        anotherWay: In a relay, four fast runners can still lose by dropping the baton. Nobody wins a medal for their own part. So good teams practise the handover more than the running.
      - type: diagram
        diagram:
          kind: steps
          title: One order, four teams
          steps:
            - label: Sales
              detail: Takes the order
            - label: Warehouse
              detail: Picks and packs it
            - label: Transport
              detail: Delivers it
            - label: Accounts
              detail: Sends the bill
        caption: There are three handovers. The customer judges only the whole journey.
      - type: example
        heading: Fast packing, late vans
        situation: Tia's packers beat their target, but deliveries are late. She spends an hour with the drivers.
        steps:
          - She sees them sorting every parcel again, by route.
          - The two teams agree a shared goal of on-time deliveries.
          - Packers now stack by route by 7 am, and one person checks it.
        result: Packing takes ten minutes longer. The vans leave forty minutes earlier.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Problems gather at handovers.
          - Share a goal that matters to the customer.
          - Agree what, when and who.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort a shop team's stakeholders.
    groups:
      Internal: [The payroll team, The store manager, The night shift]
      External: [Customers, A supplier, The council]
    explanation: Internal stakeholders are part of the organisation.
    hints:
      - Ask who is affected, and who could block it.
      - Who employs each one?
      - Outsiders can be stakeholders too.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each stakeholder to the approach.
    pairs:
      - High power, high interest: Work closely
      - High power, low interest: Keep satisfied
      - Low power, high interest: Keep informed
      - Low power, low interest: Monitor
    explanation: More power and interest need more involvement.
    hints:
      - Ask who is affected, and who could block it.
      - Start with the two extremes.
      - People who care a lot want information.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You are changing the cleaning schedule. The cleaners have no say in the budget. How do you treat them?
    options:
      - Leave them out, as they have no power over it: only-bosses
      - Ask their views and keep them informed
      - Tell them on the day that it starts: They could not warn you of problems.
      - Let them set the budget: That is not their role.
    explanation: They are the most affected, and know the work.
    hints:
      - Ask who is affected, and who could block it.
      - How much does it matter to them?
      - Recall the patient and the desk.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: On Monday you learn that a client's Friday order will be late. What should you do? Choose all that apply.
    options:
      - Give a date that you can meet
      - Tell the client today
      - Promise Friday anyway: A broken promise costs more trust.
      - Ask which part they need most
      - Wait until Friday, in case things improve: They would have no time to adapt.
    explanation: Early, honest news lets people plan.
    hints:
      - Ask who is affected, and who could block it.
      - Imagine that you are the client.
      - What would help you to plan?
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The point where work passes between teams is a [handover]. A team that ignores the others works in a [silo].
    bank: [matrix, milestone]
    explanation: Silos cause poor handovers.
    hints:
      - Follow the work from start to finish.
      - One word describes passing something on.
      - The other is a tall, closed store.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: What should two teams agree about a handover? Choose all that apply.
    options:
      - Which team matters more: Both serve the same customer.
      - Who owns it
      - When it is passed on
      - What is passed on
    explanation: Clear handovers leave no gaps.
    hints:
      - Follow the work from start to finish.
      - Recall what the packers agreed.
      - There were three things.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Sales beats its target by promising dates that the workshop cannot meet. How is the organisation doing?
    options:
      - Well, because Sales is above its target: own-target
      - Well, if the workshop takes the blame: Blame does not deliver the order.
      - It makes no difference to the organisation: Late orders lose customers.
      - Badly, as customers are let down
    explanation: One team's success has harmed the whole.
    hints:
      - Follow the work from start to finish.
      - Look from the customer's side.
      - What do they receive?
  - id: q8
    type: order
    difficulty: 3
    prompt: Another team keeps sending you incomplete forms. Put your steps in order.
    items:
      - Ask them how the forms are filled in
      - Find the cause together
      - Agree what a complete form needs
      - Check in a month that it works
    explanation: Understand their work before you propose a fix.
    hints: [Follow the work from start to finish., Do not begin with the solution., End by checking.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: A stakeholder grid compares each person's [power|age|pay] with their [interest|skill|location].
    explanation: These two guide how you involve them.
    hints:
      - Ask who is affected, and who could block it.
      - Judge power and interest separately.
      - People need honest news in time to act on it.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A finance director must approve your project, but has little interest in the detail. What do you send?
    options:
      - Every working note, each day: Too much detail will be ignored.
      - Nothing at all: She could block it.
      - A short summary at key points
      - An invitation to all team meetings: That wastes her time.
    explanation: High power and low interest means keep satisfied.
    hints:
      - Ask who is affected, and who could block it.
      - Judge power and interest separately.
      - People need honest news in time to act on it.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A depot plans night deliveries. Who are its stakeholders? Choose all that apply.
    options:
      - The shops that receive the goods
      - The drivers
      - People who live next door
      - Only the directors: only-bosses
    explanation: All who are affected are stakeholders.
    hints:
      - Ask who is affected, and who could block it.
      - Judge power and interest separately.
      - People need honest news in time to act on it.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What can working across teams bring? Choose all that apply.
    options:
      - Less repeated work
      - Problems solved sooner
      - Shared skills
      - No need for owners: Each handover still needs an owner.
    explanation: Teams that talk waste less.
    hints:
      - Follow the work from start to finish.
      - Think about what the next team needs.
      - Judge by the result for the customer.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which goal could a kitchen and its waiting staff share?
    text: Plate each main dish within four minutes of its ticket arriving. Take each order in one minute. [Serve each table the right meal, hot, within 20 minutes.] Wash all pans by ten.
    explanation: It needs both teams, and the customer would recognise it.
    hints:
      - Follow the work from start to finish.
      - Think about what the next team needs.
      - Judge by the result for the customer.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Your target is low stock. The repair team's target needs many spare parts. Neither of you can change a target. What is best?
    options:
      - Take the clash to your managers together
      - Meet your own target, and let them manage theirs: own-target
      - Hide some spare parts from the stock count: That makes the records false.
      - Complain to your own staff about the repair team: The targets are the cause.
    explanation: Clashing targets need a decision from above.
    hints:
      - Follow the work from start to finish.
      - Think about what the next team needs.
      - Judge by the result for the customer.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put the steps of managing stakeholders in order.
    items:
      - List who is affected
      - Judge their power and interest
      - Plan how to involve each
      - Review as things change
    explanation: You cannot judge people whom you have not listed.
    hints:
      - Ask who is affected, and who could block it.
      - Judge power and interest separately.
      - People need honest news in time to act on it.
  - id: s2
    type: match
    difficulty: 2
    prompt: A school kitchen is changing its menu. Match each stakeholder to the approach.
    pairs:
      - The head, who decides and cares a lot: Work closely
      - A governor who can block it, but is rarely involved: Keep satisfied
      - Pupils, who eat it: Keep informed, and ask
      - The window cleaner: Monitor
    explanation: Use power and interest.
    hints:
      - Ask who is affected, and who could block it.
      - Judge power and interest separately.
      - People need honest news in time to act on it.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two actions will damage trust?
    text: Jo asked the client what mattered most. [She agreed a date that she knew was impossible.] She sent a short update each week. [She kept a delay quiet until the last day.]
    explanation: Promise only what you can do, and give bad news early.
    hints:
      - Ask who is affected, and who could block it.
      - Judge power and interest separately.
      - People need honest news in time to act on it.
  - id: s4
    type: sort
    difficulty: 1
    prompt: Sort these habits.
    groups:
      Working across teams: [Warning the next shift of a fault, Visiting the team that gets your work]
      Working in a silo:
        - Changing a shared form without asking
        - Keeping useful figures to yourselves
        - Saying "Not our problem"
    explanation: Think about who gets your work next.
    hints:
      - Follow the work from start to finish.
      - Think about what the next team needs.
      - Judge by the result for the customer.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each part of this handover agreement to its job.
    pairs:
      - A list of unfinished orders: What
      - By 1:45 pm each day: When
      - The early shift's leader: Who
      - Every order leaves on time: The shared goal
    explanation: A handover needs all of these.
    hints:
      - Follow the work from start to finish.
      - Think about what the next team needs.
      - Judge by the result for the customer.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two facts together show a silo?
    text: The ward has 20 beds. The pharmacy is downstairs. [The ward meets its target by sending all patients home at noon.] [The pharmacy gets no warning, so patients wait hours for medicine.]
    misconception: own-target
    explanation: One team's target is met at the patient's expense.
    hints:
      - Follow the work from start to finish.
      - Think about what the next team needs.
      - Judge by the result for the customer.
