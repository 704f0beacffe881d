title: The nine areas of the Early Years Practitioner (Level 2) criteria. The letters are ours.
statements:
  - number: 1a
    says: Know how children usually develop, and what affects it.
    taughtIn: [development]
    assessedBy: [development.s1, development.s3]
  - number: 1b
    says: Understand attachment, the key person and transitions.
    taughtIn: [key-person]
    assessedBy: [key-person.s1, first-morning]
  - number: 2a
    says: Recognise abuse and neglect.
    taughtIn: [safeguarding/child-abuse, safeguarding/exploitation]
    assessedBy: [safeguarding/child-abuse.s2, safeguarding/exploitation.s4, mark-on-the-ear]
  - number: 2b
    says: Respond to concerns, record them and report them, including those about staff.
    taughtIn: [safeguarding/disclosure, safeguarding/reporting, safeguarding/safe-conduct]
    assessedBy: [safeguarding/reporting.s1, mark-on-the-ear]
  - number: 3a
    says: Manage risks, security and accidents.
    taughtIn: [safe-setting]
    assessedBy: [safe-setting.s2, safe-setting.s4, toddler-eye-view]
  - number: 3b
    says: Prevent infection, notice illness and handle medicines safely.
    taughtIn: [care-routines]
    assessedBy: [care-routines.s3, care-routines.s4]
  - number: 3c
    says: Know what to do in a medical emergency.
    taughtIn: [first-aid/primary-survey, first-aid/cpr, first-aid/choking, first-aid/anaphylaxis]
    assessedBy: [first-aid/cpr.s5, snack-time]
  - number: 4a
    says: Give respectful care at meals, sleep and nappy changes.
    taughtIn: [care-routines, mealtimes]
    assessedBy: [care-routines.s1, mealtimes.s1, baby-room]
  - number: 4b
    says: Encourage healthy eating, tooth care and movement.
    taughtIn: [mealtimes]
    assessedBy: [mealtimes.q7, mealtimes.s4]
  - number: 4c
    says: Support children's feelings and behaviour.
    taughtIn: [behaviour]
    assessedBy: [behaviour.s1, block-corner]
  - number: '5'
    says: Communicate with all children, and extend their language.
    taughtIn: [talk]
    assessedBy: [talk.s1, talk.s6, share-a-story]
  - number: 6a
    says: Know the EYFS and its areas of learning.
    taughtIn: [eyfs]
    assessedBy: [eyfs.s1, eyfs.s2]
  - number: 6b
    says: Support play and activities, using observation and planning.
    taughtIn: [play, observing]
    assessedBy: [play.s3, observing.s2, plan-an-activity]
  - number: '7'
    says: Support children with special educational needs and disabilities.
    taughtIn: [inclusion]
    assessedBy: [inclusion.s1, inclusion.s2]
  - number: '8'
    says: Know your role, and reflect on your work.
    taughtIn: [eyfs]
    assessedBy: [eyfs.s3, eyfs.s6]
  - number: '9'
    says: Work with parents and other professionals.
    taughtIn: [key-person, inclusion]
    assessedBy: [key-person.s2, inclusion.q7, all-about-me]
