# The goals that each built-in course teaches, by the course's folder.
# `qualifications` are patterns for the short title of a qualification at `level`, from any awarding body.
# `jobs` are main titles.

food-safety:
  level: 2
  qualifications:
    - ^(Principles of )?Food (Safety|Hygiene)( (and|&) (Hygiene|Safety))?( (in|for) Catering.*)?$
  jobs: []

functional-maths:
  level: 2
  qualifications:
    - ^Functional Skills Math(s|ematics)$
  jobs: []

team-leading:
  level: 3
  qualifications:
    - ^(Principles of )?(Leadership (and|&) Management|Management( (and|&) Leadership)?)$
    - ^(Team (Leading|Leadership|Management)|First Line Management)$
    - ^\w+ for (Managers|Team Leaders( and Supervisors)?)$
    - ^Management (Principles|Skills( and Knowledge)?)$
  jobs: [Team leader]

adult-care:
  level: 2
  qualifications:
    - ^(Preparing to Work in |(An )?Introduction to )?(Adult (Social )?Care|the Care Sector)$
    - ^\w+ in Care$
  jobs: [Adult care worker, Care worker, Care assistant, Care home worker, Care at home worker, Home care worker, Home carer]
