/** Brand names and plain words for skills. everydayNames.ts gives the format. */
export const SKILL_NAMES = `
excel, ms excel, microsoft excel, google sheets, pivot tables, vlookup > spreadsheets software, spreadsheet
word, ms word, microsoft word, google docs > word processing software
powerpoint, power point, ppt, slides, keynote > presentation software
ms office, office 365, microsoft 365 > microsoft office, office software
outlook, gmail, email, emails > electronic communication, e mail
zoom, ms teams, microsoft teams, video calls > online communication tools, online tools to collaborate
google, googling > search engines, online search
facebook, instagram, tiktok, twitter, linkedin > social media
sage, xero, quickbooks > accounting software, accounting systems
autocad, solidworks > cad software
premiere, final cut, video editing > edit video, edit digital moving images
photo editing > edit photographs, image editing
coding, code, writing code > computer programming, programming
js, node, nodejs, react > javascript
ts > typescript
cpp > c++
csharp > c#
.net > asp net, visual studio
html > web programming, markup languages
making websites, building websites, web design, web development > web programming, design website
aws, azure > cloud
git, github > version control, configuration management
hacking, pen testing > penetration testing, ethical hacking
fixing, mending > repair
typing, touch typing, keyboard > type at speed, typing
computer skills, using a computer, it skills, computer basics > computer literacy
teamwork, team work, team player, working with others, working together > work in teams, teamwork
leadership, being a leader, being in charge > lead a team, leadership
people management, managing people, line management > manage staff, manage a team
public speaking, giving speeches, giving talks, speaking in public > speak in public, public presentations, rhetoric
people skills, talking to people, social skills, soft skills > interpersonal, communication
timekeeping, time keeping, punctuality, being on time > manage time, meet deadlines
being organised, organisation skills > organise work, organisational techniques
multitasking, multi tasking > multiple tasks at the same time
critical thinking > think critically
creativity, being creative > think creatively
staying calm, keeping calm, working under pressure, coping > cope with stress, tolerate stress, pressure
conflict resolution, arguments, de escalation, calming down > conflict management, resolve conflicts
dealing with, deal, calm down > handle, manage
angry customers, difficult customers, rude customers > customer complaints, difficult clients
customer care, serving customers, helping customers > customer service, assist customers
phone, phone manner, answering the phone, phone calls > telephone, answer incoming calls
hiring > recruit
selling > sales
till, tills, checkout, epos, pos > cash register, cash point
cash handling, handling money, counting money > handle cash, count money, handle petty cash
vat > vat, value added tax, tax
essays > essays, academic writing
power bi, tableau, dashboards > business intelligence, data visualisation
wages > payroll
bills, billing > invoices
bookkeeping, doing the books > bookkeeping, accounting
stocktaking, stock take, stock taking > inventory, stock control
shelf stacking, stacking shelves > stock shelves
paperwork > clerical duties, administration
minutes, minute taking, taking minutes > write meeting reports, minutes
cv, resume > curriculum vitae, job application
cpr, resus, bls > resuscitation, life support, first aid
taking blood, bloods, phlebotomy > blood samples, venepuncture
obs, observations, blood pressure > vital signs
giving medication, giving medicine, giving tablets > administer medication
injections, jabs > injections, vaccination
lifting, heavy lifting, moving and handling > manual handling, lift heavy weights
child protection > safeguarding
care children, care kids, childcare, babysitting > supervise children, child care, baby care
food hygiene > food safety
cooking > cooking techniques, cook
knife skills, chopping > food cutting
making coffee, barista, latte art > prepare specialised coffee, coffee
cocktails, mixology, bartending > prepare mixed beverages, cocktail
washing up > wash dishes
hoovering > vacuum
cutting hair, haircuts > hair cutting
nails, manicures > manicure, nails
bricklaying, brickwork > lay bricks
tiling > lay tiles
wallpapering > hang wallpaper
woodwork, woodworking > carpentry, wood
mig > metal inert gas
tig > tungsten inert gas
mowing, cutting grass > grass maintenance, lawn
reading drawings, blueprints > read engineering drawings, blueprints
times tables, timesing > multiplication
adding, adding up > addition
taking away, minus > subtraction
dividing > division
percent, per cent > percentages
trig, sohcahtoa > trigonometry
averages > mean median, summaries of data
chance > probability
spag > spelling, grammar, punctuation
mandarin, cantonese > chinese
`;
