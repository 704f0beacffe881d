# Registers that control who can do a job or use its title.

nmc:
  title: Register with the Nursing and Midwifery Council (NMC)
  kind: licence
  months: 1
  cost: own
  fee: 140
  detail: Nurses, midwives and nursing associates must be on this register. You pay each year.
  action: Check that your course is approved, and apply when you pass
  link: https://www.nmc.org.uk

hcpc:
  title: Register with the Health and Care Professions Council (HCPC)
  kind: licence
  months: 1
  cost: own
  fee: 190
  detail: You must be on this register to use the job title. You pay for each year.
  action: Check that your course is approved, and apply when you pass
  link: https://www.hcpc-uk.org

gmc:
  title: Register with the General Medical Council (GMC)
  kind: licence
  months: 1
  cost: own
  detail: Doctors must be registered and hold a licence to practise.
  action: Check that your course is approved, and apply when you pass
  link: https://www.gmc-uk.org

gdc:
  title: Register with the General Dental Council (GDC)
  kind: licence
  months: 1
  cost: own
  detail: Dentists and dental care professionals must be on this register.
  action: Check that your course is approved, and apply when you pass
  link: https://www.gdc-uk.org

gphc:
  title: Register with the General Pharmaceutical Council (GPhC)
  kind: licence
  months: 1
  cost: own
  detail: Pharmacists and pharmacy technicians must be on this register.
  action: Check that your course is approved, and apply when you pass
  link: https://www.pharmacyregulation.org

goc:
  title: Register with the General Optical Council (GOC)
  kind: licence
  months: 1
  cost: own
  detail: Optometrists and dispensing opticians must be on this register, also as students.
  action: Check that your course is approved, and apply when you pass
  link: https://optical.org

rcvs:
  title: Register with the Royal College of Veterinary Surgeons (RCVS)
  kind: licence
  months: 1
  cost: own
  detail: Vets and veterinary nurses must be registered to treat animals.
  action: Check that your course is approved, and apply when you pass
  link: https://www.rcvs.org.uk

arb:
  title: Register with the Architects Registration Board (ARB)
  kind: licence
  months: 1
  cost: own
  detail: You must be on this register to call yourself an architect.
  action: Check that your course is approved, and apply when you pass
  link: https://arb.org.uk

social-work-england:
  title: Register with Social Work England
  kind: licence
  months: 1
  cost: own
  fee: 120
  detail: You must be on this register to work as a social worker. You pay each year.
  action: Check that your course is approved, and apply when you pass
  link: https://www.socialworkengland.org.uk

gas-safe:
  title: Join the Gas Safe Register
  kind: licence
  months: 1
  cost: own
  fee: 450
  detail: You must be registered, yourself or through your employer, to work on gas. You first pass gas safety assessments.
  action: Check which gas qualifications you need
  link: https://www.gassaferegister.co.uk

qts:
  title: Qualified teacher status (QTS)
  kind: licence
  months: 0.5
  cost: free
  detail: You need this to be a qualified teacher in a state school. You gain it through teacher training. Private schools set their own rules.
  action: Check that your course leads to QTS
  link: https://getintoteaching.education.gov.uk

sra:
  title: Admission by the Solicitors Regulation Authority
  kind: licence
  months: 1.5
  cost: own
  fee: 140
  detail: You need a degree or its equal, both parts of the SQE, two years of legal work and a character check.
  action: Apply to join the roll of solicitors
  link: https://www.sra.org.uk/become-solicitor

cqc-manager:
  title: Register with the Care Quality Commission (CQC)
  kind: licence
  months: 3
  cost: employer
  detail: The manager of a care service must be registered. There is a DBS check and an interview.
  action: Apply as a registered manager with your employer
  link: https://www.cqc.org.uk

fca-certification:
  title: Approval under Financial Conduct Authority rules
  kind: licence
  months: 1
  cost: employer
  detail: Your firm must confirm that you are qualified, honest and fit to do the work.
  action: Ask your firm what evidence it needs
  link: https://www.fca.org.uk
