number: 500/6360/1
title: City & Guilds Level 2 Diploma in Floristry
body: City & Guilds Limited
level: "2"
sector: 3
