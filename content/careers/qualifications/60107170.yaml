number: 601/0717/0
title: City & Guilds Level 2 Diploma In Professional Cookery
body: City & Guilds Limited
level: "2"
sector: 7
