title: Our own outcomes, based on National Careers Service and Acas advice
statements:
  - number: '1.1'
    says: Describe your skills and qualities, with evidence.
    taughtIn: [strengths]
    assessedBy: [strengths.q3, strengths.s1, example-bank]
  - number: '1.2'
    says: Choose suitable work and plan a next step.
    taughtIn: [strengths]
    assessedBy: [strengths.q8, strengths.s4, find-three]
  - number: '1.3'
    says: Find vacancies and understand adverts.
    taughtIn: [vacancies]
    assessedBy: [vacancies.s1, vacancies.s4, find-three]
  - number: '1.4'
    says: Recognise a job scam.
    taughtIn: [vacancies]
    assessedBy: [vacancies.s2, job-hunt]
  - number: '1.5'
    says: Explain how apprenticeships work and how to apply.
    taughtIn: [apprenticeships]
    assessedBy: [apprenticeships.q5, apprenticeships.s1, job-hunt]
  - number: '2.1'
    says: Write a CV that fits a job.
    taughtIn: [cv]
    assessedBy: [cv.s4, cv.s5, my-cv]
  - number: '2.2'
    says: Complete an application form.
    taughtIn: [applications]
    assessedBy: [applications.s1, applications.s4]
  - number: '2.3'
    says: Write a cover letter or email.
    taughtIn: [applications]
    assessedBy: [applications.s2, cover-email]
  - number: '3.1'
    says: Ask for reasonable adjustments.
    taughtIn: [adjustments]
    assessedBy: [adjustments.s1, adjustments.s6, interview-day]
  - number: '3.2'
    says: Prepare for an interview.
    taughtIn: [interview-prep]
    assessedBy: [interview-prep.s2, rehearse]
  - number: '3.3'
    says: Answer interview questions, and learn from the result.
    taughtIn: [interview-answers]
    assessedBy: [interview-answers.s6, star-aloud]
  - number: '4.1'
    says: Know your rights to pay, rest and fair treatment.
    taughtIn: [rights]
    assessedBy: [rights.s3, rights.s4, first-month]
  - number: '4.2'
    says: Understand a job offer and a payslip.
    taughtIn: [starting-work]
    assessedBy: [starting-work.s2, starting-work.s4]
  - number: '4.3'
    says: Know what an employer expects of a new starter.
    taughtIn: [starting-work]
    assessedBy: [starting-work.s3, first-month]
