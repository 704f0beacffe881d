number: 600/1929/3
title: City & Guilds Level 3 Diploma In Aircraft Maintenance (Civil Aircraft Mechanical)
body: City & Guilds Limited
level: "3"
sector: 4
