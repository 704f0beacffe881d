# American wording, and what UK learners see. Plurals and capitals follow by themselves. The longest phrase wins,
# so a phrase that gives itself is an exception.

# Words
airplane: aeroplane
apartment: flat
automobile: car
candies: sweets
candy: confectionery
cell phone: mobile phone
diaper: nappy
driver's license: driving licence
drywall: plasterboard
elevator: lift
eyeglasses: glasses
faucet: tap
flashlight: torch
freight car: freight wagon
garbage can: bin
garbage collector: refuse collector
garbage: rubbish
gas station: petrol station
gasoline: petrol
grain elevator: grain elevator
high school: secondary school
janitor: caretaker
kindergarten: nursery
license: licence
lumber: timber
mailman: postman
math: maths
mortician: undertaker
movie: film
parking lot: car park
railcar: railway carriage
railroad: railway
real estate agency: estate agency
real estate agent: estate agent
real estate properties: properties
real estate property: property
real estate: property
realtor: estate agent
restroom: toilet
sidewalk: pavement
soccer: football
specialties: specialities
specialty: speciality
tire: tyre
to license: to license
transportation: transport
trash can: bin
trash: rubbish
truck driver: lorry driver
truck driving: lorry driving
vacation: holiday
windshield: windscreen
zip code: postcode

# Spellings
aging: ageing
aluminum: aluminium
analog: analogue
anesthesia: anaesthesia
anesthetic: anaesthetic
armored: armoured
artifact: artefact
behavior: behaviour
behavioral: behavioural
behaviorism: behaviourism
behaviorist: behaviourist
beveling: bevelling
caliber: calibre
center: centre
centered: centred
channeling: channelling
clarinetist: clarinettist
color: colour
colorant: colourant
colored: coloured
coloring: colouring
colorist: colourist
councilor: councillor
counseling: counselling
counselor: counsellor
defense: defence
dialing: dialling
diarrhea: diarrhoea
draftsman: draughtsman
draftswoman: draughtswoman
enameler: enameller
enrollment: enrolment
esthetician: aesthetician
fiber: fibre
fiberglass: fibreglass
flutist: flautist
fueled: fuelled
fulfill: fulfil
gemology: gemmology
gray: grey
gynecologic: gynaecological
gynecological: gynaecological
harbor: harbour
hematological: haematological
hemorrhage: haemorrhage
hemostasis: haemostasis
humor: humour
jeweler: jeweller
jewelry: jewellery
labeled: labelled
labeling: labelling
labor: labour
laborer: labourer
maneuver: manoeuvre
millimeter: millimetre
modeler: modeller
mold: mould
molder: moulder
molding: moulding
mollusk: mollusc
multicolored: multicoloured
neighborhood: neighbourhood
odor: odour
offense: offence
orthopedic: orthopaedic
paleontologist: palaeontologist
paleontology: palaeontology
parlor: parlour
plow: plough
practiced: practised
practicing: practising
remodeling: remodelling
stenciling: stencilling
theater: theatre
traveling: travelling
tumor: tumour
