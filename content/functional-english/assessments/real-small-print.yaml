type: practical
title: Check some real small print
concepts: [gist-detail, reference-sources]
minutes: 20
task: Choose some real terms and conditions, such as a returns policy or the rules for a travel ticket. Use a public document, with no personal details in it.
steps:
  - id: step1
    text: Skim it, and say its gist in one sentence.
    needsEvidence: false
  - id: step2
    text: Think of one question that would matter to you.
    needsEvidence: false
  - id: step3
    text: Use its headings or numbers to find the answer. Take a picture of that section.
    needsEvidence: true
  - id: step4
    text: Write the rule as a checklist of conditions.
    needsEvidence: true
  - id: step5
    text: Follow one footnote, link or definition.
    needsEvidence: false
reflectionPrompts:
  - What was the gist, and what did you need in detail?
  - Which conditions did you find?
  - Which features helped you to find and understand them?
rubric:
  - id: need
    title: Gist and detail
    description: Separates the general meaning from what you needed.
    marks: 2
    keyPoints:
      - Gives the gist.
      - Says which detail mattered, and why.
    nextStep: Give the gist, and then your own question.
  - id: rule
    title: The conditions
    description: Reports a rule exactly.
    marks: 2
    keyPoints:
      - States a rule.
      - Gives a condition or an exception.
    nextStep: Look for if, unless, only and provided that.
  - id: features
    title: Finding your way
    description: Explains what helped.
    marks: 2
    keyPoints:
      - Names a feature that led to the answer.
      - Says what a note, link or definition added.
    nextStep: Name a feature, and say what it told you.
goodAnswer: |-
  I read a coach company's ticket terms. The gist is that cheap tickets are hard to change. I needed the detail on changes, because my shifts move.

  I can change a ticket only if I ask a day ahead and pay a fee.

  The numbered headings took me to section 6. A link to the definitions showed that "a day" means a full 24 hours before the coach leaves.
