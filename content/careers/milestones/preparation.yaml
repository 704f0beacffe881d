# Courses that help. They add no time to a route, and give no certificate or licence.

job-skills:
  title: 'Preparation: the skills of the job'
  kind: preparation
  months: 1
  cost: free
  detail: Learn what the work involves. This helps you to get ready. It does not qualify you.
  action: Look at the skills that you do not have yet
  link: https://nationalcareers.service.gov.uk/explore-careers

getting-the-job:
  title: CVs, applications and interviews
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [getting-the-job]
  detail: Learn to show an employer or a college what you can do.
  action: Start the first lesson
  link: https://nationalcareers.service.gov.uk/careers-advice

digital-skills:
  title: Digital skills
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [digital-skills]
  detail: Use devices, email, documents and online services safely.
  action: Start the first lesson
  link: https://www.gov.uk/improve-english-maths-it-skills

site-safety:
  title: Site safety
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [site-safety]
  detail: Learn the dangers of a building site, and how to stay safe.
  action: Start the first lesson
  link: https://www.hse.gov.uk/construction

customer-service:
  title: Customer service
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [customer-service]
  detail: Learn to help customers and to put problems right.
  action: Start the first lesson
  link: https://nationalcareers.service.gov.uk/find-a-course

bookkeeping:
  title: Bookkeeping
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [bookkeeping]
  detail: Learn how a business records its money.
  action: Start the first lesson
  link: https://nationalcareers.service.gov.uk/find-a-course

it-support:
  title: IT support
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [it-support]
  detail: Learn how computers and networks work, and how to fix common faults.
  action: Start the first lesson
  link: https://nationalcareers.service.gov.uk/find-a-course

working-with-children:
  title: Working with children
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [working-with-children]
  detail: Learn how children develop, and how to keep them safe.
  action: Start the first lesson
  link: https://nationalcareers.service.gov.uk/find-a-course

first-aid:
  title: First aid knowledge
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [first-aid]
  detail: Learn what to do in an emergency. A certificate needs a practical course.
  action: Start the first lesson
  link: https://www.hse.gov.uk/firstaid

fire-safety:
  title: Fire safety
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [fire-safety]
  detail: Learn how to prevent a fire, and what to do if one starts.
  action: Start the first lesson
  link: https://www.gov.uk/workplace-fire-safety-your-responsibilities

manual-handling:
  title: Lifting and carrying safely
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [manual-handling]
  detail: Learn to move loads without injury.
  action: Start the first lesson
  link: https://www.hse.gov.uk/msd/manual-handling

workplace-safety:
  title: Health and safety at work
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [workplace-safety]
  detail: Learn to notice dangers and reduce risks.
  action: Start the first lesson
  link: https://www.hse.gov.uk/simple-health-safety

data-protection:
  title: Data protection
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [data-protection]
  detail: Learn to look after people’s personal information.
  action: Start the first lesson
  link: https://www.gov.uk/data-protection

safeguarding:
  title: Safeguarding
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [safeguarding]
  detail: Learn to notice and report abuse or neglect.
  action: Start the first lesson
  link: https://nationalcareers.service.gov.uk/find-a-course

equality:
  title: Equality at work
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [equality]
  detail: Learn to treat people fairly, and what the law says.
  action: Start the first lesson
  link: https://www.gov.uk/discrimination-your-rights

adult-care:
  title: Starting in adult care
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [adult-care]
  detail: Learn to care for adults safely and with respect.
  action: Start the first lesson
  link: https://www.skillsforcare.org.uk

team-leading:
  title: Leading a team
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [team-leading]
  detail: Learn to plan work and help people to do well.
  action: Start the first lesson
  link: https://nationalcareers.service.gov.uk/find-a-course

food-safety:
  title: Food safety
  kind: preparation
  months: 0.75
  cost: free
  taughtBy: [food-safety]
  detail: Learn to store, cook and serve food safely.
  action: Start the first lesson
  link: https://www.food.gov.uk
