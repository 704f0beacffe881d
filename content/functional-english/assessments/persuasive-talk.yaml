type: writing
title: Rehearse a presentation
concepts: [presentations]
minutes: 20
spoken: true
task: |-
  Give a talk to persuade a group of adults to support a change at work, at college or in your area. Speak from key words.

  At the end, answer this question from a listener: "Wouldn't that cost too much, and who would organise it?"

  The real presentation is usually longer. Ask your centre how long it should be.
words: [200, 450]
plan:
  - What is your message, in one sentence?
  - How will you open?
  - What are your three points, and your evidence?
  - What should listeners do?
  - How will you answer both parts of the question?
starters:
  - Have you ever
  - I have three reasons.
  - That brings me to
  - You may be wondering
  - So I'm asking you to
  - There are two parts to that.
rubric:
  - id: ideas
    title: What you say
    description: Gives clear, relevant ideas and supports them.
    marks: 4
    keyPoints:
      - essential: Argues for a clear change.
      - Gives about three reasons.
      - Supports them with relevant evidence.
    nextStep: Support each point with a fact or an example.
  - id: order
    title: Easy to follow
    description: Puts things in an order that helps a listener.
    marks: 3
    keyPoints:
      - Has an opening and a clear ending.
      - Uses signposts.
    nextStep: Give the plan, signpost each point and repeat your message.
  - id: manner
    title: Words for your listeners
    description: Chooses words that suit the people and the situation.
    marks: 3
    keyPoints:
      - Uses persuasive language that suits a group of adults.
    nextStep: Speak to your listeners, and keep numbers simple.
  - id: respond
    title: Responding to others
    description: Shows that you have followed what was said.
    marks: 4
    keyPoints:
      - Answers about cost.
      - Answers about who would organise it.
    nextStep: Say the question back in two parts, and answer each.
goodAnswer:
  - text: How many of you own a drill? And how many have used it this year? I believe that our estate needs a tool library, where we can borrow things instead of buying them. I have three reasons.
    note: A hook, the message and the plan.
  - text: The first is money. I paid sixty pounds for a carpet cleaner, and I've used it twice. When I asked thirty neighbours, about two thirds had a story just like mine.
    note: An anecdote is backed by a rounded figure.
  - text: |-
      My second reason is space. Most of us live in flats. Wouldn't you like that cupboard back?

      That brings me to my last point, which is community. When you borrow a saw, someone shows you how to use it. That's how I met the man who has lived above me for six years.
    note: Signposts tell listeners where they are.
  - text: So a tool library would save money, free up space and bring us together. I'm asking you to sign the list by the door tonight. Thank you. Are there any questions?
    note: The ending repeats the points, and asks for one action.
  - text: There are two parts to that. Cost is a fair worry, but the tools would be donated, and the hall has offered a cupboard for nothing. As for organising it, I can do Saturdays. I don't yet have anyone for weekdays, so I'll ask at the next residents' meeting.
    note: Both parts are answered, with no bluffing.
