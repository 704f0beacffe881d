label: Motivate people
builds: [motivate]
summary: Remove causes of frustration, and shape work so that people have choice, progress and connection.
related:
  - delegation
  - feedback
  - leading-change
glossary:
  - word: Hygiene factor
    meaning: Something around the work, such as pay or conditions, that upsets people when it is poor.
  - word: Motivator
    meaning: Something in the work, such as achievement, that makes people want to do it.
  - word: Autonomy
    meaning: Having some choice.
  - word: Competence
    meaning: Feeling able to do the work.
  - word: Relatedness
    meaning: Feeling that you belong.
  - word: McGregor, or Theory X and Theory Y
    meaning: Two views that a manager may hold. X says that people avoid work. Y says that they want to do it well.
misconceptions:
  - id: praise-fixes-all
    name: Praise makes up for bad conditions
    repair: Praise does not mend broken tools or late pay. Fix the conditions first.
  - id: all-alike
    name: Everyone is motivated by the same things
    repair: People differ, and their needs follow no fixed order. Ask each person.
lessons:
  - id: classic-models
    title: What the classic models tell you
    askedAs: theories, money, pay
    blocks:
      - type: explanation
        heading: Two useful, imperfect ideas
        text: |-
          Abraham **Maslow** listed five kinds of need: physical, safety, belonging, esteem and fulfilling your potential. Research does not show that people meet them in a fixed order. Use them as a checklist.

          Frederick **Herzberg** described two groups.

          - **Hygiene factors** surround the work: pay, conditions and company rules. When they are poor, people become dissatisfied.
          - **Motivators** come from the work: achievement, recognition, responsibility and growth.

          Fixing hygiene factors ends complaints, but may not create enthusiasm. Praise does not fix bad conditions. Later studies found that the groups overlap: pay does motivate many people. So ask each person what matters to them.
        plain:
          - 'Maslow listed five needs: physical, safety, belonging, esteem and fulfilling your potential.'
          - Research does not show a fixed order. Use them as a checklist.
          - Herzberg's hygiene factors include pay, conditions and rules. Poor ones make people dissatisfied.
          - His motivators include achievement, recognition, responsibility and growth.
          - Fixing conditions may not create enthusiasm. Praise does not fix bad conditions.
          - The two groups overlap. Pay does motivate many people.
          - Ask each person what matters to them.
        anotherWay: A stone in your shoe spoils a walk. Taking it out ends the pain, but it does not give you somewhere you want to go. Hygiene factors are the stones. Motivators are the reasons for the walk. A leader has to look after both.
      - type: diagram
        diagram:
          kind: comparison
          title: Herzberg's two groups
          columns:
            - heading: Hygiene factors
              tone: caution
              points:
                - Pay
                - Equipment and conditions
                - Company rules
            - heading: Motivators
              tone: good
              points:
                - Achievement
                - Recognition
                - Responsibility
                - Growth
        caption: The first group mainly prevents dissatisfaction. The second mainly builds interest. In real life they overlap.
      - type: example
        heading: The award that failed
        situation: Femi leads delivery drivers in Luton. He starts a monthly award, but the mood gets worse.
        steps:
          - He asks each driver what makes the job hard. Their scanners keep failing and rotas arrive late.
          - These are hygiene factors, so he gets the scanners mended and sends rotas earlier.
          - Complaints stop. He then offers interested drivers responsibility for planning routes.
        result: The award had not touched the real cause. Asking found it.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Match the remedy to the cause.
          - Good conditions end complaints. Worthwhile work builds interest.
          - Models suggest questions. The person has the answer.
  - id: daily-motivation
    title: Motivation in everyday work
    askedAs: cannot be bothered, morale, praise, no budget
    blocks:
      - type: explanation
        heading: Choice, progress and connection
        text: |-
          **Self-determination theory** has stronger research support than the classic models. It says that lasting motivation grows when three needs are met.

          - **Autonomy:** having some choice, and knowing the reason when there is none.
          - **Competence:** feeling able, and seeing progress.
          - **Relatedness:** feeling that you belong and matter.

          Find which need is unmet, and act on that one. Fairness matters too. People compare their effort and reward with other people's, and may reduce effort if the balance seems unfair. Share popular and unpopular work by an open rule. If someone changes suddenly, ask in private. The cause may be health or home life.
        plain:
          - Self-determination theory has stronger research support than the classic models. It names three needs.
          - Autonomy is having some choice, or knowing the reason when there is none.
          - Competence is feeling able and seeing progress.
          - Relatedness is feeling that you belong and matter.
          - Find the unmet need and act on it.
          - People may reduce effort if things seem unfair. Share work by an open rule.
          - If someone changes suddenly, ask in private. The cause may be health or home life.
        anotherWay: Think of a hobby that you do for no pay. You probably chose it. You can tell that you are improving. You may share it with people you like. Work that has those same three things is much easier to care about.
      - type: diagram
        diagram:
          kind: comparison
          title: Three needs in practice
          columns:
            - heading: Autonomy
              tone: cool
              points:
                - Offer a choice of method
                - Explain fixed rules
            - heading: Competence
              tone: good
              points:
                - Give practice
                - Show progress
            - heading: Relatedness
              tone: neutral
              points:
                - Include people
                - Keep in contact
        caption: A team leader can do all of these without a budget.
      - type: example
        heading: Alone on nights
        situation: Marta cleans wards at night in a Dundee hospital. Her effort has dropped. Her leader, Iain, asks her about it in private.
        steps:
          - Marta says that she knows the job and likes planning her own round. Competence and autonomy are fine.
          - She adds that she has not seen the team for weeks. Relatedness is missing.
          - Iain moves the weekly meeting to the change of shift so that she can join it.
        result: More training would have missed the cause. Regular contact meets the real need.
      - type: task
        heading: Score an activity
        instruction: Choose a job, course or chore. Score it from 1 to 5 for autonomy, competence and relatedness. Write one change that would raise the lowest score.
        lookFor:
          - You gave three separate scores.
          - Your change matches the lowest one.
          - The change costs little or nothing.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - 'Look for the unmet need: autonomy, competence or relatedness.'
          - Share work by an open rule.
          - Ask before you assume a cause.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these did Herzberg call motivators? Choose all that apply.
    options:
      - text: Working conditions
        feedback: Conditions surround the work, so they are a hygiene factor.
      - text: Responsibility
        right: true
      - text: Company rules
        feedback: Rules surround the work, so they are a hygiene factor.
      - text: Achievement
        right: true
    explanation: Motivators come from the work itself. Hygiene factors surround it.
    hints:
      - Herzberg had two groups.
      - Ask whether each comes from doing the work.
      - Buildings and policies only surround the work.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What is a known weakness of Maslow's model?
    options:
      - text: It leaves out the need to belong
        feedback: Belonging is one of his five needs.
      - text: It ignores the need for physical safety
        feedback: Safety is one of his five needs.
      - text: It puts the needs in a fixed order
        right: true
      - text: It treats pay as the only need
        feedback: His model lists five different kinds of need.
    explanation: People can care about several needs at once, so use the model as a checklist.
    hints:
      - Recall what research failed to show.
      - Think about how the needs are arranged.
      - A person short of money can still want respect.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Staff at a garden centre are unhappy because their overtime pay is often wrong. Which action deals with the cause?
    options:
      - text: Giving them more responsibility
        feedback: A motivator does not fix a poor hygiene factor.
      - text: Thanking each person for their effort
        feedback: Thanks is welcome, but it does not correct anyone's pay.
        misconception: praise-fixes-all
      - text: Getting the payroll errors fixed
        right: true
      - text: Holding a social evening for them
        feedback: Belonging is not the need that is unmet.
    explanation: Wrong pay is a hygiene problem. It has to be fixed directly.
    hints:
      - Name the complaint.
      - Decide which of Herzberg's groups it belongs to.
      - Choose the action that changes their payslips.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: An office gets new chairs and better heating. Complaints stop, but nobody is more interested in the work. What would Herzberg suggest next?
    options:
      - text: Provide free parking for everyone
        feedback: A benefit like this surrounds the work without changing it.
      - text: Make each person responsible for whole cases
        right: true
      - text: Improve the kitchen and rest area too
        feedback: This is another hygiene factor, so it is unlikely to add interest.
      - text: Relax the rules about what to wear
        feedback: Company rules are a hygiene factor.
    explanation: Hygiene factors have been fixed. Interest comes from motivators such as responsibility and achievement.
    hints:
      - Which group do chairs and heating belong to?
      - Look for something from the other group.
      - Only one choice changes the work itself.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each need to the comment that shows it is unmet.
    pairs:
      - left: Autonomy
        right: '"I can never choose how I work"'
      - left: Competence
        right: '"I am not getting any better at this"'
      - left: Relatedness
        right: '"Nobody would notice if I left"'
    explanation: Autonomy is choice, competence is feeling able, and relatedness is belonging.
    hints:
      - Put each need into everyday words.
      - Look for choice, progress and connection.
      - Autonomy is about choice.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Kit is a skilled mechanic who likes his team. He is losing interest because his leader dictates every step. Which action meets his unmet need?
    options:
      - text: Send him on a skills course
        feedback: He already feels able, so competence is not the gap.
      - text: Praise him more often
        feedback: Praise does not give him any more choice.
      - text: Let him choose his method
        right: true
      - text: Pair him with a friend
        feedback: He already likes his team, so relatedness is not the gap.
    explanation: Kit lacks autonomy, so the remedy is real choice about how he works.
    hints:
      - Check the three needs in turn.
      - Two of them are already met.
      - He has no say in how the job is done.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A reliable assistant has suddenly become quiet and slow this week. What should her leader do first?
    options:
      - text: Give her a more interesting project
        feedback: This assumes that she is bored.
      - text: Quietly pass her work to other people
        feedback: This assumes that she is overloaded, and decides without asking her.
      - text: Ask her friends what is wrong with her
        feedback: This invites guesses and harms her privacy.
      - text: Ask her in private what has changed
        right: true
    explanation: A sudden change has many possible causes, including health. Ask before choosing a remedy.
    hints:
      - Is the cause known?
      - Set aside anything that assumes a cause.
      - Go to the person who knows.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Lena always agrees to work late, so her leader always asks her. Others get the same pay and leave on time. Her effort is falling. What best deals with the cause?
    options:
      - text: Let her pick her tasks when she stays
        feedback: Some choice helps, but the unfair comparison remains.
      - text: Thank her warmly in front of the team
        feedback: Thanks leaves the unequal share of work in place.
      - text: Share out the late finishes by an open rota
        right: true
      - text: Explain why late finishes are needed
        feedback: A reason does not explain why it is always her.
    explanation: Lena gives more for the same reward. An open rule restores the balance.
    hints:
      - Whom is Lena comparing herself with?
      - Look at effort and reward on each side.
      - The unpopular work needs to be divided.
  - id: q9
    type: chooseSeveral
    difficulty: 3
    prompt: A laboratory has a new safety check that must be done in one exact way, once a day. Which actions support autonomy and keep the rule? Choose all that apply.
    options:
      - text: Offer a prize for the fastest check
        feedback: A prize adds pressure and gives no choice or reason.
      - text: Let staff agree who does it each day
        right: true
      - text: Let experienced staff shorten it
        feedback: This gives choice by breaking the rule.
      - text: Explain the reason for the check
        right: true
    explanation: When a rule is fixed, give the reason and offer choice in whatever is still open.
    hints:
      - Autonomy has two parts.
      - Look for a reason, and for a choice that is really available.
      - The method is fixed, but the person is not.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Sort these as Herzberg did.
    groups:
      Hygiene factor: [Pay, Heating, Company rules]
      Motivator: [Achievement, Responsibility, Growth]
    explanation: Hygiene factors surround the work. Motivators come from it.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each action to the need that it meets.
    pairs:
      - Letting someone choose the order of jobs: Autonomy
      - Showing someone how far they have improved: Competence
      - Bringing a lone worker into team lunches: Relatedness
    explanation: The three needs are choice, skill and belonging.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Wages have been paid late twice, and morale is low. What should come first?
    options:
      - Start an award for worker of the month: praise-fixes-all
      - Give people more responsibility: That will not pay their bills.
      - Get the pay problem fixed
      - Hold a team lunch: The cause would still be there.
    explanation: Deal with the poor hygiene factor first.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice on Maslow's needs.
    text: Use them as a [checklist|fixed ladder|pay scale]. To learn what matters to someone, [ask them|go by their age|copy a colleague].
    misconception: all-alike
    explanation: Research does not show a fixed order.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which comment shows a lack of autonomy?
    text: '[I have no say in how I do anything.] I get on well with everyone on my shift. I know that I am good at this kind of work. The pay is fair.'
    explanation: Autonomy means having some choice.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Mo always gets the worst job, because he never complains. His effort is falling. What should you do? Choose all that apply.
    options:
      - Share that job by an open rule
      - Warn him in front of the team: That adds to the unfairness.
      - Praise him more, and change nothing: praise-fixes-all
      - Ask him in private how things are
    explanation: People reduce effort when the balance seems unfair.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which of these did Herzberg class as a hygiene factor?
    options:
      - text: A sense of achievement
        feedback: Achievement is one of his motivators.
      - text: Working conditions
        right: true
      - text: Personal growth
        feedback: Growth is one of his motivators.
      - text: Added responsibility
        feedback: Responsibility is one of his motivators.
    explanation: Hygiene factors surround the work. They include pay, conditions and rules.
    hints:
      - Recall his two groups.
      - Set aside whatever comes from the work itself.
      - Think about the place where work is done.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A new payroll clerk has friendly colleagues and plenty of choice. He says, "I cannot tell whether I am improving." What meets his unmet need?
    options:
      - text: Invite him to join the team for lunch
        feedback: He already has friendly colleagues.
      - text: Let him set his own working hours
        feedback: He already has plenty of choice.
      - text: Show him how his errors have fallen
        right: true
      - text: Tell him not to worry about results
        feedback: Reassurance gives him no evidence of progress.
    explanation: He lacks a sense of competence, so he needs to see progress.
    hints:
      - Check the three needs.
      - Rule out the two that are met.
      - He wants evidence that he is getting better.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Roofers complain that their waterproof clothing leaks. Which response fits Herzberg's model?
    options:
      - text: Offer harder projects
        feedback: Challenge does not fix poor conditions.
      - text: Praise their patience
        feedback: Praise leaves the cause of the complaint in place.
      - text: Replace the leaking clothing
        right: true
      - text: Start a monthly award
        feedback: Recognition does not fix poor conditions.
    explanation: Poor equipment is a hygiene problem, so it must be fixed directly.
    hints:
      - Which group is the complaint in?
      - Choose a remedy from the same group.
      - They need to stay dry.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A leader says, "Sam is worried about rent, so by Maslow's model he cannot care about learning yet." What is wrong with this reasoning?
    options:
      - text: People can have several needs at once
        right: true
      - text: Sam must first meet his need for esteem
        feedback: This still assumes a fixed order.
      - text: Learning always matters more than money
        feedback: No need always comes first for everybody.
      - text: Rent is not linked to any of the needs
        feedback: Keeping a home is linked to safety.
    explanation: Research does not support a fixed order of needs. The leader should ask Sam.
    hints:
      - Recall the limit of the model.
      - Look at the word "yet".
      - Needs do not wait in a queue.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Which need is unmet in each comment?
    groups:
      Autonomy:
        - '"Every minute is decided for me."'
        - '"Nobody says why the rule exists."'
      Competence:
        - '"I keep getting it wrong."'
        - '"I cannot see any progress."'
      Relatedness:
        - '"Nobody knows my name."'
    explanation: Find the unmet need before you act.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete Herzberg's idea.
    text: Fixing poor conditions reduces [complaints|skill|responsibility]. Enthusiasm comes more from [achievement|parking|company rules] and [recognition|lighting|lockers].
    explanation: The two groups do different jobs, though they overlap.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
  - id: s7
    type: chooseSeveral
    difficulty: 3
    prompt: A keen worker suddenly becomes quiet and slow. What is sensible? Choose all that apply.
    options:
      - Check whether work is being shared fairly
      - Offer the reward that worked for her colleague: all-alike
      - Assume that she has become lazy: That is a guess.
      - Ask in private what has changed
      - Consider health or home life
    explanation: Find the cause before choosing a response.
    hints:
      - Ask which need is not being met.
      - Separate the conditions from the work itself.
      - Think about choice, skill and belonging.
