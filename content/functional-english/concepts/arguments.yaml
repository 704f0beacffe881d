label: Follow an argument
summary: Trace a writer's claim, reasons and evidence, and tell their view from other people's.
requires: [functional-english-1/fact-opinion]
related: [formality-bias, persuasive-writing]
builds: [weigh-evidence, read-complex]
glossary:
  - word: claim
    meaning: The main thing that a writer wants you to accept.
  - word: evidence
    meaning: Facts or examples that support a claim.
  - word: counter-argument
    meaning: A point made by the other side.
  - word: rebuttal
    meaning: The writer's answer to a counter-argument.
misconceptions:
  - id: counter-as-view
    name: Taking the other side's point for the writer's
    repair: Writers often state a view in order to answer it. Read what comes after "but" or "however".
  - id: dressed-opinion
    name: Believing an opinion that is dressed as a fact
    repair: Phrases such as "it is a fact that" prove nothing. Ask how you could check it.
  - id: one-case
    name: Treating one story as proof
    repair: One case shows that something can happen. It does not show that it usually does.
lessons:
  - id: line
    title: Trace the line of argument
    askedAs: main point, writer's case, other side
    blocks:
      - type: explanation
        heading: Claim, reason, evidence
        text: |-
          An argument has a **claim**: what the writer wants you to accept. **Reasons** say why. **Evidence** backs the reasons up.

          Good writers also mention the other side. This is a **counter-argument**. It often begins "Some say" or "Admittedly".

          Then they answer it. This is the **rebuttal**, and it often begins "However" or "Yet".

          So not every view in a text is the writer's. For each one, ask: who thinks this?
        plain:
          - The claim is what the writer wants you to accept.
          - Reasons say why.
          - Evidence supports the reasons.
          - A counter-argument is the other side's point.
          - A rebuttal answers that point.
          - The writer's own view often comes after "however".
        anotherWay: Think of a table. The top is the claim. The legs are the reasons. The floor under them is the evidence. A counter-argument gives the table a push, to see whether it stands.
      - type: diagram
        diagram:
          kind: steps
          title: The shape of an argument
          steps:
            - label: Claim
              detail: Our shop should open on Sundays.
            - label: Reason
              detail: This is because people want to come then.
            - label: Evidence
              detail: In our survey, 70 of 100 said so.
            - label: Counter-argument
              detail: Admittedly, wages would cost more.
            - label: Rebuttal
              detail: However, the extra sales would cover them.
        caption: Signal words show which step you are on.
      - type: example
        heading: Whose view is it?
        situation: 'Omar reads: "Some say that libraries are out of date. Yet ours had more visitors last year than ever."'
        steps:
          - '"Some say" shows that the first view belongs to other people.'
          - '"Yet" turns against that view.'
          - The visitor numbers are the writer's evidence.
        result: The writer thinks that libraries are still needed.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Find the claim, and then its support.
          - Ask who holds each view.
          - Look closely after however, but and yet.
  - id: evidence
    title: Test the evidence
    askedAs: reliable, proof, weak, trust
    blocks:
      - type: explanation
        heading: How do they know?
        text: |-
          An argument is only as strong as its evidence. For each claim, ask: how does the writer know?

          **Strong** evidence has a named source, covers many cases and is about the same point. **Weak** evidence is vague, such as "studies show", or rests on one story.

          Watch for an **opinion dressed as a fact**. "It is a fact that our staff are the nicest" is still an opinion. So is an expert's view about what should happen.

          A prediction is not yet a fact, because nobody can check it.
        plain:
          - Ask how the writer knows.
          - Strong evidence has a named source and many cases.
          - One story is weak evidence.
          - Words such as "clearly" do not turn an opinion into a fact.
          - A prediction is not a fact.
        anotherWay: Imagine buying a used car. "Trust me, it's reliable" is a claim. A full service record is evidence. Ask a writer for the service record.
      - type: diagram
        diagram:
          kind: comparison
          title: Weigh it up
          columns:
            - heading: Stronger
              tone: good
              points:
                - A named source
                - Many cases
                - Exact figures
            - heading: Weaker
              tone: caution
              points:
                - '"Experts say"'
                - One person's story
                - '"Lots of people"'
        caption: Strong evidence is evidence that you could check.
      - type: example
        heading: Does it prove the claim?
        situation: 'A post says: "Cycle helmets are obviously pointless. My uncle never wore one, and he is 80."'
        steps:
          - '"Obviously" makes an opinion sound like a fact.'
          - The only evidence is one man.
          - We are not told that he ever fell off, so his story says nothing about helmets.
        result: The evidence does not support the claim.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Ask how the writer knows.
          - Prefer named sources and many cases.
          - Confident words are not proof.
