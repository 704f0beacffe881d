title: Pharmacist
names: [Community pharmacist, Hospital pharmacist, Clinical pharmacist, Dispensing chemist, Locum pharmacist]
field: health
icon: flask
soc: 2251
pay: 53772
inDemand: true
checked: 2027-01
about: You make sure that people get the right medicines and use them safely.
day:
  - Check that each prescription is safe with the patient’s other medicines.
  - Phone a doctor about a dose that looks wrong.
  - See someone with a sore throat or earache, and supply treatment.
  - Give vaccines and supervise the pharmacy team.
hours: 37 to 45
conditions: [routine, active, team, public, fast, shifts, partTime]
interests: { making: 3, solving: 6, creating: 1, helping: 6, leading: 3, sorting: 6 }
skills: [advise-medicines, dispense, prescribe, assess-patients, chemistry, give-medicines, promote-health, apply-regulations, check-details, explain-clearly, lead-team, confidentiality, professional-ethics]
leadsTo: [health-service-manager, research-scientist, university-lecturer, doctor]
prepare: [customer-service, data-protection]
law: [gphc]
usual: [dbs-enhanced, medical]
ways:
  - kind: university
    note: You usually need A level chemistry and another science. A degree in pharmacology does not qualify you.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { degree: Master of Pharmacy (MPharm) degree, level: 7, months: 48, detail: A four-year first degree that the GPhC accredits. It now includes learning to prescribe. }
      - { application: Apply for a foundation training place, months: 0.25, detail: You apply through a national scheme during your degree., link: https://www.pharmacyregulation.org }
      - { work: Foundation training year, months: 12, detail: A paid year of supervised work in pharmacy., link: https://www.pharmacyregulation.org }
      - { exam: GPhC registration assessment, detail: 'Two papers, on calculations and on safe practice. You can try up to three times.', link: https://www.pharmacyregulation.org }
