title: Window fitter
names: [Glazier, Double glazing fitter, Window installer, Fenestration installer, Window and door fitter, Conservatory fitter]
field: construction
icon: home
soc: 5317
pay: 29436
checked: 2027-01
about: You take out old windows and doors and fit new ones.
day:
  - Check each new frame against its opening before you remove anything.
  - Cut out the old window without harming the wall.
  - Fix the frame square and level, then lift in the glass.
  - Seal the edges, try the locks and clear away the waste.
hours: 40 to 45
conditions: [active, team, public, outdoors, lifting, heights, travel, selfEmployed]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 2, sorting: 4 }
skills: [fit-glazing, measure, fit-locks, prepare-surfaces, building-regulations, hand-tools, power-tools, work-at-height, lift-safely, site-safety, teamwork, customer-needs]
leadsTo: [carpenter, builder, handyperson, construction-supervisor, estimator]
prepare: [site-safety, manual-handling]
usual: [cscs-card, driving-licence]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Fenestration installer, standard: ST0743, level: 2, months: 18, includes: [cscs-card] }
  - kind: workingUp
    name: Start as a fitter’s mate
    note: Replacement windows must be approved by building control, or by a firm in a scheme such as FENSA or Certass.
    steps:
      - cscs-card
      - { work: Work as a window fitter’s mate, months: 12 }
      - { paidTraining: Gain the Diploma in Fenestration Installation at work, number: 500/7825/2, level: 2, months: 12 }
