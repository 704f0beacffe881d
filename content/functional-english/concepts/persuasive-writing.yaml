label: Persuade, and suit your reader
summary: Choose the right register, and build a case with evidence and persuasive techniques.
requires: [functional-english-1/formats, text-devices, arguments]
related: [documents, formality-bias]
builds: [persuade, write-clearly]
glossary:
  - word: register
    meaning: How formal or informal your language is.
  - word: jargon
    meaning: Specialist words that outsiders may not know.
  - word: counter-argument
    meaning: A point that the other side would make.
  - word: call to action
    meaning: A line that tells the reader what to do next.
misconceptions:
  - id: register-slip
    name: Slipping out of the register
    repair: One chatty phrase stands out in a formal text. Keep the same level all the way through.
  - id: long-is-formal
    name: Thinking that formal means long-winded
    repair: Formal writing is exact and polite. Extra long words only hide your meaning.
  - id: force-not-reason
    name: Using force in place of reasons
    repair: Insults and strong claims do not persuade. Give this reader a reason and some evidence.
lessons:
  - id: register
    title: Choose your register
    askedAs: how formal, slang, who it is for
    blocks:
      - type: explanation
        heading: Decide who is reading before you write
        text: |-
          Ask two questions. How well do I know this reader? How serious is the subject? The answers set your **register**.

          For a formal text, use full forms and exact words. Keep feelings calm: "I was disappointed", not "I was fuming". Formal does not mean long-winded.

          For colleagues or a newsletter, be friendly, but keep your grammar correct.

          Use **specialist words** with readers who know them. Explain them for anyone else. Then keep the same register to the end.
        plain:
          - Think about who will read it.
          - Use formal words for serious subjects and for strangers.
          - Formal writing should still be plain and clear.
          - Use friendly words for people that you know.
          - Explain specialist words if the reader may not know them.
          - Keep the same register all the way through.
        anotherWay: A register is like an outfit. A suit is fine, and so is beachwear. A suit with flip-flops is what people notice.
      - type: diagram
        diagram:
          kind: table
          title: Three readers
          rows:
            - Reader | Wording
            - A friend | The boiler's packed up again!
            - A landlord | The boiler has failed for the third time.
            - An engineer | It loses pressure and shows fault F1.
        caption: The news is the same. The reader changes.
      - type: example
        heading: Keep it level
        situation: 'Ash writes to a company: "I wish to report a fault. The thing''s totally knackered."'
        steps:
          - The first sentence is formal.
          - The second slips into slang, and gives no facts.
          - He replaces it with an exact description.
        result: I wish to report a fault. The drum no longer turns.
      - type: question
        questionIds: [q1, formal-choice, q2, q3]
      - type: recap
        points:
          - Let the reader set the register.
          - Be exact, not long-winded.
          - Explain specialist words when you need to.
  - id: build-a-case
    title: Build a case
    askedAs: convince, make up facts, strong argument, both sides
    blocks:
      - type: explanation
        heading: Give this reader a reason to agree
        text: |-
          Start from what your reader cares about. A manager may care about cost. A parent may care about safety.

          State your view. Then give each reason a paragraph: **point**, **evidence** and **why it matters**. In the exam, you may invent sensible evidence. In real life, it must be true.

          Name the main objection, and answer it.

          Add a few techniques, such as a rhetorical question or a rule of three. They support your reasons, and cannot replace them. End with a **call to action**.
        plain:
          - Think about what your reader cares about.
          - State your view.
          - For each point, give evidence and say why it matters.
          - Answer the main objection.
          - Use a few persuasive techniques.
          - End by saying what the reader should do.
        anotherWay: You bait a hook with what the fish likes, and not with what you like. You may want a bike shed to keep dry. Your manager may want it because it frees up parking.
      - type: diagram
        diagram:
          kind: steps
          title: A persuasive plan
          steps:
            - label: Your view
              detail: We need a water cooler.
            - label: Strongest reason
              detail: Give the point, evidence and why it matters.
            - label: Second reason
              detail: Do the same again.
            - label: Answer an objection
              detail: You may worry about cost. However, ...
            - label: Call to action
              detail: Please approve a trial this month.
        caption: Five short paragraphs make a whole persuasive text.
      - type: example
        heading: From a wish to a case
        situation: 'Flo writes to her manager: "We really, really need another till!"'
        steps:
          - 'She makes a point that he cares about: "Queues are costing us sales."'
          - 'She adds evidence: "On Saturday, eleven people put down their baskets and left."'
          - She says why it matters, with a question.
        result: 'She ends: "Can we afford to send those customers to our rivals?"'
      - type: task
        heading: Your turn
        instruction: 'Think of one change that you want at work or college. Write three sentences to the person who decides: point, evidence and why it matters.'
        lookFor:
          - The point is something that this reader cares about.
          - The evidence is a fact or an example.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Start from the reader's interests.
          - Use point, evidence and why it matters.
          - Answer an objection, and call for action.
