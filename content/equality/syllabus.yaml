title: Rights and duties at work, by section of the Equality Act 2010
statements:
  - { number: '4', says: Name the protected characteristics., taughtIn: [team-leading/equality], assessedBy: [team-leading/equality.q11, team-leading/equality.q12] }
  - { number: '13', says: 'Recognise direct discrimination, and the assumptions that lead to it.', taughtIn: [inclusion, team-leading/equality], assessedBy: [inclusion.q7, team-leading/equality.q14, team-leading/equality.s5] }
  - { number: '19', says: Recognise a rule that discriminates indirectly., taughtIn: [team-leading/equality], assessedBy: [team-leading/equality.z5, new-starter] }
  - { number: '20', says: Know when and how to make adjustments for a disabled person., taughtIn: [team-leading/equality], assessedBy: [team-leading/equality.z4, team-leading/equality.s3, new-starter] }
  - { number: '26(1)', says: Recognise harassment that is linked to a characteristic., taughtIn: [harassment], assessedBy: [harassment.q2, harassment.s2, harassment.s3] }
  - { number: '26(2)', says: Recognise sexual harassment., taughtIn: [harassment], assessedBy: [harassment.q7, harassment.s4, late-shift] }
  - { number: '27', says: Know how to complain or support a complaint without being punished., taughtIn: [speaking-up], assessedBy: [speaking-up.q8, speaking-up.s5, know-your-routes] }
  - { number: '40', says: Know when an employer is liable for harassment by third parties., taughtIn: [prevention], assessedBy: [prevention.q3, prevention.s3, late-shift] }
  - { number: 40A, says: Describe the steps that prevent sexual harassment and deal with reports., taughtIn: [prevention], assessedBy: [prevention.q4, prevention.s1, prevention.s6] }
  - { number: '123', says: Know the time limit for a tribunal claim., taughtIn: [speaking-up], assessedBy: [speaking-up.q7, speaking-up.s6] }
