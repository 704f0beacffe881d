type: portfolio
title: Make an allergen chart
concepts: [allergens, allergy-orders]
minutes: 30
task: |-
  Imagine that you run a small café. Choose three dishes that you know. List every ingredient, including oil, stock, sauces and garnishes.

  Read the real labels, at home or on a shop's website. Make a chart that shows which of the 14 allergens each dish contains. Add any "may contain" warnings and today's date.

  Then write a label for one dish, as if you had packed it before it was ordered.

  You do not need to cook, open or taste anything. This chart is for practice, so do not use it to advise anyone with an allergy.
evidenceIdeas:
  - A photo or file of your chart.
  - Photos of two ingredient labels that you used.
  - The label that you wrote, with its allergens emphasised.
reflectionPrompts:
  - Which allergens did you find, and how did you find them?
  - What did you put on your label, and why?
  - How would you answer a customer who asked about an allergy?
  - When would your chart need to change?
rubric:
  - id: find
    title: Finding allergens
    description: Reports what you found and the method that you used.
    marks: 2
    keyPoints:
      - Names allergens in the dishes, such as milk, egg or wheat.
      - Read the label of every ingredient, including sauces.
    nextStep: Name the allergens in each dish, and the ingredient that each came from.
  - id: label
    title: Writing the label
    description: Explains what your label shows.
    marks: 2
    keyPoints:
      - The label gives the name of the food and all its ingredients.
      - The allergens are emphasised, for example in bold.
    nextStep: List what Natasha's Law requires on a label.
  - id: customer
    title: Answering a customer
    description: Describes how you would give reliable information.
    marks: 2
    keyPoints:
      - essential: Check the chart and never guess.
      - Tell the customer about may contain warnings or possible traces.
    mistakes:
      - unsafe: Answer from memory, or guess.
        follows: One forgotten ingredient can cause an allergic reaction that kills.
    nextStep: Say what you would check, and which warnings you would pass on.
  - id: update
    title: Keeping it accurate
    description: Explains how the chart stays correct over time.
    marks: 2
    keyPoints:
      - Update the chart when a recipe changes.
      - Check the label again when a brand or supplier changes.
    nextStep: Give two changes that would make your chart wrong.
goodAnswer: |-
  I found milk, egg and wheat in the quiche, celery in the soup and soya in the stir-fry. I read the label of every ingredient, including the stock and sauces.

  My label gives the name of the food and all its ingredients. The allergens are in bold, so that they are easy to find.

  I would check the chart and never guess. I would also tell the customer about any "may contain" warnings.

  I would update the chart when a recipe changes. I would check the label again whenever the brand or supplier changes.
