type: portfolio
title: Learn five words of your own
concepts: [spelling, homophones]
minutes: 15
task: |-
  Choose five words that you need and find hard to spell. Include at least two from your work, or from the work that you want.

  Check each in a dictionary. Mark its tricky part, and make a memory help. Practise with look, say, cover, write and check. Test yourself on another day.
evidenceIdeas:
  - A photo of your five words, with the tricky parts marked.
  - A photo of your later test. It does not have to be all correct.
reflectionPrompts:
  - Which words did you choose, and why?
  - What is the tricky part of one word, and how do you remember it?
  - What happened when you tested yourself?
rubric:
  - id: choose
    title: Your words
    description: Chooses words that are useful to you.
    marks: 2
    keyPoints:
      - Names the words.
      - Says why they are useful.
    nextStep: Name your words, and say where you need them.
  - id: method
    title: Your method
    description: Explains how you learned a word.
    marks: 2
    keyPoints:
      - Names the tricky part of a word.
      - Describes a memory help.
    nextStep: Give the exact letters that are hard, and your help for them.
  - id: test
    title: Your test
    description: Says how it went.
    marks: 2
    keyPoints:
      - Reports a later test.
      - Says what to practise next.
    nextStep: Test yourself on another day, and decide what to practise next.
goodAnswer: |-
  I chose medicine, patient, stomach, breathe and Wednesday, because I want to work in care and will need them in notes.

  The tricky part of medicine is the first i. I remember that a medic gives medicine.

  Two days later, I got four right. I missed the h in stomach, so I will practise that again on Friday.
