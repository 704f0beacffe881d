title: Tailor
names: [Dressmaker, Seamstress, Bespoke tailor, Garment maker, Alterations tailor, Sewing machinist, Tailoress]
field: manufacturing
icon: shirt
soc: 5413
pay: 25212
checked: 2027-01
about: You make and alter clothes so that they fit one person well.
day:
  - Measure a customer and help them to choose a cloth.
  - Draw the pattern, chalk it on the fabric and cut it out.
  - Tack a jacket together and pin the changes at a fitting.
  - Sew linings and buttonholes, then press the finished piece.
hours: 36 to 40
conditions: [quiet, routine, alone, public, partTime, selfEmployed]
interests: { making: 6, solving: 2, creating: 5, helping: 2, leading: 2, sorting: 4 }
skills: [sew, cut-patterns, measure, fine-handwork, choose-materials, craft, consult-clients, check-quality, check-details, quote-jobs, manage-time]
leadsTo: [fashion-designer, shopkeeper, quality-inspector, further-education-teacher, visual-merchandiser]
prepare: [customer-service]
ways:
  - kind: college
    note: You can earn from alterations quite soon. Making a whole suit by hand takes several years to learn.
    steps:
      - { course: 'Fashion, sewing and pattern cutting course', level: 2, months: 10 }
      - { paidTraining: Work as an assistant to a tailor or dressmaker, months: 24 }
  - kind: apprenticeship
    note: There are few places. Take clothes that you have made to the interview. Bespoke tailoring has a further apprenticeship.
    steps:
      - { portfolio: Sew some clothes to show employers }
      - { apprenticeship: Garment maker, standard: ST0846, level: 3, months: 24 }
  - kind: university
    steps:
      - { degree: Bespoke tailoring or fashion degree }
      - { paidTraining: Work as an assistant to a tailor or dressmaker, months: 12 }
