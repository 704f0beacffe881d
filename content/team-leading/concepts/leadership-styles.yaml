label: Adapt leadership style
builds: [lead-team]
summary: Choose how to decide, and how much to direct, from the task, the person and the time available.
related:
  - self-awareness
  - delegation
  - team-development
glossary:
  - word: Autocratic
    meaning: The leader decides alone.
  - word: Democratic
    meaning: The leader involves the team in the decision.
  - word: Laissez-faire
    meaning: The leader leaves the decision to the team.
  - word: Situational leadership
    meaning: Changing how much you direct and support, to suit the person and the task.
  - word: Transformational leadership
    meaning: Leading by inspiring people with a shared aim, and helping them to grow.
misconceptions:
  - id: one-best-style
    name: One style is always best
    repair: Each style suits some situations. Look at the time, the risk and the person's skill at this task.
  - id: expert-at-all
    name: An expert needs no direction on any task
    repair: Skill belongs to a task. An expert at one job can be a beginner at another.
lessons:
  - id: who-decides
    title: Who should decide?
    askedAs: best style, bossy, strict or soft
    blocks:
      - type: explanation
        heading: Three ways to decide
        text: |-
          A team leader **manages** work by planning and checking it, and **leads** people by giving direction and earning their support. Kurt Lewin described three styles.

          - **Autocratic:** you decide. This suits emergencies and fixed rules.
          - **Democratic:** you involve the team. This suits times when they have useful knowledge and there is time to talk.
          - **Laissez-faire:** you leave it to them. This needs skilled people and a clear goal.

          You stay answerable for the result in every style. Lewin studied children's clubs in the 1930s, so his work cannot prove which style is best at work.
        plain:
          - Managing is planning and checking work. Leading is giving direction and earning support.
          - Autocratic means you decide. Use it for emergencies and fixed rules.
          - Democratic means you involve the team. Use it when they have useful knowledge and there is time.
          - Laissez-faire means the team decides. They need skill and a clear goal.
          - You always answer for the result.
          - Kurt Lewin described these styles after studying children's clubs in the 1930s. That cannot prove which is best at work.
        anotherWay: Forget the names for a moment and ask three questions. Is there a real choice? Is there time to talk? Who knows most? With no choice or no time, tell people what to do. If others know things that you do not, bring them into the decision.
      - type: diagram
        diagram:
          kind: comparison
          title: What each style gains and risks
          columns:
            - heading: Autocratic
              tone: caution
              points:
                - Fast and clear
                - Misses ideas
            - heading: Democratic
              tone: cool
              points:
                - More ideas and support
                - Takes time
            - heading: Laissez-faire
              tone: neutral
              points:
                - Frees experts
                - Beginners get lost
        caption: Every style has a cost. Choose the one whose cost you can accept today.
      - type: example
        heading: One shift, three styles
        situation: Amara leads a team in a Leicester warehouse. She faces three decisions on Tuesday.
        steps:
          - A rack starts to lean. There is no time to talk, so she orders everyone out of the aisle.
          - The packing area needs a new layout next month. The packers know the problems, so she works it out with them.
          - Two expert stock controllers must finish a count by Friday. She leaves the method to them.
        result: Amara changed her style because the time, risk and knowledge changed.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Choose a style from the time, the risk and who has the knowledge.
          - Do not offer a choice about a fixed rule.
          - You answer for the result in every style.
  - id: fit-the-person
    title: Fit the person and the task
    askedAs: new starter, experienced, adapt
    blocks:
      - type: explanation
        heading: Direction and support
        text: |-
          Hersey and Blanchard's **situational leadership** mixes direction (saying how) with support (listening and encouraging).

          - New and keen: **direct** with clear steps.
          - Still learning and discouraged: **coach** with steps and encouragement.
          - Skilled but unsure: **support**, with few instructions.
          - Skilled and confident: **delegate**, and agree when to review.

          Judge skill and confidence for **each task**. An expert at one job can be a beginner at another. Research gives only limited support to these exact matches. Use the model as a first guess. Then ask the person what helps, and watch the results.
        plain:
          - Situational leadership mixes direction (saying how) and support (listening and encouraging). Hersey and Blanchard created it.
          - Direct a keen beginner with clear steps.
          - Coach a discouraged learner with steps and encouragement.
          - Support a skilled but unsure person. Give few instructions.
          - Delegate to a skilled, confident person. Agree when to review.
          - Judge skill and confidence again for each task.
          - Evidence for the model is limited. Ask the person what helps, and watch the results.
        anotherWay: Think of learning to drive. At first you need every step. After some bad lessons you need steps and reassurance. Near the test you mainly need belief. Then you drive alone. But put you in a lorry, and you need every step again.
      - type: diagram
        diagram:
          kind: steps
          title: Four levels of help
          steps:
            - label: Direct
              detail: High direction, low support
            - label: Coach
              detail: High direction, high support
            - label: Support
              detail: Low direction, high support
            - label: Delegate
              detail: Low direction, low support
        caption: Direction falls as skill grows. Support rises when confidence is low. In this model, "coach" includes giving instructions.
      - type: example
        heading: An expert becomes a beginner
        situation: Gareth has run a Swansea surgery's reception for nine years. He is keen to try a booking system that he has never used. Nisha is his team leader.
        steps:
          - He is skilled and confident with patients, so Nisha leaves that work to him.
          - He is new to the system, so she shows him each step.
          - After a week she asks what help he still wants, and checks his bookings.
        result: The same person needed two styles on the same day.
      - type: task
        heading: Map your own needs
        instruction: Write down one task that you do well and one that is new to you. Rate your skill and confidence for each. Choose the style that would help.
        lookFor:
          - You rated skill and confidence separately.
          - Low skill led to more direction.
          - Low confidence led to more support.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Low skill needs direction. Low confidence needs support.
          - Judge each task separately.
          - The model is a first guess, so check it with the person.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each leadership style to how the decision is made.
    pairs:
      - left: Autocratic
        right: The leader decides alone
      - left: Democratic
        right: The leader and team work it out
      - left: Laissez-faire
        right: The team decides alone
    explanation: The three styles differ in how much of the decision the leader keeps.
    hints:
      - Think about who helps to decide.
      - Order the styles from most leader control to least.
      - Autocratic has the most leader control. Laissez-faire has the least.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Which activity is leading, rather than managing?
    options:
      - text: Ordering stock for Friday
        feedback: Arranging resources is managing.
      - text: Planning next month's rota
        feedback: Organising who works when is managing.
      - text: Checking the weekly timesheets
        feedback: Checking records controls the work, so it is managing.
      - text: Winning support for a new goal
        right: true
    explanation: Leading gives direction and earns support. Managing plans and checks work. A team leader does both.
    hints:
      - One is about work and one is about people.
      - Set aside anything that is planning or checking.
      - Look for the activity that changes what people want to do.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Tom smells gas in the hotel kitchen that he leads. His chefs are very experienced. Which approach fits?
    options:
      - text: Give direct instructions at once
        right: true
      - text: Trust each chef to act alone
        feedback: Even experts need one clear direction in an emergency.
      - text: Ask each chef for a view first
        feedback: Gathering views takes time, and an emergency allows none.
      - text: Agree a plan by a quick vote
        feedback: The emergency procedure is fixed, so there is nothing to vote on.
    explanation: High risk and no time call for an autocratic style, however skilled the team is.
    hints:
      - Think about time and risk.
      - Ask whether there is a real choice to discuss.
      - An emergency needs the fastest, clearest style.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A care home has a new, compulsory way to record medicines. Staff may choose when in the week to be trained. What should their leader consult them about?
    options:
      - text: The recording method only
        feedback: The method is compulsory. Asking suggests a choice that does not exist.
      - text: The training times only
        right: true
      - text: Both the method and the times
        feedback: This sounds inclusive, but staff cannot change the method.
      - text: Neither the method nor the times
        feedback: There is a real choice about times, and staff know their own week best.
    explanation: Involve people where there is a real choice. State a fixed rule clearly and give the reason.
    hints:
      - There are two separate decisions here.
      - For each one, ask whether staff views could change it.
      - Something compulsory is not open to choice.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: In situational leadership, which two things do you judge before choosing a style?
    options:
      - text: Seniority of job title
        feedback: A title does not show what help one task needs.
      - text: Years with the employer
        feedback: Long service does not show skill at a new task.
      - text: Confidence in this task
        right: true
      - text: Skill at this task
        right: true
    explanation: The model looks at skill and confidence for one task at a time.
    hints:
      - The answer can change from task to task.
      - Ask what direction builds and what support builds.
      - One is being able to do it. The other is feeling able.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Leah handles refunds correctly every time, but says that she doubts herself. What does situational leadership suggest?
    options:
      - text: Encouragement with few instructions
        right: true
      - text: Encouragement with detailed steps
        feedback: That suits someone who still lacks skill. Leah already has it.
      - text: Full freedom with little contact
        feedback: That suits someone who is confident as well as skilled.
      - text: Detailed steps with close checks
        feedback: That suits a beginner and may increase her doubt.
    explanation: High skill needs little direction. Low confidence needs support.
    hints:
      - Rate her skill and confidence separately.
      - Give only what is missing.
      - She knows how. She does not yet believe it.
  - id: q7
    type: order
    difficulty: 2
    prompt: A keen beginner becomes discouraged, then skilled but unsure, then confident. Put the situational leadership styles in the matching order.
    items:
      - Direct
      - Coach
      - Support
      - Delegate
    explanation: Direction comes first, then direction with support, then support alone, then freedom.
    hints:
      - Follow the person's skill and confidence.
      - The styles with many instructions come before those with few.
      - Begin with clear steps. End by handing the task over.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Following the situational leadership model, a leader delegated the invoicing to Idris. Since then, his invoice errors have doubled and he has asked for guidance. What is the soundest response?
    options:
      - text: Praise him more and overlook the errors
        feedback: Praise does not supply the guidance that he has asked for.
      - text: Keep delegating, as the model advises
        feedback: The model is only a first guess. His results are better evidence.
      - text: Give more direction and watch the results
        right: true
      - text: Direct him closely on all of his tasks
        feedback: The evidence covers one task. Judge each task separately.
    explanation: When the person and the results disagree with the model, follow the evidence.
    hints:
      - How strong is the evidence for the model?
      - Weigh a first guess against what has really happened.
      - Idris has said what he needs on this task.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Mei is an excellent baker of 12 years. She is keen to start ordering supplies, which she has never done. Which style fits the ordering?
    options:
      - text: Laissez-faire, to respect her service
        feedback: Long service does not teach a new task.
        misconception: expert-at-all
      - text: Directing, with clear steps
        right: true
      - text: Delegating, to show trust
        feedback: Her skill is in baking. She has none yet in ordering.
        misconception: expert-at-all
      - text: Supporting, by listening only
        feedback: She is already keen. What she lacks is knowledge.
    explanation: Mei is a keen beginner at this task, so she needs direction first.
    hints:
      - Which task is the question about?
      - Rate her skill at that task alone.
      - She is new and keen.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each remark to its style.
    pairs:
      - '"Stop the line now."': Autocratic
      - '"Let us hear all views before we choose."': Democratic
      - '"You know the goal. I leave it to you."': Laissez-faire
    explanation: The styles differ in who decides.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Saying how to do a task is [direction]. Listening and encouraging is [support].
    bank: [delegation, discipline]
    explanation: Situational leadership mixes these two.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
  - id: z3
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Which style suits each case?
    groups:
      Autocratic: [A gas leak, A fixed legal rule]
      Democratic:
        - Planning next season's layout
        - Improving a handover that all use
    misconception: one-best-style
    explanation: Decide alone when there is no time or no choice.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Your best baker starts doing the accounts. She is keen, but has never done them. What does she need first?
    options:
      - Freedom, as she is your best worker: expert-at-all
      - Praise, with no instructions: She is keen already. She lacks the skill.
      - Clear steps to follow
      - A team vote: A vote will not teach her.
    explanation: She is a beginner at this task.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What does a laissez-faire style need in order to work? Choose all that apply.
    options:
      - A clear goal
      - A leader who no longer answers for the result: You stay answerable in every style.
      - Skilled people
      - An emergency: An emergency needs one quick decision.
    explanation: People need to know what to achieve, and how.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which action does not fit the person?
    text: '[Cy is skilled and confident, so Raj checks his work hourly.] Ann is new and keen, so Raj shows her each step. Bo is skilled but nervous, so Raj encourages him. Di is learning and discouraged, so Raj coaches her.'
    explanation: Raj should delegate to Cy, and agree when to review.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is the main cost of a democratic style?
    options:
      - text: Decisions take longer
        right: true
      - text: Fewer ideas are heard
        feedback: That is a cost of deciding alone.
      - text: Nobody answers for the result
        feedback: The leader answers for the result in every style.
      - text: Beginners get no direction
        feedback: That is a risk of laissez-faire.
    explanation: Involving people brings ideas and support, but it takes time.
    hints:
      - Picture a team discussion.
      - Ask what it uses up.
      - It is why the style fails in an emergency.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A bus depot must redesign its cleaning routine within two months. The cleaners know the faults, and their leader knows the costs. Which approach fits?
    options:
      - text: Copy the routine of another depot
        feedback: This uses nobody's knowledge of this depot.
      - text: Leave it wholly to the cleaners
        feedback: This loses what the leader knows about costs.
      - text: Work it out with the cleaners
        right: true
      - text: Decide alone to spare them worry
        feedback: This loses what the cleaners know.
    explanation: There is time, and the knowledge is shared, so a democratic style fits.
    hints:
      - Check the time available.
      - Ask who holds useful knowledge.
      - Both sides know something that is needed.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Callum still makes many mistakes on a sewing machine and has become discouraged. What does situational leadership suggest?
    options:
      - text: High direction and high support
        right: true
      - text: Low direction and high support
        feedback: Encouragement alone will not build the missing skill.
      - text: High direction and low support
        feedback: Instructions alone leave his discouragement untouched.
      - text: Low direction and low support
        feedback: This suits someone skilled and confident.
    explanation: Low skill needs direction and low confidence needs support. The model calls this coaching.
    hints:
      - Look for two separate needs.
      - Link skill to direction and confidence to support.
      - Both his skill and his confidence are low.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A leader gave expert designers full freedom, and it worked. She does the same with new trainees, and deadlines are missed. What best explains this?
    options:
      - text: She should have held more votes
        feedback: Votes do not teach beginners how to do the work.
      - text: Freedom is a weak style in any team
        feedback: It worked well with the experts.
      - text: Freedom needs skill that they lack
        right: true
      - text: She changed her style too quickly
        feedback: She kept the same style when the people changed.
    explanation: Laissez-faire needs skilled people and a clear goal. Beginners need direction.
    hints:
      - What differs between the two groups?
      - Recall the conditions for this style.
      - Trainees do not yet know how to do the work.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each worker to the best first approach.
    pairs:
      - First day, and eager: Direct
      - Still making errors, and losing heart: Coach
      - Does it well, but doubts herself: Support
      - Does it well, and knows it: Delegate
    explanation: Match direction to skill, and support to confidence.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [One person can need two approaches in a day, You answer for work that you leave to the team]
      'False':
        - A good leader keeps to one style
        - Long service means skill at every task
        - Involving the team is the fastest way
    misconception: one-best-style
    explanation: Choose for the task and the moment.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
  - id: s7
    type: gaps
    difficulty: 3
    prompt: A freezer fails, and stock must be moved within minutes. Next week, the team will plan for future failures.
    text: Today, be [autocratic|democratic|laissez-faire], because [time|skill|trust] is short. Next week, be [democratic|autocratic], to use what the team knows.
    explanation: The same leader changes style when the situation changes.
    hints:
      - Look at the time and the risk.
      - Ask how skilled and confident the person is at this task.
      - Low skill needs direction. Low confidence needs support.
