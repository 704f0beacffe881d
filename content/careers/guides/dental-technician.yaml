title: Dental technician
names: [Dental technologist, Dental lab technician, Denture maker, Orthodontic technician]
field: health
icon: construct
soc: 3213
pay: { group: 29931 }
inDemand: true
checked: 2027-01
about: You make crowns, false teeth and braces in a laboratory.
day:
  - Read the dentist’s order and open the scan of the mouth.
  - Design a crown on screen, then mill or print it.
  - Set false teeth in wax and check how they bite.
  - Match the colour and polish the finished piece.
hours: 37 to 41
conditions: [routine, alone, desk, messy, uniform]
interests: { making: 7, solving: 4, creating: 4, helping: 2, leading: 1, sorting: 5 }
skills: [fine-handwork, dental-care, model-3d, cad, precision-measure, choose-materials, finish-surfaces, anatomy, check-quality, infection-control, check-details, manage-time]
leadsTo: [dental-hygienist, laboratory-technician, further-education-teacher, dentist]
prepare: [workplace-safety]
law: [gdc]
ways:
  - kind: university
    note: Only a few places teach it. Some offer a part-time foundation degree for trainees who work in a laboratory.
    entry: { science: true }
    steps:
      - { degree: Dental technology degree, detail: Check that the GDC approves the course. }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Dental technician, standard: ST1432, level: 5, months: 36 }
