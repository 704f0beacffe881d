title: Safeguarding Children and Adults
description: Learn to notice abuse and neglect, respond well and tell the right person. It is for anyone who meets children or adults at risk through work or volunteering in England. It describes abuse, so take breaks if you need them.
level: 2
sector: 1
names: [safeguarding, safeguarding children, safeguarding adults, child protection, safeguarding training, safeguarding vulnerable adults]
serves:
  - qualifications: ['(Principles of |(An )?Introduction to |Understanding )?Safeguarding( and (Protecting|Prevent).*| (Children|Adults|Vulnerable).*)?']
    covers: part
    lacks: The course teaches what every worker needs to know. The qualification has its own units, and your employer must teach you its own procedure.
sources:
  - { title: Working together to safeguard children, publisher: Department for Education }
  - { title: Keeping children safe in education, publisher: Department for Education }
  - { title: What to do if you're worried a child is being abused, publisher: Department for Education }
  - { title: Information sharing advice for safeguarding practitioners, publisher: Department for Education }
  - { title: 'Care and support statutory guidance, chapter 14', publisher: Department of Health and Social Care }
  - { title: 'Prevent duty guidance: England and Wales (2023)', publisher: Home Office }
  - { title: Multi-agency statutory guidance on female genital mutilation, publisher: HM Government }
  - { title: 'Early years foundation stage statutory framework, Annex C: criteria for effective safeguarding training', publisher: Department for Education }
  - { title: 'The Care Certificate standards (2025), standards 10 and 11', publisher: 'Skills for Care, Skills for Health and NHS England' }
  - { title: Mandatory reporting of child sexual abuse in England, publisher: NSPCC Learning }
checkedOn: 2027-01-09
modules:
  - id: recognise
    title: Recognise harm
    concepts: [duty, child-abuse, adult-care/safeguarding, exploitation]
    assessments: [community-centre]
  - id: respond
    title: Respond and report
    requires: [recognise]
    concepts: [disclosure, reporting, safe-conduct]
    assessments: [after-school, repair-visit, who-to-tell]
