number: 600/8047/4
title: City & Guilds Level 2 Diploma In Site Carpentry
body: City & Guilds Limited
level: "2"
sector: 5