questions:
  - id: q1
    type: tap
    difficulty: 1
    prompt: Which sentence slips out of the formal register?
    text: I attended your sports centre on 3 May. The changing room had not been cleaned. [It was proper grim, to be honest.] I would like an explanation.
    misconception: register-slip
    explanation: '"Proper grim" is slang.'
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: q2
    type: chooseOne
    difficulty: 3
    prompt: Which is best in a formal notice?
    options:
      - Kindly effect remittance prior to your departure.: long-is-formal
      - Pay up first, folks.: register-slip
      - Please pay before you leave.
    explanation: It is polite, exact and easy to understand.
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: q3
    type: match
    difficulty: 2
    prompt: A mechanic writes about one fault. Match each wording to its reader.
    pairs:
      - Nearside front pads at 2 mm.: Another mechanic
      - Your front brakes are worn and need replacing.: A customer
      - Brakes again! Home late.: A partner
    explanation: Jargon suits an expert. A customer needs plain, polite words.
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: quiz1
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Which text does each phrase suit?
    groups:
      A letter to an MP:
        - I urge you to reconsider.
        - I am deeply concerned.
      A note to a teammate:
        - Have a think.
        - I'm a bit worried.
    explanation: The reader sets the register.
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: quiz2
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete this formal email to a customer.
    text: We [apologise|are dead sorry] for the delay. Your order will [arrive|turn up|rock up] on Monday.
    explanation: Both choices keep a polite, formal register.
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: You are writing for new tenants. Which sentence is best?
    options:
      - Tell us if you are in arrears (behind with rent).
      - Arrears necessitate notification.: long-is-formal
      - Skint? Give us a shout.: register-slip
    explanation: It uses the specialist word, and explains it.
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: q4
    type: match
    difficulty: 1
    prompt: You want a crossing outside a school. Match each reader to the best reason.
    pairs:
      - Parents: Your children will be safer.
      - Shop owners: More people will walk past your door.
      - The council's finance officer: It costs less than a patrol.
    explanation: Each reason speaks to that reader's interests.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Check that it stays polite.
  - id: q5
    type: order
    difficulty: 2
    prompt: 'Order this paragraph: point, evidence, why it matters.'
    items:
      - Better lighting would cut accidents.
      - Last winter, five staff fell in the dark yard.
      - Those falls cost us thirty working days.
    explanation: The evidence supports the point, and the last sentence shows its cost.
    hints:
      - The general statement comes first.
      - A fact supports it.
      - '"Those falls" must follow the falls.'
  - id: q6
    type: chooseOne
    difficulty: 3
    prompt: Which answers an objection best?
    options:
      - Only a fool would object to training.: force-not-reason
      - Training is simply vital.: force-not-reason
      - Training takes time, but it prevents costly errors.
    explanation: It admits the worry, and then gives a reason that outweighs it.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Check that it stays polite.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which sentence is the call to action?
    text: Our river is choked with plastic. Do we want our children to play there? It could be clean, safe and beautiful. [Join us at the bridge on Sunday.]
    explanation: It tells the reader exactly what to do.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Look for a command.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which is the best call to action?
    options:
      - Sign up at reception by Friday.
      - It would be nice if people did a little more.: It does not say what to do.
      - Stop being lazy.: force-not-reason
    explanation: It says what, where and when.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Check that it stays polite.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each line from a persuasive letter to its technique.
    pairs:
      - Eight in ten staff agree.: Evidence
      - It is quick, cheap and fair.: Rule of three
      - You may fear the cost, but it is small.: Answering an objection
    explanation: A strong case uses evidence and technique together.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Check that it stays polite.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: You want your employer to pay for a course. Which two points will persuade her most?
    options:
      - Any decent boss would pay.: force-not-reason
      - It runs in the evening, so I would miss no work.
      - I could then do the accounts that we now pay for.
      - I would find it fun.: That is your interest, and not hers.
    explanation: One shows a gain for her. The other answers an objection.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Check that it stays polite.
