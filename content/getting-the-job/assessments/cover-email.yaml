type: writing
title: Write a cover email
concepts: [applications, cv]
minutes: 20
task: Write a cover email for the job in this advert. Use true examples from your own life, paid or unpaid. Use a made-up phone number.
materials:
  - kind: document
    title: The advert
    style: notice
    heading: Customer assistant, Greenway Garden Centre
    text: |-
      We are a family business. We grow our own plants and run free classes for local schools.

      **Essential:** helpful with people, and reliable.

      **Desirable:** experience of using a till.

      Email your CV to Mrs Patel.
words:
  - 80
  - 150
plan:
  - Which job do you want?
  - When have you helped someone? When have you been reliable?
  - What do you like about this employer?
  - How can they reach you?
starters:
  - I am applying for
  - For the last year, I have
  - I would like to join you because
  - Thank you for
rubric:
  - id: purpose
    title: Opening and ending
    description: Makes the purpose clear, and is polite.
    marks: 3
    keyPoints:
      - essential: Names the job.
      - Greets Mrs Patel and ends politely.
      - Mentions the CV or how to get in touch.
    nextStep: Name the job in your first sentence. End with thanks and a way to reach you.
  - id: fit
    title: Showing that you fit
    description: Links your experience to this advert.
    marks: 3
    keyPoints:
      - Gives a real example of helping people.
      - Gives evidence of being reliable.
      - Gives a reason for choosing this employer.
    nextStep: Give one example for each essential point, and use one fact about Greenway.
    mistakes:
      - wrong: List qualities with no example.
        follows: Mrs Patel cannot tell your email from all the others.
  - id: accuracy
    title: Clear writing
    description: Uses short paragraphs and accurate sentences.
    marks: 2
    keyPoints: [Each paragraph has one subject., Spelling and punctuation are nearly all correct.]
    nextStep: Listen to your email read aloud, and use a spell checker.
    accuracy: true
goodAnswer:
  - text: Dear Mrs Patel, I am applying for the customer assistant job. My CV is attached.
    note: The job is named at once.
  - text: For the last year, I have volunteered at a food bank. I welcome about 25 visitors each week and help them to find what they need. I open the hall every Tuesday, and I have never missed a shift.
    note: Each essential point has real evidence, with numbers.
  - text: I would like to join Greenway because you run classes for schools. I enjoy growing vegetables with my own children.
    note: This could only have been written to this employer.
  - text: Thank you for your time. You can reach me on 07700 900654. Yours sincerely, Alex Moore
