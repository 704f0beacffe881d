/** Words that skills' names use in place of one another. everydayNames.ts gives the format. */
export const PLAIN_WORDS = `
staff, employees, personnel, workers
customers, clients, guests
patients > healthcare users
residents, service users > service users, individuals
pupils, students, learners
workmates, coworkers > colleagues
people, others, individuals
boss > manager
make, making > create, prepare, produce
build, building > construct, develop, create
give, giving > provide, deliver, administer
help, helping > assist, support
talk, talking, speak, speaking, chatting > communicate
check, checking > inspect, monitor
fit, fitting, putting up > install
buy, buying > purchase, procurement
change, changing > replace
run, running > manage, operate
organising, arranging > plan, organise
care > maintain
keep, keeping > maintain
order, ordering > purchase
sort out, sorting out, solving > resolve, solve
calculating, adding up > calculate, numeracy
teaching, training > teach, train, instruct
answering > respond
drawing > sketch, illustrate
cleaning, washing > clean, wash
tidying > clean
picking, choosing > select
booking > appointments, reservations, schedule
rota, roster, timetable > schedule shifts, rota, schedule
diary > agenda, appointments
stock, inventory
faults, problems, malfunctions
fault finding > troubleshoot, diagnose faults
machines, machinery, equipment
rules, laws > regulations, legislation
prices, pricing, quotes, quotations
questions > enquiries
meals, dishes > food, dishes
drinks > beverages
pints, pulling pints > serve beers
veg > vegetables
illness, sickness > disease
wounds, cuts > wound care
washing patients, bathing, toileting > personal care, personal hygiene
mental arithmetic, mental maths > numeracy, arithmetic
blog, blogging > blog, write content, create online news content
copywriting, writing adverts > copywriting
proof reading > proofread
filing > file documents, organise documents
chasing payments, chasing debts, credit control > debt collection
lesson planning > prepare lesson content
behaviour management > classroom management, behaviour
resilience > cope with stress
flexibility, adaptability > adapt to change
reliability > act reliably
initiative > show initiative
networking > professional network, computer networks
`;
