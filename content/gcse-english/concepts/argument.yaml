label: Build an argument
summary: Take a clear line, develop each point with evidence, and answer the other side.
requires: [forms, functional-english/persuasive-writing, functional-english/cohesion]
related: [rhetoric, testing-evidence]
builds: [persuade, write-clearly]
glossary:
  - word: line of argument
    meaning: Your main view, which runs through the whole piece.
  - word: topic sentence
    meaning: The sentence that gives a paragraph's point.
  - word: counter-argument
    meaning: A point that the other side would make.
  - word: cite
    meaning: Say where evidence or a quotation comes from.
misconceptions:
  - id: fence
    name: Having no clear view
    repair: The reader cannot tell what you think. Choose a line, and keep to it.
  - id: circling
    name: Repeating a point instead of developing it
    repair: That says the same thing again. Add a reason, an example or a result.
  - id: wild
    name: Using evidence that nobody could believe
    repair: A wild figure makes readers doubt the rest. A believable example is stronger.
  - id: insult
    name: Attacking the people who disagree
    repair: An insult does not answer their point. State it fairly, and then show why yours is stronger.
lessons:
  - id: line
    title: Take a line
    askedAs: which side, my opinion, know nothing about the topic, do not care
    blocks:
      - type: explanation
        heading: Decide what you think, and plan the route
        text: |-
          The task gives you a view to respond to. You can agree, disagree or suggest something better. The examiner marks how well you argue, and not which side you take.

          Put your **line of argument** in one sentence: *I believe ... because ...*

          If you are stuck for ideas, think in three circles. How does this affect **one person**? A **family or workplace**? The **whole country**? That gives three points, which grow in size.

          Give the piece a shape. Open with a picture of one person. Make your points, and answer the other side. Then return to that person, and say what should happen.
        plain:
          - Choose one clear view.
          - Write it in one sentence.
          - Think how the subject affects a person, a group and the country.
          - Start with an example of one person.
          - End by returning to that person.
        anotherWay: A barrister does not stand up and say, "There is a lot to be said on both sides." She tells the jury what she will prove, and every witness is called to prove it.
      - type: diagram
        diagram:
          kind: steps
          title: A shape for any argument
          steps:
            - label: Picture
              detail: One person, and then your view
            - label: First reason
              detail: With an example
            - label: Bigger reason
              detail: With evidence
            - label: The other side
              detail: State it, and answer it
            - label: Return
              detail: The same person, and what must change
        caption: Plan a few words for each step before you write.
      - type: example
        heading: Plan in five minutes
        situation: 'The statement is: *"Libraries are no longer needed."* Marek disagrees.'
        steps:
          - 'His line: We need libraries, because they are the last free place to go.'
          - 'One person: a man who applies for jobs on the library''s computer.'
          - 'A family: children with nowhere quiet to study.'
          - 'The other side: "It is all online." But not everyone is.'
          - 'Return: the same man, outside a locked door.'
        result: Every paragraph now serves one line, and Marek knows where he will end.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Put your view in one sentence.
          - Find points in three circles.
          - End where you began, with a call to act.
  - id: develop
    title: Develop and defend
    askedAs: make up facts, other side, back it up, argument stronger
    blocks:
      - type: explanation
        heading: Make one point go further
        text: |-
          Many answers run out after a page, because each point gets one sentence. Give each a whole paragraph.

          - **Point:** a topic sentence.
          - **Reason:** why is that so?
          - **Evidence:** an example, a figure or a short quotation. **Cite** it, which means say who it comes from.
          - **Result:** why should this reader care?

          You cannot look things up in the exam, so you may invent a believable example. Your own experience is often better. Outside an exam, evidence must be real.

          Give one paragraph to a **counter-argument**. State it fairly: *It is true that...* Then turn: *However...* Always finish on your own side.
        plain:
          - Give each point its own paragraph.
          - Add a reason and some evidence.
          - Say where the evidence comes from.
          - Say why it matters.
          - Mention the other side's best point, and answer it.
        anotherWay: Imagine a friend who keeps interrupting. "Why?" "Says who?" "So what?" "But what about the cost?" Answer each in turn, and you have written the paragraph.
      - type: diagram
        diagram:
          kind: table
          title: Four questions grow a paragraph
          rows:
            - Ask | Write
            - What is my point? | Late rotas harm families.
            - Why? | Childcare must be booked ahead.
            - Says who? | "I pay for days I never use," says Kay, a carer.
            - So what? | Good staff leave.
        caption: Each answer is one or two sentences.
      - type: example
        heading: Answer the other side
        situation: Simone argues that her town needs a youth centre. She knows that readers will think of the cost.
        steps:
          - 'She states it fairly: It is true that a centre would be expensive.'
          - 'She turns: However, we already pay for having none.'
          - 'She gives evidence: Ask any shopkeeper who has replaced a window this year.'
        result: The reader's doubt has become one more reason to agree with her.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Give a point, a reason, evidence and a result.
          - Keep evidence believable, and cite it.
          - State the other side, and then answer it.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which sentence is a clear line of argument?
    options:
      - Buses should be free, because everyone gains from emptier roads.
      - There are good and bad things about buses.: fence
      - Some people like buses, but others do not.: fence
      - This article is about buses.: That gives the topic, and no view.
    explanation: It gives a view and a reason, so the rest of the piece has something to prove.
    hints:
      - An argument has one main view.
      - Every part should move that view forward.
      - Which one could somebody disagree with?
  - id: q2
    type: order
    difficulty: 2
    prompt: Order these points about sick pay, from the smallest circle to the largest.
    items:
      - One cleaner works through flu, because she cannot afford to stop.
      - Soon her whole team has caught it.
      - Across the country, a great many working days are lost.
    explanation: Moving outwards makes the argument grow in importance.
    hints:
      - An argument has one main view.
      - Every part should move that view forward.
      - Count the people in each point.
  - id: q3
    type: tap
    difficulty: 2
    prompt: The line is that everyone should learn to cook. Tap the point that does not serve it.
    text: '[My favourite restaurant has just been painted.] Cooking saves money. Home-made meals can be healthier. Making and sharing a meal brings a family together.'
    explanation: It is about food, but it gives no reason to learn to cook.
    hints:
      - An argument has one main view.
      - Every part should move that view forward.
      - Put "Everyone should learn to cook, because" before each point.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: An article opens with Joan, aged 80, waiting for a bus that has been cut. Which ending is strongest?
    options:
      - As I have said, buses matter, as they are important.: circling
      - Joan is still at that stop. Send her a bus.
      - Then again, perhaps the cuts are for the best.: fence
      - Another problem is the price of train tickets.: A new point at the end leaves the piece unfinished.
    explanation: It returns to the opening picture, and asks for action.
    hints:
      - An argument has one main view.
      - Every part should move that view forward.
      - Which ending makes use of the opening?
  - id: q5
    type: order
    difficulty: 1
    prompt: Put this paragraph in the order point, reason, evidence, result.
    items:
      - Every workplace should teach first aid.
      - This is because help is needed before an ambulance can arrive.
      - For example, my colleague once saved a choking customer.
      - As a result of one short course, that man went home to his family.
    explanation: Each sentence answers the question that the one before it raises.
    hints:
      - Ask what job each sentence does.
      - Think what would persuade a reader who has doubts.
      - The linking words at the start of each sentence will guide you.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Your point is that night workers need better transport. Which evidence supports it best?
    options:
      - '"I love my job," says Dee, a hospital porter.': It is cited, but it is not about transport.
      - Better transport is what night workers need.: circling
      - '"I walk four miles home at 3 am," says Dee, a hospital porter.'
      - A survey proves that 99.9% of night workers walk fifty miles home.: wild
    explanation: It is believable, it is cited and it is on the point.
    hints:
      - Ask what job each sentence does.
      - Think what would persuade a reader who has doubts.
      - Good evidence is both believable and about this exact point.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Tap the sentence that only repeats the point.
    text: Parks are good for our health. They give people without gardens a place to move. My father walked in ours every day after his operation. [In other words, parks are healthy for us.]
    misconception: circling
    explanation: It adds no reason, example or result.
    hints:
      - Ask what job each sentence does.
      - Think what would persuade a reader who has doubts.
      - Which sentence could go, with nothing lost?
  - id: q8
    type: gaps
    difficulty: 3
    prompt: You are arguing for a ban on cars outside schools. Complete the counter-argument.
    text: '[It is true that|Only a fool thinks that|Nobody believes that] some parents need to drive. [However|Similarly|For example], they could park two streets away. A short walk is a small price for [a child''s safety|more traffic|an unfair rule].'
    misconception: insult
    explanation: It treats the other side with respect, answers it and ends on your own view.
    hints:
      - Ask what job each sentence does.
      - Think what would persuade a reader who has doubts.
      - Be fair first, and then turn.
  - id: quiz1
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Does each sentence take a clear line?
    groups:
      Clear line:
        - Voting should be taught in college.
        - Tipping ought to end.
      No clear line:
        - People have many views on voting.
        - Tipping has its pros and cons.
    explanation: A line is something that a reader could disagree with.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: The writer wants longer library hours. Tap the counter-argument.
    text: '[Some will say that evenings would be too quiet.] Yet the trial week was packed. Many people work all day, and cannot come before six. The library should open until nine.'
    explanation: It gives the other side's point, which the next sentence answers.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: quiz3
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each sentence to its job.
    pairs:
      - Uniforms should be free.: Point
      - Staff have no choice about wearing them.: Reason
      - '"Mine cost a day''s pay," says Ali, a guard.': Evidence
      - So the lowest paid begin work in debt.: Result
    explanation: Together they make a developed paragraph.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which sentence deals best with the other side?
    options:
      - Fireworks do give pleasure, but quiet ones give just as much.
      - People who like fireworks are selfish idiots.: insult
      - Maybe they are right, and I am wrong.: fence
    explanation: It admits the point, and then answers it.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: quiz5
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Your point is that pets help lonely people. Which sentence develops it?
    options:
      - Lonely people are really helped by pets.: circling
      - A dog gets its owner out and talking.
      - Pets cure all loneliness in five seconds flat.: wild
    explanation: It gives a reason why the point is true.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: quiz6
    type: order
    difficulty: 3
    pool: quiz
    prompt: Put this short argument in its best order.
    items:
      - At six each morning, Pat scrapes ice from the inside of her window.
      - No tenant should live like that, so landlords must insulate.
      - They will object that this costs money.
      - Yet damp, left alone, costs them far more.
      - Act now, and next winter Pat may wake up warm.
    explanation: It moves from a picture to the view, answers the other side and returns.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is a counter-argument?
    options:
      - A summary of the whole piece: That is a conclusion.
      - Your own strongest point: That supports your line.
      - A point from the other side
    explanation: You state it in order to answer it.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: s2
    type: tap
    difficulty: 2
    prompt: The line is that cycling should be safer. Tap the point that does not serve it.
    text: Safe lanes would cut injuries. [My first bicycle was red.] More children could ride to school. Fewer cars would mean cleaner air.
    explanation: It gives no reason for the view.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: s3
    type: chooseSeveral
    difficulty: 2
    prompt: What makes evidence persuasive?
    options:
      - It says the point again.: circling
      - It is about the exact point.
      - It is believable.
      - It has the biggest possible number.: wild
    explanation: Evidence must be credible and relevant.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: You are arguing for a later start at college. Complete the paragraph.
    text: '[Admittedly|Stupidly|Finally], the day would end later. [Even so|Likewise|Therefore], an hour awake is worth [more than|less than] an hour half asleep.'
    explanation: Admit the point, turn, and end on your own side.
    hints:
      - Find the writer's main view.
      - Ask what job each sentence does.
      - Check that it supports that view.
