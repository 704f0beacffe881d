type: scenario
title: Help a friend to choose a class
concepts: [compare-texts, fact-opinion, purpose-audience, language-features]
minutes: 12
situation: Your friend Bea is new to exercise. She wants a small class that does not cost much. She shows you an advert and a review.
materials:
  - kind: document
    title: 'Text A: Advert'
    style: notice
    text: Want to feel fantastic? Our Monday class is fun, friendly and perfect for beginners. You will love our small groups. Only £5. Book now!
  - kind: document
    title: 'Text B: Review'
    style: article
    text: I paid £5 for the Monday class. The teacher was kind and welcoming. However, I counted 35 people, and I could not see her from the back.
question: What do the texts agree and disagree about? Use words from both. Tell Bea which text you would trust more, and why.
rubric:
  - id: same
    title: What is the same
    description: Finds a point that both texts make.
    marks: 2
    keyPoints:
      - Gives a point of agreement, such as the price or the friendly welcome.
      - Supports it with a detail from the texts.
    nextStep: Look for one point, such as the price, in both texts.
  - id: differ
    title: What is different
    description: Finds a disagreement, and shows it.
    marks: 2
    keyPoints:
      - Says that they differ about the size of the class.
      - Uses words from both texts, such as "small groups" and "35 people".
    nextStep: Quote what each text says about the size of the class.
    mistakes:
      - wrong: Use only the advert.
        follows: Bea expects a small class, and finds a crowd.
  - id: trust
    title: Which to trust
    description: Gives a reason for your advice.
    marks: 2
    keyPoints:
      - Notices that the advert is written to persuade.
      - Gives Bea advice, with a reason from the texts.
    nextStep: Think about why each text was written.
goodAnswer: Both texts say that the class costs £5. They disagree about its size. Text A says "small groups", whereas Text B says "I counted 35 people". I would trust the review more, because it gives a fact that could be checked. The advert is trying to persuade you to book. The class is cheap, but it may be too big for you.
