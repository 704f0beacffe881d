title: Emergency first aid in the workplace, learning outcomes. The numbering is ours.
statements:
  - number: '1.1'
    says: Know what a first aider does.
    taughtIn: [first-aider]
    assessedBy: [first-aider.q1, first-aider.s2, find-your-kit]
  - number: '1.2'
    says: Keep the risk of infection low.
    taughtIn: [first-aider]
    assessedBy: [first-aider.q8, first-aider.s3]
  - number: '1.3'
    says: Know when consent is needed.
    taughtIn: [first-aider]
    assessedBy: [first-aider.q6, first-aider.s1]
  - number: '2.1'
    says: Check the scene.
    taughtIn: [primary-survey]
    assessedBy: [primary-survey.s3, collapse-at-work]
  - number: '2.2'
    says: Know the steps of a primary survey.
    taughtIn: [primary-survey]
    assessedBy: [primary-survey.s1, collapse-at-work]
  - number: '2.3'
    says: Call the right help.
    taughtIn: [primary-survey]
    assessedBy: [primary-survey.q4, primary-survey.s6]
  - number: '3.1'
    says: Know when CPR is needed.
    taughtIn: [primary-survey, cpr]
    assessedBy: [primary-survey.s4, collapse-at-work]
  - number: '3.2'
    says: Know how to give CPR and use an AED, and what changes for a child.
    taughtIn: [cpr]
    assessedBy: [cpr.s1, cpr.s3, cpr.s5]
  - number: '3.3'
    says: Know when to use the recovery position.
    taughtIn: [recovery-position]
    assessedBy: [recovery-position.s2, recovery-position.s4]
  - number: '3.4'
    says: Know how to put someone in the recovery position.
    taughtIn: [recovery-position]
    assessedBy: [recovery-position.s1]
  - number: '3.5'
    says: Keep checking a person's breathing.
    taughtIn: [recovery-position]
    assessedBy: [recovery-position.s3, recovery-position.s5]
  - number: '3.6'
    says: Help a person who has a seizure.
    taughtIn: [seizures]
    assessedBy: [seizures.s1, seizures.s2, shop-floor]
  - number: '4.1'
    says: Tell mild choking from severe.
    taughtIn: [choking]
    assessedBy: [choking.q1, choking.z1]
  - number: '4.2'
    says: Know how to help a person who is choking.
    taughtIn: [choking]
    assessedBy: [choking.s1, choking.s2, staff-lunch]
  - number: '5.1'
    says: Recognise life-threatening bleeding.
    taughtIn: [bleeding]
    assessedBy: [bleeding.s6]
  - number: '5.2'
    says: Know how to control bleeding.
    taughtIn: [bleeding]
    assessedBy: [bleeding.s1, kitchen-accident]
  - number: '6.1'
    says: Recognise shock.
    taughtIn: [bleeding]
    assessedBy: [bleeding.s5]
  - number: '6.2'
    says: Help a person in shock.
    taughtIn: [bleeding]
    assessedBy: [bleeding.s2, kitchen-accident]
  - number: '7.1'
    says: Treat small cuts, grazes, bruises, splinters and nosebleeds.
    taughtIn: [minor-injuries]
    assessedBy: [minor-injuries.s2, minor-injuries.s5, minor-injuries.s6]
  - number: '7.2'
    says: Treat minor burns and scalds.
    taughtIn: [burns]
    assessedBy: [burns.s1, emergency-card]
beyond: [sudden-illness, anaphylaxis]
