type: portfolio
title: Review a service that you used
concepts: [measuring, customers, conversation]
minutes: 20
task: |-
  Think of a recent time when you were a customer, in person, by phone or online.

  Make a short scorecard. Rate the welcome, the questions that you were asked, and the result. Then suggest one improvement.

  Do not name, photograph or record any member of staff.
evidenceIdeas: [A photo of your scorecard, A typed table of ratings and reasons]
reflectionPrompts:
  - What did you expect, and how did the service compare?
  - What did the staff do that helped or did not help?
  - What one change would you make, and how would you measure it?
rubric:
  - id: expected
    title: Expectations
    description: Compares the service with what you expected.
    marks: 2
    keyPoints:
      - Says what was expected, and why.
      - Says whether the service met it.
    nextStep: Say where your expectation came from.
  - id: behaviour
    title: What staff did
    description: Uses things that you saw or heard.
    marks: 2
    keyPoints:
      - Describes a specific action.
      - Gives its effect on the customer.
    nextStep: Replace words such as "nice" with what the person did.
  - id: improve
    title: An improvement
    description: Suggests something that could be tested.
    marks: 2
    keyPoints:
      - Suggests one practical change.
      - Names a measure that would show whether it worked.
    nextStep: Choose a measure, such as waiting time or a survey.
goodAnswer: |-
  I expected my prescription to be ready, because I had a text. It was not, and I waited 15 minutes.

  The assistant greeted me at once and told me honestly how long it would be. That let me do my shopping, so I was less annoyed.

  I would send the text only when the bag is on the shelf. I would measure waiting times for a week before and after.
