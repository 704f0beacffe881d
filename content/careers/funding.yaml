# Every funding rule and pay source that has a date. Facts are for England.
checked: 2027-01

pay:
  median: { label: Typical pay for this kind of job, source: 'Full-time employees, UK · Office for National Statistics, 2025' }
  group: { label: Typical pay across related jobs, source: 'Full-time employees, UK · Office for National Statistics, 2025' }
  range: { label: 'Pay, from starter to experienced', source: 'National Careers Service, 2026' }

costs:
  free: { band: free, label: Free, text: There is nothing to pay. }
  employer: { band: free, label: Employer pays, text: Your employer usually pays for this. }
  own: { band: fee, label: Fees to pay, text: 'You pay for this, unless an employer does. Check the price before you book.' }
  basics:
    band: free
    label: Free
    text: English and maths courses and exams are free if you do not have GCSE grade 4 or C. Rules on how long you have lived here apply.
    link: https://www.gov.uk/improve-english-maths-it-skills
  apprenticeship:
    band: free
    label: No course fees
    text: You pay no fees and you earn a wage. The lowest apprentice wage is £8 an hour from April 2026.
    link: https://www.gov.uk/national-minimum-wage-rates
  bootcamp:
    band: mayBeFree
    label: May be free
    text: Skills Bootcamps are free if you are 19 or over and get a place. Private courses can cost thousands of pounds.
    link: https://www.skillsforcareers.education.gov.uk/pages/training-choice/skills-bootcamp
  college-2:
    band: mayBeFree
    label: May be free
    text: It is often free if you are out of work or on a low wage. Otherwise the college charges a fee.
    link: https://www.gov.uk/further-education-courses/financial-help
    unless:
      - &under19 { upToAge: 18, band: free, label: Free under 19, text: It is free if you are under 19 on 31 August before it starts. You also study English and maths if you do not have grade 4. }
      - { upToAge: 23, belowLevel: 2, band: mayBeFree, label: Usually free, text: A first full level 2 is free from 19 to 23. Ask the college whether this course counts. }
  one-subject:
    band: mayBeFree
    label: May be free
    text: It is often free if you are out of work or on a low wage. Otherwise the college charges a fee.
    link: https://www.gov.uk/further-education-courses/financial-help
    unless: [*under19]
  college-3:
    band: fee
    label: Fees or a learner loan
    text: You can apply for an Advanced Learner Loan. Some courses are free if you are out of work or on a low wage.
    link: https://www.gov.uk/advanced-learner-loan
    unless:
      - *under19
      - &first3 { upToAge: 23, belowLevel: 3, band: mayBeFree, label: Usually free, text: A first full level 3 is free from 19 to 23. Ask the college whether this course counts. }
  access:
    band: fee
    label: Fees or a learner loan
    text: You can apply for an Advanced Learner Loan. What you owe on it is cancelled when you finish a degree afterwards.
    link: https://www.gov.uk/advanced-learner-loan
    unless: [*under19, *first3]
  higher:
    band: loan
    label: Fees or a loan
    text: Many courses at this level qualify for a loan. Some employers pay. Ask the college.
    link: https://www.gov.uk/student-finance
  degree:
    band: loan
    label: Student loan
    text: Fees are up to £9,790 a year, and £10,050 from August 2027. A student loan can cover them. You repay only when you earn enough.
    link: https://www.gov.uk/student-finance
    unless:
      - { fromLevel: 6, band: loan, label: University fees, text: 'Fees are up to £9,790 a year, and £10,050 from August 2027. Loans for a second degree are limited. Check before you apply.' }
  health-degree:
    band: loan
    label: Student loan
    text: A student loan can cover the fees, usually even for a second degree. You can also apply for an NHS grant of £5,000 a year.
    link: https://www.nhsbsa.nhs.uk/nhs-learning-support-fund-lsf
  teacher-training:
    band: loan
    label: Student loan
    text: A student loan can cover the fees, even if you have had one before. Some subjects have a bursary.
    link: https://getintoteaching.education.gov.uk/funding-and-support
  postgraduate:
    band: loan
    label: Fees or a postgraduate loan
    text: Fees vary widely. A full master’s degree or doctorate can qualify for a loan, which may not cover everything.
    link: https://www.gov.uk/funding-for-postgraduate-study

courseCosts: { 1: college-2, 2: college-2, 3: college-3, 4: higher, 5: higher, 6: higher, 7: own }

unfunded:
  - from: 2026-01-01
    level: 7
    fromAge: 22
    text: Since January 2026, the government does not fund level 7 apprenticeships for most people over 21. The limit is 24 for care leavers and people with an EHC plan. Otherwise an employer would have to pay.
  - from: 2026-09-01
    standards: [ST0007, ST0170, ST0192, ST0272, ST0330, ST0384, ST0385, ST0386, ST0556, ST0708, ST0809, ST0843, ST0945, ST1016, ST1379, ST1380]
    text: The government began to withdraw funding for this apprenticeship in September 2026. An employer may have to pay.
