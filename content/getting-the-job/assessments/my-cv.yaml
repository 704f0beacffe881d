type: portfolio
title: Finish your CV
concepts: [cv, strengths, applications]
minutes: 40
uses: cv
task: |-
  Make the CV that you will really send.

  Open **My CV**, below. It draws a CV from your record. Read it, and add what Stepwell cannot know, such as your jobs, caring or volunteering.

  Choose one real advert. Fit your profile and your first points to it. Keep to one or two pages, and name each course exactly.

  Check it, or ask someone to. Cover your phone number and address in the copy that you add here.
evidenceIdeas:
  - A file or screenshot of your finished CV.
  - The advert, with its essential points marked.
  - One point before and after you improved it.
reflectionPrompts:
  - Which job is this CV for, and how did you fit it to the advert?
  - What came from your record, and what did you add?
  - What is your strongest point? Copy it here.
  - How did you check it, and what did you leave out?
rubric:
  - id: tailor
    title: Fitting the job
    description: Explains how the CV suits one advert.
    marks: 2
    keyPoints: [Names the job and a skill that it asks for., Put matching evidence in the profile or near the top.]
    nextStep: Name one essential point, and say where your CV shows it.
  - id: evidence
    title: Your evidence
    description: Shows what you can do.
    marks: 2
    keyPoints:
      - Uses learning from their record and experience of their own.
      - Quotes a point with an action word and a number or result.
    nextStep: Copy one point that starts with an action word and ends with a result.
  - id: honest
    title: Truth and privacy
    description: Says what you included and left out.
    marks: 2
    keyPoints:
      - essential: Everything is true, and courses are named exactly.
      - Leaves out private details, such as date of birth.
    nextStep: Check each claim, and remove your age, photo and private numbers.
    mistakes:
      - wrong: List a Stepwell course as a regulated qualification.
        follows: The employer asks for the certificate, and may withdraw the offer.
  - id: check
    title: Checking
    description: Describes the last checks.
    marks: 2
    keyPoints:
      - It fits on one or two pages.
      - The spelling was checked by a tool, by listening or by another person.
    nextStep: Say how long it is and how you checked it.
goodAnswer: |-
  My CV is for a kitchen assistant job. The advert asks for teamwork and cleanliness, so I put both in my profile and my first two points.

  My record gave me my Stepwell food safety course and its skills. I added my two years at a lunch club. My strongest point is, "Served 30 meals a week in a team of four, always on time."

  Everything is true. I called the course a Stepwell course, because I have not sat the exam. I left out my date of birth and photo. It is one page. I listened to it read aloud, and my friend checked the spelling.
