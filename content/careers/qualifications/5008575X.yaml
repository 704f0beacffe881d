number: 500/8575/X
title: City & Guilds Level 2 Diploma in Agriculture
body: City & Guilds Limited
level: "2"
sector: 3
