number: 600/8584/8
title: City & Guilds Level 2 Diploma In Painting and Decorating
body: City & Guilds Limited
level: "2"
sector: 5
