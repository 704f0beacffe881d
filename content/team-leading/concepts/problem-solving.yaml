label: Solve problems
summary: Define a problem with facts, find its root cause, and test a solution before relying on it.
related:
  - budgets-measures
  - planning
  - leading-change
  - objectives
builds: [solve-problems, make-decisions, improve-processes]
glossary:
  - word: Root cause
    meaning: The thing that you can change to stop a problem returning.
  - word: Pareto principle
    meaning: A few kinds of fault often make up most of the total.
  - word: Baseline
    meaning: A measure taken before a change.
  - word: Criteria
    meaning: The tests that you use to compare options.
  - word: Continuous improvement
    meaning: Making small, tested changes again and again.
  - word: PDCA
    meaning: 'A cycle for improvement: Plan, Do, Check, Act.'
  - word: Kaizen
    meaning: Improving work through many small changes.
misconceptions:
  - id: human-error
    name: '"Human error" is a root cause'
    repair: Ask why the error was easy to make. Look for something in the process that you can change.
  - id: after-means-because
    name: If it improved afterwards, my change worked
    repair: Something else may have changed too. Test one change at a time against a baseline.
lessons:
  - id: root-cause
    title: Find the root cause
    askedAs: five whys, fishbone, 80 20
    blocks:
      - type: explanation
        heading: Understand it before you fix it
        text: |-
          Begin with a **problem statement**: what is happening, where, since when and how much. Leave out blame and solutions.

          Count the kinds of fault. A few kinds often make up most of the total, so start with the largest unless another is dangerous. This is the **Pareto principle**. Its "80/20" split is only a rough pattern.

          Then look for the **root cause**: the thing that you can change to stop the problem returning. The **five whys** method keeps asking why. Five is only a guide. The method follows one chain and can miss other causes, so check each answer against evidence. Do not stop at "human error".
        plain:
          - A problem statement says what is happening, where, since when and how much. It has no blame or solution.
          - Count the kinds of fault. Start with the largest, unless another is dangerous.
          - The Pareto principle says that a few kinds often make up most faults. "80/20" is only rough.
          - A root cause is something you can change to stop the problem returning.
          - The five whys method keeps asking why. You may need more or fewer than five.
          - It can miss other causes. Check each answer against evidence.
          - Do not stop at "human error".
        anotherWay: If water drips through your ceiling, a bucket helps tonight. But you will be emptying buckets for ever unless you go up and find the broken tile. The drip is the symptom. The tile is the root cause, and there may be more than one.
      - type: diagram
        diagram:
          kind: chart
          title: Why 50 parcels came back
          style: bar
          unit: parcels
          points:
            - label: Wrong size
              value: 32
            - label: Damaged
              value: 9
            - label: Late
              value: 6
            - label: Other
              value: 3
        caption: One kind of fault makes up 32 of the 50 returns, so it is the place to start.
      - type: example
        heading: The wrong sizes
        situation: Leon leads packers at a Northampton shoe firm. In March, 32 parcels came back because they held the wrong size.
        steps:
          - Why? Packers took shoes from the wrong bin. He watches a shift and confirms this.
          - Why? Two sizes share one shelf label.
          - Why? The shelves were moved in February, and relabelling was nobody's job.
        result: Leon relabels the shelves and adds that step to the checklist for every move.
      - type: task
        heading: Ask why
        instruction: Choose a small problem that keeps happening to you, such as losing your keys. Ask why until you reach something that you can change.
        lookFor:
          - You began with a fact.
          - You went further than "I was careless".
          - You named evidence that would confirm the cause.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - State the problem without blame or a solution.
          - Count first, and start with the largest or most dangerous fault.
          - Check each "why" against evidence.
  - id: test-a-fix
    title: Choose and test a fix
    askedAs: options, trial
    blocks:
      - type: explanation
        heading: Decide, then check
        text: |-
          Agree your **criteria** before you compare solutions. First remove any option that fails an essential, such as safety, the law or a fixed budget. Then score the rest. In a **weighted score**, you multiply each score by the importance of its criterion, then add. Scores are still judgements, so treat a close result with care.

          Test your choice with **plan, do, check, act**. Measure the starting point, called the **baseline**. Try one change on a small scale. Compare the result with the baseline. Then adopt, adjust or drop the change. If something else changed at the same time, you cannot be sure what caused the result.
        plain:
          - Agree your criteria before comparing solutions.
          - Remove any option that fails an essential, such as safety, the law or a fixed budget.
          - For a weighted score, multiply each score by its weight, then add. Scores are judgements, so be careful with close results.
          - 'Plan: measure the starting point. This is the baseline.'
          - 'Do: try one change on a small scale.'
          - 'Check: compare with the baseline. Act: adopt, adjust or drop the change.'
          - If two things changed together, you cannot be sure which caused the result.
        anotherWay: Before painting a whole room, you try a small pot on one wall and compare it with the old colour. If you change the light bulb on the same day, you will not know which made the difference. Test small, and change one thing.
      - type: diagram
        diagram:
          kind: steps
          title: Plan, do, check, act
          cycle: true
          steps:
            - label: Plan
              detail: Measure the baseline
            - label: Do
              detail: Try one small change
            - label: Check
              detail: Compare the results
            - label: Act
              detail: Adopt, adjust or drop
        caption: A small trial that fails is cheap, and it still teaches you something.
      - type: example
        heading: Shorter queues
        situation: Hattie leads a pharmacy counter in Bath. She gives effect a weight of 3 and ease a weight of 1. She scores two safe options out of 5.
        steps:
          - 'A separate collection queue scores 4 for effect and 3 for ease: 4 × 3 + 3 × 1 = 15.'
          - 'A new sign scores 2 for effect and 5 for ease: 2 × 3 + 5 × 1 = 11.'
          - The baseline wait is 9 minutes. She tries the separate queue for two ordinary weeks.
        result: The wait falls to 6 minutes with the same staff and demand, so she keeps the change.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Remove options that fail an essential.
          - Measure a baseline before you change anything.
          - Try one change, on a small scale.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: What is the root cause of a problem?
    options:
      - text: The person who was working when it went wrong
        feedback: Naming a person does not explain why it happened.
      - text: The first sign that something has gone wrong
        feedback: That is a symptom.
      - text: The quickest way to get the work moving again
        feedback: That is a temporary fix.
      - text: The thing to change so that it does not return
        right: true
    explanation: Removing a root cause prevents the problem from coming back.
    hints:
      - Think about the roots of a weed.
      - Separate the cause from its signs.
      - It is about preventing a repeat.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in a problem statement? Choose all that apply.
    options:
      - text: When it began
        right: true
      - text: Who is to blame
        feedback: Blame assumes a cause before you have looked.
      - text: What should be bought
        feedback: A solution comes after the cause is known.
      - text: What is happening
        right: true
      - text: How often it happens
        right: true
    explanation: 'A problem statement holds facts only: what, where, since when and how much.'
    hints:
      - It is written before you know the cause.
      - Keep the facts.
      - Leave out blame and solutions.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which is the best problem statement?
    options:
      - text: Since May, the porters have not cared about Ward 3
        feedback: This blames people and guesses at a motive.
      - text: Since May, 12 lunches a week have reached Ward 3 late
        right: true
      - text: We need two more trolleys for the Ward 3 lunches by May
        feedback: This is a solution, not a problem.
      - text: Patients on Ward 3 deserve a much better lunch service
        feedback: This is a wish, with no facts to investigate.
    explanation: It says what, where, since when and how much, with no blame or solution.
    hints:
      - Look for facts that could be checked.
      - Rule out blame, wishes and solutions.
      - One of them measures the problem.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Three different cashiers have entered the same wrong code this month. A report gives the cause as "human error". What should the leader do next?
    options:
      - text: Find out why that error is easy to make
        right: true
      - text: Remind all cashiers to take greater care
        feedback: A reminder leaves the cause in place.
        misconception: human-error
      - text: Move the three cashiers on to other duties
        feedback: The next cashiers are likely to make the same error.
      - text: Reassure them that everyone makes mistakes
        feedback: This is kind, but the error will keep happening.
    explanation: '"Human error" is not a root cause. The same error by several people points to the process.'
    hints:
      - Notice that three people did the same thing.
      - Has the questioning gone far enough?
      - Ask why once more.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these steps for testing a solution in order.
    items:
      - Measure the baseline
      - Try the change on a small scale
      - Compare the result with the baseline
      - Adopt, adjust or drop the change
    explanation: This is plan, do, check, act.
    hints:
      - Recall the four-step cycle.
      - You need a starting figure before you change anything.
      - The decision comes last.
  - id: q6
    type: number
    difficulty: 2
    prompt: A team compares solutions on two criteria, effect and ease. Effect has a weight of 3 and ease has a weight of 2. An option scores 4 for effect and 5 for ease. What is its weighted score?
    answer: 22
    unit: points
    sum: 4 * 3 + 5 * 2
    mistakes:
      - value: 9
        feedback: Multiply each score by its weight before you add.
      - value: 23
        feedback: Check which weight belongs to which score.
    scaffold:
      diagram:
        kind: barModel
        title: Each score, repeated by its weight
        bars:
          - label: Effect
            parts:
              - size: 4
                label: '4'
                tone: cool
              - size: 4
                label: '4'
                tone: cool
              - size: 4
                label: '4'
                tone: cool
          - label: Ease
            parts:
              - size: 5
                label: '5'
                tone: good
              - size: 5
                label: '5'
                tone: good
      steps:
        - Multiply the effect score by its weight.
        - Multiply the ease score by its weight.
        - Add the two results.
    explanation: Effect gives 4 × 3 = 12. Ease gives 5 × 2 = 10. The total is 22.
    hints:
      - A weight says how many times a score counts.
      - Multiply, then add.
      - Add 4 × 3 to 5 × 2.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A team's favourite idea has the highest score, but it would block a fire exit. What should the leader do?
    options:
      - text: Keep it, because the team supports it
        feedback: The team's support does not make it safe.
      - text: Remove it and compare the others
        right: true
      - text: Take one point off its total score
        feedback: An essential is pass or fail. It is not traded for points.
      - text: Try it on a small scale for a week
        feedback: A trial must be safe too.
    explanation: An option that fails an essential is removed, whatever its score.
    hints:
      - Some criteria are different from others.
      - Ask whether safety can be traded.
      - This idea should not have reached scoring.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A café tried a new ordering method in a week when the nearby college was closed. Queues were shorter. What can the leader conclude?
    options:
      - text: It has failed and should be dropped
        feedback: The trial does not show failure either.
      - text: It will work better when the café is busy
        feedback: There is no evidence about busy weeks.
      - text: It needs testing in a normal week
        right: true
      - text: It works and should now be adopted
        feedback: Fewer customers could explain the shorter queues.
        misconception: after-means-because
    explanation: Two things changed at once, so the cause of the result is unknown.
    hints:
      - What else was different that week?
      - Think of another reason for short queues.
      - The comparison was not a fair one.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Two safe options have weighted scores of 31 and 30. The scores came from the team's estimates. What is the soundest view?
    options:
      - text: The first has been proved to be the better one
        feedback: Estimates cannot prove a difference of one point.
      - text: They are too close for the scores to decide
        right: true
      - text: The weights should be changed to widen the gap
        feedback: Changing criteria afterwards only hides a preference.
      - text: Both should start together in the same small trial
        feedback: You could not tell which one caused the result.
    explanation: Scores are judgements, so a close result needs more evidence, such as separate trials.
    hints:
      - Where did the numbers come from?
      - Ask whether one changed estimate would reverse the order.
      - A gap of one point means very little.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each step to its action.
    pairs:
      - Plan: Choose a change and measure the baseline
      - Do: Try it on a small scale
      - Check: Compare with the baseline
      - Act: Adopt, adjust or drop it
    explanation: Repeating this cycle is continuous improvement.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 1
    prompt: Which sentence is a good problem statement?
    text: The night shift is careless. [Since May, 15 labels a week have been wrong on line 2.] We need a new printer on line 2, because the old one is no good. Things are getting worse.
    explanation: It says what, where, when and how much.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
  - id: z3
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put this chain of whys in order, from the problem to the root cause.
    items:
      - Parcels went to wrong addresses
      - The labels showed old addresses
      - The address list was out of date
      - Nobody has the job of updating it
    explanation: Each line explains the one before.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A worker picked the wrong bottle from two that look alike. Which cause is most useful?
    options:
      - The bottles are easy to confuse
      - The worker made a human error on the day: human-error
      - The worker was careless: human-error
      - It was bad luck: That gives nothing to change.
    explanation: You can change the labels or the shelf.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Quality has a weight of 3, and cost a weight of 2. An option scores 4 for quality and 5 for cost. Type the numbers.
    text: Quality gives [12] points and cost gives [10], so the total is [22].
    explanation: Multiply each score by its weight, and then add.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Errors fell in the week that you added a checklist. That week was also very quiet. What is sensible? Choose all that apply.
    options:
      - Compare error rates, not just totals
      - Keep testing in a normal week
      - Add three more changes at once: You could not tell which one helped.
      - Announce that the checklist worked: after-means-because
    explanation: Two things changed, so you need more evidence.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is a baseline?
    options:
      - text: A target to be reached after a change
        feedback: A target is where you want to be, not where you start.
      - text: The cheapest of the available options
        feedback: A baseline is a measurement, not an option.
      - text: A measurement taken before a change
        right: true
      - text: The lowest standard that is allowed
        feedback: That is a minimum standard.
    explanation: A baseline is the starting point against which you compare results.
    hints:
      - It is used for comparison.
      - Think about when it is recorded.
      - It shows the starting point.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A laundry's complaints are mostly about lost items. A few are about creases, lateness or price. None is dangerous. Where should the leader start?
    options:
      - text: With the complaints about lost items
        right: true
      - text: With the most recent complaint
        feedback: The newest complaint may be a rare kind.
      - text: With all four kinds equally
        feedback: This spreads effort over kinds that matter little.
      - text: With the angriest customer's issue
        feedback: Anger does not show how common a fault is.
    explanation: The Pareto principle says to start with the kind that makes up most of the total.
    hints:
      - Think about the counts.
      - Ask which fix would remove most complaints.
      - One kind is much larger than the rest.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A leader has an untested idea for a new booking form, for use in ten clinics. She has measured the current error rate. What should she do next?
    options:
      - text: Introduce it in all ten clinics
        feedback: If it fails, it fails everywhere.
      - text: Adopt it if staff like the look of it
        feedback: Liking a form does not show that it cuts errors.
      - text: Try it in one clinic for a few weeks
        right: true
      - text: Try it along with a new rota
        feedback: Two changes together would hide the cause of any result.
    explanation: After measuring the baseline, try one change on a small scale.
    hints:
      - Recall plan, do, check, act.
      - She has finished planning.
      - Keep the trial small and simple.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Alone in his office, a leader asks why five times and decides that poor lighting causes the scratches on products. What should he do before buying lights?
    options:
      - text: Nothing, because five whys proves the cause
        feedback: The method follows one chain and can be wrong.
      - text: Ask why exactly five more times, to be sure
        feedback: More guesses are still not evidence.
      - text: Check where and when the scratches really occur
        right: true
      - text: Find out which worker should take the blame
        feedback: Blame does not test his explanation.
    explanation: Each answer in the five whys must be checked against evidence.
    hints:
      - Recall the limit of the method.
      - Ask what he has really observed.
      - So far he has only a guess.
  - id: s5
    type: order
    difficulty: 2
    prompt: Put the steps for choosing a solution in order.
    items:
      - Agree the criteria
      - Remove options that fail an essential
      - Score the rest
      - Test the best on a small scale
    explanation: Criteria come before scores.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Sort these findings.
    groups:
      A cause that you can fix: [Two forms have the same name, The checklist omits a step, Nobody owns the task]
      Only blame: [Jo was careless, People do not think]
    misconception: human-error
    explanation: A root cause points to a change.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
  - id: s7
    type: gaps
    difficulty: 3
    prompt: A month's faults were 40 late orders, 8 wrong sizes and 2 electric shocks from a machine.
    text: Start with the [shocks|late orders|wrong sizes], because of [danger|their number|their cost]. Then tackle the [late orders|wrong sizes].
    explanation: Start with the largest group, unless another is dangerous.
    hints:
      - Separate the facts from blame and guesses.
      - Ask what evidence you would need.
      - Find the cause first, and then test one small change against a baseline.
