type: portfolio
title: Compare an advert with a review
concepts: [purpose-audience, language-features, images, compare-texts]
minutes: 20
task: |-
  Find an advert with a picture. Then find a customer's review of the same thing, or of something like it.

  Mark one language feature in the advert. Mark one fact and one opinion in the review. Note one way in which the texts agree or differ.
evidenceIdeas:
  - Photos or screenshots of the two texts, with your marks.
  - A small grid that compares them.
reflectionPrompts:
  - Who is the advert for, and how do its words try to persuade them?
  - What does its picture add?
  - How does the review compare with it?
rubric:
  - id: words
    title: The advert's words
    description: Explains how the advert speaks to its audience.
    marks: 2
    keyPoints:
      - Names the audience.
      - Names a language feature, with an example.
    nextStep: Name the audience. Then name a feature and copy an example.
  - id: picture
    title: The picture
    description: Says what the picture adds.
    marks: 2
    keyPoints:
      - Says what the picture shows.
      - Says what it suggests.
    nextStep: Say what the picture tells you that the words do not.
  - id: compare
    title: Comparing
    description: Uses both texts.
    marks: 2
    keyPoints:
      - Gives a similarity or a difference.
      - Uses words from both texts.
    nextStep: Choose one point, and quote each text on it.
goodAnswer: |-
  The advert is for busy parents. It uses a rule of three: "quick, tasty and healthy". Its picture shows children with empty plates, which suggests that they will like the meals.

  The review agrees about speed, and says "ready in ten minutes". It disagrees about the taste. The advert says "tasty", whereas the review says "very bland".
