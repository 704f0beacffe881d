type: practical
title: Find three real vacancies
concepts: [vacancies, apprenticeships, strengths]
minutes: 30
task: |-
  Search for real jobs or apprenticeships near you, and choose the one that fits best. You do not have to apply.

  Do not pay for anything. Keep your address and passwords out of your screenshots.
steps:
  - id: needs
    text: Write down two needs and two wishes for a job.
    needsEvidence: false
  - id: search
    text: Search in two different places. Try at least two job titles.
    needsEvidence: false
  - id: list
    text: List three vacancies, with the pay, hours and closing date of each. Take a photo or screenshot.
    needsEvidence: true
  - id: match
    text: Choose one. Write its essential points, with your evidence beside each. Take a photo or screenshot.
    needsEvidence: true
  - id: check
    text: Find the employer's own website, and check that the employer is real.
    needsEvidence: false
reflectionPrompts:
  - Where did you search, and with which words?
  - Which vacancy fits best, and why?
  - How do you know that it is real?
  - What is your next step?
rubric:
  - id: search
    title: Searching
    description: Describes how you looked.
    marks: 2
    keyPoints: [Names two places that were searched., Gives more than one job title.]
    nextStep: Name two places and two job titles that you tried.
  - id: fit
    title: Choosing
    description: Explains your choice.
    marks: 2
    keyPoints:
      - essential: Compares a real vacancy with their own needs.
      - Gives evidence for an essential point.
    nextStep: Say which need the job meets, and how you meet one essential point.
  - id: next
    title: Checking and acting
    description: Says how you checked it and what comes next.
    marks: 2
    keyPoints: [Checked the employer in a separate place., Sets a next step with a date.]
    nextStep: Say how you checked the employer, and give your next step a date.
    mistakes:
      - wrong: Trust an advert because it has a logo.
        follows: Anyone can copy a logo, so the job could be a scam.
goodAnswer: |-
  I searched on GOV.UK and on the hospital's website. I tried "porter" and "support assistant".

  The porter job fits best, because I need to travel by bus and work days. It asks for teamwork, and I have packed food parcels in a team of six for a year.

  The same job is on the hospital's own website, and nobody asks for money. I will draft my form by Sunday.
