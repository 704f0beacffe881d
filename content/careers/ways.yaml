# What a guide gets without saying so.

# A kind with no `entry` takes it from the level of the way's first step.
wayKinds:
  apprenticeship: { name: Apprenticeship }
  college: { name: 'College, then work' }
  tLevel: { name: T Level, entry: { english: 2, maths: 2, level: 2 }, upToAge: 18 }
  university: { name: University, entry: { english: 2, maths: 2, level: 3 } }
  graduate: { name: After a degree, entry: { english: 2, maths: 2, level: 6 } }
  shortCourse: { name: Short course, entry: {} }
  workingUp: { name: Move up from another job, entry: {} }
  direct: { name: Apply directly, entry: {} }

entryByLevel:
  2: { english: 1, maths: 1 }
  3: { english: 2, maths: 2 }
  4: { english: 2, maths: 2, level: 3 }
  5: { english: 2, maths: 2, level: 3 }
  6: { english: 2, maths: 2, level: 3 }
  7: { english: 2, maths: 2, level: 6 }

# The milestones that fill the gap below an entry need.
ladder:
  english: [english-1, english-2, gcse-english]
  maths: [maths-1, maths-2, gcse-maths]
  science: gcse-science
  under19: [level-2-course, a-levels, any-degree]
  adult: [access-course, any-degree]
  unknown: find-results
  overseas: compare-overseas

everyRoute: { skills: job-skills, prepare: getting-the-job, apply: apply-for-jobs }

nations:
  england: { name: England, service: National Careers Service, link: https://nationalcareers.service.gov.uk }
  scotland: { name: Scotland, service: My World of Work, link: https://www.myworldofwork.co.uk }
  wales: { name: Wales, service: Careers Wales, link: https://careerswales.gov.wales }
  northernIreland: { name: Northern Ireland, service: Careers Service Northern Ireland, link: https://www.nidirect.gov.uk/campaigns/careers }

stepTypes:
  apprenticeship:
    title: 'Apprenticeship: {title}'
    kind: training
    months: 12
    cost: apprenticeship
    time: paid
    after: [find-apprenticeship]
    detail: A paid job with training at level {level}. You are assessed before you finish.
    action: Agree a training plan with your employer
    link: https://www.gov.uk/become-apprentice
  course:
    title: '{title}'
    kind: qualification
    months: 10
    cost: college-2
    time: unpaid
    detail: A level {level} course at a college or training centre. Many start in September.
    action: Find a course near you and ask about a place
    link: https://nationalcareers.service.gov.uk/find-a-course
  tLevel:
    title: T Level in {title}
    kind: qualification
    months: 22
    cost: college-3
    time: unpaid
    level: 3
    detail: A two-year course for ages 16 to 19, with about 45 days at an employer.
    action: Find a school or college that offers it
    link: https://www.tlevels.gov.uk
  degree:
    title: '{title}'
    kind: qualification
    months: 36
    cost: degree
    time: unpaid
    level: 6
    after: [ucas]
    detail: A full-time university course. Each university sets its own entry grades.
    action: Compare courses and book an open day
    link: https://discoveruni.gov.uk
  postgraduate:
    title: '{title}'
    kind: qualification
    months: 12
    cost: postgraduate
    time: unpaid
    level: 7
    after: [apply-postgraduate]
    detail: A university course for people who have a degree.
    action: Check the fees and the help that you can get
    link: https://www.gov.uk/funding-for-postgraduate-study
  training:
    title: '{title}'
    kind: training
    months: 0.25
    cost: own
    detail: A short course with a training provider.
    action: Compare providers and book a place
    link: https://nationalcareers.service.gov.uk/find-a-course
  paidTraining:
    title: '{title}'
    kind: training
    months: 1
    cost: employer
    time: paid
    after: [find-work]
    detail: Your employer trains you, and you are paid.
    action: Ask your employer for your training plan
    link: https://nationalcareers.service.gov.uk/careers-advice
  work:
    title: '{title}'
    kind: work
    months: 12
    cost: free
    time: paid
    after: [find-work]
    detail: Paid work that builds the experience that employers ask for.
    action: Ask for tasks that lead to your goal, and keep a record of them
    link: https://nationalcareers.service.gov.uk/careers-advice
  volunteering:
    title: '{title}'
    kind: work
    months: 3
    cost: free
    alongside: true
    detail: A few unpaid hours a week show that you know what the work is like.
    action: Ask a local organisation about helping
    link: https://www.gov.uk/government/get-involved/take-part/volunteer
  portfolio:
    title: '{title}'
    kind: work
    months: 6
    cost: free
    detail: Examples of your own work show people what you can do.
    action: Choose one small piece of work and finish it
    link: https://nationalcareers.service.gov.uk/careers-advice
  exam:
    title: '{title}'
    kind: qualification
    months: 1
    cost: own
    detail: You prepare for this, then book it with an approved centre.
    action: Check the dates and book a place
    link: https://nationalcareers.service.gov.uk/find-a-course
  check:
    title: '{title}'
    kind: check
    months: 1
    cost: employer
    detail: This is checked before you start.
    action: Ask the employer or course what they need from you
    link: https://nationalcareers.service.gov.uk/explore-careers
  licence:
    title: '{title}'
    kind: licence
    months: 1
    cost: own
    detail: You apply for this before you do the work.
    action: Read the rules and apply
    link: https://www.gov.uk/find-licences
  application:
    title: '{title}'
    kind: application
    months: 3
    cost: free
    detail: You apply, and there may be tests or an interview.
    action: Check the closing date and apply
    link: https://www.gov.uk/find-a-job
