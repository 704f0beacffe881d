type: writing
title: 'Writing paper 2: an email to apply'
concepts: [formats, plan-and-check]
minutes: 30
task: |-
  Read the advert. Write an email to Ms Adams to offer your help.

  Say which job you would like and why. Explain what would make you good at it. Say when you are free, and ask about anything that you need to know.
materials:
  - kind: document
    title: Helpers wanted
    style: notice
    text: Norton Summer Festival is on 10 and 11 July. We need volunteers to welcome visitors, run children's games or serve drinks. Email Ruth Adams, and tell her about yourself.
words: [150, 220]
plan:
  - What is your subject line?
  - Which job do you want, and why?
  - What skills or experience do you have?
  - When are you free? What will you ask?
starters:
  - I am writing to
  - I would like to
  - For example,
  - I am free
  - Please could you tell me
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Offers to help with one of the jobs.
      - Gives a reason for wanting it.
      - Gives skills or experience, with an example.
      - Says when they are free, and asks a question.
    nextStep: Cover every point. Give an example of a skill.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a subject line.
      - Has a greeting and a sign-off.
      - Gives the purpose first, and uses paragraphs.
    nextStep: Use a subject line, a greeting, paragraphs and a sign-off.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Is polite and formal.
      - Sounds keen.
    nextStep: Write as you would to an employer.
  - id: spelling
    title: Spelling
    description: Spells everyday and work words correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Everyday words are nearly all spelt correctly.
      - Words that sound alike, such as their and there, are the right ones.
      - Word endings, and words taken from the task, are spelt correctly.
    nextStep: Check one word at a time, from the last word back to the first.
  - id: punctuation
    title: Punctuation
    description: Uses capital letters and punctuation marks correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Sentences end with the right mark.
      - Sentences, names and the word I have capital letters.
      - Commas and apostrophes are mostly right.
    nextStep: Find where each whole idea ends. Check for an end mark, and then a capital letter.
  - id: grammar
    title: Grammar
    description: Writes whole, correct sentences.
    marks: 2
    accuracy: true
    keyPoints:
      - Verbs match their subjects, and the tense changes only when the time does.
      - Some sentences join ideas correctly with words such as because, if or although.
    nextStep: Check each verb. Then join two short sentences with because, if or although.
goodAnswer:
  - text: |-
      Subject: Volunteering at the Summer Festival

      Dear Ms Adams,
    note: The spellings of "festival" and "volunteer" can be copied from the advert.
  - text: I am writing to offer my help at the festival. I would like to welcome visitors because I enjoy meeting people. I have come to the festival for years, and I want to give something back.
    note: The purpose and the chosen job come first.
  - text: I think that I would be good at this job. I worked in a busy shop for two years, where I learned to stay calm and polite. For example, I often helped customers who were lost or upset. I also speak Punjabi, which may be useful for some visitors.
    note: A point is developed with experience and an example.
  - text: I am free all day on Saturday 10 July. Although I work on Sunday mornings, I could come after one o'clock. I live nearby, so I can also stay late to help with clearing up.
    note: Exact times help the reader to plan.
  - text: |-
      Please could you tell me if there is any training before the day? I would also like to know what I should wear.

      Kind regards,
      Harpreet Gill
