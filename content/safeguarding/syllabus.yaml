title: The safeguarding training criteria of the EYFS (Annex C), and Care Certificate standards 10 and 11. The numbering is ours.
statements:
  - number: '1'
    says: Know who safeguarding protects, the main laws and each service's part.
    taughtIn: [duty]
    assessedBy: [duty.s1, duty.s5, community-centre]
  - number: '2'
    says: Put an adult's own wishes at the centre, using the six principles.
    taughtIn: [duty, adult-care/safeguarding]
    assessedBy: [duty.s3, duty.s6, repair-visit]
  - number: '3'
    says: Know the kinds of child abuse and neglect, and their signs.
    taughtIn: [child-abuse]
    assessedBy: [child-abuse.s1, child-abuse.s2, community-centre]
  - number: '4'
    says: Know what puts a child at greater risk.
    taughtIn: [child-abuse]
    assessedBy: [child-abuse.q8, child-abuse.s6]
  - number: '5'
    says: Know the kinds of adult abuse and neglect, and their signs.
    taughtIn: [adult-care/safeguarding]
    assessedBy: [adult-care/safeguarding.q1, adult-care/safeguarding.s1]
  - number: '6'
    says: Recognise exploitation, online harm and radicalisation.
    taughtIn: [exploitation]
    assessedBy: [exploitation.s1, exploitation.s2, exploitation.s4]
  - number: '7'
    says: Respond well when someone tells you about harm.
    taughtIn: [disclosure]
    assessedBy: [disclosure.s1, after-school]
  - number: '8'
    says: Make an accurate record.
    taughtIn: [disclosure]
    assessedBy: [disclosure.s4, disclosure.s6]
  - number: '9'
    says: Report or refer a concern in time, and share information properly.
    taughtIn: [reporting]
    assessedBy: [reporting.s1, reporting.s3, who-to-tell]
  - number: '10'
    says: Work in ways that make abuse less likely.
    taughtIn: [safe-conduct]
    assessedBy: [safe-conduct.s1, safe-conduct.s5]
  - number: '11'
    says: Raise a concern about a colleague, and go further if nobody acts.
    taughtIn: [safe-conduct, reporting]
    assessedBy: [safe-conduct.s2, safe-conduct.s4, who-to-tell]