questions:
  - id: q1
    type: tap
    difficulty: 1
    prompt: Which sentence is the writer's claim?
    text: '[Every workplace should teach first aid.] Accidents can happen anywhere. Last year, our own site had fourteen.'
    explanation: The other sentences give a reason and evidence for it.
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each sentence to its job.
    pairs:
      - School meals should be free.: Claim
      - Hungry children cannot learn.: Reason
      - Critics say that it costs too much.: Counter-argument
      - Yet poor results cost far more.: Rebuttal
    explanation: The claim is supported, challenged and then defended.
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: '"It is often said that older workers cannot learn new systems. My experience as a trainer suggests otherwise." What does the writer think?'
    options:
      - Older workers struggle with new systems: counter-as-view
      - Older workers can learn them
      - Training is useless at any age: The writer does not say this.
    explanation: '"Suggests otherwise" rejects the common view.'
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: q4
    type: sort
    difficulty: 2
    prompt: What does each phrase usually bring in?
    groups:
      The other side's view:
        - Opponents claim
        - Some people argue
      The writer's answer:
        - In reality, though
        - However
    explanation: Writers name other people for a counter-argument, and then turn against it.
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which sentence gives the other side's view?
    text: '[Some drivers say that cycle lanes slow traffic.] However, each bike takes one more car off the road. Our own street has been much clearer since its lane opened. We need more of them.'
    explanation: '"Some drivers say" brings in a counter-argument.'
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: quiz2
    type: order
    difficulty: 2
    pool: quiz
    prompt: Order these as claim, counter-argument and rebuttal.
    items:
      - The park should stay open later.
      - Admittedly, lighting it would cost money.
      - Even so, the cost would be small.
    explanation: '"Admittedly" gives the other side. "Even so" answers it.'
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: quiz3
    type: match
    difficulty: 3
    pool: quiz
    prompt: '"Traders want the street reopened. Parents want it kept shut. Both have a point, so why not close it only at weekends?" Match each to their view.'
    pairs:
      - Traders: Let cars back in
      - Parents: Keep cars out
      - The writer: Do some of each
    explanation: The writer reports two views, and then offers a middle way.
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Is each piece of evidence stronger or weaker?
    groups:
      Stronger:
        - The clinic's records of 5,000 visits
        - A council count over twelve months
      Weaker:
        - Something that a neighbour heard
        - People say so
    explanation: Strong evidence has a source, and covers many cases.
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: q6
    type: tap
    difficulty: 2
    prompt: Which sentence is an opinion dressed as a fact?
    text: '[The centre is undeniably the finest building in town.] It opened in 2019. It has two pools, a sports hall and a café with forty seats. Entry costs £5.'
    misconception: dressed-opinion
    explanation: '"Undeniably" sounds certain, but "finest" is a judgement.'
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Which best supports the claim that a new rota has cut lateness?
    options:
      - Records show that late starts have halved
      - One worker says that she is now always on time: one-case
      - It has clearly worked: dressed-opinion
    explanation: Records cover all the staff, and can be checked.
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this opinion article. Follow its argument.
    text: |-
      ## Give us our rotas sooner

      Could you arrange childcare, a dentist's appointment or an evening class with two days' warning? Thousands of shift workers are expected to. I believe that every employer should publish rotas at least four weeks ahead.

      Short notice costs workers money. When Norton Advice Centre questioned 600 local shift workers last year, 210 said that they had paid for childcare that they then did not need. Others had turned down a second job, because they never knew when they would be free. It is simply a disgraceful way to treat people.

      Employers argue that they cannot see the future. Paul Dean, who runs two seaside cafés, says that one sunny weekend can treble his trade. "If I fix the rota a month ahead, I'm either short of staff or paying people to watch the rain," he explains.

      He has a point. However, nothing would stop him from offering extra shifts to those who want them. It is the basic hours that need to be certain.

      Planning ahead can help businesses, too. The Oaks care home moved to monthly rotas two years ago. Its manager, Sunita Rai, reports that the number of staff leaving fell from eighteen a year to seven.

      Workers are asked to be reliable every day. It is time that their rotas were reliable too.
    parts:
      - type: chooseOne
        prompt: What is the writer's main claim?
        options:
          - Employers cannot predict trade: counter-as-view
          - Childcare costs too much: Childcare is part of one reason.
          - Rotas should come out a month ahead
      - type: match
        prompt: Match each person to their point.
        marks: 2
        pairs:
          - Paul Dean: Trade is hard to predict
          - Sunita Rai: Early rotas help to keep staff
          - The writer: Extra shifts could still be offered
      - type: sort
        prompt: Sort these statements.
        marks: 2
        groups:
          Fact:
            - The centre questioned 600 workers.
            - Paul Dean runs two cafés.
          Opinion:
            - It is simply a disgraceful way to treat people.
            - He has a point.
    explanation: The claim ends paragraph 1. Paul Dean gives the counter-argument, which the writer answers. The survey and the care home are evidence. "Disgraceful" and "has a point" are judgements.
    hints:
      - Find the claim in the first paragraph.
      - Scan for each name.
      - Ask which statements could be checked.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which statement can be checked now?
    options:
      - The bridge will transform the town.: This is a prediction.
      - The bridge cost £2 million.
      - The bridge is plainly very ugly.: dressed-opinion
    explanation: The cost is on record.
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: quiz5
    type: order
    difficulty: 2
    pool: quiz
    prompt: Order this evidence that a course works, from weakest to strongest.
    items:
      - The advert says that it is great.
      - One named learner passed.
      - Exam records show that 450 of 500 passed.
    explanation: A bare claim is weakest. One case is a little better. Full records are strongest.
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: '"Research proves that music makes everyone work faster." Which two things should make you doubtful?'
    options:
      - It is about music: Any subject can be researched.
      - The sentence is short: Length does not affect truth.
      - The research is not named
      - '"Everyone" is a sweeping claim'
    explanation: You cannot check the source, and few things are true of everyone.
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: ma5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Follow the argument of Text B.
    parts:
      - type: chooseOne
        prompt: Which counter-argument does the writer mention?
        options:
          - It would cost too much
          - Rested workers get more done in an hour: That supports her view.
          - Staff would soon become bored: This is not mentioned.
      - type: sort
        prompt: Is each statement a fact or an opinion?
        marks: 2
        groups:
          Fact:
            - The group questioned 50 firms.
            - Dean's firm made the change in April.
          Opinion:
            - It is obviously the greatest idea of our age.
            - The five-day week is a museum piece.
    explanation: Opponents say that the country cannot afford it. The survey and the date can be checked, but the other two are judgements.
  - id: mb6
    type: parts
    difficulty: 3
    pool: mock
    prompt: Follow Daniel's argument in Text C.
    parts:
      - type: chooseOne
        prompt: What does he want?
        options:
          - A ban on pay-later plans: He says that he does not want this.
          - Checkouts that show what you owe
          - Higher limits: He mocks the higher limit.
      - type: match
        prompt: Match each part to its job in his argument.
        marks: 2
        pairs:
          - Nobody is forced to press the button.: Counter-argument
          - Firms make sure that we do not stop and think.: Rebuttal
          - By November I had seven plans.: Evidence from his life
    explanation: He gives his own case, admits the companies' point, answers it and asks for one change.
  - id: mc5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Test the argument in Text B.
    parts:
      - type: chooseOne
        prompt: Which view does Frank report, but not share?
        options:
          - Some drivers go too fast in the street: He accepts this.
          - A crossing would help: This is his own idea.
          - More shoppers will come
      - type: sort
        prompt: Sort these statements from Text B.
        marks: 2
        groups:
          Fact:
            - We asked 40 shopkeepers.
            - Mrs Doyle is 88.
          Opinion:
            - Everyone knows that these schemes never work.
            - Customers will not come back.
    explanation: '"They claim" marks the council''s view. The survey and an age can be checked. A sweeping claim and a prediction cannot.'
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which sentence gives evidence?
    text: The council should keep the night bus running all year. Cleaners, nurses and bar staff all depend on it to get home. [A count in May found 300 passengers a night.]
    explanation: The count is a fact that supports the reason.
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: s2
    type: chooseOne
    difficulty: 3
    prompt: '"Uniforms may look smart. But they are costly, and staff hate them." What is the writer''s view?'
    options:
      - In favour of uniforms, as they look smart: counter-as-view
      - Undecided about uniforms: Two reasons follow "But".
      - Against uniforms
    explanation: The writer admits one good point, and then argues against.
    hints:
      - Look for signal words at the start of each sentence.
      - Ask who holds each view.
      - Work out what the writer wants you to accept.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Is each a fact or an opinion?
    groups:
      Fact:
        - The survey had 900 replies.
        - Fares rose in March.
      Opinion:
        - The truth is that fares are unfair.
        - Without doubt, trains are nicer.
    explanation: '"The truth is" and "without doubt" do not make a judgement into a fact.'
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: s4
    type: chooseOne
    difficulty: 2
    prompt: '"My friend''s new phone broke, so that brand is badly made." What is the weakness?'
    options:
      - It gives far too many statistics: It gives none.
      - Its language is too formal: Formality is not the problem.
      - It rests on one case
    explanation: One phone cannot show what the whole brand is like.
    hints:
      - Ask how the writer knows.
      - Ask whether you could check it.
      - Ignore words that only sound confident.
  - id: s5
    type: sort
    difficulty: 2
    prompt: A writer says that a new bus lane works. Sort the support.
    groups:
      Strong:
        - Council counts show 900 more riders a week
        - A university timed 2,000 journeys
      Weak:
        - It is obviously a triumph
        - My neighbour likes it
        - People say that it is quicker
    explanation: Strong support has a named source and many cases. Confident words are not proof.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each sentence from one article to its job.
    pairs:
      - The library should open on Sundays.: The writer's claim
      - In a survey, 640 users asked for this.: Evidence
      - Some councillors say that it costs too much.: Another side's view
      - However, volunteers would staff it for free.: The writer's reply
    explanation: Find the claim and its support. A word such as "however" often begins the writer's reply.
