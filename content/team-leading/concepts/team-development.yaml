label: Develop a team
builds: [lead-team]
summary: Help a group to agree its goal, roles and ways of working, and make it safe to speak up.
related:
  - conflict
  - leadership-styles
  - motivation
glossary:
  - word: Forming
    meaning: The polite, unsure start of a team.
  - word: Storming
    meaning: A time of disputes about roles and methods.
  - word: Norming
    meaning: A time when shared habits appear.
  - word: Performing
    meaning: A time when the team solves problems together.
  - word: Psychological safety
    meaning: A shared belief that you can speak up without being humiliated.
  - word: Belbin
    meaning: A model of nine roles that people tend to take in a team.
misconceptions:
  - id: fixed-stages
    name: Teams only move forward through the stages
    repair: Teams can skip stages or go back. Respond to the behaviour that you see.
  - id: silence-is-good
    name: Few reports means few mistakes
    repair: People may be hiding mistakes. Check the reports against other evidence.
lessons:
  - id: stages
    title: How teams grow
    askedAs: Tuckman, stages, new team
    blocks:
      - type: explanation
        heading: From group to team
        text: |-
          A team shares a goal, and its members depend on each other. Bruce **Tuckman** described four stages.

          - **Forming:** people are polite and unsure. Explain the goal and roles.
          - **Storming:** they dispute roles and methods. Discuss the differences and agree rules.
          - **Norming:** shared habits appear. Reinforce them.
          - **Performing:** they solve problems together. Give them freedom and remove obstacles.

          A fifth stage, **adjourning** (ending), came later. Tuckman drew mostly on studies of therapy and training groups. Work teams can skip stages or go back, especially when members change. So respond to the behaviour that you see, not to the age of the team. Never create conflict on purpose.
        plain:
          - A team shares a goal. Its members depend on each other.
          - Tuckman's first stage is forming. People are polite and unsure. Explain the goal and roles.
          - In storming, people dispute roles and methods. Discuss the differences and agree rules.
          - In norming, shared habits appear. Reinforce them.
          - 'In performing, people solve problems together. Give freedom and remove obstacles. A fifth stage was added later: adjourning, when the team ends.'
          - The model came mostly from therapy and training groups. Teams can skip stages or go back.
          - Respond to the behaviour that you see. Never create conflict on purpose.
        anotherWay: Think of people sharing a house. In the first week everyone is polite. Then they argue about the washing up. Next they agree a rota. Later the house runs smoothly. When someone new moves in, some of it may start again.
      - type: diagram
        diagram:
          kind: steps
          title: Tuckman's four stages
          steps:
            - label: Forming
              detail: Explain the goal and roles
            - label: Storming
              detail: Discuss differences, agree rules
            - label: Norming
              detail: Reinforce good habits
            - label: Performing
              detail: Remove obstacles
        caption: This is a common pattern, not a timetable. Teams can skip a stage or go back.
      - type: example
        heading: Two teams become one
        situation: Two repair teams in Derby have merged. They argue about who orders parts. Shona is their leader.
        steps:
          - She sees a dispute about roles, which is typical of storming.
          - She asks each side to explain its old method, and restates the shared goal.
          - They agree that one person orders each week, and write this down.
        result: The arguments stop because the role is now clear.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Forming, storming, norming and performing describe a common pattern.
          - Teams can skip stages or go back.
          - Unclear roles need agreement, not just goodwill.
  - id: speak-up
    title: Make it safe to speak up
    askedAs: nobody speaks, admit mistakes, trust
    blocks:
      - type: explanation
        heading: Safety and standards together
        text: |-
          Amy Edmondson uses **psychological safety** to mean a shared belief that you can ask, disagree or admit a mistake without being humiliated. It does not mean comfort or low standards. Teams learn best with high safety **and** high standards.

          Admit your own mistakes. Ask for views before you give yours. When someone reports a problem, thank them, limit the harm, find the cause and share the lesson. Deliberate rule-breaking still has consequences.

          Few reported errors may mean that people are hiding them. Check reports against other evidence, such as complaints. Many studies link safety with learning, but it cannot replace skill or resources.
        plain:
          - Psychological safety means people can ask, disagree or admit a mistake without being humiliated. Amy Edmondson studied it.
          - Teams learn best with high safety and high standards.
          - Admit your own mistakes. Ask for views before giving yours.
          - When someone reports a problem, thank them. Limit the harm. Find the cause. Share the lesson.
          - Deliberate rule-breaking still has consequences.
          - Few reports may mean hidden errors. Check other evidence, such as complaints.
          - Safety is linked with learning. It cannot replace skill or resources.
        anotherWay: A smoke alarm is unpleasant to hear, but you would not remove its battery to get some quiet. Each person in your team is an alarm. If you are harsh when they report a problem, they stop reporting. The problems carry on.
      - type: diagram
        diagram:
          kind: comparison
          title: Safety and standards
          columns:
            - heading: High standards only
              tone: danger
              points:
                - People are anxious
                - Errors are hidden
            - heading: High safety only
              tone: caution
              points:
                - People are comfortable
                - Errors continue
            - heading: Both high
              tone: good
              points:
                - People speak up
                - Errors get fixed
        caption: A learning team needs both.
      - type: example
        heading: The wrong labels
        situation: Jade works in a Hull print shop. She tells her leader, Chris, that she has put wrong labels on 40 parcels.
        steps:
          - Chris thanks her for telling him quickly, and stops the van from leaving.
          - Together they find that two label files have almost the same name.
          - They rename the files and tell the team why.
        result: The standard stays high, and others see that it is safe to report a mistake.
      - type: task
        heading: Prepare your first sentence
        opener: true
        instruction: Imagine that someone tells you they have deleted an important file. Say aloud, or write, your first two sentences.
        lookFor:
          - You thanked them for telling you.
          - You asked about limiting the harm.
          - You did not blame them or say that it does not matter.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Keep both safety and standards high.
          - Your first reaction decides whether people report again.
          - Few reports do not prove that there are few errors.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put Tuckman's stages in the order that he described.
    items:
      - Forming
      - Storming
      - Norming
      - Performing
    explanation: People meet, disagree, settle their habits and then work well together. Real teams vary.
    hints:
      - Start with people meeting.
      - Rules are usually agreed after differences appear.
      - Norming comes just before performing.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What makes a group of people a team?
    options:
      - text: They all report to the same line manager
        feedback: People can share a manager and still work separately.
      - text: They rely on each other for a shared goal
        right: true
      - text: They like each other and never disagree
        feedback: Good teams do disagree.
      - text: They work in the same place at the same time
        feedback: A shared place does not give them a shared goal.
    explanation: A team has a shared goal, and its members depend on each other to reach it.
    hints:
      - Think about the work, not the setting.
      - Ask whether one member could succeed alone.
      - Look for a common purpose.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Members of a new events team keep arguing about who is responsible for what. What should their leader do?
    options:
      - text: Give them more freedom to work alone
        feedback: Freedom suits a team that is already performing.
      - text: Discuss it openly and agree the roles
        right: true
      - text: Arrange a meal out to improve the mood
        feedback: The roles would still be unclear afterwards.
      - text: Wait, because the stage will soon pass
        feedback: The model does not promise that teams move on without help.
    explanation: This is storming. It needs open discussion and clear agreements.
    hints:
      - Which stage does this look like?
      - Find what the arguments are about.
      - Choose the action that settles who does what.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A team has worked well for three years. After three people join, disputes begin about methods. What is the soundest conclusion?
    options:
      - text: The new people were the wrong choices
        feedback: Disputes after a change do not show that anyone is unsuitable.
      - text: The team never really reached performing
        feedback: It did work well. Stages are not permanent.
      - text: The team needs to agree its rules again
        right: true
      - text: The team is too old to be storming
        feedback: Teams can go back at any age, especially when members change.
        misconception: fixed-stages
    explanation: Teams can go back a stage when members change. Respond to the behaviour that you see.
    hints:
      - What has changed?
      - Recall whether stages only go forward.
      - The old agreements did not include the new people.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What does psychological safety mean?
    options:
      - text: People face no consequences for breaking rules
        feedback: Deliberate rule-breaking still has consequences.
      - text: People are protected from demanding targets
        feedback: Safety works best together with high standards.
      - text: People can speak up without being humiliated
        right: true
      - text: People avoid disagreeing with one another
        feedback: In a safe team, people disagree openly.
    explanation: It is a shared belief that asking, disagreeing and admitting mistakes are safe.
    hints:
      - It is not the same as comfort.
      - Think about what people dare to do.
      - It concerns questions, doubts and mistakes.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Which actions build psychological safety? Choose all that apply.
    options:
      - text: Rewarding a month with no error reports
        feedback: This gives people a reason to hide errors.
        misconception: silence-is-good
      - text: Admitting a mistake of your own
        right: true
      - text: Asking people to bring only solutions
        feedback: People who have no solution will keep the problem to themselves.
      - text: Asking for views before giving yours
        right: true
    explanation: People speak when the leader shows that mistakes and different views can be discussed.
    hints:
      - Imagine that you have bad news.
      - Ask whether each action makes it easier to tell.
      - Two of these reward silence.
  - id: q7
    type: match
    difficulty: 2
    prompt: These teams differ in their standards and their psychological safety. Match each team to its most likely result.
    pairs:
      - left: High standards, low safety
        right: Mistakes are hidden
      - left: Low standards, high safety
        right: Mistakes are admitted but continue
      - left: High standards, high safety
        right: Mistakes are reported and fixed
    explanation: Safety brings mistakes into view. Standards make people fix them.
    hints:
      - Safety and standards do different jobs.
      - Ask whether people would tell, then whether they would act.
      - Low safety leads to silence.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Two similar kitchens get the same number of complaints about wrong orders. Staff in one report 20 errors a month. Staff in the other report none. What should their manager suspect?
    options:
      - text: The second kitchen is not reporting its errors
        right: true
      - text: The second kitchen has the more careful workers
        feedback: Its complaints show that it makes errors too.
        misconception: silence-is-good
      - text: The first kitchen has lower standards
        feedback: It has no more complaints than the other kitchen.
      - text: The first kitchen is inventing errors
        feedback: Complaints confirm that real errors happen.
    explanation: The complaints suggest similar error rates, so the difference is probably in reporting.
    hints:
      - There are two sources of evidence.
      - Compare the complaints with the reports.
      - One kitchen has complaints but admits no errors.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Noor admits that she has just booked a client into the wrong hotel. Her leader thanks her. What should come next, to keep both psychological safety and standards high?
    options:
      - text: Tell her that it does not matter, then move on
        feedback: This feels kind, but it drops the standard and teaches nothing.
      - text: Correct it for her, then never mention it again
        feedback: The cause stays, so the error may happen again.
      - text: Correct the booking, then find the cause with her
        right: true
      - text: Name her at the team meeting as a warning to others
        feedback: Humiliation teaches everyone to hide mistakes.
    explanation: After thanking the person, limit the harm, find the cause and share the lesson.
    hints:
      - Both needs must be met.
      - Rule out anything that shames her or ignores the cause.
      - The client needs help, and the error needs explaining.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each stage to what you might hear.
    pairs:
      - Forming: '"What are we here to do?"'
      - Storming: '"That is my job, not yours."'
      - Norming: '"We have agreed a way to do this."'
      - Performing: '"We found a fault and fixed it."'
    explanation: Behaviour shows the stage.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Teams learn best with [high|low] psychological safety and [high|low|no] standards.
    explanation: Safety to speak does not mean that anything is accepted.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
  - id: z3
    pool: quiz
    type: order
    difficulty: 2
    prompt: A worker reports her own mistake. Put your steps in order.
    items: [Thank her, Limit the harm, Find the cause, Share the lesson]
    explanation: Thanks come first, so that people keep reporting.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A settled team gains three members, and arguments about roles begin. What should the leader do?
    options:
      - Ignore it, as this team has finished storming: fixed-stages
      - Remove the three new members: Disputes are common when members change.
      - Give them more freedom: They need clear roles first.
      - Discuss the differences and agree rules
    explanation: The team has gone back to storming.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
  - id: z5
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these habits of a leader.
    groups:
      Builds safety: [Admitting your own errors, Asking for views before giving yours]
      Harms safety:
        - Sighing at questions
        - Asking "Whose fault is it?" first
    explanation: People watch what happens to those who speak.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which two facts together suggest that errors are being hidden?
    text: '[Customer complaints have doubled.] The team has nine members. It moved offices in June. [It has reported no errors since May.]'
    misconception: silence-is-good
    explanation: The reports do not agree with the other evidence.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: In Tuckman's model, in which stage are people polite and unsure of their roles?
    options:
      - text: Forming
        right: true
      - text: Norming
        feedback: In norming, shared habits are appearing.
      - text: Performing
        feedback: In performing, roles are well understood.
      - text: Storming
        feedback: In storming, people openly dispute roles.
    explanation: People are careful and uncertain when a team first comes together.
    hints:
      - Picture a first day.
      - Think about when people know least.
      - It is the earliest stage.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A library team meets its goals and solves its own problems. What does it most need from its leader?
    options:
      - text: A fresh explanation of every role
        feedback: That suits a team that is forming.
      - text: A dispute to test its strength
        feedback: Conflict should never be created on purpose.
      - text: Freedom, and help with obstacles
        right: true
      - text: Closer checks on the daily work
        feedback: Nothing suggests that the work needs more checking.
    explanation: A performing team needs room to work and a leader who removes obstacles.
    hints:
      - Identify the stage.
      - Recall the leader's job at that stage.
      - This team already works well.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: In meetings, Raj gives his own opinion first, and then everyone agrees. What is most likely to bring out honest views?
    options:
      - text: Thanking them warmly for their agreement
        feedback: This rewards agreeing.
      - text: Asking for their views before giving his
        right: true
      - text: Asking for a show of hands after he speaks
        feedback: They would still be voting on the leader's view in public.
      - text: Explaining his own view in more detail
        feedback: This makes it even harder to disagree.
    explanation: People speak more freely before they know what the leader thinks.
    hints:
      - Why might people be agreeing?
      - Think about the order of speaking.
      - The leader's view should come last.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A leader starts thanking people who report near misses. Reports double, while injuries and damage fall. What is the most likely explanation?
    options:
      - text: People have become much more careless
        feedback: Injuries and damage would then be likely to rise.
      - text: The site has become twice as dangerous
        feedback: Reports measure what is told, not only what happens.
      - text: Thanking people has lowered the standards
        feedback: The other evidence shows better results.
      - text: People now report what they used to hide
        right: true
    explanation: More reports with less harm suggests more openness, not more danger.
    hints:
      - Look at both sets of figures.
      - Ask what a report really measures.
      - Reporting has become safer to do.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each stage to what the leader should do.
    pairs:
      - Forming: Explain the goal and roles
      - Storming: Talk through the differences
      - Norming: Reinforce the good habits
      - Performing: Give freedom and remove obstacles
    explanation: Each stage needs something different.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: What would you see in a psychologically safe team? Choose all that apply.
    options:
      - Near misses are discussed
      - Deliberate rule-breaking is ignored: It still has consequences.
      - People disagree with the leader
      - People ask basic questions
      - No mistakes are ever reported: silence-is-good
    explanation: Safety shows in what people are willing to say.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
  - id: s7
    type: sort
    difficulty: 3
    prompt: Is each statement true or false?
    groups:
      'True': [A team can go back a stage, More reports can be a good sign]
      'False':
        - A team's age tells you its stage
        - A leader should start conflict to speed things up
        - Safety means low standards
    misconception: fixed-stages
    explanation: Use the stages as a guide, and judge by evidence.
    hints:
      - Look at how people are behaving now.
      - Ask whether they feel able to speak up.
      - Good teams have both high safety and high standards.
