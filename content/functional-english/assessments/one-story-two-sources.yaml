type: portfolio
title: Compare two sources on one subject
concepts: [compare-views, formality-bias, arguments]
minutes: 25
task: |-
  Find two texts on one subject, from different sources. They could be two news reports, or a company's page and a customer's review.

  Mark each writer's main claim, their evidence and any loaded words. Make a grid that compares them.
evidenceIdeas:
  - Pictures of the two texts, with your marks.
  - Your comparing grid.
reflectionPrompts:
  - Where do the writers agree and differ?
  - How does each put their view across?
  - Which do you trust more, and why?
rubric:
  - id: views
    title: The views
    description: Compares what the writers think.
    marks: 2
    keyPoints:
      - Gives a point of agreement.
      - Gives a difference.
    nextStep: Compare one point at a time.
  - id: methods
    title: The methods
    description: Compares how they write.
    marks: 2
    keyPoints:
      - Names a method in each text.
      - Quotes from the texts.
    nextStep: Name a method in each, with a quotation.
  - id: trust
    title: Your judgement
    description: Weighs the sources.
    marks: 2
    keyPoints:
      - Considers who wrote each, or what is left out.
      - Reaches a judgement with a reason.
    nextStep: Ask who gains, and what is missing.
goodAnswer: |-
  Both texts say that the new bus fares start in May. The bus company calls them simpler, whereas the local paper says that most people will pay more.

  The company uses cheerful words such as "great value". The paper uses figures, such as "up by 40p", and quotes a passenger.

  I trust the paper more. The company gains from the change, and it leaves out the old prices.
