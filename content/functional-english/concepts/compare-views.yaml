label: Compare views and how they are put
summary: Compare what two writers think, and the methods that each uses to put it across.
requires: [functional-english-1/compare-texts, text-devices, style-voice]
related: [arguments, formality-bias]
builds: [weigh-evidence, read-complex]
glossary:
  - word: viewpoint
    meaning: What a writer thinks about a subject.
  - word: convey
    meaning: Put an idea across.
  - word: method
    meaning: A way of putting an idea across, such as tone, evidence or a device.
misconceptions:
  - id: one-text
    name: Writing about only one text
    repair: That is true of only one text. A comparison needs both.
  - id: what-not-how
    name: Saying what, when asked how
    repair: That gives the writers' views. "How" asks about their tone, evidence or devices.
  - id: all-or-nothing
    name: Expecting total agreement or none
    repair: Writers often agree on one point and differ on another. Compare one point at a time.
lessons:
  - id: views
    title: Compare what they think
    askedAs: two texts, agree, disagree, similarities, quote from both
    blocks:
      - type: explanation
        heading: Look for partial agreement
        text: |-
          At Level 2, two writers are seldom simple opposites. They may agree about a problem, but differ about its cause or its answer. One may be certain, and the other unsure.

          Sum up each **viewpoint** in a few words. Then compare one point at a time.

          Notice words that limit a view, such as "some", "may" and "in theory".

          In a written answer, make the point, and quote both texts. Link with **similarly** for a likeness, or **whereas** for a difference.
        plain:
          - Sum up each writer's view in a few words.
          - Compare one point at a time.
          - Writers can agree on one point and disagree on another.
          - Use "similarly" for a likeness.
          - Use "whereas" for a difference.
          - Quote from both texts.
        anotherWay: 'Two doctors may agree that your knee is injured. One advises rest, and the other exercise. Asking "Do they agree?" has two answers: yes about the problem, and no about the cure.'
      - type: diagram
        diagram:
          kind: table
          title: Two writers on litter
          rows:
            - Point | Text A | Text B
            - Is it a problem? | Yes | Yes
            - The cause | Lazy people | Too few bins
            - The answer | Fines | More bins
        caption: A grid shows where the views meet and part.
      - type: example
        heading: Write the comparison
        situation: |-
          **Text A:** "Litter shames our town. Fine the people who drop it."

          **Text B:** "Our streets are a mess, but where are the bins?"
        steps:
          - Both see a problem. Ife quotes "shames our town" and "a mess".
          - They differ on the answer.
          - She links the two answers with "whereas".
        result: Both dislike the litter. Text A wants to "fine" people, whereas Text B implies that more "bins" are needed.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Compare the problem, the cause and the answer.
          - Notice how sure each writer is.
          - Quote both texts on the same point.
  - id: methods
    title: Compare how they say it
    askedAs: language, tone, put across
    blocks:
      - type: explanation
        heading: What they think, and how they convey it
        text: |-
          To **convey** an idea is to put it across. When a question asks **how**, compare the writers' **methods**.

          Check three things. What **evidence** does each use: figures, experts or their own story? What is each **tone**? Which **devices** stand out?

          For each text, give the view, the method and a quotation. Then say what the method does.

          Two writers can share a view and still convey it in very different ways.
        plain:
          - Convey means put across.
          - A "how" question is about methods.
          - Compare the evidence that each writer uses.
          - Compare their tone.
          - Compare their language devices.
          - Give a quotation from each text.
        anotherWay: Two people want you to wear a seat belt. One shows you a chart. The other shows you a scar. Their message is the same, but their methods differ.
      - type: diagram
        diagram:
          kind: steps
          title: Compare the methods
          steps:
            - label: The views
              detail: Both writers think that the road is unsafe.
            - label: Method in A
              detail: A uses a statistic, "14 crashes", to prove it.
            - label: Link
              detail: In contrast,
            - label: Method in B
              detail: B uses emotive words, "I was terrified", to make us feel it.
        caption: This frame gives you one full comparing paragraph.
      - type: example
        heading: From what to how
        situation: 'Beth writes: "Both writers think that sleep matters." The question asks how they convey this.'
        steps:
          - She has said what they think. Now she looks for methods.
          - Text A quotes a doctor, in a formal tone.
          - Text B jokes about putting the kettle in the fridge.
        result: 'She adds: A quotes a doctor to sound reliable, whereas B uses a funny anecdote so that tired readers recognise themselves.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - '"How" means methods.'
          - Compare evidence, tone and devices.
          - Say what each method does.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Does each phrase signal a likeness or a difference?
    groups:
      Likeness:
        - similarly
        - both writers
        - in the same way
      Difference:
        - whereas
        - in contrast
    explanation: These phrases tell the marker that you are comparing.
    hints:
      - Put each phrase between two views.
      - Would the views match?
      - Two of them show a contrast.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: |-
      **Text A:** "Too many young people lack work. Firms must offer more apprenticeships."

      **Text B:** "Youth unemployment is far too high. Schools must give better advice."
    text: The writers agree about [the problem|the answer|nothing], but differ about [who should act|whether it matters|who is affected].
    misconception: all-or-nothing
    explanation: Both say that too many young people lack work. One looks to firms, and one to schools.
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Check that both texts say something about it.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: |-
      **Text A:** "Electric vans are without doubt the future."

      **Text B:** "Electric vans may suit some firms."

      How do the views differ?
    options:
      - A is certain, but B is cautious
      - A is in favour, but B is firmly against: all-or-nothing
      - B is keener than A: '"May" and "some" limit B''s view.'
    explanation: '"Without doubt" is certain. "May" and "some" are cautious.'
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Look at how sure each one sounds.
  - id: q4
    type: tap
    difficulty: 2
    prompt: 'Text A says: "Online classes fit around family life." Which sentence in Text B makes a similar point?'
    text: '[I could study once the baby was asleep.] Still, I missed having classmates to talk to. My connection often failed in the middle of a lesson. The fee was fair.'
    explanation: Both are about fitting study around a family.
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Check that both texts say something about it.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the linking words.
    text: Text A praises the staff. [Similarly|In contrast], Text B calls them "kind". Text A likes the food, [whereas|and likewise] Text B finds it "bland".
    explanation: The first pair agree. The second pair differ.
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Check that both texts say something about it.
  - id: quiz2
    type: sort
    difficulty: 2
    pool: quiz
    prompt: |-
      **Text A:** "Tourists bring jobs, but they clog our roads."

      **Text B:** "Visitors cause endless jams and push up rents."

      Who makes each point?
    groups:
      Text A only:
        - Tourism creates work
      Text B only:
        - Housing costs more
      Both:
        - Traffic is worse
    explanation: '"Clog our roads" and "endless jams" are the same point.'
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Check that both texts say something about it.
  - id: quiz3
    type: order
    difficulty: 3
    pool: quiz
    prompt: Order these views on a four-day week, from most in favour to most against.
    items:
      - Every firm should adopt it now.
      - It could be worth a trial.
      - I doubt that it would work.
      - It would be a disaster.
    explanation: '"Could" and "doubt" show milder views between the two strong ones.'
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Check that both texts say something about it.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Is each comment about what the writers think, or how they convey it?
    groups:
      What:
        - Both oppose the closure.
        - A wants lower fares.
      How:
        - A uses statistics.
        - B has an angry tone.
    misconception: what-not-how
    explanation: Views are the "what". Evidence and tone are the "how".
    hints:
      - A view is what someone believes.
      - A method is a way of writing.
      - Look for words such as tone.
  - id: q6
    type: gaps
    difficulty: 2
    prompt: |-
      **Text A:** "Of 400 tenants, 62% reported damp."

      **Text B:** "I wipe the mould off my son's wall every morning."
    text: Text A conveys the problem through [a statistic|an anecdote|a metaphor], whereas Text B uses [an anecdote|a statistic|an expert].
    explanation: Text A gives figures. Text B gives a personal story.
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Which sentence compares how two writers convey their views?
    options:
      - A is for it, whereas B is against.: what-not-how
      - A uses a simile.: one-text
      - A uses calm facts, whereas B uses jokes.
    explanation: It names a method in each text.
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read each text, and note its view and its methods.
    text: |-
      ## Text A: From a report on self-service tills

      This report reviews the first year of self-service tills in the twelve Freshway stores. It draws on sales records and on a survey of 1,500 customers.

      The main aim was to reduce queues, and this has been achieved. The average wait has fallen from five minutes to two. Customers with fewer than ten items were the most satisfied, with 81% describing the tills as convenient.

      However, the benefits have not been shared equally. Among customers aged over 70, only 34% were satisfied. Several stated that they valued a conversation with a cashier, and some have moved to other shops. Wheelchair users reported that the screens are positioned too high.

      Reliability is a further concern. Approximately one sale in five requires help from an assistant, most often because an item has been weighed incorrectly. The supplier has indicated that new software may reduce this figure.

      No employees have been made redundant. Former cashiers have been transferred to other duties, such as preparing online orders.

      On balance, the tills have improved the service for most customers, and it is recommended that they be retained. Nevertheless, at least one staffed till should remain open in every store at all times, and one screen in each store should be lowered.

      ## Text B: Unexpected human in the bagging area

      I have just been told off by a machine for buying a lemon. I put it down too gently, it seems. A red light flashed above my head, and I stood there like a burglar until a teenager with a magic card came to set me free.

      This happens every week. I am told that the new tills are quicker, and I admit that the queue does move. But since when was I on the staff? I scan, I weigh, I pack, and I have not once been invited to the Christmas party.

      I can laugh about it. My mother cannot. She is 84, and for years she chose the longest queue on purpose, because it was Donna's. Donna knew about her hip. Donna noticed when she missed a week, and once sent someone round to check. Now Donna is in a warehouse, filling crates for people she will never meet, and my mother can do her whole shop without hearing her own name.

      No doubt somebody has a chart to prove that this is progress. But a shop is more than a place to collect food. It is the glue that holds a street together.

      Rip the wretched things out, every one. I will happily wait three more minutes for a person.
    parts:
      - type: chooseSeveral
        prompt: On which two points do the writers agree?
        marks: 2
        options:
          - The tills should all go: one-text
          - Queues move faster
          - Some older people miss the cashiers
          - The screens are too high: one-text
      - type: sort
        prompt: Which text uses each method?
        marks: 2
        groups:
          Text A:
            - Survey figures
            - An impersonal voice
          Text B:
            - Humour
            - A family story
      - type: chooseOne
        prompt: Text A says that one sale in five needs help. How does Text B convey the same problem?
        options:
          - With a comic story about a lemon
          - By saying that tills go wrong: what-not-how
          - With a chart: The writer only mocks charts.
    explanation: Both accept that queues are quicker, and that older people lose contact. Text A uses figures and a formal voice to seem fair. Text B uses humour and the story of a mother to make us care.
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: A question asks how two writers convey their ideas. What should you compare?
    options:
      - Their methods
      - Only their opinions: what-not-how
      - Their ages: That is not in the writing.
    explanation: '"How" asks about evidence, tone and devices.'
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: quiz5
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: |-
      **Text A:** "The closure is regrettable."

      **Text B:** "Shutting it is an absolute disgrace!"
    text: Both writers [dislike|welcome] the closure. Text A sounds [restrained|furious|amused], whereas Text B sounds [furious|restrained|amused].
    explanation: They share a view, but their tones differ.
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: |-
      **Text A:** "Dr Lowe advises a break each hour."

      **Text B:** "Your brain is a battery. Recharge it!"

      Which two statements are true?
    options:
      - Only A gives a command: The command is in Text B.
      - Both favour taking breaks
      - Both rely on an expert: one-text
      - Only B uses a metaphor
    explanation: The view is shared. A uses an expert, and B uses a metaphor and a command.
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: ma8
    type: parts
    difficulty: 3
    pool: mock
    prompt: Compare the texts.
    parts:
      - type: chooseSeveral
        prompt: Which two points are made in both Text A and Text B?
        marks: 2
        options:
          - Some staff feel more stress: one-text
          - Parents see more of their children: one-text
          - Staff are ill less often
          - Meetings are shorter: one-text
          - Fewer staff leave
      - type: chooseOne
        prompt: On what do Text A and Text C agree?
        options:
          - Staff should be able to choose their own start times: one-text
          - It is harder where customers need serving
          - The idea should be dropped: Text A wants to extend it.
      - type: gaps
        prompt: Compare how Text B and Text C convey their views.
        marks: 2
        text: Text B supports its view with [a survey and an expert|a table and a glossary|official records], whereas Text C relies on [her own experience|national statistics|an expert's words].
    explanation: A and B both report less sickness and fewer leavers. A's Customer Service team has the same problem as the salon. B cites a survey and a psychologist, while C draws on her own business.
  - id: mb8
    type: parts
    difficulty: 3
    pool: mock
    prompt: Use all three texts.
    parts:
      - type: chooseOne
        prompt: On what do all three texts agree?
        options:
          - It is easy to take on too many plans: Text B does not say this.
          - Credit cards are worse: one-text
          - Paying in stages can be useful
      - type: chooseSeveral
        prompt: Which two quotations show that plans can build up?
        marks: 2
        options:
          - '"no paperwork"': This is about signing up.
          - '"By November I had seven plans"'
          - '"small sums soon accumulate"'
          - '"a friendly nudge"': This is about reminders.
          - '"free, confidential help"': This is about advice.
      - type: gaps
        prompt: Texts B and C both say that signing up is quick.
        marks: 2
        text: Text B presents the speed as [a benefit|a danger|a rule], whereas Text C presents it as [a danger|a benefit|a lie].
    explanation: Each text accepts that the plans can help with a big purchase. A and C warn that they add up. B praises the speed, but C says that it stops people from thinking.
  - id: mc8
    type: parts
    difficulty: 3
    pool: mock
    prompt: Compare the three texts.
    parts:
      - type: chooseOne
        prompt: Which concern is in all three texts?
        options:
          - Moving buses is hard on some people
          - Building work puts people off: one-text
          - Parking costs too much: No text says this.
      - type: chooseSeveral
        prompt: Which two quotations make the same point about bulky goods?
        marks: 2
        options:
          - '"I put two tables outside"': This is about the café growing.
          - '"a fraction of the cost"': This is about a crossing.
          - '"all fences and drills"': This is about building work.
          - '"Who is going to carry a stepladder"'
          - '"People don''t stroll home with a carpet"'
      - type: gaps
        prompt: Compare how Frank and Lena make their cases.
        marks: 2
        text: Frank mainly [predicts what will happen|reports on a finished trial|quotes experts], whereas Lena [describes what did happen|gives survey figures|insults her opponents].
    explanation: All three mention people who depend on the bus. Both traders see that bulky goods need cars. Frank warns about the future, but Lena looks back on experience.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: |-
      **Text A:** "Zoos protect rare animals, but tickets are dear."

      **Text B:** "Zoos are cruel, and cost a fortune to visit."

      What do both say?
    options:
      - Zoos help to protect rare animals: one-text
      - A visit is expensive
      - Zoos are cruel to animals: one-text
    explanation: '"Dear" and "cost a fortune" agree.'
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Check that both texts say something about it.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each quotation from Text A to one from Text B with a similar idea.
    pairs:
      - '"beyond most budgets"': '"few can afford it"'
      - '"gaining ground"': '"more popular each year"'
      - '"far from simple"': '"a real challenge"'
    explanation: Each pair gives one idea in different words.
    hints:
      - Sum up each view in a few words.
      - Take one point at a time.
      - Check that both texts say something about it.
  - id: s3
    type: order
    difficulty: 2
    prompt: Put this comparison in order.
    items:
      - Both writers want safer roads.
      - The first uses figures to prove the danger.
      - In contrast, the second tells of her own crash.
    explanation: Give the shared view, and then each method.
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: |-
      **Text A:** "Who would want to live beside that?"

      **Text B:** "Who could say no to 200 jobs?"

      Which comparison is right?
    options:
      - Same device, and the same view too: A objects, but B approves.
      - Same device, opposite views
      - Different devices, opposite views: Both are rhetorical questions.
    explanation: Each uses a rhetorical question, for a different side.
    hints:
      - First decide what each writer thinks.
      - Then look at their evidence and tone.
      - Check that your answer covers both texts.
  - id: s5
    type: sort
    difficulty: 2
    prompt: 'Text A says: "Litter is ruining our park. Fines will certainly end it." Text B says: "The park has a litter problem. More bins might help." Sort the statements.'
    groups:
      Only Text A:
        - Wants people to be fined
        - Is sure of its answer
      Only Text B:
        - Is cautious about its answer
      Both texts:
        - Sees litter as a problem
    explanation: The writers agree on the problem. They differ on the answer, and "certainly" is surer than "might".
  - id: s6
    type: gaps
    difficulty: 3
    prompt: 'Text A says: "Of 500 staff, 410 prefer home working." Text B says: "Who wants to be a prisoner in their own kitchen?" Complete the comparison.'
    text: Text A uses [figures|humour|a story] to seem [reliable|angry|playful]. Text B uses a [rhetorical question|survey|quotation] to stir feelings.
    explanation: Comparing how writers argue means naming each method, and saying what it does.
