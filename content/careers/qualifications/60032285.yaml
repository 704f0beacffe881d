number: 600/3228/5
title: City & Guilds Level 2 Diploma In Furniture Making
body: City & Guilds Limited
level: "2"
sector: 4
