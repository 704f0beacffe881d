# Applying for a place or a job.

find-apprenticeship:
  title: Find an apprenticeship
  kind: application
  months: 3
  cost: free
  alongside: true
  detail: You apply to an employer, as for any job. Many are advertised in spring.
  action: Search for apprenticeships near you and set up an alert
  link: https://www.gov.uk/apply-apprenticeship

ucas:
  title: Apply through UCAS
  kind: application
  months: 8
  cost: own
  fee: 35
  alongside: true
  detail: Apply by mid-January to start in September, though many courses take later applications. Medicine, dentistry, veterinary medicine, Oxford and Cambridge close in October.
  action: Choose up to five courses and check their entry grades
  link: https://www.ucas.com

apply-postgraduate:
  title: Apply for a postgraduate place
  kind: application
  months: 6
  cost: free
  alongside: true
  detail: Most courses start in September. Popular ones fill early.
  action: Ask two course providers whether they accept your degree
  link: https://www.ucas.com/postgraduate

find-work:
  title: Find a first job or trainee post
  kind: application
  months: 2
  cost: free
  alongside: true
  detail: Look for adverts that say training is given.
  action: Search for jobs near you and apply for one
  link: https://www.gov.uk/find-a-job

apply-for-jobs:
  title: Apply for jobs
  kind: application
  months: 2
  cost: free
  alongside: true
  detail: Match your CV to each advert. Most people apply several times before an offer.
  action: Search for jobs near you and apply for one
  link: https://www.gov.uk/find-a-job

self-employment:
  title: Set up as self-employed
  kind: application
  months: 1
  cost: free
  detail: You find your own customers, keep records and pay your own tax. You may need insurance.
  action: Read how to register as a sole trader
  link: https://www.gov.uk/become-sole-trader
