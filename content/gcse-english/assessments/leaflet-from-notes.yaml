type: writing
title: Turn notes into a leaflet
concepts: [forms]
minutes: 25
task: |-
  You volunteer at a community centre. The manager has sent you some notes about a new scheme.

  Write the text of a leaflet for local residents. Explain what the scheme is and why it helps. Then instruct them how to use it. Choose only the facts that they need.
materials:
  - kind: document
    title: The manager's notes
    style: notice
    heading: Borrowing shop
    text: |-
      - Opens 6 March, Saturdays 10 to 2, Ash Road Centre
      - Lends things people rarely need: tents, carpet cleaners, sewing machines
      - Shelving came in under budget
      - £2 per item per week
      - Must join first (free), with proof of address
      - Reserve at desk or by phone
      - Return clean, following Saturday
      - Insurance ref. K4471
words: [120, 250]
plan:
  - Which notes do residents not need?
  - What title will catch their eye?
  - Why would the scheme help them?
  - What are the steps, in order?
starters:
  - Why buy
  - This means that
  - First,
  - When you have finished,
rubric:
  - id: select
    title: Using the notes
    description: Selects and rewords the information.
    marks: 4
    keyPoints:
      - essential: Gives the place, the opening times and the price accurately.
      - Leaves out the shelving and the insurance number.
    nextStep: Ask what a resident must know in order to borrow something.
  - id: purpose
    title: Explaining and instructing
    description: Does both jobs, in a form that suits residents.
    marks: 6
    keyPoints:
      - Explains why borrowing helps.
      - Gives the steps in order, as commands.
      - Has a title, sections and a friendly voice.
    nextStep: Use one subheading for why, and another for how.
  - id: accuracy
    title: Accuracy
    description: Writes correct, full sentences.
    marks: 2
    accuracy: true
    keyPoints:
      - Sentences are complete and correctly punctuated.
      - Spelling is nearly all correct.
    nextStep: Turn each note into a sentence with a verb.
goodAnswer:
  - text: |-
      Why Buy It? Borrow It!

      How often do you really need a tent, a carpet cleaner or a sewing machine? From 6 March, you can borrow one at the Ash Road Centre. We are open every Saturday, from 10 am until 2 pm.
    note: The title and the question speak to the reader. The key facts come early.
  - text: |-
      How it helps

      Things like these cost a lot, and then spend most of the year in a cupboard. Because neighbours share ours, each item costs just £2 a week. This means that you save both money and space.
    note: '"Because" and "This means" do the explaining.'
  - text: |-
      What to do

      First, bring proof of your address and join for free. Next, reserve your item at the desk or by phone. When you have finished, clean it and return it on the following Saturday. Somebody else will be waiting for it!
    note: Commands and time words give the steps in order.
