# Licences, cards and certificates that several jobs share. Fees are rough, and include usual training.

driving-licence:
  title: Full car driving licence
  kind: licence
  months: 9
  cost: own
  fee: 2000
  age: 17
  alongside: true
  detail: You take lessons, a theory test and a driving test. There can be a long wait for a test.
  action: Apply for a provisional licence
  link: https://www.gov.uk/learn-to-drive-a-car

hgv-licence:
  title: HGV licence
  kind: licence
  months: 3
  cost: own
  fee: 3000
  age: 18
  after: [driving-licence]
  detail: You need a medical, a provisional lorry licence, training, and theory and driving tests.
  action: Book a driver medical and apply for a provisional lorry licence
  link: https://www.gov.uk/become-lorry-bus-driver

bus-licence:
  title: Bus and coach (PCV) licence
  kind: licence
  months: 3
  cost: own
  fee: 2500
  age: 18
  after: [driving-licence]
  detail: You need a medical, a provisional bus licence, training, and theory and driving tests.
  action: Ask a bus company whether it trains new drivers
  link: https://www.gov.uk/become-lorry-bus-driver

driver-cpc:
  title: Driver CPC card
  kind: licence
  months: 0.5
  cost: own
  fee: 300
  age: 18
  after: [driving-licence]
  detail: The Certificate of Professional Competence adds a case study test and a practical one. You then train for 35 hours every five years.
  action: Book the Driver CPC tests
  link: https://www.gov.uk/become-lorry-bus-driver

taxi-licence:
  title: Taxi or private hire licence
  kind: licence
  months: 3
  cost: own
  fee: 500
  age: 18
  after: [driving-licence]
  detail: Your council, or Transport for London, checks your record, health and knowledge. You need to have held a driving licence for a year, or three in London.
  action: Read your council’s rules and apply
  link: https://www.gov.uk/taxi-driver-licence

forklift-certificate:
  title: Forklift training certificate
  kind: licence
  months: 0.25
  cost: own
  fee: 600
  detail: Employers must make sure that you are trained for the truck that you use. Many pay for it.
  action: Ask an employer or an accredited trainer about a course
  link: https://www.hse.gov.uk/workplacetransport/lift-trucks

cscs-card:
  title: CSCS card
  kind: licence
  months: 0.5
  cost: own
  fee: 60
  detail: Most building sites ask for this card. You pass a safety test, and show a qualification or that you are training.
  action: Check which card you need and book the safety test
  link: https://www.cscs.uk.com

ecs-card:
  title: ECS card
  kind: licence
  months: 0.5
  cost: own
  fee: 120
  detail: Most sites ask electrical workers for this card. It shows your qualifications and a safety test pass.
  action: Check which card you need and book the safety test
  link: https://www.ecscard.org.uk

plant-card:
  title: CPCS or NPORS plant card
  kind: licence
  months: 1
  cost: own
  fee: 1500
  detail: Most sites ask for a card for each kind of machine. You pass theory and practical tests.
  action: Ask an employer or a test centre about training
  link: https://www.nocnjobcards.org

track-safety:
  title: Personal Track Safety card
  kind: licence
  months: 0.5
  cost: employer
  detail: You need a rail employer to sponsor you, a medical, and a drug and alcohol test.
  action: Ask a rail employer to sponsor you
  link: https://www.railsentinel.co.uk

sia-licence:
  title: SIA licence
  kind: licence
  months: 1.25
  cost: own
  fee: 200
  age: 18
  detail: The Security Industry Authority checks your training, identity and record. You need it for contract or agency work, and for all door work.
  action: Apply online when you have passed the training
  link: https://www.gov.uk/guidance/apply-for-an-sia-licence

personal-licence:
  title: Personal licence to sell alcohol
  kind: licence
  months: 1.5
  cost: own
  fee: 220
  age: 18
  detail: You take a one-day course and a basic DBS check, then apply to your council.
  action: Book the personal licence course
  link: https://www.gov.uk/guidance/alcohol-licensing

first-aid-certificate:
  title: First aid certificate
  kind: licence
  months: 0.25
  cost: own
  fee: 100
  detail: A practical course of one to three days, with a trainer.
  action: Book an emergency first aid at work course
  link: https://www.hse.gov.uk/firstaid

paediatric-first-aid:
  title: Paediatric first aid certificate
  kind: licence
  months: 0.25
  cost: own
  fee: 120
  detail: A practical course of 12 hours on first aid for babies and children. It lasts three years.
  action: Book a full paediatric first aid course
  link: https://www.gov.uk/government/publications/early-years-foundation-stage-framework--2

food-hygiene-certificate:
  title: Food hygiene certificate, level 2
  kind: qualification
  months: 0.25
  cost: own
  fee: 25
  alongside: true
  taughtBy: [food-safety]
  detail: The law says that food handlers must be trained. Most employers ask for this certificate as proof.
  action: Book the test, or ask your employer to
  link: https://www.food.gov.uk/business-guidance
