type: writing
title: Rehearse a short talk
concepts: [speaking-up, listening]
minutes: 15
spoken: true
task: |-
  Give a short talk to a small group about something that you know well. It could be a hobby, a job or a place. Your listeners know nothing about it.

  Speak from a few key words. At the end, answer this question from a listener: "What would you say to someone who wants to try it?"

  The real talk may be longer. This is a first rehearsal.
words: [130, 300]
plan:
  - What is your subject?
  - What are your three points?
  - What example goes with each?
  - How will you answer the question?
starters:
  - Today I'm going to talk about
  - First,
  - For example,
  - Finally,
  - To sum up,
  - That's a good question.
rubric:
  - id: ideas
    title: What you say
    description: Gives clear, relevant ideas and supports them.
    marks: 4
    keyPoints:
      - Makes about three points on one subject.
      - Gives examples or details.
      - Answers the listener's question, with a reason.
    nextStep: Make three points, and add an example to each.
  - id: order
    title: Easy to follow
    description: Puts things in an order that helps a listener.
    marks: 3
    keyPoints:
      - Opens by naming the subject.
      - Uses signal words, and sums up.
    nextStep: Name your subject first. Use first, next and finally.
  - id: manner
    title: Words for your listeners
    description: Chooses words that suit the people and the situation.
    marks: 3
    keyPoints:
      - Uses polite, clear words that a newcomer would understand.
    nextStep: Explain any word that a newcomer would not know.
goodAnswer:
  - text: Hello, everyone. Today I'm going to talk about batch cooking. That means cooking a lot at once, and freezing it in portions.
    note: The subject comes first, and the special term is explained.
  - text: First, it saves money. Big bags of rice and vegetables are cheaper, and I spend about ten pounds less each week.
    note: A signal word, a point and then evidence.
  - text: Next, it saves time. For example, I get home at seven on Mondays, and dinner is ready by quarter past. Finally, I eat better. I used to buy chips when I was tired, but now there's always a curry in the freezer.
    note: Examples from your own life are easy to remember.
  - text: To sum up, one afternoon of cooking gives me cheap, quick and healthy meals. Are there any questions?
    note: The ending repeats the three points.
  - text: That's a good question. I'd say start with one meal that you already make, and just double it. That way, you don't have to learn anything new.
    note: The speaker answers, and adds a reason.
