label: Organise letters, reports and articles
summary: Choose a format, and use its sections, lists and tables to help your reader.
requires: [functional-english-1/formats]
related: [cohesion, persuasive-writing]
builds: [write-reports, documents, write-clearly]
glossary:
  - word: format
    meaning: The layout that a kind of text usually has.
  - word: findings
    meaning: The facts that a report has discovered.
  - word: recommendation
    meaning: What a report says should be done.
  - word: standfirst
    meaning: A line under a headline that sums up an article. It is also called a strapline.
  - word: template
    meaning: A ready-made layout, such as a form, that you fill in.
  - word: sign-off
    meaning: The words that end a letter. Use "Yours sincerely" if you greeted a name, and "Yours faithfully" after "Dear Sir or Madam".
misconceptions:
  - id: mixed-format
    name: Borrowing parts from another format
    repair: That belongs to a different kind of text. Check which format the task asks for.
  - id: opinion-in-findings
    name: Putting opinions among the findings
    repair: Findings are facts. Keep what you think for the conclusion and recommendations.
  - id: buried-point
    name: Leaving the purpose until late
    repair: A busy reader may stop early. Say why you are writing in the first sentence.
lessons:
  - id: letters-forms
    title: Letters, emails and forms
    askedAs: lay out, address, start or end a letter, dear, sincerely, complaint
    blocks:
      - type: explanation
        heading: Put the purpose first and the action last
        text: |-
          A formal letter has both addresses, the date, a greeting and a matching sign-off. An email has a subject line in place of the addresses and date.

          Inside, both follow one plan: **purpose**, **background**, **main points** and **action**. Give any reference number early.

          End with exactly what you want, and by when.

          A form is a **template**: the plan is made for you. Put each fact in its own box. If a box does not apply, write "not applicable".
        plain:
          - Say why you are writing in the first sentence.
          - Give the background next.
          - Give each main point a paragraph.
          - End with what you want, and by when.
          - A name takes "Yours sincerely". Sir or Madam takes "Yours faithfully".
          - On a form, put each fact in the right box.
        anotherWay: Imagine that your reader has fifty messages to get through. They read your first line to see what it is, and your last to see what to do. Make those two lines work alone.
      - type: diagram
        diagram:
          kind: steps
          title: A job application
          steps:
            - label: Purpose
              detail: I wish to apply for the post of receptionist.
            - label: Background
              detail: I have worked in a busy shop for three years.
            - label: Main points
              detail: Give one skill in each paragraph, with an example.
            - label: Action
              detail: I would welcome an interview.
        caption: The same plan suits a complaint, a request or an application.
      - type: example
        heading: Sharpen the ending
        situation: 'Vic ends a complaint: "I hope that something can be done at some point."'
        steps:
          - The reader cannot tell what Vic wants.
          - 'He names the action: a refund of the call-out fee.'
          - He adds a date.
        result: Please refund the £60 call-out fee by 30 June.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Go from purpose to background, points and action.
          - Say what you want, and by when.
          - On a form, answer what each box asks.
  - id: reports
    title: Reports, lists and tables
    askedAs: set out a report, headings
    blocks:
      - type: explanation
        heading: Keep facts apart from advice
        text: |-
          A report helps someone to decide. Give it a title and subheadings.

          The **introduction** says what it is about, and where the facts came from. The **findings** give those facts. The **conclusion** says what they mean. The **recommendations** say what to do.

          Use **bullet points** for separate items, **numbers** for steps and a **table** to compare figures. Start each bullet in the same way, such as with a verb.

          In the exam, write mostly in paragraphs. The marker needs to see full sentences.
        plain:
          - A report has a title and subheadings.
          - The introduction gives the purpose.
          - The findings give facts.
          - The conclusion says what the facts mean.
          - The recommendations say what to do.
          - Use a table to compare figures.
        anotherWay: Think of a visit to the doctor. You say why you came. The doctor does tests, says what they mean and gives a prescription. A report has the same four steps.
      - type: diagram
        diagram:
          kind: table
          title: Three suppliers
          rows:
            - Firm | Price | Delivery
            - Ace | £40 | Next day
            - Brio | £32 | One week
            - Crest | £35 | Three days
        caption: A table lets the reader compare these six facts at a glance.
      - type: example
        heading: Sort the notes
        situation: 'Mo''s note says: "Stupid bins always full, 14 of 20 staff say so, get another."'
        steps:
          - 'The fact goes under Findings: "Fourteen of 20 staff said that the bins are often full."'
          - 'Its meaning goes under Conclusion: "We do not have enough bins."'
          - The action goes under Recommendations. He drops "stupid".
        result: 'His recommendation reads: "Order one more recycling bin by March."'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Go from introduction to findings, conclusion and recommendations.
          - Keep opinions out of the findings.
          - Use lists and tables where they help.
  - id: articles
    title: Articles, leaflets and posts
    askedAs: headline, blog, newsletter
    blocks:
      - type: explanation
        heading: Win a reader who can walk away
        text: |-
          Nobody has to read an article, so it must earn attention.

          Give it a **headline**. You can add a **standfirst**: one line that says what is coming. Open with a **hook**, such as a question, a surprising fact or a short story. End by returning to the hook, or by telling readers what to do.

          A **leaflet** is scanned, so use subheadings, short sections and contact details.

          A **blog** or **forum post** is more personal. In a forum, say which point you are answering. Still use full sentences.
        plain:
          - An article needs a headline.
          - Start with something that interests the reader.
          - Give each point a paragraph.
          - End with a final thought or an action.
          - A leaflet needs subheadings and contact details.
          - A forum post replies to someone's point.
        anotherWay: An article is like a shop. The headline is the window. The hook gets people through the door. The paragraphs are the aisles, and the ending is the till.
      - type: diagram
        diagram:
          kind: steps
          title: An article on packed lunches
          steps:
            - label: Headline
              detail: The £900 sandwich
            - label: Standfirst
              detail: How one small habit paid for my holiday
            - label: Hook
              detail: Do you know what you spent on lunch last year?
            - label: Main points
              detail: Cost, health and time
            - label: Ending
              detail: Add up your own lunches. Where could you go?
        caption: The ending returns to the idea in the hook.
      - type: example
        heading: Find a hook
        situation: 'Ren''s article begins: "This article is about first aid courses."'
        steps:
          - That gives the topic, but no reason to care.
          - She thinks of a moment that her readers can picture.
          - She turns it into a question.
        result: If a workmate collapsed beside you, would you know what to do?
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Use a headline and a hook.
          - End with a thought or an action.
          - Fit the layout to how people will read it.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put this letter in order.
    items:
      - I am writing to dispute a parking charge.
      - I parked at your site on 4 May.
      - The machine was broken, so I could not pay.
      - Please cancel the charge within 14 days.
    explanation: The order is purpose, background, main point and action.
    hints:
      - Think about a busy reader.
      - Ask what they need first.
      - Ask what they must do at the end.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which is the best first sentence for a formal email?
    options:
      - It all began some time ago.: buried-point
      - I am writing to query invoice 204.
      - Invoice shock!: mixed-format
    explanation: It gives the purpose and the reference at once.
    hints:
      - Think about a busy reader.
      - Ask what they need first.
      - Ask what they must do at the end.
  - id: q3
    type: match
    difficulty: 2
    prompt: You are filling in an incident form. Match each box to its entry.
    pairs:
      - Location: Loading bay
      - Description: A box fell from a shelf.
      - Action taken: I closed off the area.
      - Witnesses: Dee Fox
    explanation: Each box asks for one kind of fact.
    hints:
      - Read the name of each box.
      - Turn it into a question, such as "Where?"
      - Find the entry that answers it.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: A letter starts "Dear Ms Obi". Which two belong at its end?
    options:
      - I am writing to complain.: buried-point
      - Please reply by 9 May.
      - Yours sincerely,
      - Yours faithfully,: That goes with "Dear Sir or Madam".
    explanation: End with the action, and the sign-off that goes with a name.
    hints:
      - Think about a busy reader.
      - Ask what they need first.
      - Ask what they must do at the end.
  - id: quiz1
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Which format needs each part?
    groups:
      Letter only:
        - Postal addresses
      Email only:
        - A subject line
      Both:
        - A greeting
        - Paragraphs
    explanation: They differ at the top, but are alike inside.
    hints:
      - Think about a busy reader.
      - Ask what they need first.
      - Ask what they must do at the end.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which is the most useful last line for a request?
    options:
      - I hope to hear something.: It names no action or date.
      - That is all.: It does not say what to do.
      - Please confirm my place by Friday.
    explanation: It gives an action and a date.
    hints:
      - Think about a busy reader.
      - Ask what they need first.
      - Ask what they must do at the end.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each kind of content to the best layout.
    pairs:
      - Prices and sizes of four vans: A table
      - Steps for locking up: A numbered list
      - Three separate suggestions: Bullet points
      - An explanation of a cause: A paragraph
    explanation: Tables compare, numbers order, bullets separate and paragraphs explain.
    hints:
      - Does the order matter?
      - Are there figures to compare?
      - Reasons need full sentences.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put these sentences in the order of a report.
    items:
      - This report examines staff travel.
      - Half of the staff wait over 20 minutes for a bus.
      - The timetable clearly does not suit our shifts.
      - We should start shifts at quarter past.
    explanation: They are the introduction, a finding, the conclusion and a recommendation.
    hints:
      - Ask what job the words do.
      - Is it a fact, a meaning or an action?
      - Think what would help the reader to decide.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which sentence does not belong under "Findings"?
    text: Forty customers replied. Thirty had waited for more than ten minutes. Six had left the shop without buying anything. [I think that we should hire someone.]
    misconception: opinion-in-findings
    explanation: It is a recommendation.
    hints:
      - Ask what job the words do.
      - Is it a fact, a meaning or an action?
      - Think what would help the reader to decide.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A list of actions begins with "repair the gate" and "repaint the fence". Which item matches them?
    options:
      - replace the sign
      - the sign is looking very old: The other items start with a verb.
      - a new sign for the door: The other items start with a verb.
    explanation: Each item starts with a verb.
    hints:
      - Read the first two items again.
      - Look at how the other items start.
      - They start with an action.
  - id: quiz3
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Which section does each sentence belong in?
    groups:
      Findings:
        - Nine lamps were broken.
        - Costs rose by 5%.
      Recommendations:
        - Lamps should be checked weekly.
        - We should change supplier.
    explanation: Findings are facts. Recommendations are actions.
    hints:
      - Ask what job the words do.
      - Is it a fact, a meaning or an action?
      - Think what would help the reader to decide.
  - id: quiz4
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: Which is the most useful recommendation?
    options:
      - Something really ought to be done about the car park.: It does not say what or when.
      - Fit two lights in the car park by October.
      - The car park is dark.: That is a finding.
    explanation: It says exactly what to do, and by when.
    hints:
      - Ask what job the words do.
      - Is it a fact, a meaning or an action?
      - Think what would help the reader to decide.
  - id: q9
    type: order
    difficulty: 1
    prompt: Put the parts of an article in order.
    items:
      - Headline
      - Standfirst
      - Hook
      - Main points
      - Ending
    explanation: The standfirst sits under the headline. The hook opens the first paragraph.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
  - id: q10
    type: chooseOne
    difficulty: 2
    prompt: Which is the best hook for an article on saving water?
    options:
      - This article is about saving water.: It gives no reason to care.
      - Dear Sir or Madam,: mixed-format
      - Your dripping tap could fill a bath this week.
    explanation: A surprising fact about the reader's own home earns attention.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
  - id: q11
    type: chooseSeveral
    difficulty: 2
    prompt: Which two things does a leaflet for a new club most need?
    options:
      - Clear subheadings
      - Yours faithfully: mixed-format
      - How to get in touch
      - A section of findings: mixed-format
    explanation: Readers scan a leaflet, and then need to know how to act.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
  - id: q12
    type: match
    difficulty: 3
    prompt: Match each opening to its format.
    pairs:
      - I see your point, Dev, but I disagree.: Forum post
      - Ever wondered where your rubbish goes?: Article
      - This report reviews waste collection.: Report
      - I am writing about my missed collection.: Letter
    explanation: Each opening suits its reader.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
  - id: quiz5
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which is the best headline for an article about a lunchtime walking group?
    options:
      - Step away from your desk
      - Report on the subject of walking at lunchtime: mixed-format
      - Dear walkers and colleagues,: mixed-format
    explanation: It is short, and speaks to the reader.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
  - id: quiz6
    type: tap
    difficulty: 3
    pool: quiz
    prompt: Which sentence does not belong in a magazine article?
    text: Have you ever grown your own dinner? It is easier than you think. Start with one pot. [I look forward to your prompt reply.]
    explanation: That sentence ends a formal letter.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 2
    prompt: Match each sentence to its job in a letter.
    pairs:
      - I wish to request a transfer.: Purpose
      - I have worked here since 2023.: Background
      - Please let me know by 1 June.: Action
    explanation: The purpose opens, the background explains and the action closes.
    hints:
      - Think about a busy reader.
      - Ask what they need first.
      - Ask what they must do at the end.
  - id: s2
    type: order
    difficulty: 1
    prompt: Put these report headings in order.
    items:
      - Introduction
      - Findings
      - Conclusion
      - Recommendations
    explanation: Facts come before their meaning, and advice comes last.
    hints:
      - Ask what job the words do.
      - Is it a fact, a meaning or an action?
      - Think what would help the reader to decide.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Which format has each part?
    groups:
      Article:
        - Headline
        - Hook
      Report:
        - Findings
        - Recommendations
    explanation: An article wins attention. A report supports a decision.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: 'An article opens: "Could you last a day without your phone?" Which ending suits it best?'
    options:
      - Phones are also costly to repair.: An ending should not start a new point.
      - So switch it off on Sunday, and find out.
      - Yours sincerely, Jo: mixed-format
    explanation: It returns to the hook, and gives an action.
    hints:
      - Think where the reader will see it.
      - Ask what would make them stop and read.
      - Check that each part belongs to this format.
  - id: s5
    type: order
    difficulty: 2
    prompt: Put these sentences from a report in order.
    items:
      - This report looks at queues in the canteen.
      - We found that the average wait was 14 minutes.
      - We conclude that one till is not enough.
      - We recommend buying a second till.
    explanation: A report goes from its introduction to findings, a conclusion and recommendations.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You are writing a report on a car park. Sort the sentences.
    groups:
      Findings:
        - It was full by 8:30 on four days
        - Six lights did not work
        - Half of the staff drive to work
      Recommendations:
        - The lights should be mended by May
        - We should add a cycle rack
    explanation: Findings are facts, with no opinions. Recommendations say what should be done.
