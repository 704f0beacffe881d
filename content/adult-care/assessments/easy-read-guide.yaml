type: portfolio
title: Make an easy read page
concepts: [learning-disability-autism]
minutes: 25
task: |-
  Turn this invented letter into one easy read page for an adult with a learning disability. Simple drawings are enough.

  “You are invited to attend your annual health check at Park Surgery on 6 May at 10:00. The consultation will last approximately 45 minutes and will include measurement of weight and blood pressure. Patients may be accompanied. Kindly notify reception in advance of any adjustments required.”
evidenceIdeas:
  - A photograph of your page
  - A typed page with your own drawings
reflectionPrompts:
  - What did you change to make the letter easier to understand?
  - How would you check that the page works for one particular person?
  - Which adjustments might that person ask for at the surgery?
rubric:
  - id: changes
    title: Your changes
    description: Explain how you made the letter easier.
    marks: 2
    keyPoints:
      - Used short sentences and everyday words
      - Put a picture beside each idea
    nextStep: Give one example of changed wording, and say how you used pictures.
  - id: checking
    title: Checking it works
    description: Say how you would use the page with someone.
    marks: 2
    keyPoints:
      - Go through it together and allow time
      - Ask them to explain it in their own words
    mistakes:
      - wrong: Ask only "Do you understand?"
        follows: Many people say yes to be polite. They could miss their health check.
    nextStep: Describe a check that tells you more than a nod does.
  - id: adjustments
    title: At the surgery
    description: Say how the visit could be made easier.
    marks: 2
    keyPoints:
      - Ask the person what would help
      - Request a longer appointment or a quiet place to wait
    nextStep: Name one adjustment, and say who chooses it.
goodAnswer: |-
  I split the letter into short sentences and used everyday words, such as "You can bring someone with you." I drew a picture beside each idea, with a clock for the time.

  I would go through the page with the person in a quiet place, and give them time. Then I would ask them to tell me in their own words what will happen.

  I would ask them what would help. They might want a longer appointment or a quiet place to wait.
