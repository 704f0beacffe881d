label: Track budgets and measures
summary: Compare spending with a budget, and use rates and trends to judge how a team is doing.
related:
  - objectives
  - planning
  - problem-solving
builds: [manage-budget, set-targets]
glossary:
  - word: Budget
    meaning: A plan for money over a period.
  - word: Variance
    meaning: The difference between the budget and the actual figure.
  - word: Adverse
    meaning: Costs are higher, or income is lower, than planned.
  - word: Favourable
    meaning: Costs are lower, or income is higher, than planned.
  - word: KPI
    meaning: Key performance indicator. A measure of progress towards a goal.
misconceptions:
  - id: under-is-good
    name: Spending less than the budget is always good
    repair: A saving can come from skipped work that costs more later. Find the reason.
  - id: compare-totals
    name: Totals can compare teams of different sizes
    repair: A bigger team does more work, so it has more errors. Compare rates.
lessons:
  - id: budgets
    title: Read a simple budget
    askedAs: overspend, over or under
    blocks:
      - type: explanation
        heading: Plan, actual and variance
        text: |-
          A **budget** is a plan for money over a period. **Fixed costs**, such as rent, stay the same when you get busier. **Variable costs**, such as ingredients, rise with the amount of work.

          A **variance** is the difference between the budget and the actual figure. It is **adverse** if costs are higher or income is lower than planned. The opposite is **favourable**. For a percentage, divide the variance by the **budget** and multiply by 100.

          These words do not mean bad and good. Extra sales raise variable costs, and skipped maintenance looks like a saving. Find the reason, and report a large variance early.
        plain:
          - A budget is a plan for money over a period.
          - Fixed costs, such as rent, stay the same when you get busier. Variable costs, such as ingredients, rise.
          - A variance is the difference between the budget and the actual figure.
          - Adverse means higher costs or lower income than planned. Favourable means the opposite.
          - For a percentage, divide the variance by the budget. Then multiply by 100.
          - Adverse is not always bad, and favourable is not always good.
          - Find the reason. Report a large variance early.
        anotherWay: You plan to spend £50 on food and you spend £60. The £10 gap is the variance. It tells you to ask why, but it does not give the answer. Perhaps prices rose, perhaps food was wasted, or perhaps you fed two guests.
      - type: diagram
        diagram:
          kind: barModel
          title: Overtime in March
          bars:
            - label: Budget
              parts:
                - size: 1200
                  label: £1,200
                  tone: cool
            - label: Actual
              parts:
                - size: 1200
                  label: £1,200
                  tone: cool
                - size: 300
                  label: £300
                  tone: danger
        caption: Spending was £1,500. The extra £300 is an adverse variance.
      - type: example
        heading: Explaining the overtime
        situation: Priti leads a dispatch team in Coventry. Her March overtime budget was £1,200. She spent £1,500.
        steps:
          - The variance is £1,500 − £1,200 = £300. Costs are higher, so it is adverse.
          - As a percentage, 300 ÷ 1,200 × 100 = 25%.
          - Timesheets show that the extra hours covered a vacancy, which will be filled in May.
        result: She tells her manager the amount and the cause, and warns that April will be similar.
      - type: task
        heading: Find your own variance
        instruction: Guess what you spent on food or travel last week, and call that your budget. Now check, or invent, the real figure. Work out the variance.
        lookFor:
          - You found the difference in pounds.
          - You divided by the budget to get a percentage.
          - You named it adverse or favourable and gave a reason.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - A variance is the gap between budget and actual.
          - Divide by the budget for a percentage.
          - Find the reason before you judge it.
  - id: measures
    title: Measure what matters
    askedAs: targets, indicators
    blocks:
      - type: explanation
        heading: Rates and trends
        text: |-
          A **key performance indicator**, or KPI, is a measure that shows progress towards a goal. Choose a few that balance quantity, quality, cost and people.

          To compare teams of different sizes, use a **rate**. An error rate is errors divided by total items, multiplied by 100.

          Figures rise and fall by chance, so look at the **trend** over several periods before you act on a small change.

          When a measure becomes a target, people may improve the number without improving the work. Check it against what customers experience. When you report a KPI, give the result, the target, the reason for any gap and your next action.
        plain:
          - A key performance indicator (KPI) shows progress towards a goal.
          - Choose a few that cover quantity, quality, cost and people.
          - Use a rate to compare teams of different sizes.
          - For an error rate, divide errors by total items. Then multiply by 100.
          - Figures change by chance. Look at the trend over several periods.
          - People can improve a number without improving the work. Check what customers experience.
          - Report the result, the target, the reason for any gap and your next action.
        anotherWay: One footballer has missed ten penalties and another has missed two. Who is better? You cannot tell until you know that the first took a hundred and the second took four. A count needs its total before it means anything.
      - type: diagram
        diagram:
          kind: chart
          title: Orders sent on time
          style: line
          unit: '%'
          points:
            - label: Week 1
              value: 94
            - label: Week 2
              value: 96
            - label: Week 3
              value: 93
            - label: Week 4
              value: 95
            - label: Week 5
              value: 94
            - label: Week 6
              value: 96
        caption: Week 3 looked like a problem at the time. Over six weeks, it is ordinary variation.
      - type: example
        heading: Which shift is more accurate?
        situation: At a Telford factory, the day shift made 20 errors and the night shift made 12. Owen, the team leader, checks the totals before he judges.
        steps:
          - 'Days packed 1,000 orders: 20 ÷ 1,000 × 100 = 2%.'
          - 'Nights packed 300 orders: 12 ÷ 300 × 100 = 4%.'
          - He checks five earlier weeks and finds the same gap.
        result: Nights made fewer errors but had twice the error rate. Owen goes to find out why.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Compare rates, not counts.
          - Look at the trend before you react.
          - Check that a better number means better work.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of a sandwich shop's costs are variable? Choose all that apply.
    options:
      - text: Yearly insurance
        feedback: The premium does not rise with each sale.
      - text: Bread and fillings
        right: true
      - text: Monthly rent
        feedback: Rent stays the same however many sandwiches are sold.
      - text: Takeaway packaging
        right: true
    explanation: Variable costs rise with the amount of work.
    hints:
      - Imagine selling twice as much this week.
      - Ask which bills would grow.
      - Each sandwich uses some of these.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Which of these is an adverse variance?
    options:
      - text: Income is higher than the budget
        feedback: Higher income is a favourable variance.
      - text: Costs are lower than the budget
        feedback: Lower costs are a favourable variance.
      - text: Costs are the same as the budget
        feedback: With no difference, there is no variance.
      - text: Income is lower than the budget
        right: true
    explanation: Adverse means higher costs or lower income than planned.
    hints:
      - Costs and income work in opposite ways.
      - Ask which leaves less money than planned.
      - Look at the money coming in.
  - id: q3
    type: number
    difficulty: 2
    prompt: A team's budget for materials is £2,000. It spends £2,500. By what percentage is it over budget?
    answer: 25
    unit: '%'
    sum: (2500 - 2000) / 2000 * 100
    mistakes:
      - value: 20
        feedback: Divide by the budget, not by the actual spending.
      - value: 500
        feedback: That is the variance in pounds. Turn it into a percentage.
    scaffold:
      diagram:
        kind: barModel
        title: Budget and actual
        bars:
          - label: Budget
            parts:
              - size: 2000
                label: £2,000
                tone: cool
          - label: Actual
            parts:
              - size: 2500
                label: £2,500
                tone: caution
      steps:
        - Subtract the budget from the actual spending.
        - Divide the result by the budget.
        - Multiply by 100.
    explanation: The variance is £500. 500 ÷ 2,000 × 100 = 25%.
    hints:
      - Find the variance in pounds first.
      - Compare the variance with the budget.
      - Work out 500 ÷ 2,000 × 100.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A canteen spent 10% more than its budget on ingredients. It also sold 10% more meals than planned. What is the best explanation?
    options:
      - text: The supplier raised its prices by a tenth
        feedback: With more meals too, spending would have risen by more than 10%.
      - text: Staff wasted more food on each meal
        feedback: The cost of each meal has not changed.
      - text: A variable cost rose in line with sales
        right: true
      - text: A fixed cost was left out of the budget
        feedback: Ingredients are a variable cost.
    explanation: More meals need more ingredients. The variance is adverse, but it is not a sign of poor control.
    hints:
      - Compare the two percentages.
      - Decide what kind of cost this is.
      - The cost of each meal is the same as planned.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each KPI to what it measures.
    pairs:
      - left: Orders packed each day
        right: Quantity
      - left: Share of orders with no faults
        right: Quality
      - left: Spending on each order
        right: Cost
      - left: Share of staff who leave
        right: People
    explanation: A balanced set of KPIs covers quantity, quality, cost and people.
    hints:
      - Ask what each figure tells you.
      - Start with money and staff.
      - Faults are about how well the work is done.
  - id: q6
    type: number
    difficulty: 2
    prompt: A team handles 400 bookings and gets 12 of them wrong. What is its error rate?
    answer: 3
    unit: '%'
    sum: 12 / 400 * 100
    mistakes:
      - value: 0.03
        feedback: Multiply by 100 to make a percentage.
      - value: 97
        feedback: That is the share that was correct.
    scaffold:
      diagram:
        kind: barModel
        title: 400 bookings, with 12 errors in all
        bars:
          - label: Bookings
            parts:
              - size: 100
                label: '100'
                tone: cool
              - size: 100
                label: '100'
                tone: cool
              - size: 100
                label: '100'
                tone: cool
              - size: 100
                label: '100'
                tone: cool
      steps:
        - A percentage is the number in each hundred.
        - Share the 12 errors equally between the hundreds.
    explanation: 12 ÷ 400 × 100 = 3%.
    hints:
      - Compare the errors with the total.
      - Divide errors by bookings, then multiply by 100.
      - There are four hundreds, so work out 12 ÷ 4.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: For months, a team's satisfaction score has moved up and down between 88 and 92. This week it fell from 91 to 89. What should the leader do?
    options:
      - text: Keep watching the trend for some weeks
        right: true
      - text: Find out who caused the fall
        feedback: There may be no cause beyond chance.
      - text: Lower the target to reassure staff
        feedback: Nothing shows that the target is wrong.
      - text: Change the process this week
        feedback: The fall is within the usual range, so it may be chance.
    explanation: A small change within the usual range is not evidence of a problem.
    hints:
      - Compare this week with the usual range.
      - Ask whether 89 is unusual.
      - One ordinary week shows very little.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Team A made 30 errors in 3,000 orders. Team B made 10 errors in 500 orders. Which statement is correct?
    options:
      - text: Team A has the lower error rate
        right: true
      - text: Teams of different sizes cannot be compared
        feedback: A rate makes the comparison possible.
      - text: Team B has the lower error rate
        feedback: Team B has fewer errors, but its rate is 2% against 1%.
        misconception: compare-totals
      - text: The two error rates are the same
        feedback: The rates are 1% and 2%.
    scaffold:
      diagram:
        kind: barModel
        title: Orders handled
        bars:
          - label: 'A: 30 errors'
            parts:
              - size: 3000
                label: 3,000
                tone: cool
          - label: 'B: 10 errors'
            parts:
              - size: 500
                label: '500'
                tone: neutral
      steps:
        - Divide each team's errors by its orders.
        - Multiply each result by 100.
        - Compare the two percentages.
    explanation: Team A's rate is 30 ÷ 3,000 × 100 = 1%. Team B's is 10 ÷ 500 × 100 = 2%.
    hints:
      - The teams did different amounts of work.
      - Turn each count into a rate.
      - Compare 30 ÷ 3,000 with 10 ÷ 500.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A repair team is given a target for jobs closed. Closures rise sharply, but so do calls from tenants about unfinished repairs. What is the most likely explanation?
    options:
      - text: The target for closures has been set too low
        feedback: A higher target would add to the pressure to close early.
      - text: The team has become much better at repairs
        feedback: Better repairs would bring fewer calls about unfinished work.
      - text: Both figures are just moving about by chance
        feedback: Two sharp rises straight after a new target suggest a cause.
      - text: Jobs are being closed before they are done
        right: true
    explanation: The number has improved, but the work has not. Customer experience reveals the difference.
    hints:
      - Compare the KPI with what tenants say.
      - Ask how the number could rise without better work.
      - Closed does not always mean finished.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Sort a café's costs.
    groups:
      Fixed: [Rent, Insurance]
      Variable: [Coffee beans, Takeaway cups, Milk]
    explanation: Variable costs rise with sales.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these variances.
    groups:
      Adverse: [Wages above budget, Sales below budget]
      Favourable: [Fuel below budget, Sales above budget]
    explanation: Ask whether it leaves less money or more.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: The budget for cleaning is £500. The actual cost is £560.
    text: The variance is [60] pounds. It is [adverse|favourable], and is [12] per cent of the budget.
    explanation: 560 − 500 = 60, and 60 ÷ 500 × 100 = 12.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in a KPI report? Choose all that apply.
    options:
      - The reason for any gap
      - The result and the target
      - Who is to blame: Give the cause and the action.
      - Your next action
    explanation: A manager needs the gap, the reason and the plan.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Team A makes 20 errors in 1,000 orders. Team B makes 10 in 200. Which is more accurate?
    options:
      - Team A, with the lower rate
      - Team B, with fewer errors in total: compare-totals
      - They are the same: The rates are 2% and 5%.
      - The figures cannot be compared: Rates let you compare them.
    explanation: Team A's rate is 2%. Team B's is 5%.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which saving should worry you most?
    text: Paper cost less because forms went online. [Servicing cost less because two checks were skipped.] Fuel cost less because routes were shortened.
    misconception: under-is-good
    explanation: Skipped maintenance only looks like a saving.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is a fixed cost?
    options:
      - text: One that stays the same as work increases
        right: true
      - text: One that came in exactly on its budget
        feedback: That is a cost with no variance.
      - text: One that has been corrected after an error
        feedback: '"Fixed" here means unchanging, not mended.'
      - text: One that rises with each item that is made
        feedback: That is a variable cost.
    explanation: A fixed cost, such as rent, does not depend on how busy you are.
    hints:
      - Think about rent.
      - Imagine a very busy month.
      - The bill does not move.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A team's travel budget is £900. It spends £780. How should this be reported?
    options:
      - text: As a favourable variance
        right: true
      - text: As a fall in income
        feedback: Travel is a cost, not income.
      - text: As having no variance
        feedback: Spending under the budget is still a difference.
      - text: As an adverse variance
        feedback: For a cost, adverse means spending more than planned.
    scaffold:
      diagram:
        kind: barModel
        title: Travel costs
        bars:
          - label: Budget
            parts:
              - size: 900
                label: £900
                tone: cool
          - label: Actual
            parts:
              - size: 780
                label: £780
                tone: neutral
      steps:
        - Decide whether travel is a cost or income.
        - See whether the actual figure is higher or lower than the budget.
    explanation: A cost that is lower than its budget gives a favourable variance.
    hints:
      - Is this a cost or income?
      - Compare the actual figure with the plan.
      - Less was spent than planned.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A manager wants to compare complaints at a large hotel and a small one. Which measure is fairest?
    options:
      - text: Complaints in the most recent week
        feedback: This is still a count, and one week may be chance.
      - text: Total complaints in the whole year
        feedback: The large hotel will have more simply because it has more guests.
      - text: Complaints a year for every 100 guests
        right: true
      - text: Number of days with no complaints
        feedback: A small hotel will have more such days because it has fewer guests.
    explanation: A rate allows a fair comparison between places of different sizes.
    hints:
      - The hotels differ in size.
      - Look for a measure that allows for that.
      - Choose a rate.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A depot is well under its maintenance budget because van services were skipped. How should its leader view this?
    options:
      - text: As a saving that may cost more later
        right: true
      - text: As spare money for rewarding the team
        feedback: The money is still needed for the services.
      - text: As proof of good control of spending
        feedback: The money was saved by leaving necessary work undone.
      - text: As a reason to cut next year's budget
        feedback: The vans still need the services.
    explanation: A favourable variance is not always good. The reason matters.
    hints:
      - Why was less spent?
      - Think about what happens to the vans.
      - The work has only been delayed.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Sales were budgeted at £4,000. Actual sales were £3,800.
    text: The variance is [200] pounds. It is [adverse|favourable], and is [5] per cent of the budget.
    explanation: Income is £200 lower than planned, and 200 ÷ 4,000 × 100 = 5.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: North has 9 complaints from 300 orders. South has 16 from 800.
    text: North's rate is [3] per cent and South's is [2] per cent, so [South|North] does better.
    misconception: compare-totals
    explanation: Divide complaints by orders, and multiply by 100.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
  - id: s7
    type: sort
    difficulty: 3
    prompt: Is each statement true or false?
    groups:
      'True':
        - Extra sales can cause an adverse cost variance
        - One week's change can be chance
      'False':
        - An underspend is always good
        - A better KPI always means better service
        - Rent rises with each sale
    misconception: under-is-good
    explanation: Find the reason behind a figure.
    hints:
      - Compare the actual figure with the plan.
      - Ask what lies behind the number.
      - For a percentage, divide by the budget or the total, and multiply by 100.
