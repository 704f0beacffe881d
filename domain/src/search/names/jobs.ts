/** Slang, initials and everyday names for jobs. everydayNames.ts gives the format. */
export const JOB_NAMES = `
gp, family doctor > general practitioner
doc, medic, physician > doctor, medical practitioner
hca, hcsw > healthcare assistant, health care assistant, healthcare support worker
rn, rgn > registered nurse
rmn, cpn > mental health nurse
ot > occupational therapist
slt, salt, speech therapist > speech and language therapist
odp > operating department practitioner
emt > emergency medical technician, ambulance technician
shrink > psychiatrist, psychologist
foot doctor > podiatrist, chiropodist
eye doctor > optometrist, ophthalmologist
skin doctor > dermatologist
heart doctor > cardiologist
child doctor, kids doctor, baby doctor > paediatrician
animal doctor, vet > veterinarian, veterinary surgeon
carer, caregiver, care giver > care worker, care assistant
old people, elderly, elderly people, older people > care assistant, care worker, elderly care
people > support worker, customer service assistant, social worker
hands, practical, trade, tradesman > carpenter, plumber, bricklayer
cars > car mechanic, motor vehicle technician
children, kids, babies > childcare worker, nursery assistant, early years practitioner, childminder
animals, pets > animal care worker, animal carer, veterinary nurse, zookeeper
ta, lsa, classroom helper, teachers aide > teaching assistant, learning support assistant
hlta > higher level teaching assistant
senco, sendco > special educational needs coordinator
pe teacher > physical education teacher
re teacher > religious education teacher
headmaster, headmistress, headteacher > head teacher
tefl, esl, esol > english as a foreign language, language teacher
dinner lady > school meals assistant, catering assistant, lunchtime supervisor
lollipop lady, lollipop man > school crossing patrol
janitor > caretaker
sparky, sparkie, spark, electrics > electrician
chippy, chippie, wood, woodwork > carpenter, joiner
brickie, bricky > bricklayer
gas man, boiler man, boiler engineer > gas engineer, heating engineer
qs > quantity surveyor
digger driver, jcb driver > excavator driver, excavator operator
odd job man, diy > handyman
bin man, binman, dustman, bin collector, garbage man > refuse collector
postie, postman, postwoman, post lady, mailman > postman, postal worker
amazon driver > delivery driver, courier
trucker > lorry driver, truck driver
cabbie, cabby, uber driver, cab driver > taxi driver
tube driver > train driver
fixing, mending, repairing > repairer, mechanic, technician
grease monkey > mechanic
making > maker
selling > sales
flying > pilot, airline pilot
air hostess, air steward, stewardess, trolley dolly > cabin crew, flight attendant
cop, copper, bobby, policeman, policewoman, police man, police woman, police > police officer, police constable
pcso > police community support officer
csi, soco > crime scene investigator, scenes of crime officer, forensic
fireman, fire man, firewoman, fire brigade, fire service > firefighter
prison guard, prison warden, jailer > prison officer
bouncer, doorman > door supervisor
army, military, squaddie, armed forces > soldier, army officer
raf > air force
spy > intelligence officer
traffic warden, parking warden > civil enforcement officer
lawyer, attorney > solicitor, barrister
mp > member of parliament
ceo, md, boss > chief executive, managing director
cfo, fd > chief financial officer, finance director
cto > chief technology officer
coo > chief operating officer
cio > chief information officer
pa > personal assistant
ea > executive assistant
va > virtual assistant
pm > project manager
ba > business analyst
bdm > business development manager
ifa > financial adviser
dba > database administrator
sysadmin, sys admin > system administrator
sre > site reliability engineer, devops
rep > representative
realtor, real estate > estate agent
numbers > accountant, statistician, data analyst
office, office work, desk job > office administrator, office assistant, office clerk
coder, coding, programming > programmer, software developer
.net, c#, c++, java, javascript, typescript, python, php, ruby, golang, kotlin > software
game dev > games developer, games designer
it guy, tech support > it support technician, computer repair technician
computers > it technician, computer programmer
hacker, pen tester, pentester > ethical hacker, penetration tester
youtuber, influencer, streamer, tiktoker > vlogger, content creator
dj > disc jockey
mua > make up artist
pt > personal trainer
gym > gym instructor, fitness instructor
hair, hairstylist > hairdresser, barber
nails, nail tech > nail technician, manicurist
beauty > beautician, beauty therapist
tattoos > tattooist, tattoo artist
shop worker, shop work, shop > shop assistant, sales assistant, retail assistant
mcdonalds, kfc, burger king, takeaway > fast food
tesco, asda, aldi, lidl, sainsburys, morrisons > supermarket
costa, starbucks > barista
amazon > warehouse
royal mail > postal worker
deliveroo, just eat, evri > courier, delivery driver
weather man, weatherman, weather girl, weather woman > weather forecaster
shelf stacker > shelf filler
till, till operator, checkout > checkout operator, cashier
barman, barmaid, bar staff, bar work > bartender
pub landlord, pub landlady > publican
server, waiting staff > waiter, waitress
pot wash, pot washer, washing up, kp > kitchen porter, kitchen assistant
cooking, food > cook, chef
coffee > barista
cakes > baker, cake decorator, pastry chef
undertaker, mortician > funeral director
vicar, priest, pastor, imam, rabbi > minister of religion
outdoors, outside, open air > countryside ranger, gardener, outdoor activities instructor
trees > tree surgeon, arborist, forestry worker
farmhand, farm hand > farm worker
books > librarian, bookseller
drawing > illustrator, artist
languages > translator, interpreter
news > journalist, reporter
`;
