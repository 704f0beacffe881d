number: 610/3899/4
title: City & Guilds Level 3 Technical Occupational Entry in Electrical Installations (Diploma)
body: City & Guilds Limited
level: "3"
sector: 5