templates:
  - id: formal-choice
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      line | why
      I was [disappointed|gutted|well annoyed] by the service. | It names the feeling calmly.
      Please [resolve|sort out|get cracking on] this matter. | One exact verb suits a formal letter.
      We have received [several|loads of|a bunch of] complaints. | The other choices are chatty.
      The charge seems [excessive|a rip-off|a bit steep]. | The other choices are slang.
      I would be [grateful|chuffed|made up] if you could reply. | The other choices are slang.
      The heater is [faulty|bust|on the blink]. | The other choices are slang.
      I spoke to your [colleague|mate|sidekick] on Monday. | It is the usual word at work.
      I am unable to [attend|show up|pop along] on that date. | One exact verb suits a formal letter.
    prompt: Choose the wording for a formal letter.
    text: $line
    misconception: register-slip
    explanation: $why
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which word is too informal for a report?
    text: The survey shows that most [punters] are satisfied with the service.
    explanation: '"Customers" would suit a report.'
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Which sentence suits a job application?
    options:
      - I am possessed of a multiplicity of capabilities.: long-is-formal
      - I work well under pressure.
      - I'm dead good when it all kicks off.: register-slip
    explanation: It is formal and clear.
    hints:
      - Picture the reader.
      - Ask what they know, and what they expect.
      - Look for words that are clear and at the right level.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which sentence gives supporting evidence?
    text: Our town needs a youth club. [In our survey, 140 teenagers said that they had nowhere to go.] Who could refuse them? Please act now.
    explanation: The survey is a fact that backs up the view.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Check that it stays polite.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Which is most likely to persuade a landlord to fix a gutter?
    options:
      - You are a terrible landlord.: force-not-reason
      - A repair now will prevent costly damp.
      - I dislike the drip.: That gives him no reason of his own.
    explanation: It appeals to his wish to avoid a bigger bill.
    hints:
      - Ask what this reader cares about.
      - Look for a reason with evidence.
      - Check that it stays polite.
  - id: s5
    type: match
    difficulty: 2
    prompt: You ask your manager for a second printer. Match each sentence to its job.
    pairs:
      - Staff queued for nine hours last month.: Gives evidence
      - That is time taken from our customers.: Says why it matters
      - It costs £200, but would soon pay for itself.: Answers an objection
      - Please order one by Friday.: Calls for action
    explanation: Give evidence and say why it matters. Then answer an objection, and ask for action.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You want a shop owner to sponsor your team. Sort the sentences.
    groups:
      Starts from the reader's interests:
        - Your name would be seen by 300 local families
        - Our players would bring you new trade
      Starts from the writer's interests:
        - We really want new shirts
        - Our funds are very low
        - I would love to win the league
    explanation: Readers are persuaded by what they will gain.
