type: scenario
title: A warning in a hurry
concepts:
  - equality
  - fair-procedures
minutes: 25
situation: |-
  You lead a team in a large Nottingham warehouse. Last month, pick lists changed to very small print. Since then Tendai has made many errors. He has told you that he has had serious difficulty with reading all his life, and is waiting for a dyslexia assessment. He asked for larger print. Nothing has been done.

  Two colleagues keep mocking his reading in front of others. They say that it is only a joke. Yesterday Tendai complained in writing about this, and about your manager, Greg, who laughed.

  Today Greg says, "No diagnosis, no special treatment. Hand him a final warning this afternoon. Take him off overtime too, since he likes complaining. I will deal with his letter myself."
question: What would you say to Greg, and what should happen next? Refer to the law and the Acas Code.
rubric:
  - id: print
    title: Tendai's request
    description: Applies the law to the request and to Greg's view of it.
    marks: 2
    keyPoints:
      - Larger print is a reasonable adjustment and should be made now
      - He can be disabled in law without a diagnosis
    nextStep: Say what the employer's duty is, and whether it depends on an assessment.
  - id: treatment
    title: How Tendai is treated
    description: Identifies the legal risks in what colleagues do and Greg proposes.
    marks: 2
    keyPoints:
      - The mocking may be harassment even if it is meant as a joke
      - essential: Removing overtime because he complained is victimisation
    mistakes:
      - wrong: Take Tendai off overtime.
        follows: He loses pay for complaining. That is unlawful, and a tribunal could order compensation.
    nextStep: Give the legal name for the jokes and for the overtime decision.
  - id: warning
    title: The warning
    description: Judges the proposed warning against the Code.
    marks: 2
    keyPoints:
      - Investigate the cause of the errors before any warning
      - Formal action needs a letter, a meeting with a companion and an appeal
    mistakes:
      - wrong: Give the final warning today.
        follows: Tendai is punished with no hearing, for errors that the small print may have caused.
    nextStep: Set out the steps that must come before and after a formal warning.
  - id: letter
    title: Tendai's letter
    description: Explains how the letter should be handled.
    marks: 2
    keyPoints:
      - Treat the letter as a formal grievance and act promptly
      - HR or another manager must handle it because it is about Greg
    mistakes:
      - wrong: Let Greg deal with the letter.
        follows: Greg would judge a complaint about himself, so the result could not be fair.
    nextStep: Say what kind of document this is and who should deal with it.
goodAnswer: |-
  I would tell Greg that Tendai can be disabled under the Equality Act without a diagnosis. Larger print is a reasonable adjustment, and we should make it now.

  The mocking may be harassment, even if it is meant as a joke, so it must stop. Removing his overtime because he complained would be victimisation.

  We must investigate the cause of the errors before any warning. Under the Acas Code, formal action needs a letter, a meeting with a companion and a right of appeal.

  His letter is a formal grievance, and we must act promptly. It is partly about Greg, so HR or another manager must handle it.
