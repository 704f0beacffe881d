/** What people call school subjects, kinds of qualification and awarding bodies. everydayNames.ts gives the format. */
export const SUBJECT_NAMES = `
a2 > alevel
gcses, olevel, o level, igcse, cse, year 10, year 11, ks4 > gcse
fs, fsq, key skills, basic skills, skills for life > functional skills
numeracy, numbers, arithmetic > mathematics
literacy, reading and writing, read and write, spelling > english
hnc > higher national certificate
hnd > higher national diploma
epq > extended project
hpq > higher project
ib > international baccalaureate
aaq > alternative academic
access course, access to higher education, access to university, access to uni, university, uni, degree > access to he
cert > certificate
dip > diploma
ext > extended
c&g, city n guilds > city and guilds
edexcel > pearson
eduqas > wjec
cache > ncfe
ilm > ilm, leadership and management
rockschool > rsl
trinity > tcl
kings trust > princes trust
pe, phys ed, sport science > physical education, sport and exercise science
re, rs, religion, religious education, theology > religious studies
dt, d&t, design tech, resistant materials, woodwork, metalwork, product design > design and technology
cs, comp sci, compsci, computing, computers > computer science
it, ict > digital, computer science
bio > biology
chem > chemistry
phys > physics
geog, geo > geography
econ > economics
lit > literature
lang > language
sci > science
double science, dual science, trilogy science, double award science, general science > combined science
gcse science, science gcse > gcse combined science
triple science, separate science > biology, chemistry, physics
foundation maths, higher maths > gcse mathematics
core maths > mathematical studies, mathematics in context
business studies > business
media studies > media
art > art and design
graphics > graphic design, graphic communication
cooking, food tech, food technology, home economics, home ec > food preparation and nutrition, food and cookery
pshe, psd > personal and social
life skills > independent living, skills for living
citizenship test, life in the uk > citizenship, esol
mandarin, cantonese > chinese
punjabi > panjabi
farsi > persian
classics > classical civilisation
government > politics
crime, criminal justice > criminology
csi, forensics, crime scene > forensic
space, stars > astronomy
esl, eal, efl, ielts, english as a second language, english as a foreign language, english as an additional language > esol
speak english, english for speakers of other languages > esol
tefl, tesol, celta, teach english abroad, teach english as a foreign language > teaching english as a foreign language, tesol, teaching english
`;
